import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import type { Schema } from '../../services/apiTypes';
import { getEntryStatus } from '../../utils/scheduleEntries';
import { StudentAvatar } from '../students/StudentAvatar';
import { Text } from '../text/Text';

export function ComingUpRow({ entry }: { entry: Schema<'ScheduleEntry'> }) {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { today, formatLocalDate, formatTime, getLocalDate } = useCentreFormat();
  const isThisMonth = getLocalDate(entry.startsAt).slice(0, 7) === today.slice(0, 7);
  const status = getEntryStatus(entry);

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('SessionDetail', { attendanceId: entry.attendanceId })}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2.5 active:bg-surfaceMuted"
    >
      <View className="min-w-9 items-center">
        <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.4}>
          {formatLocalDate(entry.startsAt, 'weekdayAbbreviation')}
        </Text>
        <Text variant="section" maxFontSizeMultiplier={1.4}>
          {formatLocalDate(entry.startsAt, 'dayOfMonth')}
        </Text>
        {!isThisMonth && (
          <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.4}>
            {formatLocalDate(entry.startsAt, 'monthAbbreviation')}
          </Text>
        )}
      </View>
      <View className="flex-1">
        <Text variant="bodyStrong">
          {t('className', { program: entry.programName, level: entry.levelName })}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatTime(entry.startsAt)} · {entry.student.firstName} · {entry.venue}
        </Text>
        {status && (
          <Text variant="captionStrong" color={status.tone}>
            {t(`status.${status.name}`)}
          </Text>
        )}
      </View>
      <StudentAvatar student={entry.student} />
    </Pressable>
  );
}
