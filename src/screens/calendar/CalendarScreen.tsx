import { useTranslation } from 'react-i18next';
import { CalendarSubscriptionSection } from '../../components/calendar/CalendarSubscriptionSection';
import { ReminderSettings } from '../../components/calendar/ReminderSettings';
import { QueryContent } from '../../components/feedback/QueryContent';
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
      <QueryContent query={subscriptionQuery} skeleton={<Skeleton blockHeights={[128, 52]} />}>
        {(subscription) => <CalendarSubscriptionSection {...subscription} />}
      </QueryContent>
    </Screen>
  );
}
