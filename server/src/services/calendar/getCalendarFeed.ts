import { addMinutes, subDays } from 'date-fns';
import { and, eq, gte } from 'drizzle-orm';
import ical, { type ICalEventData, ICalEventStatus, ICalEventTransparency } from 'ical-generator';
import { AppError } from '../../models/AppError.js';
import type { Database } from '../../models/database.js';
import type { ScheduleEntry } from '../../models/schemas/schedule.js';
import { memberships } from '../../models/tables/accounts.js';
import { calendarSubscriptions } from '../../models/tables/calendarSubscriptions.js';
import { centres } from '../../models/tables/centres.js';
import { sessions } from '../../models/tables/timetable.js';
import { hashSecretToken } from '../auth/secretTokens.js';
import type { Context } from '../context.js';
import { selectScheduleEntries } from '../schedule/scheduleEntries.js';

const HISTORY_DAY_COUNT = 90;
const REFRESH_INTERVAL_SECONDS = 3600;

async function getSubscriber(db: Database, token: string) {
  const [subscriber] = await db
    .select({
      membershipId: memberships.id,
      accountId: memberships.accountId,
      role: memberships.role,
      centreName: centres.name,
    })
    .from(calendarSubscriptions)
    .innerJoin(memberships, eq(memberships.id, calendarSubscriptions.membershipId))
    .innerJoin(centres, eq(centres.id, memberships.centreId))
    .where(
      and(
        eq(calendarSubscriptions.tokenHash, hashSecretToken(token)),
        eq(memberships.status, 'active'),
      ),
    );
  if (!subscriber) {
    throw new AppError('not_found', 'The calendar token is unknown or revoked');
  }
  return subscriber;
}

/** In the title, because calendar apps differ in whether they show an event's status. */
function getTitlePrefix({ isCancelled, state, isMakeup }: ScheduleEntry): string {
  if (isCancelled) {
    return 'Cancelled: ';
  }
  if (state === 'absent_notified') {
    return 'Absent: ';
  }
  return isMakeup ? 'Make-up: ' : '';
}

function toCalendarEvent(entry: ScheduleEntry, centreName: string, now: Date): ICalEventData {
  const isExpected = !entry.isCancelled && entry.state !== 'absent_notified';
  return {
    id: `${entry.attendanceId}@lapwing`,
    stamp: now,
    start: new Date(entry.startsAt),
    end: addMinutes(entry.startsAt, entry.durationMin),
    summary: `${getTitlePrefix(entry)}${entry.student.firstName} – ${entry.programName}`,
    description: [`${entry.levelName} with ${entry.instructor}`, entry.cancellationReason]
      .filter(Boolean)
      .join('\n'),
    location: `${entry.venue}, ${centreName}`,
    status: entry.isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    transparency: isExpected ? ICalEventTransparency.OPAQUE : ICalEventTransparency.TRANSPARENT,
  };
}

export async function getCalendarFeed({ db, clock }: Context, token: string) {
  const subscriber = await getSubscriber(db, token);
  const now = clock.now();
  const isInRange = gte(sessions.startsAt, subDays(now, HISTORY_DAY_COUNT));
  const rows = await selectScheduleEntries(db, subscriber, isInRange);
  const calendar = ical({
    name: `Lessons at ${subscriber.centreName}`,
    prodId: { company: 'Lapwing', product: 'Lessons' },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: rows.map(({ entry }) => toCalendarEvent(entry, subscriber.centreName, now)),
  });
  return { content: calendar.toString() };
}
