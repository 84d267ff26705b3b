import { addHours } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import type { Database, Transaction } from '../../models/database.js';
import { emailTokens } from '../../models/tables/users.js';
import type { Context } from '../context.js';
import { generateSecretToken, hashSecretToken } from './secretTokens.js';
import { lockUser } from './users.js';

type EmailToken = typeof emailTokens.$inferSelect;
type Purpose = EmailToken['purpose'];

const LINK_SETTINGS: Record<Purpose, { path: string; lifetimeHours: number }> = {
  reset_password: { path: '/reset-password', lifetimeHours: 1 },
  confirm_email: { path: '/confirm-email', lifetimeHours: 168 },
  delete_account: { path: '/confirm-deletion', lifetimeHours: 24 },
};

/** Stores a new token and returns the URL that carries it. */
export async function issueEmailLink(
  { clock, config }: Context,
  tx: Transaction,
  values: Pick<EmailToken, 'userId' | 'purpose' | 'email'>,
): Promise<string> {
  const { path, lifetimeHours } = LINK_SETTINGS[values.purpose];
  const { token, tokenHash } = generateSecretToken();
  await tx
    .insert(emailTokens)
    .values({ ...values, tokenHash, expiresAt: addHours(clock.now(), lifetimeHours) });
  return `${config.PUBLIC_URL}${path}?token=${token}`;
}

/** Throws `link_invalid` unless the token can still be used. It does not use the token up. */
export async function getEmailToken(
  db: Database,
  purpose: Purpose,
  token: string,
  now: Date,
): Promise<EmailToken> {
  const [emailToken] = await db
    .select()
    .from(emailTokens)
    .where(
      and(
        eq(emailTokens.tokenHash, hashSecretToken(token)),
        eq(emailTokens.purpose, purpose),
        gt(emailTokens.expiresAt, now),
      ),
    );
  if (!emailToken) {
    throw new AppError('link_invalid', `The ${purpose} token is unknown, used or expired`);
  }
  return emailToken;
}

/** Locks the token's user, then reads the token again: a concurrent request may have used it. */
export async function lockEmailToken(tx: Transaction, purpose: Purpose, token: string, now: Date) {
  const { userId } = await getEmailToken(tx, purpose, token, now);
  const user = await lockUser(tx, userId);
  const { email } = await getEmailToken(tx, purpose, token, now);
  return { user, email };
}
