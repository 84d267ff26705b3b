import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRemoveSavedCard } from '../../hooks/useBilling';
import { useCardSetup } from '../../hooks/useCardSetup';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useScreenReaderAnnouncement } from '../../hooks/useScreenReaderAnnouncement';
import type { Schema } from '../../services/apiTypes';
import { formatCard, formatCardExpiry } from '../../utils/payments';
import { Button } from '../buttons/Button';
import { ConfirmSheet } from '../feedback/ConfirmSheet';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { Notice } from '../feedback/Notice';
import { OfflineCaption } from '../feedback/OfflineCaption';
import { IconTile } from '../icons/IconTile';
import { Card } from '../lists/Card';
import { Text } from '../text/Text';

const SETUP_NOTICES = {
  pending: { tone: 'primary', icon: 'timer-sand' },
  succeeded: { tone: 'success', icon: 'check-circle-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
} as const;

export function SavedCardSection({ card }: { card: Schema<'SavedCard'> | null }) {
  const { t } = useTranslation('billing');
  const isLargeText = useIsLargeText();
  const isOnline = useIsOnline();
  const { startMutation, status: setupStatus } = useCardSetup();
  const removeMutation = useRemoveSavedCard();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  useScreenReaderAnnouncement(setupStatus && t(`card.setup.${setupStatus}`));

  const openRemovalSheet = () => {
    startMutation.reset();
    removeMutation.reset();
    setIsConfirmingRemoval(true);
  };

  return (
    <Card className="gap-3">
      <View accessible className="flex-row items-center gap-3">
        {!isLargeText && <IconTile name="credit-card-outline" tone="blue" />}
        <View className="flex-1">
          <Text variant="itemTitle">{card ? formatCard(card) : t('card.none')}</Text>
          <Text variant="caption" color={card?.isExpired ? 'danger' : 'textMuted'}>
            {card
              ? t(card.isExpired ? 'card.expired' : 'card.expires', {
                  expiry: formatCardExpiry(card),
                })
              : t('card.benefit')}
          </Text>
        </View>
      </View>
      {setupStatus && (
        <Notice {...SETUP_NOTICES[setupStatus]} message={t(`card.setup.${setupStatus}`)} />
      )}
      <ErrorNotice error={startMutation.error} />
      <View className="flex-row flex-wrap gap-2">
        <View className="grow">
          <Button
            isCompact
            variant="secondary"
            label={t(card ? 'card.replace' : 'card.add')}
            isDisabled={!isOnline}
            isBusy={startMutation.isPending}
            onPress={() => startMutation.mutate()}
          />
        </View>
        {card && (
          <View className="grow">
            <Button
              isCompact
              variant="plain"
              label={t('card.remove')}
              isDisabled={!isOnline}
              onPress={openRemovalSheet}
            />
          </View>
        )}
      </View>
      {!isOnline && <OfflineCaption message={t('card.offline')} />}
      {card && (
        <ConfirmSheet
          isDestructive
          isVisible={isConfirmingRemoval && !removeMutation.isSuccess}
          title={t('card.removal.title', { card: formatCard(card) })}
          message={t('card.removal.message')}
          confirmLabel={t('card.removal.confirm')}
          isBusy={removeMutation.isPending}
          error={removeMutation.error}
          onConfirm={() => removeMutation.mutate()}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Card>
  );
}
