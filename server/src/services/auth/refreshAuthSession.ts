import { and, eq, gt, isNull } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import type { Transaction } from '../../models/database.js';
import type { TokenPair } from '../../models/schemas/auth.js';
import { authSessions, refreshTokens } from '../../models/tables/users.js';
import type { Context } from '../context.js';
import { issueTokenPair } from './authSessions.js';
import { hashSecretToken } from './secretTokens.js';
import { signOut } from './signOut.js';

async function lockAuthSession(tx: Transaction, refreshToken: string, now: Date) {
  const [row] = await tx
    .select({ token: refreshTokens, authSession: authSessions })
    .from(refreshTokens)
    .innerJoin(authSessions, eq(authSessions.id, refreshTokens.authSessionId))
    .where(
      and(
        eq(refreshTokens.tokenHash, hashSecretToken(refreshToken)),
        gt(refreshTokens.expiresAt, now),
        isNull(authSessions.revokedAt),
      ),
    )
    .for('no key update', { of: authSessions });
  if (!row) {
    throw new AppError('unauthenticated', 'Refresh token is unknown, expired or revoked');
  }
  return row;
}

/**
 * Accepts a successor of the token exchanged last, or that token again, because its response may
 * have been lost. Any other token of the family shows that two parties hold it, and ends it.
 */
export async function refreshAuthSession(
  context: Context,
  refreshToken: string,
): Promise<TokenPair> {
  const tokens = await context.db.transaction(async (tx) => {
    const { token, authSession } = await lockAuthSession(tx, refreshToken, context.clock.now());
    const isSuccessor = token.parentId === authSession.lastRefreshTokenId;
    const isRetry = token.id === authSession.lastRefreshTokenId;
    if (!isSuccessor && !isRetry) {
      return null;
    }
    await tx
      .update(authSessions)
      .set({ lastRefreshTokenId: token.id })
      .where(eq(authSessions.id, authSession.id));
    const actor = { userId: authSession.userId, authSessionId: authSession.id };
    return issueTokenPair(context, tx, actor, token.id);
  });

  if (!tokens) {
    await signOut(context, refreshToken);
    throw new AppError(
      'unauthenticated',
      'Refresh token was reused, so its auth session has ended',
    );
  }
  return tokens;
}
