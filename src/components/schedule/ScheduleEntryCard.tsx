import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMembership } from '../../providers/MembershipContext';
import type { Schema } from '../../services/apiTypes';
import { getStudentTone } from '../../theme/colors';
import { useColors } from '../../theme/ColorSchemeContext';
import { formatTime } from '../../utils/dates';
import { formatClassName } from '../../utils/formatClassName';
import { getEntryStatus, isStudentExpected } from '../../utils/scheduleEntries';
import { Pill } from '../feedback/Pill';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

export function ScheduleEntryCard({ entry }: { entry: Schema<'ScheduleEntry'> }) {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { timezone } = useMembership().centre;
  const status = getEntryStatus(entry);
  const className = formatClassName(entry.programName, entry.levelName);
  const barColor = isStudentExpected(entry) ? getStudentTone(entry.student.colorIndex) : 'border';

  const timeAndDuration = (
    <View className={isLargeText ? 'flex-row flex-wrap items-baseline gap-x-3' : 'min-w-[51px]'}>
      <Text
        variant="itemTitle"
        color={entry.isCancelled ? 'textMuted' : 'text'}
        style={entry.isCancelled && { textDecorationLine: 'line-through' }}
      >
        {formatTime(entry.startsAt, timezone)}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('duration', { count: entry.durationMin })}
      </Text>
    </View>
  );

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('SessionDetail', { attendanceId: entry.attendanceId })}
      className="mb-2 flex-row items-center gap-2.5 rounded-card bg-surface py-3.5 pl-4 pr-2 active:bg-surfaceMuted"
    >
      {!isLargeText && timeAndDuration}
      <View
        className="w-1 self-stretch rounded-full"
        style={{ backgroundColor: colors[barColor] }}
      />
      <View className="flex-1">
        {isLargeText ? (
          <>
            {timeAndDuration}
            <Text variant="captionStrong">{className}</Text>
          </>
        ) : (
          <Text variant="itemTitle">{className}</Text>
        )}
        <Text variant="caption" color="textMuted">
          {entry.student.firstName} · {entry.venue}
        </Text>
        {status && (
          <View className="mt-1.5">
            <Pill label={t(`status.${status.name}`)} tone={status.tone} />
          </View>
        )}
      </View>
      {!isLargeText && <Icon name="chevron-right" />}
    </Pressable>
  );
}
