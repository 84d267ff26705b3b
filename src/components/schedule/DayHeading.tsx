import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { countDaysBetween, formatDate, isSameYear } from '../../utils/dates';
import { Text } from '../text/Text';

interface DayHeadingProps {
  date: string;
  hasEntries: boolean;
}

export function DayHeading({ date, hasEntries }: DayHeadingProps) {
  const { t } = useTranslation('schedule');
  const { today, formatRelativeDate } = useCentreFormat();
  const isNearToday = Math.abs(countDaysBetween(today, date)) <= 1;
  const isThisYear = isSameYear(date, today);
  const distantStyle = isThisYear ? 'short' : 'shortWithYear';
  const dateText = formatDate(date, isNearToday ? 'weekdayShort' : distantStyle);

  return (
    <View className="gap-1 py-2.5">
      <Text variant="itemTitle" role="heading">
        {formatRelativeDate(date, 'weekday')}
        <Text variant="captionStrong" color="textMuted">
          {/* No-break spaces, so that the date wraps as a whole. */}
          {` · ${dateText.replace(/ /g, '\u00a0')}`}
        </Text>
      </Text>
      {!hasEntries && <Text color="textMuted">{t('freeDay')}</Text>}
    </View>
  );
}
