import { and, desc, eq, ne, type SQL, sql } from 'drizzle-orm';
import { type Database, getOnlyRow, type Transaction } from '../../models/database.js';
import type { Refund } from '../../models/schemas/billing.js';
import { INVOICE_REFUNDED_AMOUNT } from '../../models/sqlFragments.js';
import { invoices } from '../../models/tables/billing.js';
import { enrolments } from '../../models/tables/enrolments.js';
import type { EnrolmentFunds, InvoiceReturn } from '../../rules/cancellationAmount.js';
import { isPositiveAmount, subtractAmount, sumAmounts } from '../../rules/money.js';
import { insertRefund } from '../payments/refunds.js';

/** Condition on `enrolments`: this one, and each that it was moved from, back to the first. */
function isInMoveChain(enrolmentId: string): SQL {
  // With `in`, the planner overestimates the chain and scans every centre's enrolments.
  return sql`${enrolments.id} = any(array(
    with recursive chain (id) as (
      select ${enrolmentId}::uuid
      union all
      select moved.moved_from_enrolment_id from ${enrolments} moved join chain using (id)
    )
    select id from chain
  ))`;
}

export async function getEnrolmentFunds(
  db: Database,
  enrolmentId: string,
): Promise<EnrolmentFunds> {
  const rows = await db
    .select({
      enrolment: enrolments,
      invoice: invoices,
      refundedAmount: INVOICE_REFUNDED_AMOUNT,
    })
    .from(enrolments)
    .leftJoin(invoices, and(eq(invoices.enrolmentId, enrolments.id), ne(invoices.status, 'void')))
    .where(isInMoveChain(enrolmentId))
    .orderBy(desc(eq(invoices.status, 'unpaid')), desc(invoices.number));

  const own = getOnlyRow(rows.filter(({ enrolment }) => enrolment.id === enrolmentId));
  const first = getOnlyRow(rows.filter(({ enrolment }) => !enrolment.movedFromEnrolmentId));
  const fundingInvoices = rows.flatMap(({ invoice, refundedAmount }) =>
    invoice ? [{ ...invoice, netAmount: subtractAmount(invoice.amount, refundedAmount) }] : [],
  );
  const bookedAmounts = [own.invoice?.amount, own.enrolment.carriedAmount].flatMap((amount) =>
    amount ? [{ amount }] : [],
  );
  return {
    pricePerSession: own.enrolment.pricePerSession,
    bookedAmount: bookedAmounts.length > 0 ? sumAmounts(bookedAmounts) : null,
    invoicedAmount:
      first.invoice && sumAmounts(fundingInvoices.map(({ netAmount }) => ({ amount: netAmount }))),
    invoices: fundingInvoices,
  };
}

/** Refunds each paid invoice's part, and takes an unpaid one's off it. Needs the account lock. */
export async function applyReturns(
  tx: Transaction,
  returns: InvoiceReturn[],
  reason: Refund['reason'],
  now: Date,
): Promise<Refund[]> {
  const issuedRefunds: Refund[] = [];
  for (const { invoice, amount } of returns) {
    const { id: invoiceId, paidByPaymentId: paymentId } = invoice;
    if (paymentId) {
      issuedRefunds.push(await insertRefund(tx, { paymentId, invoiceId, amount, reason }, now));
    } else {
      const remainder = subtractAmount(invoice.netAmount, amount);
      await tx
        .update(invoices)
        .set(isPositiveAmount(remainder) ? { amount: remainder } : { status: 'void' })
        .where(eq(invoices.id, invoiceId));
    }
  }
  return issuedRefunds;
}
