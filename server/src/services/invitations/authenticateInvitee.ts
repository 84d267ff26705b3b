import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { AppError } from '../../models/AppError.js';
import type { Transaction } from '../../models/database.js';
import { newPasswordSchema, personalDetailsSchema } from '../../models/schemas/auth.js';
import type { InvitationAcceptance } from '../../models/schemas/invitations.js';
import { parseInput } from '../../models/schemas/parseInput.js';
import { users } from '../../models/tables/users.js';
import { hashPassword, verifyPassword } from '../auth/passwords.js';
import { revokeUserAccess } from '../auth/revokeAccess.js';
import { createUser, findUserByEmail, lockUser } from '../auth/users.js';

const newPasswordBodySchema = z.object({ password: newPasswordSchema });
const registrationBodySchema = newPasswordBodySchema.extend({ details: personalDetailsSchema });

async function registerInvitee(
  tx: Transaction,
  email: string,
  acceptance: InvitationAcceptance,
  now: Date,
) {
  const { details, password } = parseInput(registrationBodySchema, acceptance, 'body');
  const passwordHash = await hashPassword(password);
  const user = await createUser(tx, {
    ...details,
    email,
    passwordHash,
    emailConfirmedAt: now,
    createdAt: now,
  });
  return { userId: user.id, revokedAuthSessionIds: [] };
}

/** Anyone could have registered an unconfirmed address, so its password and sessions are replaced. */
async function reclaimUser(
  tx: Transaction,
  userId: string,
  acceptance: InvitationAcceptance,
  now: Date,
) {
  const { password } = parseInput(newPasswordBodySchema, acceptance, 'body');
  await tx
    .update(users)
    .set({ passwordHash: await hashPassword(password), emailConfirmedAt: now })
    .where(eq(users.id, userId));
  return { userId, revokedAuthSessionIds: await revokeUserAccess(tx, userId, now) };
}

/** Finds or creates the user for the invited `email`, which the invitation token has just proved. */
export async function authenticateInvitee(
  tx: Transaction,
  email: string,
  acceptance: InvitationAcceptance,
  now: Date,
): Promise<{ userId: string; revokedAuthSessionIds: string[] }> {
  const existingUser = await findUserByEmail(tx, email);
  if (!existingUser) {
    return registerInvitee(tx, email, acceptance, now);
  }
  const user = await lockUser(tx, existingUser.id);
  if (!user.emailConfirmedAt) {
    return reclaimUser(tx, user.id, acceptance, now);
  }
  if (!(await verifyPassword(user.passwordHash, acceptance.password))) {
    throw new AppError('password_incorrect', "The password is not the invited user's");
  }
  return { userId: user.id, revokedAuthSessionIds: [] };
}
