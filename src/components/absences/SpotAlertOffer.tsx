import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSetSpotAlert } from '../../hooks/useCredits';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Schema } from '../../services/apiTypes';
import { formatDate } from '../../utils/dates';
import { formatLevelName } from '../../utils/formatClassName';
import { Button } from '../buttons/Button';
import { EmptyState } from '../feedback/EmptyState';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { OfflineCaption } from '../feedback/OfflineCaption';
import { IconIllustration } from '../illustrations/IconIllustration';
import { PushPermissionNotice } from '../notifications/PushPermissionNotice';

interface SpotAlertOfferProps {
  credit: Schema<'Credit'>;
  onRefresh: () => void;
}

/** The empty state of an available credit that has no option. */
export function SpotAlertOffer({ credit, onRefresh }: SpotAlertOfferProps) {
  const { t } = useTranslation('absences');
  const isOnline = useIsOnline();
  const setSpotAlert = useSetSpotAlert(credit.id);
  const { hasSpotAlert } = credit;

  return (
    <>
      <EmptyState
        illustration={
          <IconIllustration icon={hasSpotAlert ? 'bell-ring-outline' : 'calendar-search'} />
        }
        title={t(hasSpotAlert ? 'alert.onTitle' : 'makeup.emptyTitle')}
        message={t(hasSpotAlert ? 'alert.onMessage' : 'makeup.emptyMessage', {
          name: credit.student.firstName,
          level: formatLevelName(credit.levelName),
          date: formatDate(credit.expiresOn, 'long'),
        })}
      />
      {hasSpotAlert && <PushPermissionNotice />}
      <ErrorNotice error={setSpotAlert.error} />
      {!isOnline && <OfflineCaption message={t('alert.offline')} />}
      <View className="gap-1">
        <Button
          variant={hasSpotAlert ? 'secondary' : 'primary'}
          label={t(hasSpotAlert ? 'alert.turnOff' : 'alert.turnOn')}
          isBusy={setSpotAlert.isPending}
          isDisabled={!isOnline}
          onPress={() => setSpotAlert.mutate(!hasSpotAlert)}
        />
        <Button variant="plain" label={t('makeup.emptyAction')} onPress={onRefresh} />
      </View>
    </>
  );
}
