import { and, between, eq, isNull } from 'drizzle-orm';
import { makeupCredits } from '../../models/tables/enrolments.js';
import { addCalendarDays, getLocalDate } from '../../rules/calendar.js';
import { isExpiryReminderDue, REMINDER_LEAD_DAYS } from '../../rules/expiryReminders.js';
import type { Context } from '../context.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { selectCreditRows } from './creditRows.js';

const needsReminder = and(
  isNull(makeupCredits.usedOnSessionId),
  isNull(makeupCredits.expiryReminderSentAt),
);

function sendExpiryReminder(context: Context, creditId: string, now: Date): Promise<void> {
  return context.db.transaction(async (tx) => {
    const [claimedCredit] = await tx
      .update(makeupCredits)
      .set({ expiryReminderSentAt: now })
      .where(and(eq(makeupCredits.id, creditId), needsReminder))
      .returning({ creditId: makeupCredits.id });
    if (claimedCredit) {
      await enqueueNotification(context, tx, 'credit_expiring', claimedCredit);
    }
  });
}

export async function sendExpiryReminders(context: Context): Promise<void> {
  const now = context.clock.now();
  // A centre's local date is within one day of the UTC date.
  const utcDate = getLocalDate(now, 'UTC');
  const expiresSoon = between(
    makeupCredits.expiresOn,
    addCalendarDays(utcDate, -1),
    addCalendarDays(utcDate, REMINDER_LEAD_DAYS + 1),
  );
  const rows = await selectCreditRows(context.db, and(needsReminder, expiresSoon));
  for (const { credit, timezone } of rows) {
    if (isExpiryReminderDue(credit, timezone, now)) {
      await sendExpiryReminder(context, credit.id, now);
    }
  }
}
