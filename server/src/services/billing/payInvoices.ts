import { AppError } from '../../models/AppError.js';
import type { Transaction } from '../../models/database.js';
import type { InvoicePaymentInput, Payment } from '../../models/schemas/billing.js';
import { paymentInvoices } from '../../models/tables/billing.js';
import { getLocalDate } from '../../rules/calendar.js';
import { sumAmounts } from '../../rules/money.js';
import type { MemberActor } from '../actors.js';
import { lockAccount } from '../capacity/locks.js';
import type { Context } from '../context.js';
import { assertGatewayConfigured } from '../payments/gatewayAccess.js';
import { assertExpectedAmount, insertPendingPayment } from '../payments/insertPendingPayment.js';
import { getPayment } from '../payments/verifyPayment.js';
import { runIdempotently } from './idempotency.js';
import { describeInvoices, getPayableInvoices } from './payableInvoices.js';

async function insertInvoicePayment(
  tx: Transaction,
  member: MemberActor,
  { invoiceIds, expectedAmount, useSavedCard }: InvoicePaymentInput,
  now: Date,
): Promise<string> {
  const today = getLocalDate(now, member.centre.timezone);
  const payable = await getPayableInvoices(tx, member.accountId, invoiceIds, today);
  const pendingPaymentId = payable.find((invoice) => invoice.pendingPaymentId)?.pendingPaymentId;
  if (pendingPaymentId) {
    throw new AppError('payment_in_progress', `Payment ${pendingPaymentId} is still pending`);
  }
  const amount = sumAmounts(payable);
  assertExpectedAmount(amount, expectedAmount);

  const payment = await insertPendingPayment(
    tx,
    member,
    { purpose: 'invoices', description: describeInvoices(payable), amount, useSavedCard },
    now,
  );
  await tx
    .insert(paymentInvoices)
    .values(payable.map(({ id }) => ({ paymentId: payment.id, invoiceId: id, isPending: true })));
  return payment.id;
}

export async function payInvoices(
  context: Context,
  member: MemberActor,
  input: InvoicePaymentInput,
): Promise<Payment> {
  assertGatewayConfigured(context);
  const paymentId = await context.db.transaction(async (tx) => {
    await lockAccount(tx, member.accountId);
    return runIdempotently(tx, member.accountId, input, () =>
      insertInvoicePayment(tx, member, input, context.clock.now()),
    );
  });
  return getPayment(context, member, paymentId);
}
