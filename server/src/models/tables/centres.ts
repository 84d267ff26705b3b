import { char, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from './columns.js';

export const centres = pgTable('centres', {
  id: idColumn(),
  name: text().notNull(),
  /** `name` after `normalizeSearchText`. */
  searchName: text().notNull(),
  code: text().notNull().unique(),
  town: text().notNull(),
  phone: text().notNull(),
  email: text().notNull(),
  timezone: text().notNull(),
  currency: char({ length: 3 }).notNull(),
  makeupWindowDays: integer().notNull(),
  absenceCutoffHours: integer().notNull(),
});

export const centreIdColumn = () =>
  uuid()
    .notNull()
    .references(() => centres.id);

export const staffKeys = pgTable('staff_keys', {
  id: idColumn(),
  centreId: centreIdColumn(),
  label: text().notNull(),
  keyHash: text().notNull().unique(),
  createdAt: instantColumn().notNull(),
  revokedAt: instantColumn(),
});
