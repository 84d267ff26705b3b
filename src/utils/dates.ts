import { addDays, differenceInCalendarDays, format, getISODay, parseISO } from 'date-fns';
import { formatInTimeZone } from 'date-fns-tz';

// An instant is an ISO timestamp or a Date. A calendar date is a `YYYY-MM-DD` string, which has no
// timezone: convert an instant with getLocalDate before formatting its date.

// A no-break space keeps the day with its month when text wraps.
const DATE_PATTERNS = {
  weekdayLong: 'EEEE d\u00a0MMMM',
  weekdayShort: 'EEE d\u00a0MMM',
  long: 'd\u00a0MMMM',
  short: 'd\u00a0MMM',
  shortWithYear: 'd\u00a0MMM yyyy',
  full: 'd\u00a0MMMM yyyy',
  weekday: 'EEEE',
  weekdayAbbreviation: 'EEE',
  dayOfMonth: 'd',
  month: 'MMMM',
  monthAbbreviation: 'MMM',
};

export type DateStyle = keyof typeof DATE_PATTERNS;
export type Instant = string | number | Date;

export function getLocalDate(instant: Instant, timezone: string): string {
  return formatInTimeZone(instant, timezone, 'yyyy-MM-dd');
}

export function formatTime(instant: Instant, timezone: string): string {
  return formatInTimeZone(instant, timezone, 'HH:mm');
}

export function formatDate(calendarDate: string, style: DateStyle): string {
  return format(parseISO(calendarDate), DATE_PATTERNS[style]);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function isSameYear(firstDate: string, secondDate: string): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

export function isSameMonth(firstDate: string, secondDate: string): boolean {
  return firstDate.slice(0, 7) === secondDate.slice(0, 7);
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return format(addDays(parseISO(calendarDate), dayCount), 'yyyy-MM-dd');
}

/** The Monday on or before `calendarDate`. */
export function getWeekStart(calendarDate: string): string {
  return addCalendarDays(calendarDate, 1 - getISODay(parseISO(calendarDate)));
}
