import { index, pgEnum, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from './columns.js';
import { studentIdColumn } from './students.js';
import { users } from './users.js';

export const awardKind = pgEnum('award_kind', ['effort', 'teamwork', 'perseverance', 'fun']);

export const awards = pgTable(
  'awards',
  {
    id: idColumn(),
    studentId: studentIdColumn(),
    externalId: text().notNull(),
    kind: awardKind().notNull(),
    note: text().notNull(),
    awardedBy: text().notNull(),
    awardedAt: instantColumn().notNull(),
  },
  (table) => [unique().on(table.studentId, table.externalId)],
);

/** Per user, so that a relative who opens an award does not mark it seen for the holder. */
export const awardViews = pgTable(
  'award_views',
  {
    awardId: uuid()
      .notNull()
      .references(() => awards.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.awardId, table.userId] }), index().on(table.userId)],
);
