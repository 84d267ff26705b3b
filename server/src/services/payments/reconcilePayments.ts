import { eq } from 'drizzle-orm';
import type { GatewayEvent } from '../../models/schemas/billing.js';
import { payments } from '../../models/tables/billing.js';
import { cardSetups } from '../../models/tables/cards.js';
import { verifyCardSetup } from '../cards/cardSetups.js';
import type { Context } from '../context.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { listPendingCardRefunds, submitRefund } from './refunds.js';
import { verifyPayment } from './verifyPayment.js';

/** The event only names a record: its state is always read from the gateway. */
export function verifyGatewayRecord(context: Context, { type, id }: GatewayEvent): Promise<void> {
  switch (type) {
    case 'payment':
      return verifyPayment(context, eq(payments.id, id));
    case 'card_setup':
      return verifyCardSetup(context, id);
    case 'refund':
      return submitRefund(context, id);
  }
}

/** Enqueues one job per pending record, so that a failure on one does not delay the others. */
export async function reconcilePayments(context: Context): Promise<void> {
  const { db, paymentGateway } = context;
  if (!paymentGateway) {
    return;
  }
  const recordsByType = [
    ['payment', await db.select().from(payments).where(eq(payments.status, 'pending'))],
    ['card_setup', await db.select().from(cardSetups).where(eq(cardSetups.status, 'pending'))],
    ['refund', await listPendingCardRefunds(context)],
  ] as const;

  for (const [type, records] of recordsByType) {
    for (const { id } of records) {
      await enqueueJob(db, 'verify_gateway_record', { type, id }, { jobKey: `${type}:${id}` });
    }
  }
}
