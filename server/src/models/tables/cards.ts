import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { accountIdColumn } from './accounts.js';
import { transferStatus } from './billing.js';
import { idColumn, instantColumn } from './columns.js';

export const savedCards = pgTable('saved_cards', {
  accountId: accountIdColumn().primaryKey(),
  /** The gateway's token for the card. */
  reference: text().notNull(),
  brand: text().notNull(),
  lastFour: text().notNull(),
  expiryMonth: integer().notNull(),
  expiryYear: integer().notNull(),
});

/** One visit to the gateway's hosted page to save a card without paying. */
export const cardSetups = pgTable(
  'card_setups',
  {
    id: idColumn(),
    accountId: accountIdColumn(),
    status: transferStatus().notNull(),
    checkoutUrl: text(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index()
      .on(table.createdAt)
      .where(sql`${table.status} = 'pending'`),
  ],
);
