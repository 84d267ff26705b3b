import type { StudentClass } from '../../models/schemas/waitingLists.js';
import { declinedRenewals } from '../../models/tables/renewals.js';
import type { MemberActor } from '../actors.js';
import { getClassDetails } from '../booking/classQueries.js';
import { lockAccount, lockClasses } from '../capacity/locks.js';
import type { Context } from '../context.js';
import { getVisibleStudent } from '../students/studentAccess.js';
import { advanceWaitingList } from '../waitingLists/advanceWaitingLists.js';

/** Releases the student's priority spot, and removes the prompt from Home. Safe to repeat. */
export function declineRenewal(
  context: Context,
  holder: MemberActor,
  { studentId, classId }: StudentClass,
): Promise<void> {
  return context.db.transaction(async (tx) => {
    await lockAccount(tx, holder.accountId);
    await getVisibleStudent(tx, holder, studentId);
    await lockClasses(tx, [classId]);
    await getClassDetails(tx, holder.centre.id, classId);
    await tx.insert(declinedRenewals).values({ studentId, classId }).onConflictDoNothing();
    await advanceWaitingList(context, tx, classId, context.clock.now());
  });
}
