import { and, eq, gte, inArray, lt } from 'drizzle-orm';
import { createNestedPage, isAfterNestedCursor } from '../../models/schemas/nestedPaging.js';
import type { StaffSession, StaffSessionQuery } from '../../models/schemas/timetable.js';
import { classOfferings, sessions } from '../../models/tables/timetable.js';
import { getDayEnd, getDayStart } from '../../rules/calendar.js';
import type { StaffActor } from '../actors.js';
import { listSessionOccupancy, type SessionOccupancy } from '../capacity/occupancy.js';
import type { Context } from '../context.js';

export function toStaffSession({
  session,
  classOffering,
  ...spotCounts
}: SessionOccupancy): StaffSession {
  return {
    ...session,
    ...spotCounts,
    startsAt: session.startsAt.toISOString(),
    cancelledAt: session.cancelledAt?.toISOString() ?? null,
    durationMin: classOffering.durationMin,
    capacity: classOffering.capacity,
    venue: session.venueOverride ?? classOffering.venue,
    instructor: session.instructorOverride ?? classOffering.instructor,
  };
}

export async function listSessions(
  { db, clock }: Context,
  { centre }: StaffActor,
  query: StaffSessionQuery,
) {
  const { classId, from, to, cursor } = query;
  const idRows = await db
    .select({ id: sessions.id, classId: sessions.classId })
    .from(sessions)
    .innerJoin(classOfferings, eq(classOfferings.id, sessions.classId))
    .where(
      and(
        eq(classOfferings.centreId, centre.id),
        classId ? eq(sessions.classId, classId) : undefined,
        from ? gte(sessions.startsAt, getDayStart(from, centre.timezone)) : undefined,
        to ? lt(sessions.startsAt, getDayEnd(to, centre.timezone)) : undefined,
        isAfterNestedCursor(classOfferings.id, sessions.id, cursor),
      ),
    )
    .orderBy(classOfferings.id, sessions.id)
    .limit(query.limit + 1);

  const page = createNestedPage(idRows, query, (row) => row.classId);
  const sessionIds = page.items.map((row) => row.id);
  const occupancies = await listSessionOccupancy(db, inArray(sessions.id, sessionIds), clock.now());
  return { ...page, items: occupancies.map(toStaffSession) };
}
