import {
  buildBillingOverview,
  buildPayment,
  buildRefund,
  checkouts,
  savedCard,
} from '../../test/fixtures/billing';
import type { PreviewApp } from './support/PreviewApp';
import { scene } from './support/scene';

async function openBilling(app: PreviewApp, login: 'family' | 'overdue' | 'new' | 'large') {
  await app.signIn(login);
  await app.tap('Account');
  await app.tap('Billing');
}

async function openPaidInvoice(app: PreviewApp) {
  await openBilling(app, 'family');
  await app.tap(/Mia.*Paid/);
}

async function openLargeInvoice(app: PreviewApp) {
  await openBilling(app, 'large');
  await app.tap(/Unpaid/);
}

async function openOverdueCheckout(app: PreviewApp) {
  await app.signIn('overdue');
  await app.tap('Pay now');
}

scene('invoices', ({ app }) => openBilling(app, 'family'));

scene('overdue', ({ app }) => openBilling(app, 'overdue'));

scene('pending payment and refund', async ({ app }) => {
  await app.respondTo(
    'GET /v1/billing',
    buildBillingOverview({ balanceDue: '45.00', pendingPayments: [buildPayment()] }),
  );
  await app.respondTo('GET /v1/payments', [
    buildPayment({ status: 'succeeded', refunds: [buildRefund()] }),
  ]);
  await openBilling(app, 'family');
  await app.tap('Payments');
});

scene('invoice', ({ app }) => openPaidInvoice(app));

scene('unpaid invoice', ({ app }) => openLargeInvoice(app));

scene('invoice offline', async ({ app }) => {
  await openPaidInvoice(app);
  await app.goOffline();
});

scene('pay overdue', ({ app }) => openOverdueCheckout(app));

scene('pay large amount error', async ({ app }) => {
  await app.failWith('POST /v1/payments');
  await openLargeInvoice(app);
  await app.tap('Pay this invoice');
  await app.tap(/^Pay £/);
});

scene('pay loading', async ({ app }) => {
  await app.stall('GET /v1/invoices');
  await openOverdueCheckout(app);
});

scene('pay busy', async ({ app }) => {
  await app.stall('POST /v1/payments');
  await openOverdueCheckout(app);
  await app.tap(/^Pay £/);
});

scene('pay offline', async ({ app }) => {
  await openOverdueCheckout(app);
  await app.goOffline();
});

scene('pay at reception', async ({ app }) => {
  await app.editResponse('GET /v1/billing', (billing) => ({
    ...billing,
    checkout: checkouts.reception,
  }));
  await openOverdueCheckout(app);
});

scene('nothing to pay', async ({ app }) => {
  await app.respondTo('GET /v1/invoices', []);
  await openOverdueCheckout(app);
});

scene('payment received', async ({ app }) => {
  const payment = buildPayment({ status: 'succeeded' });
  await app.respondTo('POST /v1/payments', payment);
  await app.respondTo('GET /v1/payments/{paymentId}', payment);
  await openOverdueCheckout(app);
  await app.tap(/^Pay £/);
});

scene('payment loading', async ({ app }) => {
  const pendingPayments = [buildPayment()];
  await app.editResponse('GET /v1/billing', (billing) => ({ ...billing, pendingPayments }));
  await app.stall('GET /v1/payments/{paymentId}');
  await openBilling(app, 'family');
  await app.tap(/^View$/);
});

scene('empty', ({ app }) => openBilling(app, 'new'));

scene('card refused with no payments', async ({ app }) => {
  const cardSetup = { id: 'setup-1', status: 'failed', checkoutUrl: null } as const;
  await app.respondTo('POST /v1/card-setups', cardSetup);
  await app.respondTo('GET /v1/card-setups/{setupId}', cardSetup);
  await openBilling(app, 'new');
  await app.tap('Payments');
  await app.tap('Add a card');
});

scene('remove card', async ({ app }) => {
  await openBilling(app, 'family');
  await app.tap('Remove');
});

scene('expired card offline', async ({ app }) => {
  const card = { ...savedCard, expiryYear: 2024, isExpired: true };
  await app.respondTo(
    'GET /v1/billing',
    buildBillingOverview({ checkout: { method: 'hosted_page', card } }),
  );
  await openBilling(app, 'family');
  await app.goOffline();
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
  await openPaidInvoice(app);
});

scene('invoice error', async ({ app }) => {
  await app.failWith('GET /v1/invoices/{invoiceId}');
  await openPaidInvoice(app);
});

scene('long names', ({ app }) => openBilling(app, 'large'));
