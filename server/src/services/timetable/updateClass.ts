import { and, eq, lte, sql } from 'drizzle-orm';
import type { Transaction } from '../../models/database.js';
import type { Centre } from '../../models/schemas/centres.js';
import type { ClassInput, StaffClass } from '../../models/schemas/timetable.js';
import { classOfferings, sessions } from '../../models/tables/timetable.js';
import { isUpcomingSessionOf } from '../booking/classQueries.js';
import type { DataContext } from '../context.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { assertNoOverlap, assertNotBooked, assertWithinCapacity } from './bookingGuards.js';
import { lockCentreClasses } from './lockTimetable.js';
import { syncSessions } from './syncSessions.js';

/** Sessions that have started keep the venue and instructor that they had. */
async function preserveSessionHistory(tx: Transaction, previous: StaffClass, now: Date) {
  await tx
    .update(sessions)
    .set({
      venueOverride: sql`coalesce(${sessions.venueOverride}, ${previous.venue})`,
      instructorOverride: sql`coalesce(${sessions.instructorOverride}, ${previous.instructor})`,
    })
    .where(and(eq(sessions.classId, previous.id), lte(sessions.startsAt, now)));
}

/** Needs the timetable lock. */
export async function updateClass(
  context: DataContext,
  tx: Transaction,
  centre: Centre,
  previous: StaffClass,
  input: ClassInput,
): Promise<void> {
  const hasChanged = (...fields: (keyof ClassInput)[]) =>
    fields.some((field) => input[field] !== previous[field]);
  const hasNewTime = hasChanged('weekday', 'startTime', 'durationMin');
  const hasNewDetails = hasChanged('venue', 'instructor');
  const classId = previous.id;
  const isThisClass = eq(classOfferings.id, classId);

  await lockCentreClasses(tx, centre, hasNewTime ? undefined : isThisClass);
  const now = context.clock.now();
  const isUpcoming = isUpcomingSessionOf(classId, now);

  if (hasChanged('programId', 'levelId')) {
    await assertNotBooked(tx, isUpcoming, now, 'programId and levelId are fixed while booked');
  }
  if (hasNewDetails) {
    await preserveSessionHistory(tx, previous, now);
  }
  await tx.update(classOfferings).set(input).where(isThisClass);
  await syncSessions(tx, centre, { classIds: [classId], now });

  if (input.capacity < previous.capacity) {
    await assertWithinCapacity(tx, classId, now);
  }
  if (hasNewTime) {
    await assertNoOverlap(tx, isUpcoming, now);
  }
  if (hasNewTime || hasNewDetails) {
    const changedAt = now.toISOString();
    await enqueueNotification(context, tx, 'class_changed', { classId, changedAt });
  }
}
