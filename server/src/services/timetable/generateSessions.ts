import { isNull } from 'drizzle-orm';
import { classOfferings } from '../../models/tables/timetable.js';
import type { Context } from '../context.js';
import { lockCentreClasses, lockTimetable } from './lockTimetable.js';
import { syncSessions } from './syncSessions.js';

/** Keeps 12 weeks of sessions ahead for every class that has no term. */
export async function generateSessions({ db, clock }: Context): Promise<void> {
  const hasNoTerm = isNull(classOfferings.termId);
  const centreRows = await db
    .selectDistinct({ centreId: classOfferings.centreId })
    .from(classOfferings)
    .where(hasNoTerm);

  for (const { centreId } of centreRows) {
    await db.transaction(async (tx) => {
      const centre = await lockTimetable(tx, centreId);
      const classIds = await lockCentreClasses(tx, centre, hasNoTerm);
      await syncSessions(tx, centre, { classIds, now: clock.now() });
    });
  }
}
