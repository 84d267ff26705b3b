import { act, screen, userEvent } from '@testing-library/react-native';
import { buildPayment, buildRefund } from '../../../test/fixtures/billing';
import { buildBookingDraft } from '../../../test/fixtures/booking';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { POLL_INTERVAL_MS } from '../../hooks/usePayments';
import type { Schema } from '../../services/apiTypes';
import { BookPaymentScreen } from './BookPaymentScreen';

async function renderPayment(overrides: Partial<Schema<'Payment'>>) {
  const services = createTestServices();
  services.api.respondTo('GET /v1/payments/{paymentId}', buildPayment(overrides));
  const params = { draft: buildBookingDraft(), paymentId: 'payment-1' };
  return { services, ...(await renderScreen(BookPaymentScreen, { services, params })) };
}

it('confirms the booking once polling finds the payment succeeded', async () => {
  const { services } = await renderPayment({ status: 'pending' });
  await screen.findByText('Waiting for your bank');

  services.api.respondTo('GET /v1/payments/{paymentId}', buildPayment({ status: 'succeeded' }));

  expect(await screen.findByText('Mia is booked in!')).toBeOnTheScreen();
});

it('stops polling once the payment has failed', async () => {
  const { services } = await renderPayment({ status: 'failed', failureReason: 'declined' });
  await screen.findByText('Your card was declined');

  await act(() => jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS));

  expect(services.api.getInputs('GET /v1/payments/{paymentId}')).toHaveLength(1);
});

it('plays one haptic when the payment has succeeded', async () => {
  const { services } = await renderPayment({ status: 'succeeded' });

  await screen.findByText('Mia is booked in!');

  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

it('leads from the confirmation to Schedule', async () => {
  const { onNavigate } = await renderPayment({ status: 'succeeded' });

  await userEvent.press(await screen.findByRole('button', { name: 'View schedule' }));

  expect(onNavigate.mock.lastCall).toMatchObject([
    { name: 'Tabs', params: { screen: 'Schedule' } },
  ]);
});

it('starts a new attempt after a declined card', async () => {
  const { onNavigate } = await renderPayment({ status: 'failed', failureReason: 'declined' });

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(onNavigate.mock.lastCall).toMatchObject([{ type: 'REPLACE', name: 'BookConfirm' }]);
});

it('reports a refund, not a booking, when the payment succeeded after the spot had gone', async () => {
  await renderPayment({ status: 'succeeded', refunds: [buildRefund()] });

  expect(await screen.findByText('We couldn’t keep the spot')).toBeOnTheScreen();
});

it('returns to the class list with the lost option after a refund', async () => {
  const { onNavigate } = await renderPayment({ status: 'succeeded', refunds: [buildRefund()] });

  await userEvent.press(await screen.findByRole('button', { name: 'Choose another class' }));

  expect(onNavigate.mock.lastCall).toMatchObject([
    { name: 'BookOption', params: { attemptedOptionId: 'class-monday' } },
  ]);
});
