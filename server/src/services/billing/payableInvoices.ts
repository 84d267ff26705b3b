import { and, eq, inArray } from 'drizzle-orm';
import { AppError, createNotFoundError } from '../../models/AppError.js';
import type { Transaction } from '../../models/database.js';
import type { Invoice } from '../../models/schemas/billing.js';
import { invoices } from '../../models/tables/billing.js';
import { findInvoices } from './invoiceQueries.js';

function assertInvoiceUnpaid({ id, status }: Pick<Invoice, 'id' | 'status'>): void {
  if (status !== 'unpaid') {
    throw new AppError('invoice_not_payable', `Invoice ${id} has status ${status}`);
  }
}

/** The invoices in `invoiceIds`, or without it every overdue one. Needs the account lock. */
export async function getPayableInvoices(
  tx: Transaction,
  accountId: string,
  invoiceIds: string[] | undefined,
  today: string,
): Promise<Invoice[]> {
  const filter = invoiceIds ? inArray(invoices.id, invoiceIds) : eq(invoices.status, 'unpaid');
  const found = await findInvoices(tx, and(eq(invoices.accountId, accountId), filter), today);

  const missingId = invoiceIds?.find((id) => !found.some((invoice) => invoice.id === id));
  if (missingId) {
    throw createNotFoundError('Invoice', missingId);
  }
  found.forEach(assertInvoiceUnpaid);
  const payable = invoiceIds ? found : found.filter((invoice) => invoice.isOverdue);
  if (payable.length === 0) {
    throw new AppError('invoice_not_payable', 'No invoice is overdue');
  }
  return payable;
}

/** The description of a payment, which the member reads. */
export function describeInvoices(paidInvoices: Invoice[]): string {
  const [first] = paidInvoices;
  return first && paidInvoices.length === 1 ? first.description : `${paidInvoices.length} invoices`;
}
