import { millisecondsInMinute } from 'date-fns/constants';

export interface TimedSession {
  session: { id: string; startsAt: Date };
  classOffering: { durationMin: number };
}

export interface BookedSession extends TimedSession {
  isMakeup: boolean;
}

type ScheduleConflict = 'already_booked' | 'session_overlap';

/**
 * Minutes from the end of the earlier session to the start of the later, negative when they overlap.
 * A class list compares thousands of pairs, so this allocates no `Date`.
 */
export function getGapMinutes(first: TimedSession, second: TimedSession): number {
  const offsetMs = second.session.startsAt.getTime() - first.session.startsAt.getTime();
  const earlier = offsetMs > 0 ? first : second;
  return Math.abs(offsetMs) / millisecondsInMinute - earlier.classOffering.durationMin;
}

/** A session that starts at the minute when another ends does not overlap it. */
export function findScheduleConflict(
  bookedSessions: TimedSession[],
  candidates: TimedSession[],
): ScheduleConflict | null {
  const bookedIds = new Set(bookedSessions.map(({ session }) => session.id));
  if (candidates.some(({ session }) => bookedIds.has(session.id))) {
    return 'already_booked';
  }
  const hasOverlap = candidates.some((candidate) =>
    bookedSessions.some((bookedSession) => getGapMinutes(candidate, bookedSession) < 0),
  );
  return hasOverlap ? 'session_overlap' : null;
}

/**
 * The sessions that an upfront booking covers. A make-up cannot be cancelled, so its session is left
 * out instead of blocking the term, unless no other session remains.
 */
export function omitMakeupSessions<Candidate extends TimedSession>(
  bookedSessions: BookedSession[],
  candidates: Candidate[],
): Candidate[] {
  const makeupSessionIds = new Set(
    bookedSessions.filter(({ isMakeup }) => isMakeup).map(({ session }) => session.id),
  );
  const remaining = candidates.filter(({ session }) => !makeupSessionIds.has(session.id));
  return remaining.length > 0 ? remaining : candidates;
}
