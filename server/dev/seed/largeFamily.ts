import { markPastAttendance } from './attendance.js';
import { bookTerm, raiseInvoice } from './billing.js';
import type { Seeder } from './createSeeder.js';
import { addStudent, registerHolder, type Student } from './members.js';
import { completeLevel, grantSeenAward, setLevel } from './progress.js';
import type { Timetable } from './publishTimetable.js';

const LAST_NAME = 'Featherstonehaugh-Montgomery de la Roche';
const AWARD_ROUND_COUNT = 15;
const NOTES_BY_AWARD_KIND = [
  ['effort', 'Stayed behind to practise at the barre.'],
  ['teamwork', 'Counted the whole group in, and kept everyone together through the finale.'],
  [
    'perseverance',
    'After a term of wobbles, three changes of shoes and more attempts than either of us could count, the pirouette finally landed, and then landed again in front of the whole class.',
  ],
  ['fun', 'A very convincing dying swan.'],
] as const;

const STUDENTS = [
  ['Alexander', 13, 'dance', 'Grade 9', 11, 'grade9Saturday'],
  ['Alexandra', 13, 'dance', 'Grade 9', 14, 'grade9Saturday'],
  ['Maximilian-Augustus', 11, 'swimming', 'Stage 5', 1, 'stage5Thursday'],
  ['Persephone', 9, 'gymnastics', 'Badge 6', 2, 'badge6Saturday'],
  ['Bartholomew', 7, 'swimming', 'Stage 2', 3, 'stage2Sunday'],
  ['Jo', 4, 'swimming', 'Stage 1', 0, 'stage1Saturday'],
] as const;

async function grantAwards(seeder: Seeder, student: Student): Promise<void> {
  const awardedBy = 'Anastasia Vasilyeva-Lindqvist';
  const awards = Array.from({ length: AWARD_ROUND_COUNT }, () => NOTES_BY_AWARD_KIND).flat();
  for (const [index, [kind, note]] of awards.entries()) {
    seeder.setClockDaysAgo(7 * (awards.length - index));
    await grantSeenAward(seeder, student, { kind, note, awardedBy });
  }
}

/** Six students, long names, 60 awards and four-figure amounts, to test layouts with. */
export async function seedLargeFamily(seeder: Seeder, timetable: Timetable): Promise<void> {
  seeder.setClockDaysAgo(450);
  const holder = await registerHolder(seeder, 'Henrietta', LAST_NAME);
  for (const [firstName, age, programKey, levelName, doneSkillCount, classKey] of STUDENTS) {
    seeder.setClockDaysAgo(10);
    const student = await addStudent(seeder, holder, { firstName, age });
    await setLevel(seeder, student, timetable.getLevel(programKey, levelName), doneSkillCount);
    await bookTerm(timetable, student, classKey);
    if (firstName === 'Alexander') {
      await grantAwards(seeder, student);
    }
    if (firstName === 'Bartholomew') {
      // He stays booked at his old level, so Home offers a class move.
      seeder.setClockDaysAgo(1);
      await completeLevel(seeder, student, timetable.getLevel(programKey, levelName));
    }
  }
  await markPastAttendance(seeder, holder);
  await raiseInvoice(seeder, holder, {
    description: 'Residential summer school, costume hire and examination entry fees',
    amount: '1234.50',
    dueOn: seeder.getDate(45),
  });
}
