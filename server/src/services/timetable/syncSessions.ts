import { and, eq, exists, inArray, isNull, sql } from 'drizzle-orm';
import { splitIntoBatches, WRITE_BATCH_SIZE } from '../../models/batches.js';
import type { Transaction } from '../../models/database.js';
import type { Centre } from '../../models/schemas/centres.js';
import { attendances } from '../../models/tables/enrolments.js';
import { classOfferings, holidays, sessions, terms } from '../../models/tables/timetable.js';
import { planSessions } from '../../rules/sessionPlan.js';
import { assertNotBooked } from './bookingGuards.js';

interface SyncOptions {
  classIds: string[];
  now: Date;
  /** For a new class, whose term may have begun. */
  includesPast?: boolean;
}

async function listClassesWithSessions(tx: Transaction, classIds: string[]) {
  const classRows = await tx
    .select({
      id: classOfferings.id,
      weekday: classOfferings.weekday,
      startTime: classOfferings.startTime,
      term: terms,
    })
    .from(classOfferings)
    .leftJoin(terms, eq(terms.id, classOfferings.termId))
    .where(inArray(classOfferings.id, classIds));
  const sessionRows = await tx.select().from(sessions).where(inArray(sessions.classId, classIds));

  const classesById = new Map(
    classRows.map((row) => [row.id, { ...row, sessions: [] as typeof sessionRows }]),
  );
  for (const session of sessionRows) {
    classesById.get(session.classId)?.sessions.push(session);
  }
  return [...classesById.values()];
}

/** A session that once had a booking is cancelled instead, since credits and payments refer to it. */
async function removeSessions(tx: Transaction, sessionIds: string[], now: Date) {
  if (sessionIds.length === 0) {
    return;
  }
  const isRemoved = inArray(sessions.id, sessionIds);
  await assertNotBooked(tx, isRemoved, now, 'Cancel or move these booked sessions first');
  const pastBookings = tx.select().from(attendances).where(eq(attendances.sessionId, sessions.id));
  await tx
    .update(sessions)
    .set({ cancelledAt: now })
    .where(and(isRemoved, exists(pastBookings)));
  await tx.delete(sessions).where(and(isRemoved, isNull(sessions.cancelledAt)));
}

async function writeSessions(tx: Transaction, rows: (typeof sessions.$inferInsert)[]) {
  for (const batch of splitIntoBatches(rows, WRITE_BATCH_SIZE)) {
    await tx
      .insert(sessions)
      .values(batch)
      .onConflictDoUpdate({
        target: sessions.id,
        set: { plannedDate: sql`excluded.planned_date`, startsAt: sql`excluded.starts_at` },
      });
  }
}

/**
 * Adds, moves and removes sessions until they follow their classes, terms and the holidays. A moved
 * session keeps its id, and so its bookings. Needs the timetable lock and the locks on `classIds`.
 */
export async function syncSessions(
  tx: Transaction,
  centre: Centre,
  { classIds, now, includesPast = false }: SyncOptions,
): Promise<void> {
  const calendar = {
    now,
    timezone: centre.timezone,
    holidays: await tx.select().from(holidays).where(eq(holidays.centreId, centre.id)),
  };
  const plans = (await listClassesWithSessions(tx, classIds)).map((classRow) => ({
    classId: classRow.id,
    ...planSessions(classRow.sessions, classRow, calendar),
  }));

  const removedIds = plans.flatMap((plan) => plan.removedIds);
  const writtenRows = plans.flatMap(({ classId, addedSlots, movedSessions }) =>
    [...movedSessions, ...addedSlots]
      .filter((slot) => includesPast || slot.startsAt > now)
      .map((slot) => ({ ...slot, classId })),
  );
  await removeSessions(tx, removedIds, now);
  await writeSessions(tx, writtenRows);
}
