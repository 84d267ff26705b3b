import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBookingOptionFormat } from '../../hooks/useBookingOptionFormat';
import { useRenewals } from '../../hooks/useRenewals';
import { useWaitingListFormat } from '../../hooks/useWaitingListFormat';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';
import { StudentAvatar } from '../students/StudentAvatar';

/** Renders nothing when no class is due for renewal. */
export function RenewalList() {
  const { t } = useTranslation('waitingLists');
  const navigation = useNavigation();
  const { formatWeeklyTime } = useBookingOptionFormat();
  const { formatHeldUntil } = useWaitingListFormat();
  const renewals = useRenewals();
  if (renewals.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {renewals.map((renewal) => {
        const { student, classId, programName, termName, heldUntil } = renewal;
        const detail = heldUntil ? formatHeldUntil(heldUntil) : termName;
        return (
          <ListRow
            key={`${student.id}:${classId}`}
            title={t('renewal.title', { name: student.firstName })}
            subtitle={`${programName} · ${formatWeeklyTime(renewal)}\n${detail}`}
            leading={<StudentAvatar student={student} />}
            onPress={() => navigation.navigate('TermOffer', { studentId: student.id, classId })}
          />
        );
      })}
    </ListGroup>
  );
}
