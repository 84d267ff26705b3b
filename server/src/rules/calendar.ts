import { fromZonedTime } from 'date-fns-tz';
import { LRUCache } from 'lru-cache';

// Timezone conversions are slow, and the families of one centre all ask for the same few.

/** The Swedish locale writes dates as `YYYY-MM-DD`. */
const dateFormatsByTimezone = new LRUCache<string, Intl.DateTimeFormat>({
  max: 500,
  memoMethod: (timeZone) => new Intl.DateTimeFormat('sv-SE', { timeZone }),
});

const timestampsByLocalTime = new LRUCache<string, number, { localTime: string; timezone: string }>(
  {
    max: 10_000,
    memoMethod: (_key, _staleValue, { context }) =>
      fromZonedTime(context.localTime, context.timezone).getTime(),
  },
);

/** The calendar date (`YYYY-MM-DD`) of `instant` in `timezone`. */
export function getLocalDate(instant: Date, timezone: string): string {
  return dateFormatsByTimezone.memo(timezone).format(instant);
}

/** The instant at which clocks in `timezone` show `time` (`HH:mm` or `HH:mm:ss`) on `date`. */
export function getInstant(date: string, time: string, timezone: string): Date {
  const localTime = `${date}T${time}`;
  const context = { localTime, timezone };
  return new Date(timestampsByLocalTime.memo(`${localTime} ${timezone}`, { context }));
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
