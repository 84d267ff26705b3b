import { and, eq, ne, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../../models/database.js';
import type { Refund } from '../../models/schemas/billing.js';
import { payments, refunds } from '../../models/tables/billing.js';
import type { Context } from '../context.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { callGateway } from './gatewayAccess.js';
import { toRefund } from './paymentQueries.js';

type NewRefund = Pick<typeof refunds.$inferInsert, 'paymentId' | 'invoiceId' | 'amount' | 'reason'>;

/** Records what the member is owed. A job sends it to the gateway after the commit. */
export async function insertRefund(tx: Transaction, values: NewRefund, now: Date): Promise<Refund> {
  const refund = getOnlyRow(
    await tx
      .insert(refunds)
      .values({ ...values, status: 'pending', createdAt: now })
      .returning(),
  );
  await enqueueJob(tx, 'verify_gateway_record', { type: 'refund', id: refund.id });
  return toRefund(refund);
}

/** Money taken at reception is handed back there, so those refunds never reach the gateway. */
export function listPendingCardRefunds({ db }: Context, filter?: SQL) {
  return db
    .select({ id: refunds.id, paymentId: refunds.paymentId, amount: refunds.amount })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .where(and(eq(refunds.status, 'pending'), ne(payments.method, 'reception'), filter));
}

/** Sends a pending refund to the gateway, or reads its state when the gateway already has it. */
export async function submitRefund(context: Context, refundId: string): Promise<void> {
  const [refund] = await listPendingCardRefunds(context, eq(refunds.id, refundId));
  if (!refund) {
    return;
  }
  const result = await callGateway(context, (gateway) =>
    gateway.createRefund(refundId, { paymentId: refund.paymentId, amount: refund.amount }),
  );
  if (result) {
    await context.db
      .update(refunds)
      .set({ status: result.status })
      .where(and(eq(refunds.id, refundId), eq(refunds.status, 'pending')));
  }
}
