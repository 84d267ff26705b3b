import { index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { centreIdColumn } from './centres.js';
import { idColumn, instantColumn } from './columns.js';
import { programs } from './pathways.js';
import { classOfferings } from './timetable.js';
import { users } from './users.js';

/** At most one of `programId` and `classId` is set. With neither, the audience is the centre. */
export const announcements = pgTable(
  'announcements',
  {
    id: idColumn(),
    centreId: centreIdColumn(),
    externalId: text().notNull(),
    programId: uuid().references(() => programs.id, { onDelete: 'cascade' }),
    classId: uuid().references(() => classOfferings.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    body: text().notNull(),
    publishedAt: instantColumn().notNull(),
    withdrawnAt: instantColumn(),
  },
  (table) => [
    unique().on(table.centreId, table.externalId),
    index().on(table.centreId, table.publishedAt),
  ],
);

export const announcementReads = pgTable(
  'announcement_reads',
  {
    announcementId: uuid()
      .notNull()
      .references(() => announcements.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.announcementId, table.userId] }),
    index().on(table.userId),
  ],
);
