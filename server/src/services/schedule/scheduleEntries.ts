import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import type { Database } from '../../models/database.js';
import type { ScheduleEntry } from '../../models/schemas/schedule.js';
import { formatIsoInstant, STUDENT_SUMMARY_JSON } from '../../models/sqlFragments.js';
import { attendances, enrolments } from '../../models/tables/enrolments.js';
import { levels, programs } from '../../models/tables/pathways.js';
import { students } from '../../models/tables/students.js';
import { classOfferings, sessions } from '../../models/tables/timetable.js';
import type { MemberActor } from '../actors.js';
import { isStudentVisibleTo } from '../students/studentAccess.js';

/** For a prepared query, which then takes a `MemberActor` among its values. */
export const VIEWER_PLACEHOLDERS = {
  accountId: sql.placeholder('accountId'),
  membershipId: sql.placeholder('membershipId'),
  role: sql.placeholder('role'),
};

// Built as JSON, so that Home can aggregate the same entries inside its single statement.
const ENTRY_JSON = sql<ScheduleEntry>`json_build_object(
  'attendanceId', ${attendances.id},
  'sessionId', ${sessions.id},
  'student', ${STUDENT_SUMMARY_JSON},
  'programName', ${programs.name},
  'activity', ${programs.activity},
  'levelName', ${levels.name},
  'startsAt', ${formatIsoInstant(sessions.startsAt)},
  'durationMin', ${classOfferings.durationMin},
  'venue', coalesce(${sessions.venueOverride}, ${classOfferings.venue}),
  'instructor', coalesce(${sessions.instructorOverride}, ${classOfferings.instructor}),
  'state', ${attendances.state},
  'isMakeup', ${attendances.makeupCreditId} is not null,
  'isCancelled', ${sessions.cancelledAt} is not null,
  'cancellationReason', ${sessions.cancellationReason}
)`;

/** Condition on `attendances` left-joined to `enrolments`: not removed, and not a reservation. */
export function isConfirmedAttendance(): SQL | undefined {
  return and(
    isNull(attendances.removedAt),
    sql`${enrolments.status} is distinct from 'pending_payment'`,
  );
}

/** Rows of `{ entry }`, in start order. */
export function selectScheduleEntries(
  db: Database,
  viewer: Parameters<typeof isStudentVisibleTo>[0],
  filter: SQL | undefined,
) {
  return db
    .select({ entry: ENTRY_JSON.as('entry') })
    .from(students)
    .innerJoin(attendances, eq(attendances.studentId, students.id))
    .innerJoin(sessions, eq(sessions.id, attendances.sessionId))
    .innerJoin(classOfferings, eq(classOfferings.id, sessions.classId))
    .innerJoin(programs, eq(programs.id, classOfferings.programId))
    .innerJoin(levels, eq(levels.id, classOfferings.levelId))
    .leftJoin(enrolments, eq(enrolments.id, attendances.enrolmentId))
    .where(and(isStudentVisibleTo(viewer), isConfirmedAttendance(), filter))
    .orderBy(sessions.startsAt, students.createdAt, students.id);
}

export async function getScheduleEntry(
  db: Database,
  member: MemberActor,
  attendanceId: string,
): Promise<ScheduleEntry> {
  const [row] = await selectScheduleEntries(db, member, eq(attendances.id, attendanceId));
  if (!row) {
    throw createNotFoundError('Attendance', attendanceId);
  }
  return row.entry;
}
