import { i18n } from '../../locales/i18n';
import type { Schema } from '../../services/apiTypes';
import type { Tone } from '../../theme/colors';
import { isZeroAmount } from '../../utils/money';

const TONES_BY_STATUS = {
  unpaid: 'warning',
  overdue: 'danger',
  pending: 'warning',
  paid: 'success',
  declined: 'danger',
  cancelled: undefined,
  refunded: 'blue',
  partlyRefunded: 'blue',
} satisfies Record<string, Tone | undefined>;

function createPill(status: keyof typeof TONES_BY_STATUS) {
  return { label: i18n.t(`statuses.${status}`, { ns: 'billing' }), tone: TONES_BY_STATUS[status] };
}

export function getInvoicePill(invoice: Schema<'Invoice'>) {
  if (invoice.status === 'void') {
    return createPill('cancelled');
  }
  if (invoice.status === 'unpaid') {
    if (invoice.pendingPaymentId) {
      return createPill('pending');
    }
    return createPill(invoice.isOverdue ? 'overdue' : 'unpaid');
  }
  if (isZeroAmount(invoice.refundedAmount)) {
    return createPill('paid');
  }
  return createPill(invoice.refundedAmount === invoice.amount ? 'refunded' : 'partlyRefunded');
}

export function getPaymentPill({ status, failureReason }: Schema<'Payment'>) {
  if (status === 'failed') {
    return createPill(failureReason ?? 'declined');
  }
  return createPill(status === 'pending' ? 'pending' : 'paid');
}

/** The centre pays a failed refund by hand, so to the member it is still pending. */
export function getRefundPill({ status }: Schema<'Refund'>) {
  return createPill(status === 'succeeded' ? 'refunded' : 'pending');
}
