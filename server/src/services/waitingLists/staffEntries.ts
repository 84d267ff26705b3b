import { and, eq } from 'drizzle-orm';
import { createPage, isAfterCursor } from '../../models/schemas/paging.js';
import type { EntryQuery, StudentClass } from '../../models/schemas/waitingLists.js';
import { classOfferings } from '../../models/tables/timetable.js';
import { waitingListEntries } from '../../models/tables/waitingLists.js';
import type { StaffActor } from '../actors.js';
import type { Context } from '../context.js';
import { lockCentreStudent } from '../students/studentAccess.js';
import { selectEntries } from './entryQueries.js';
import { deleteEntry, insertEntry } from './entryWrites.js';

const isInCentre = ({ centre }: StaffActor) => eq(classOfferings.centreId, centre.id);

export async function listCentreEntries(
  { db, clock }: Context,
  staff: StaffActor,
  query: EntryQuery,
) {
  const filter = and(
    isInCentre(staff),
    query.classId ? eq(waitingListEntries.classId, query.classId) : undefined,
    query.studentId ? eq(waitingListEntries.studentId, query.studentId) : undefined,
    isAfterCursor(waitingListEntries.id, query.cursor),
  );
  const rows = await selectEntries(db, filter, clock.now())
    .orderBy(waitingListEntries.id)
    .limit(query.limit + 1);
  return createPage(
    rows.map(({ entry }) => entry),
    query,
  );
}

export function createCentreEntry(context: Context, staff: StaffActor, input: StudentClass) {
  return context.db.transaction(async (tx) => {
    await lockCentreStudent(tx, staff, input.studentId);
    return insertEntry(context, tx, staff.centre.id, input);
  });
}

export function deleteCentreEntry(context: Context, staff: StaffActor, entryId: string) {
  return deleteEntry(context, entryId, isInCentre(staff));
}
