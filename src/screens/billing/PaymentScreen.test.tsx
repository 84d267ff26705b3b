import { screen, userEvent } from '@testing-library/react-native';
import { buildPayment, CHECKOUT_URL } from '../../../test/fixtures/billing';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { PaymentScreen } from './PaymentScreen';

async function renderOpenPayment() {
  const services = createTestServices();
  services.api.respondTo(
    'GET /v1/payments/{paymentId}',
    buildPayment({ checkoutUrl: CHECKOUT_URL }),
  );
  await renderScreen(PaymentScreen, { services, params: { paymentId: 'payment-1' } });
  await screen.findByText('Finish paying');
  return services;
}

it('reopens the hosted page of a payment that awaits the payer', async () => {
  const { linkOpener } = await renderOpenPayment();

  await userEvent.press(screen.getByRole('button', { name: 'Open payment page' }));

  expect(linkOpener.openPaymentPage).toHaveBeenCalledWith(CHECKOUT_URL);
});

it('shows success when a cancelled payment had already been taken', async () => {
  const { api } = await renderOpenPayment();
  api.handle('POST /v1/payments/{paymentId}/cancel', () => {
    const payment = buildPayment({ status: 'succeeded' });
    api.respondTo('GET /v1/payments/{paymentId}', payment);
    return payment;
  });

  await userEvent.press(screen.getByRole('button', { name: 'Cancel payment' }));

  expect(await screen.findByText('Payment received')).toBeOnTheScreen();
});
