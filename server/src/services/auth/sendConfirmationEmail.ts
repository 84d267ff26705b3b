import { createConfirmationEmail } from '../../emails/authEmails.js';
import type { Transaction } from '../../models/database.js';
import type { Context } from '../context.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { issueEmailLink } from './emailTokens.js';

export async function sendConfirmationEmail(
  context: Context,
  tx: Transaction,
  userId: string,
  email: string,
): Promise<void> {
  const url = await issueEmailLink(context, tx, { userId, email, purpose: 'confirm_email' });
  await enqueueJob(tx, 'send_email', createConfirmationEmail(email, url));
}
