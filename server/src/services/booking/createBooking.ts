import { eq } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import type { Transaction } from '../../models/database.js';
import type { Booking, BookingInput } from '../../models/schemas/booking.js';
import { invoices, payments } from '../../models/tables/billing.js';
import { enrolments } from '../../models/tables/enrolments.js';
import { getLocalDate } from '../../rules/calendar.js';
import { isPositiveAmount } from '../../rules/money.js';
import { calculateReservationEnd } from '../../rules/paymentDeadlines.js';
import type { MemberActor } from '../actors.js';
import { assertNotOverdue } from '../billing/accountBalance.js';
import { runIdempotently } from '../billing/idempotency.js';
import { findInvoices } from '../billing/invoiceQueries.js';
import { lockAccount, lockClasses } from '../capacity/locks.js';
import type { Context } from '../context.js';
import { assertExpectedAmount, insertPendingPayment } from '../payments/insertPendingPayment.js';
import { findPayments } from '../payments/paymentQueries.js';
import { verifyPayment } from '../payments/verifyPayment.js';
import { getVisibleStudent } from '../students/studentAccess.js';
import { insertEnrolment, insertInvoicedEnrolment } from './enrolStudent.js';
import { assertAtLevel, quoteBooking } from './quoteBooking.js';

async function insertBooking(
  tx: Transaction,
  { clock, paymentGateway }: Context,
  member: MemberActor,
  input: BookingInput,
): Promise<string> {
  await getVisibleStudent(tx, member, input.studentId);
  await assertNotOverdue(tx, member, clock.now());

  await lockClasses(tx, [input.classId]);
  const now = clock.now();
  const quote = await quoteBooking(tx, member.centre, input, now);
  await assertAtLevel(tx, quote);
  const { amount, description } = quote;
  assertExpectedAmount(amount, input.expectedAmount);

  if (!paymentGateway || !isPositiveAmount(amount)) {
    return insertInvoicedEnrolment(tx, member.accountId, quote, now);
  }
  const forEnrolmentId = await insertEnrolment(tx, quote, now, calculateReservationEnd(now));
  await insertPendingPayment(
    tx,
    member,
    { purpose: 'booking', forEnrolmentId, amount, description, useSavedCard: input.useSavedCard },
    now,
  );
  return forEnrolmentId;
}

export async function getBooking(
  { db, clock }: Context,
  { centre }: MemberActor,
  enrolmentId: string,
): Promise<Booking> {
  const [payment = null] = await findPayments(db, eq(payments.forEnrolmentId, enrolmentId));
  const enrolment =
    payment?.enrolment ??
    (await db.select().from(enrolments).where(eq(enrolments.id, enrolmentId))).at(0);
  if (!enrolment) {
    throw createNotFoundError('Enrolment', enrolmentId);
  }
  const today = getLocalDate(clock.now(), centre.timezone);
  const [invoice = null] = await findInvoices(db, eq(invoices.enrolmentId, enrolmentId), today);
  return { enrolmentId, status: enrolment.status, payment, invoice };
}

export async function createBooking(
  context: Context,
  member: MemberActor,
  input: BookingInput,
): Promise<Booking> {
  const enrolmentId = await context.db.transaction(async (tx) => {
    await lockAccount(tx, member.accountId);
    return runIdempotently(tx, member.accountId, input, () =>
      insertBooking(tx, context, member, input),
    );
  });
  await verifyPayment(context, eq(payments.forEnrolmentId, enrolmentId));
  return getBooking(context, member, enrolmentId);
}
