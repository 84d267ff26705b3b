import { screen, userEvent } from '@testing-library/react-native';
import { buildInvoice, buildPayment } from '../../../test/fixtures/billing';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import type { Schema } from '../../services/apiTypes';
import { InvoiceDetailScreen } from './InvoiceDetailScreen';

async function renderInvoice(
  overrides: Partial<Schema<'Invoice'>> = {},
  payments: Schema<'Payment'>[] = [],
) {
  const services = createTestServices();
  services.api.respondTo('GET /v1/invoices/{invoiceId}', {
    ...buildInvoice(overrides),
    payments,
  });
  const result = await renderScreen(InvoiceDetailScreen, {
    services,
    params: { invoiceId: 'invoice-1' },
  });
  await screen.findByText('Invoice no. 1001');
  return result;
}

it('leads to paying an unpaid invoice', async () => {
  const { onNavigate } = await renderInvoice();

  await userEvent.press(screen.getByRole('button', { name: 'Pay this invoice' }));

  expect(onNavigate.mock.lastCall).toMatchObject([
    { name: 'PayInvoices', params: { invoiceId: 'invoice-1' } },
  ]);
});

it('marks an invoice that was refunded in part', async () => {
  await renderInvoice({ status: 'paid', isOverdue: false, refundedAmount: '15.00' });

  expect(screen.getByText('Part refunded')).toBeOnTheScreen();
});

it('shows the due date of an unpaid invoice', async () => {
  await renderInvoice();

  expect(screen.getByText('6 Jan 2027')).toBeOnTheScreen();
});

it('omits the due date of a paid invoice', async () => {
  await renderInvoice({ status: 'paid', isOverdue: false });

  expect(screen.queryByText('6 Jan 2027')).not.toBeOnTheScreen();
});

it('does not repeat its description on a payment for this invoice alone', async () => {
  await renderInvoice({ description: 'Gala entry' }, [buildPayment({ description: 'Gala entry' })]);

  expect(screen.getAllByText('Gala entry')).toHaveLength(1);
});

it('shows the description of a payment that covered other invoices too', async () => {
  await renderInvoice({}, [buildPayment({ description: '2 invoices' })]);

  expect(screen.getByText('2 invoices')).toBeOnTheScreen();
});
