import type { SessionDetail } from '../../models/schemas/absences.js';
import {
  type AbsencePolicy,
  calculateAbsenceCutoff,
  calculateEarnedCreditExpiry,
  canReportAbsence,
} from '../../rules/absences.js';
import { getLocalDate } from '../../rules/calendar.js';
import type { MemberActor } from '../actors.js';
import type { Context } from '../context.js';
import { toCredit } from '../credits/creditRows.js';
import { findMovableEnrolmentId } from '../moves/moveSource.js';
import { getScheduleEntry } from '../schedule/scheduleEntries.js';
import { type AttendanceRow, getAttendanceRow } from './attendanceRows.js';
import { checkWithdrawal, findIssuedCredit } from './checkWithdrawal.js';

const RELATIVE_FIELDS = {
  absenceOutcome: null,
  canWithdrawAbsence: false,
  movableEnrolmentId: null,
  absenceReason: null,
  credit: null,
};

function getAbsenceOutcome(attendance: AttendanceRow, policy: AbsencePolicy, now: Date) {
  if (!canReportAbsence(attendance)) {
    return null;
  }
  return {
    cutoffAt: calculateAbsenceCutoff(attendance.startsAt, policy).toISOString(),
    creditExpiresOn: calculateEarnedCreditExpiry(attendance, policy, now),
  };
}

export async function getSessionDetail(
  { db, clock }: Context,
  member: MemberActor,
  attendanceId: string,
): Promise<SessionDetail> {
  const entry = await getScheduleEntry(db, member, attendanceId);
  if (member.role === 'relative') {
    return { ...entry, ...RELATIVE_FIELDS };
  }

  const now = clock.now();
  const attendance = await getAttendanceRow(db, member.accountId, attendanceId);
  const issuedCredit = await findIssuedCredit(db, attendanceId);
  return {
    ...entry,
    absenceOutcome: getAbsenceOutcome(attendance, member.centre, now),
    canWithdrawAbsence:
      attendance.state === 'absent_notified' &&
      (await checkWithdrawal(db, attendance, issuedCredit, now)) === null,
    movableEnrolmentId: await findMovableEnrolmentId(db, attendanceId, now),
    absenceReason: attendance.reason,
    credit: issuedCredit ? toCredit(issuedCredit, getLocalDate(now, member.centre.timezone)) : null,
  };
}
