import { eq } from 'drizzle-orm';
import { createPasswordChangeNotice } from '../../emails/authEmails.js';
import type { PasswordChange, Profile } from '../../models/schemas/auth.js';
import { users } from '../../models/tables/users.js';
import type { UserActor } from '../actors.js';
import type { Context } from '../context.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { runWithCurrentPassword } from './checkPassword.js';
import { getProfile } from './getProfile.js';
import { hashPassword } from './passwords.js';
import { revokeUserAccess } from './revokeAccess.js';

/** Revokes what a reset does, except the auth session that made the change. */
export async function changePassword(
  context: Context,
  { userId, authSessionId }: UserActor,
  { currentPassword, newPassword }: PasswordChange,
): Promise<Profile> {
  const passwordHash = await hashPassword(newPassword);
  const revokedIds = await runWithCurrentPassword(
    context,
    userId,
    currentPassword,
    async (tx, user) => {
      await tx.update(users).set({ passwordHash }).where(eq(users.id, userId));
      await enqueueJob(tx, 'send_email', createPasswordChangeNotice(user.email));
      return revokeUserAccess(tx, userId, context.clock.now(), authSessionId);
    },
  );
  context.realtime.disconnectAuthSessions(revokedIds);
  return getProfile(context.db, userId);
}
