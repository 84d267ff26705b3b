import { useRenewals } from '../../hooks/useRenewals';
import { useWaitingListEntry } from '../../hooks/useWaitingLists';
import { DeclineRenewalButton } from './DeclineRenewalButton';
import { LeaveListButton } from './LeaveListButton';

interface DeclineSpotButtonProps {
  studentId: string;
  classId: string;
  /** From the offer's response, which is newer than the entry cached with Home. */
  isHeld: boolean;
  onDeclined: () => void;
}

/** Renders nothing when Home has no prompt for this student and class, or its offer has ended. */
export function DeclineSpotButton({
  studentId,
  classId,
  isHeld,
  onDeclined,
}: DeclineSpotButtonProps) {
  const entry = useWaitingListEntry(studentId, classId);
  const renewal = useRenewals().find(
    (candidate) => candidate.student.id === studentId && candidate.classId === classId,
  );
  if (entry) {
    const hasOfferEnded = entry.offerExpiresAt !== null && !isHeld;
    return hasOfferEnded ? null : <LeaveListButton entry={entry} onLeft={onDeclined} />;
  }
  return renewal ? <DeclineRenewalButton renewal={renewal} onDeclined={onDeclined} /> : null;
}
