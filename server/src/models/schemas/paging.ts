import { gt, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { idSchema } from './common.js';

export const pageQuerySchema = z.object({
  cursor: idSchema.optional().describe('`nextCursor` of the previous page'),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export function isAfterCursor(idColumn: PgColumn, cursor: PageQuery['cursor']): SQL | undefined {
  return cursor ? gt(idColumn, cursor) : undefined;
}

/** `rows` must be ordered by id, after `cursor`, and fetched with `limit + 1`. */
export function createPage<Row extends { id: string }>(
  rows: Row[],
  { limit }: Pick<PageQuery, 'limit'>,
  getCursor = (row: Row) => row.id,
) {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: lastRow ? getCursor(lastRow) : null };
}
