import { and, eq, type SQL } from 'drizzle-orm';
import { AppError, createNotFoundError } from '../../models/AppError.js';
import { getOnlyRow, type Transaction } from '../../models/database.js';
import type { StudentClass, WaitingListEntry } from '../../models/schemas/waitingLists.js';
import { waitingListEntries } from '../../models/tables/waitingLists.js';
import { assertAtLevel, checkBookingTarget } from '../booking/quoteBooking.js';
import { lockClasses } from '../capacity/locks.js';
import type { Context } from '../context.js';
import { advanceWaitingList } from './advanceWaitingLists.js';
import { selectEntries } from './entryQueries.js';

/** A repeat returns the existing entry. Needs the account lock. */
export async function insertEntry(
  context: Context,
  tx: Transaction,
  centreId: string,
  { studentId, classId }: StudentClass,
): Promise<WaitingListEntry> {
  await lockClasses(tx, [classId]);
  const now = context.clock.now();
  const { level, spotCount } = await checkBookingTarget(tx, centreId, { studentId, classId }, now);
  await assertAtLevel(tx, { studentId, level });
  if (spotCount > 0) {
    throw new AppError('class_not_full', `Class ${classId} has a spot for student ${studentId}`);
  }

  // This deletes an expired offer of the same student, which would block the insert.
  await advanceWaitingList(context, tx, classId, now);
  await tx
    .insert(waitingListEntries)
    .values({ studentId, classId, createdAt: now })
    .onConflictDoNothing();
  const isThisEntry = and(
    eq(waitingListEntries.studentId, studentId),
    eq(waitingListEntries.classId, classId),
  );
  return getOnlyRow(await selectEntries(tx, isThisEntry, now)).entry;
}

/** An offered spot passes to the next entry. `accessFilter` is a filter of `selectEntries`. */
export function deleteEntry(context: Context, entryId: string, accessFilter: SQL): Promise<void> {
  const { db, clock } = context;
  const isThisEntry = eq(waitingListEntries.id, entryId);
  return db.transaction(async (tx) => {
    const [row] = await selectEntries(tx, and(isThisEntry, accessFilter), clock.now());
    if (!row) {
      throw createNotFoundError('Waiting list entry', entryId);
    }
    await lockClasses(tx, [row.entry.classId]);
    await tx.delete(waitingListEntries).where(isThisEntry);
    await advanceWaitingList(context, tx, row.entry.classId, clock.now());
  });
}
