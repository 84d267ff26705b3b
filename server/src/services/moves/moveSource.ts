import { and, eq, gt, isNull, ne, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { AppError, createNotFoundError } from '../../models/AppError.js';
import type { Database } from '../../models/database.js';
import { attendances, enrolments } from '../../models/tables/enrolments.js';
import { students } from '../../models/tables/students.js';
import { classOfferings, sessions } from '../../models/tables/timetable.js';
import { calculateUnusedAmount } from '../../rules/cancellationAmount.js';
import { getEnrolmentFunds } from '../booking/enrolmentFunds.js';
import { getEnrolmentUsage } from '../booking/getEnrolmentUsage.js';

/** Condition on `enrolments`: confirmed, for a term, and with a session that has not started. */
export function isMovable(db: Database, now: Date | Placeholder): SQL {
  const upcomingSessions = db
    .select({ id: sessions.id })
    .from(attendances)
    .innerJoin(sessions, eq(sessions.id, attendances.sessionId))
    .where(
      and(
        eq(attendances.enrolmentId, enrolments.id),
        isNull(attendances.removedAt),
        gt(sessions.startsAt, sql`${now}`),
      ),
    );
  return sql`(${enrolments.status} = 'active' and ${enrolments.type} = 'upfront' and exists ${upcomingSessions})`;
}

export async function findMovableEnrolmentId(db: Database, attendanceId: string, now: Date) {
  const coveringIds = db
    .select({ id: attendances.enrolmentId })
    .from(attendances)
    .where(eq(attendances.id, attendanceId));
  const [enrolment] = await db
    .select({ id: enrolments.id })
    .from(enrolments)
    .where(and(eq(enrolments.id, coveringIds), isMovable(db, now)));
  return enrolment?.id ?? null;
}

/** Whether the student has a movable enrolment in another class of `target`'s program and term. */
export async function hasEnrolmentMovableTo(
  db: Database,
  studentId: string,
  target: Pick<typeof classOfferings.$inferSelect, 'id' | 'programId' | 'termId'>,
  now: Date,
): Promise<boolean> {
  if (!target.termId) {
    return false;
  }
  const rows = await db
    .select({ id: enrolments.id })
    .from(enrolments)
    .innerJoin(classOfferings, eq(classOfferings.id, enrolments.classId))
    .where(
      and(
        eq(enrolments.studentId, studentId),
        eq(enrolments.termId, target.termId),
        eq(classOfferings.programId, target.programId),
        ne(classOfferings.id, target.id),
        isMovable(db, now),
      ),
    );
  return rows.length > 0;
}

/** `accessFilter` is a condition on `students`. */
export async function getStudentEnrolment(
  db: Database,
  enrolmentId: string,
  accessFilter: SQL | undefined,
) {
  const [row] = await db
    .select({ enrolment: enrolments, student: students })
    .from(enrolments)
    .innerJoin(students, eq(students.id, enrolments.studentId))
    .where(and(eq(enrolments.id, enrolmentId), accessFilter));
  if (!row) {
    throw createNotFoundError('Enrolment', enrolmentId);
  }
  return { ...row.enrolment, student: row.student };
}

export type StudentEnrolment = Awaited<ReturnType<typeof getStudentEnrolment>>;

/** The usage, invoices and unused amount of the enrolment at `now`. Null when it cannot be moved. */
export async function findMoveSource(db: Database, enrolmentId: string, now: Date) {
  const movableCount = await db.$count(
    enrolments,
    and(eq(enrolments.id, enrolmentId), isMovable(db, now)),
  );
  if (movableCount === 0) {
    return null;
  }
  const usage = await getEnrolmentUsage(db, enrolmentId, now);
  const funds = await getEnrolmentFunds(db, enrolmentId);
  return { ...usage, invoices: funds.invoices, unusedAmount: calculateUnusedAmount(funds, usage) };
}

export async function getMoveSource(db: Database, enrolmentId: string, now: Date) {
  const source = await findMoveSource(db, enrolmentId, now);
  if (!source) {
    throw new AppError(
      'enrolment_not_movable',
      `Enrolment ${enrolmentId} is not an active upfront enrolment with a session that has not started`,
    );
  }
  return source;
}
