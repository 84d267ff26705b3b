import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { createNotFoundError } from '../../models/AppError.js';
import type { Database } from '../../models/database.js';
import type { Credit } from '../../models/schemas/credits.js';
import { centres } from '../../models/tables/centres.js';
import { attendances, enrolments, makeupCredits } from '../../models/tables/enrolments.js';
import { levels, programs } from '../../models/tables/pathways.js';
import { studentLevels } from '../../models/tables/progress.js';
import { students } from '../../models/tables/students.js';
import { classOfferings, sessions } from '../../models/tables/timetable.js';
import { getCreditStatus } from '../../rules/absences.js';
import type { MemberActor } from '../actors.js';

const makeupAttendances = alias(attendances, 'makeup_attendances');
const makeupSessions = alias(sessions, 'makeup_sessions');

// Cancelling a session also credits its unpaid reservations, which may still be paid. Such a credit
// exists for the family only once the enrolment is active.
export const isCreditInEffect = sql`(${makeupCredits.voidedAt} is null and (
  ${makeupCredits.usedOnSessionId} is not null
  or (${attendances.removedAt} is null and ${enrolments.status} is distinct from 'pending_payment')
))`;

/** In `filter`, `attendances`, `sessions` and `classOfferings` are those of the missed session. */
export function selectCreditRows(db: Database, filter: SQL | undefined) {
  return db
    .select({
      credit: makeupCredits,
      accountId: students.accountId,
      timezone: centres.timezone,
      student: { id: students.id, firstName: students.firstName, colorIndex: students.colorIndex },
      program: { name: programs.name, activity: programs.activity },
      level: { id: levels.id, name: levels.name },
      source: {
        id: sessions.id,
        classId: sessions.classId,
        startsAt: sessions.startsAt,
        cancelledAt: sessions.cancelledAt,
      },
      makeupAttendanceId: makeupAttendances.id,
      makeupStartsAt: makeupSessions.startsAt,
    })
    .from(makeupCredits)
    .innerJoin(students, eq(students.id, makeupCredits.studentId))
    .innerJoin(attendances, eq(attendances.id, makeupCredits.sourceAttendanceId))
    .leftJoin(enrolments, eq(enrolments.id, attendances.enrolmentId))
    .innerJoin(sessions, eq(sessions.id, attendances.sessionId))
    .innerJoin(classOfferings, eq(classOfferings.id, sessions.classId))
    .innerJoin(centres, eq(centres.id, classOfferings.centreId))
    .innerJoin(programs, eq(programs.id, classOfferings.programId))
    .leftJoin(
      studentLevels,
      and(
        eq(studentLevels.studentId, students.id),
        eq(studentLevels.pathwayId, makeupCredits.pathwayId),
      ),
    )
    .innerJoin(
      levels,
      eq(levels.id, sql`coalesce(${studentLevels.currentLevelId}, ${classOfferings.levelId})`),
    )
    .leftJoin(
      makeupAttendances,
      and(
        eq(makeupAttendances.makeupCreditId, makeupCredits.id),
        isNull(makeupAttendances.removedAt),
      ),
    )
    .leftJoin(makeupSessions, eq(makeupSessions.id, makeupAttendances.sessionId))
    .where(and(isCreditInEffect, filter));
}

export type CreditRow = Awaited<ReturnType<typeof selectCreditRows>>[number];

export async function getAccountCreditRow(db: Database, holder: MemberActor, creditId: string) {
  const [row] = await selectCreditRows(
    db,
    and(eq(makeupCredits.id, creditId), eq(students.accountId, holder.accountId)),
  );
  if (!row) {
    throw createNotFoundError('Credit', creditId);
  }
  return row;
}

export function toCredit(row: CreditRow, today: string): Credit {
  const { credit, source, makeupAttendanceId, makeupStartsAt } = row;
  const status = getCreditStatus(credit, today);
  return {
    id: credit.id,
    status,
    expiresOn: credit.expiresOn,
    student: row.student,
    programName: row.program.name,
    activity: row.program.activity,
    levelName: row.level.name,
    hasSpotAlert: status === 'available' && credit.spotAlertRequestedAt !== null,
    missedSession: {
      startsAt: source.startsAt.toISOString(),
      isCancelled: source.cancelledAt !== null,
    },
    makeup:
      makeupAttendanceId && makeupStartsAt
        ? { attendanceId: makeupAttendanceId, startsAt: makeupStartsAt.toISOString() }
        : null,
  };
}
