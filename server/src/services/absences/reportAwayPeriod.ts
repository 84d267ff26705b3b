import { and, inArray, isNull } from 'drizzle-orm';
import { AppError, createNotFoundError } from '../../models/AppError.js';
import type { AwayReport } from '../../models/schemas/awayPeriods.js';
import { attendances, makeupCredits } from '../../models/tables/enrolments.js';
import {
  type AbsencePolicy,
  calculateEarnedCreditExpiry,
  canReportAbsence,
} from '../../rules/absences.js';
import type { MemberActor } from '../actors.js';
import type { Context } from '../context.js';
import { type AttendanceRow, lockAttendances } from './attendanceRows.js';
import { recordAbsences } from './recordAbsences.js';

/** An absence that is already reported passes, so that a retry succeeds. */
function assertPreviewCurrent(
  rows: AttendanceRow[],
  previewedSessions: AwayReport['sessions'],
  policy: AbsencePolicy,
  now: Date,
): void {
  const rowsById = new Map(rows.map((row) => [row.attendanceId, row]));
  for (const { attendanceId, earnsCredit } of previewedSessions) {
    const row = rowsById.get(attendanceId);
    if (!row) {
      throw createNotFoundError('Attendance', attendanceId);
    }
    const hasSameOutcome =
      canReportAbsence(row) &&
      earnsCredit === Boolean(calculateEarnedCreditExpiry(row, policy, now));
    if (row.state !== 'absent_notified' && !hasSameOutcome) {
      throw new AppError(
        'absence_preview_changed',
        `Attendance ${attendanceId} no longer accepts an absence with earnsCredit ${earnsCredit}`,
      );
    }
  }
}

/** Reports every session or none. */
export function reportAwayPeriod(
  { db, clock }: Context,
  { accountId, centre }: MemberActor,
  { sessions, reason }: AwayReport,
) {
  const attendanceIds = sessions.map(({ attendanceId }) => attendanceId);
  return db.transaction(async (tx) => {
    const rows = await lockAttendances(tx, accountId, inArray(attendances.id, attendanceIds));
    const now = clock.now();
    assertPreviewCurrent(rows, sessions, centre, now);
    await recordAbsences(tx, rows, { reason, policy: centre, now });
    const creditCount = await tx.$count(
      makeupCredits,
      and(inArray(makeupCredits.sourceAttendanceId, attendanceIds), isNull(makeupCredits.voidedAt)),
    );
    return { absenceCount: rows.length, creditCount };
  });
}
