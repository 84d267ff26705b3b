import type { MakeupOptions } from '../../models/schemas/credits.js';
import { getLocalDate } from '../../rules/calendar.js';
import { findSiblingHint } from '../../rules/siblingHints.js';
import type { MemberActor } from '../actors.js';
import { getAccountBalance, getOverdueAmount } from '../billing/accountBalance.js';
import type { Context } from '../context.js';
import { listSiblingSessions } from '../siblings/listSiblingSessions.js';
import { getAccountCreditRow, toCredit } from './creditRows.js';
import { listOpenSessions } from './openSessions.js';

export async function listMakeupOptions(
  { db, clock }: Context,
  holder: MemberActor,
  creditId: string,
): Promise<MakeupOptions> {
  const now = clock.now();
  const { timezone } = holder.centre;
  const row = await getAccountCreditRow(db, holder, creditId);
  const credit = toCredit(row, getLocalDate(now, timezone));
  const balance = await getAccountBalance(db, holder, now);
  const openSessions = credit.status === 'available' ? await listOpenSessions(db, row, now) : [];
  const siblings = await listSiblingSessions(db, row.student.id, now);

  return {
    credit,
    overdueAmount: getOverdueAmount(balance),
    options: openSessions.map(({ session, classOffering, makeupSpotCount }) => ({
      sessionId: session.id,
      startsAt: session.startsAt.toISOString(),
      durationMin: classOffering.durationMin,
      venue: session.venueOverride ?? classOffering.venue,
      instructor: session.instructorOverride ?? classOffering.instructor,
      makeupSpotCount,
      siblingHint: findSiblingHint(siblings, [{ session, classOffering }]),
    })),
  };
}
