import { and, eq, isNull } from 'drizzle-orm';
import { createDeletionNotice } from '../../emails/deletionEmails.js';
import { type Database, getOnlyRow, type Transaction } from '../../models/database.js';
import type { DeletionStatus } from '../../models/schemas/accounts.js';
import { accounts } from '../../models/tables/accounts.js';
import { calculateErasureTime, DELETION_WITHDRAWAL_DAYS } from '../../rules/deletion.js';
import type { MemberActor } from '../actors.js';
import { getUser } from '../auth/users.js';
import type { Context } from '../context.js';
import { enqueueJob } from '../jobs/enqueueJob.js';

export async function getDeletionStatus(db: Database, accountId: string): Promise<DeletionStatus> {
  const { deletionRequestedAt } = getOnlyRow(
    await db.select().from(accounts).where(eq(accounts.id, accountId)),
  );
  return {
    erasesAt: deletionRequestedAt && calculateErasureTime(deletionRequestedAt).toISOString(),
    withdrawalDays: DELETION_WITHDRAWAL_DAYS,
  };
}

interface DeletionRequest {
  accountId: string;
  holderEmail: string;
  centreName: string;
}

/** A repeated request keeps the first one's date and sends no second email. */
export async function recordDeletionRequest(
  tx: Transaction,
  { accountId, holderEmail, centreName }: DeletionRequest,
  now: Date,
): Promise<void> {
  const updatedRows = await tx
    .update(accounts)
    .set({ deletionRequestedAt: now })
    .where(and(eq(accounts.id, accountId), isNull(accounts.deletionRequestedAt)))
    .returning({ id: accounts.id });
  if (updatedRows.length > 0) {
    await enqueueJob(tx, 'send_email', createDeletionNotice(holderEmail, centreName));
  }
}

export function requestDeletion(
  { db, clock }: Context,
  { accountId, userId, centre }: MemberActor,
): Promise<DeletionStatus> {
  return db.transaction(async (tx) => {
    const { email } = await getUser(tx, userId);
    await recordDeletionRequest(
      tx,
      { accountId, holderEmail: email, centreName: centre.name },
      clock.now(),
    );
    return getDeletionStatus(tx, accountId);
  });
}

export async function withdrawDeletionRequest(
  { db }: Context,
  { accountId }: MemberActor,
): Promise<DeletionStatus> {
  await db
    .update(accounts)
    .set({ deletionRequestedAt: null })
    .where(and(eq(accounts.id, accountId), isNull(accounts.erasedAt)));
  return getDeletionStatus(db, accountId);
}
