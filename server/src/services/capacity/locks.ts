import { eq, inArray, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../models/database.js';
import { accounts } from '../../models/tables/accounts.js';
import { classOfferings } from '../../models/tables/timetable.js';

// Lock order: one account, then classes. Read the clock and count spots in later statements: under
// READ COMMITTED, only a statement that starts after the lock sees the previous holder's writes.
// Work that starts from a class and must lock accounts enqueues one job per account instead.

export async function lockAccount(tx: Transaction, accountId: string): Promise<void> {
  await tx
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('no key update');
}

/** Locks in id order, so `filter` must match every class of the transaction. Returns their ids. */
export async function lockMatchingClasses(tx: Transaction, filter: SQL | undefined) {
  const rows = await tx
    .select({ id: classOfferings.id })
    .from(classOfferings)
    .where(filter)
    .orderBy(classOfferings.id)
    .for('no key update');
  return rows.map((row) => row.id);
}

/** Pass every class of the transaction in one call, so that all are locked in id order. */
export async function lockClasses(tx: Transaction, classIds: string[]): Promise<void> {
  await lockMatchingClasses(tx, inArray(classOfferings.id, classIds));
}
