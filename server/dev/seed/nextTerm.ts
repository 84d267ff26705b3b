import type { StaffTerm } from '../../src/models/schemas/timetable.js';
import { addCalendarDays, getInstant } from '../../src/rules/calendar.js';
import type { Seeder } from './createSeeder.js';
import { getTermName } from './getTermName.js';
import { REMAINING_WEEK_COUNT, type Timetable } from './publishTimetable.js';

const START_WEEK_OFFSET = REMAINING_WEEK_COUNT + 2;
const WEEK_COUNT = 12;

/** Publishes next term's Badge 7 classes, with two weeks of priority for their current students. */
export async function seedNextTerm(seeder: Seeder, { classes }: Timetable): Promise<void> {
  seeder.setClockDaysAgo(1);
  const term = await seeder.staff.put<StaffTerm>('/terms/next', {
    name: getTermName(seeder.getMonday(START_WEEK_OFFSET + WEEK_COUNT / 2)),
    startDate: seeder.getMonday(START_WEEK_OFFSET),
    endDate: addCalendarDays(seeder.getMonday(START_WEEK_OFFSET + WEEK_COUNT), -1),
    priorityEndsAt: getInstant(seeder.getDate(14), '20:00', seeder.centre.timezone),
  });
  for (const current of [classes.badge7Wednesday, classes.badge7Friday]) {
    await seeder.staff.put(`/classes/${current.externalId}-next`, { ...current, termId: term.id });
  }
}
