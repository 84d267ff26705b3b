import { integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { accountIdColumn } from './accounts.js';
import { idColumn, instantColumn } from './columns.js';

export const senderType = pgEnum('sender_type', ['member', 'staff']);

export const messages = pgTable(
  'messages',
  {
    id: idColumn(),
    accountId: accountIdColumn(),
    /** Gapless position in the account's thread. Socket events can arrive out of order. */
    sequence: integer().notNull(),
    clientId: uuid().notNull(),
    senderType: senderType().notNull(),
    /** A user id or a staff key id, according to `senderType`. */
    senderId: uuid().notNull(),
    senderName: text().notNull(),
    body: text().notNull(),
    sentAt: instantColumn().notNull(),
    readAt: instantColumn(),
  },
  (table) => [
    unique().on(table.accountId, table.sequence),
    unique().on(table.accountId, table.clientId),
  ],
);
