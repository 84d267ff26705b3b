import { eq } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import type { Centre } from '../../models/schemas/centres.js';
import { classOfferings, sessions } from '../../models/tables/timetable.js';
import type { Context } from '../context.js';
import { lockCentreClasses, lockTimetable } from './lockTimetable.js';
import { deleteUnlessReferenced } from './publishedRows.js';

export function deleteClass({ db }: Context, centre: Centre, externalId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockTimetable(tx, centre.id);
    const [classId] = await lockCentreClasses(
      tx,
      centre,
      eq(classOfferings.externalId, externalId),
    );
    if (!classId) {
      throw createNotFoundError('Class', externalId);
    }
    const message = `Class ${externalId} has been booked; end it with a term instead`;
    await deleteUnlessReferenced(tx.delete(sessions).where(eq(sessions.classId, classId)), message);
    await deleteUnlessReferenced(
      tx.delete(classOfferings).where(eq(classOfferings.id, classId)),
      message,
    );
  });
}
