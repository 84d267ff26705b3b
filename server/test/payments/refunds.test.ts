import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createBookingScenario } from '../fixtures/bookingScenario.js';
import { payAtReception, raiseInvoice } from '../fixtures/bookings.js';
import { createTestCentre } from '../fixtures/centres.js';
import { startGatewayServer } from '../support/startGatewayServer.js';

const { server, gateway, runReconciliation } = await startGatewayServer();

/** An invoice of 45.00 that was paid by `method`. */
async function createPaidInvoice(method: 'card' | 'reception' = 'card') {
  const { centre, family, requestPayment, completeCheckout, listInvoices } =
    await createBookingScenario(server);
  const invoice = await raiseInvoice(centre, family.accountId);
  const payment =
    method === 'card'
      ? await completeCheckout((await requestPayment().expect(200)).body)
      : await payAtReception(centre, invoice);

  return {
    invoice,
    payment,
    listInvoices,
    requestRefund: (amount: string, idempotencyKey: string = randomUUID()) =>
      centre.staff
        .post('/v1/staff/refunds')
        .send({ invoiceId: invoice.id, amount, idempotencyKey }),
    completeRefund: (refundId: string) =>
      centre.staff.post(`/v1/staff/refunds/${refundId}/complete`),
    listRefunds: async () => (await centre.staff.get('/v1/staff/refunds').expect(200)).body.items,
  };
}

describe('refunding an invoice', () => {
  it('returns the amount to the card', async () => {
    const { payment, requestRefund, listRefunds } = await createPaidInvoice();

    await requestRefund('20.00').expect(200);
    await server.runQueuedJobs();

    expect(await listRefunds()).toMatchObject([{ status: 'succeeded' }]);
    expect(gateway.ledger.getNetCharge(payment.id)).toBe('25.00');
  });

  it('creates one refund when the request is repeated', async () => {
    const { requestRefund, listRefunds } = await createPaidInvoice();

    await requestRefund('20.00', 'key').expect(200);
    await requestRefund('20.00', 'key').expect(200);

    expect(await listRefunds()).toHaveLength(1);
  });

  it('leaves the invoice paid after a full refund', async () => {
    const { requestRefund, listInvoices } = await createPaidInvoice();

    await requestRefund('45.00').expect(200);

    expect(await listInvoices()).toMatchObject([{ status: 'paid', refundedAmount: '45.00' }]);
  });

  it('refuses more than the earlier refunds have left', async () => {
    const { requestRefund } = await createPaidInvoice();
    await requestRefund('20.00').expect(200);

    expect((await requestRefund('25.01').expect(409)).body.code).toBe('refund_exceeds_payment');
  });

  it("answers 404 for another centre's invoice", async () => {
    const { invoice } = await createPaidInvoice();
    const { staff } = await createTestCentre(server);
    const input = { invoiceId: invoice.id, amount: '5.00', idempotencyKey: 'key' };

    expect((await staff.post('/v1/staff/refunds').send(input)).status).toBe(404);
  });

  it("refunds once when the gateway's response is lost", async () => {
    const { payment, requestRefund, listRefunds } = await createPaidInvoice();
    await requestRefund('20.00').expect(200);
    gateway.setFault('drop_response');
    await server.runQueuedJobs();
    gateway.setFault(null);

    await runReconciliation();

    expect(await listRefunds()).toMatchObject([{ status: 'succeeded' }]);
    expect(gateway.ledger.getNetCharge(payment.id)).toBe('25.00');
  });

  it('leaves the refund of a reception payment pending for staff', async () => {
    const { requestRefund, listRefunds } = await createPaidInvoice('reception');

    await requestRefund('20.00').expect(200);
    await runReconciliation();

    expect(await listRefunds()).toMatchObject([{ status: 'pending' }]);
  });

  it('marks the refund as failed when the gateway fails it', async () => {
    const { requestRefund, listRefunds } = await createPaidInvoice();
    gateway.ledger.refundStatus = 'failed';

    await requestRefund('20.00').expect(200);
    await server.runQueuedJobs();

    expect(await listRefunds()).toMatchObject([{ status: 'failed' }]);
  });
});

describe('POST /v1/staff/refunds/{refundId}/complete', () => {
  it('succeeds for a reception payment', async () => {
    const { requestRefund, completeRefund } = await createPaidInvoice('reception');
    const { body: refund } = await requestRefund('20.00').expect(200);

    expect((await completeRefund(refund.id).expect(200)).body.status).toBe('succeeded');
  });

  it('succeeds after the gateway failed the refund', async () => {
    const { requestRefund, completeRefund } = await createPaidInvoice();
    gateway.ledger.refundStatus = 'failed';
    const { body: refund } = await requestRefund('20.00').expect(200);
    await server.runQueuedJobs();

    expect((await completeRefund(refund.id).expect(200)).body.status).toBe('succeeded');
  });

  it('answers refund_in_progress while the gateway has it', async () => {
    const { requestRefund, completeRefund } = await createPaidInvoice();
    const { body: refund } = await requestRefund('20.00').expect(200);

    expect((await completeRefund(refund.id).expect(409)).body.code).toBe('refund_in_progress');
  });
});
