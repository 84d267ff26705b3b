/** A student's claim on a spot in a session that they do not occupy yet. One per student. */
export interface Hold {
  studentId: string;
  kind: 'offer' | 'priority' | 'waiting';
  /** ISO instant. Null for `waiting`. */
  expiresAt: string | null;
}

interface Occupancy {
  capacity: number;
  /** Enrolments, unexpired reservations and make-ups. */
  bookedCount: number;
  /** `bookedCount` without make-ups. */
  enrolledCount: number;
  /** `bookedCount` without the students whose absence was reported. */
  expectedCount: number;
  holds: Hold[];
}

export function countHolds(holds: Hold[], kind: Hold['kind']): number {
  return holds.filter((hold) => hold.kind === kind).length;
}

/** A make-up in an absentee's spot is not counted twice, or it would displace a hold. */
function countVacancies({ capacity, enrolledCount, expectedCount }: Occupancy): number {
  return Math.max(0, capacity - Math.max(enrolledCount, expectedCount));
}

/** An absentee's spot can be used for a make-up but cannot be sold. A held spot is for neither. */
export function calculateSpotCounts(occupancy: Occupancy) {
  const { capacity, bookedCount, expectedCount, holds } = occupancy;
  const vacancyCount = countVacancies(occupancy);
  const heldSpotCount = Math.min(holds.length, vacancyCount);
  const promisedCount = holds.length - countHolds(holds, 'waiting');
  return {
    vacancyCount,
    heldSpotCount,
    availableSpotCount: Math.max(0, capacity - bookedCount - heldSpotCount),
    makeupSpotCount: Math.max(0, capacity - expectedCount - heldSpotCount),
    /** Spots that the waiting list can still be offered. */
    offerableSpotCount: Math.max(0, vacancyCount - promisedCount),
  };
}

export interface HeldSession {
  holds: Hold[];
  vacancyCount: number;
  availableSpotCount: number;
}

/** The spots on sale, plus the one that is held for `studentId`. */
export function countSpotsForStudent(session: HeldSession, studentId: string): number {
  const { holds, vacancyCount, availableSpotCount } = session;
  const kind = holds.find((hold) => hold.studentId === studentId)?.kind;
  if (!kind || kind === 'waiting') {
    return availableSpotCount;
  }
  // Holds can outnumber vacancies. Offers then come first, and equals are served as they book.
  const precedingCount = kind === 'priority' ? countHolds(holds, 'offer') : 0;
  return Math.max(0, Math.min(availableSpotCount + 1, vacancyCount - precedingCount));
}
