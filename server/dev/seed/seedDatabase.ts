import type { Stack } from '../startStack.js';
import { seedAnnouncements } from './announcements.js';
import { seedAwayFamily } from './awayFamily.js';
import { otherCentres, riverside } from './centres.js';
import { seedClarkeFamily } from './clarkeFamily.js';
import { createSeeder } from './createSeeder.js';
import { seedLargeFamily } from './largeFamily.js';
import { seedNextTerm } from './nextTerm.js';
import { seedClassmates, seedNewFamily, seedOverdueFamily } from './otherFamilies.js';
import { publishTimetable } from './publishTimetable.js';
import { seedWaitingFamily } from './waitingLists.js';

/** Moves the stack's clock to make history, and leaves it frozen at the time that it had. */
export async function seedDatabase(stack: Stack): Promise<void> {
  const now = stack.clock.now();
  for (const centre of otherCentres) {
    await publishTimetable(await createSeeder(stack, centre, now));
  }

  const seeder = await createSeeder(stack, riverside, now);
  const timetable = await publishTimetable(seeder);
  await seedClarkeFamily(seeder, timetable);
  await seedOverdueFamily(seeder, timetable);
  await seedLargeFamily(seeder, timetable);
  await seedClassmates(seeder, timetable);
  await seedWaitingFamily(seeder, timetable);
  await seedAwayFamily(seeder, timetable);
  await seedAnnouncements(seeder, timetable);
  await seedNextTerm(seeder, timetable);
  await seedNewFamily(seeder);
  stack.clock.freezeAt(now);
}
