import { screen, userEvent } from '@testing-library/react-native';
import {
  buildBillingOverview,
  buildInvoice,
  buildPayment,
  buildRefund,
  CHECKOUT_URL,
  checkouts,
} from '../../../test/fixtures/billing';
import { createTestServices } from '../../../test/support/createTestServices';
import { pressButton } from '../../../test/support/pressButton';
import { renderScreen } from '../../../test/support/renderScreen';
import type { Schema } from '../../services/apiTypes';
import { BillingScreen } from './BillingScreen';

async function renderBilling(overrides: Partial<Schema<'BillingOverview'>> = {}) {
  const services = createTestServices();
  services.api.respondTo('GET /v1/billing', buildBillingOverview(overrides));
  services.api.respondTo('GET /v1/invoices', [buildInvoice()]);
  services.api.respondTo('GET /v1/payments', [
    buildPayment({ status: 'succeeded', refunds: [buildRefund()] }),
  ]);
  const { onNavigate } = await renderScreen(BillingScreen, { services });
  await screen.findByText('Holiday swim camp');
  return { services, onNavigate };
}

it('opens an invoice from the list', async () => {
  const { onNavigate } = await renderBilling();

  await pressButton(/Holiday swim camp/);

  expect(onNavigate.mock.lastCall).toMatchObject([
    { name: 'InvoiceDetail', params: { invoiceId: 'invoice-1' } },
  ]);
});

it('offers to book a class when there are no invoices', async () => {
  const services = createTestServices();
  services.api.respondTo('GET /v1/billing', buildBillingOverview());
  services.api.respondTo('GET /v1/invoices', []);
  const { onNavigate } = await renderScreen(BillingScreen, { services });

  await userEvent.press(await screen.findByRole('button', { name: 'Book a class' }));

  expect(onNavigate.mock.lastCall).toMatchObject([{ name: 'BookClass' }]);
});

it('lists a refund as a negative amount', async () => {
  await renderBilling();

  await userEvent.press(screen.getByRole('tab', { name: 'Payments' }));

  expect(await screen.findByText('-£45.00')).toBeOnTheScreen();
});

it('leads back to a payment that is still pending', async () => {
  const { onNavigate } = await renderBilling({ pendingPayments: [buildPayment()] });

  await pressButton('View');

  expect(onNavigate.mock.lastCall).toMatchObject([
    { name: 'Payment', params: { paymentId: 'payment-1' } },
  ]);
});

it('shows the card once its set-up has succeeded', async () => {
  const { services } = await renderBilling({ checkout: checkouts.hostedPage });
  services.api.respondTo('POST /v1/card-setups', {
    id: 'setup-1',
    status: 'pending',
    checkoutUrl: CHECKOUT_URL,
  });
  services.api.respondTo('GET /v1/card-setups/{setupId}', {
    id: 'setup-1',
    status: 'succeeded',
    checkoutUrl: null,
  });
  services.api.respondTo('GET /v1/billing', buildBillingOverview());

  await pressButton('Add a card');

  expect(await screen.findByText('Visa ···· 4242')).toBeOnTheScreen();
});

it('removes the card after a confirmation', async () => {
  const { services } = await renderBilling();
  services.api.respondTo('DELETE /v1/saved-card', undefined);
  services.api.respondTo(
    'GET /v1/billing',
    buildBillingOverview({ checkout: checkouts.hostedPage }),
  );

  await pressButton('Remove');
  await pressButton('Remove card');

  expect(await screen.findByText('No saved card')).toBeOnTheScreen();
});

it('shows no card controls without a gateway', async () => {
  await renderBilling({ checkout: checkouts.reception });

  expect(screen.queryByRole('button', { name: /card/ })).not.toBeOnTheScreen();
});
