import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  boolean,
  char,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { accountIdColumn } from './accounts.js';
import { idColumn, instantColumn, moneyColumn } from './columns.js';
import { enrolments } from './enrolments.js';

export const invoiceStatus = pgEnum('invoice_status', ['unpaid', 'paid', 'void']);

export const invoices = pgTable(
  'invoices',
  {
    id: idColumn(),
    /** What a member quotes at reception. */
    number: integer().notNull().generatedAlwaysAsIdentity({ startWith: 1001 }),
    accountId: accountIdColumn(),
    externalId: text(),
    enrolmentId: uuid()
      .unique()
      .references(() => enrolments.id, { onDelete: 'set null' }),
    /** Holds no personal names, since invoices outlive the erasure of an account. */
    description: text().notNull(),
    amount: moneyColumn().notNull(),
    status: invoiceStatus().notNull(),
    dueOn: date().notNull(),
    paidByPaymentId: uuid().references((): AnyPgColumn => payments.id),
    overdueNoticeSentAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    unique().on(table.accountId, table.externalId),
    index()
      .on(table.dueOn)
      .where(sql`${table.status} = 'unpaid' and ${table.overdueNoticeSentAt} is null`),
  ],
);

export const transferStatus = pgEnum('transfer_status', ['pending', 'succeeded', 'failed']);
export const paymentMethod = pgEnum('payment_method', ['saved_card', 'hosted_page', 'reception']);
export const paymentPurpose = pgEnum('payment_purpose', ['booking', 'invoices']);
export const paymentFailure = pgEnum('payment_failure', ['declined', 'cancelled']);

export const payments = pgTable(
  'payments',
  {
    id: idColumn(),
    accountId: accountIdColumn(),
    purpose: paymentPurpose().notNull(),
    forEnrolmentId: uuid()
      .unique()
      .references(() => enrolments.id, { onDelete: 'set null' }),
    description: text().notNull(),
    amount: moneyColumn().notNull(),
    currency: char({ length: 3 }).notNull(),
    method: paymentMethod().notNull(),
    status: transferStatus().notNull(),
    failureReason: paymentFailure(),
    /** Null until the gateway has acknowledged the payment. */
    providerRef: text(),
    checkoutUrl: text(),
    /** The saved card to charge, kept only while the payment is pending. */
    cardReference: text(),
    cardBrand: text(),
    cardLastFour: text(),
    createdAt: instantColumn().notNull(),
    settledAt: instantColumn(),
  },
  (table) => [
    index().on(table.accountId),
    index()
      .on(table.createdAt)
      .where(sql`${table.status} = 'pending'`),
  ],
);

export type PaymentRow = typeof payments.$inferSelect;

const paymentIdColumn = () =>
  uuid()
    .notNull()
    .references(() => payments.id);

/** The invoices that a payment was started for. */
export const paymentInvoices = pgTable(
  'payment_invoices',
  {
    paymentId: paymentIdColumn(),
    invoiceId: uuid()
      .notNull()
      .references(() => invoices.id),
    /** Mirrors the payment's status, so that an index can allow one pending payment an invoice. */
    isPending: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.paymentId, table.invoiceId] }),
    uniqueIndex()
      .on(table.invoiceId)
      .where(sql`${table.isPending}`),
  ],
);

export const refundReason = pgEnum('refund_reason', [
  'booking_unavailable',
  'overpayment',
  'enrolment_cancelled',
  'class_moved',
  'issued_by_staff',
]);

export const refunds = pgTable(
  'refunds',
  {
    id: idColumn(),
    paymentId: paymentIdColumn(),
    /** Null when the refunded money never paid an invoice. */
    invoiceId: uuid().references(() => invoices.id),
    amount: moneyColumn().notNull(),
    reason: refundReason().notNull(),
    status: transferStatus().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.paymentId),
    index().on(table.invoiceId),
    index()
      .on(table.createdAt)
      .where(sql`${table.status} = 'pending'`),
  ],
);

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    accountId: accountIdColumn(),
    key: text().notNull(),
    requestHash: text().notNull(),
    /** The enrolment, payment, refund or student that the first request created. */
    resultId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.key] })],
);
