import { and, eq, type SQL } from 'drizzle-orm';
import { AppError, createNotFoundError } from '../../models/AppError.js';
import { type Database, getOnlyRow } from '../../models/database.js';
import type { Refund } from '../../models/schemas/billing.js';
import { createNestedPage, isAfterNestedCursor } from '../../models/schemas/nestedPaging.js';
import type { RefundInput, TransferQuery } from '../../models/schemas/staffBilling.js';
import { payments, refunds } from '../../models/tables/billing.js';
import { isPositiveAmount, subtractAmount } from '../../rules/money.js';
import type { StaffActor } from '../actors.js';
import { isCentreAccount } from '../billing/centreAccounts.js';
import { runIdempotently } from '../billing/idempotency.js';
import { lockCentreInvoice } from '../billing/staffInvoices.js';
import type { Context } from '../context.js';
import { toRefund } from './paymentQueries.js';
import { insertRefund } from './refunds.js';

function selectRefunds(db: Database, filter: SQL | undefined) {
  return db
    .select({ refund: refunds, method: payments.method, accountId: payments.accountId })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .where(filter);
}

export function refundInvoice({ db, clock }: Context, staff: StaffActor, input: RefundInput) {
  const { invoiceId, amount } = input;
  return db.transaction(async (tx) => {
    const invoice = await lockCentreInvoice(tx, staff, invoiceId, clock.now());
    const refundId = await runIdempotently(tx, invoice.accountId, input, async () => {
      const paymentId = invoice.paidByPaymentId;
      const refundable = paymentId
        ? subtractAmount(invoice.amount, invoice.refundedAmount)
        : '0.00';
      if (!paymentId || isPositiveAmount(subtractAmount(amount, refundable))) {
        throw new AppError('refund_exceeds_payment', `amount must be at most ${refundable}`);
      }
      const values = { paymentId, invoiceId, amount, reason: 'issued_by_staff' } as const;
      return (await insertRefund(tx, values, clock.now())).id;
    });
    return toRefund(getOnlyRow(await selectRefunds(tx, eq(refunds.id, refundId))).refund);
  });
}

/** Records that staff paid a refund themselves: one of a reception payment, or one that failed. */
export async function completeRefund(
  { db }: Context,
  staff: StaffActor,
  refundId: string,
): Promise<Refund> {
  const isThisRefund = eq(refunds.id, refundId);
  const [row] = await selectRefunds(
    db,
    and(isThisRefund, isCentreAccount(payments.accountId, staff)),
  );
  if (!row) {
    throw createNotFoundError('Refund', refundId);
  }
  if (row.refund.status === 'pending' && row.method !== 'reception') {
    throw new AppError('refund_in_progress', `Refund ${refundId} is pending at the gateway`);
  }
  const updated = await db
    .update(refunds)
    .set({ status: 'succeeded' })
    .where(isThisRefund)
    .returning();
  return toRefund(getOnlyRow(updated));
}

export async function listCentreRefunds({ db }: Context, staff: StaffActor, query: TransferQuery) {
  const filter = and(
    isCentreAccount(payments.accountId, staff, query.accountId),
    query.status && eq(refunds.status, query.status),
    isAfterNestedCursor(payments.accountId, refunds.id, query.cursor),
  );
  const rows = await selectRefunds(db, filter)
    .orderBy(payments.accountId, refunds.id)
    .limit(query.limit + 1);
  return createNestedPage(
    rows.map(({ refund, accountId }) => ({ ...toRefund(refund), accountId })),
    query,
    (row) => row.accountId,
  );
}
