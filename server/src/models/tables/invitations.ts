import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { membershipIdColumn } from './accounts.js';
import { idColumn, instantColumn } from './columns.js';

/** The person behind a membership whose status is `invited`. Only staff supply more than the email. */
export const invitees = pgTable(
  'invitees',
  {
    membershipId: membershipIdColumn().primaryKey(),
    email: text().notNull(),
    firstName: text().notNull().default(''),
    lastName: text().notNull().default(''),
    phone: text().notNull().default(''),
  },
  (table) => [index('invitees_lower_email_index').on(sql`lower(${table.email})`)],
);

export const invitationStatus = pgEnum('invitation_status', [
  'pending',
  'accepted',
  'replaced',
  'revoked',
]);

/** One row per email sent. Ended rows stay, so that an old link can explain itself. */
export const invitations = pgTable(
  'invitations',
  {
    id: idColumn(),
    membershipId: membershipIdColumn(),
    tokenHash: text().notNull().unique(),
    status: invitationStatus().notNull(),
    createdAt: instantColumn().notNull(),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.membershipId)],
);
