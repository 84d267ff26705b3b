import { and, eq, type SQL } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import type { Payment } from '../../models/schemas/billing.js';
import { accounts } from '../../models/tables/accounts.js';
import { payments } from '../../models/tables/billing.js';
import { centres } from '../../models/tables/centres.js';
import { hasCheckoutTimedOut } from '../../rules/paymentDeadlines.js';
import type { MemberActor } from '../actors.js';
import type { Context } from '../context.js';
import { callGateway, createGatewayUnavailableError, describeHostedPage } from './gatewayAccess.js';
import { getAccountPayment } from './paymentQueries.js';
import { settlePayment } from './settlePayment.js';

/**
 * Brings the one pending payment that matches `filter` up to date with the gateway. It also sends a
 * payment that the gateway has not acknowledged, which resumes one that a crash interrupted.
 */
export async function verifyPayment(context: Context, filter: SQL | undefined): Promise<void> {
  const [row] = await context.db
    .select({ payment: payments, centre: centres })
    .from(payments)
    .innerJoin(accounts, eq(accounts.id, payments.accountId))
    .innerJoin(centres, eq(centres.id, accounts.centreId))
    .where(and(filter, eq(payments.status, 'pending')));
  if (!row) {
    return;
  }
  const { id, providerRef, createdAt, amount, currency, description, cardReference } = row.payment;

  const result = await callGateway(context, (gateway) => {
    if (hasCheckoutTimedOut(createdAt, context.clock.now())) {
      return gateway.cancelPayment(id);
    }
    if (providerRef) {
      return gateway.getPayment(id);
    }
    const hostedPage = describeHostedPage(context, row.centre);
    return gateway.createPayment(id, {
      ...hostedPage,
      amount,
      currency,
      description,
      cardReference,
    });
  });
  if (result) {
    await settlePayment(context, row.payment, result);
  }
}

export async function getPayment(
  context: Context,
  { accountId }: MemberActor,
  paymentId: string,
): Promise<Payment> {
  await verifyPayment(context, and(eq(payments.id, paymentId), eq(payments.accountId, accountId)));
  return getAccountPayment(context.db, accountId, paymentId);
}

/** The gateway decides: a payment that it has already taken comes back as succeeded. */
export async function cancelPayment(
  context: Context,
  { accountId }: MemberActor,
  paymentId: string,
): Promise<Payment> {
  const [pending] = await context.db
    .select()
    .from(payments)
    .where(
      and(
        eq(payments.id, paymentId),
        eq(payments.accountId, accountId),
        eq(payments.status, 'pending'),
      ),
    );
  if (pending) {
    const result = await callGateway(context, (gateway) => gateway.cancelPayment(pending.id));
    if (!result) {
      throw createGatewayUnavailableError();
    }
    await settlePayment(context, pending, result);
    if (result.status === 'processing') {
      throw new AppError('payment_in_progress', `Payment ${paymentId} is already being processed`);
    }
  }
  return getAccountPayment(context.db, accountId, paymentId);
}
