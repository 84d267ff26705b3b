import { getOnlyRow, type Transaction } from '../../models/database.js';
import type { BookingTarget } from '../../models/schemas/booking.js';
import type { Centre } from '../../models/schemas/centres.js';
import { invoices } from '../../models/tables/billing.js';
import { attendances, enrolments } from '../../models/tables/enrolments.js';
import { isPositiveAmount } from '../../rules/money.js';
import { deleteFulfilledEntry } from '../capacity/holds.js';
import { type Quote, quoteBooking } from './quoteBooking.js';

export async function insertAttendances(
  tx: Transaction,
  enrolmentId: string,
  { studentId, sessionIds }: Quote,
  now: Date,
): Promise<void> {
  await tx.insert(attendances).values(
    sessionIds.map((sessionId) => ({
      sessionId,
      studentId,
      enrolmentId,
      state: 'booked' as const,
      updatedAt: now,
    })),
  );
}

/** Inserts an active enrolment, or with `reservedUntil` a reservation. Returns its id. */
export async function insertEnrolment(
  tx: Transaction,
  quote: Quote,
  now: Date,
  reservedUntil?: Date,
): Promise<string> {
  const { studentId, type, classOffering, sessionIds } = quote;
  const { id } = getOnlyRow(
    await tx
      .insert(enrolments)
      .values({
        studentId,
        type,
        classId: classOffering.id,
        termId: classOffering.termId,
        sessionId: type === 'single' ? sessionIds[0] : null,
        pricePerSession: classOffering.pricePerSession,
        status: reservedUntil ? 'pending_payment' : 'active',
        reservedUntil,
        createdAt: now,
      })
      .returning({ id: enrolments.id }),
  );
  await insertAttendances(tx, id, quote, now);
  if (!reservedUntil) {
    await deleteFulfilledEntry(tx, { studentId, type, classId: classOffering.id });
  }
  return id;
}

/** Confirms `quote` at once, with an invoice that is due on the day of its first session. */
export async function insertInvoicedEnrolment(
  tx: Transaction,
  accountId: string,
  quote: Quote,
  now: Date,
): Promise<string> {
  const enrolmentId = await insertEnrolment(tx, quote, now);
  if (isPositiveAmount(quote.amount)) {
    await tx.insert(invoices).values({
      accountId,
      enrolmentId,
      description: quote.description,
      amount: quote.amount,
      status: 'unpaid',
      dueOn: quote.firstDate,
      createdAt: now,
    });
  }
  return enrolmentId;
}

interface EnrolmentRequest extends BookingTarget {
  accountId: string;
  /** False when the lessons were paid for outside Lapwing. */
  isInvoiced: boolean;
}

/**
 * Enrols on the centre's behalf, so neither the level nor an overdue balance is checked. Needs the
 * account lock and the class lock, with `now` read after them. Returns the enrolment's id.
 */
export async function enrolStudent(
  tx: Transaction,
  centre: Pick<Centre, 'id' | 'timezone'>,
  request: EnrolmentRequest,
  now: Date,
): Promise<string> {
  const quote = await quoteBooking(tx, centre, request, now);
  return request.isInvoiced
    ? insertInvoicedEnrolment(tx, request.accountId, quote, now)
    : insertEnrolment(tx, quote, now);
}
