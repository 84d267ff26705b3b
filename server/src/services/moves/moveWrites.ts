import { eq } from 'drizzle-orm';
import type { Transaction } from '../../models/database.js';
import { enrolments } from '../../models/tables/enrolments.js';
import { calculateReservationEnd } from '../../rules/paymentDeadlines.js';
import { endEnrolment } from '../booking/cancelEnrolment.js';
import { applyReturns } from '../booking/enrolmentFunds.js';
import { insertEnrolment, insertInvoicedEnrolment } from '../booking/enrolStudent.js';
import type { MoveQuote } from './quoteMove.js';

// Each function needs the locks under which `quote` was made, and returns the new enrolment's id.

async function recordMove(tx: Transaction, enrolmentId: string, quote: MoveQuote) {
  const { movedFromEnrolmentId, price } = quote;
  await tx
    .update(enrolments)
    .set({ movedFromEnrolmentId, carriedAmount: price.carriedAmount })
    .where(eq(enrolments.id, enrolmentId));
}

/** Swaps the classes at once, and invoices or returns the difference. */
export async function completeMove(
  tx: Transaction,
  accountId: string,
  quote: MoveQuote,
  now: Date,
): Promise<string> {
  const enrolmentId = await insertInvoicedEnrolment(tx, accountId, quote, now);
  await recordMove(tx, enrolmentId, quote);
  await endEnrolment(tx, quote.movedFromEnrolmentId, now);
  await applyReturns(tx, quote.price.returns, 'class_moved', now);
  return enrolmentId;
}

/** Reserves the new spot. The old enrolment ends only when the payment is settled. */
export async function reserveMove(tx: Transaction, quote: MoveQuote, now: Date): Promise<string> {
  const enrolmentId = await insertEnrolment(tx, quote, now, calculateReservationEnd(now));
  await recordMove(tx, enrolmentId, quote);
  return enrolmentId;
}
