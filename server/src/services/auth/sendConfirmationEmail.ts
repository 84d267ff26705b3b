import { createConfirmationEmail } from '../../emails/authEmails.js';
import type { Transaction } from '../../models/database.js';
import type { UserActor } from '../actors.js';
import type { Context } from '../context.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { issueEmailLink } from './emailTokens.js';
import { consumeRateLimit } from './rateLimits.js';
import { lockUser } from './users.js';

export async function sendConfirmationEmail(
  context: Context,
  tx: Transaction,
  userId: string,
  email: string,
): Promise<void> {
  const url = await issueEmailLink(context, tx, { userId, email, purpose: 'confirm_email' });
  await enqueueJob(tx, 'send_email', createConfirmationEmail(email, url));
}

/** Sends to the pending email if there is one, and sends nothing if no address needs confirming. */
export async function resendConfirmationEmail(
  context: Context,
  { userId }: UserActor,
): Promise<void> {
  await consumeRateLimit(context, 'confirmationEmail', userId);
  await context.db.transaction(async (tx) => {
    const { email, pendingEmail, emailConfirmedAt } = await lockUser(tx, userId);
    if (pendingEmail !== null || emailConfirmedAt === null) {
      await sendConfirmationEmail(context, tx, userId, pendingEmail ?? email);
    }
  });
}
