import { and, eq } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import { getOnlyRow } from '../../models/database.js';
import type { Centre } from '../../models/schemas/centres.js';
import type { HolidayInput, StaffHoliday } from '../../models/schemas/timetable.js';
import { holidays } from '../../models/tables/timetable.js';
import type { DataContext } from '../context.js';
import { lockCentreClasses, lockTimetable } from './lockTimetable.js';
import { syncSessions } from './syncSessions.js';

export function upsertHoliday(
  { db, clock }: DataContext,
  { id: centreId }: Centre,
  externalId: string,
  input: HolidayInput,
): Promise<StaffHoliday> {
  return db.transaction(async (tx) => {
    const centre = await lockTimetable(tx, centreId);
    const holiday = getOnlyRow(
      await tx
        .insert(holidays)
        .values({ ...input, centreId, externalId })
        .onConflictDoUpdate({ target: [holidays.centreId, holidays.externalId], set: input })
        .returning(),
    );
    const classIds = await lockCentreClasses(tx, centre);
    await syncSessions(tx, centre, { classIds, now: clock.now() });
    return holiday;
  });
}

export function deleteHoliday(
  { db, clock }: DataContext,
  { id: centreId }: Centre,
  externalId: string,
): Promise<void> {
  return db.transaction(async (tx) => {
    const centre = await lockTimetable(tx, centreId);
    const [holiday] = await tx
      .delete(holidays)
      .where(and(eq(holidays.centreId, centreId), eq(holidays.externalId, externalId)))
      .returning();
    if (!holiday) {
      throw createNotFoundError('Holiday', externalId);
    }
    const classIds = await lockCentreClasses(tx, centre);
    await syncSessions(tx, centre, { classIds, now: clock.now() });
  });
}
