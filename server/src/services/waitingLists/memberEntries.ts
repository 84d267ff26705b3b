import { eq } from 'drizzle-orm';
import type { StudentClass } from '../../models/schemas/waitingLists.js';
import { students } from '../../models/tables/students.js';
import type { MemberActor } from '../actors.js';
import { lockAccount } from '../capacity/locks.js';
import type { Context } from '../context.js';
import { getVisibleStudent } from '../students/studentAccess.js';
import { deleteEntry, insertEntry } from './entryWrites.js';

export function joinWaitingList(context: Context, holder: MemberActor, input: StudentClass) {
  return context.db.transaction(async (tx) => {
    await lockAccount(tx, holder.accountId);
    await getVisibleStudent(tx, holder, input.studentId);
    return insertEntry(context, tx, holder.centre.id, input);
  });
}

export function leaveWaitingList(context: Context, holder: MemberActor, entryId: string) {
  return deleteEntry(context, entryId, eq(students.accountId, holder.accountId));
}
