import { and, eq } from 'drizzle-orm';
import type { StaffCreditQuery } from '../../models/schemas/credits.js';
import { createNestedPage, isAfterNestedCursor } from '../../models/schemas/nestedPaging.js';
import { makeupCredits } from '../../models/tables/enrolments.js';
import { classOfferings } from '../../models/tables/timetable.js';
import { getCreditStatus } from '../../rules/absences.js';
import { getLocalDate } from '../../rules/calendar.js';
import type { StaffActor } from '../actors.js';
import type { Context } from '../context.js';
import { selectCreditRows } from './creditRows.js';

export async function listStaffCredits(
  { db, clock }: Context,
  { centre }: StaffActor,
  query: StaffCreditQuery,
) {
  const today = getLocalDate(clock.now(), centre.timezone);
  const rows = await selectCreditRows(
    db,
    and(
      eq(classOfferings.centreId, centre.id),
      query.studentId ? eq(makeupCredits.studentId, query.studentId) : undefined,
      isAfterNestedCursor(classOfferings.id, makeupCredits.id, query.cursor),
    ),
  )
    .orderBy(classOfferings.id, makeupCredits.id)
    .limit(query.limit + 1);

  const credits = rows.map(({ credit, source }) => ({
    ...credit,
    status: getCreditStatus(credit, today),
    sourceSessionId: source.id,
    sourceClassId: source.classId,
  }));
  return createNestedPage(credits, query, (credit) => credit.sourceClassId);
}
