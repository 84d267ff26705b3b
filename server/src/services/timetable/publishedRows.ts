import { and, eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { AppError, createNotFoundError } from '../../models/AppError.js';
import type { Database } from '../../models/database.js';
import { findDatabaseError } from '../../models/databaseErrors.js';
import type { Centre } from '../../models/schemas/centres.js';
import { createPage, isAfterCursor, type PageQuery } from '../../models/schemas/paging.js';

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

export async function listPublished<Table extends PublishedTable>(
  db: Database,
  centre: Centre,
  table: Table,
  query: PageQuery,
) {
  const rows = await db
    .select()
    .from<PgTable>(table)
    .where(and(eq(table.centreId, centre.id), isAfterCursor(table.id, query.cursor)))
    .orderBy(table.id)
    .limit(query.limit + 1);
  // Drizzle cannot infer the row type of a generic table.
  return createPage(rows as (Table['$inferSelect'] & { id: string })[], query);
}

/** Runs a delete, and turns a foreign key violation into `timetable_conflict` with `message`. */
export async function deleteUnlessReferenced(deletion: PromiseLike<unknown>, message: string) {
  try {
    await deletion;
  } catch (error) {
    const violation = findDatabaseError(error, 'foreign_key_violation');
    if (violation) {
      throw new AppError('timetable_conflict', `${message}. ${violation.detail}`);
    }
    throw error;
  }
}
