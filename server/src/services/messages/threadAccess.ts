import { isNull } from 'drizzle-orm';
import type { Database } from '../../models/database.js';
import type { SocketEventName, SocketEventPayload } from '../../models/schemas/socketEvents.js';
import { accounts } from '../../models/tables/accounts.js';
import type { StaffActor } from '../actors.js';
import { assertCentreAccount } from '../billing/centreAccounts.js';
import type { Context } from '../context.js';
import { listAccountHolders } from '../notifications/recipients.js';

/** An erased account has no thread. */
export function assertCentreThread(db: Database, staff: StaffActor, accountId: string) {
  return assertCentreAccount(db, staff, accountId, isNull(accounts.erasedAt));
}

/** Reaches each of the holder's phones. Relatives receive no message event. */
export async function emitToHolder<Name extends SocketEventName>(
  { db, realtime }: Context,
  accountId: string,
  eventName: Name,
  payload: SocketEventPayload<Name>,
): Promise<void> {
  const holders = await listAccountHolders(db, accountId);
  realtime.emitToMemberships(
    holders.map(({ membershipId }) => membershipId),
    eventName,
    payload,
  );
}
