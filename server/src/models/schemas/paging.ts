import { z } from 'zod';
import { idSchema } from './common.js';

export const pageQuerySchema = z.object({
  cursor: idSchema.optional().describe('`nextCursor` of the previous page'),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: idSchema.nullable() });
}

/** `rows` must be ordered by id, after `cursor`, and fetched with `limit + 1`. */
export function createPage<Row extends { id: string }>(rows: Row[], { limit }: PageQuery) {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}
