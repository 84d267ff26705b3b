import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { CalendarIllustration } from '../../components/illustrations/CalendarIllustration';
import { PAGE_MARGIN, Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ScheduleList } from '../../components/schedule/ScheduleList';
import { StudentChips } from '../../components/students/StudentChips';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useScheduleHistory } from '../../hooks/useSchedule';
import { hasEnded } from '../../utils/scheduleEntries';
import { useStudentFilter } from './useStudentFilter';

export function ScheduleHistoryScreen() {
  const { t } = useTranslation('schedule');
  const insets = useSafeAreaInsets();
  const now = useNow();
  const historyQuery = useScheduleHistory();
  const pullToRefresh = usePullToRefresh(historyQuery.refetch);
  const entries = useMemo(
    () => historyQuery.data?.filter((entry) => hasEnded(entry, now)).reverse() ?? [],
    [historyQuery.data, now],
  );
  const { entriesByDate, chipProps } = useStudentFilter(entries);

  const header = <StackHeader title={t('history.title')} updatedAt={historyQuery.dataUpdatedAt} />;

  if (entries.length === 0) {
    return (
      <Screen header={header} pullToRefresh={pullToRefresh}>
        <QueryContent
          query={historyQuery}
          skeleton={<Skeleton blockHeights={[40, 20, 96, 20, 96, 20, 96]} />}
        >
          {() => (
            <EmptyState
              illustration={<CalendarIllustration hasPlusSign={false} />}
              title={t('history.emptyTitle')}
              message={t('history.emptyMessage')}
            />
          )}
        </QueryContent>
      </Screen>
    );
  }

  return (
    <Screen header={header} hasOwnScroll>
      <ScheduleList
        entriesByDate={entriesByDate}
        pullToRefresh={pullToRefresh}
        paddingBottom={PAGE_MARGIN + insets.bottom}
        header={<View className="pb-1">{chipProps && <StudentChips {...chipProps} />}</View>}
      />
    </Screen>
  );
}
