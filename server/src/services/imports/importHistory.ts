import { sql } from 'drizzle-orm';
import type { Transaction } from '../../models/database.js';
import { hashJson } from '../../models/hashJson.js';
import { importedValues } from '../../models/tables/imports.js';
import { listChangedFields, type ImportReport } from './ImportReport.js';

/**
 * One family's imported values. A value that an earlier file also held is stale: if the stored one
 * differs, staff or the family changed it since.
 */
export interface ImportHistory {
  earlierHashes: Set<string>;
  newHashes: Set<string>;
}

export function createHistory(earlierValues: { valueHash: string }[] = []): ImportHistory {
  return {
    earlierHashes: new Set(earlierValues.map(({ valueHash }) => valueHash)),
    newHashes: new Set(),
  };
}

/** Adds the value that `parts` identify to `history`. Returns false if an earlier file held it. */
export function recordValue(history: ImportHistory, ...parts: unknown[]): boolean {
  const valueHash = hashJson(parts);
  const isNew = !history.earlierHashes.has(valueHash);
  if (isNew) {
    history.newHashes.add(valueHash);
  }
  return isNew;
}

/** Records each field of `input`. In `merged`, a stale field has its value from `stored`. */
export function mergeFields<Input extends object>(
  history: ImportHistory,
  scope: string,
  input: Input,
  stored: Record<keyof Input, unknown> | undefined,
): { merged: Input; staleFields: string[] } {
  const repeatedFields = Object.entries(input)
    .filter(([field, value]) => !recordValue(history, scope, field, value))
    .map(([field]) => field);
  const staleFields = stored
    ? listChangedFields(stored, input).filter((field) => repeatedFields.includes(field))
    : [];
  const storedValues = staleFields.map((field) => [field, stored?.[field as keyof Input]] as const);
  return { merged: { ...input, ...Object.fromEntries(storedValues) }, staleFields };
}

export function warnOfKeptChange(report: ImportReport, rowNumber: number, change: string): void {
  report.warnings.push({
    rowNumber,
    message: `Not updated: ${change}. Pass --overwrite to follow the file`,
  });
}

export async function saveHistories(
  tx: Transaction,
  historiesByAccountId: Map<string, ImportHistory>,
): Promise<void> {
  const rows = [...historiesByAccountId].flatMap(([accountId, { newHashes }]) =>
    [...newHashes].map((valueHash) => ({ accountId, valueHash })),
  );
  // Two arrays, since a parameter for each value would exceed PostgreSQL's limit.
  const accountIds = sql.param(rows.map(({ accountId }) => accountId));
  const valueHashes = sql.param(rows.map(({ valueHash }) => valueHash));
  await tx
    .insert(importedValues)
    .select(sql`select * from unnest(${accountIds}::uuid[], ${valueHashes}::text[])`)
    .onConflictDoNothing();
}
