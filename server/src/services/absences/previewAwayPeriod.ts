import { and, gt, gte, inArray, lt } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import type { Database } from '../../models/database.js';
import type { AwayPeriod, AwaySession } from '../../models/schemas/awayPeriods.js';
import { students } from '../../models/tables/students.js';
import { sessions } from '../../models/tables/timetable.js';
import { calculateEarnedCreditExpiry, canReportAbsence } from '../../rules/absences.js';
import { getDayEnd, getDayStart } from '../../rules/calendar.js';
import type { MemberActor } from '../actors.js';
import type { Context } from '../context.js';
import { isStudentVisibleTo } from '../students/studentAccess.js';
import { listAttendanceRows } from './attendanceRows.js';

async function assertStudentsVisible(db: Database, holder: MemberActor, studentIds: string[]) {
  const rows = await db
    .select({ id: students.id })
    .from(students)
    .where(isStudentVisibleTo(holder));
  const unknownId = studentIds.find((studentId) => !rows.some(({ id }) => id === studentId));
  if (unknownId) {
    throw createNotFoundError('Student', unknownId);
  }
}

/** The period's future sessions that can take an absence, with what a report now would earn. */
export async function previewAwayPeriod(
  { db, clock }: Context,
  holder: MemberActor,
  { studentIds, from, to }: AwayPeriod,
): Promise<AwaySession[]> {
  const now = clock.now();
  const { centre } = holder;
  await assertStudentsVisible(db, holder, studentIds);
  const rows = await listAttendanceRows(
    db,
    holder.accountId,
    and(
      inArray(students.id, studentIds),
      gt(sessions.startsAt, now),
      gte(sessions.startsAt, getDayStart(from, centre.timezone)),
      lt(sessions.startsAt, getDayEnd(to, centre.timezone)),
    ),
  );
  return rows.filter(canReportAbsence).map((row) => ({
    attendanceId: row.attendanceId,
    student: { id: row.studentId, firstName: row.firstName, colorIndex: row.colorIndex },
    programName: row.programName,
    startsAt: row.startsAt.toISOString(),
    creditExpiresOn: calculateEarnedCreditExpiry(row, centre, now),
  }));
}
