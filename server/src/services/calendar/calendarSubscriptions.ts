import { createHmac, randomUUID } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import type { Transaction } from '../../models/database.js';
import type { CalendarSubscription } from '../../models/schemas/calendar.js';
import { memberships } from '../../models/tables/accounts.js';
import { calendarSubscriptions } from '../../models/tables/calendarSubscriptions.js';
import { authSessions } from '../../models/tables/users.js';
import type { MemberActor } from '../actors.js';
import { hashSecretToken } from '../auth/secretTokens.js';
import type { Context } from '../context.js';

function deriveToken({ config }: Context, tokenSeed: string): string {
  return createHmac('sha256', config.ACCESS_TOKEN_SECRET)
    .update(`calendar:${tokenSeed}`)
    .digest('base64url');
}

/** Makes a concurrent revocation or password reset wait, so that it deletes the new row too. */
async function lockMemberAccess(tx: Transaction, { membershipId, authSessionId }: MemberActor) {
  const [row] = await tx
    .select({ id: memberships.id })
    .from(memberships)
    .innerJoin(authSessions, eq(authSessions.userId, memberships.userId))
    .where(
      and(
        eq(memberships.id, membershipId),
        eq(authSessions.id, authSessionId),
        isNull(authSessions.revokedAt),
      ),
    )
    .for('share');
  if (!row) {
    throw new AppError('unauthenticated', `Access to membership ${membershipId} has ended`);
  }
}

export async function getCalendarSubscription(
  context: Context,
  { membershipId }: MemberActor,
): Promise<CalendarSubscription> {
  const [row] = await context.db
    .select()
    .from(calendarSubscriptions)
    .where(eq(calendarSubscriptions.membershipId, membershipId));
  if (!row) {
    return { isEnabled: false, url: null };
  }
  const token = deriveToken(context, row.tokenSeed);
  const url = `${context.config.PUBLIC_URL}/v1/calendars/${token}/lessons.ics`;
  return { isEnabled: true, url: hashSecretToken(token) === row.tokenHash ? url : null };
}

export async function issueCalendarToken(
  context: Context,
  member: MemberActor,
  { shouldReplace }: { shouldReplace: boolean },
): Promise<CalendarSubscription> {
  const tokenSeed = randomUUID();
  const tokenFields = { tokenSeed, tokenHash: hashSecretToken(deriveToken(context, tokenSeed)) };
  await context.db.transaction(async (tx) => {
    await lockMemberAccess(tx, member);
    const insert = tx
      .insert(calendarSubscriptions)
      .values({ membershipId: member.membershipId, ...tokenFields });
    await (shouldReplace
      ? insert.onConflictDoUpdate({ target: calendarSubscriptions.membershipId, set: tokenFields })
      : insert.onConflictDoNothing());
  });
  return getCalendarSubscription(context, member);
}

export async function deleteCalendarSubscription({ db }: Context, { membershipId }: MemberActor) {
  await db
    .delete(calendarSubscriptions)
    .where(eq(calendarSubscriptions.membershipId, membershipId));
}
