import { isNull } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { accountIdColumn } from './accounts.js';
import { binaryColumn, idColumn, instantColumn } from './columns.js';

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
    imageWidth: integer(),
    imageHeight: integer(),
    sentAt: instantColumn().notNull(),
    readAt: instantColumn(),
  },
  (table) => [
    unique().on(table.accountId, table.sequence),
    unique().on(table.accountId, table.clientId),
    index('messages_unread_index')
      .on(table.accountId, table.senderType)
      .where(isNull(table.readAt)),
  ],
);

export const messageImages = pgTable('message_images', {
  messageId: uuid()
    .primaryKey()
    .references(() => messages.id, { onDelete: 'cascade' }),
  content: binaryColumn().notNull(),
});
