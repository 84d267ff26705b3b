import { and, eq } from 'drizzle-orm';
import { createDeletionConfirmationEmail } from '../../emails/deletionEmails.js';
import { memberships } from '../../models/tables/accounts.js';
import { centres } from '../../models/tables/centres.js';
import { emailTokens } from '../../models/tables/users.js';
import { getEmailToken, issueEmailLink } from '../auth/emailTokens.js';
import { consumeRateLimit } from '../auth/rateLimits.js';
import { findUserByEmail, toAuthId } from '../auth/users.js';
import { lockAccount } from '../capacity/locks.js';
import type { Context } from '../context.js';
import { revokeMemberships } from '../invitations/invitationLifecycle.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { deleteUserWithoutMemberships } from './deleteUserWithoutMemberships.js';
import { recordDeletionRequest } from './deletionRequests.js';

/** A job looks the email up, so neither the response nor its timing shows whether a user has it. */
export async function requestDeletionLink(context: Context, email: string): Promise<void> {
  await consumeRateLimit(context, 'deletionEmail', toAuthId(email));
  await enqueueJob(context.db, 'send_deletion_link', { email });
}

export async function sendDeletionLink(
  context: Context,
  payload: { email: string },
): Promise<void> {
  const user = await findUserByEmail(context.db, payload.email);
  if (!user) {
    return;
  }
  await context.db.transaction(async (tx) => {
    const url = await issueEmailLink(context, tx, {
      userId: user.id,
      email: user.email,
      purpose: 'delete_account',
    });
    await enqueueJob(tx, 'send_email', createDeletionConfirmationEmail(user.email, url));
  });
}

export async function assertDeletionTokenValid(
  { db, clock }: Context,
  token: string,
): Promise<void> {
  await getEmailToken(db, 'delete_account', token, clock.now());
}

/** Requests deletion of each account that the user holds, and leaves each that they only view. */
export async function confirmDeletion({ db, clock, realtime }: Context, token: string) {
  const now = clock.now();
  const { userId, email } = await getEmailToken(db, 'delete_account', token, now);
  const userMemberships = await db
    .select({
      id: memberships.id,
      role: memberships.role,
      accountId: memberships.accountId,
      centreName: centres.name,
    })
    .from(memberships)
    .innerJoin(centres, eq(centres.id, memberships.centreId))
    .where(eq(memberships.userId, userId));

  // One transaction per account keeps the lock order. The token stays valid until all are done.
  for (const { id, role, accountId, centreName } of userMemberships) {
    await db.transaction(async (tx) => {
      await lockAccount(tx, accountId);
      await (role === 'holder'
        ? recordDeletionRequest(tx, { accountId, holderEmail: email, centreName }, now)
        : revokeMemberships(tx, [id]));
    });
  }
  await db.transaction(async (tx) => {
    await deleteUserWithoutMemberships(tx, userId);
    await tx
      .delete(emailTokens)
      .where(and(eq(emailTokens.userId, userId), eq(emailTokens.purpose, 'delete_account')));
  });

  realtime.disconnectMemberships(
    userMemberships.filter(({ role }) => role === 'relative').map(({ id }) => id),
  );
  return { isHolder: userMemberships.some(({ role }) => role === 'holder') };
}
