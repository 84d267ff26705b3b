import { and, eq, inArray } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import { invoices, paymentInvoices, payments } from '../../models/tables/billing.js';
import { getLocalDate } from '../../rules/calendar.js';
import type { MemberActor } from '../actors.js';
import { getCheckout } from '../cards/savedCards.js';
import type { Context } from '../context.js';
import { findPayments } from '../payments/paymentQueries.js';
import { getAccountBalance } from './accountBalance.js';
import { findInvoices } from './invoiceQueries.js';

export async function getBillingOverview(context: Context, member: MemberActor) {
  const { db, clock } = context;
  // Read first, so that a payment settling meanwhile never shows as neither pending nor paid.
  const pendingPayments = await findPayments(
    db,
    and(eq(payments.accountId, member.accountId), eq(payments.status, 'pending')),
  );
  const balance = await getAccountBalance(db, member, clock.now());
  return { ...balance, pendingPayments, checkout: await getCheckout(context, member) };
}

export function listInvoices({ db, clock }: Context, { accountId, centre }: MemberActor) {
  const today = getLocalDate(clock.now(), centre.timezone);
  return findInvoices(db, eq(invoices.accountId, accountId), today);
}

export async function getInvoice({ db, clock }: Context, member: MemberActor, invoiceId: string) {
  const [invoice] = await findInvoices(
    db,
    and(eq(invoices.id, invoiceId), eq(invoices.accountId, member.accountId)),
    getLocalDate(clock.now(), member.centre.timezone),
  );
  if (!invoice) {
    throw createNotFoundError('Invoice', invoiceId);
  }
  const paymentIds = db
    .select({ id: paymentInvoices.paymentId })
    .from(paymentInvoices)
    .where(eq(paymentInvoices.invoiceId, invoiceId));
  return { ...invoice, payments: await findPayments(db, inArray(payments.id, paymentIds)) };
}

export function listPayments({ db }: Context, member: MemberActor) {
  return findPayments(db, eq(payments.accountId, member.accountId));
}
