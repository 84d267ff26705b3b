import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import type { PullToRefresh } from '../../hooks/usePullToRefresh';
import type { Schema } from '../../services/apiTypes';
import type { EntriesByDate } from '../../utils/scheduleEntries';
import { PAGE_MARGIN } from '../layout/Screen';
import { DayHeading } from './DayHeading';
import { ScheduleEntryCard } from './ScheduleEntryCard';

type Row =
  | { type: 'day'; key: string; date: string; hasEntries: boolean }
  | { type: 'entry'; key: string; entry: Schema<'ScheduleEntry'> }
  | { type: 'footer'; key: string; element: ReactElement };

function createRows(entriesByDate: EntriesByDate, firstDayFooter?: ReactElement): Row[] {
  const rowsByDay = [...entriesByDate].map(([date, entries]): Row[] => [
    { type: 'day', key: date, date, hasEntries: entries.length > 0 },
    ...entries.map((entry): Row => ({ type: 'entry', key: entry.attendanceId, entry })),
  ]);
  if (firstDayFooter) {
    const firstDayRows = rowsByDay.find((rows) => rows.length > 1) ?? rowsByDay[0];
    firstDayRows?.push({ type: 'footer', key: 'footer', element: firstDayFooter });
  }
  return rowsByDay.flat();
}

function renderRow({ item }: ListRenderItemInfo<Row>) {
  switch (item.type) {
    case 'day':
      return <DayHeading date={item.date} hasEntries={item.hasEntries} />;
    case 'entry':
      return <ScheduleEntryCard entry={item.entry} />;
    case 'footer':
      return <View className="mb-2">{item.element}</View>;
  }
}

interface ScheduleListProps {
  entriesByDate: EntriesByDate;
  /** Scrolls with the rows, so that it leaves them room on a small screen. */
  header: ReactElement;
  /** Follows the first day that has entries, or the first day if none has. */
  firstDayFooter?: ReactElement;
  paddingBottom: number;
  pullToRefresh: PullToRefresh;
}

export function ScheduleList({
  entriesByDate,
  header,
  firstDayFooter,
  paddingBottom,
  pullToRefresh,
}: ScheduleListProps) {
  const rows = useMemo(
    () => createRows(entriesByDate, firstDayFooter),
    [entriesByDate, firstDayFooter],
  );
  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={header}
      // Choosing an earlier day prepends rows, which must not scroll the header away.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom }}
      {...pullToRefresh}
    />
  );
}
