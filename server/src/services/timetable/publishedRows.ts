import { and, eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { createNotFoundError } from '../../models/AppError.js';
import type { Database } from '../../models/database.js';
import type { Centre } from '../../models/schemas/centres.js';

type PublishedTable = PgTable & { id: PgColumn; centreId: PgColumn };

export async function assertPublished(
  db: Database,
  centre: Centre,
  table: PublishedTable,
  resourceName: string,
  id: string,
): Promise<void> {
  if ((await db.$count(table, and(eq(table.id, id), eq(table.centreId, centre.id)))) === 0) {
    throw createNotFoundError(resourceName, id);
  }
}
