import { and, eq, type SQL } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import type { Database, Transaction } from '../../models/database.js';
import { attendances, enrolments, makeupCredits } from '../../models/tables/enrolments.js';
import { levels, programs } from '../../models/tables/pathways.js';
import { students } from '../../models/tables/students.js';
import { classOfferings, sessions } from '../../models/tables/timetable.js';
import { lockAccount, lockClasses } from '../capacity/locks.js';
import { isConfirmedAttendance } from '../schedule/scheduleEntries.js';

/** The account's attendances, without unpaid reservations. `filter` can name any joined table. */
export function listAttendanceRows(db: Database, accountId: string, filter: SQL | undefined) {
  return db
    .select({
      attendanceId: attendances.id,
      studentId: attendances.studentId,
      firstName: students.firstName,
      colorIndex: students.colorIndex,
      programName: programs.name,
      state: attendances.state,
      reason: attendances.reason,
      sessionId: sessions.id,
      classId: sessions.classId,
      startsAt: sessions.startsAt,
      cancelledAt: sessions.cancelledAt,
      pathwayId: levels.pathwayId,
      spentCreditExpiresOn: makeupCredits.expiresOn,
    })
    .from(attendances)
    .innerJoin(students, eq(students.id, attendances.studentId))
    .innerJoin(sessions, eq(sessions.id, attendances.sessionId))
    .innerJoin(classOfferings, eq(classOfferings.id, sessions.classId))
    .innerJoin(programs, eq(programs.id, classOfferings.programId))
    .innerJoin(levels, eq(levels.id, classOfferings.levelId))
    .leftJoin(enrolments, eq(enrolments.id, attendances.enrolmentId))
    .leftJoin(makeupCredits, eq(makeupCredits.id, attendances.makeupCreditId))
    .where(and(eq(students.accountId, accountId), isConfirmedAttendance(), filter))
    .orderBy(sessions.startsAt, students.firstName, students.id);
}

export type AttendanceRow = Awaited<ReturnType<typeof listAttendanceRows>>[number];

function getFoundRow([row]: AttendanceRow[], attendanceId: string): AttendanceRow {
  if (!row) {
    throw createNotFoundError('Attendance', attendanceId);
  }
  return row;
}

export async function getAttendanceRow(db: Database, accountId: string, attendanceId: string) {
  const rows = await listAttendanceRows(db, accountId, eq(attendances.id, attendanceId));
  return getFoundRow(rows, attendanceId);
}

/** Locks the account and the classes of the matching attendances, then reads them again. */
export async function lockAttendances(tx: Transaction, accountId: string, filter: SQL | undefined) {
  await lockAccount(tx, accountId);
  const rows = await listAttendanceRows(tx, accountId, filter);
  await lockClasses(
    tx,
    rows.map((row) => row.classId),
  );
  return listAttendanceRows(tx, accountId, filter);
}

export async function lockAttendance(tx: Transaction, accountId: string, attendanceId: string) {
  const rows = await lockAttendances(tx, accountId, eq(attendances.id, attendanceId));
  return getFoundRow(rows, attendanceId);
}
