import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useMembership } from '../../providers/MembershipContext';
import type { Schema } from '../../services/apiTypes';
import { getStudentTone } from '../../theme/colors';
import { useColors } from '../../theme/ColorSchemeContext';
import { formatTime } from '../../utils/dates';
import { getEntryStatus, isStudentExpected } from '../../utils/scheduleEntries';
import { Pill } from '../feedback/Pill';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

export function ScheduleEntryCard({ entry }: { entry: Schema<'ScheduleEntry'> }) {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const colors = useColors();
  const { timezone } = useMembership().centre;
  const status = getEntryStatus(entry);
  const barColor = isStudentExpected(entry) ? getStudentTone(entry.student.colorIndex) : 'border';

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('SessionDetail', { attendanceId: entry.attendanceId })}
      className="mb-2 flex-row items-center gap-2.5 rounded-card bg-surface py-3.5 pl-4 pr-2 active:bg-surfaceMuted"
    >
      <View className="min-w-[51px]">
        <Text
          variant="itemTitle"
          color={entry.isCancelled ? 'textMuted' : 'text'}
          maxFontSizeMultiplier={1.4}
          style={entry.isCancelled && { textDecorationLine: 'line-through' }}
        >
          {formatTime(entry.startsAt, timezone)}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
          {t('duration', { count: entry.durationMin })}
        </Text>
      </View>
      <View
        className="w-1 self-stretch rounded-full"
        style={{ backgroundColor: colors[barColor] }}
      />
      <View className="flex-1">
        <Text variant="itemTitle">
          {t('className', { program: entry.programName, level: entry.levelName })}
        </Text>
        <Text variant="caption" color="textMuted">
          {entry.student.firstName} · {entry.venue}
        </Text>
        {status && (
          <View className="mt-1.5">
            <Pill label={t(`status.${status.name}`)} tone={status.tone} />
          </View>
        )}
      </View>
      <Icon name="chevron-right" />
    </Pressable>
  );
}
