import { max } from 'date-fns';
import { and, lt } from 'drizzle-orm';
import type { Database } from '../../models/database.js';
import { groupBy } from '../../models/groupBy.js';
import { isAnyOf } from '../../models/sqlFragments.js';
import { attendances } from '../../models/tables/enrolments.js';
import { classOfferings, sessions } from '../../models/tables/timetable.js';
import { getDayEnd } from '../../rules/calendar.js';
import { findScheduleConflict } from '../../rules/scheduleConflicts.js';
import { isUpcomingSession } from '../booking/classQueries.js';
import { listSessionOccupancy } from '../capacity/occupancy.js';
import { selectBookedSessions } from '../capacity/scheduleConflicts.js';
import type { CreditRow } from './creditRows.js';

const getWindowEnd = ({ credit, timezone }: CreditRow) => getDayEnd(credit.expiresOn, timezone);

/**
 * Runs two statements, however many `rows` there are. The returned function lists the sessions on
 * which one of those credits can be spent. `rows` must not be empty.
 */
export async function createOpenSessionFinder(db: Database, rows: CreditRow[], now: Date) {
  const levelIds = rows.map(({ level }) => level.id);
  const studentIds = rows.map(({ student }) => student.id);
  const isCandidate = and(
    isAnyOf(classOfferings.levelId, levelIds),
    isUpcomingSession(now),
    lt(sessions.startsAt, max(rows.map(getWindowEnd))),
  );
  const candidates = await listSessionOccupancy(db, isCandidate, now);
  const candidatesByLevelId = groupBy(
    candidates.filter(({ makeupSpotCount }) => makeupSpotCount > 0),
    ({ classOffering }) => classOffering.levelId,
  );
  const bookedSessionsByStudentId = groupBy(
    await selectBookedSessions(db, isAnyOf(attendances.studentId, studentIds), now),
    ({ studentId }) => studentId,
  );

  return (row: CreditRow) => {
    const windowEnd = getWindowEnd(row);
    const bookedSessions = bookedSessionsByStudentId.get(row.student.id) ?? [];
    return (candidatesByLevelId.get(row.level.id) ?? []).filter(
      (candidate) =>
        candidate.session.startsAt < windowEnd &&
        !findScheduleConflict(bookedSessions, [candidate]),
    );
  };
}

export async function listOpenSessions(db: Database, row: CreditRow, now: Date) {
  const findOpenSessions = await createOpenSessionFinder(db, [row], now);
  return findOpenSessions(row);
}
