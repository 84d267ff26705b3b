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

const registrationBodySchema = z.object({
  password: newPasswordSchema,
  details: personalDetailsSchema,
});

/** Finds or creates the user for the invited `email`, which the invitation token has just proved. */
export async function authenticateInvitee(
  tx: Transaction,
  email: string,
  acceptance: InvitationAcceptance,
  now: Date,
): Promise<{ userId: string; revokedAuthSessionIds: string[] }> {
  const existingUser = await findUserByEmail(tx, email);
  const user = existingUser && (await lockUser(tx, existingUser.id));
  if (user?.emailConfirmedAt) {
    if (!(await verifyPassword(user.passwordHash, acceptance.password))) {
      throw new AppError('password_incorrect', "The password is not the invited user's");
    }
    return { userId: user.id, revokedAuthSessionIds: [] };
  }

  const { details, password } = parseInput(registrationBodySchema, acceptance, 'body');
  const values = { ...details, passwordHash: await hashPassword(password), emailConfirmedAt: now };
  if (!user) {
    const { id } = await createUser(tx, { ...values, email, createdAt: now });
    return { userId: id, revokedAuthSessionIds: [] };
  }
  // Anyone could have registered an unconfirmed address, so this works like a password reset.
  await tx.update(users).set(values).where(eq(users.id, user.id));
  return { userId: user.id, revokedAuthSessionIds: await revokeUserAccess(tx, user.id, now) };
}
