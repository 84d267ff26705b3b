import { addHours } from 'date-fns';
import { and, eq, inArray, isNotNull, isNull, lte, notExists } from 'drizzle-orm';
import type { Transaction } from '../../models/database.js';
import { enrolments } from '../../models/tables/enrolments.js';
import { studentLevels } from '../../models/tables/progress.js';
import { classOfferings, sessions } from '../../models/tables/timetable.js';
import { waitingListEntries } from '../../models/tables/waitingLists.js';
import { isUpcomingSession, isUpcomingSessionOf } from '../booking/classQueries.js';
import { lockClasses } from '../capacity/locks.js';
import { listSessionOccupancy } from '../capacity/occupancy.js';
import type { Context } from '../context.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';

const OFFER_DURATION_HOURS = 24;

const isInClass = (classId: string) => eq(waitingListEntries.classId, classId);

async function deleteExpiredOffers(context: Context, tx: Transaction, classId: string, now: Date) {
  const expired = await tx
    .delete(waitingListEntries)
    .where(and(isInClass(classId), lte(waitingListEntries.offerExpiresAt, now)))
    .returning();
  for (const { studentId } of expired) {
    await enqueueNotification(context, tx, 'spot_offer_expired', { studentId, classId });
  }
}

async function deleteEntriesAtOtherLevels(tx: Transaction, classId: string, levelId: string) {
  const matchingLevel = tx
    .select()
    .from(studentLevels)
    .where(
      and(
        eq(studentLevels.studentId, waitingListEntries.studentId),
        eq(studentLevels.currentLevelId, levelId),
      ),
    );
  await tx.delete(waitingListEntries).where(and(isInClass(classId), notExists(matchingLevel)));
}

/** Condition on `waitingListEntries`. Such a booking would make the offer fail as `already_booked`. */
function hasNoUpcomingSingle(tx: Transaction, classId: string, now: Date) {
  return notExists(
    tx
      .select({ id: enrolments.id })
      .from(enrolments)
      .innerJoin(sessions, eq(sessions.id, enrolments.sessionId))
      .where(
        and(
          eq(enrolments.studentId, waitingListEntries.studentId),
          eq(enrolments.classId, classId),
          eq(enrolments.status, 'active'),
          isUpcomingSession(now),
        ),
      ),
  );
}

async function offerSpots(context: Context, tx: Transaction, classId: string, now: Date) {
  const upcomingSessions = await listSessionOccupancy(tx, isUpcomingSessionOf(classId, now), now);
  const spotCount = Math.min(
    ...upcomingSessions.map(({ offerableSpotCount }) => offerableSpotCount),
  );
  if (spotCount === 0) {
    return;
  }
  const nextEntryIds = tx
    .select({ id: waitingListEntries.id })
    .from(waitingListEntries)
    .where(
      and(
        isInClass(classId),
        isNull(waitingListEntries.offerExpiresAt),
        hasNoUpcomingSingle(tx, classId, now),
      ),
    )
    .orderBy(waitingListEntries.sequence)
    .limit(spotCount);
  const offered = await tx
    .update(waitingListEntries)
    .set({ offerExpiresAt: addHours(now, OFFER_DURATION_HOURS) })
    .where(inArray(waitingListEntries.id, nextEntryIds))
    .returning();
  for (const { id: entryId } of offered) {
    await enqueueNotification(context, tx, 'spot_offered', { entryId });
  }
}

/** Deletes the entries that have lapsed and offers each free spot. Needs the class lock. */
export async function advanceWaitingList(
  context: Context,
  tx: Transaction,
  classId: string,
  now: Date,
): Promise<void> {
  const [openClass] = await tx
    .select({ levelId: classOfferings.levelId })
    .from(classOfferings)
    .innerJoin(sessions, eq(sessions.classId, classOfferings.id))
    .where(
      and(eq(classOfferings.id, classId), isNotNull(classOfferings.termId), isUpcomingSession(now)),
    )
    .limit(1);
  if (!openClass) {
    await tx.delete(waitingListEntries).where(isInClass(classId));
    return;
  }
  await deleteEntriesAtOtherLevels(tx, classId, openClass.levelId);
  await deleteExpiredOffers(context, tx, classId, now);
  await offerSpots(context, tx, classId, now);
}

export async function advanceWaitingLists(context: Context): Promise<void> {
  const { db, clock } = context;
  const lists = await db
    .selectDistinct({ classId: waitingListEntries.classId })
    .from(waitingListEntries);
  for (const { classId } of lists) {
    await db.transaction(async (tx) => {
      await lockClasses(tx, [classId]);
      await advanceWaitingList(context, tx, classId, clock.now());
    });
  }
}
