import { subDays } from 'date-fns';
import { and, eq, gt, isNull, type SQL, sql } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import type { Database } from '../../models/database.js';
import { attendances, enrolments } from '../../models/tables/enrolments.js';
import { classOfferings, sessions } from '../../models/tables/timetable.js';
import {
  type BookedSession,
  findScheduleConflict,
  type TimedSession,
} from '../../rules/scheduleConflicts.js';
import { isOccupyingSpot } from './occupancy.js';

/**
 * The sessions that a future one could conflict with, for `findScheduleConflict`. A reported absence
 * still counts, since it can be withdrawn. `filter` is a condition on `attendances` and `enrolments`.
 */
export function selectBookedSessions(db: Database, filter: SQL | undefined, now: Date) {
  return db
    .select({
      studentId: attendances.studentId,
      session: { id: sessions.id, startsAt: sessions.startsAt },
      classOffering: { durationMin: classOfferings.durationMin },
      isMakeup: sql<boolean>`${attendances.makeupCreditId} is not null`,
    })
    .from(attendances)
    .innerJoin(sessions, eq(sessions.id, attendances.sessionId))
    .innerJoin(classOfferings, eq(classOfferings.id, sessions.classId))
    .leftJoin(enrolments, eq(enrolments.id, attendances.enrolmentId))
    .where(
      and(
        filter,
        isOccupyingSpot(now),
        isNull(sessions.cancelledAt),
        gt(sessions.startsAt, subDays(now, 1)),
      ),
    );
}

/** `selectBookedSessions` for one student, without the enrolment that a class move ends. */
export function listBookedSessions(
  db: Database,
  studentId: string,
  now: Date,
  movedFromEnrolmentId?: string | null,
): Promise<BookedSession[]> {
  const isRemaining = movedFromEnrolmentId
    ? sql`${enrolments.id} is distinct from ${movedFromEnrolmentId}`
    : undefined;
  return selectBookedSessions(db, and(eq(attendances.studentId, studentId), isRemaining), now);
}

/** Throws `already_booked` or `session_overlap`. Read `bookedSessions` under the account lock. */
export function assertNoScheduleConflict(
  bookedSessions: TimedSession[],
  candidates: TimedSession[],
): void {
  const conflict = findScheduleConflict(bookedSessions, candidates);
  if (conflict) {
    throw new AppError(conflict, 'The student already has a session at that time');
  }
}
