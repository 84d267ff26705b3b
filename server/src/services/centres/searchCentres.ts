import { sql } from 'drizzle-orm';
import type { Centre } from '../../models/schemas/centres.js';
import { centres } from '../../models/tables/centres.js';
import { normalizeSearchText } from '../../rules/searchText.js';
import type { Context } from '../context.js';

const MAX_RESULT_COUNT = 20;

export function searchCentres({ db }: Context, searchText: string): Promise<Centre[]> {
  // strpos, unlike LIKE, has no wildcard characters.
  const matchPosition = sql`strpos(${centres.searchName}, ${normalizeSearchText(searchText)})`;
  return db
    .select()
    .from(centres)
    .where(sql`${matchPosition} > 0`)
    .orderBy(matchPosition, centres.name)
    .limit(MAX_RESULT_COUNT);
}
