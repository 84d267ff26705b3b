import { and, eq, isNull } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import type { Database } from '../../models/database.js';
import type { SocketEventName, SocketEventPayload } from '../../models/schemas/socketEvents.js';
import { accounts } from '../../models/tables/accounts.js';
import type { StaffActor } from '../actors.js';
import type { Context } from '../context.js';
import { listAccountHolders } from '../notifications/recipients.js';

export async function assertCentreAccount(db: Database, staff: StaffActor, accountId: string) {
  const accountCount = await db.$count(
    accounts,
    and(
      eq(accounts.id, accountId),
      eq(accounts.centreId, staff.centre.id),
      isNull(accounts.erasedAt),
    ),
  );
  if (accountCount === 0) {
    throw createNotFoundError('Account', accountId);
  }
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
