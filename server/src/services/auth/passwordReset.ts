import { eq } from 'drizzle-orm';
import { createPasswordResetEmail } from '../../emails/authEmails.js';
import type { AuthResponse, PasswordReset } from '../../models/schemas/auth.js';
import { users } from '../../models/tables/users.js';
import type { Context } from '../context.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { getEmailToken, issueEmailLink, lockEmailToken } from './emailTokens.js';
import { hashPassword } from './passwords.js';
import { consumeRateLimit, resetRateLimit } from './rateLimits.js';
import { revokeUserAccess } from './revokeAccess.js';
import { signIn } from './signIn.js';
import { findUserByEmail, toAuthId } from './users.js';

/** A job looks the email up, so neither the response nor its timing shows whether a user has it. */
export async function requestPasswordReset(context: Context, email: string): Promise<void> {
  await consumeRateLimit(context, 'resetEmail', toAuthId(email));
  await enqueueJob(context.db, 'send_password_reset', { email });
}

export async function sendPasswordReset(
  context: Context,
  payload: { email: string },
): Promise<void> {
  const user = await findUserByEmail(context.db, payload.email);
  if (!user) {
    return;
  }
  await context.db.transaction(async (tx) => {
    const url = await issueEmailLink(context, tx, {
      userId: user.id,
      email: user.email,
      purpose: 'reset_password',
    });
    await enqueueJob(tx, 'send_email', createPasswordResetEmail(user.email, url));
  });
}

/** Throws `link_invalid` unless `token` can still reset a password. */
export async function assertResetTokenValid({ db, clock }: Context, token: string): Promise<void> {
  await getEmailToken(db, 'reset_password', token, clock.now());
}

/** Opening the link proves that the user reads the mailbox, so it also confirms their email. */
export async function resetPassword(
  context: Context,
  { token, password }: PasswordReset,
): Promise<{ email: string }> {
  await assertResetTokenValid(context, token);
  const passwordHash = await hashPassword(password);
  const now = context.clock.now();

  const { user, revokedIds } = await context.db.transaction(async (tx) => {
    const { user } = await lockEmailToken(tx, 'reset_password', token, now);
    await tx
      .update(users)
      .set({ passwordHash, emailConfirmedAt: user.emailConfirmedAt ?? now })
      .where(eq(users.id, user.id));
    return { user, revokedIds: await revokeUserAccess(tx, user.id, now) };
  });

  context.realtime.disconnectAuthSessions(revokedIds);
  await resetRateLimit(context, 'password', user.authId);
  return { email: user.email };
}

export async function resetPasswordAndSignIn(
  context: Context,
  reset: PasswordReset,
): Promise<AuthResponse> {
  const { email } = await resetPassword(context, reset);
  return signIn(context, { email, password: reset.password });
}
