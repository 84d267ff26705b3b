import type { Stack } from '../startStack.js';
import { otherCentres, riverside } from './centres.js';
import { createSeeder } from './createSeeder.js';
import { addStudent, registerHolder, setLevel } from './members.js';
import { publishTimetable } from './publishTimetable.js';

/** Moves the stack's clock to make history, and leaves it frozen at the time that it had. */
export async function seedDatabase(stack: Stack): Promise<void> {
  const now = stack.clock.now();
  for (const centre of otherCentres) {
    await publishTimetable(await createSeeder(stack, centre, now));
  }

  const seeder = await createSeeder(stack, riverside, now);
  const { getLevel } = await publishTimetable(seeder);
  const anna = await registerHolder(seeder, 'Anna', 'Clarke');
  const mia = await addStudent(seeder, anna, { firstName: 'Mia', age: 9 });
  const leo = await addStudent(seeder, anna, { firstName: 'Leo', age: 6 });
  const self = await addStudent(seeder, anna, { firstName: 'Anna', age: 38 });
  await setLevel(seeder, mia, getLevel('swimming', 'Stage 3'));
  await setLevel(seeder, leo, getLevel('swimming', 'Stage 1'));
  await setLevel(seeder, leo, getLevel('gymnastics', 'Badge 7'));
  await setLevel(seeder, self, getLevel('adultSwim', 'Improver'));

  const tom = await registerHolder(seeder, 'Tom', 'Okafor');
  const zara = await addStudent(seeder, tom, { firstName: 'Zara', age: 8 });
  await setLevel(seeder, zara, getLevel('swimming', 'Stage 3'));

  const henrietta = await registerHolder(
    seeder,
    'Henrietta',
    'Featherstonehaugh-Cholmondeley-Warburton',
  );
  for (const firstName of [
    'Alexander',
    'Alexandra',
    'Maximilian',
    'Persephone',
    'Bartholomew',
    'Jo',
  ]) {
    const student = await addStudent(seeder, henrietta, { firstName, age: 12 });
    await setLevel(seeder, student, getLevel('dance', 'Grade 9'));
  }

  await registerHolder(seeder, 'Nadia', 'Rahman');
  stack.clock.freezeAt(now);
}
