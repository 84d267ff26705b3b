import { and, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../models/database.js';
import type { Invoice } from '../../models/schemas/billing.js';
import { INVOICE_REFUNDED_AMOUNT } from '../../models/sqlFragments.js';
import { invoices, paymentInvoices } from '../../models/tables/billing.js';
import { enrolments } from '../../models/tables/enrolments.js';
import { students } from '../../models/tables/students.js';

export interface ListOrder {
  orderBy: SQL[];
  limit: number;
}

/** `filter` is a condition on `invoices`, and `today` the centre's local date. Newest first by default. */
export async function findInvoices(
  db: Database,
  filter: SQL | undefined,
  today: string,
  order?: ListOrder,
): Promise<Invoice[]> {
  const query = db
    .select({
      ...getTableColumns(invoices),
      studentFirstName: students.firstName,
      pendingPaymentId: paymentInvoices.paymentId,
      refundedAmount: INVOICE_REFUNDED_AMOUNT,
    })
    .from(invoices)
    .leftJoin(enrolments, eq(enrolments.id, invoices.enrolmentId))
    .leftJoin(students, eq(students.id, enrolments.studentId))
    .leftJoin(
      paymentInvoices,
      and(eq(paymentInvoices.invoiceId, invoices.id), sql`${paymentInvoices.isPending}`),
    )
    .where(filter)
    .orderBy(...(order?.orderBy ?? [desc(invoices.number)]));

  const rows = await (order ? query.limit(order.limit) : query);
  return rows.map((row) => ({
    ...row,
    isOverdue: row.status === 'unpaid' && row.dueOn < today,
    createdAt: row.createdAt.toISOString(),
  }));
}
