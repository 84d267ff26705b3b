import { and, eq, inArray } from 'drizzle-orm';
import { AppError, createNotFoundError } from '../../models/AppError.js';
import type { Transaction } from '../../models/database.js';
import type { AttendanceMark } from '../../models/schemas/absences.js';
import { attendances, enrolments } from '../../models/tables/enrolments.js';
import { getLocalDate } from '../../rules/calendar.js';
import type { StaffActor } from '../actors.js';
import type { Context } from '../context.js';
import { voidUnusedCredits } from '../credits/creditWrites.js';
import { emitStudentDataChanged } from '../notifications/emitStudentDataChanged.js';
import { isConfirmedAttendance } from '../schedule/scheduleEntries.js';
import { lockCentreSession } from './lockCentreSession.js';

/** Pairs each mark with its attendance. A `no_show` mark leaves a reported absence as it is. */
async function resolveMarks(tx: Transaction, sessionId: string, marks: AttendanceMark[]) {
  const rows = await tx
    .select({ id: attendances.id, studentId: attendances.studentId, state: attendances.state })
    .from(attendances)
    .leftJoin(enrolments, eq(enrolments.id, attendances.enrolmentId))
    .where(and(eq(attendances.sessionId, sessionId), isConfirmedAttendance()));
  const rowsByStudentId = new Map(rows.map((row) => [row.studentId, row]));

  return marks.map(({ studentId, state }) => {
    const row = rowsByStudentId.get(studentId);
    if (!row) {
      throw createNotFoundError('Attendance of student', studentId);
    }
    return state === 'no_show' && row.state === 'absent_notified' ? row : { ...row, state };
  });
}

export async function markAttendance(
  context: Context,
  { centre }: StaffActor,
  { sessionId, marks }: { sessionId: string; marks: AttendanceMark[] },
) {
  const markedRows = await context.db.transaction(async (tx) => {
    const session = await lockCentreSession(tx, centre.id, sessionId);
    if (session.cancelledAt) {
      throw new AppError('session_cancelled', `Session ${sessionId} is cancelled`);
    }
    const now = context.clock.now();
    const rows = await resolveMarks(tx, sessionId, marks);
    // A mark cannot be removed, so one on a later week's session would block its absence report.
    const sessionDate = getLocalDate(session.startsAt, centre.timezone);
    if (sessionDate > getLocalDate(now, centre.timezone)) {
      throw new AppError(
        'attendance_not_open',
        `Session ${sessionId} can be marked from ${sessionDate}`,
      );
    }
    const listIds = (state: AttendanceMark['state']) =>
      rows.filter((row) => row.state === state).map((row) => row.id);

    for (const state of ['attended', 'no_show'] as const) {
      await tx
        .update(attendances)
        .set({ state, reason: null, updatedAt: now })
        .where(inArray(attendances.id, listIds(state)));
    }
    await voidUnusedCredits(tx, listIds('attended'), now);
    return rows;
  });

  const studentIds = markedRows.map((row) => row.studentId);
  await emitStudentDataChanged(context, studentIds, 'schedule');
  return markedRows;
}
