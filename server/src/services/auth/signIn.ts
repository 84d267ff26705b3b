import { AppError } from '../../models/AppError.js';
import type { AuthResponse, Credentials } from '../../models/schemas/auth.js';
import type { Context } from '../context.js';
import { startAuthSession } from './authSessions.js';
import { isPasswordCorrect } from './checkPassword.js';
import { hashPassword } from './passwords.js';
import { consumeRateLimit } from './rateLimits.js';
import { findUserByEmail, lockUser, toAuthId, type User } from './users.js';

function createCredentialsError(): AppError {
  return new AppError('credentials_incorrect', 'Email or password is incorrect');
}

async function verifyCredentials(
  context: Context,
  { email, password }: Credentials,
): Promise<User> {
  const user = await findUserByEmail(context.db, email);
  if (!user) {
    // The same work as for a wrong password, so that timing and limits do not tell them apart.
    await consumeRateLimit(context, 'password', toAuthId(email));
    await hashPassword(password);
    throw createCredentialsError();
  }
  if (!(await isPasswordCorrect(context, user, password))) {
    throw createCredentialsError();
  }
  return user;
}

export async function signIn(context: Context, credentials: Credentials): Promise<AuthResponse> {
  const user = await verifyCredentials(context, credentials);
  return context.db.transaction(async (tx) => {
    // A reset that committed during verification would otherwise miss this auth session.
    const { passwordHash } = await lockUser(tx, user.id);
    if (passwordHash !== user.passwordHash) {
      throw createCredentialsError();
    }
    return startAuthSession(context, tx, user.id);
  });
}
