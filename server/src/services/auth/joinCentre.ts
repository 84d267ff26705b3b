import { eq } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import type { Transaction } from '../../models/database.js';
import type { Profile } from '../../models/schemas/auth.js';
import { accounts, memberships } from '../../models/tables/accounts.js';
import { centres } from '../../models/tables/centres.js';
import type { UserActor } from '../actors.js';
import type { Context } from '../context.js';
import { getProfile } from './getProfile.js';

/** Changes nothing when the user already holds an account at the centre. */
export async function createHolderAccount(
  tx: Transaction,
  userId: string,
  centreId: string,
  now: Date,
): Promise<void> {
  if ((await tx.$count(centres, eq(centres.id, centreId))) === 0) {
    throw createNotFoundError('Centre', centreId);
  }
  const [account] = await tx
    .insert(accounts)
    .values({ centreId, holderUserId: userId, createdAt: now })
    .onConflictDoNothing({ target: [accounts.holderUserId, accounts.centreId] })
    .returning();
  if (account) {
    await tx.insert(memberships).values({
      userId,
      centreId,
      accountId: account.id,
      role: 'holder',
      status: 'active',
      createdAt: now,
    });
  }
}

export function joinCentre(
  { db, clock }: Context,
  actor: UserActor,
  centreId: string,
): Promise<Profile> {
  return db.transaction(async (tx) => {
    await createHolderAccount(tx, actor.userId, centreId, clock.now());
    return getProfile(tx, actor.userId);
  });
}
