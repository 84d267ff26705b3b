import { bigint, index, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from './columns.js';
import { studentIdColumn } from './students.js';
import { classOfferings } from './timetable.js';

/** A row is deleted when its student books, leaves, or lets the offer expire. */
export const waitingListEntries = pgTable(
  'waiting_list_entries',
  {
    id: idColumn(),
    studentId: studentIdColumn(),
    classId: uuid()
      .notNull()
      .references(() => classOfferings.id, { onDelete: 'cascade' }),
    /** Queue order. It is assigned under the class lock, whereas `createdAt` can tie. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    /** Null until a spot is offered. */
    offerExpiresAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    unique().on(table.studentId, table.classId),
    index().on(table.classId, table.sequence),
  ],
);
