import { and, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import type { Database } from '../../models/database.js';
import type { Payment, Refund } from '../../models/schemas/billing.js';
import { paymentInvoices, payments, refunds } from '../../models/tables/billing.js';
import { enrolments } from '../../models/tables/enrolments.js';
import type { ListOrder } from '../billing/invoiceQueries.js';

export function toRefund(row: typeof refunds.$inferSelect): Refund {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

/** `filter` is a condition on `payments`. Newest first by default. */
export async function findPayments(
  db: Database,
  filter: SQL | undefined,
  order?: ListOrder,
): Promise<Payment[]> {
  const query = db
    .select({
      payment: payments,
      enrolment: enrolments,
      invoiceIds: sql<string[]>`array(
        select ${paymentInvoices.invoiceId} from ${paymentInvoices}
        where ${paymentInvoices.paymentId} = ${payments.id}
      )`,
    })
    .from(payments)
    .leftJoin(enrolments, eq(enrolments.id, payments.forEnrolmentId))
    .where(filter)
    .orderBy(...(order?.orderBy ?? [desc(payments.createdAt), payments.id]));
  const rows = await (order ? query.limit(order.limit) : query);

  const paymentIds = rows.map(({ payment }) => payment.id);
  const refundRows = await db
    .select()
    .from(refunds)
    .where(inArray(refunds.paymentId, paymentIds))
    .orderBy(refunds.createdAt);

  return rows.map(({ payment, enrolment, invoiceIds }) => ({
    ...payment,
    card:
      payment.cardBrand && payment.cardLastFour
        ? { brand: payment.cardBrand, lastFour: payment.cardLastFour }
        : null,
    enrolment: enrolment && {
      ...enrolment,
      reservedUntil: enrolment.reservedUntil?.toISOString() ?? null,
    },
    invoiceIds,
    refunds: refundRows.filter((refund) => refund.paymentId === payment.id).map(toRefund),
    createdAt: payment.createdAt.toISOString(),
    settledAt: payment.settledAt?.toISOString() ?? null,
  }));
}

export async function getAccountPayment(
  db: Database,
  accountId: string,
  paymentId: string,
): Promise<Payment> {
  const [payment] = await findPayments(
    db,
    and(eq(payments.id, paymentId), eq(payments.accountId, accountId)),
  );
  if (!payment) {
    throw createNotFoundError('Payment', paymentId);
  }
  return payment;
}
