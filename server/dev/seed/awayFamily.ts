import { subDays } from 'date-fns';
import type { AwaySession } from '../../src/models/schemas/awayPeriods.js';
import type { Credit } from '../../src/models/schemas/credits.js';
import { markPastAttendance } from './attendance.js';
import { bookTerm } from './billing.js';
import type { Seeder } from './createSeeder.js';
import { addStudent, registerHolder, type Student } from './members.js';
import { setLevel } from './progress.js';
import { ENROLMENT_DAYS_AGO, getRequired, type Timetable } from './publishTimetable.js';

async function reportPastAwayPeriod(seeder: Seeder, { id, holder }: Student) {
  seeder.stack.clock.freezeAt(subDays(seeder.now, 35));
  const period = { studentIds: [id], from: seeder.getDate(-28), to: seeder.getDate(-15) };
  const preview = await holder.api.post<AwaySession[]>('/absences/preview', period);
  await holder.api.post('/absences', {
    reason: 'Visiting family in Prague',
    sessions: preview.map(({ attendanceId }) => ({ attendanceId, earnsCredit: true })),
  });
}

/** Eli's two credits have no option, because Ada fills the other class. Her absence frees a spot. */
export async function seedAwayFamily(seeder: Seeder, timetable: Timetable): Promise<void> {
  seeder.setClockDaysAgo(ENROLMENT_DAYS_AGO);
  const holder = await registerHolder(seeder, 'Hana', 'Novak');
  const eli = await addStudent(seeder, holder, { firstName: 'Eli', age: 11 });
  const ada = await addStudent(seeder, holder, { firstName: 'Ada', age: 11 });
  for (const student of [eli, ada]) {
    await setLevel(seeder, student, timetable.getLevel('swimming', 'Stage 5'));
  }
  await bookTerm(timetable, eli, 'stage5Thursday');
  await bookTerm(timetable, ada, 'stage5Monday');
  await reportPastAwayPeriod(seeder, eli);
  await markPastAttendance(seeder, holder);

  const credits = await holder.api.get<Credit[]>('/credits');
  await holder.api.put(`/credits/${getRequired(credits.at(-1), 'credit for Eli').id}/spot-alert`);
}
