import { and, eq, inArray, isNull, ne, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../../models/database.js';
import { memberships } from '../../models/tables/accounts.js';
import { calendarSubscriptions } from '../../models/tables/calendarSubscriptions.js';
import { pushTokens } from '../../models/tables/notifications.js';
import { authSessions, emailTokens, users } from '../../models/tables/users.js';

// Both functions return the ids of the revoked auth sessions. After the commit, pass them to
// `realtime.disconnectAuthSessions`.

export async function revokeAuthSessions(
  db: Database,
  condition: SQL | undefined,
  now: Date,
): Promise<string[]> {
  const revokedSessions = await db
    .update(authSessions)
    .set({ revokedAt: now })
    .where(and(condition, isNull(authSessions.revokedAt)))
    .returning({ id: authSessions.id });
  const authSessionIds = revokedSessions.map(({ id }) => id);
  await db.delete(pushTokens).where(inArray(pushTokens.authSessionId, authSessionIds));
  return authSessionIds;
}

/** Revokes everything that someone who knew the user's previous password could still hold. */
export async function revokeUserAccess(
  tx: Transaction,
  userId: string,
  now: Date,
  keptAuthSessionId?: string,
): Promise<string[]> {
  await tx.update(users).set({ pendingEmail: null }).where(eq(users.id, userId));
  await tx
    .delete(emailTokens)
    .where(and(eq(emailTokens.userId, userId), eq(emailTokens.purpose, 'reset_password')));
  const isOtherSession = keptAuthSessionId ? ne(authSessions.id, keptAuthSessionId) : undefined;
  const revokedIds = await revokeAuthSessions(
    tx,
    and(eq(authSessions.userId, userId), isOtherSession),
    now,
  );
  // After the sessions, whose row locks wait for a calendar link that is being issued.
  const membershipIds = tx
    .select({ id: memberships.id })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  await tx
    .delete(calendarSubscriptions)
    .where(inArray(calendarSubscriptions.membershipId, membershipIds));
  return revokedIds;
}
