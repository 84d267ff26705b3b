import { AppError } from '../../models/AppError.js';
import type { Transaction } from '../../models/database.js';
import type { Context } from '../context.js';
import { verifyPassword } from './passwords.js';
import { consumeRateLimit, resetRateLimit } from './rateLimits.js';
import { getUser, lockUser, type User } from './users.js';

/** Verifies under the user's rate limit. Call it outside a transaction. */
export async function isPasswordCorrect(
  context: Context,
  user: User,
  password: string,
): Promise<boolean> {
  // Counting first stops a burst of concurrent guesses from passing the limit.
  await consumeRateLimit(context, 'password', user.authId);
  const isCorrect = await verifyPassword(user.passwordHash, password);
  if (isCorrect) {
    await resetRateLimit(context, 'password', user.authId);
  }
  return isCorrect;
}

/** Runs `change` in a transaction that holds the user's lock, if `password` is their current one. */
export async function runWithCurrentPassword<Result>(
  context: Context,
  userId: string,
  password: string,
  change: (tx: Transaction, user: User) => Promise<Result>,
): Promise<Result> {
  const verifiedUser = await getUser(context.db, userId);
  if (!(await isPasswordCorrect(context, verifiedUser, password))) {
    throw new AppError('password_incorrect', 'currentPassword is incorrect');
  }
  return context.db.transaction(async (tx) => {
    const user = await lockUser(tx, userId);
    if (user.passwordHash !== verifiedUser.passwordHash) {
      throw new AppError('password_incorrect', 'The password changed during this request');
    }
    return change(tx, user);
  });
}
