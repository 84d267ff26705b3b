import { eq } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import type { Transaction } from '../../models/database.js';
import type { Centre } from '../../models/schemas/centres.js';
import type { SessionChange, StaffSession } from '../../models/schemas/timetable.js';
import { holidays, sessions } from '../../models/tables/timetable.js';
import { getLocalDate } from '../../rules/calendar.js';
import { isHoliday } from '../../rules/sessionDates.js';
import type { StaffActor } from '../actors.js';
import type { Context } from '../context.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { assertNoOverlap } from './bookingGuards.js';
import { getStaffSession } from './getStaffSession.js';
import { lockCentreClasses, lockTimetable } from './lockTimetable.js';

async function moveSession(
  tx: Transaction,
  centre: Centre,
  session: StaffSession,
  startsAt: Date,
  now: Date,
) {
  if (new Date(session.startsAt) <= now || startsAt <= now) {
    throw new AppError('timetable_conflict', 'The current and new startsAt must be in the future');
  }
  const localDate = getLocalDate(startsAt, centre.timezone);
  const holidayRows = await tx.select().from(holidays).where(eq(holidays.centreId, centre.id));
  if (isHoliday(localDate, holidayRows)) {
    throw new AppError('timetable_conflict', `${localDate} is a holiday`);
  }
  await tx.update(sessions).set({ startsAt, isMoved: true }).where(eq(sessions.id, session.id));
  await assertNoOverlap(tx, eq(sessions.id, session.id), now);
}

async function notifyAttendees(
  context: Context,
  tx: Transaction,
  previous: StaffSession,
  current: StaffSession,
) {
  const sessionId = current.id;
  if (current.startsAt !== previous.startsAt || current.venue !== previous.venue) {
    const previousStartsAt = previous.startsAt;
    await enqueueNotification(context, tx, 'session_moved', { sessionId, previousStartsAt });
  }
  if (current.instructor !== previous.instructor) {
    const { instructor } = current;
    await enqueueNotification(context, tx, 'instructor_changed', { sessionId, instructor });
  }
}

export function changeSession(
  context: Context,
  staff: StaffActor,
  sessionId: string,
  { startsAt, venue, instructor }: SessionChange,
): Promise<StaffSession> {
  return context.db.transaction(async (tx) => {
    const centre = await lockTimetable(tx, staff.centre.id);
    await lockCentreClasses(tx, centre);
    const now = context.clock.now();
    const previous = await getStaffSession(tx, centre, sessionId, now);
    if (previous.cancelledAt) {
      throw new AppError('session_cancelled', `Session ${sessionId} is cancelled`);
    }

    if (startsAt && Date.parse(startsAt) !== Date.parse(previous.startsAt)) {
      await moveSession(tx, centre, previous, new Date(startsAt), now);
    }
    if (venue !== undefined || instructor !== undefined) {
      await tx
        .update(sessions)
        .set({ venueOverride: venue, instructorOverride: instructor })
        .where(eq(sessions.id, sessionId));
    }

    const current = await getStaffSession(tx, centre, sessionId, now);
    if (new Date(current.startsAt) > now) {
      await notifyAttendees(context, tx, previous, current);
    }
    return current;
  });
}
