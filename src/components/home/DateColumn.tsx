import { View } from 'react-native';
import { formatDate, isSameMonth } from '../../utils/dates';
import { Text } from '../text/Text';

/** Names the month only when it is not that of `today`. */
export function DateColumn({ date, today }: { date: string; today: string }) {
  return (
    <View className="min-w-9 items-center">
      <Text variant="label" color="textMuted">
        {formatDate(date, 'weekdayAbbreviation')}
      </Text>
      <Text variant="section">{formatDate(date, 'dayOfMonth')}</Text>
      {!isSameMonth(date, today) && (
        <Text variant="label" color="textMuted">
          {formatDate(date, 'monthAbbreviation')}
        </Text>
      )}
    </View>
  );
}
