import { addMinutes, min, subDays } from 'date-fns';
import type { SessionDetail } from '../../src/models/schemas/absences.js';
import type { ScheduleEntry } from '../../src/models/schemas/schedule.js';
import type { StaffSession } from '../../src/models/schemas/timetable.js';
import type { Seeder } from './createSeeder.js';
import type { Member, Student } from './members.js';
import { ENROLMENT_DAYS_AGO, getRequired } from './publishTimetable.js';

/** Reports the absence in time to earn a credit, and returns that credit. */
export async function reportAbsence(
  seeder: Seeder,
  student: Student,
  session: StaffSession,
  reason: string,
) {
  const { api } = student.holder;
  seeder.stack.clock.freezeAt(subDays(min([session.startsAt, seeder.now]), 2));
  const date = session.plannedDate;
  const entries = await api.get<ScheduleEntry[]>(`/schedule?from=${date}&to=${date}`);
  const { attendanceId } = getRequired(
    entries.find((entry) => entry.sessionId === session.id && entry.student.id === student.id),
    `booking in session ${session.id}`,
  );
  const { credit } = await api.put<SessionDetail>(`/attendances/${attendanceId}/absence`, {
    reason,
  });
  return getRequired(credit, `credit for attendance ${attendanceId}`);
}

/** Marks the family as having attended each finished session that it was expected at. */
export async function markPastAttendance(seeder: Seeder, holder: Member): Promise<void> {
  seeder.setClockMinutesAgo(0);
  const range = `from=${seeder.getDate(-ENROLMENT_DAYS_AGO)}&to=${seeder.getDate(0)}`;
  const entries = await holder.api.get<ScheduleEntry[]>(`/schedule?${range}`);
  const attendedEntries = entries.filter(
    ({ state, startsAt, durationMin }) =>
      state === 'booked' && addMinutes(startsAt, durationMin) < seeder.now,
  );
  for (const { sessionId, student } of attendedEntries) {
    const marks = [{ studentId: student.id, state: 'attended' }];
    await seeder.staff.put(`/sessions/${sessionId}/attendance`, { marks });
  }
}
