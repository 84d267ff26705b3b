import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Schema } from '../../services/apiTypes';
import { countDaysBetween } from '../../utils/dates';
import { formatClassName } from '../../utils/formatClassName';
import { getEntryStatus } from '../../utils/scheduleEntries';
import { Pill } from '../feedback/Pill';
import { ACTIVITY_ICONS } from '../icons/activityIcons';
import { Icon } from '../icons/Icon';
import { HeroCard } from '../layout/HeroCard';
import { StudentAvatar } from '../students/StudentAvatar';
import { Text } from '../text/Text';

const MINUTES_PER_HOUR = 60;

function formatCountdown(
  t: TFunction<['home', 'schedule']>,
  minuteCount: number,
  dayCount: number,
): string {
  if (minuteCount <= 0) {
    return t('nextUp.onNow');
  }
  if (minuteCount < MINUTES_PER_HOUR) {
    return t('nextUp.inMinutes', { count: minuteCount });
  }
  if (dayCount === 0) {
    return t('nextUp.inHours', { count: Math.round(minuteCount / MINUTES_PER_HOUR) });
  }
  return dayCount === 1 ? t('nextUp.label') : t('nextUp.inDays', { count: dayCount });
}

interface NextSessionCardProps {
  entry: Schema<'ScheduleEntry'>;
  now: Date;
}

export function NextSessionCard({ entry, now }: NextSessionCardProps) {
  const { t } = useTranslation(['home', 'schedule']);
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { today, getLocalDate, formatRelativeDate, formatTime } = useCentreFormat();
  const date = getLocalDate(entry.startsAt);
  const minuteCount = differenceInMinutes(entry.startsAt, now, { roundingMethod: 'ceil' });
  const status = getEntryStatus(entry);

  return (
    <Pressable
      role="button"
      className="active:opacity-90"
      onPress={() => navigation.navigate('SessionDetail', { attendanceId: entry.attendanceId })}
    >
      <HeroCard>
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="captionStrong" color="onHeroMuted" className="shrink">
            {formatCountdown(t, minuteCount, countDaysBetween(today, date))}
          </Text>
          {!isLargeText && (
            <Icon name={ACTIVITY_ICONS[entry.activity]} color="onHeroMuted" size={28} />
          )}
        </View>
        <Text variant="stepTitle" color="onHero">
          {t('schedule:start', {
            date: formatRelativeDate(date, 'weekdayShort'),
            time: formatTime(entry.startsAt),
          })}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="itemTitle" color="onHero" className="shrink">
            {formatClassName(entry.programName, entry.levelName)}
          </Text>
          {status && <Pill label={t(`schedule:status.${status.name}`)} tone={status.tone} />}
        </View>
        <View className="mt-2 flex-row items-center gap-2">
          {!isLargeText && <StudentAvatar student={entry.student} />}
          <View className="flex-1">
            <Text variant="captionStrong" color="onHero">
              {entry.student.firstName}
            </Text>
            <Text variant="caption" color="onHeroMuted">
              {entry.venue} · {entry.instructor}
            </Text>
          </View>
          <Icon name="chevron-right" color="onHero" />
        </View>
      </HeroCard>
    </Pressable>
  );
}
