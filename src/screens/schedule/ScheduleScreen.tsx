import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AwayLink } from '../../components/away/AwayLink';
import { Button } from '../../components/buttons/Button';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { PAGE_MARGIN, Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { BOOK_BUTTON_CLEARANCE, BookButton } from '../../components/schedule/BookButton';
import { NoUpcomingClasses } from '../../components/schedule/NoUpcomingClasses';
import { ScheduleList } from '../../components/schedule/ScheduleList';
import { WeekPicker } from '../../components/schedule/WeekPicker';
import { StudentChips } from '../../components/students/StudentChips';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { useSchedule } from '../../hooks/useSchedule';
import { useMembership } from '../../providers/MembershipContext';
import { formatDate } from '../../utils/dates';
import type { EntriesByDate } from '../../utils/scheduleEntries';
import { useStudentFilter } from './useStudentFilter';

/** `firstDate` is always present, so that choosing a day with no classes says so. */
function sliceFromDate(entriesByDate: EntriesByDate, firstDate: string): EntriesByDate {
  return new Map([[firstDate, []], ...[...entriesByDate].filter(([date]) => date >= firstDate)]);
}

export function ScheduleScreen() {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { isHolder } = useMembership();
  const { today, getLocalDate } = useCentreFormat();
  const isShortWindow = useIsShortWindow();
  const scheduleQuery = useSchedule();
  const pullToRefresh = usePullToRefresh(scheduleQuery.refetch);
  useRefreshOnFocus(scheduleQuery.refetch);

  // A cached copy can start on an earlier day.
  const entries = useMemo(
    () => scheduleQuery.data?.filter((entry) => getLocalDate(entry.startsAt) >= today) ?? [],
    [scheduleQuery.data, getLocalDate, today],
  );
  const { entriesByDate, chipProps } = useStudentFilter(entries);
  const [chosenDate, setChosenDate] = useState(today);
  const selectedDate = chosenDate < today ? today : chosenDate;
  const listedEntries = useMemo(
    () => sliceFromDate(entriesByDate, selectedDate),
    [entriesByDate, selectedDate],
  );

  const header = (
    <TabHeader
      caption={formatDate(selectedDate, 'month')}
      title={t('title')}
      updatedAt={scheduleQuery.dataUpdatedAt}
    />
  );

  if (entries.length === 0) {
    return (
      <Screen header={header} pullToRefresh={pullToRefresh}>
        <QueryContent
          query={scheduleQuery}
          skeleton={<Skeleton blockHeights={[118, 40, 20, 68, 20, 68, 20, 68]} />}
        >
          {() => (
            <>
              <NoUpcomingClasses />
              <Button
                variant="plain"
                icon="history"
                label={t('history.title')}
                onPress={() => navigation.navigate('ScheduleHistory')}
              />
            </>
          )}
        </QueryContent>
      </Screen>
    );
  }

  // In a short window the link follows the first day, so that a whole lesson fits without scrolling.
  const awayLink = isHolder ? <AwayLink from={selectedDate} /> : undefined;

  return (
    <Screen header={header} hasOwnScroll>
      <ScheduleList
        entriesByDate={listedEntries}
        pullToRefresh={pullToRefresh}
        paddingBottom={isHolder ? BOOK_BUTTON_CLEARANCE : PAGE_MARGIN}
        header={
          <View className="gap-3 pb-1">
            <WeekPicker
              today={today}
              selectedDate={selectedDate}
              entriesByDate={entriesByDate}
              onSelect={setChosenDate}
            />
            {chipProps && <StudentChips {...chipProps} />}
            {!isShortWindow && awayLink}
          </View>
        }
        firstDayFooter={isShortWindow ? awayLink : undefined}
      />
      {isHolder && <BookButton />}
    </Screen>
  );
}
