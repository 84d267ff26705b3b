import { createSecretKey, type KeyObject } from 'node:crypto';
import { addMinutes, getUnixTime } from 'date-fns';
import jwt from 'jsonwebtoken';
import { AppError } from '../../models/AppError.js';
import type { UserActor } from '../actors.js';
import type { Context } from '../context.js';

// jsonwebtoken signs synchronously. A library on WebCrypto would queue each request's check on the
// thread pool, behind password hashes and image resizing.

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const ALGORITHM = 'HS256';

type TokenContext = Pick<Context, 'config' | 'clock'>;

interface Claims {
  sub: string;
  sid: string;
  exp: number;
}

/** Given a string, jsonwebtoken would first try to parse it as an asymmetric key, which is slow. */
function getSigningKey({ config }: TokenContext): KeyObject {
  return createSecretKey(config.ACCESS_TOKEN_SECRET, 'utf8');
}

/** The token carries identity only. Revocation and membership are read on every request. */
export function signAccessToken(context: TokenContext, actor: UserActor): string {
  const claims: Claims = {
    sub: actor.userId,
    sid: actor.authSessionId,
    exp: getUnixTime(addMinutes(context.clock.now(), ACCESS_TOKEN_LIFETIME_MINUTES)),
  };
  return jwt.sign(claims, getSigningKey(context), { algorithm: ALGORITHM, noTimestamp: true });
}

export function verifyAccessToken(context: TokenContext, accessToken: string): UserActor {
  try {
    const { sub, sid } = jwt.verify(accessToken, getSigningKey(context), {
      algorithms: [ALGORITHM],
      clockTimestamp: getUnixTime(context.clock.now()),
    }) as Claims;
    return { userId: sub, authSessionId: sid };
  } catch {
    // Not only JsonWebTokenError: a payload that is not JSON throws SyntaxError.
    throw new AppError('unauthenticated', 'Access token is missing, invalid or expired');
  }
}
