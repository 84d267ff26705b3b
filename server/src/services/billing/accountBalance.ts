import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import { type Database, getOnlyRow } from '../../models/database.js';
import type { AccountBalance } from '../../models/schemas/accountBalance.js';
import { invoices } from '../../models/tables/billing.js';
import { getLocalDate } from '../../rules/calendar.js';
import type { MemberActor } from '../actors.js';

type BalanceOwner = Pick<MemberActor, 'accountId' | 'centre'>;

/**
 * A scalar subquery that yields the balance as one JSON object, for use inside a larger statement.
 * `accountId` can be a value, a placeholder or a qualified column. `today` is the centre's local date.
 */
export function selectAccountBalance(
  accountId: string | Placeholder | SQL,
  today: string | Placeholder | SQL,
): SQL<AccountBalance> {
  const isOverdue = sql`unpaid.due_on < ${today}::date`;
  return sql<AccountBalance>`(
    select json_build_object(
      'balanceDue', coalesce(sum(unpaid.amount), 0.00)::text,
      'overdueAmount', coalesce(sum(unpaid.amount) filter (where ${isOverdue}), 0.00)::text,
      'overdueSince', min(unpaid.due_on) filter (where ${isOverdue}) + 1
    )
    from ${invoices} unpaid
    where unpaid.account_id = ${accountId} and unpaid.status = 'unpaid'
  )`;
}

export async function getAccountBalance(
  db: Database,
  { accountId, centre }: BalanceOwner,
  now: Date,
): Promise<AccountBalance> {
  const { rows } = await db.execute<{ balance: AccountBalance }>(
    sql`select ${selectAccountBalance(accountId, getLocalDate(now, centre.timezone))} as balance`,
  );
  return getOnlyRow(rows).balance;
}

/** The amount that blocks bookings, or null when nothing is overdue. */
export function getOverdueAmount({ overdueAmount, overdueSince }: AccountBalance): string | null {
  return overdueSince ? overdueAmount : null;
}

export async function assertNotOverdue(
  db: Database,
  owner: BalanceOwner,
  now: Date,
): Promise<void> {
  const { overdueAmount, overdueSince } = await getAccountBalance(db, owner, now);
  if (overdueSince !== null) {
    throw new AppError('account_overdue', `${overdueAmount} is overdue since ${overdueSince}`);
  }
}
