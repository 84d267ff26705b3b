import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../../models/database.js';
import { type PaymentRow, payments } from '../../../models/tables/billing.js';
import { formatAmount } from '../../../rules/money.js';
import type { NotificationDefinition } from '../NotificationDefinition.js';
import { listAccountHolders } from '../recipients.js';

function definePaymentNotification(
  title: string,
  createBody: (payment: PaymentRow, amount: string) => string,
): NotificationDefinition<{ paymentId: string }> {
  return {
    kind: 'billing',
    changedResource: 'billing',
    getEventKey: ({ paymentId }) => paymentId,
    async createDrafts(db, { paymentId }) {
      const payment = getOnlyRow(
        await db.select().from(payments).where(eq(payments.id, paymentId)),
      );
      const body = createBody(payment, formatAmount(payment.amount, payment.currency));
      const holders = await listAccountHolders(db, payment.accountId);
      return holders.map(({ membershipId }) => ({
        membershipId,
        title,
        body,
        target: { type: 'billing' },
      }));
    },
  };
}

export const paymentFailed = definePaymentNotification(
  'Your payment didn’t go through',
  ({ description, purpose }, amount) =>
    `We couldn’t take ${amount} for ${description}. ${purpose === 'booking' ? 'Nothing is booked, and you have not been charged.' : 'You have not been charged, so please try again.'}`,
);

export const bookingRefunded = definePaymentNotification(
  'We couldn’t confirm your booking',
  ({ description }, amount) =>
    `${description} was no longer available when your payment arrived. We’re refunding ${amount} to your card.`,
);
