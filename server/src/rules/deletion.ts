import { addHours } from 'date-fns';

export const DELETION_WITHDRAWAL_DAYS = 14;

export function calculateErasureTime(requestedAt: Date): Date {
  return addHours(requestedAt, DELETION_WITHDRAWAL_DAYS * 24);
}
