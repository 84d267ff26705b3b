import { addDays } from 'date-fns';
import { getOnlyRow, type Transaction } from '../../models/database.js';
import type { AuthResponse, TokenPair } from '../../models/schemas/auth.js';
import { authSessions, refreshTokens } from '../../models/tables/users.js';
import type { UserActor } from '../actors.js';
import type { Context } from '../context.js';
import { signAccessToken } from './accessTokens.js';
import { getProfile } from './getProfile.js';
import { generateSecretToken } from './secretTokens.js';

/** Long enough that a family who skips a term is still signed in. */
const REFRESH_TOKEN_LIFETIME_DAYS = 180;

export async function issueTokenPair(
  context: Context,
  tx: Transaction,
  actor: UserActor,
  parentTokenId: string | null,
): Promise<TokenPair> {
  const { token, tokenHash } = generateSecretToken();
  await tx.insert(refreshTokens).values({
    authSessionId: actor.authSessionId,
    parentId: parentTokenId,
    tokenHash,
    expiresAt: addDays(context.clock.now(), REFRESH_TOKEN_LIFETIME_DAYS),
  });
  return { accessToken: signAccessToken(context, actor), refreshToken: token };
}

/** Call it last in the transaction, so that the profile includes any new membership. */
export async function startAuthSession(
  context: Context,
  tx: Transaction,
  userId: string,
): Promise<AuthResponse> {
  const authSession = getOnlyRow(
    await tx.insert(authSessions).values({ userId, createdAt: context.clock.now() }).returning(),
  );
  return {
    tokens: await issueTokenPair(context, tx, { userId, authSessionId: authSession.id }, null),
    profile: await getProfile(tx, userId),
  };
}
