import { and, eq, gte, inArray, isNotNull, isNull } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import { makeupCredits } from '../../models/tables/enrolments.js';
import { getCreditStatus } from '../../rules/absences.js';
import { addCalendarDays, getLocalDate } from '../../rules/calendar.js';
import type { MemberActor } from '../actors.js';
import type { Context } from '../context.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { type CreditRow, getAccountCreditRow, selectCreditRows } from './creditRows.js';
import { createOpenSessionFinder } from './openSessions.js';

export async function setSpotAlert(
  { db, clock }: Context,
  holder: MemberActor,
  { creditId, isEnabled }: { creditId: string; isEnabled: boolean },
): Promise<void> {
  const { credit } = await getAccountCreditRow(db, holder, creditId);
  const status = getCreditStatus(credit, getLocalDate(clock.now(), holder.centre.timezone));
  if (isEnabled && status !== 'available') {
    throw new AppError(`credit_${status}`, `Credit ${creditId} has status ${status}`);
  }
  await db
    .update(makeupCredits)
    .set({ spotAlertRequestedAt: isEnabled ? clock.now() : null })
    .where(eq(makeupCredits.id, creditId));
}

const hasSpotAlert = and(
  isNotNull(makeupCredits.spotAlertRequestedAt),
  isNull(makeupCredits.usedOnSessionId),
);

/** Clearing the alert claims it, so that concurrent jobs notify once. */
function triggerSpotAlert(context: Context, { credit }: CreditRow, sessionId: string, now: Date) {
  return context.db.transaction(async (tx) => {
    const [claimedCredit] = await tx
      .update(makeupCredits)
      .set({ spotAlertRequestedAt: null })
      .where(and(eq(makeupCredits.id, credit.id), hasSpotAlert))
      .returning({ creditId: makeupCredits.id, studentId: makeupCredits.studentId });
    if (claimedCredit) {
      const payload = { ...claimedCredit, sessionId, foundAt: now.toISOString() };
      await enqueueNotification(context, tx, 'makeup_spot_opened', payload);
    }
  });
}

/** Triggers the alert of each credit that has an option. Without `pathwayIds` it checks them all. */
export async function checkSpotAlerts(
  context: Context,
  { pathwayIds }: { pathwayIds?: string[] } = {},
): Promise<void> {
  const now = context.clock.now();
  const earliestLocalDate = addCalendarDays(getLocalDate(now, 'UTC'), -1);
  const rows = await selectCreditRows(
    context.db,
    and(
      hasSpotAlert,
      gte(makeupCredits.expiresOn, earliestLocalDate),
      pathwayIds && inArray(makeupCredits.pathwayId, pathwayIds),
    ),
  ).orderBy(makeupCredits.spotAlertRequestedAt);

  if (rows.length === 0) {
    return;
  }
  const findOpenSessions = await createOpenSessionFinder(context.db, rows, now);
  for (const row of rows) {
    const [firstOption] = findOpenSessions(row);
    if (firstOption) {
      await triggerSpotAlert(context, row, firstOption.session.id, now);
    }
  }
}
