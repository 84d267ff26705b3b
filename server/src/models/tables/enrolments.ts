import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  date,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, moneyColumn } from './columns.js';
import { pathwayIdColumn } from './pathways.js';
import { studentIdColumn } from './students.js';
import { classIdColumn, sessions, terms } from './timetable.js';

export const enrolmentType = pgEnum('enrolment_type', ['single', 'upfront']);
export const enrolmentStatus = pgEnum('enrolment_status', [
  'pending_payment',
  'active',
  'cancelled',
]);

export const enrolments = pgTable(
  'enrolments',
  {
    id: idColumn(),
    studentId: studentIdColumn(),
    classId: classIdColumn(),
    type: enrolmentType().notNull(),
    termId: uuid().references(() => terms.id),
    /** Set for a single booking only. */
    sessionId: uuid().references(() => sessions.id),
    status: enrolmentStatus().notNull(),
    /** The price when booked. Refunds use it, since the class's price can change. */
    pricePerSession: moneyColumn().notNull(),
    /** End of the reservation. It stays set on one that expired, which a late payment can revive. */
    reservedUntil: instantColumn(),
    /** Set by a class move, with the part of the price that the old enrolment's value paid. */
    movedFromEnrolmentId: uuid().references((): AnyPgColumn => enrolments.id, {
      onDelete: 'cascade',
    }),
    carriedAmount: moneyColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.studentId),
    index().on(table.classId),
    index().on(table.movedFromEnrolmentId),
    index().on(table.sessionId),
    index()
      .on(table.reservedUntil)
      .where(sql`${table.status} = 'pending_payment'`),
  ],
);

export const attendanceState = pgEnum('attendance_state', [
  'booked',
  'absent_notified',
  'attended',
  'no_show',
  'makeup',
]);

/** One student in one session, through either `enrolmentId` or `makeupCreditId`. */
export const attendances = pgTable(
  'attendances',
  {
    id: idColumn(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id),
    studentId: studentIdColumn(),
    enrolmentId: uuid().references(() => enrolments.id, { onDelete: 'cascade' }),
    makeupCreditId: uuid()
      .unique()
      .references((): AnyPgColumn => makeupCredits.id, { onDelete: 'cascade' }),
    state: attendanceState().notNull(),
    reason: text(),
    updatedAt: instantColumn().notNull(),
    /** Set when the enrolment no longer covers the session. The row stays for its credits. */
    removedAt: instantColumn(),
  },
  (table) => [
    uniqueIndex()
      .on(table.sessionId, table.studentId)
      .where(sql`${table.removedAt} is null`),
    index().on(table.studentId),
    index().on(table.enrolmentId),
    // The foreign key check for a deleted session cannot use the partial index.
    index().on(table.sessionId),
  ],
);

export const makeupCredits = pgTable(
  'makeup_credits',
  {
    id: idColumn(),
    studentId: studentIdColumn(),
    pathwayId: pathwayIdColumn(),
    sourceAttendanceId: uuid()
      .notNull()
      .references(() => attendances.id, { onDelete: 'cascade' }),
    expiresOn: date().notNull(),
    usedOnSessionId: uuid().references(() => sessions.id),
    voidedAt: instantColumn(),
    /** Set while the holder waits for a spot. The notification clears it. */
    spotAlertRequestedAt: instantColumn(),
    expiryReminderSentAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    uniqueIndex()
      .on(table.sourceAttendanceId)
      .where(sql`${table.voidedAt} is null`),
    index()
      .on(table.expiresOn)
      .where(sql`${table.usedOnSessionId} is null`),
    index('makeup_credits_source_index').on(table.sourceAttendanceId),
    index().on(table.usedOnSessionId),
    index().on(table.studentId),
  ],
);
