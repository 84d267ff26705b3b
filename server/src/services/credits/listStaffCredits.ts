import { and, eq, getTableColumns } from 'drizzle-orm';
import type { StaffCreditQuery } from '../../models/schemas/credits.js';
import { createNestedPage, isAfterNestedCursor } from '../../models/schemas/nestedPaging.js';
import { attendances, enrolments, makeupCredits } from '../../models/tables/enrolments.js';
import { students } from '../../models/tables/students.js';
import { getCreditStatus } from '../../rules/absences.js';
import { getLocalDate } from '../../rules/calendar.js';
import type { StaffActor } from '../actors.js';
import { isCentreAccount } from '../billing/centreAccounts.js';
import type { Context } from '../context.js';
import { isCreditInEffect } from './creditRows.js';

export async function listStaffCredits(
  { db, clock }: Context,
  staff: StaffActor,
  query: StaffCreditQuery,
) {
  const today = getLocalDate(clock.now(), staff.centre.timezone);
  const rows = await db
    .select({
      ...getTableColumns(makeupCredits),
      accountId: students.accountId,
      sourceSessionId: attendances.sessionId,
    })
    .from(makeupCredits)
    .innerJoin(students, eq(students.id, makeupCredits.studentId))
    .innerJoin(attendances, eq(attendances.id, makeupCredits.sourceAttendanceId))
    .leftJoin(enrolments, eq(enrolments.id, attendances.enrolmentId))
    .where(
      and(
        isCentreAccount(students.accountId, staff),
        isCreditInEffect,
        query.studentId ? eq(makeupCredits.studentId, query.studentId) : undefined,
        isAfterNestedCursor(students.accountId, makeupCredits.id, query.cursor),
      ),
    )
    .orderBy(students.accountId, makeupCredits.id)
    .limit(query.limit + 1);

  const credits = rows.map((credit) => ({ ...credit, status: getCreditStatus(credit, today) }));
  return createNestedPage(credits, query, (credit) => credit.accountId);
}
