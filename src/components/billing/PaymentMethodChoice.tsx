import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../services/apiTypes';
import { formatCard, formatCardExpiry } from '../../utils/payments';
import { IconTile } from '../icons/IconTile';
import { ChoiceCard } from '../inputs/ChoiceCard';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';
import { Text } from '../text/Text';

interface PaymentMethodChoiceProps {
  checkout: Schema<'Checkout'>;
  useSavedCard: boolean;
  onChange: (useSavedCard: boolean) => void;
}

export function PaymentMethodChoice({
  checkout,
  useSavedCard,
  onChange,
}: PaymentMethodChoiceProps) {
  const { t } = useTranslation('billing');
  const { card, method } = checkout;
  if (!card || method !== 'saved_card') {
    return (
      <ListGroup>
        <ListRow
          title={t('method.card')}
          subtitle={t('method.hostedPage')}
          leading={<IconTile name="credit-card-lock-outline" />}
        />
      </ListGroup>
    );
  }
  return (
    <View role="radiogroup" aria-label={t('method.title')} className="gap-3">
      <Text variant="captionStrong" color="textMuted" className="-mb-1 mt-1 px-1">
        {t('method.title')}
      </Text>
      <ChoiceCard isSelected={useSavedCard} onPress={() => onChange(true)}>
        <Text variant="itemTitle">{formatCard(card)}</Text>
        <Text variant="caption" color="textMuted">
          {t('card.expires', { expiry: formatCardExpiry(card) })}
        </Text>
      </ChoiceCard>
      <ChoiceCard isSelected={!useSavedCard} onPress={() => onChange(false)}>
        <Text variant="itemTitle">{t('method.otherCard')}</Text>
        <Text variant="caption" color="textMuted">
          {t('method.hostedPage')}
        </Text>
      </ChoiceCard>
    </View>
  );
}
