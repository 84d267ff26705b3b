import { and, eq, gte, isNull, ne } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import { getOnlyRow, type Transaction } from '../../models/database.js';
import { attendances, makeupCredits } from '../../models/tables/enrolments.js';
import { sessions } from '../../models/tables/timetable.js';
import { getLocalDate } from '../../rules/calendar.js';
import { lockCentreSession } from '../absences/lockCentreSession.js';
import type { MemberActor } from '../actors.js';
import { assertNotOverdue } from '../billing/accountBalance.js';
import { lockAccount } from '../capacity/locks.js';
import { listSessionOccupancy, type SessionOccupancy } from '../capacity/occupancy.js';
import { releaseExpiredReservations } from '../capacity/reservations.js';
import { assertNoScheduleConflict, listBookedSessions } from '../capacity/scheduleConflicts.js';
import type { Context } from '../context.js';
import { type CreditRow, getAccountCreditRow, selectCreditRows, toCredit } from './creditRows.js';

/** The credit of a make-up that the student already has in the session, which marks a retry. */
async function findSpentCreditId(tx: Transaction, studentId: string, sessionId: string) {
  const [attendance] = await tx
    .select({ creditId: attendances.makeupCreditId })
    .from(attendances)
    .where(
      and(
        eq(attendances.studentId, studentId),
        eq(attendances.sessionId, sessionId),
        ne(attendances.state, 'absent_notified'),
        isNull(attendances.removedAt),
      ),
    );
  return attendance?.creditId;
}

function assertCreditCovers({ credit }: CreditRow, sessionDate: string): void {
  if (credit.usedOnSessionId) {
    throw new AppError('credit_used', `Credit ${credit.id} is already used`);
  }
  if (credit.expiresOn < sessionDate) {
    throw new AppError('credit_expired', `Credit ${credit.id} is valid until ${credit.expiresOn}`);
  }
}

function assertSessionOpen(occupancy: SessionOccupancy, levelId: string, now: Date): void {
  const { session, classOffering } = occupancy;
  if (session.cancelledAt) {
    throw new AppError('session_cancelled', `Session ${session.id} is cancelled`);
  }
  if (session.startsAt <= now) {
    throw new AppError('session_started', `Session ${session.id} has started`);
  }
  if (classOffering.levelId !== levelId) {
    throw new AppError('level_mismatch', `Session ${session.id} is not at level ${levelId}`);
  }
}

function assertMakeupSpot({ session, makeupSpotCount }: SessionOccupancy): void {
  if (makeupSpotCount === 0) {
    throw new AppError('class_full', `Session ${session.id} has makeupSpotCount 0`);
  }
}

/** Of the student's credits that cover `sessionDate`, the first to expire. A tie goes to `credit`. */
async function chooseCreditId(tx: Transaction, { credit }: CreditRow, sessionDate: string) {
  const [earliest] = await selectCreditRows(
    tx,
    and(
      eq(makeupCredits.studentId, credit.studentId),
      eq(makeupCredits.pathwayId, credit.pathwayId),
      isNull(makeupCredits.usedOnSessionId),
      gte(makeupCredits.expiresOn, sessionDate),
    ),
  )
    .orderBy(makeupCredits.expiresOn, makeupCredits.createdAt)
    .limit(1);
  return earliest && earliest.credit.expiresOn < credit.expiresOn ? earliest.credit.id : credit.id;
}

async function spendCredit(tx: Transaction, creditId: string, sessionId: string, now: Date) {
  // Staff who mark attendance void credits without the account lock, so this re-checks voidedAt.
  const [credit] = await tx
    .update(makeupCredits)
    .set({ usedOnSessionId: sessionId })
    .where(and(eq(makeupCredits.id, creditId), isNull(makeupCredits.voidedAt)))
    .returning();
  if (!credit) {
    throw new AppError('credit_used', `Credit ${creditId} was voided`);
  }
  await tx.insert(attendances).values({
    sessionId,
    studentId: credit.studentId,
    makeupCreditId: creditId,
    state: 'makeup',
    updatedAt: now,
  });
}

/** Returns the credit that was spent, which can expire earlier than the requested one. */
export function bookMakeup(
  { db, clock }: Context,
  holder: MemberActor,
  { creditId, sessionId }: { creditId: string; sessionId: string },
) {
  const { timezone } = holder.centre;
  return db.transaction(async (tx) => {
    await lockAccount(tx, holder.accountId);
    const requested = await getAccountCreditRow(tx, holder, creditId);
    const session = await lockCentreSession(tx, holder.centre.id, sessionId);
    const now = clock.now();

    let spentCreditId = await findSpentCreditId(tx, requested.student.id, sessionId);
    if (!spentCreditId) {
      const sessionDate = getLocalDate(session.startsAt, timezone);
      const occupancy = getOnlyRow(await listSessionOccupancy(tx, eq(sessions.id, sessionId), now));
      assertCreditCovers(requested, sessionDate);
      assertSessionOpen(occupancy, requested.level.id, now);
      await assertNotOverdue(tx, holder, now);
      await releaseExpiredReservations(tx, requested.student.id, now);
      assertNoScheduleConflict(await listBookedSessions(tx, requested.student.id, now), [
        occupancy,
      ]);
      assertMakeupSpot(occupancy);
      spentCreditId = await chooseCreditId(tx, requested, sessionDate);
      await spendCredit(tx, spentCreditId, sessionId, now);
    }
    const spent = await getAccountCreditRow(tx, holder, spentCreditId);
    return toCredit(spent, getLocalDate(now, timezone));
  });
}
