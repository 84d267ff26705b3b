import { createNotFoundError } from '../../models/AppError.js';
import { renderReceipt } from '../../pdf/renderReceipt.js';
import type { MemberActor } from '../actors.js';
import { getUser } from '../auth/users.js';
import { getInvoice } from '../billing/memberBilling.js';
import type { Context } from '../context.js';

export async function getReceipt(context: Context, member: MemberActor, invoiceId: string) {
  const invoice = await getInvoice(context, member, invoiceId);
  if (invoice.status !== 'paid') {
    throw createNotFoundError('Paid invoice', invoiceId);
  }
  const holder = await getUser(context.db, member.userId);
  const content = await renderReceipt({
    centre: member.centre,
    holderName: `${holder.firstName} ${holder.lastName}`,
    invoice,
    payment: invoice.payments.find(({ id }) => id === invoice.paidByPaymentId),
    // One payment can cover several invoices, each with refunds of its own.
    refunds: invoice.payments
      .flatMap(({ refunds }) => refunds)
      .filter((refund) => refund.invoiceId === invoice.id),
  });
  return { content, fileName: `receipt-${invoice.number}.pdf` };
}
