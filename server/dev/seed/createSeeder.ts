import { subMinutes } from 'date-fns';
import type { NewCentre } from '../../src/models/schemas/centres.js';
import { addCalendarDays, getInstant, getLocalDate } from '../../src/rules/calendar.js';
import { getDateInSameWeek } from '../../src/rules/sessionDates.js';
import { createApiClient, createStaffClient } from '../createApiClient.js';
import type { Stack } from '../startStack.js';
import { createCentreWithDevKey } from './centres.js';

/** Creates a centre, and returns its clients and a calendar in which `now` is the present. */
export async function createSeeder(stack: Stack, newCentre: NewCentre, now: Date) {
  const centre = await createCentreWithDevKey(stack.context, newCentre);
  const apiUrl = `http://127.0.0.1:${stack.context.config.PORT}`;
  const today = getLocalDate(now, centre.timezone);
  const getDate = (dayOffset: number) => addCalendarDays(today, dayOffset);

  return {
    stack,
    centre,
    apiUrl,
    now,
    publicApi: createApiClient(apiUrl),
    staff: createStaffClient(apiUrl, centre.code),
    getDate,
    getMonday: (weekOffset: number) => getDateInSameWeek(getDate(weekOffset * 7), 1),
    setClockDaysAgo(dayCount: number, localTime = '10:00') {
      stack.clock.freezeAt(getInstant(getDate(-dayCount), localTime, centre.timezone));
    },
    setClockMinutesAgo(minuteCount: number) {
      stack.clock.freezeAt(subMinutes(now, minuteCount));
    },
  };
}

export type Seeder = Awaited<ReturnType<typeof createSeeder>>;
