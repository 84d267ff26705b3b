import { and, eq } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import type { Transaction } from '../../models/database.js';
import type { InvitationAcceptance } from '../../models/schemas/invitations.js';
import { accounts, memberships } from '../../models/tables/accounts.js';
import { invoices } from '../../models/tables/billing.js';
import { invitees } from '../../models/tables/invitations.js';
import { messages } from '../../models/tables/messages.js';
import { students } from '../../models/tables/students.js';
import { startAuthSession } from '../auth/authSessions.js';
import { consumeRateLimit, resetRateLimit } from '../auth/rateLimits.js';
import { toAuthId } from '../auth/users.js';
import { lockAccount } from '../capacity/locks.js';
import type { Context } from '../context.js';
import { eraseAccountData } from '../deletion/eraseAccountData.js';
import { authenticateInvitee } from './authenticateInvitee.js';
import { getPendingInvitation, type PendingInvitation } from './getPendingInvitation.js';
import { endInvitations } from './invitationLifecycle.js';

type Membership = PendingInvitation['membership'];

async function isAccountUnused(tx: Transaction, accountId: string): Promise<boolean> {
  for (const table of [students, invoices, messages]) {
    if ((await tx.$count(table, eq(table.accountId, accountId))) > 0) {
      return false;
    }
  }
  return true;
}

/**
 * A parent often registers in the app before opening the centre's email. The imported account
 * replaces that empty one. Returns the ids of the memberships that this ends.
 */
async function eraseUnusedAccount(
  tx: Transaction,
  userId: string,
  centreId: string,
  now: Date,
): Promise<string[]> {
  const [account] = await tx
    .select()
    .from(accounts)
    .where(and(eq(accounts.holderUserId, userId), eq(accounts.centreId, centreId)))
    .for('no key update');
  if (!account) {
    return [];
  }
  if (!(await isAccountUnused(tx, account.id))) {
    throw new AppError(
      'account_conflict',
      `The invited user already holds account ${account.id} at this centre`,
    );
  }
  return eraseAccountData(tx, account.id, now);
}

async function activateMembership(
  tx: Transaction,
  { id, accountId, role }: Membership,
  userId: string,
): Promise<void> {
  const isActiveOnAccount = and(
    eq(memberships.userId, userId),
    eq(memberships.accountId, accountId),
  );
  if ((await tx.$count(memberships, isActiveOnAccount)) > 0) {
    throw new AppError(
      'membership_already_active',
      `The invited user already has access to account ${accountId}`,
    );
  }
  await endInvitations(tx, [id], 'accepted');
  await tx.delete(invitees).where(eq(invitees.membershipId, id));
  await tx.update(memberships).set({ userId, status: 'active' }).where(eq(memberships.id, id));
  if (role === 'holder') {
    await tx.update(accounts).set({ holderUserId: userId }).where(eq(accounts.id, accountId));
  }
}

export async function acceptInvitation(context: Context, acceptance: InvitationAcceptance) {
  const now = context.clock.now();
  const { membership, invitee } = await getPendingInvitation(context.db, acceptance.token, now);
  await consumeRateLimit(context, 'password', toAuthId(invitee.email));

  const result = await context.db.transaction(async (tx) => {
    await lockAccount(tx, membership.accountId);
    // Read again: a revocation or another acceptance may have held the lock first.
    await getPendingInvitation(tx, acceptance.token, now);
    const { userId, revokedAuthSessionIds } = await authenticateInvitee(
      tx,
      invitee.email,
      acceptance,
      now,
    );
    const revokedMembershipIds =
      membership.role === 'holder'
        ? await eraseUnusedAccount(tx, userId, membership.centreId, now)
        : [];
    await activateMembership(tx, membership, userId);
    return {
      authResponse: await startAuthSession(context, tx, userId),
      revokedAuthSessionIds,
      revokedMembershipIds,
    };
  });

  context.realtime.disconnectAuthSessions(result.revokedAuthSessionIds);
  context.realtime.disconnectMemberships(result.revokedMembershipIds);
  await resetRateLimit(context, 'password', toAuthId(invitee.email));
  return { ...result.authResponse, membershipId: membership.id };
}
