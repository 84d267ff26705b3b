import { and, eq, isNull, ne, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../models/database.js';
import { attendances, enrolments } from '../../models/tables/enrolments.js';
import { classOfferings, sessions } from '../../models/tables/timetable.js';
import { calculateSpotCounts, type Hold } from '../../rules/spots.js';
import { selectClassHolds } from './holds.js';

/** Condition on `attendances` left-joined to `enrolments`: not removed, and not an expired reservation. */
export function isOccupyingSpot(now: Date): SQL {
  return sql`(${isNull(attendances.removedAt)} and (
    ${enrolments.status} is distinct from 'pending_payment' or ${enrolments.reservedUntil} > ${now}
  ))`;
}

/** A student who occupies the session, such as by a reservation, is already counted in it. */
function selectSessionHolds(now: Date) {
  return sql<Hold[]>`to_json(array(
    select hold from (${selectClassHolds(now)}) hold
    where ${sessions.startsAt} > ${now} and not exists (
      select from ${attendances}
      left join ${enrolments} on ${enrolments.id} = ${attendances.enrolmentId}
      where ${attendances.sessionId} = ${sessions.id}
        and ${attendances.studentId} = hold."studentId"
        and ${isOccupyingSpot(now)}
    )
  ))`;
}

/** The one occupancy query. `sessionFilter` is a condition on `sessions` and `classOfferings`. */
export async function listSessionOccupancy(
  db: Database,
  sessionFilter: SQL | undefined,
  now: Date,
) {
  const countAttendances = (condition?: SQL) =>
    sql`count(${attendances.id}) filter (where ${and(isOccupyingSpot(now), condition)})`.mapWith(
      Number,
    );

  const rows = await db
    .select({
      session: sessions,
      classOffering: classOfferings,
      bookedCount: countAttendances(),
      enrolledCount: countAttendances(isNull(attendances.makeupCreditId)),
      expectedCount: countAttendances(ne(attendances.state, 'absent_notified')),
      holds: selectSessionHolds(now),
    })
    .from(sessions)
    .innerJoin(classOfferings, eq(classOfferings.id, sessions.classId))
    .leftJoin(
      attendances,
      and(eq(attendances.sessionId, sessions.id), isNull(attendances.removedAt)),
    )
    .leftJoin(enrolments, eq(enrolments.id, attendances.enrolmentId))
    .where(sessionFilter)
    .groupBy(sessions.id, classOfferings.id)
    .orderBy(sessions.startsAt, sessions.id);

  return rows.map(({ session, classOffering, ...counts }) => ({
    session,
    classOffering,
    ...counts,
    ...calculateSpotCounts({ capacity: classOffering.capacity, ...counts }),
  }));
}

export type SessionOccupancy = Awaited<ReturnType<typeof listSessionOccupancy>>[number];
