import { and, asc, desc, eq, gt, lt } from 'drizzle-orm';
import type { HistoryQuery, SenderType } from '../../models/schemas/messages.js';
import { messages } from '../../models/tables/messages.js';
import type { MemberActor, StaffActor } from '../actors.js';
import type { Context } from '../context.js';
import { assertCentreThread } from './threadAccess.js';
import { toMessage } from './toMessage.js';

async function getHistoryPage(
  { db }: Context,
  accountId: string,
  reader: SenderType,
  { before, after, limit }: HistoryQuery,
) {
  const rows = await db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.accountId, accountId),
        before === undefined ? undefined : lt(messages.sequence, before),
        after === undefined ? undefined : gt(messages.sequence, after),
      ),
    )
    .orderBy(after === undefined ? desc(messages.sequence) : asc(messages.sequence))
    .limit(limit + 1);
  const items = rows
    .slice(0, limit)
    .map((row) => toMessage(row, reader))
    .sort((first, second) => first.sequence - second.sequence);
  return { items, hasMore: rows.length > limit };
}

export function listMessages(context: Context, holder: MemberActor, query: HistoryQuery) {
  return getHistoryPage(context, holder.accountId, 'member', query);
}

export async function listThreadMessages(
  context: Context,
  staff: StaffActor,
  accountId: string,
  query: HistoryQuery,
) {
  await assertCentreThread(context.db, staff, accountId);
  return getHistoryPage(context, accountId, 'staff', query);
}
