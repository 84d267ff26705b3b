import { and, eq, isNull } from 'drizzle-orm';
import type { Transaction } from '../../models/database.js';
import { attendances } from '../../models/tables/enrolments.js';
import { students } from '../../models/tables/students.js';
import { sessions } from '../../models/tables/timetable.js';
import { calculateCreditExpiry } from '../../rules/absences.js';
import type { StaffActor } from '../actors.js';
import type { Context } from '../context.js';
import { issueCredits } from '../credits/creditWrites.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { lockCentreSession } from './lockCentreSession.js';

/** The key lock keeps each student from being deleted before their credit references them. */
function listAttendees(tx: Transaction, sessionId: string) {
  return tx
    .select({ attendanceId: attendances.id, studentId: students.id })
    .from(attendances)
    .innerJoin(students, eq(students.id, attendances.studentId))
    .where(and(eq(attendances.sessionId, sessionId), isNull(attendances.removedAt)))
    .for('key share', { of: students });
}

/** Locks the class only. Reports and withdrawals take that lock too, so no account lock is needed. */
export function cancelSession(
  context: Context,
  { centre }: StaffActor,
  { sessionId, reason }: { sessionId: string; reason: string | null },
) {
  return context.db.transaction(async (tx) => {
    const { cancelledAt, startsAt, pathwayId } = await lockCentreSession(tx, centre.id, sessionId);
    if (cancelledAt) {
      return { issuedCreditCount: 0 };
    }
    const now = context.clock.now();
    await tx
      .update(sessions)
      .set({ cancelledAt: now, cancellationReason: reason })
      .where(eq(sessions.id, sessionId));

    const expiresOn = calculateCreditExpiry(startsAt, centre);
    const attendees = await listAttendees(tx, sessionId);
    const sources = attendees.map((attendee) => ({ ...attendee, pathwayId, expiresOn }));
    const issuedCreditCount = await issueCredits(tx, sources, now);
    await enqueueNotification(context, tx, 'session_cancelled', { sessionId });
    return { issuedCreditCount };
  });
}
