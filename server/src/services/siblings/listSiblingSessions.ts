import { subDays } from 'date-fns';
import { and, eq, gt, isNull, ne } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../models/database.js';
import { attendances, enrolments } from '../../models/tables/enrolments.js';
import { students } from '../../models/tables/students.js';
import { classOfferings, sessions } from '../../models/tables/timetable.js';
import type { SiblingSessions } from '../../rules/siblingHints.js';
import { isConfirmedAttendance } from '../schedule/scheduleEntries.js';

const siblings = alias(students, 'siblings');

/** The sessions at which the account's other students are expected, for `findSiblingHint`. */
export async function listSiblingSessions(
  db: Database,
  studentId: string,
  now: Date,
): Promise<SiblingSessions[]> {
  const rows = await db
    .select({
      sibling: { id: siblings.id, firstName: siblings.firstName },
      session: { id: sessions.id, startsAt: sessions.startsAt },
      classOffering: { durationMin: classOfferings.durationMin },
    })
    .from(students)
    .innerJoin(
      siblings,
      and(eq(siblings.accountId, students.accountId), ne(siblings.id, students.id)),
    )
    .innerJoin(attendances, eq(attendances.studentId, siblings.id))
    .innerJoin(sessions, eq(sessions.id, attendances.sessionId))
    .innerJoin(classOfferings, eq(classOfferings.id, sessions.classId))
    .leftJoin(enrolments, eq(enrolments.id, attendances.enrolmentId))
    .where(
      and(
        eq(students.id, studentId),
        isConfirmedAttendance(),
        ne(attendances.state, 'absent_notified'),
        isNull(sessions.cancelledAt),
        gt(sessions.startsAt, subDays(now, 1)),
      ),
    )
    .orderBy(siblings.createdAt, siblings.id);

  const siblingsById = new Map<string, SiblingSessions>();
  for (const { sibling, ...timedSession } of rows) {
    const entry = siblingsById.get(sibling.id) ?? { firstName: sibling.firstName, sessions: [] };
    entry.sessions.push(timedSession);
    siblingsById.set(sibling.id, entry);
  }
  return [...siblingsById.values()];
}
