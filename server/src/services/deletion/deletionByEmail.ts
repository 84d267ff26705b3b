import { and, eq } from 'drizzle-orm';
import { memberships } from '../../models/tables/accounts.js';
import { centres } from '../../models/tables/centres.js';
import { emailTokens } from '../../models/tables/users.js';
import { getEmailToken } from '../auth/emailTokens.js';
import { lockAccount } from '../capacity/locks.js';
import type { Context } from '../context.js';
import { revokeMemberships } from '../invitations/invitationLifecycle.js';
import { deleteUserWithoutMemberships } from './deleteUserWithoutMemberships.js';
import { recordDeletionRequest } from './deletionRequests.js';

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
