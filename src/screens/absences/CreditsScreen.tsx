import { useTranslation } from 'react-i18next';
import { CreditList } from '../../components/absences/CreditList';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useCredits } from '../../hooks/useCredits';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useMembership } from '../../providers/MembershipContext';
import type { MemberScreenProps } from '../../routes/paramLists';

export function CreditsScreen({ navigation }: MemberScreenProps<'Credits'>) {
  const { t } = useTranslation('absences');
  const { centre } = useMembership();
  const query = useCredits();
  const pullToRefresh = usePullToRefresh(query.refetch);

  const emptyState = (
    <EmptyState
      illustration={<IconIllustration icon="ticket-confirmation-outline" />}
      title={t('credits.emptyTitle')}
      message={t('credits.explanation', { count: centre.absenceCutoffHours })}
      action={{
        label: t('viewSchedule'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Schedule' }),
      }}
    />
  );

  return (
    <Screen
      header={<StackHeader title={t('credits.title')} updatedAt={query.dataUpdatedAt} />}
      pullToRefresh={pullToRefresh}
    >
      <QueryContent query={query} skeleton={<Skeleton blockHeights={[28, 164, 164]} />}>
        {(credits) => (credits.length === 0 ? emptyState : <CreditList credits={credits} />)}
      </QueryContent>
    </Screen>
  );
}
