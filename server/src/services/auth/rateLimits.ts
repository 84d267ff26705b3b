import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { AppError } from '../../models/AppError.js';
import { rateLimits } from '../../models/tables/rateLimits.js';
import type { Context } from '../context.js';
import { hashSecretToken } from './secretTokens.js';

/** `points` attempts in each `duration` seconds. */
export const RATE_LIMITS = {
  /** Per email: wrong passwords. A correct one resets the count. */
  password: { points: 10, duration: 15 * 60 },
  /** Per email and purpose: links sent to it. */
  requestedLink: { points: 5, duration: 60 * 60 },
  /** Per user: links sent on their behalf, to any address. */
  confirmationEmail: { points: 5, duration: 60 * 60 },
  /** Per account. The window is short, because the app's outbox waits for it to end. */
  message: { points: 60, duration: 60 },
  imageMessage: { points: 10, duration: 60 },
  /** Per IP address. It is high because everyone on a centre's Wi-Fi shares one address. */
  clientAddress: { points: 1000, duration: 10 * 60 },
};

type RateLimitName = keyof typeof RATE_LIMITS;

function createLimiter({ pool }: Context, name: RateLimitName): RateLimiterPostgres {
  return new RateLimiterPostgres({
    ...RATE_LIMITS[name],
    keyPrefix: name,
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

/** Counts one attempt. It takes its own connection, so call it outside a transaction. */
export async function consumeRateLimit(
  context: Context,
  name: RateLimitName,
  key: string,
): Promise<void> {
  try {
    // Hashing keeps addresses out of the table and bounds the key's length.
    await createLimiter(context, name).consume(hashSecretToken(key));
  } catch (error) {
    if (error instanceof RateLimiterRes) {
      const seconds = Math.ceil(error.msBeforeNext / 1000);
      throw new AppError('rate_limited', `The ${name} limit resets in ${seconds} seconds`);
    }
    throw error;
  }
}

export async function resetRateLimit(
  context: Context,
  name: RateLimitName,
  key: string,
): Promise<void> {
  await createLimiter(context, name).delete(hashSecretToken(key));
}
