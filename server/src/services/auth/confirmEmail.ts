import { and, eq, ne } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import type { Transaction } from '../../models/database.js';
import { findDatabaseError } from '../../models/databaseErrors.js';
import { emailTokens, users } from '../../models/tables/users.js';
import type { Context } from '../context.js';
import { lockEmailToken } from './emailTokens.js';
import { createEmailTakenError, toAuthId } from './users.js';

async function replaceEmail(tx: Transaction, userId: string, email: string, now: Date) {
  try {
    await tx
      .update(users)
      .set({ email, authId: toAuthId(email), pendingEmail: null, emailConfirmedAt: now })
      .where(eq(users.id, userId));
  } catch (error) {
    throw findDatabaseError(error, 'unique_violation') ? createEmailTakenError() : error;
  }
  // Links in the previous mailbox must stop working.
  await tx
    .delete(emailTokens)
    .where(and(eq(emailTokens.userId, userId), ne(emailTokens.email, email)));
}

/** Confirms the current email, or completes a change. Repeating it changes nothing. */
export function confirmEmail({ db, clock }: Context, token: string): Promise<{ email: string }> {
  const now = clock.now();
  return db.transaction(async (tx) => {
    const { user, email } = await lockEmailToken(tx, 'confirm_email', token, now);
    if (email === user.pendingEmail) {
      await replaceEmail(tx, user.id, email, now);
    } else if (email === user.email) {
      await tx
        .update(users)
        .set({ emailConfirmedAt: user.emailConfirmedAt ?? now })
        .where(eq(users.id, user.id));
    } else {
      throw new AppError('link_invalid', 'The email change was cancelled or replaced');
    }
    return { email };
  });
}
