import { eq } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import { attendances } from '../../models/tables/enrolments.js';
import type { MemberActor } from '../actors.js';
import type { Context } from '../context.js';
import { voidUnusedCredits } from '../credits/creditWrites.js';
import { lockAttendance } from './attendanceRows.js';
import { checkWithdrawal, findIssuedCredit } from './checkWithdrawal.js';
import { getSessionDetail } from './getSessionDetail.js';

export async function withdrawAbsence(context: Context, holder: MemberActor, attendanceId: string) {
  await context.db.transaction(async (tx) => {
    const attendance = await lockAttendance(tx, holder.accountId, attendanceId);
    if (attendance.state !== 'absent_notified') {
      return;
    }
    const now = context.clock.now();
    const issuedCredit = await findIssuedCredit(tx, attendanceId);
    const refusal = await checkWithdrawal(tx, attendance, issuedCredit, now);
    if (refusal) {
      throw new AppError(refusal, `The absence of attendance ${attendanceId} cannot be withdrawn`);
    }

    const state = attendance.spentCreditExpiresOn ? 'makeup' : 'booked';
    await tx
      .update(attendances)
      .set({ state, reason: null, updatedAt: now })
      .where(eq(attendances.id, attendanceId));
    await voidUnusedCredits(tx, [attendanceId], now);
  });
  return getSessionDetail(context, holder, attendanceId);
}
