import { and, eq, lt } from 'drizzle-orm';
import type { Database } from '../../models/database.js';
import type { MakeupOptions } from '../../models/schemas/credits.js';
import { classOfferings, sessions } from '../../models/tables/timetable.js';
import { getDayEnd, getLocalDate } from '../../rules/calendar.js';
import { findScheduleConflict } from '../../rules/scheduleConflicts.js';
import { findSiblingHint } from '../../rules/siblingHints.js';
import type { MemberActor } from '../actors.js';
import { getAccountBalance, getOverdueAmount } from '../billing/accountBalance.js';
import { isUpcomingSession } from '../booking/classQueries.js';
import { listSessionOccupancy } from '../capacity/occupancy.js';
import { listBookedSessions } from '../capacity/scheduleConflicts.js';
import type { Context } from '../context.js';
import { listSiblingSessions } from '../siblings/listSiblingSessions.js';
import { type CreditRow, getAccountCreditRow, toCredit } from './creditRows.js';

export async function listOpenSessions(db: Database, row: CreditRow, timezone: string, now: Date) {
  const windowEnd = getDayEnd(row.credit.expiresOn, timezone);
  const candidates = await listSessionOccupancy(
    db,
    and(
      eq(classOfferings.levelId, row.level.id),
      isUpcomingSession(now),
      lt(sessions.startsAt, windowEnd),
    ),
    now,
  );
  const bookedSessions = await listBookedSessions(db, row.student.id, now);
  return candidates.filter(
    (candidate) =>
      candidate.makeupSpotCount > 0 && !findScheduleConflict(bookedSessions, [candidate]),
  );
}

export async function listMakeupOptions(
  { db, clock }: Context,
  holder: MemberActor,
  creditId: string,
): Promise<MakeupOptions> {
  const now = clock.now();
  const { timezone } = holder.centre;
  const row = await getAccountCreditRow(db, holder, creditId);
  const credit = toCredit(row, getLocalDate(now, timezone));
  const balance = await getAccountBalance(db, holder, now);
  const openSessions =
    credit.status === 'available' ? await listOpenSessions(db, row, timezone, now) : [];
  const siblings = await listSiblingSessions(db, row.student.id, now);

  return {
    credit,
    overdueAmount: getOverdueAmount(balance),
    options: openSessions.map(({ session, classOffering, makeupSpotCount }) => ({
      sessionId: session.id,
      startsAt: session.startsAt.toISOString(),
      durationMin: classOffering.durationMin,
      venue: session.venueOverride ?? classOffering.venue,
      instructor: session.instructorOverride ?? classOffering.instructor,
      makeupSpotCount,
      siblingHint: findSiblingHint(siblings, [{ session, classOffering }]),
    })),
  };
}
