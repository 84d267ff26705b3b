import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../../models/database.js';
import type { Refund } from '../../models/schemas/billing.js';
import type { EnrolmentCancellation } from '../../models/schemas/staffBilling.js';
import { invoices, refunds } from '../../models/tables/billing.js';
import { attendances, enrolments, makeupCredits } from '../../models/tables/enrolments.js';
import { sessions } from '../../models/tables/timetable.js';
import { calculateCancellationAmount } from '../../rules/cancellationAmount.js';
import { isPositiveAmount, subtractAmount, sumAmounts } from '../../rules/money.js';
import { releaseReservations } from '../capacity/reservations.js';
import { voidUnusedCredits } from '../credits/creditWrites.js';
import { insertRefund } from '../payments/refunds.js';

interface EndedEnrolment {
  pricePerSession: string;
  removedSessionCount: number;
  consumedCount: number;
  unusedCount: number;
}

function listAttendances(tx: Transaction, enrolmentId: string) {
  return tx
    .select({
      id: attendances.id,
      startsAt: sessions.startsAt,
      usedCreditId: makeupCredits.id,
    })
    .from(attendances)
    .innerJoin(sessions, eq(sessions.id, attendances.sessionId))
    .leftJoin(
      makeupCredits,
      and(
        eq(makeupCredits.sourceAttendanceId, attendances.id),
        isNotNull(makeupCredits.usedOnSessionId),
      ),
    )
    .where(and(eq(attendances.enrolmentId, enrolmentId), isNull(attendances.removedAt)));
}

/**
 * Cancels the enrolment, removes its sessions that have not started and voids their unused credits.
 * It moves no money. Needs the account lock and the class lock, with `now` read after them.
 */
export async function endEnrolment(
  tx: Transaction,
  enrolmentId: string,
  now: Date,
): Promise<EndedEnrolment> {
  const isThisEnrolment = eq(enrolments.id, enrolmentId);
  await releaseReservations(tx, isThisEnrolment, now);
  // Without `reservedUntil`, a payment that succeeds later is refunded instead of rebooking.
  const { pricePerSession } = getOnlyRow(
    await tx
      .update(enrolments)
      .set({ status: 'cancelled', reservedUntil: null })
      .where(isThisEnrolment)
      .returning(),
  );

  const covered = await listAttendances(tx, enrolmentId);
  const removed = covered.filter(({ startsAt }) => startsAt > now);
  const removedIds = removed.map(({ id }) => id);
  await tx
    .update(attendances)
    .set({ removedAt: now, updatedAt: now })
    .where(inArray(attendances.id, removedIds));
  await voidUnusedCredits(tx, removedIds, now);

  const unusedCount = removed.filter(({ usedCreditId }) => !usedCreditId).length;
  return {
    pricePerSession,
    removedSessionCount: removed.length,
    consumedCount: covered.length - unusedCount,
    unusedCount,
  };
}

/** Refunds the unused sessions of a paid invoice, or takes them off an unpaid one. */
async function returnUnusedAmount(
  tx: Transaction,
  enrolmentId: string,
  ended: EndedEnrolment,
  now: Date,
): Promise<Refund | null> {
  const [invoice] = await tx.select().from(invoices).where(eq(invoices.enrolmentId, enrolmentId));
  if (!invoice || invoice.status === 'void') {
    return null;
  }
  const amount = calculateCancellationAmount({
    ...ended,
    invoiceAmount: invoice.amount,
    refundedAmount: sumAmounts(
      await tx.select().from(refunds).where(eq(refunds.invoiceId, invoice.id)),
    ),
  });
  if (!isPositiveAmount(amount)) {
    return null;
  }

  const { id: invoiceId, paidByPaymentId: paymentId } = invoice;
  if (paymentId) {
    return insertRefund(tx, { paymentId, invoiceId, amount, reason: 'enrolment_cancelled' }, now);
  }
  const remainder = subtractAmount(invoice.amount, amount);
  await tx
    .update(invoices)
    .set(isPositiveAmount(remainder) ? { amount: remainder } : { status: 'void' })
    .where(eq(invoices.id, invoiceId));
  return null;
}

/** `endEnrolment` with the money for unused sessions returned. Same locks. Safe to repeat. */
export async function cancelEnrolment(
  tx: Transaction,
  enrolmentId: string,
  now: Date,
): Promise<EnrolmentCancellation> {
  const ended = await endEnrolment(tx, enrolmentId, now);
  const refund = await returnUnusedAmount(tx, enrolmentId, ended, now);
  return { removedSessionCount: ended.removedSessionCount, refund };
}
