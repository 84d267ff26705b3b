import { eq, inArray } from 'drizzle-orm';
import { authSessions, refreshTokens } from '../../models/tables/users.js';
import type { Context } from '../context.js';
import { revokeAuthSessions } from './revokeAccess.js';
import { hashSecretToken } from './secretTokens.js';

/** Takes the refresh token, so that signing out works after the access token has expired. */
export async function signOut(
  { db, clock, realtime }: Context,
  refreshToken: string,
): Promise<void> {
  const authSessionIds = db
    .select({ id: refreshTokens.authSessionId })
    .from(refreshTokens)
    .where(eq(refreshTokens.tokenHash, hashSecretToken(refreshToken)));
  const revokedIds = await revokeAuthSessions(
    db,
    inArray(authSessions.id, authSessionIds),
    clock.now(),
  );
  realtime.disconnectAuthSessions(revokedIds);
}
