import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Centre } from '../../models/schemas/centres.js';
import { createPage, isAfterCursor, type PageQuery } from '../../models/schemas/paging.js';
import { accounts } from '../../models/tables/accounts.js';
import { calculateErasureTime } from '../../rules/deletion.js';
import type { Context } from '../context.js';

export async function listDeletionRequests({ db }: Context, centre: Centre, query: PageQuery) {
  const rows = await db
    .select({
      id: accounts.id,
      externalId: accounts.externalId,
      requestedAt: sql`${accounts.deletionRequestedAt}`.mapWith(accounts.createdAt),
      erasedAt: accounts.erasedAt,
    })
    .from(accounts)
    .where(
      and(
        eq(accounts.centreId, centre.id),
        isNotNull(accounts.deletionRequestedAt),
        isAfterCursor(accounts.id, query.cursor),
      ),
    )
    .orderBy(accounts.id)
    .limit(query.limit + 1);

  const requests = rows.map(({ requestedAt, erasedAt, ...account }) => ({
    ...account,
    requestedAt: requestedAt.toISOString(),
    erasesAt: calculateErasureTime(requestedAt).toISOString(),
    erasedAt: erasedAt?.toISOString() ?? null,
  }));
  return createPage(requests, query);
}
