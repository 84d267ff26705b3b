import {
  boolean,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { membershipIdColumn } from './accounts.js';
import { idColumn, instantColumn } from './columns.js';
import { authSessions } from './users.js';

export const notificationKind = pgEnum('notification_kind', [
  'messages',
  'announcements',
  'sessions',
  'waiting_lists',
  'makeups',
  'awards',
  'billing',
]);
export const notificationChannel = pgEnum('notification_channel', ['push', 'email']);
export const pushPlatform = pgEnum('push_platform', ['ios', 'android']);

/** One token per sign-in. A token is used only while its auth session is not revoked. */
export const pushTokens = pgTable('push_tokens', {
  authSessionId: uuid()
    .primaryKey()
    .references(() => authSessions.id, { onDelete: 'cascade' }),
  token: text().notNull().unique(),
  platform: pushPlatform().notNull(),
});

/** A kind and channel without a row is enabled. */
export const notificationSettings = pgTable(
  'notification_settings',
  {
    membershipId: membershipIdColumn(),
    kind: notificationKind().notNull(),
    channel: notificationChannel().notNull(),
    isEnabled: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.membershipId, table.kind, table.channel] })],
);

/** Records what has been queued for sending, so that a repeated job sends nothing twice. */
export const notificationDeliveries = pgTable(
  'notification_deliveries',
  {
    id: idColumn(),
    membershipId: membershipIdColumn(),
    eventKey: text().notNull(),
    channel: notificationChannel().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    unique('notification_deliveries_event').on(table.membershipId, table.eventKey, table.channel),
    index().on(table.createdAt),
  ],
);
