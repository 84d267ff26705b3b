import { and, eq, or } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import type { Transaction } from '../../models/database.js';
import { attendances, enrolments } from '../../models/tables/enrolments.js';
import { students } from '../../models/tables/students.js';
import { sessions } from '../../models/tables/timetable.js';
import type { MemberActor } from '../actors.js';
import { isUpcomingSession } from '../booking/classQueries.js';
import { lockAccount } from '../capacity/locks.js';
import { isOccupyingSpot } from '../capacity/occupancy.js';
import type { Context } from '../context.js';
import { getVisibleStudent } from './studentAccess.js';

async function assertNoFutureSessions(tx: Transaction, studentId: string, now: Date) {
  const [blockingAttendance] = await tx
    .select({ sessionId: attendances.sessionId })
    .from(attendances)
    .innerJoin(sessions, eq(sessions.id, attendances.sessionId))
    .leftJoin(enrolments, eq(enrolments.id, attendances.enrolmentId))
    .where(
      and(
        eq(attendances.studentId, studentId),
        isOccupyingSpot(now),
        or(isUpcomingSession(now), eq(enrolments.status, 'pending_payment')),
      ),
    )
    .limit(1);
  if (blockingAttendance) {
    throw new AppError(
      'student_has_future_sessions',
      `Student ${studentId} is booked into session ${blockingAttendance.sessionId}`,
    );
  }
}

/** The student's history goes with them, by cascade. Invoices and payments stay on the account. */
export function deleteStudent({ db, clock }: Context, holder: MemberActor, studentId: string) {
  return db.transaction(async (tx) => {
    await lockAccount(tx, holder.accountId);
    await getVisibleStudent(tx, holder, studentId);
    await assertNoFutureSessions(tx, studentId, clock.now());
    await tx.delete(students).where(eq(students.id, studentId));
  });
}
