import { and, eq } from 'drizzle-orm';
import { createHolderInvitationEmail } from '../../emails/invitationEmails.js';
import { AppError } from '../../models/AppError.js';
import { getOnlyRow, type Transaction } from '../../models/database.js';
import type { StaffAccount } from '../../models/schemas/accounts.js';
import type { Centre } from '../../models/schemas/centres.js';
import { memberships } from '../../models/tables/accounts.js';
import { lockAccount } from '../capacity/locks.js';
import type { Context, LinkContext } from '../context.js';
import { issueInvitationLink } from '../invitations/invitationLifecycle.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { getAccount } from './listAccounts.js';

/** Needs the account lock. */
export async function sendHolderInvitation(
  context: LinkContext,
  tx: Transaction,
  centre: Centre,
  accountId: string,
): Promise<StaffAccount> {
  const account = await getAccount(tx, centre, accountId, context.clock.now());
  if (!account.holder) {
    throw new AppError('account_erased', `Account ${accountId} was erased at its holder's request`);
  }
  if (account.status === 'active') {
    throw new AppError(
      'membership_already_active',
      `The holder of account ${accountId} already has access`,
    );
  }
  const membership = getOnlyRow(
    await tx
      .select()
      .from(memberships)
      .where(and(eq(memberships.accountId, accountId), eq(memberships.role, 'holder'))),
  );
  const url = await issueInvitationLink(context, tx, membership.id);
  await enqueueJob(
    tx,
    'send_email',
    createHolderInvitationEmail(account.holder.email, url, centre.name),
  );
  return { ...account, status: 'invited' };
}

export function inviteHolder(
  context: Context,
  centre: Centre,
  accountId: string,
): Promise<StaffAccount> {
  return context.db.transaction(async (tx) => {
    await lockAccount(tx, accountId);
    return sendHolderInvitation(context, tx, centre, accountId);
  });
}
