import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { accountIdColumn } from './accounts.js';

/** The values that members files and staff requests have held for an account. Hashed, since they outlive a student. */
export const importedValues = pgTable(
  'imported_values',
  { accountId: accountIdColumn(), valueHash: text().notNull() },
  (table) => [primaryKey({ columns: [table.accountId, table.valueHash] })],
);
