import { and, eq, gt, isNull } from 'drizzle-orm';
import type { Database } from '../../../models/database.js';
import { accounts } from '../../../models/tables/accounts.js';
import { centres } from '../../../models/tables/centres.js';
import { messages } from '../../../models/tables/messages.js';
import type { NotificationDefinition } from '../NotificationDefinition.js';
import { listAccountHolders } from '../recipients.js';

async function hasLaterStaffMessage(db: Database, message: typeof messages.$inferSelect) {
  const laterMessageCount = await db.$count(
    messages,
    and(
      eq(messages.accountId, message.accountId),
      eq(messages.senderType, 'staff'),
      gt(messages.sequence, message.sequence),
    ),
  );
  return laterMessageCount > 0;
}

export const staffReply: NotificationDefinition<{ messageId: string }> = {
  kind: 'messages',
  emailDelayMinutes: 10,
  getEventKey: ({ messageId }) => messageId,
  async createDrafts(db, { messageId }, channel) {
    const [row] = await db
      .select({ message: messages, centreName: centres.name })
      .from(messages)
      .innerJoin(accounts, eq(accounts.id, messages.accountId))
      .innerJoin(centres, eq(centres.id, accounts.centreId))
      .where(and(eq(messages.id, messageId), isNull(messages.readAt)));
    // Only the last message of a burst is emailed.
    if (!row || (channel === 'email' && (await hasLaterStaffMessage(db, row.message)))) {
      return [];
    }
    const holders = await listAccountHolders(db, row.message.accountId);
    return holders.map(({ membershipId }) => ({
      membershipId,
      title: `New message from ${row.centreName}`,
      body: `${row.message.senderName}: ${row.message.body || 'Photo'}`,
      target: { type: 'thread' },
    }));
  },
};
