import type { Seeder } from './createSeeder.js';
import type { Timetable } from './publishTimetable.js';

export async function seedAnnouncements(seeder: Seeder, timetable: Timetable): Promise<void> {
  seeder.setClockDaysAgo(16);
  await seeder.staff.put('/announcements/swim-hats', {
    programId: timetable.programs.swimming.id,
    title: 'Swimming hats in every lesson',
    body: 'Every swimmer now needs a hat, to keep the pool’s filters clear. Reception has spares.',
  });
  seeder.setClockDaysAgo(1, '15:10');
  await seeder.staff.put('/announcements/pyjama-week', {
    classId: timetable.classes.stage3Tuesday.id,
    title: 'Bring pyjamas next week',
    body: 'It’s water safety week, so we’ll practise floating in clothes.\n\nPlease pack an old pair of pyjamas to wear over swimwear, and a bag to take them home in.',
  });
}
