import { getGapMinutes, type TimedSession } from './scheduleConflicts.js';

/** In order of preference. Each describes the option relative to the sibling's session. */
export const SIBLING_TIMINGS = ['same_time', 'straight_before', 'straight_after'] as const;

type SiblingTiming = (typeof SIBLING_TIMINGS)[number];

const MAX_GAP_MINUTES = 15;

export interface SiblingSessions {
  firstName: string;
  sessions: TimedSession[];
}

function getTiming(candidate: TimedSession, siblingSession: TimedSession): SiblingTiming | null {
  const gapMinutes = getGapMinutes(candidate, siblingSession);
  if (gapMinutes < 0) {
    return 'same_time';
  }
  if (gapMinutes > MAX_GAP_MINUTES) {
    return null;
  }
  const isBefore = candidate.session.startsAt < siblingSession.session.startsAt;
  return isBefore ? 'straight_before' : 'straight_after';
}

/** A hint must hold for more than half of `candidates`, so that one make-up does not mark a term. */
export function findSiblingHint(siblings: SiblingSessions[], candidates: TimedSession[]) {
  for (const timing of SIBLING_TIMINGS) {
    for (const { firstName, sessions } of siblings) {
      const matchCount = candidates.filter((candidate) =>
        sessions.some((siblingSession) => getTiming(candidate, siblingSession) === timing),
      ).length;
      if (matchCount > candidates.length / 2) {
        return { timing, firstName };
      }
    }
  }
  return null;
}
