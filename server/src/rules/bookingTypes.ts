export type BookingType = 'single' | 'upfront';

export function getBookingTypes(term: { upfrontOnly: boolean } | null): BookingType[] {
  if (!term) {
    return ['single'];
  }
  return term.upfrontOnly ? ['upfront'] : ['single', 'upfront'];
}

/** A booking needs a spot in every one of its sessions. */
export function getMinimumSpotCount(sessions: { availableSpotCount: number }[]): number {
  return Math.min(...sessions.map(({ availableSpotCount }) => availableSpotCount));
}
