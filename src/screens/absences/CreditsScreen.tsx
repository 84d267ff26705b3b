import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CreditCard } from '../../components/absences/CreditCard';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SectionHeader } from '../../components/text/SectionHeader';
import { Text } from '../../components/text/Text';
import { useCredits } from '../../hooks/useCredits';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useMembership } from '../../providers/MembershipContext';
import type { MemberScreenProps } from '../../routes/paramLists';
import type { Schema } from '../../services/apiTypes';

const STATUSES = ['available', 'used', 'expired'] as const;

/** Available credits keep the server's order of expiry. The others show the latest first. */
function groupByStatus(credits: Schema<'Credit'>[]) {
  return STATUSES.map((status) => {
    const matches = credits.filter((credit) => credit.status === status);
    return { status, credits: status === 'available' ? matches : matches.reverse() };
  }).filter((group) => group.credits.length > 0);
}

export function CreditsScreen({ navigation }: MemberScreenProps<'Credits'>) {
  const { t } = useTranslation('absences');
  const { centre } = useMembership();
  const isOnline = useIsOnline();
  const query = useCredits();
  const pullToRefresh = usePullToRefresh(query.refetch);

  const emptyState = (
    <EmptyState
      illustration={<IconIllustration icon="ticket-confirmation-outline" />}
      title={t('credits.emptyTitle')}
      message={t('credits.emptyMessage', { count: centre.absenceCutoffHours })}
      action={{
        label: t('credits.emptyAction'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Schedule' }),
      }}
    />
  );

  return (
    <Screen
      header={<StackHeader title={t('credits.title')} updatedAt={query.dataUpdatedAt} />}
      pullToRefresh={pullToRefresh}
    >
      <QueryContent query={query} skeleton={<Skeleton blockHeights={[164, 164, 104]} />}>
        {(allCredits) =>
          allCredits.length === 0
            ? emptyState
            : groupByStatus(allCredits).map(({ status, credits }) => (
                <View key={status} className="gap-3">
                  <SectionHeader title={t(`credits.section.${status}`)} />
                  {status === 'available' && !isOnline && (
                    <Text variant="caption" color="textMuted">
                      {t('makeup.offline')}
                    </Text>
                  )}
                  {credits.map((credit) => (
                    <CreditCard
                      key={credit.id}
                      credit={credit}
                      isBookingDisabled={!isOnline}
                      onBook={() => navigation.navigate('BookMakeup', { creditId: credit.id })}
                    />
                  ))}
                </View>
              ))
        }
      </QueryContent>
    </Screen>
  );
}
