import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Schema } from '../../services/apiTypes';
import { formatClassName } from '../../utils/formatClassName';
import { getEntryStatus } from '../../utils/scheduleEntries';
import { StudentAvatar } from '../students/StudentAvatar';
import { Text } from '../text/Text';
import { DateColumn } from './DateColumn';

export function ComingUpRow({ entry }: { entry: Schema<'ScheduleEntry'> }) {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { today, formatRelativeDate, formatTime, getLocalDate } = useCentreFormat();
  const date = getLocalDate(entry.startsAt);
  const time = formatTime(entry.startsAt);
  const className = formatClassName(entry.programName, entry.levelName);
  const status = getEntryStatus(entry);

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('SessionDetail', { attendanceId: entry.attendanceId })}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2.5 active:bg-surfaceMuted"
    >
      {!isLargeText && <DateColumn date={date} today={today} />}
      <View className="flex-1">
        {isLargeText ? (
          <>
            <Text variant="bodyStrong">
              {t('start', { date: formatRelativeDate(date, 'weekdayShort'), time })}
            </Text>
            <Text variant="caption">{className}</Text>
          </>
        ) : (
          <Text variant="bodyStrong">{className}</Text>
        )}
        <Text variant="caption" color="textMuted">
          {!isLargeText && `${time} · `}
          {entry.student.firstName} · {entry.venue}
        </Text>
        {status && (
          <Text variant="captionStrong" color={status.tone}>
            {t(`status.${status.name}`)}
          </Text>
        )}
      </View>
      {!isLargeText && <StudentAvatar student={entry.student} />}
    </Pressable>
  );
}
