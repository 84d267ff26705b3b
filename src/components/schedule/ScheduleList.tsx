import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import type { PullToRefresh } from '../../hooks/usePullToRefresh';
import type { Schema } from '../../services/apiTypes';
import type { EntriesByDate } from '../../utils/scheduleEntries';
import { PAGE_MARGIN } from '../layout/Screen';
import { DayHeading } from './DayHeading';
import { ScheduleEntryCard } from './ScheduleEntryCard';

type Row =
  | { type: 'day'; key: string; date: string; hasEntries: boolean }
  | { type: 'entry'; key: string; entry: Schema<'ScheduleEntry'> };

function createRows(entriesByDate: EntriesByDate): Row[] {
  return [...entriesByDate].flatMap(([date, entries]): Row[] => [
    { type: 'day', key: date, date, hasEntries: entries.length > 0 },
    ...entries.map((entry): Row => ({ type: 'entry', key: entry.attendanceId, entry })),
  ]);
}

function renderRow({ item }: ListRenderItemInfo<Row>) {
  return item.type === 'day' ? (
    <DayHeading date={item.date} hasEntries={item.hasEntries} />
  ) : (
    <ScheduleEntryCard entry={item.entry} />
  );
}

interface ScheduleListProps {
  entriesByDate: EntriesByDate;
  /** Scrolls with the rows, so that it leaves them room on a small screen. */
  header: ReactElement;
  paddingBottom: number;
  pullToRefresh: PullToRefresh;
}

export function ScheduleList({
  entriesByDate,
  header,
  paddingBottom,
  pullToRefresh,
}: ScheduleListProps) {
  const rows = useMemo(() => createRows(entriesByDate), [entriesByDate]);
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
