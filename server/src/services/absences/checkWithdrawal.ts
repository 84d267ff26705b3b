import { eq } from 'drizzle-orm';
import { type Database, getOnlyRow } from '../../models/database.js';
import { makeupCredits } from '../../models/tables/enrolments.js';
import { sessions } from '../../models/tables/timetable.js';
import { findAbsenceRefusal, findWithdrawalRefusal } from '../../rules/absences.js';
import { listSessionOccupancy } from '../capacity/occupancy.js';
import { type CreditRow, selectCreditRows } from '../credits/creditRows.js';
import type { AttendanceRow } from './attendanceRows.js';

export async function findIssuedCredit(db: Database, attendanceId: string) {
  const [row] = await selectCreditRows(db, eq(makeupCredits.sourceAttendanceId, attendanceId));
  return row;
}

/** The error code that withdrawing this reported absence would answer, or null if it is allowed. */
export async function checkWithdrawal(
  db: Database,
  attendance: AttendanceRow,
  issuedCredit: CreditRow | undefined,
  now: Date,
) {
  const { makeupSpotCount } = getOnlyRow(
    await listSessionOccupancy(db, eq(sessions.id, attendance.sessionId), now),
  );
  const isCreditUsed = Boolean(issuedCredit?.credit.usedOnSessionId);
  return (
    findAbsenceRefusal(attendance) ??
    findWithdrawalRefusal({ startsAt: attendance.startsAt, isCreditUsed, makeupSpotCount }, now)
  );
}
