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

export function isHoliday(date: string, holidays: DateRange[]): boolean {
  return holidays.some((holiday) => isInDateRange(date, holiday));
}

/** The date of the ISO `weekday` in the Monday-to-Sunday week that holds `date`. */
export function getDateInSameWeek(date: string, weekday: number): string {
  const weekdayOfDate = new Date(`${date}T00:00:00Z`).getUTCDay() || DAYS_PER_WEEK;
  return addCalendarDays(date, weekday - weekdayOfDate);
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
  while (date <= range.endDate) {
    if (date >= range.startDate && !isHoliday(date, holidays)) {
      dates.push(date);
    }
    date = addCalendarDays(date, DAYS_PER_WEEK);
  }
  return dates;
}
