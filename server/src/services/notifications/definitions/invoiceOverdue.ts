import { and, eq } from 'drizzle-orm';
import { formatInTimeZone } from 'date-fns-tz';
import { accounts } from '../../../models/tables/accounts.js';
import { invoices } from '../../../models/tables/billing.js';
import { centres } from '../../../models/tables/centres.js';
import { formatAmount } from '../../../rules/money.js';
import type { NotificationDefinition } from '../NotificationDefinition.js';
import { listAccountHolders } from '../recipients.js';

export const invoiceOverdue: NotificationDefinition<{ invoiceId: string }> = {
  kind: 'billing',
  changedResource: 'billing',
  getEventKey: ({ invoiceId }) => invoiceId,
  async createDrafts(db, { invoiceId }) {
    const [row] = await db
      .select({ invoice: invoices, centre: centres })
      .from(invoices)
      .innerJoin(accounts, eq(accounts.id, invoices.accountId))
      .innerJoin(centres, eq(centres.id, accounts.centreId))
      .where(and(eq(invoices.id, invoiceId), eq(invoices.status, 'unpaid')));
    if (!row) {
      return [];
    }
    const { invoice, centre } = row;
    const amount = formatAmount(invoice.amount, centre.currency);
    const dueDate = formatInTimeZone(`${invoice.dueOn}T00:00:00Z`, 'UTC', 'd MMMM');
    const holders = await listAccountHolders(db, invoice.accountId);
    return holders.map(({ membershipId }) => ({
      membershipId,
      title: `Your payment to ${centre.name} is overdue`,
      body: `${amount} for ${invoice.description} was due on ${dueDate}. New bookings are paused until it is paid.`,
      target: { type: 'billing' },
    }));
  },
};
