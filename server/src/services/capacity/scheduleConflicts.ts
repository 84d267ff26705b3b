import { subDays } from 'date-fns';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import type { Database, Transaction } from '../../models/database.js';
import { attendances, enrolments } from '../../models/tables/enrolments.js';
import { classOfferings, sessions } from '../../models/tables/timetable.js';
import {
  type BookedSession,
  findScheduleConflict,
  type TimedSession,
} from '../../rules/scheduleConflicts.js';
import { isOccupyingSpot } from './occupancy.js';
import { releaseExpiredReservations } from './reservations.js';

/**
 * The student's sessions that a future one could conflict with, for `findScheduleConflict`. A reported
 * absence still counts, since it can be withdrawn. The enrolment that a class move ends does not.
 */
export function listBookedSessions(
  db: Database,
  studentId: string,
  now: Date,
  movedFromEnrolmentId?: string | null,
): Promise<BookedSession[]> {
  return db
    .select({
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
        eq(attendances.studentId, studentId),
        isOccupyingSpot(now),
        isNull(sessions.cancelledAt),
        gt(sessions.startsAt, subDays(now, 1)),
        movedFromEnrolmentId
          ? sql`${enrolments.id} is distinct from ${movedFromEnrolmentId}`
          : undefined,
      ),
    );
}

/**
 * Call this under the account lock before inserting attendances for `candidates`, which can be rows
 * of `listSessionOccupancy`. Throws `already_booked` or `session_overlap`.
 */
export async function assertNoScheduleConflict(
  tx: Transaction,
  studentId: string,
  candidates: TimedSession[],
  now: Date,
  movedFromEnrolmentId?: string | null,
): Promise<void> {
  await releaseExpiredReservations(tx, studentId, now);
  const bookedSessions = await listBookedSessions(tx, studentId, now, movedFromEnrolmentId);
  const conflict = findScheduleConflict(bookedSessions, candidates);
  if (conflict) {
    throw new AppError(conflict, `Student ${studentId} already has a session at that time`);
  }
}
