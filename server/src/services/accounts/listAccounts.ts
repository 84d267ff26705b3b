import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import type { Database } from '../../models/database.js';
import type { AccountQuery, StaffAccount } from '../../models/schemas/accounts.js';
import type { Centre } from '../../models/schemas/centres.js';
import { createPage, isAfterCursor } from '../../models/schemas/paging.js';
import { accounts, memberships } from '../../models/tables/accounts.js';
import { invitations, invitees } from '../../models/tables/invitations.js';
import { students } from '../../models/tables/students.js';
import { users } from '../../models/tables/users.js';
import { getLocalDate } from '../../rules/calendar.js';
import { toAuthId } from '../auth/users.js';
import { selectAccountBalance } from '../billing/accountBalance.js';
import type { Context } from '../context.js';

function selectAccounts(db: Database, centre: Centre, condition: SQL | undefined, now: Date) {
  return db
    .select({
      account: accounts,
      user: users,
      invitee: invitees,
      invitationExpiresAt: invitations.expiresAt,
      balance: selectAccountBalance(sql`${accounts.id}`, getLocalDate(now, centre.timezone)),
    })
    .from(accounts)
    .leftJoin(users, eq(users.id, accounts.holderUserId))
    .leftJoin(
      memberships,
      and(eq(memberships.accountId, accounts.id), eq(memberships.role, 'holder')),
    )
    .leftJoin(invitees, eq(invitees.membershipId, memberships.id))
    .leftJoin(
      invitations,
      and(eq(invitations.membershipId, memberships.id), eq(invitations.status, 'pending')),
    )
    .where(and(eq(accounts.centreId, centre.id), condition))
    .orderBy(accounts.id);
}

type AccountRow = Awaited<ReturnType<typeof selectAccounts>>[number];

function getAccountStatus(
  { account, user, invitationExpiresAt }: AccountRow,
  now: Date,
): StaffAccount['status'] {
  if (account.erasedAt) {
    return 'erased';
  }
  if (user) {
    return 'active';
  }
  if (!invitationExpiresAt) {
    return 'not_invited';
  }
  return invitationExpiresAt > now ? 'invited' : 'invitation_expired';
}

async function loadStaffAccounts(
  db: Database,
  rows: AccountRow[],
  now: Date,
): Promise<StaffAccount[]> {
  const studentRows = await db
    .select()
    .from(students)
    .where(
      inArray(
        students.accountId,
        rows.map(({ account }) => account.id),
      ),
    )
    .orderBy(students.createdAt, students.colorIndex);

  const studentsByAccountId = new Map(
    rows.map(({ account }) => [account.id, [] as typeof studentRows]),
  );
  for (const student of studentRows) {
    studentsByAccountId.get(student.accountId)?.push(student);
  }

  return rows.map((row) => ({
    id: row.account.id,
    externalId: row.account.externalId,
    status: getAccountStatus(row, now),
    holder: row.user ?? row.invitee,
    students: studentsByAccountId.get(row.account.id) ?? [],
    ...row.balance,
  }));
}

/** A union, since an `or` across the two tables could use neither one's email index. */
function selectAccountIdsByHolderEmail(db: Database, centre: Centre, email: string) {
  const authId = toAuthId(email);
  return db
    .select({ id: accounts.id })
    .from(users)
    .innerJoin(accounts, eq(accounts.holderUserId, users.id))
    .where(and(eq(users.authId, authId), eq(accounts.centreId, centre.id)))
    .unionAll(
      db
        .select({ id: memberships.accountId })
        .from(invitees)
        .innerJoin(memberships, eq(memberships.id, invitees.membershipId))
        .where(
          and(
            eq(sql`lower(${invitees.email})`, authId),
            eq(memberships.centreId, centre.id),
            eq(memberships.role, 'holder'),
          ),
        ),
    );
}

export async function listAccounts({ db, clock }: Context, centre: Centre, query: AccountQuery) {
  const condition = and(
    isAfterCursor(accounts.id, query.cursor),
    query.email
      ? inArray(accounts.id, selectAccountIdsByHolderEmail(db, centre, query.email))
      : undefined,
  );
  const rows = await selectAccounts(db, centre, condition, clock.now()).limit(query.limit + 1);
  return createPage(await loadStaffAccounts(db, rows, clock.now()), query);
}

export async function listAccountIdsByHolderEmail(
  db: Database,
  centre: Centre,
  email: string,
): Promise<string[]> {
  const rows = await selectAccountIdsByHolderEmail(db, centre, email);
  return rows.map(({ id }) => id);
}

export async function findAccounts(
  db: Database,
  centre: Centre,
  accountIds: string[],
  now: Date,
): Promise<StaffAccount[]> {
  const rows = await selectAccounts(db, centre, inArray(accounts.id, accountIds), now);
  return loadStaffAccounts(db, rows, now);
}

export async function getAccount(
  db: Database,
  centre: Centre,
  accountId: string,
  now: Date,
): Promise<StaffAccount> {
  const [account] = await findAccounts(db, centre, [accountId], now);
  if (!account) {
    throw createNotFoundError('Account', accountId);
  }
  return account;
}
