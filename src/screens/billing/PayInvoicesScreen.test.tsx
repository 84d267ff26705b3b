import { act, screen, userEvent } from '@testing-library/react-native';
import {
  buildBillingOverview,
  buildInvoice,
  buildPayment,
  checkouts,
  overdueBalance,
} from '../../../test/fixtures/billing';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import type { Schema } from '../../services/apiTypes';
import { PayInvoicesScreen } from './PayInvoicesScreen';

async function renderCheckout(
  invoices = [buildInvoice()],
  checkout: Schema<'Checkout'> = checkouts.savedCard,
) {
  const services = createTestServices();
  services.api.respondTo('GET /v1/billing', buildBillingOverview({ ...overdueBalance, checkout }));
  services.api.respondTo('GET /v1/invoices', invoices);
  services.api.respondTo('POST /v1/payments', buildPayment());
  await renderScreen(PayInvoicesScreen, { services });
  await screen.findByText('Total');
  return services;
}

const PAY_BUTTON = { name: 'Pay £45.00' };

it('pays only the overdue invoices', async () => {
  const { api } = await renderCheckout([
    buildInvoice(),
    buildInvoice({ id: 'invoice-2', isOverdue: false }),
  ]);

  await userEvent.press(screen.getByRole('button', PAY_BUTTON));

  expect(api.getInputs('POST /v1/payments')).toMatchObject([
    { body: { invoiceIds: ['invoice-1'], expectedAmount: '45.00' } },
  ]);
});

it('repeats the idempotency key when a failed request is retried', async () => {
  const { api } = await renderCheckout();
  api.failWith('POST /v1/payments', 'unreachable');

  await userEvent.press(screen.getByRole('button', PAY_BUTTON));
  await screen.findByText(/can’t reach your centre/);
  await userEvent.press(screen.getByRole('button', PAY_BUTTON));

  const keys = api.getInputs('POST /v1/payments').map(({ body }) => body.idempotencyKey);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('offers the pending payment instead of a second one', async () => {
  await renderCheckout([buildInvoice({ pendingPaymentId: 'payment-1' })]);

  expect(screen.getByText('Payment in progress')).toBeOnTheScreen();
  expect(screen.queryByRole('button', PAY_BUTTON)).not.toBeOnTheScreen();
});

it('reloads the amount after a 409', async () => {
  const { api } = await renderCheckout();
  api.failWith('POST /v1/payments', 'price_changed', 409);
  api.respondTo(
    'GET /v1/billing',
    buildBillingOverview({ ...overdueBalance, overdueAmount: '60.00' }),
  );

  await userEvent.press(screen.getByRole('button', PAY_BUTTON));

  expect(await screen.findByRole('button', { name: 'Pay £60.00' })).toBeOnTheScreen();
});

it('disables paying and says why when offline', async () => {
  const { network } = await renderCheckout();

  act(() => network.setConnected(false));

  expect(screen.getByText(/Reconnect to pay/)).toBeOnTheScreen();
  expect(screen.getByRole('button', PAY_BUTTON)).toBeDisabled();
});

it('points to reception without a gateway', async () => {
  await renderCheckout([buildInvoice()], checkouts.reception);

  expect(screen.getByText('Pay at reception')).toBeOnTheScreen();
  expect(screen.queryByRole('button', PAY_BUTTON)).not.toBeOnTheScreen();
});

it('offers Close in place of paying without a gateway', async () => {
  await renderCheckout([buildInvoice()], checkouts.reception);

  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
});
