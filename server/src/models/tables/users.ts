import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from './columns.js';

export const users = pgTable('users', {
  id: idColumn(),
  /** The sign-in identifier: `email` in lower case. */
  authId: text().notNull().unique(),
  email: text().notNull(),
  emailConfirmedAt: instantColumn(),
  passwordHash: text().notNull(),
  firstName: text().notNull(),
  lastName: text().notNull(),
  phone: text().notNull(),
  createdAt: instantColumn().notNull(),
});

/** One row per sign-in. Its refresh tokens form one token family. */
export const authSessions = pgTable(
  'auth_sessions',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instantColumn().notNull(),
    revokedAt: instantColumn(),
  },
  (table) => [index().on(table.userId)],
);
