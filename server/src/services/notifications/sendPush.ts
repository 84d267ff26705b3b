import { and, eq, inArray, isNull } from 'drizzle-orm';
import { postToPushRelay } from '../../integrations/pushRelay.js';
import type { Database } from '../../models/database.js';
import { memberships } from '../../models/tables/accounts.js';
import { pushTokens } from '../../models/tables/notifications.js';
import { authSessions } from '../../models/tables/users.js';
import type { Context } from '../context.js';
import type { NotificationDraft } from './NotificationDefinition.js';

export interface PushJob extends NotificationDraft {
  id: string;
}

function listActiveDevices(db: Database, membershipId: string) {
  return db
    .select({ token: pushTokens.token, platform: pushTokens.platform })
    .from(memberships)
    .innerJoin(authSessions, eq(authSessions.userId, memberships.userId))
    .innerJoin(pushTokens, eq(pushTokens.authSessionId, authSessions.id))
    .where(
      and(
        eq(memberships.id, membershipId),
        eq(memberships.status, 'active'),
        isNull(authSessions.revokedAt),
      ),
    );
}

/** Reads the tokens on each attempt, so that a retry does not reach a phone that has signed out. */
export async function sendPush(
  { config, db }: Context,
  { id, membershipId, title, body, target }: PushJob,
): Promise<void> {
  const devices = await listActiveDevices(db, membershipId);
  if (!config.PUSH_RELAY_URL || devices.length === 0) {
    return;
  }
  const { invalidTokens } = await postToPushRelay(
    { url: config.PUSH_RELAY_URL, key: config.PUSH_RELAY_KEY },
    { id, title, body, data: { membershipId, ...target }, devices },
  );
  await db.delete(pushTokens).where(inArray(pushTokens.token, invalidTokens));
}
