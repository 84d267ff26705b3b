import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../../models/database.js';
import type { NotificationChannel, NotificationKind } from '../../models/schemas/notifications.js';
import { memberships } from '../../models/tables/accounts.js';
import { centres } from '../../models/tables/centres.js';
import { notificationDeliveries, notificationSettings } from '../../models/tables/notifications.js';
import { users } from '../../models/tables/users.js';
import type { Context } from '../context.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import type { NotificationJob } from './enqueueNotification.js';
import type { NotificationDraft } from './NotificationDefinition.js';
import { POLICY_BY_KIND } from './notificationKinds.js';
import { notificationDefinitions, type NotificationName } from './notificationList.js';

interface Recipient {
  membershipId: string;
  email: string;
  centreName: string;
}

function listSubscribedRecipients(
  tx: Transaction,
  membershipIds: string[],
  kind: NotificationKind,
  channel: NotificationChannel,
): Promise<Recipient[]> {
  return tx
    .select({ membershipId: memberships.id, email: users.email, centreName: centres.name })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(centres, eq(centres.id, memberships.centreId))
    .leftJoin(
      notificationSettings,
      and(
        eq(notificationSettings.membershipId, memberships.id),
        eq(notificationSettings.kind, kind),
        eq(notificationSettings.channel, channel),
      ),
    )
    .where(
      and(
        inArray(memberships.id, membershipIds),
        POLICY_BY_KIND[kind].isHolderOnly ? eq(memberships.role, 'holder') : undefined,
        sql`${notificationSettings.isEnabled} is not false`,
      ),
    );
}

function enqueueEmail(tx: Transaction, recipient: Recipient, draft: NotificationDraft) {
  return enqueueJob(tx, 'send_email', {
    to: recipient.email,
    subject: draft.title,
    heading: draft.title,
    paragraphs: [draft.body, 'Open Lapwing to see more.'],
    footer: `Sent for ${recipient.centreName}. Choose which emails you get in Lapwing, under Account and then Notifications.`,
  });
}

/** Queues one email or push for each recipient that has not had one for this event. */
export async function deliverNotification<Name extends NotificationName>(
  context: Context,
  { name, payload, channel, eventKey }: NotificationJob<Name>,
): Promise<void> {
  const definition = notificationDefinitions[name];
  const drafts = await definition.createDrafts(context.db, payload, channel);
  const membershipIds = drafts.map((draft) => draft.membershipId);

  if (channel === 'push' && definition.changedResource) {
    const resource = definition.changedResource;
    context.realtime.emitToMemberships(membershipIds, 'data:changed', { resource });
  }
  if (channel === 'push' && !context.config.PUSH_RELAY_URL) {
    return;
  }

  await context.db.transaction(async (tx) => {
    const recipients = await listSubscribedRecipients(tx, membershipIds, definition.kind, channel);
    for (const draft of drafts) {
      const recipient = recipients.find(({ membershipId }) => membershipId === draft.membershipId);
      if (!recipient) {
        continue;
      }
      const [delivery] = await tx
        .insert(notificationDeliveries)
        .values({
          membershipId: draft.membershipId,
          eventKey,
          channel,
          createdAt: context.clock.now(),
        })
        .onConflictDoNothing()
        .returning({ id: notificationDeliveries.id });
      if (delivery) {
        await (channel === 'email'
          ? enqueueEmail(tx, recipient, draft)
          : enqueueJob(tx, 'send_push', { id: delivery.id, ...draft }));
      }
    }
  });
}
