import { eq, isNotNull, lte, notExists, or } from 'drizzle-orm';
import { rateLimits } from '../../models/tables/rateLimits.js';
import { authSessions, emailTokens, refreshTokens } from '../../models/tables/users.js';
import type { Context } from '../context.js';

/** Deleting an auth session that can no longer refresh also deletes its push token. */
export async function deleteExpiredTokens({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await db.delete(emailTokens).where(lte(emailTokens.expiresAt, now));
  await db.delete(refreshTokens).where(lte(refreshTokens.expiresAt, now));
  const remainingTokens = db
    .select()
    .from(refreshTokens)
    .where(eq(refreshTokens.authSessionId, authSessions.id));
  await db
    .delete(authSessions)
    .where(or(isNotNull(authSessions.revokedAt), notExists(remainingTokens)));
  await db.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
}
