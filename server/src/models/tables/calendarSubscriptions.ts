import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { membershipIdColumn } from './accounts.js';

export const calendarSubscriptions = pgTable('calendar_subscriptions', {
  membershipId: membershipIdColumn().primaryKey(),
  /** The token is derived from this and the server's secret, so the row alone does not give it. */
  tokenSeed: uuid().notNull(),
  tokenHash: text().notNull().unique(),
});
