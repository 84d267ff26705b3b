interface Occupancy {
  capacity: number;
  /** Enrolments, unexpired reservations and make-ups. */
  bookedCount: number;
  /** `bookedCount` without the students whose absence was reported. */
  expectedCount: number;
}

/** An absentee's spot can be used for a make-up but cannot be sold. */
export function calculateSpotCounts({ capacity, bookedCount, expectedCount }: Occupancy) {
  return {
    availableSpotCount: Math.max(0, capacity - bookedCount),
    makeupSpotCount: Math.max(0, capacity - expectedCount),
  };
}
