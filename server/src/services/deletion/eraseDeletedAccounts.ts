import { and, eq, isNull, lte, ne, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../models/database.js';
import { accounts } from '../../models/tables/accounts.js';
import { enrolments } from '../../models/tables/enrolments.js';
import { students } from '../../models/tables/students.js';
import { calculateDueRequestTime } from '../../rules/deletion.js';
import { cancelEnrolment } from '../booking/cancelEnrolment.js';
import { lockClasses } from '../capacity/locks.js';
import type { Context } from '../context.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { deleteUserWithoutMemberships } from './deleteUserWithoutMemberships.js';
import { eraseAccountData } from './eraseAccountData.js';

function isDueForErasure(now: Date): SQL | undefined {
  return and(
    isNull(accounts.erasedAt),
    lte(accounts.deletionRequestedAt, calculateDueRequestTime(now)),
  );
}

async function cancelAccountEnrolments(
  { clock }: Context,
  tx: Transaction,
  accountId: string,
): Promise<void> {
  const openEnrolments = await tx
    .select({ id: enrolments.id, classId: enrolments.classId })
    .from(enrolments)
    .innerJoin(students, eq(students.id, enrolments.studentId))
    .where(and(eq(students.accountId, accountId), ne(enrolments.status, 'cancelled')));
  await lockClasses(
    tx,
    openEnrolments.map(({ classId }) => classId),
  );
  for (const { id } of openEnrolments) {
    await cancelEnrolment(tx, id, clock.now());
  }
}

export async function eraseAccount(
  context: Context,
  { accountId }: { accountId: string },
): Promise<void> {
  const membershipIds = await context.db.transaction(async (tx) => {
    // Takes the account lock, and skips an account whose request was withdrawn meanwhile.
    const [account] = await tx
      .select()
      .from(accounts)
      .where(and(eq(accounts.id, accountId), isDueForErasure(context.clock.now())))
      .for('no key update');
    if (!account) {
      return [];
    }
    await cancelAccountEnrolments(context, tx, accountId);
    const revokedIds = await eraseAccountData(tx, accountId, context.clock.now());
    if (account.holderUserId) {
      await deleteUserWithoutMemberships(tx, account.holderUserId);
    }
    return revokedIds;
  });
  context.realtime.disconnectMemberships(membershipIds);
}

/** One job per account, so that a failure on one does not delay the others. */
export async function enqueueDueErasures({ db, clock }: Context): Promise<void> {
  const dueAccounts = await db
    .select({ id: accounts.id })
    .from(accounts)
    .where(isDueForErasure(clock.now()));
  for (const { id } of dueAccounts) {
    await enqueueJob(db, 'erase_account', { accountId: id }, { jobKey: `erase_account:${id}` });
  }
}
