import { sql, TransactionRollbackError } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { AppError } from '../../models/AppError.js';
import type { Transaction } from '../../models/database.js';
import type { Centre } from '../../models/schemas/centres.js';
import type { DataContext } from '../context.js';
import { lockTimetable } from '../timetable/lockTimetable.js';
import type { DateOrder } from './dateCells.js';
import type { ImportReport } from './ImportReport.js';

const FIRST_ANALYZE_INDEX = 128;

export interface ImportOptions {
  isDryRun?: boolean;
  dateOrder?: DateOrder;
  /** Detected when absent. */
  encoding?: string;
  onProgress?: (completedCount: number, totalCount: number, itemName: string) => void;
}

/**
 * Runs `writeRows` in one transaction, and rolls it back after any error or for a dry run, which
 * therefore passes through the same checks. The timetable lock also serialises a centre's imports.
 */
export async function runImport(
  { db }: DataContext,
  centre: Centre,
  { isDryRun }: ImportOptions,
  report: ImportReport,
  writeRows: (tx: Transaction) => Promise<void>,
): Promise<void> {
  try {
    await db.transaction(async (tx) => {
      await lockTimetable(tx, centre.id);
      await writeRows(tx);
      if (isDryRun || report.errors.length > 0) {
        tx.rollback();
      }
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) {
      throw error;
    }
  }
}

/**
 * Autovacuum cannot see uncommitted rows, so the planner would treat `tables` as empty and scan them
 * for every item. They are analysed whenever the item count has doubled.
 */
export async function writeItems<Item>(
  tx: Transaction,
  items: Item[],
  tables: PgTable[],
  { onProgress }: ImportOptions,
  itemName: string,
  writeItem: (item: Item) => Promise<void>,
): Promise<void> {
  let nextAnalyzeIndex = FIRST_ANALYZE_INDEX;
  for (const [index, item] of items.entries()) {
    if (index === nextAnalyzeIndex) {
      await tx.execute(sql`analyze (skip_locked) ${sql.join(tables, sql`, `)}`);
      nextAnalyzeIndex *= 2;
    }
    await writeItem(item);
    onProgress?.(index + 1, items.length, itemName);
  }
}

/** Passes a use case's refusal to `onRefusal`, so that the import can go on to the next row. */
export async function catchRefusal<Result>(
  operation: Promise<Result>,
  onRefusal: (error: AppError) => void,
): Promise<Result | undefined> {
  try {
    return await operation;
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    onRefusal(error);
    return undefined;
  }
}
