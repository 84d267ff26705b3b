import { and, asc, eq, inArray } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../../models/database.js';
import { createNestedPage, isAfterNestedCursor } from '../../models/schemas/nestedPaging.js';
import type { ReceptionPaymentInput, TransferQuery } from '../../models/schemas/staffBilling.js';
import { invoices, paymentInvoices, payments } from '../../models/tables/billing.js';
import { getLocalDate } from '../../rules/calendar.js';
import { sumAmounts } from '../../rules/money.js';
import type { StaffActor } from '../actors.js';
import { isCentreAccount, lockCentreAccount } from '../billing/centreAccounts.js';
import { runIdempotently } from '../billing/idempotency.js';
import { describeInvoices, getPayableInvoices } from '../billing/payableInvoices.js';
import type { Context } from '../context.js';
import { assertExpectedAmount } from './insertPendingPayment.js';
import { findPayments, getAccountPayment } from './paymentQueries.js';

async function insertReceptionPayment(
  tx: Transaction,
  { centre }: StaffActor,
  { accountId, invoiceIds, amount }: ReceptionPaymentInput,
  now: Date,
): Promise<string> {
  const today = getLocalDate(now, centre.timezone);
  const payable = await getPayableInvoices(tx, accountId, invoiceIds, today);
  assertExpectedAmount(sumAmounts(payable), amount);

  const { id: paymentId } = getOnlyRow(
    await tx
      .insert(payments)
      .values({
        accountId,
        amount,
        purpose: 'invoices',
        description: describeInvoices(payable),
        currency: centre.currency,
        method: 'reception',
        status: 'succeeded',
        createdAt: now,
        settledAt: now,
      })
      .returning(),
  );
  await tx
    .insert(paymentInvoices)
    .values(payable.map(({ id }) => ({ paymentId, invoiceId: id, isPending: false })));
  await tx
    .update(invoices)
    .set({ status: 'paid', paidByPaymentId: paymentId })
    .where(inArray(invoices.id, invoiceIds));
  return paymentId;
}

/** A pending card payment does not prevent this: it is refunded if it succeeds later. */
export function recordReceptionPayment(
  { db, clock }: Context,
  staff: StaffActor,
  input: ReceptionPaymentInput,
) {
  return db.transaction(async (tx) => {
    await lockCentreAccount(tx, staff, input.accountId);
    const paymentId = await runIdempotently(tx, input.accountId, input, () =>
      insertReceptionPayment(tx, staff, input, clock.now()),
    );
    return getAccountPayment(tx, input.accountId, paymentId);
  });
}

export async function listCentrePayments({ db }: Context, staff: StaffActor, query: TransferQuery) {
  const filter = and(
    isCentreAccount(payments.accountId, staff, query.accountId),
    query.status && eq(payments.status, query.status),
    isAfterNestedCursor(payments.accountId, payments.id, query.cursor),
  );
  const order = { orderBy: [asc(payments.accountId), asc(payments.id)], limit: query.limit + 1 };
  return createNestedPage(await findPayments(db, filter, order), query, (row) => row.accountId);
}
