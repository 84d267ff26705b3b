import { eq } from 'drizzle-orm';
import type { AuthResponse, PasswordReset } from '../../models/schemas/auth.js';
import { users } from '../../models/tables/users.js';
import type { Context } from '../context.js';
import { getEmailToken, lockEmailToken } from './emailTokens.js';
import { hashPassword } from './passwords.js';
import { resetRateLimit } from './rateLimits.js';
import { revokeUserAccess } from './revokeAccess.js';
import { signIn } from './signIn.js';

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
