import { and, eq, inArray, lte, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../models/database.js';
import { attendances, enrolments } from '../../models/tables/enrolments.js';

/** Condition on `enrolments`. */
export function isExpiredReservation(now: Date): SQL | undefined {
  return and(eq(enrolments.status, 'pending_payment'), lte(enrolments.reservedUntil, now));
}

/** Cancels the reservations that match `filter`, a condition on `enrolments`. Needs the account lock. */
export async function releaseReservations(
  tx: Transaction,
  filter: SQL | undefined,
  now: Date,
): Promise<void> {
  const released = tx.$with('released').as(
    tx
      .update(enrolments)
      .set({ status: 'cancelled' })
      .where(and(eq(enrolments.status, 'pending_payment'), filter))
      .returning({ id: enrolments.id }),
  );
  await tx
    .with(released)
    .update(attendances)
    .set({ removedAt: now, updatedAt: now })
    .where(inArray(attendances.enrolmentId, tx.select({ id: released.id }).from(released)));
}

/** Call it before inserting attendances, since an expired reservation's would violate the unique index. */
export function releaseExpiredReservations(
  tx: Transaction,
  studentId: string,
  now: Date,
): Promise<void> {
  return releaseReservations(
    tx,
    and(eq(enrolments.studentId, studentId), isExpiredReservation(now)),
    now,
  );
}
