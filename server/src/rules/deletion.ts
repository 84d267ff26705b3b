import { addHours, subHours } from 'date-fns';

export const DELETION_WITHDRAWAL_DAYS = 14;

/** Elapsed hours, because `addDays` follows the clock changes of the process timezone. */
const DELETION_WITHDRAWAL_HOURS = DELETION_WITHDRAWAL_DAYS * 24;

export function calculateErasureTime(requestedAt: Date): Date {
  return addHours(requestedAt, DELETION_WITHDRAWAL_HOURS);
}

/** The inverse of `calculateErasureTime`: a request made at or before this time is due at `now`. */
export function calculateDueRequestTime(now: Date): Date {
  return subHours(now, DELETION_WITHDRAWAL_HOURS);
}
