import { eq } from 'drizzle-orm';
import { createEmailChangeNotice } from '../../emails/authEmails.js';
import type { EmailChange, Profile } from '../../models/schemas/auth.js';
import { users } from '../../models/tables/users.js';
import type { UserActor } from '../actors.js';
import type { Context } from '../context.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { runWithCurrentPassword } from './checkPassword.js';
import { getProfile } from './getProfile.js';
import { consumeRateLimit } from './rateLimits.js';
import { sendConfirmationEmail } from './sendConfirmationEmail.js';
import { createEmailTakenError, findUserByEmail } from './users.js';

/** The user keeps signing in with the current email until `confirmEmail` completes the change. */
export async function requestEmailChange(
  context: Context,
  { userId }: UserActor,
  { email, currentPassword }: EmailChange,
): Promise<Profile> {
  await consumeRateLimit(context, 'confirmationEmail', userId);
  return runWithCurrentPassword(context, userId, currentPassword, async (tx, user) => {
    if (await findUserByEmail(tx, email)) {
      throw createEmailTakenError();
    }
    await tx.update(users).set({ pendingEmail: email }).where(eq(users.id, userId));
    await sendConfirmationEmail(context, tx, userId, email);
    // An unconfirmed address may be a typing error that belongs to a stranger.
    if (user.emailConfirmedAt) {
      await enqueueJob(tx, 'send_email', createEmailChangeNotice(user.email, email));
    }
    return getProfile(tx, userId);
  });
}

export async function cancelEmailChange({ db }: Context, { userId }: UserActor): Promise<Profile> {
  await db.update(users).set({ pendingEmail: null }).where(eq(users.id, userId));
  return getProfile(db, userId);
}
