import { and, eq, isNull, lt, ne, type SQL } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import type { Transaction } from '../../models/database.js';
import { SESSION_ENDS_AT } from '../../models/sqlFragments.js';
import { attendances, enrolments } from '../../models/tables/enrolments.js';
import { classOfferings, sessions } from '../../models/tables/timetable.js';
import { isUpcomingSessionOf } from '../booking/classQueries.js';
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
  return tx
    .select({
      studentId: attendances.studentId,
      sessionId: attendances.sessionId,
      startsAt: sessions.startsAt,
      endsAt: SESSION_ENDS_AT.as(`${name}_ends_at`),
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
