import { useAwards } from '../hooks/useAwards';
import { useCentreAnnouncements } from '../hooks/useCentreAnnouncements';
import { useCredits } from '../hooks/useCredits';
import { useProgress } from '../hooks/useProgress';
import { useSchedule } from '../hooks/useSchedule';
import { useStudents } from '../hooks/useStudents';
import { useThread } from '../hooks/useThread';

/** Keeps the offline copies loaded and current, whether or not their tabs have been opened. */
export function OfflinePrefetch() {
  useSchedule();
  useProgress();
  useAwards();
  useStudents();
  useCredits();
  useThread();
  useCentreAnnouncements();
  return null;
}
