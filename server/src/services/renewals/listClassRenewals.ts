import { and, eq } from 'drizzle-orm';
import { createPage, isAfterCursor } from '../../models/schemas/paging.js';
import type { RenewalQuery } from '../../models/schemas/waitingLists.js';
import { students } from '../../models/tables/students.js';
import { classOfferings } from '../../models/tables/timetable.js';
import type { StaffActor } from '../actors.js';
import { getClassDetails } from '../booking/classQueries.js';
import { isSameSlot } from '../capacity/renewals.js';
import type { Context } from '../context.js';
import { selectRenewalSummaries } from './renewalQueries.js';

/** Paged by student id. */
export async function listClassRenewals(
  { db, clock }: Context,
  staff: StaffActor,
  query: RenewalQuery,
) {
  const { classOffering } = await getClassDetails(db, staff.centre.id, query.classId);
  const filter = and(
    eq(classOfferings.id, query.classId),
    isAfterCursor(students.id, query.cursor),
  );
  const rows = await selectRenewalSummaries(db, isSameSlot(classOffering), filter, clock.now())
    .orderBy(students.id)
    .limit(query.limit + 1);
  return createPage(
    rows.map(({ renewal }) => ({ ...renewal, id: renewal.student.id })),
    query,
  );
}
