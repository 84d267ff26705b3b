import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../models/database.js';
import type { Centre } from '../../models/schemas/centres.js';
import type { StaffTerm, TermInput } from '../../models/schemas/timetable.js';
import { classOfferings, terms } from '../../models/tables/timetable.js';
import type { DataContext } from '../context.js';
import { toStaffTerm } from './listPublishedItems.js';
import { lockCentreClasses, lockTimetable } from './lockTimetable.js';
import { syncSessions } from './syncSessions.js';

export function upsertTerm(
  { db, clock }: DataContext,
  { id: centreId }: Centre,
  externalId: string,
  { priorityEndsAt, ...input }: TermInput,
): Promise<StaffTerm> {
  const values = {
    ...input,
    priorityEndsAt: typeof priorityEndsAt === 'string' ? new Date(priorityEndsAt) : priorityEndsAt,
  };
  return db.transaction(async (tx) => {
    const centre = await lockTimetable(tx, centreId);
    const term = getOnlyRow(
      await tx
        .insert(terms)
        .values({ ...values, centreId, externalId })
        .onConflictDoUpdate({ target: [terms.centreId, terms.externalId], set: values })
        .returning(),
    );
    const classIds = await lockCentreClasses(tx, centre, eq(classOfferings.termId, term.id));
    await syncSessions(tx, centre, { classIds, now: clock.now() });
    return toStaffTerm(term);
  });
}
