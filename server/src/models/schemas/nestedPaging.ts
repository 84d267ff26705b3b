import { and, gt, gte, or, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { idSchema } from './common.js';
import { createPage, type PageQuery, pageQuerySchema } from './paging.js';

// For rows that reach their centre through a parent, such as an account or a class. In order of
// parent id, then id, PostgreSQL walks the centre's parents and stops when the page is full. In
// order of id alone, it would read either all of the centre's rows or those of every centre.

const SEPARATOR = '_';

export const nestedPageQuerySchema = pageQuerySchema.extend({
  cursor: z
    .string()
    .transform((cursor) => cursor.split(SEPARATOR))
    .pipe(z.tuple([idSchema, idSchema]))
    .optional()
    .describe('`nextCursor` of the previous page'),
});

type NestedCursor = z.output<typeof nestedPageQuerySchema>['cursor'];

export function isAfterNestedCursor(
  parentIdColumn: PgColumn,
  idColumn: PgColumn,
  cursor: NestedCursor,
): SQL | undefined {
  if (!cursor) {
    return undefined;
  }
  const [parentId, id] = cursor;
  // The columns can be in different tables, where a row comparison could use no index.
  return and(gte(parentIdColumn, parentId), or(gt(parentIdColumn, parentId), gt(idColumn, id)));
}

/** `rows` must be ordered by parent id, then id, after the cursor, and fetched with `limit + 1`. */
export function createNestedPage<Row extends { id: string }>(
  rows: Row[],
  query: Pick<PageQuery, 'limit'>,
  getParentId: (row: Row) => string,
) {
  return createPage(rows, query, (row) => `${getParentId(row)}${SEPARATOR}${row.id}`);
}
