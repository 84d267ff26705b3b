import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { MaxFontScaleContext } from '../../theme/MaxFontScaleContext';
import { addCalendarDays, formatDate, getWeekStart, isSameMonth } from '../../utils/dates';
import type { EntriesByDate } from '../../utils/scheduleEntries';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { PAGE_MARGIN } from '../layout/Screen';
import { LiveText } from '../text/LiveText';
import { WeekDayButton } from './WeekDayButton';

const DAYS_PER_WEEK = 7;
const MIN_SWIPE_DISTANCE = 24;
const MIN_TARGET_WIDTH = 48;
const MAX_ROW_PADDING = 8;
/** The largest at which "Wed" fits a seventh of a 320-point screen. */
const MAX_FONT_SCALE = 1.35;

interface WeekPickerProps {
  today: string;
  selectedDate: string;
  /** Paging stops at the week of its last date. */
  entriesByDate: EntriesByDate;
  onSelect: (date: string) => void;
}

export function WeekPicker({ today, selectedDate, entriesByDate, onSelect }: WeekPickerProps) {
  const { t } = useTranslation(['schedule', 'common']);
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  // On a narrow screen the day buttons take the card's padding, the page margins, then hit slop.
  const spareWidth = width - 2 * PAGE_MARGIN - DAYS_PER_WEEK * MIN_TARGET_WIDTH;
  const isFullWidth = spareWidth < 0;
  const rowPadding = isFullWidth ? 0 : Math.min(spareWidth / 2, MAX_ROW_PADDING);
  const horizontalHitSlop = Math.max(0, (MIN_TARGET_WIDTH - width / DAYS_PER_WEEK) / 2);
  const weekStart = getWeekStart(selectedDate);
  const weekEnd = addCalendarDays(weekStart, DAYS_PER_WEEK - 1);
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addCalendarDays(weekStart, index),
  );
  const hasEarlierWeek = weekStart > today;
  const hasLaterWeek = [...entriesByDate.keys()].some((date) => date > weekEnd);

  function selectWeek(direction: -1 | 1) {
    if (direction === 1 ? hasLaterWeek : hasEarlierWeek) {
      const date = addCalendarDays(weekStart, direction * DAYS_PER_WEEK);
      onSelect(date < today ? today : date);
    }
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationX }, isSuccessful) => {
      if (isSuccessful) {
        selectWeek(translationX < 0 ? 1 : -1);
      }
    });

  const rangeLabel = t('week.range', {
    start: formatDate(weekStart, isSameMonth(weekStart, weekEnd) ? 'dayOfMonth' : 'short'),
    end: formatDate(weekEnd, 'short'),
  });

  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View className={clsx('bg-surface pb-2', isFullWidth ? '-mx-4' : 'rounded-card')}>
        <View className="flex-row items-center">
          <IconButton
            icon="chevron-left"
            label={t('week.previous')}
            isDisabled={!hasEarlierWeek}
            onPress={() => selectWeek(-1)}
          />
          <LiveText variant="captionStrong" className="w-[108px] shrink text-center">
            {hasEarlierWeek ? rangeLabel : t('week.current')}
          </LiveText>
          <IconButton
            icon="chevron-right"
            label={t('week.next')}
            isDisabled={!hasLaterWeek}
            onPress={() => selectWeek(1)}
          />
          <View className="grow items-end">
            {selectedDate === today ? (
              <Button
                isCompact
                variant="plain"
                label={t('history.action')}
                onPress={() => navigation.navigate('ScheduleHistory')}
              />
            ) : (
              <Button
                isCompact
                variant="plain"
                label={t('common:today')}
                onPress={() => onSelect(today)}
              />
            )}
          </View>
        </View>
        <GestureDetector gesture={swipeGesture} touchAction="pan-y">
          <View role="radiogroup" className="flex-row" style={{ paddingHorizontal: rowPadding }}>
            {dates.map((date) => (
              <WeekDayButton
                key={date}
                date={date}
                today={today}
                entries={entriesByDate.get(date) ?? []}
                isSelected={date === selectedDate}
                horizontalHitSlop={horizontalHitSlop}
                onPress={() => onSelect(date)}
              />
            ))}
          </View>
        </GestureDetector>
      </View>
    </MaxFontScaleContext>
  );
}
