import { eq } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import type { Transaction } from '../../models/database.js';
import { sharedStudents, students } from '../../models/tables/students.js';
import type { MemberActor } from '../actors.js';
import { lockAccount } from '../capacity/locks.js';
import type { Context } from '../context.js';
import { getRelative } from './listRelatives.js';

export async function replaceSharedStudents(
  tx: Transaction,
  accountId: string,
  membershipId: string,
  studentIds: string[],
): Promise<void> {
  const accountStudents = await tx
    .select({ id: students.id })
    .from(students)
    .where(eq(students.accountId, accountId));
  const unknownId = studentIds.find(
    (studentId) => !accountStudents.some(({ id }) => id === studentId),
  );
  if (unknownId) {
    throw createNotFoundError('Student', unknownId);
  }
  await tx.delete(sharedStudents).where(eq(sharedStudents.membershipId, membershipId));
  await tx
    .insert(sharedStudents)
    .values(studentIds.map((studentId) => ({ membershipId, studentId })))
    .onConflictDoNothing();
}

export async function shareStudents(
  { db, clock, realtime }: Context,
  { accountId }: MemberActor,
  relativeId: string,
  studentIds: string[],
): Promise<void> {
  await db.transaction(async (tx) => {
    await lockAccount(tx, accountId);
    await getRelative(tx, accountId, relativeId, clock.now());
    await replaceSharedStudents(tx, accountId, relativeId, studentIds);
  });
  // The relative's app reconnects and reloads everything, which drops students no longer shared.
  realtime.disconnectMemberships([relativeId]);
}
