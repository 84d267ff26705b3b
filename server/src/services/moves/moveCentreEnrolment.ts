import type { StaffMoveInput } from '../../models/schemas/moves.js';
import { students } from '../../models/tables/students.js';
import type { StaffActor } from '../actors.js';
import { isCentreAccount } from '../billing/centreAccounts.js';
import { runIdempotently } from '../billing/idempotency.js';
import { getCentreEnrolment } from '../booking/staffEnrolments.js';
import { lockAccount, lockClasses } from '../capacity/locks.js';
import type { Context } from '../context.js';
import { emitStudentDataChanged } from '../notifications/emitStudentDataChanged.js';
import { getStudentEnrolment } from './moveSource.js';
import { completeMove } from './moveWrites.js';
import { quoteMove } from './quoteMove.js';

/** The level, program, term and an overdue balance are the centre's decisions, and not checked. */
export async function moveCentreEnrolment(
  context: Context,
  staff: StaffActor,
  request: StaffMoveInput & { enrolmentId: string },
) {
  const { enrolmentId, classId } = request;
  const newEnrolment = await context.db.transaction(async (tx) => {
    const { accountId } = await getCentreEnrolment(tx, staff, enrolmentId);
    await lockAccount(tx, accountId);
    const newEnrolmentId = await runIdempotently(tx, accountId, request, async () => {
      const isInCentre = isCentreAccount(students.accountId, staff);
      const enrolment = await getStudentEnrolment(tx, enrolmentId, isInCentre);
      await lockClasses(tx, [enrolment.classId, classId]);
      const now = context.clock.now();
      const quote = await quoteMove(tx, staff.centre, enrolment, classId, now);
      return completeMove(tx, accountId, quote, now);
    });
    return getCentreEnrolment(tx, staff, newEnrolmentId);
  });
  await emitStudentDataChanged(context, [newEnrolment.studentId], 'schedule');
  return newEnrolment;
}
