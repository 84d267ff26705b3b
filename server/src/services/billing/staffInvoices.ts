import { and, asc, eq } from 'drizzle-orm';
import { AppError, createNotFoundError } from '../../models/AppError.js';
import { type Database, getOnlyRow, type Transaction } from '../../models/database.js';
import type { Invoice } from '../../models/schemas/billing.js';
import { createNestedPage, isAfterNestedCursor } from '../../models/schemas/nestedPaging.js';
import type { InvoiceQuery, NewInvoice } from '../../models/schemas/staffBilling.js';
import { invoices } from '../../models/tables/billing.js';
import { getLocalDate } from '../../rules/calendar.js';
import { isSameAmount } from '../../rules/money.js';
import type { StaffActor } from '../actors.js';
import { lockAccount } from '../capacity/locks.js';
import type { Context } from '../context.js';
import { isCentreAccount, lockCentreAccount } from './centreAccounts.js';
import { findInvoices } from './invoiceQueries.js';

async function getCentreInvoice(db: Database, staff: StaffActor, invoiceId: string, now: Date) {
  const [invoice] = await findInvoices(
    db,
    and(eq(invoices.id, invoiceId), isCentreAccount(invoices.accountId, staff)),
    getLocalDate(now, staff.centre.timezone),
  );
  if (!invoice) {
    throw createNotFoundError('Invoice', invoiceId);
  }
  return invoice;
}

/** Locks the invoice's account, and returns the invoice as it is under that lock. */
export async function lockCentreInvoice(
  tx: Transaction,
  staff: StaffActor,
  invoiceId: string,
  now: Date,
): Promise<Invoice> {
  const { accountId } = await getCentreInvoice(tx, staff, invoiceId, now);
  await lockAccount(tx, accountId);
  return getCentreInvoice(tx, staff, invoiceId, now);
}

/**
 * Inserts the invoice, or updates the description and due date of the one with this `externalId`.
 * Needs the account lock. Returns the invoice's id.
 */
export async function upsertInvoice(
  tx: Transaction,
  input: NewInvoice,
  now: Date,
): Promise<string> {
  const { description, dueOn } = input;
  const invoice = getOnlyRow(
    await tx
      .insert(invoices)
      .values({ ...input, status: 'unpaid', createdAt: now })
      .onConflictDoUpdate({
        target: [invoices.accountId, invoices.externalId],
        set: { description, dueOn },
      })
      .returning(),
  );
  if (!isSameAmount(invoice.amount, input.amount)) {
    throw new AppError(
      'invoice_not_editable',
      `Invoice ${input.externalId} was raised for ${invoice.amount}: void it and raise another`,
    );
  }
  return invoice.id;
}

export function raiseInvoice({ db, clock }: Context, staff: StaffActor, input: NewInvoice) {
  return db.transaction(async (tx) => {
    await lockCentreAccount(tx, staff, input.accountId);
    const invoiceId = await upsertInvoice(tx, input, clock.now());
    return getCentreInvoice(tx, staff, invoiceId, clock.now());
  });
}

export function voidInvoice({ db, clock }: Context, staff: StaffActor, invoiceId: string) {
  return db.transaction(async (tx) => {
    const { status } = await lockCentreInvoice(tx, staff, invoiceId, clock.now());
    if (status === 'paid') {
      throw new AppError('invoice_not_editable', `Invoice ${invoiceId} is paid: refund it instead`);
    }
    await tx.update(invoices).set({ status: 'void' }).where(eq(invoices.id, invoiceId));
    return getCentreInvoice(tx, staff, invoiceId, clock.now());
  });
}

export async function listCentreInvoices(
  { db, clock }: Context,
  staff: StaffActor,
  query: InvoiceQuery,
) {
  const filter = and(
    isCentreAccount(invoices.accountId, staff, query.accountId),
    query.status && eq(invoices.status, query.status),
    isAfterNestedCursor(invoices.accountId, invoices.id, query.cursor),
  );
  const today = getLocalDate(clock.now(), staff.centre.timezone);
  const order = { orderBy: [asc(invoices.accountId), asc(invoices.id)], limit: query.limit + 1 };
  return createNestedPage(
    await findInvoices(db, filter, today, order),
    query,
    (row) => row.accountId,
  );
}
