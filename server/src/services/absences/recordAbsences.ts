import { inArray } from 'drizzle-orm';
import type { Transaction } from '../../models/database.js';
import { attendances } from '../../models/tables/enrolments.js';
import {
  type AbsencePolicy,
  calculateEarnedCreditExpiry,
  canReportAbsence,
} from '../../rules/absences.js';
import { issueCredits } from '../credits/creditWrites.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import type { AttendanceRow } from './attendanceRows.js';

interface AbsenceReport {
  reason: string | null;
  policy: AbsencePolicy;
  now: Date;
}

/**
 * Records an absence for each of `rows` that can take one, and issues the credits that they earn.
 * `rows` must come from `lockAttendances` in the same transaction.
 */
export async function recordAbsences(
  tx: Transaction,
  rows: AttendanceRow[],
  { reason, policy, now }: AbsenceReport,
): Promise<void> {
  const reportableRows = rows.filter(canReportAbsence);
  const attendanceIds = reportableRows.map((row) => row.attendanceId);
  await tx
    .update(attendances)
    .set({ state: 'absent_notified', reason, updatedAt: now })
    .where(inArray(attendances.id, attendanceIds));

  const creditSources = reportableRows.flatMap((row) => {
    const expiresOn = calculateEarnedCreditExpiry(row, policy, now);
    return expiresOn ? [{ ...row, expiresOn }] : [];
  });
  await issueCredits(tx, creditSources, now);

  const pathwayIds = [...new Set(reportableRows.map((row) => row.pathwayId))];
  await enqueueJob(tx, 'check_spot_alerts', { pathwayIds });
}
