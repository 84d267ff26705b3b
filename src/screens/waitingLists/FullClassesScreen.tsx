import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { OfflineNotice } from '../../components/feedback/OfflineNotice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { PageTitle } from '../../components/text/PageTitle';
import { FullClassCard } from '../../components/waitingLists/FullClassCard';
import { WaitingListExplanation } from '../../components/waitingLists/WaitingListExplanation';
import { useBookableClasses } from '../../hooks/useBooking';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { MemberScreenProps } from '../../routes/paramLists';
import { formatClassName } from '../../utils/formatClassName';

export function FullClassesScreen({ navigation, route }: MemberScreenProps<'FullClasses'>) {
  const { t } = useTranslation('waitingLists');
  const { student, program } = route.params;
  const isOnline = useIsOnline();
  const classesQuery = useBookableClasses(student.id, program.id);
  const pullToRefresh = usePullToRefresh(classesQuery.refetch);
  const level = classesQuery.data?.level;

  return (
    <Screen header={<StackHeader title={t('title')} />} pullToRefresh={pullToRefresh}>
      <PageTitle
        title={t('full.title', { name: student.firstName })}
        subtitle={level ? formatClassName(program.name, level.name) : program.name}
      />
      {!isOnline && <OfflineNotice message={t('offline')} />}
      <QueryContent query={classesQuery} skeleton={<Skeleton blockHeights={[180, 180]} />}>
        {({ fullOptions }) =>
          fullOptions.length === 0 ? (
            <EmptyState
              illustration={<IconIllustration icon="calendar-check-outline" />}
              title={t('full.empty.title')}
              message={t('full.empty.message')}
              action={{ label: t('full.empty.action'), onPress: () => navigation.goBack() }}
            />
          ) : (
            <>
              {fullOptions.map((option) => (
                <FullClassCard key={option.classId} student={student} option={option} />
              ))}
              <WaitingListExplanation />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
