import { addMinutes, areIntervalsOverlapping } from 'date-fns';

export interface TimedSession {
  session: { id: string; startsAt: Date };
  classOffering: { durationMin: number };
}

export interface BookedSession extends TimedSession {
  isMakeup: boolean;
}

type ScheduleConflict = 'already_booked' | 'session_overlap';

function getInterval({ session, classOffering }: TimedSession) {
  return { start: session.startsAt, end: addMinutes(session.startsAt, classOffering.durationMin) };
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
  const bookedIntervals = bookedSessions.map(getInterval);
  const hasOverlap = candidates
    .map(getInterval)
    .some((interval) => bookedIntervals.some((other) => areIntervalsOverlapping(interval, other)));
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
