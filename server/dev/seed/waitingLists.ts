import { advanceWaitingLists } from '../../src/services/waitingLists/advanceWaitingLists.js';
import type { Seeder } from './createSeeder.js';
import { addStudent, registerHolder, type Student } from './members.js';
import { setLevel } from './progress.js';
import type { Timetable } from './publishTimetable.js';
import { bookTerm } from './billing.js';
import type { ClassKey } from './classes.js';

function joinWaitingList({ classes }: Timetable, { id, holder }: Student, classKey: ClassKey) {
  return holder.api.post('/waiting-list-entries', { studentId: id, classId: classes[classKey].id });
}

/** Ruby waits for Stage 3 on Fridays, and Theo has an offer for Stage 4. Needs `seedClassmates`. */
export async function seedWaitingFamily(seeder: Seeder, timetable: Timetable): Promise<void> {
  seeder.setClockDaysAgo(3);
  const holder = await registerHolder(seeder, 'Helen', 'Marsh');
  const ruby = await addStudent(seeder, holder, { firstName: 'Ruby', age: 8 });
  const theo = await addStudent(seeder, holder, { firstName: 'Theo', age: 10 });
  const occupant = await addStudent(seeder, await registerHolder(seeder, 'Owen', 'Pryce'), {
    firstName: 'Carys',
    age: 10,
  });
  await setLevel(seeder, ruby, timetable.getLevel('swimming', 'Stage 3'));
  await setLevel(seeder, theo, timetable.getLevel('swimming', 'Stage 4'));
  await setLevel(seeder, occupant, timetable.getLevel('swimming', 'Stage 4'));

  const stage4 = timetable.classes.stage4Tuesday;
  const setCapacity = (capacity: number) =>
    seeder.staff.put(`/classes/${stage4.externalId}`, { ...stage4, capacity });
  await setCapacity(1);
  await bookTerm(timetable, occupant, 'stage4Tuesday');
  await joinWaitingList(timetable, ruby, 'stage3Friday');
  await joinWaitingList(timetable, theo, 'stage4Tuesday');

  seeder.setClockMinutesAgo(120);
  await setCapacity(stage4.capacity);
  await advanceWaitingLists(seeder.stack.context);
}
