import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { studentIdColumn } from './students.js';
import { classOfferings } from './timetable.js';

/** The student is not continuing in this class of next term, so it holds no spot for them. */
export const declinedRenewals = pgTable(
  'declined_renewals',
  {
    studentId: studentIdColumn(),
    classId: uuid()
      .notNull()
      .references(() => classOfferings.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.studentId, table.classId] })],
);
