import { useRenewals } from '../../hooks/useRenewals';
import { useWaitingListEntry } from '../../hooks/useWaitingLists';
import { DeclineRenewalButton } from './DeclineRenewalButton';
import { LeaveListButton } from './LeaveListButton';

interface DeclineSpotButtonProps {
  studentId: string;
  classId: string;
  onDeclined: () => void;
}

/** Renders nothing when Home has no prompt for this student and class. */
export function DeclineSpotButton({ studentId, classId, onDeclined }: DeclineSpotButtonProps) {
  const entry = useWaitingListEntry(studentId, classId);
  const renewal = useRenewals().find(
    (candidate) => candidate.student.id === studentId && candidate.classId === classId,
  );
  if (entry) {
    return <LeaveListButton entry={entry} onLeft={onDeclined} />;
  }
  return renewal ? <DeclineRenewalButton renewal={renewal} onDeclined={onDeclined} /> : null;
}
