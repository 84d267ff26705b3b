import { date, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { accountIdColumn } from './accounts.js';
import { idColumn, instantColumn, moneyColumn } from './columns.js';
import { enrolments } from './enrolments.js';

export const invoiceStatus = pgEnum('invoice_status', ['unpaid', 'paid', 'void']);

export const invoices = pgTable(
  'invoices',
  {
    id: idColumn(),
    accountId: accountIdColumn(),
    enrolmentId: uuid().references(() => enrolments.id, { onDelete: 'set null' }),
    /** Holds no personal names, since invoices outlive the erasure of an account. */
    description: text().notNull(),
    amount: moneyColumn().notNull(),
    status: invoiceStatus().notNull(),
    dueOn: date().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.accountId)],
);
