import { sql } from 'drizzle-orm';
import {
  date,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from './columns.js';
import { levelIdColumn, levels, pathwayIdColumn, programs } from './pathways.js';
import { studentIdColumn } from './students.js';

export const studentLevels = pgTable(
  'student_levels',
  {
    studentId: studentIdColumn(),
    pathwayId: pathwayIdColumn(),
    currentLevelId: levelIdColumn(),
    updatedAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.studentId, table.pathwayId] })],
);

export const progress = pgTable(
  'progress',
  {
    id: idColumn(),
    studentId: studentIdColumn(),
    levelId: levelIdColumn(),
    /** Skill ids. */
    skillsDone: uuid().array().notNull(),
    completedAt: date(),
    updatedAt: instantColumn().notNull(),
  },
  (table) => [unique().on(table.studentId, table.levelId)],
);

export const assessmentStatus = pgEnum('assessment_status', ['requested', 'scheduled', 'done']);

export const assessmentRequests = pgTable(
  'assessment_requests',
  {
    id: idColumn(),
    studentId: studentIdColumn(),
    programId: uuid()
      .notNull()
      .references(() => programs.id),
    status: assessmentStatus().notNull(),
    scheduledAt: instantColumn(),
    venue: text(),
    resultLevelId: uuid().references(() => levels.id),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.studentId),
    uniqueIndex()
      .on(table.studentId, table.programId)
      .where(sql`${table.status} <> 'done'`),
  ],
);
