import { and, eq, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../../models/database.js';
import type { Centre } from '../../models/schemas/centres.js';
import { centres } from '../../models/tables/centres.js';
import { classOfferings } from '../../models/tables/timetable.js';
import { lockMatchingClasses } from '../capacity/locks.js';

/**
 * Serialises the timetable edits of one centre, so that a new class cannot miss a new holiday.
 * Take it before any class lock. Bookings never take it. Returns the centre's current settings.
 */
export async function lockTimetable(tx: Transaction, centreId: string): Promise<Centre> {
  return getOnlyRow(
    await tx.select().from(centres).where(eq(centres.id, centreId)).for('no key update'),
  );
}

/** Locks the centre's classes that match `filter`, or all of them, and returns their ids. */
export function lockCentreClasses(tx: Transaction, centre: Centre, filter?: SQL) {
  return lockMatchingClasses(tx, and(eq(classOfferings.centreId, centre.id), filter));
}
