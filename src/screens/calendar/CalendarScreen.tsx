import { useTranslation } from 'react-i18next';
import { CalendarSubscriptionSection } from '../../components/calendar/CalendarSubscriptionSection';
import { ReminderSettings } from '../../components/calendar/ReminderSettings';
import { RetryNotice } from '../../components/feedback/RetryNotice';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { Text } from '../../components/text/Text';
import { useCalendarSubscription } from '../../hooks/useCalendarSubscription';

export function CalendarScreen() {
  const { t } = useTranslation('calendar');
  const subscriptionQuery = useCalendarSubscription();
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <ReminderSettings />
      <Text variant="captionStrong" color="textMuted" role="heading" className="-mb-1 mt-3 px-1">
        {t('heading')}
      </Text>
      {subscriptionQuery.data && <CalendarSubscriptionSection {...subscriptionQuery.data} />}
      {subscriptionQuery.isPending && <Skeleton blockHeights={[106, 52]} />}
      {subscriptionQuery.isLoadingError && (
        <RetryNotice
          title={t('loadFailed')}
          error={subscriptionQuery.error}
          onRetry={() => void subscriptionQuery.refetch()}
        />
      )}
    </Screen>
  );
}
