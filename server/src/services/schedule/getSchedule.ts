import { sql } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import { definePreparedQuery } from '../../models/database.js';
import type { ScheduleEntry, ScheduleQuery } from '../../models/schemas/schedule.js';
import { MAX_DATE_RANGE_DAYS } from '../../models/schemas/timetable.js';
import { sessions } from '../../models/tables/timetable.js';
import { addCalendarDays, getDayEnd, getDayStart, getLocalDate } from '../../rules/calendar.js';
import type { MemberActor } from '../actors.js';
import type { Context } from '../context.js';
import { selectScheduleEntries, VIEWER_PLACEHOLDERS } from './scheduleEntries.js';

export const getScheduleQuery = definePreparedQuery((db) =>
  selectScheduleEntries(
    db,
    VIEWER_PLACEHOLDERS,
    sql`${sessions.startsAt} >= ${sql.placeholder('rangeStart')}
      and ${sessions.startsAt} < ${sql.placeholder('rangeEnd')}`,
  ).prepare('schedule'),
);

export async function getSchedule(
  { db, clock }: Context,
  member: MemberActor,
  query: ScheduleQuery,
): Promise<ScheduleEntry[]> {
  const { timezone } = member.centre;
  const from = query.from ?? getLocalDate(clock.now(), timezone);
  const maxTo = addCalendarDays(from, MAX_DATE_RANGE_DAYS);
  const to = query.to ?? maxTo;
  if (to < from || to > maxTo) {
    const message = `to must be between ${from} and ${maxTo}`;
    throw new AppError('invalid_input', message, [{ path: 'to', message }]);
  }

  const rows = await getScheduleQuery(db).execute({
    ...member,
    rangeStart: getDayStart(from, timezone),
    rangeEnd: getDayEnd(to, timezone),
  });
  return rows.map((row) => row.entry);
}
