import { addMinutes } from 'date-fns';
import { errors, jwtVerify, SignJWT } from 'jose';
import { AppError } from '../../models/AppError.js';
import type { UserActor } from '../actors.js';
import type { Context } from '../context.js';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const ALGORITHM = 'HS256';

function getSigningKey({ config }: Context): Uint8Array {
  return Buffer.from(config.ACCESS_TOKEN_SECRET);
}

/** The token carries identity only. Revocation and membership are read on every request. */
export function signAccessToken(context: Context, actor: UserActor): Promise<string> {
  return new SignJWT({ sid: actor.authSessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(actor.userId)
    .setExpirationTime(addMinutes(context.clock.now(), ACCESS_TOKEN_LIFETIME_MINUTES))
    .sign(getSigningKey(context));
}

export async function verifyAccessToken(context: Context, accessToken: string): Promise<UserActor> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string }>(
      accessToken,
      getSigningKey(context),
      {
        algorithms: [ALGORITHM],
        currentDate: context.clock.now(),
      },
    );
    return { userId: payload.sub, authSessionId: payload.sid };
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      throw new AppError('unauthenticated', 'Access token is missing, invalid or expired');
    }
    throw error;
  }
}
