import { screen, userEvent } from '@testing-library/react-native';
import { buildPayment } from '../../../test/fixtures/billing';
import { buildMoveDraft, moveReservation } from '../../../test/fixtures/moves';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import type { Schema } from '../../services/apiTypes';
import { PaymentScreen } from '../billing/PaymentScreen';
import { MovePaymentScreen } from './MovePaymentScreen';

const params = { draft: buildMoveDraft(), paymentId: 'payment-1' };

function createServices(status: Schema<'TransferStatus'>) {
  const services = createTestServices();
  services.api.respondTo(
    'GET /v1/payments/{paymentId}',
    buildPayment({ purpose: 'booking', enrolment: moveReservation, status }),
  );
  return services;
}

const pressRetry = async () =>
  userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

it('confirms the move once the payment has succeeded', async () => {
  await renderScreen(MovePaymentScreen, { services: createServices('succeeded'), params });

  expect(await screen.findByText('Mia has moved!')).toBeOnTheScreen();
});

it('says that the old class is kept after a declined card', async () => {
  await renderScreen(MovePaymentScreen, { services: createServices('failed'), params });

  expect(await screen.findByText(/old class stays booked/)).toBeOnTheScreen();
});

it('starts a new attempt after a declined card', async () => {
  const services = createServices('failed');
  const { onNavigate } = await renderScreen(MovePaymentScreen, { services, params });

  await pressRetry();

  expect(onNavigate.mock.lastCall).toMatchObject([{ type: 'REPLACE', name: 'MoveConfirm' }]);
});

it('retries the move, not a booking, when the payment was opened from Billing', async () => {
  const services = createServices('failed');
  const { onNavigate } = await renderScreen(PaymentScreen, { services, params });

  await pressRetry();

  expect(onNavigate.mock.lastCall).toMatchObject([
    { name: 'MoveClass', params: { enrolmentId: 'enrolment-old' } },
  ]);
});
