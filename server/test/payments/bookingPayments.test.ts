import { describe, expect, it } from 'vitest';
import { submitHostedPage } from '../../dev/paymentGateway/submitHostedPage.js';
import { createBookingFamily, createBookingScenario } from '../fixtures/bookingScenario.js';
import { startGatewayServer } from '../support/startGatewayServer.js';

const { server, gateway } = await startGatewayServer();

const sendPaymentEvent = (id: string) =>
  server.api.post('/v1/payment-gateway/events').send({ type: 'payment', id }).expect(204);

describe('booking through the hosted page', () => {
  it('reserves the spot for 10 minutes', async () => {
    const { bookByCard, getSpotCount } = await createBookingScenario(server);

    const { payment } = await bookByCard();

    expect(payment.enrolment).toMatchObject({
      status: 'pending_payment',
      reservedUntil: '2027-01-04T09:10:00.000Z',
    });
    expect(await getSpotCount('2027-02-09')).toBe(7);
  });

  it('lists the pending payment with its checkout URL, and no debt', async () => {
    const { bookByCard, getOverview } = await createBookingScenario(server);

    const { payment } = await bookByCard();

    expect(await getOverview()).toMatchObject({
      balanceDue: '0.00',
      pendingPayments: [{ id: payment.id, checkoutUrl: expect.stringContaining('/checkout/') }],
    });
  });

  it('asks the gateway to return the payer to /payment-return', async () => {
    const { bookByCard } = await createBookingScenario(server);

    const { payment } = await bookByCard();

    expect(gateway.ledger.checkouts.get(payment.id)?.request?.returnUrl).toBe(
      'https://lapwing.test/payment-return',
    );
  });

  it('activates the enrolment and issues a paid invoice on success', async () => {
    const { bookByCard, completeCheckout, listInvoices } = await createBookingScenario(server);

    const payment = await completeCheckout((await bookByCard()).payment);

    expect(payment).toMatchObject({ status: 'succeeded', enrolment: { status: 'active' } });
    expect(await listInvoices()).toMatchObject([
      { status: 'paid', amount: '180.00', paidByPaymentId: payment.id },
    ]);
  });

  it('cancels the enrolment and leaves no debt when the card is declined', async () => {
    const { bookByCard, completeCheckout, listInvoices } = await createBookingScenario(server);

    const payment = await completeCheckout((await bookByCard()).payment, 'declines');

    expect(payment).toMatchObject({
      failureReason: 'declined',
      enrolment: { status: 'cancelled' },
    });
    expect(await listInvoices()).toEqual([]);
  });

  it('can be tried again after a declined card', async () => {
    const { bookByCard, completeCheckout } = await createBookingScenario(server);
    await completeCheckout((await bookByCard()).payment, 'declines');

    expect((await bookByCard()).status).toBe('pending_payment');
  });

  it('creates no payment when expectedAmount differs', async () => {
    const { requestBooking, listPayments } = await createBookingScenario(server);

    await requestBooking({ expectedAmount: '150.00' }).expect(409);

    expect(await listPayments()).toEqual([]);
  });

  it('confirms a free class without a payment', async () => {
    const { book } = await createBookingScenario(server, {
      classOffering: { pricePerSession: '0.00' },
    });

    expect(await book({ expectedAmount: '0.00' })).toMatchObject({
      status: 'active',
      payment: null,
      invoice: null,
    });
  });

  it('gives a credit for a session that is cancelled during checkout', async () => {
    const { bookByCard, cancelSession, completeCheckout, listCredits } =
      await createBookingScenario(server);
    const { payment } = await bookByCard();
    await cancelSession('2027-02-09');

    await completeCheckout(payment);

    expect(await listCredits()).toMatchObject([{ status: 'available' }]);
  });

  it("answers 404 for another family's payment", async () => {
    const { centre, timetable, bookByCard } = await createBookingScenario(server);
    const other = await createBookingFamily(server, centre, timetable);
    const { payment } = await bookByCard();

    expect((await other.family.api.get(`/v1/payments/${payment.id}`)).status).toBe(404);
  });
});

describe('gateway events', () => {
  it('settle a payment that the gateway has taken', async () => {
    const { bookByCard, listPayments } = await createBookingScenario(server);
    const { payment } = await bookByCard();
    await submitHostedPage(payment.checkoutUrl);

    await sendPaymentEvent(payment.id);

    expect(await listPayments()).toMatchObject([{ status: 'succeeded' }]);
  });

  it('do not settle a payment that the gateway has not taken', async () => {
    const { bookByCard, listPayments } = await createBookingScenario(server);

    await sendPaymentEvent((await bookByCard()).payment.id);

    expect(await listPayments()).toMatchObject([{ status: 'pending' }]);
  });
});

describe('POST /v1/payments/{paymentId}/cancel', () => {
  it('fails the payment and frees the spot', async () => {
    const { family, bookByCard, getSpotCount } = await createBookingScenario(server);
    const { payment } = await bookByCard();

    const { body } = await family.api.post(`/v1/payments/${payment.id}/cancel`).expect(200);

    expect(body).toMatchObject({ status: 'failed', failureReason: 'cancelled', checkoutUrl: null });
    expect(await getSpotCount('2027-02-09')).toBe(8);
  });

  it('confirms the booking when the payer has already paid', async () => {
    const { family, bookByCard } = await createBookingScenario(server);
    const { payment } = await bookByCard();
    await submitHostedPage(payment.checkoutUrl);

    const { body } = await family.api.post(`/v1/payments/${payment.id}/cancel`).expect(200);

    expect(body).toMatchObject({ status: 'succeeded', enrolment: { status: 'active' } });
  });

  it('answers payment_in_progress while the gateway is processing', async () => {
    const { family, bookByCard } = await createBookingScenario(server);
    const { payment } = await bookByCard();
    await submitHostedPage(payment.checkoutUrl, 'settles-late');

    const { body } = await family.api.post(`/v1/payments/${payment.id}/cancel`).expect(409);

    expect(body.code).toBe('payment_in_progress');
  });

  it('answers 503 while the gateway is unavailable', async () => {
    const { family, bookByCard } = await createBookingScenario(server);
    const { payment } = await bookByCard();
    gateway.setFault('unavailable');

    const { body } = await family.api.post(`/v1/payments/${payment.id}/cancel`).expect(503);

    expect(body.code).toBe('payment_gateway_unavailable');
  });
});
