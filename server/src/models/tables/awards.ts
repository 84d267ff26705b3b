import { index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from './columns.js';
import { studentIdColumn } from './students.js';
import { users } from './users.js';

export const awardKind = pgEnum('award_kind', ['effort', 'teamwork', 'perseverance', 'fun']);

export const awards = pgTable(
  'awards',
  {
    id: idColumn(),
    studentId: studentIdColumn(),
    kind: awardKind().notNull(),
    note: text().notNull(),
    awardedBy: text().notNull(),
    awardedAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.studentId)],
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
  (table) => [primaryKey({ columns: [table.awardId, table.userId] })],
);
