import { addMinutes } from 'date-fns';

const RESERVATION_MINUTES = 10;
const CHECKOUT_TIMEOUT_MINUTES = 30;

export function calculateReservationEnd(now: Date): Date {
  return addMinutes(now, RESERVATION_MINUTES);
}

/** Outlasts the reservation, so that a slow payer still gets a spot that nobody else took. */
export function hasCheckoutTimedOut(createdAt: Date, now: Date): boolean {
  return addMinutes(createdAt, CHECKOUT_TIMEOUT_MINUTES) <= now;
}

interface PendingPayment {
  checkoutUrl: string | null;
  providerRef: string | null;
  createdAt: Date;
}

/**
 * Whether the member may have left the app expecting the payment to succeed: the gateway was
 * processing it, or gave no answer to the request that started it.
 */
export function wasReportedAsProcessing(payment: PendingPayment, now: Date): boolean {
  const hasFirstRequestEnded =
    payment.providerRef !== null || addMinutes(payment.createdAt, 1) <= now;
  return payment.checkoutUrl === null && hasFirstRequestEnded;
}

/** A card is valid through the last day of its expiry month. `today` is `YYYY-MM-DD`. */
export function isCardExpired(
  { expiryYear, expiryMonth }: { expiryYear: number; expiryMonth: number },
  today: string,
): boolean {
  return `${expiryYear}-${String(expiryMonth).padStart(2, '0')}` < today.slice(0, 7);
}
