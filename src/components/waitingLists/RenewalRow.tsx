import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBookingOptionFormat } from '../../hooks/useBookingOptionFormat';
import { useWaitingListFormat } from '../../hooks/useWaitingListFormat';
import type { Schema } from '../../services/apiTypes';
import { IconTile } from '../icons/IconTile';
import { ListRow } from '../lists/ListRow';

export function RenewalRow({ renewal }: { renewal: Schema<'Renewal'> }) {
  const { t } = useTranslation('waitingLists');
  const navigation = useNavigation();
  const { formatWeeklyTime } = useBookingOptionFormat();
  const { formatHeldUntil } = useWaitingListFormat();
  const { student, classId, programName, termName, heldUntil } = renewal;
  const detail = heldUntil ? formatHeldUntil(heldUntil) : termName;
  return (
    <ListRow
      title={t('renewal.title', { name: student.firstName })}
      subtitle={`${programName} · ${formatWeeklyTime(renewal)}\n${detail}`}
      leading={<IconTile name="calendar-refresh-outline" tone="amber" />}
      onPress={() => navigation.navigate('TermOffer', { studentId: student.id, classId })}
    />
  );
}
