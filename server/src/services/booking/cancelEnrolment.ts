import { eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../models/database.js';
import type { EnrolmentCancellation } from '../../models/schemas/staffBilling.js';
import { attendances, enrolments } from '../../models/tables/enrolments.js';
import { allocateReturn, calculateUnusedAmount } from '../../rules/cancellationAmount.js';
import { releaseReservations } from '../capacity/reservations.js';
import { voidUnusedCredits } from '../credits/creditWrites.js';
import { applyReturns, getEnrolmentFunds } from './enrolmentFunds.js';
import { type EnrolmentUsage, getEnrolmentUsage } from './getEnrolmentUsage.js';

/**
 * Cancels the enrolment, removes its sessions that have not started and voids their unused credits.
 * It moves no money. Needs the account lock and the class lock, with `now` read after them.
 */
export async function endEnrolment(
  tx: Transaction,
  enrolmentId: string,
  now: Date,
): Promise<EnrolmentUsage> {
  const isThisEnrolment = eq(enrolments.id, enrolmentId);
  await releaseReservations(tx, isThisEnrolment, now);
  // Without `reservedUntil`, a payment that succeeds later is refunded instead of rebooking.
  await tx
    .update(enrolments)
    .set({ status: 'cancelled', reservedUntil: null })
    .where(isThisEnrolment);

  const usage = await getEnrolmentUsage(tx, enrolmentId, now);
  const removedIds = usage.upcomingAttendanceIds;
  await tx
    .update(attendances)
    .set({ removedAt: now, updatedAt: now })
    .where(inArray(attendances.id, removedIds));
  await voidUnusedCredits(tx, removedIds, now);
  return usage;
}

/** `endEnrolment` with the money for unused sessions returned. Same locks. Safe to repeat. */
export async function cancelEnrolment(
  tx: Transaction,
  enrolmentId: string,
  now: Date,
): Promise<EnrolmentCancellation> {
  const usage = await endEnrolment(tx, enrolmentId, now);
  const funds = await getEnrolmentFunds(tx, enrolmentId);
  const returns = allocateReturn(calculateUnusedAmount(funds, usage), funds.invoices);
  return {
    removedSessionCount: usage.upcomingAttendanceIds.length,
    refunds: await applyReturns(tx, returns, 'enrolment_cancelled', now),
  };
}
