import { AppError } from '../../models/AppError.js';
import { findAbsenceRefusal } from '../../rules/absences.js';
import type { MemberActor } from '../actors.js';
import type { Context } from '../context.js';
import { lockAttendance } from './attendanceRows.js';
import { getSessionDetail } from './getSessionDetail.js';
import { recordAbsences } from './recordAbsences.js';

export async function reportAbsence(
  context: Context,
  holder: MemberActor,
  { attendanceId, reason }: { attendanceId: string; reason: string | null },
) {
  await context.db.transaction(async (tx) => {
    const attendance = await lockAttendance(tx, holder.accountId, attendanceId);
    const refusal = findAbsenceRefusal(attendance);
    if (refusal) {
      throw new AppError(refusal, `Attendance ${attendanceId} no longer accepts an absence`);
    }
    const now = context.clock.now();
    await recordAbsences(tx, [attendance], { reason, policy: holder.centre, now });
  });
  return getSessionDetail(context, holder, attendanceId);
}
