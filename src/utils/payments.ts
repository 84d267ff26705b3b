import type { Schema } from '../services/apiTypes';

export type PaymentState =
  | 'awaitingPayer'
  | 'processing'
  | 'declined'
  | 'cancelled'
  | 'spotLost'
  | 'alreadyPaid'
  | 'succeeded';

export function getPaymentState(payment: Schema<'Payment'>): PaymentState {
  if (payment.status === 'pending') {
    return payment.checkoutUrl ? 'awaitingPayer' : 'processing';
  }
  if (payment.status === 'failed') {
    return payment.failureReason ?? 'declined';
  }
  const refundReasons = payment.refunds.map(({ reason }) => reason);
  if (refundReasons.includes('booking_unavailable')) {
    return 'spotLost';
  }
  return refundReasons.includes('overpayment') ? 'alreadyPaid' : 'succeeded';
}

export function formatCard({ brand, lastFour }: { brand: string; lastFour: string }): string {
  return `${brand.charAt(0).toUpperCase()}${brand.slice(1)} ···· ${lastFour}`;
}

export function formatCardExpiry({ expiryMonth, expiryYear }: Schema<'SavedCard'>): string {
  return `${String(expiryMonth).padStart(2, '0')}/${String(expiryYear).slice(-2)}`;
}
