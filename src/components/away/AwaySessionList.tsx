import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Schema } from '../../services/apiTypes';
import { formatDate } from '../../utils/dates';
import { Pill } from '../feedback/Pill';
import { ListGroup } from '../lists/ListGroup';
import { StudentAvatar } from '../students/StudentAvatar';
import { Text } from '../text/Text';

export function AwaySessionList({ sessions }: { sessions: Schema<'AwaySession'>[] }) {
  const { t } = useTranslation('away');
  const { formatLocalDate, formatTime } = useCentreFormat();
  const isLargeText = useIsLargeText();
  return (
    <ListGroup>
      {sessions.map(({ attendanceId, student, programName, startsAt, creditExpiresOn }) => (
        <View key={attendanceId} accessible className="flex-row items-center gap-3 px-4 py-3">
          {!isLargeText && <StudentAvatar student={student} size={36} />}
          <View className="flex-1 gap-0.5">
            <Text variant="bodyStrong">
              {t('preview.session', { name: student.firstName, program: programName })}
            </Text>
            <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
              <Text variant="caption" color="textMuted">
                {t('preview.time', {
                  date: formatLocalDate(startsAt, 'weekdayShort'),
                  time: formatTime(startsAt),
                })}
              </Text>
              {creditExpiresOn ? (
                <Pill
                  tone="success"
                  label={t('preview.credit', { date: formatDate(creditExpiresOn, 'short') })}
                />
              ) : (
                <Pill tone="warning" label={t('preview.noCredit')} />
              )}
            </View>
          </View>
        </View>
      ))}
    </ListGroup>
  );
}
