import { createPasswordResetEmail } from '../../emails/authEmails.js';
import { createDeletionConfirmationEmail } from '../../emails/deletionEmails.js';
import type { Context } from '../context.js';
import { enqueueJob, type JobPayloads } from '../jobs/enqueueJob.js';
import { issueEmailLink } from './emailTokens.js';
import { consumeRateLimit } from './rateLimits.js';
import { findUserByEmail, toAuthId } from './users.js';

type LinkRequest = JobPayloads['send_requested_link'];

const EMAIL_BUILDERS = {
  reset_password: createPasswordResetEmail,
  delete_account: createDeletionConfirmationEmail,
};

/**
 * For links that anyone may request. A job looks the email up, so neither the response nor its
 * timing shows whether a user has it.
 */
export async function requestLink(context: Context, request: LinkRequest): Promise<void> {
  await consumeRateLimit(context, 'requestedLink', `${request.purpose}:${toAuthId(request.email)}`);
  await enqueueJob(context.db, 'send_requested_link', request);
}

export async function sendRequestedLink(
  context: Context,
  { purpose, email }: LinkRequest,
): Promise<void> {
  const user = await findUserByEmail(context.db, email);
  if (!user) {
    return;
  }
  await context.db.transaction(async (tx) => {
    const url = await issueEmailLink(context, tx, { userId: user.id, email: user.email, purpose });
    await enqueueJob(tx, 'send_email', EMAIL_BUILDERS[purpose](user.email, url));
  });
}
