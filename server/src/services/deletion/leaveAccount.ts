import { AppError } from '../../models/AppError.js';
import type { MemberActor } from '../actors.js';
import { lockAccount } from '../capacity/locks.js';
import type { Context } from '../context.js';
import { revokeMemberships } from '../invitations/invitationLifecycle.js';
import { deleteUserWithoutMemberships } from './deleteUserWithoutMemberships.js';

export async function leaveAccount({ db, realtime }: Context, member: MemberActor): Promise<void> {
  if (member.role !== 'relative') {
    throw new AppError('relative_required', 'A holder leaves through a deletion request');
  }
  await db.transaction(async (tx) => {
    await lockAccount(tx, member.accountId);
    await revokeMemberships(tx, [member.membershipId]);
    await deleteUserWithoutMemberships(tx, member.userId);
  });
  realtime.disconnectMemberships([member.membershipId]);
}
