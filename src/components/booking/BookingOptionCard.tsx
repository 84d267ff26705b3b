import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBookingOptionFormat } from '../../hooks/useBookingOptionFormat';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import type { Schema } from '../../services/apiTypes';
import { Pill } from '../feedback/Pill';
import { ChoiceCard } from '../inputs/ChoiceCard';
import { Text } from '../text/Text';
import { DetailsText } from './DetailsText';
import { SiblingHint } from './SiblingHint';

const LOW_SPOT_COUNT = 2;

interface BookingOptionCardProps {
  option: Schema<'BookingOption'>;
  /** Replaces the option's amount. */
  priceLabel?: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function BookingOptionCard({
  option,
  priceLabel,
  isSelected,
  onSelect,
}: BookingOptionCardProps) {
  const { t } = useTranslation('booking');
  const { formatMoney, formatLocalDate } = useCentreFormat();
  const { formatSchedule } = useBookingOptionFormat();
  const { conflict, availableSpotCount } = option;
  return (
    <ChoiceCard isSelected={isSelected} isDisabled={conflict !== null} onPress={onSelect}>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="itemTitle" color={conflict ? 'textMuted' : 'text'} className="shrink">
          {formatSchedule(option)}
        </Text>
        {!conflict && (
          <Text variant="itemTitle" color="primary">
            {priceLabel ?? formatMoney(option.amount)}
          </Text>
        )}
      </View>
      <DetailsText details={[option.venue, option.instructor]} />
      {!conflict && <SiblingHint hint={option.siblingHint} />}
      <View className="mt-2 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        {conflict ? (
          <Pill label={t(`options.conflicts.${conflict}`)} />
        ) : (
          <Pill
            label={t('options.spotCount', { count: availableSpotCount })}
            tone={availableSpotCount <= LOW_SPOT_COUNT ? 'warning' : 'success'}
          />
        )}
        {!conflict && (
          <Text variant="caption" color="textMuted">
            {option.type === 'upfront'
              ? t('options.lessonsFrom', {
                  count: option.sessionCount,
                  date: formatLocalDate(option.firstStartsAt, 'short'),
                })
              : t('duration', { minutes: option.durationMin })}
          </Text>
        )}
      </View>
    </ChoiceCard>
  );
}
