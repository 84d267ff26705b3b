import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Schema } from '../../services/apiTypes';
import { type ColorName, getStudentTone } from '../../theme/colors';
import { useColors } from '../../theme/ColorSchemeContext';
import { formatDate } from '../../utils/dates';
import { listEntryStudents } from '../../utils/scheduleEntries';
import { Text } from '../text/Text';

const MAX_DOT_COUNT = 3;

interface WeekDayButtonProps {
  date: string;
  today: string;
  entries: Schema<'ScheduleEntry'>[];
  isSelected: boolean;
  horizontalHitSlop: number;
  onPress: () => void;
}

function getNumberColor(date: string, today: string): ColorName {
  if (date === today) {
    return 'primary';
  }
  return date < today ? 'textMuted' : 'text';
}

export function WeekDayButton({
  date,
  today,
  entries,
  isSelected,
  horizontalHitSlop,
  onPress,
}: WeekDayButtonProps) {
  const { t } = useTranslation('schedule');
  const colors = useColors();
  return (
    <Pressable
      role="radio"
      aria-label={t('week.day', { date: formatDate(date, 'weekdayLong'), count: entries.length })}
      aria-checked={isSelected}
      disabled={date < today}
      hitSlop={{ left: horizontalHitSlop, right: horizontalHitSlop }}
      onPress={onPress}
      className="flex-1 px-0.5 active:opacity-70"
    >
      <View
        className={clsx(
          'items-center rounded-xl py-1.5',
          isSelected ? 'bg-primary' : 'bg-transparent',
        )}
      >
        <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'textMuted'}>
          {formatDate(date, 'weekdayAbbreviation')}
        </Text>
        <Text variant="section" color={isSelected ? 'onPrimary' : getNumberColor(date, today)}>
          {formatDate(date, 'dayOfMonth')}
        </Text>
        <View className="h-2 flex-row items-center gap-0.5">
          {listEntryStudents(entries)
            .slice(0, MAX_DOT_COUNT)
            .map(({ id, colorIndex }) => (
              <View
                key={id}
                className="h-1.5 w-1.5 rounded-full"
                style={{
                  backgroundColor: colors[isSelected ? 'onPrimary' : getStudentTone(colorIndex)],
                }}
              />
            ))}
        </View>
      </View>
    </Pressable>
  );
}
