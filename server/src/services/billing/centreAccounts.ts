import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { createNotFoundError } from '../../models/AppError.js';
import type { Database, Transaction } from '../../models/database.js';
import { accounts } from '../../models/tables/accounts.js';
import type { StaffActor } from '../actors.js';
import { lockAccount } from '../capacity/locks.js';

/** Condition that `accountIdColumn` names an account of the centre, or only `accountId` among them. */
export function isCentreAccount(
  accountIdColumn: PgColumn,
  { centre }: StaffActor,
  accountId?: string,
): SQL | undefined {
  return and(
    inArray(
      accountIdColumn,
      sql`(select owner.id from ${accounts} owner where owner.centre_id = ${centre.id})`,
    ),
    accountId ? eq(accountIdColumn, accountId) : undefined,
  );
}

/** `filter` is a further condition on `accounts`. */
export async function assertCentreAccount(
  db: Database,
  { centre }: StaffActor,
  accountId: string,
  filter?: SQL,
): Promise<void> {
  const isInCentre = and(eq(accounts.id, accountId), eq(accounts.centreId, centre.id));
  if ((await db.$count(accounts, and(isInCentre, filter))) === 0) {
    throw createNotFoundError('Account', accountId);
  }
}

export async function lockCentreAccount(
  tx: Transaction,
  staff: StaffActor,
  accountId: string,
): Promise<void> {
  await assertCentreAccount(tx, staff, accountId);
  await lockAccount(tx, accountId);
}
