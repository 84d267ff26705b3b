import { describe, expect, it } from 'vitest';
import { createBookingFamily, createBookingScenario } from '../fixtures/bookingScenario.js';
import { payAtReception, raiseInvoice } from '../fixtures/bookings.js';
import { startGatewayServer } from '../support/startGatewayServer.js';

const { server } = await startGatewayServer();

async function createOverdueScenario() {
  const scenario = await createBookingScenario(server);
  return { ...scenario, invoice: await raiseInvoice(scenario.centre, scenario.family.accountId) };
}

async function startOverduePayment() {
  const scenario = await createOverdueScenario();
  return { ...scenario, payment: (await scenario.requestPayment().expect(200)).body };
}

describe('paying the overdue invoices', () => {
  it('keeps bookings blocked while the payment is pending', async () => {
    const { requestBooking } = await startOverduePayment();

    expect((await requestBooking()).body.code).toBe('account_overdue');
  });

  it('unblocks bookings when the payment succeeds', async () => {
    const { payment, completeCheckout, requestBooking } = await startOverduePayment();

    await completeCheckout(payment);

    expect((await requestBooking()).status).toBe(200);
  });

  it('keeps bookings blocked when the payment fails', async () => {
    const { payment, completeCheckout, requestBooking } = await startOverduePayment();

    await completeCheckout(payment, 'declines');

    expect((await requestBooking()).body.code).toBe('account_overdue');
  });

  it('lists both attempts on the invoice after a failure and a retry', async () => {
    const { family, invoice, payment, completeCheckout, requestPayment } =
      await startOverduePayment();
    await completeCheckout(payment, 'declines');
    server.clock.setTime('2027-01-04T09:01:00Z');
    await completeCheckout((await requestPayment().expect(200)).body);

    const { body } = await family.api.get(`/v1/invoices/${invoice.id}`).expect(200);

    expect(body).toMatchObject({
      status: 'paid',
      payments: [{ status: 'succeeded' }, { status: 'failed' }],
    });
  });

  it('leaves out an invoice that is not due yet', async () => {
    const { centre, family, invoice, requestPayment } = await createOverdueScenario();
    await raiseInvoice(centre, family.accountId, { dueOn: '2027-02-01' });

    expect((await requestPayment().expect(200)).body.invoiceIds).toEqual([invoice.id]);
  });

  it('answers price_changed when another invoice has become overdue', async () => {
    const { centre, family, requestPayment } = await createOverdueScenario();
    await raiseInvoice(centre, family.accountId);

    expect((await requestPayment().expect(409)).body.code).toBe('price_changed');
  });

  it('answers payment_in_progress while another payment is pending', async () => {
    const { requestPayment } = await startOverduePayment();

    expect((await requestPayment().expect(409)).body.code).toBe('payment_in_progress');
  });

  it('answers invoice_not_payable when nothing is overdue', async () => {
    const { requestPayment } = await createBookingScenario(server);

    expect((await requestPayment().expect(409)).body.code).toBe('invoice_not_payable');
  });

  it('refunds the invoice that was paid at reception meanwhile', async () => {
    const { centre, family, invoice, requestPayment, completeCheckout } =
      await createOverdueScenario();
    await raiseInvoice(centre, family.accountId, { amount: '10.00' });
    const { body: payment } = await requestPayment({ expectedAmount: '55.00' }).expect(200);
    await payAtReception(centre, invoice);

    expect((await completeCheckout(payment)).refunds).toMatchObject([
      { amount: '45.00', reason: 'overpayment' },
    ]);
  });

  it('refunds an invoice that was voided meanwhile', async () => {
    const { centre, invoice, payment, completeCheckout } = await startOverduePayment();
    await centre.staff.post(`/v1/staff/invoices/${invoice.id}/void`).expect(200);

    expect((await completeCheckout(payment)).refunds).toMatchObject([{ amount: '45.00' }]);
  });
});

describe('paying chosen invoices', () => {
  it('pays one that is not due yet', async () => {
    const { centre, family, saveCard, requestPayment, listInvoices } =
      await createBookingScenario(server);
    const invoice = await raiseInvoice(centre, family.accountId, { dueOn: '2027-02-01' });
    await saveCard();

    await requestPayment({ invoiceIds: [invoice.id], useSavedCard: true }).expect(200);

    expect(await listInvoices()).toMatchObject([{ status: 'paid', pendingPaymentId: null }]);
  });

  it('answers invoice_not_payable for a paid invoice', async () => {
    const { centre, invoice, requestPayment } = await createOverdueScenario();
    await payAtReception(centre, invoice);

    const { body } = await requestPayment({ invoiceIds: [invoice.id] }).expect(409);

    expect(body.code).toBe('invoice_not_payable');
  });

  it("answers 404 for another family's invoice", async () => {
    const { centre, timetable, invoice } = await createOverdueScenario();
    const other = await createBookingFamily(server, centre, timetable);

    expect((await other.requestPayment({ invoiceIds: [invoice.id] })).status).toBe(404);
  });
});
