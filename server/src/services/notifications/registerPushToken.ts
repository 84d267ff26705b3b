import { eq } from 'drizzle-orm';
import type { PushToken } from '../../models/schemas/notifications.js';
import { pushTokens } from '../../models/tables/notifications.js';
import { users } from '../../models/tables/users.js';
import type { UserActor } from '../actors.js';
import type { Context } from '../context.js';

/** Replaces this sign-in's token, and takes the token from any earlier sign-in on the phone. */
export async function registerPushToken(
  { db }: Context,
  { userId, authSessionId }: UserActor,
  { token, platform }: PushToken,
): Promise<void> {
  await db.transaction(async (tx) => {
    // Serialises one user's registrations, which the app can send twice at start-up.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
    await tx.delete(pushTokens).where(eq(pushTokens.authSessionId, authSessionId));
    await tx
      .insert(pushTokens)
      .values({ authSessionId, token, platform })
      .onConflictDoUpdate({ target: pushTokens.token, set: { authSessionId, platform } });
  });
}
