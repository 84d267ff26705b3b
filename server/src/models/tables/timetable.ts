import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  time,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { centreIdColumn } from './centres.js';
import { idColumn, instantColumn, moneyColumn } from './columns.js';
import { levelIdColumn, programs } from './pathways.js';

export const terms = pgTable(
  'terms',
  {
    id: idColumn(),
    centreId: centreIdColumn(),
    externalId: text().notNull(),
    name: text().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    upfrontOnly: boolean().notNull(),
    /** Until then, spots are held for the students of the previous term. */
    priorityEndsAt: instantColumn(),
  },
  (table) => [unique().on(table.centreId, table.externalId)],
);

/** Dates on which no class of the centre has a session. */
export const holidays = pgTable(
  'holidays',
  {
    id: idColumn(),
    centreId: centreIdColumn(),
    externalId: text().notNull(),
    name: text().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
  },
  (table) => [unique().on(table.centreId, table.externalId)],
);

export const classOfferings = pgTable(
  'class_offerings',
  {
    id: idColumn(),
    centreId: centreIdColumn(),
    externalId: text().notNull(),
    programId: uuid()
      .notNull()
      .references(() => programs.id),
    levelId: levelIdColumn(),
    termId: uuid().references(() => terms.id),
    instructor: text().notNull(),
    venue: text().notNull(),
    /** ISO weekday: 1 is Monday, 7 is Sunday. */
    weekday: integer().notNull(),
    /** Wall-clock time in the centre's timezone. */
    startTime: time().notNull(),
    durationMin: integer().notNull(),
    capacity: integer().notNull(),
    pricePerSession: moneyColumn().notNull(),
  },
  (table) => [
    unique().on(table.centreId, table.externalId),
    index().on(table.levelId),
    index().on(table.centreId, table.id),
  ],
);

export const classIdColumn = () =>
  uuid()
    .notNull()
    .references(() => classOfferings.id);

export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    classId: classIdColumn(),
    /** The local date that the session was generated for. It stays when staff move the session. */
    plannedDate: date().notNull(),
    startsAt: instantColumn().notNull(),
    /** Staff set `startsAt` for this session alone, so it does not follow its class. */
    isMoved: boolean().notNull().default(false),
    venueOverride: text(),
    instructorOverride: text(),
    cancelledAt: instantColumn(),
    cancellationReason: text(),
  },
  (table) => [unique().on(table.classId, table.plannedDate)],
);
