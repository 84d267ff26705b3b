import { eq } from 'drizzle-orm';
import type { Transaction } from '../../models/database.js';
import { enrolments } from '../../models/tables/enrolments.js';
import { isSameAmount } from '../../rules/money.js';
import { findMoveSource } from './moveSource.js';

type Reservation = typeof enrolments.$inferSelect;

/** The class that the reservation replaces, for `lockClasses`. Empty for an ordinary booking. */
export async function listReplacedClassIds(
  tx: Transaction,
  { movedFromEnrolmentId }: Reservation,
): Promise<string[]> {
  const rows = movedFromEnrolmentId
    ? await tx.select().from(enrolments).where(eq(enrolments.id, movedFromEnrolmentId))
    : [];
  return rows.map(({ classId }) => classId);
}

/** True when the old enrolment has ended or lost value since the difference was calculated. */
export async function isStaleMove(
  tx: Transaction,
  { movedFromEnrolmentId, carriedAmount }: Reservation,
  now: Date,
): Promise<boolean> {
  if (!movedFromEnrolmentId || !carriedAmount) {
    return false;
  }
  const source = await findMoveSource(tx, movedFromEnrolmentId, now);
  return !source || !isSameAmount(source.unusedAmount, carriedAmount);
}
