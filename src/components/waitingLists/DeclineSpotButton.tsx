import { useWaitingListEntry } from '../../hooks/useWaitingLists';
import { LeaveListButton } from './LeaveListButton';

interface DeclineSpotButtonProps {
  studentId: string;
  classId: string;
  onDeclined: () => void;
}

/** Renders nothing when Home has no prompt for this student and class. */
export function DeclineSpotButton({ studentId, classId, onDeclined }: DeclineSpotButtonProps) {
  const entry = useWaitingListEntry(studentId, classId);
  return entry ? <LeaveListButton entry={entry} onLeft={onDeclined} /> : null;
}
