import { countSpotsForStudent, type HeldSession } from './spots.js';

export type BookingType = 'single' | 'upfront';

export function getBookingTypes(term: { upfrontOnly: boolean } | null): BookingType[] {
  if (!term) {
    return ['single'];
  }
  return term.upfrontOnly ? ['upfront'] : ['single', 'upfront'];
}

/** A booking needs a spot in every one of its sessions. A hold is valid for the whole term only. */
export function countBookableSpots(
  type: BookingType,
  sessions: HeldSession[],
  studentId: string,
): number {
  const spotCounts = sessions.map((session) =>
    type === 'upfront' ? countSpotsForStudent(session, studentId) : session.availableSpotCount,
  );
  return Math.min(...spotCounts);
}
