import { AppError } from '../../models/AppError.js';
import type { AuthResponse, Credentials } from '../../models/schemas/auth.js';
import type { Context } from '../context.js';
import { startAuthSession } from './authSessions.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { findUserByEmail, lockUser, type User } from './users.js';

function createCredentialsError(): AppError {
  return new AppError('credentials_incorrect', 'Email or password is incorrect');
}

async function verifyCredentials({ db }: Context, { email, password }: Credentials): Promise<User> {
  const user = await findUserByEmail(db, email);
  if (!user) {
    // Hashing takes as long as verifying, so the response time does not reveal an unknown email.
    await hashPassword(password);
    throw createCredentialsError();
  }
  if (!(await verifyPassword(user.passwordHash, password))) {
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
