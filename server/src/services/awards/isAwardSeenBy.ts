import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import { memberships } from '../../models/tables/accounts.js';
import { awards, awardViews } from '../../models/tables/awards.js';

type AwardViewer = Record<'userId' | 'membershipId', string | Placeholder>;

/** Condition on `awards`: the user has opened it, or it predates their membership as a relative. */
export function isAwardSeenBy({ userId, membershipId }: AwardViewer): SQL<boolean> {
  return sql<boolean>`(exists (
    select from ${awardViews}
    where ${awardViews.awardId} = ${awards.id} and ${awardViews.userId} = ${userId}
  ) or exists (
    select from ${memberships}
    where ${memberships.id} = ${membershipId}
      and ${memberships.role} = 'relative'
      and ${awards.awardedAt} < ${memberships.createdAt}
  ))`;
}
