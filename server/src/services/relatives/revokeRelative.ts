import type { MemberActor } from '../actors.js';
import { lockAccount } from '../capacity/locks.js';
import type { Context } from '../context.js';
import { revokeMemberships } from '../invitations/invitationLifecycle.js';
import { getRelative } from './listRelatives.js';

export async function revokeRelative(
  { db, clock, realtime }: Context,
  { accountId }: MemberActor,
  relativeId: string,
): Promise<void> {
  await db.transaction(async (tx) => {
    await lockAccount(tx, accountId);
    await getRelative(tx, accountId, relativeId, clock.now());
    await revokeMemberships(tx, [relativeId]);
  });
  realtime.disconnectMemberships([relativeId]);
}
