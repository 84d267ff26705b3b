import { clsx } from 'clsx';
import { View } from 'react-native';
import { useBookingOptionFormat } from '../../hooks/useBookingOptionFormat';
import type { Schema } from '../../services/apiTypes';
import { DetailsText } from '../booking/DetailsText';
import { Text } from '../text/Text';

interface ComparedClassProps {
  heading: string;
  levelName: string;
  details: Pick<Schema<'BookingOption'>, 'weekday' | 'startTime' | 'venue' | 'instructor'>;
  dateLabel: string;
  date: string;
  isStacked: boolean;
  isHighlighted?: boolean;
}

export function ComparedClass({
  heading,
  levelName,
  details,
  dateLabel,
  date,
  isStacked,
  isHighlighted = false,
}: ComparedClassProps) {
  const { formatWeekday } = useBookingOptionFormat();
  const color = isHighlighted ? 'onHero' : 'text';
  const mutedColor = isHighlighted ? 'onHeroMuted' : 'textMuted';
  return (
    <View
      accessible
      className={clsx(
        'rounded-card p-3.5',
        !isStacked && 'flex-1',
        isHighlighted ? 'bg-hero' : 'bg-surface',
      )}
    >
      <Text variant="label" color={mutedColor} className="mb-1.5">
        {heading}
      </Text>
      <Text variant="itemTitle" color={color}>
        {formatWeekday(details.weekday)}
      </Text>
      <Text variant="stepTitle" color={color}>
        {details.startTime}
      </Text>
      <Text variant="captionStrong" color={color} className="mt-1.5">
        {levelName}
      </Text>
      <DetailsText
        isStacked
        color={mutedColor}
        details={[details.venue, details.instructor]}
        className="grow"
      />
      <Text variant="caption" color={mutedColor} className="mt-3">
        {dateLabel}
      </Text>
      <Text variant="bodyStrong" color={color}>
        {date}
      </Text>
    </View>
  );
}
