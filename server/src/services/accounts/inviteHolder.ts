import { and, eq } from 'drizzle-orm';
import { createHolderInvitationEmail } from '../../emails/invitationEmails.js';
import { AppError } from '../../models/AppError.js';
import { getOnlyRow } from '../../models/database.js';
import type { StaffAccount } from '../../models/schemas/accounts.js';
import type { Centre } from '../../models/schemas/centres.js';
import { memberships } from '../../models/tables/accounts.js';
import { lockAccount } from '../capacity/locks.js';
import type { Context } from '../context.js';
import { issueInvitationLink } from '../invitations/invitationLifecycle.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { getAccount } from './listAccounts.js';

export function inviteHolder(
  context: Context,
  centre: Centre,
  accountId: string,
): Promise<StaffAccount> {
  return context.db.transaction(async (tx) => {
    await lockAccount(tx, accountId);
    const account = await getAccount(tx, centre, accountId, context.clock.now());
    if (!account.holder) {
      throw new AppError(
        'account_erased',
        `Account ${accountId} was erased at its holder's request`,
      );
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
  });
}
