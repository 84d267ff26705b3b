import { and, eq, gt } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import type { Database, Transaction } from '../../models/database.js';
import type { Centre } from '../../models/schemas/centres.js';
import { payments } from '../../models/tables/billing.js';
import { enrolments } from '../../models/tables/enrolments.js';
import { calculateMovePrice, type MovePrice } from '../../rules/movePrice.js';
import { type Quote, quoteBooking } from '../booking/quoteBooking.js';
import { getMoveSource, type StudentEnrolment } from './moveSource.js';

/** Its `amount` is what is left to pay once the old enrolment's value is carried over. */
export interface MoveQuote extends Quote {
  movedFromEnrolmentId: string;
  price: MovePrice;
}

/** The payment of a move from this enrolment whose new spot is still reserved. */
export async function findPendingMovePaymentId(db: Database, enrolmentId: string, now: Date) {
  const [payment] = await db
    .select({ id: payments.id })
    .from(enrolments)
    .innerJoin(payments, eq(payments.forEnrolmentId, enrolments.id))
    .where(
      and(
        eq(enrolments.movedFromEnrolmentId, enrolmentId),
        eq(enrolments.status, 'pending_payment'),
        gt(enrolments.reservedUntil, now),
      ),
    );
  return payment?.id ?? null;
}

/** Needs the account lock and the locks of both classes, with `now` read after them. */
export async function quoteMove(
  tx: Transaction,
  centre: Centre,
  enrolment: StudentEnrolment,
  classId: string,
  now: Date,
): Promise<MoveQuote> {
  const { id: movedFromEnrolmentId, studentId } = enrolment;
  const source = await getMoveSource(tx, enrolment.id, now);
  const pendingPaymentId = await findPendingMovePaymentId(tx, enrolment.id, now);
  if (pendingPaymentId) {
    throw new AppError('payment_in_progress', `Payment ${pendingPaymentId} is for another move`);
  }

  const quote = await quoteBooking(tx, centre, { studentId, classId, movedFromEnrolmentId }, now);
  if (quote.classOffering.id === enrolment.classId) {
    throw new AppError('already_booked', `classId ${classId} is the enrolment's current class`);
  }
  const price = calculateMovePrice(quote.amount, source);
  return {
    ...quote,
    amount: price.amountDue,
    description: `${quote.description} (class move)`,
    movedFromEnrolmentId,
    price,
  };
}
