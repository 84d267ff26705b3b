import { and, eq, gt, isNull, lt, ne, type SQL, sql } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import type { Transaction } from '../../models/database.js';
import { attendances, enrolments } from '../../models/tables/enrolments.js';
import { classOfferings, sessions } from '../../models/tables/timetable.js';
import { isOccupyingSpot, listSessionOccupancy } from '../capacity/occupancy.js';

// Each guard needs the class lock. It refuses a staff edit, which rolls the transaction back.

const MAX_NAMED_CONFLICT_COUNT = 20;

function assertNoConflicts(problem: string, conflicts: string[]): void {
  if (conflicts.length > 0) {
    const namedConflicts = conflicts.slice(0, MAX_NAMED_CONFLICT_COUNT).join('; ');
    throw new AppError('timetable_conflict', `${problem} (${conflicts.length}): ${namedConflicts}`);
  }
}

function describeSession({ session, classOffering }: SessionWithClass): string {
  return `session ${session.id} of class ${classOffering.externalId} on ${session.plannedDate}`;
}

interface SessionWithClass {
  session: typeof sessions.$inferSelect;
  classOffering: typeof classOfferings.$inferSelect;
}

/** Condition on `sessions`. */
export function isUpcomingSessionOf(classId: string, now: Date): SQL | undefined {
  return and(
    eq(sessions.classId, classId),
    gt(sessions.startsAt, now),
    isNull(sessions.cancelledAt),
  );
}

export async function assertNotBooked(
  tx: Transaction,
  sessionFilter: SQL | undefined,
  now: Date,
  problem: string,
): Promise<void> {
  const occupancies = await listSessionOccupancy(tx, sessionFilter, now);
  assertNoConflicts(
    problem,
    occupancies.filter(({ bookedCount }) => bookedCount > 0).map(describeSession),
  );
}

export async function assertWithinCapacity(tx: Transaction, classId: string, now: Date) {
  const occupancies = await listSessionOccupancy(tx, isUpcomingSessionOf(classId, now), now);
  assertNoConflicts(
    'capacity is below the number of students expected',
    occupancies
      .filter(({ expectedCount, classOffering }) => expectedCount > classOffering.capacity)
      .map(describeSession),
  );
}

function selectBookings(tx: Transaction, name: string, filter: SQL | undefined, now: Date) {
  const endsAt = sql`${sessions.startsAt} + make_interval(mins => ${classOfferings.durationMin})`;
  return tx
    .select({
      studentId: attendances.studentId,
      sessionId: attendances.sessionId,
      startsAt: sessions.startsAt,
      endsAt: endsAt.as(`${name}_ends_at`),
    })
    .from(attendances)
    .innerJoin(sessions, eq(sessions.id, attendances.sessionId))
    .innerJoin(classOfferings, eq(classOfferings.id, sessions.classId))
    .leftJoin(enrolments, eq(enrolments.id, attendances.enrolmentId))
    .where(and(isOccupyingSpot(now), isNull(sessions.cancelledAt), filter))
    .as(name);
}

/** Needs the lock on every class of the centre: a booking in any of them could overlap. */
export async function assertNoOverlap(tx: Transaction, sessionFilter: SQL | undefined, now: Date) {
  const changed = selectBookings(tx, 'changed', sessionFilter, now);
  const other = selectBookings(tx, 'other', undefined, now);
  const overlaps = await tx
    .select({
      studentId: changed.studentId,
      sessionId: changed.sessionId,
      otherSessionId: other.sessionId,
    })
    .from(changed)
    .innerJoin(other, eq(other.studentId, changed.studentId))
    .where(
      and(
        ne(other.sessionId, changed.sessionId),
        lt(other.startsAt, changed.endsAt),
        lt(changed.startsAt, other.endsAt),
      ),
    );
  assertNoConflicts(
    'Bookings would overlap',
    overlaps.map(
      (row) => `student ${row.studentId} in sessions ${row.sessionId} and ${row.otherSessionId}`,
    ),
  );
}
