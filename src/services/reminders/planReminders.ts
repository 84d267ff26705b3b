import { subMinutes } from 'date-fns';
import { i18n } from '../../locales/i18n';
import { countDaysBetween, formatDate, formatTime, getLocalDate } from '../../utils/dates';
import { isStudentExpected } from '../../utils/scheduleEntries';
import type { Schema } from '../apiTypes';
import type { ScheduledNotification } from '../deviceInterfaces';
import type { PushData } from '../pushData';

/** iOS keeps only this many scheduled notifications for an app. */
const MAX_REMINDER_COUNT = 64;
/** iOS rejects a date that has passed by the time it is scheduled. */
const MIN_DELAY_MS = 5000;

type ScheduleEntry = Schema<'ScheduleEntry'>;

interface ReminderOptions {
  membershipId: string;
  timezone: string;
  leadMinutes: number;
  now: Date;
}

function groupBySession(entries: ScheduleEntry[]) {
  const groupsBySessionId = new Map<string, { entry: ScheduleEntry; names: string[] }>();
  for (const entry of entries) {
    const group = groupsBySessionId.get(entry.sessionId) ?? { entry, names: [] };
    group.names.push(entry.student.firstName);
    groupsBySessionId.set(entry.sessionId, group);
  }
  return [...groupsBySessionId.values()];
}

/** Relative to the day on which the reminder shows, not the day on which it is planned. */
function describeDay(startsAt: string, showAt: Date, timezone: string): string {
  const lessonDate = getLocalDate(startsAt, timezone);
  const dayCount = countDaysBetween(getLocalDate(showAt, timezone), lessonDate);
  if (dayCount > 1) {
    return formatDate(lessonDate, 'weekday');
  }
  return i18n.t(dayCount === 0 ? 'today' : 'tomorrow');
}

/** One reminder per session that a student is expected at. `entries` are in start order. */
export function planReminders(
  entries: ScheduleEntry[],
  { membershipId, timezone, leadMinutes, now }: ReminderOptions,
): ScheduledNotification[] {
  return groupBySession(entries.filter(isStudentExpected))
    .map((group) => ({ ...group, showAt: subMinutes(group.entry.startsAt, leadMinutes) }))
    .filter(({ showAt }) => showAt.getTime() - now.getTime() > MIN_DELAY_MS)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ entry, names, showAt }) => ({
      showAt,
      title: i18n.t('calendar:reminders.notificationTitle', {
        program: entry.programName,
        names: names.join(' & '),
      }),
      body: i18n.t('calendar:reminders.notificationBody', {
        day: describeDay(entry.startsAt, showAt, timezone),
        time: formatTime(entry.startsAt, timezone),
        venue: entry.venue,
      }),
      data: { type: 'session', attendanceId: entry.attendanceId, membershipId } satisfies PushData,
    }));
}
