import { and, eq } from 'drizzle-orm';
import type { Roster } from '../../models/schemas/roster.js';
import { attendances, enrolments } from '../../models/tables/enrolments.js';
import { students } from '../../models/tables/students.js';
import type { StaffActor } from '../actors.js';
import type { Context } from '../context.js';
import { isConfirmedAttendance } from '../schedule/scheduleEntries.js';
import { getStaffSession } from './getStaffSession.js';

export async function getRoster(
  { db, clock }: Context,
  { centre }: StaffActor,
  sessionId: string,
): Promise<Roster> {
  const session = await getStaffSession(db, centre, sessionId, clock.now());
  const attendees = await db
    .select({
      attendanceId: attendances.id,
      enrolmentId: attendances.enrolmentId,
      state: attendances.state,
      absenceReason: attendances.reason,
      student: students,
    })
    .from(attendances)
    .innerJoin(students, eq(students.id, attendances.studentId))
    .leftJoin(enrolments, eq(enrolments.id, attendances.enrolmentId))
    .where(and(eq(attendances.sessionId, sessionId), isConfirmedAttendance()))
    .orderBy(students.lastName, students.firstName);
  return { session, attendees };
}
