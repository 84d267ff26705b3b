import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { accountIdColumn, membershipIdColumn } from './accounts.js';
import { idColumn, instantColumn } from './columns.js';

/** A missing hash means that the value which staff last sent is unknown. */
export type StudentFieldHashes = Partial<
  Record<'firstName' | 'lastName' | 'birthDate' | 'medicalNote', string>
>;

export const students = pgTable(
  'students',
  {
    id: idColumn(),
    accountId: accountIdColumn(),
    externalId: text(),
    firstName: text().notNull(),
    lastName: text().notNull(),
    birthDate: date().notNull(),
    medicalNote: text(),
    /** Of each detail that staff last sent, which the family may have edited since. */
    staffFieldHashes: jsonb().$type<StudentFieldHashes>(),
    /** One hash of all four details. No longer written, and read while `staffFieldHashes` is null. */
    staffInputHash: text(),
    isAccountHolder: boolean().notNull().default(false),
    /** Stored, so that a student keeps their colour when a sibling is deleted or not shared. */
    colorIndex: integer().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [unique().on(table.accountId, table.externalId)],
);

export const studentIdColumn = () =>
  uuid()
    .notNull()
    .references(() => students.id, { onDelete: 'cascade' });

/** The students that a relative's membership may read. */
export const sharedStudents = pgTable(
  'shared_students',
  { membershipId: membershipIdColumn(), studentId: studentIdColumn() },
  (table) => [
    primaryKey({ columns: [table.membershipId, table.studentId] }),
    index().on(table.studentId),
  ],
);
