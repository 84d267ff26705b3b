import { integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { centreIdColumn } from './centres.js';
import { idColumn } from './columns.js';

export const pathways = pgTable(
  'pathways',
  {
    id: idColumn(),
    centreId: centreIdColumn(),
    externalId: text().notNull(),
    name: text().notNull(),
  },
  (table) => [unique().on(table.centreId, table.externalId)],
);

export const pathwayIdColumn = () =>
  uuid()
    .notNull()
    .references(() => pathways.id);

export const levels = pgTable(
  'levels',
  {
    id: idColumn(),
    pathwayId: pathwayIdColumn(),
    externalId: text().notNull(),
    name: text().notNull(),
    order: integer().notNull(),
  },
  (table) => [unique().on(table.pathwayId, table.externalId)],
);

export const levelIdColumn = () =>
  uuid()
    .notNull()
    .references(() => levels.id);

export const skills = pgTable(
  'skills',
  {
    id: idColumn(),
    levelId: levelIdColumn(),
    externalId: text().notNull(),
    name: text().notNull(),
    order: integer().notNull(),
  },
  (table) => [unique().on(table.levelId, table.externalId)],
);

export const activity = pgEnum('activity', [
  'swimming',
  'gymnastics',
  'dance',
  'football',
  'tennis',
  'martial_arts',
  'fitness',
  'other',
]);

export const programs = pgTable(
  'programs',
  {
    id: idColumn(),
    centreId: centreIdColumn(),
    pathwayId: pathwayIdColumn(),
    externalId: text().notNull(),
    name: text().notNull(),
    /** Selects the program's icon in the app. */
    activity: activity().notNull(),
  },
  (table) => [unique().on(table.centreId, table.externalId)],
);
