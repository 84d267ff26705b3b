import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../../models/database.js';
import { attendances, makeupCredits } from '../../models/tables/enrolments.js';
import { sessions } from '../../models/tables/timetable.js';

/** What the enrolment has used by `now`, and what ending it then would remove. */
export async function getEnrolmentUsage(db: Database, enrolmentId: string, now: Date) {
  const covered = await db
    .select({
      id: attendances.id,
      startsAt: sessions.startsAt,
      cancelledAt: sessions.cancelledAt,
      credit: { id: makeupCredits.id, usedOnSessionId: makeupCredits.usedOnSessionId },
    })
    .from(attendances)
    .innerJoin(sessions, eq(sessions.id, attendances.sessionId))
    .leftJoin(
      makeupCredits,
      and(eq(makeupCredits.sourceAttendanceId, attendances.id), isNull(makeupCredits.voidedAt)),
    )
    .where(and(eq(attendances.enrolmentId, enrolmentId), isNull(attendances.removedAt)))
    .orderBy(sessions.startsAt);

  const upcoming = covered.filter(({ startsAt }) => startsAt > now);
  const unused = upcoming.filter(({ credit }) => !credit?.usedOnSessionId);
  const held = covered.filter(({ startsAt, cancelledAt }) => startsAt <= now && !cancelledAt);
  return {
    upcomingAttendanceIds: upcoming.map(({ id }) => id),
    consumedCount: covered.length - unused.length,
    unusedCount: unused.length,
    unusedCreditCount: unused.filter(({ credit }) => credit).length,
    lastStartsAt: held.at(-1)?.startsAt ?? null,
  };
}

export type EnrolmentUsage = Awaited<ReturnType<typeof getEnrolmentUsage>>;
