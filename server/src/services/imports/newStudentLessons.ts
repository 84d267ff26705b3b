import { and, inArray, sql } from 'drizzle-orm';
import { splitIntoBatches, WRITE_BATCH_SIZE } from '../../models/batches.js';
import { attendances, enrolments } from '../../models/tables/enrolments.js';
import { studentLevels } from '../../models/tables/progress.js';
import { sessions } from '../../models/tables/timetable.js';
import { countBookableSpots, getBookingTypes } from '../../rules/bookingTypes.js';
import { findScheduleConflict, type TimedSession } from '../../rules/scheduleConflicts.js';
import {
  type ClassDetails,
  isUpcomingSession,
  isUpcomingSessionOf,
} from '../booking/classQueries.js';
import { listSessionOccupancy } from '../capacity/occupancy.js';
import type { MembersImport } from './memberLookups.js';
import { type ListedEnrolment, reportEnrolment } from './reportEnrolment.js';
import type { RowGroup } from './rows.js';

// A student whom this import created has no stored booking, hold, progress or assessment request.
// Their lessons are therefore checked in memory, and written for a whole class at once.

export interface NewStudentLessons {
  levels: (typeof studentLevels.$inferInsert)[];
  enrolments: ListedEnrolment[];
  bookedSessionsByStudentId: Map<string, TimedSession[]>;
}

export async function insertNewStudentLevels({ tx, newLessons }: MembersImport): Promise<void> {
  for (const batch of splitIntoBatches(newLessons.levels, WRITE_BATCH_SIZE)) {
    await tx.insert(studentLevels).values(batch);
  }
}

async function insertEnrolments(
  { tx, now }: MembersImport,
  { classOffering }: ClassDetails,
  studentIds: string[],
): Promise<void> {
  const { id: classId, termId, pricePerSession } = classOffering;
  const values = { classId, termId, pricePerSession, createdAt: now };
  const inserted = await tx
    .insert(enrolments)
    .values(
      studentIds.map(
        (studentId) => ({ ...values, studentId, type: 'upfront', status: 'active' }) as const,
      ),
    )
    .returning({ id: enrolments.id });
  const enrolmentIds = inserted.map(({ id }) => id);
  await tx.execute(sql`
    insert into ${attendances} (session_id, student_id, enrolment_id, state, updated_at)
    select ${sessions.id}, ${enrolments.studentId}, ${enrolments.id}, 'booked', ${enrolments.createdAt}
    from ${enrolments} join ${sessions} on ${sessions.classId} = ${enrolments.classId}
    where ${and(inArray(enrolments.id, enrolmentIds), isUpcomingSession(now))}`);
}

/** Applies the checks of `quoteBooking` to each entry of `group`, which all name the same class. */
export async function enrolNewStudents(
  step: MembersImport,
  group: RowGroup<ListedEnrolment>,
): Promise<void> {
  const { tx, now, report, newLessons } = step;
  const [details] = group;
  const isUpcoming = isUpcomingSessionOf(details.classOffering.id, now);
  const upcomingSessions = await listSessionOccupancy(tx, isUpcoming, now);
  const studentIds: string[] = [];

  function findRefusal(studentId: string, bookedSessions: TimedSession[]) {
    if (!getBookingTypes(details.term).includes('upfront')) {
      return 'booking_type_unavailable';
    }
    if (upcomingSessions.length === 0) {
      return 'booking_closed';
    }
    const isFull = countBookableSpots('upfront', upcomingSessions, studentId) <= studentIds.length;
    return (
      findScheduleConflict(bookedSessions, upcomingSessions) ?? (isFull ? 'class_full' : undefined)
    );
  }

  for (const entry of group) {
    const studentId = entry.student.id;
    const bookedSessions = newLessons.bookedSessionsByStudentId.get(studentId) ?? [];
    const refusal = findRefusal(studentId, bookedSessions);
    reportEnrolment(report, entry, refusal);
    if (!refusal) {
      studentIds.push(studentId);
      newLessons.bookedSessionsByStudentId.set(studentId, [...bookedSessions, ...upcomingSessions]);
    }
  }
  if (studentIds.length > 0) {
    await insertEnrolments(step, details, studentIds);
  }
}
