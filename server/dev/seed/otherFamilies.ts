import { markPastAttendance } from './attendance.js';
import { bookTerm, raiseInvoice } from './billing.js';
import type { Seeder } from './createSeeder.js';
import { addStudent, registerHolder, registerUnconfirmedHolder } from './members.js';
import { setLevel } from './progress.js';
import { ENROLMENT_DAYS_AGO, type Timetable } from './publishTimetable.js';

export async function seedOverdueFamily(seeder: Seeder, timetable: Timetable): Promise<void> {
  seeder.setClockDaysAgo(ENROLMENT_DAYS_AGO);
  const holder = await registerHolder(seeder, 'Tom', 'Okafor');
  const zara = await addStudent(seeder, holder, { firstName: 'Zara', age: 8 });
  await addStudent(seeder, holder, { firstName: 'Kofi', age: 5 });
  await setLevel(seeder, zara, timetable.getLevel('swimming', 'Stage 3'), 1);
  await bookTerm(timetable, zara, 'stage3Monday');
  await markPastAttendance(seeder, holder);

  seeder.setClockDaysAgo(20);
  await raiseInvoice(seeder, holder, {
    description: 'Holiday swim camp',
    amount: '45.00',
    dueOn: seeder.getDate(-6),
  });
}

export async function seedNewFamily(seeder: Seeder): Promise<void> {
  seeder.setClockMinutesAgo(10);
  await registerUnconfirmedHolder(seeder, 'Nadia', 'Rahman');
}

/** Fills Stage 3 on Fridays, and leaves one spot on Thursdays. */
export async function seedClassmates(seeder: Seeder, timetable: Timetable): Promise<void> {
  seeder.setClockDaysAgo(ENROLMENT_DAYS_AGO);
  const holder = await registerHolder(seeder, 'Grace', 'Whitlock');
  for (const [index, firstName] of ['Oscar', 'Ivy', 'Noah', 'Elsie'].entries()) {
    const student = await addStudent(seeder, holder, { firstName, age: 7 + index });
    await setLevel(seeder, student, timetable.getLevel('swimming', 'Stage 3'));
    await bookTerm(timetable, student, 'stage3Friday');
    if (index > 0) {
      await bookTerm(timetable, student, 'stage3Thursday');
    }
  }
}
