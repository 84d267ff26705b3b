import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from './columns.js';

export const users = pgTable('users', {
  id: idColumn(),
  /** The sign-in identifier: `email` in lower case. */
  authId: text().notNull().unique(),
  email: text().notNull(),
  emailConfirmedAt: instantColumn(),
  /** Replaces `email` once its confirmation link is opened. */
  pendingEmail: text(),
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
    /** The refresh token that was exchanged last. Null until the first refresh. */
    lastRefreshTokenId: uuid(),
  },
  (table) => [index().on(table.userId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    id: idColumn(),
    authSessionId: uuid()
      .notNull()
      .references(() => authSessions.id, { onDelete: 'cascade' }),
    /** The token that was exchanged for this one. Null for the token issued at sign-in. */
    parentId: uuid(),
    tokenHash: text().notNull().unique(),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.authSessionId), index().on(table.expiresAt)],
);

export const emailTokenPurpose = pgEnum('email_token_purpose', [
  'reset_password',
  'confirm_email',
  'delete_account',
]);

/** The tokens of emailed links. */
export const emailTokens = pgTable(
  'email_tokens',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    purpose: emailTokenPurpose().notNull(),
    /** The address that received the link. */
    email: text().notNull(),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);
