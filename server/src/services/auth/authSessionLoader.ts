import DataLoader from 'dataloader';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { type Database, definePreparedQuery } from '../../models/database.js';
import { memberships } from '../../models/tables/accounts.js';
import { centres } from '../../models/tables/centres.js';
import { authSessions } from '../../models/tables/users.js';

/** One row per active membership of each unrevoked session, or one row without a membership. */
function prepareQuery(db: Database) {
  // The subquery hides the array's length, which would make PostgreSQL plan every execution anew.
  const requestedIds = sql`(select ${sql.placeholder('authSessionIds')}::uuid[])::uuid[]`;
  return db
    .select({
      authSessionId: authSessions.id,
      membership: { id: memberships.id, accountId: memberships.accountId, role: memberships.role },
      centre: centres,
    })
    .from(authSessions)
    .leftJoin(
      memberships,
      and(eq(memberships.userId, authSessions.userId), sql`${memberships.status} = 'active'`),
    )
    .leftJoin(centres, eq(centres.id, memberships.centreId))
    .where(and(sql`${authSessions.id} = any(${requestedIds})`, isNull(authSessions.revokedAt)))
    .prepare('auth_sessions');
}

/**
 * Requests that arrive in one turn of the event loop share one statement. Nothing is cached and the
 * statement starts after they arrived, so a revocation applies to the next request.
 */
export const getAuthSessionLoader = definePreparedQuery((db) => {
  const query = prepareQuery(db);
  return new DataLoader(
    async (authSessionIds: readonly string[]) => {
      const rows = await query.execute({ authSessionIds });
      return authSessionIds.map((id) => rows.filter((row) => row.authSessionId === id));
    },
    { cache: false, maxBatchSize: 100, batchScheduleFn: (dispatch) => setImmediate(dispatch) },
  );
});
