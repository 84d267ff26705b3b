import { addCalendarDays } from './calendar.js';

const DAYS_PER_WEEK = 7;
const ROLLING_WEEK_COUNT = 12;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function isInDateRange(date: string, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

/** 1 is Monday, 7 is Sunday. */
function getIsoWeekday(date: string): number {
  return new Date(`${date}T00:00:00Z`).getUTCDay() || DAYS_PER_WEEK;
}

/** The date of `weekday` in the Monday-to-Sunday week that holds `date`. */
export function getDateInSameWeek(date: string, weekday: number): string {
  return addCalendarDays(date, weekday - getIsoWeekday(date));
}

/** The dates that a class with no term has sessions for. */
export function getRollingRange(today: string): DateRange {
  return {
    startDate: today,
    endDate: addCalendarDays(today, ROLLING_WEEK_COUNT * DAYS_PER_WEEK - 1),
  };
}

export function listSessionDates(weekday: number, range: DateRange, holidays: DateRange[]) {
  const dates: string[] = [];
  let date = getDateInSameWeek(range.startDate, weekday);
  for (; date <= range.endDate; date = addCalendarDays(date, DAYS_PER_WEEK)) {
    dates.push(date);
  }
  return dates.filter(
    (candidate) =>
      candidate >= range.startDate &&
      !holidays.some((holiday) => isInDateRange(candidate, holiday)),
  );
}
