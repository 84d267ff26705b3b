import { useState } from 'react';
import { useAwards } from '../hooks/useAwards';
import { useCentreAnnouncements } from '../hooks/useCentreAnnouncements';
import { useCredits } from '../hooks/useCredits';
import { useProgress } from '../hooks/useProgress';
import { useSchedule } from '../hooks/useSchedule';
import { useSocketEvent } from '../hooks/useSocketEvent';
import { useStudents } from '../hooks/useStudents';
import { useThread } from '../hooks/useThread';

function OfflineQueries() {
  useSchedule();
  useProgress();
  useAwards();
  useStudents();
  useCredits();
  useThread();
  useCentreAnnouncements();
  return null;
}

/**
 * Keeps the offline copies loaded and current, whether or not their tabs have been opened. It waits
 * for the socket's first connection attempt, because connecting reloads every mounted query.
 */
export function OfflinePrefetch() {
  const [hasAttemptedConnection, setHasAttemptedConnection] = useState(false);
  useSocketEvent('connect', () => setHasAttemptedConnection(true));
  useSocketEvent('connect_error', () => setHasAttemptedConnection(true));
  return hasAttemptedConnection ? <OfflineQueries /> : null;
}
