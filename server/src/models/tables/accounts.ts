import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { centreIdColumn } from './centres.js';
import { idColumn, instantColumn } from './columns.js';
import { users } from './users.js';

export const accounts = pgTable(
  'accounts',
  {
    id: idColumn(),
    centreId: centreIdColumn(),
    /** Null until an imported holder accepts their invitation, and after erasure. */
    holderUserId: uuid().references(() => users.id),
    externalId: text(),
    createdAt: instantColumn().notNull(),
    deletionRequestedAt: instantColumn(),
    erasedAt: instantColumn(),
  },
  (table) => [
    unique().on(table.holderUserId, table.centreId),
    unique().on(table.centreId, table.externalId),
    index().on(table.centreId, table.id),
  ],
);

export const accountIdColumn = () =>
  uuid()
    .notNull()
    .references(() => accounts.id);

export const membershipRole = pgEnum('membership_role', ['holder', 'relative']);
export const membershipStatus = pgEnum('membership_status', ['invited', 'active', 'revoked']);

export const memberships = pgTable(
  'memberships',
  {
    id: idColumn(),
    /** Null while `status` is `invited`: the invitee may have no user yet. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    centreId: centreIdColumn(),
    accountId: accountIdColumn(),
    role: membershipRole().notNull(),
    status: membershipStatus().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.accountId),
    index().on(table.userId),
    uniqueIndex()
      .on(table.userId, table.accountId)
      .where(sql`${table.status} = 'active'`),
  ],
);

export const membershipIdColumn = () =>
  uuid()
    .notNull()
    .references(() => memberships.id, { onDelete: 'cascade' });
