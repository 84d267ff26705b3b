import {
  buildBillingOverview,
  buildPayment,
  buildRefund,
  checkouts,
} from '../../test/fixtures/billing';
import type { PreviewApp } from './support/PreviewApp';
import { scene } from './support/scene';

async function openBilling(app: PreviewApp, login: 'family' | 'overdue' | 'new' | 'large') {
  await app.signIn(login);
  await app.tap('Account');
  await app.tap('Billing');
}

scene('invoices', ({ app }) => openBilling(app, 'family'));

scene('overdue', ({ app }) => openBilling(app, 'overdue'));

scene('pending payment and refund', async ({ app }) => {
  await app.respondTo(
    'GET /v1/billing',
    buildBillingOverview({ pendingPayments: [buildPayment()] }),
  );
  await app.respondTo('GET /v1/payments', [
    buildPayment({ status: 'succeeded', refunds: [buildRefund()] }),
  ]);
  await openBilling(app, 'family');
  await app.tap('Payments');
});

scene('invoice', async ({ app }) => {
  await openBilling(app, 'family');
  await app.tap(/Mia.*Paid/);
});

scene('pay overdue', async ({ app }) => {
  await app.signIn('overdue');
  await app.tap('Pay now');
});

scene('payment received', async ({ app }) => {
  const payment = buildPayment({ status: 'succeeded' });
  await app.respondTo('POST /v1/payments', payment);
  await app.respondTo('GET /v1/payments/{paymentId}', payment);
  await app.signIn('overdue');
  await app.tap('Pay now');
  await app.tap(/^Pay £/);
});

scene('empty', ({ app }) => openBilling(app, 'new'));

scene('remove card', async ({ app }) => {
  await openBilling(app, 'family');
  await app.tap('Remove');
});

scene('reception offline', async ({ app }) => {
  await app.respondTo('GET /v1/billing', buildBillingOverview({ checkout: checkouts.reception }));
  await openBilling(app, 'family');
  await app.goOffline();
});

scene('error', async ({ app }) => {
  await app.failWith('GET /v1/billing');
  await openBilling(app, 'family');
});

scene('loading', async ({ app }) => {
  await app.stall('GET /v1/billing');
  await openBilling(app, 'family');
});

scene('invoice loading', async ({ app }) => {
  await app.stall('GET /v1/invoices/{invoiceId}');
  await openBilling(app, 'family');
  await app.tap(/Mia.*Paid/);
});

scene('invoice error', async ({ app }) => {
  await app.failWith('GET /v1/invoices/{invoiceId}');
  await openBilling(app, 'family');
  await app.tap(/Mia.*Paid/);
});

scene('long names', ({ app }) => openBilling(app, 'large'));
