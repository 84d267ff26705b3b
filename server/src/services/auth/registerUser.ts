import type { AuthResponse, Registration } from '../../models/schemas/auth.js';
import type { Context } from '../context.js';
import { startAuthSession } from './authSessions.js';
import { createHolderAccount } from './joinCentre.js';
import { hashPassword } from './passwords.js';
import { sendConfirmationEmail } from './sendConfirmationEmail.js';
import { createUser } from './users.js';

export async function registerUser(
  context: Context,
  { centreId, password, ...details }: Registration,
): Promise<AuthResponse> {
  const passwordHash = await hashPassword(password);
  const now = context.clock.now();
  return context.db.transaction(async (tx) => {
    const user = await createUser(tx, { ...details, passwordHash, createdAt: now });
    await createHolderAccount(tx, user.id, centreId, now);
    await sendConfirmationEmail(context, tx, user.id, user.email);
    return startAuthSession(context, tx, user.id);
  });
}
