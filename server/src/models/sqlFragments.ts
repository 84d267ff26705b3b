import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { invoices, refunds } from './tables/billing.js';
import { students } from './tables/students.js';
import { classOfferings, sessions } from './tables/timetable.js';

export const SESSION_ENDS_AT = sql`${sessions.startsAt} + make_interval(mins => ${classOfferings.durationMin})`;

export const STUDENT_SUMMARY_JSON = sql`json_build_object(
  'id', ${students.id}, 'firstName', ${students.firstName}, 'colorIndex', ${students.colorIndex}
)`;

export const INVOICE_REFUNDED_AMOUNT = sql<string>`(
  select coalesce(sum(${refunds.amount}), 0.00) from ${refunds}
  where ${refunds.invoiceId} = ${invoices.id}
)`;

/** `inArray` with one parameter, for a list that can exceed PostgreSQL's limit of 65,535. */
export function isAnyOf(column: SQLWrapper, values: string[]): SQL {
  return sql`${column} = any(${sql.param([...new Set(values)])})`;
}

/** The format of `Date.toISOString`, for an instant inside JSON that PostgreSQL builds. */
export function formatIsoInstant(instant: SQLWrapper): SQL {
  return sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
