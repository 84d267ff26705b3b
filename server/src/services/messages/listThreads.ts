import { and, desc, eq, gt, isNull, sql } from 'drizzle-orm';
import { createPage, isAfterCursor, type PageQuery } from '../../models/schemas/paging.js';
import { accounts } from '../../models/tables/accounts.js';
import { messages } from '../../models/tables/messages.js';
import { users } from '../../models/tables/users.js';
import type { StaffActor } from '../actors.js';
import type { Context } from '../context.js';
import { toMessage } from './toMessage.js';

export async function listThreads(
  { db }: Context,
  staff: StaffActor,
  query: PageQuery & { unreadOnly: boolean },
) {
  const isInThread = eq(messages.accountId, accounts.id);
  // With a limit, the planner expects one row an account and stops at the end of the page.
  const latest = db
    .select({ id: messages.id })
    .from(messages)
    .where(isInThread)
    .orderBy(desc(messages.sequence))
    .limit(1)
    .as('latest');
  const unreadCount = db.$count(
    messages,
    and(isInThread, eq(messages.senderType, 'member'), isNull(messages.readAt)),
  );

  const rows = await db
    .select({
      id: accounts.id,
      externalId: accounts.externalId,
      holderName: sql<string | null>`${users.firstName} || ' ' || ${users.lastName}`,
      unreadCount,
      lastMessage: messages,
    })
    .from(accounts)
    .crossJoinLateral(latest)
    .innerJoin(messages, eq(messages.id, latest.id))
    .leftJoin(users, eq(users.id, accounts.holderUserId))
    .where(
      and(
        eq(accounts.centreId, staff.centre.id),
        isAfterCursor(accounts.id, query.cursor),
        query.unreadOnly ? gt(unreadCount, 0) : undefined,
      ),
    )
    .orderBy(accounts.id)
    .limit(query.limit + 1);

  return createPage(
    rows.map((row) => ({ ...row, lastMessage: toMessage(row.lastMessage, 'staff') })),
    query,
  );
}
