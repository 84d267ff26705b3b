import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

/** The calendar date (`YYYY-MM-DD`) of `instant` in `timezone`. */
export function getLocalDate(instant: Date, timezone: string): string {
  return formatInTimeZone(instant, timezone, 'yyyy-MM-dd');
}

/** The instant at which clocks in `timezone` show `time` (`HH:mm` or `HH:mm:ss`) on `date`. */
export function getInstant(date: string, time: string, timezone: string): Date {
  return fromZonedTime(`${date}T${time}`, timezone);
}

export function addCalendarDays(date: string, dayCount: number): string {
  const midnight = new Date(`${date}T00:00:00Z`);
  midnight.setUTCDate(midnight.getUTCDate() + dayCount);
  return midnight.toISOString().slice(0, 10);
}

export function getDayStart(date: string, timezone: string): Date {
  return getInstant(date, '00:00', timezone);
}

/** Exclusive: the first instant of the day after `date`. */
export function getDayEnd(date: string, timezone: string): Date {
  return getDayStart(addCalendarDays(date, 1), timezone);
}

/** PostgreSQL returns a `time` as `HH:mm:ss`, where the API has `HH:mm`. */
export function formatTimeOfDay(time: string): string {
  return time.slice(0, 5);
}
