import { and, eq, inArray } from 'drizzle-orm';
import type { GatewayCheckout } from '../../integrations/paymentGateway.js';
import type { Transaction } from '../../models/database.js';
import {
  invoices,
  paymentInvoices,
  type PaymentRow,
  payments,
} from '../../models/tables/billing.js';
import { enrolments } from '../../models/tables/enrolments.js';
import { isPositiveAmount, subtractAmount, sumAmounts } from '../../rules/money.js';
import { wasReportedAsProcessing } from '../../rules/paymentDeadlines.js';
import { settleBookingPayment } from '../booking/settleBookingPayment.js';
import { lockAccount } from '../capacity/locks.js';
import { releaseReservations } from '../capacity/reservations.js';
import { saveCard } from '../cards/savedCards.js';
import type { Context } from '../context.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { getOpenCheckoutUrl, getTransferStatus } from './gatewayAccess.js';
import { insertRefund } from './refunds.js';

/** Returns nothing when another delivery of the result has already settled the payment. */
async function updatePendingPayment(
  tx: Transaction,
  paymentId: string,
  result: GatewayCheckout,
  now: Date,
): Promise<PaymentRow | undefined> {
  const status = getTransferStatus(result);
  const [payment] = await tx
    .update(payments)
    .set({
      status,
      providerRef: result.reference,
      checkoutUrl: getOpenCheckoutUrl(result),
      cardBrand: result.card?.brand,
      cardLastFour: result.card?.lastFour,
      failureReason:
        result.status === 'declined' || result.status === 'cancelled' ? result.status : null,
      ...(status !== 'pending' && { settledAt: now, cardReference: null }),
    })
    .where(and(eq(payments.id, paymentId), eq(payments.status, 'pending')))
    .returning();
  return payment;
}

/** An invoice can be paid at reception, reduced or voided while its card payment is pending. */
async function applyToInvoices(tx: Transaction, payment: PaymentRow, now: Date): Promise<void> {
  const invoiceIds = tx
    .select({ id: paymentInvoices.invoiceId })
    .from(paymentInvoices)
    .where(eq(paymentInvoices.paymentId, payment.id));
  const paidInvoices = await tx
    .update(invoices)
    .set({ status: 'paid', paidByPaymentId: payment.id })
    .where(and(inArray(invoices.id, invoiceIds), eq(invoices.status, 'unpaid')))
    .returning();

  const excess = subtractAmount(payment.amount, sumAmounts(paidInvoices));
  if (isPositiveAmount(excess)) {
    await insertRefund(tx, { paymentId: payment.id, amount: excess, reason: 'overpayment' }, now);
  }
}

async function applyFailure(context: Context, tx: Transaction, payment: PaymentRow): Promise<void> {
  const now = context.clock.now();
  if (payment.forEnrolmentId) {
    await releaseReservations(tx, eq(enrolments.id, payment.forEnrolmentId), now);
  }
  if (wasReportedAsProcessing(payment, now)) {
    await enqueueNotification(context, tx, 'payment_failed', { paymentId: payment.id });
  }
}

/**
 * Applies a result that was read from the gateway. `pending` is the payment as it was before that
 * request. Safe to repeat, also concurrently.
 */
export function settlePayment(
  context: Context,
  pending: PaymentRow,
  result: GatewayCheckout,
): Promise<void> {
  const { id, accountId } = pending;
  return context.db.transaction(async (tx) => {
    await lockAccount(tx, accountId);
    const payment = await updatePendingPayment(tx, id, result, context.clock.now());
    if (!payment || payment.status === 'pending') {
      return;
    }
    if (payment.purpose === 'invoices') {
      await tx
        .update(paymentInvoices)
        .set({ isPending: false })
        .where(eq(paymentInvoices.paymentId, id));
    }

    if (payment.status === 'failed') {
      await applyFailure(context, tx, pending);
      return;
    }
    if (payment.method === 'hosted_page' && result.card) {
      await saveCard(tx, accountId, result.card);
    }
    if (payment.purpose === 'booking') {
      await settleBookingPayment(context, tx, payment);
    } else {
      await applyToInvoices(tx, payment, context.clock.now());
    }
  });
}
