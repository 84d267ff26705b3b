import { addCalendarDays, getInstant, getLocalDate } from './calendar.js';

export const REMINDER_LEAD_DAYS = 7;
const DAYTIME_START = '09:00';
const DAYTIME_END = '19:00';

/** A credit issued today waits for tomorrow, because its holder has just seen the expiry date. */
export function isExpiryReminderDue(
  { expiresOn, createdAt }: { expiresOn: string; createdAt: Date },
  timezone: string,
  now: Date,
): boolean {
  const today = getLocalDate(now, timezone);
  const isDaytime =
    now >= getInstant(today, DAYTIME_START, timezone) &&
    now < getInstant(today, DAYTIME_END, timezone);
  const expiresSoon = expiresOn >= today && expiresOn <= addCalendarDays(today, REMINDER_LEAD_DAYS);
  return isDaytime && expiresSoon && getLocalDate(createdAt, timezone) < today;
}
