import { eq } from 'drizzle-orm';
import type { Clock } from '../../integrations/clock.js';
import { AppError } from '../../models/AppError.js';
import { getOnlyRow, type Transaction } from '../../models/database.js';
import type { Centre } from '../../models/schemas/centres.js';
import { accounts } from '../../models/tables/accounts.js';
import { invoices, paymentInvoices, type PaymentRow } from '../../models/tables/billing.js';
import { centres } from '../../models/tables/centres.js';
import { enrolments } from '../../models/tables/enrolments.js';
import { getLocalDate } from '../../rules/calendar.js';
import { deleteFulfilledEntry } from '../capacity/holds.js';
import { subtractAmount } from '../../rules/money.js';
import { lockClasses } from '../capacity/locks.js';
import { releaseReservations } from '../capacity/reservations.js';
import type { Context } from '../context.js';
import { isStaleMove, listReplacedClassIds } from '../moves/moveSettlement.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { assertExpectedAmount } from '../payments/insertPendingPayment.js';
import { insertRefund } from '../payments/refunds.js';
import { endEnrolment } from './cancelEnrolment.js';
import { insertAttendances } from './enrolStudent.js';
import { quoteBooking } from './quoteBooking.js';

type EnrolmentRow = typeof enrolments.$inferSelect;

/** Books the sessions of an expired reservation again. Returns false when a check now fails. */
async function rebookSessions(
  tx: Transaction,
  centre: Centre,
  enrolment: EnrolmentRow,
  paidAmount: string,
  now: Date,
): Promise<boolean> {
  try {
    const quote = await quoteBooking(tx, centre, enrolment, now);
    assertExpectedAmount(
      subtractAmount(quote.amount, enrolment.carriedAmount ?? '0.00'),
      paidAmount,
    );
    await insertAttendances(tx, enrolment.id, quote, now);
    return true;
  } catch (error) {
    if (error instanceof AppError) {
      return false;
    }
    throw error;
  }
}

/** Returns false when the booking cannot be honoured. */
async function activateEnrolment(
  tx: Transaction,
  clock: Clock,
  centre: Centre,
  { forEnrolmentId, amount }: PaymentRow,
): Promise<boolean> {
  // The id is null once the student has been deleted.
  if (!forEnrolmentId) {
    return false;
  }
  const isThisEnrolment = eq(enrolments.id, forEnrolmentId);
  const enrolment = getOnlyRow(await tx.select().from(enrolments).where(isThisEnrolment));
  // Cancelling clears `reservedUntil`, whereas expiry keeps it.
  if (!enrolment.reservedUntil) {
    return false;
  }

  await lockClasses(tx, [enrolment.classId, ...(await listReplacedClassIds(tx, enrolment))]);
  const now = clock.now();
  if (await isStaleMove(tx, enrolment, now)) {
    await releaseReservations(tx, isThisEnrolment, now);
    return false;
  }
  const isStillReserved = enrolment.status === 'pending_payment' && enrolment.reservedUntil > now;
  if (!isStillReserved) {
    await releaseReservations(tx, isThisEnrolment, now);
    if (!(await rebookSessions(tx, centre, enrolment, amount, now))) {
      return false;
    }
  }
  await tx.update(enrolments).set({ status: 'active', reservedUntil: null }).where(isThisEnrolment);
  await deleteFulfilledEntry(tx, enrolment);
  if (enrolment.movedFromEnrolmentId) {
    await endEnrolment(tx, enrolment.movedFromEnrolmentId, now);
  }
  return true;
}

/** A card booking is invoiced only once it is paid, so that a failed payment leaves no debt. */
async function insertPaidInvoice(tx: Transaction, centre: Centre, payment: PaymentRow, now: Date) {
  const invoice = getOnlyRow(
    await tx
      .insert(invoices)
      .values({
        accountId: payment.accountId,
        enrolmentId: payment.forEnrolmentId,
        description: payment.description,
        amount: payment.amount,
        status: 'paid',
        paidByPaymentId: payment.id,
        dueOn: getLocalDate(now, centre.timezone),
        createdAt: now,
      })
      .returning(),
  );
  await tx
    .insert(paymentInvoices)
    .values({ paymentId: payment.id, invoiceId: invoice.id, isPending: false });
}

/** Confirms the booking that `payment` paid for, or refunds it. Needs the account lock. */
export async function settleBookingPayment(
  context: Context,
  tx: Transaction,
  payment: PaymentRow,
): Promise<void> {
  const { clock } = context;
  const { centre } = getOnlyRow(
    await tx
      .select({ centre: centres })
      .from(accounts)
      .innerJoin(centres, eq(centres.id, accounts.centreId))
      .where(eq(accounts.id, payment.accountId)),
  );
  if (await activateEnrolment(tx, clock, centre, payment)) {
    await insertPaidInvoice(tx, centre, payment, clock.now());
  } else {
    await insertRefund(
      tx,
      { paymentId: payment.id, amount: payment.amount, reason: 'booking_unavailable' },
      clock.now(),
    );
    await enqueueNotification(context, tx, 'booking_refunded', { paymentId: payment.id });
  }
}
