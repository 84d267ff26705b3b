import { buildPayment, buildRefund, CHECKOUT_URL } from '../../test/fixtures/billing';
import type { Schema } from '../services/apiTypes';
import { getPaymentState, type PaymentState } from './payments';

it.each<[string, PaymentState, Partial<Schema<'Payment'>>]>([
  ['pending with a checkoutUrl', 'awaitingPayer', { status: 'pending', checkoutUrl: CHECKOUT_URL }],
  ['pending without a checkoutUrl', 'processing', { status: 'pending', checkoutUrl: null }],
  ['declined', 'declined', { status: 'failed', failureReason: 'declined' }],
  ['cancelled', 'cancelled', { status: 'failed', failureReason: 'cancelled' }],
  [
    'refunded as booking_unavailable',
    'spotLost',
    { status: 'succeeded', refunds: [buildRefund({ reason: 'booking_unavailable' })] },
  ],
  [
    'refunded as overpayment',
    'alreadyPaid',
    { status: 'succeeded', refunds: [buildRefund({ reason: 'overpayment' })] },
  ],
  ['succeeded', 'succeeded', { status: 'succeeded' }],
])('a payment that is %s has the state %s', (_condition, expectedState, overrides) => {
  expect(getPaymentState(buildPayment(overrides))).toBe(expectedState);
});
