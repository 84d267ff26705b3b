import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createHttpPaymentGateway } from '../../src/integrations/httpPaymentGateway.js';
import { PaymentGatewayError } from '../../src/integrations/paymentGateway.js';
import { createBookingScenario } from '../fixtures/bookingScenario.js';
import { startGatewayServer } from '../support/startGatewayServer.js';
import { startServerProcess } from '../support/startServerProcess.js';

const { server, gateway, runReconciliation } = await startGatewayServer();

const CONFIRMED = [{ status: 'succeeded', enrolment: { status: 'active' }, refunds: [] }];

async function createSavedCardScenario() {
  const scenario = await createBookingScenario(server);
  await scenario.saveCard();
  const listCharges = () =>
    [...gateway.ledger.checkouts.values()].filter(
      ({ type, status, request }) =>
        type === 'payment' &&
        status === 'succeeded' &&
        request?.merchant.code === scenario.centre.code,
    );
  return { ...scenario, listCharges };
}

describe("when the gateway's response to a charge is lost", () => {
  it('the payment stays pending', async () => {
    const { book } = await createSavedCardScenario();
    gateway.setFault('drop_response');

    expect(await book({ useSavedCard: true })).toMatchObject({
      status: 'pending_payment',
      payment: { status: 'pending' },
    });
  });

  it('the job confirms the booking with one charge', async () => {
    const { book, listPayments, listCharges } = await createSavedCardScenario();
    gateway.setFault('drop_response');
    await book({ useSavedCard: true });
    gateway.setFault(null);

    await runReconciliation();

    expect(await listPayments()).toMatchObject(CONFIRMED);
    expect(listCharges()).toHaveLength(1);
  });
});

describe('when the gateway takes a charge but does not answer within the timeout', () => {
  it('the job confirms the pending booking with one charge', async () => {
    const { book, listPayments, listCharges } = await createSavedCardScenario();
    gateway.setFault('hang');
    const { status } = await book({ useSavedCard: true });
    expect(status).toBe('pending_payment');
    gateway.setFault(null);

    await runReconciliation();

    expect(await listPayments()).toMatchObject(CONFIRMED);
    expect(listCharges()).toHaveLength(1);
  });
});

describe('when the gateway is unavailable at checkout', () => {
  it('reading the payment later yields its checkout URL', async () => {
    const { bookByCard, getPayment } = await createBookingScenario(server);
    gateway.setFault('unavailable');
    const { payment } = await bookByCard();
    gateway.setFault(null);

    expect((await getPayment(payment.id)).checkoutUrl).toContain('/checkout/');
  });

  it('the saved card is not charged once 30 minutes have passed', async () => {
    const { book, listPayments, listCharges } = await createSavedCardScenario();
    gateway.setFault('unavailable');
    await book({ useSavedCard: true });
    gateway.setFault(null);
    server.clock.setTime('2027-01-04T09:30:00Z');

    await runReconciliation();

    expect(await listPayments()).toMatchObject([{ status: 'failed' }]);
    expect(listCharges()).toEqual([]);
  });
});

describe('when the server is killed between the charge and its settlement', () => {
  it('the job confirms the booking with one charge', async () => {
    const { family, student, timetable, listPayments, listCharges } =
      await createSavedCardScenario();
    const serverProcess = await startServerProcess(server);
    onTestFinished(serverProcess.kill);
    gateway.setFault('hang');
    const request = serverProcess
      .createClient(family)
      .post('/v1/bookings')
      .send({
        studentId: student.id,
        classId: timetable.classOffering.id,
        idempotencyKey: randomUUID(),
        expectedAmount: '180.00',
        useSavedCard: true,
      })
      .catch((error: unknown) => error);
    await vi.waitUntil(() => listCharges().length > 0, { timeout: 30_000 });
    await serverProcess.kill();
    expect(await request).toBeInstanceOf(Error);
    gateway.setFault(null);

    await runReconciliation();

    expect(await listPayments()).toMatchObject(CONFIRMED);
    expect(listCharges()).toHaveLength(1);
  });
});

describe('the HTTP gateway client', () => {
  const { config } = server.context;

  it('throws PaymentGatewayError when the gateway does not answer within the timeout', async () => {
    const client = createHttpPaymentGateway({ ...config, PAYMENT_GATEWAY_TIMEOUT_MS: 50 });
    gateway.setFault('hang');

    await expect(client?.cancelPayment(randomUUID())).rejects.toThrow(PaymentGatewayError);
  });

  it('throws PaymentGatewayError when the key is refused', async () => {
    const client = createHttpPaymentGateway({ ...config, PAYMENT_GATEWAY_KEY: 'another-key' });

    await expect(client?.cancelPayment(randomUUID())).rejects.toThrow(PaymentGatewayError);
  });

  it('cannot be created with a URL and no key', () => {
    expect(() => createHttpPaymentGateway({ ...config, PAYMENT_GATEWAY_KEY: undefined })).toThrow(
      'PAYMENT_GATEWAY_KEY',
    );
  });
});
