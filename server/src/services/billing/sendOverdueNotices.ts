import { and, eq, inArray, isNotNull, isNull, lt } from 'drizzle-orm';
import { accounts } from '../../models/tables/accounts.js';
import { invoices } from '../../models/tables/billing.js';
import { centres } from '../../models/tables/centres.js';
import { getInstant, getLocalDate } from '../../rules/calendar.js';
import type { Context } from '../context.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';

/** An invoice becomes overdue at midnight, so its notification is delayed until this local time. */
const EARLIEST_NOTICE_TIME = '09:00';

const needsNotice = and(eq(invoices.status, 'unpaid'), isNull(invoices.overdueNoticeSentAt));

function sendCentreNotices(context: Context, centreId: string, today: string): Promise<void> {
  return context.db.transaction(async (tx) => {
    const accountIds = tx
      .select({ id: accounts.id })
      .from(accounts)
      .where(and(eq(accounts.centreId, centreId), isNotNull(accounts.holderUserId)));
    // An invoice that a payment has locked waits for the next run, which rules out a deadlock.
    const overdueIds = tx
      .select({ id: invoices.id })
      .from(invoices)
      .where(and(needsNotice, lt(invoices.dueOn, today), inArray(invoices.accountId, accountIds)))
      .for('no key update', { skipLocked: true });
    const overdueInvoices = await tx
      .update(invoices)
      .set({ overdueNoticeSentAt: context.clock.now() })
      .where(inArray(invoices.id, overdueIds))
      .returning({ invoiceId: invoices.id });

    for (const invoice of overdueInvoices) {
      await enqueueNotification(context, tx, 'invoice_overdue', invoice);
    }
  });
}

/** Notifies the holder once for each overdue invoice. */
export async function sendOverdueNotices(context: Context): Promise<void> {
  const now = context.clock.now();
  for (const { id, timezone } of await context.db.select().from(centres)) {
    const today = getLocalDate(now, timezone);
    if (now >= getInstant(today, EARLIEST_NOTICE_TIME, timezone)) {
      await sendCentreNotices(context, id, today);
    }
  }
}
