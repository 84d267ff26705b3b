import { compareAsc } from 'date-fns';
import { eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../models/database.js';
import { formatIsoInstant } from '../../models/sqlFragments.js';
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

interface SessionJson {
  session: Omit<typeof sessions.$inferSelect, 'startsAt' | 'cancelledAt'> & {
    startsAt: string;
    cancelledAt: string | null;
  };
  occupants: { studentIds: string[]; enrolledCount: number; expectedCount: number };
}

const SESSION_JSON = sql`json_build_object(
  'id', ${sessions.id},
  'classId', ${sessions.classId},
  'plannedDate', ${sessions.plannedDate},
  'startsAt', ${formatIsoInstant(sessions.startsAt)},
  'isMoved', ${sessions.isMoved},
  'venueOverride', ${sessions.venueOverride},
  'instructorOverride', ${sessions.instructorOverride},
  'cancelledAt', ${formatIsoInstant(sessions.cancelledAt)},
  'cancellationReason', ${sessions.cancellationReason}
)`;

function selectOccupants(now: Date): SQL {
  return sql`(
    select json_build_object(
      'studentIds', coalesce(array_agg(${attendances.studentId}), '{}'),
      'enrolledCount', count(*) filter (where ${attendances.makeupCreditId} is null),
      'expectedCount', count(*) filter (where ${attendances.state} <> 'absent_notified')
    )
    from ${attendances}
    left join ${enrolments} on ${enrolments.id} = ${attendances.enrolmentId}
    where ${attendances.sessionId} = ${sessions.id} and ${isOccupyingSpot(now)}
  )`;
}

function toOccupancy(
  classOffering: typeof classOfferings.$inferSelect,
  classHolds: Hold[],
  { session, occupants: { studentIds, enrolledCount, expectedCount } }: SessionJson,
  now: Date,
) {
  const startsAt = new Date(session.startsAt);
  const cancelledAt = session.cancelledAt ? new Date(session.cancelledAt) : null;
  // A student who occupies the session, such as by a reservation, is already counted in it.
  const holds =
    startsAt > now ? classHolds.filter(({ studentId }) => !studentIds.includes(studentId)) : [];
  const counts = { bookedCount: studentIds.length, enrolledCount, expectedCount, holds };
  return {
    session: { ...session, startsAt, cancelledAt },
    classOffering,
    ...counts,
    ...calculateSpotCounts({ capacity: classOffering.capacity, ...counts }),
  };
}

export type SessionOccupancy = ReturnType<typeof toOccupancy>;

function compareByStart(
  { session: first }: SessionOccupancy,
  { session: second }: SessionOccupancy,
) {
  return compareAsc(first.startsAt, second.startsAt) || first.id.localeCompare(second.id);
}

/** The one occupancy query. `sessionFilter` is a condition on `sessions` and `classOfferings`. */
export async function listSessionOccupancy(
  db: Database,
  sessionFilter: SQL | undefined,
  now: Date,
): Promise<SessionOccupancy[]> {
  // One row per class, so that its holds are computed once and not for each session.
  const rows = await db
    .select({
      classOffering: classOfferings,
      holds: sql<Hold[]>`to_json(array(select hold from (${selectClassHolds(now)}) hold))`,
      classSessions: sql<SessionJson[]>`json_agg(
        json_build_object('session', ${SESSION_JSON}, 'occupants', ${selectOccupants(now)})
      )`,
    })
    .from(sessions)
    .innerJoin(classOfferings, eq(classOfferings.id, sessions.classId))
    .where(sessionFilter)
    .groupBy(classOfferings.id);

  return rows
    .flatMap(({ classOffering, holds, classSessions }) =>
      classSessions.map((sessionJson) => toOccupancy(classOffering, holds, sessionJson, now)),
    )
    .sort(compareByStart);
}
