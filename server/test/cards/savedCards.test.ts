import { describe, expect, it } from 'vitest';
import { submitHostedPage } from '../../dev/paymentGateway/submitHostedPage.js';
import { createBookingFamily, createBookingScenario } from '../fixtures/bookingScenario.js';
import { startGatewayServer } from '../support/startGatewayServer.js';

const { server, gateway, runReconciliation } = await startGatewayServer();

const getCardReference = (setupId: string) =>
  gateway.ledger.checkouts.get(setupId)?.card?.reference;

describe('the saved card', () => {
  it('is shown without its reference after a set-up succeeds', async () => {
    const { saveCard, getOverview } = await createBookingScenario(server);

    await saveCard();

    expect((await getOverview()).checkout).toEqual({
      method: 'saved_card',
      card: { brand: 'Visa', lastFour: '4242', expiryMonth: 8, expiryYear: 2034, isExpired: false },
    });
  });

  it('is saved by the job when the app never asks for the result', async () => {
    const { family, getOverview } = await createBookingScenario(server);
    const { body: setup } = await family.api.post('/v1/card-setups').expect(200);
    await submitHostedPage(setup.checkoutUrl);

    await runReconciliation();

    expect((await getOverview()).checkout.method).toBe('saved_card');
  });

  it.each([
    [true, 'saved_card'],
    [false, 'hosted_page'],
  ])('after a payment with saveCard %s gives the checkout method %s', async (saveCard, method) => {
    const { bookByCard, getPayment, getOverview } = await createBookingScenario(server);
    const { payment } = await bookByCard();

    await submitHostedPage(payment.checkoutUrl, 'succeeds', { saveCard });
    await getPayment(payment.id);

    expect((await getOverview()).checkout.method).toBe(method);
  });

  it('is replaced by a later set-up', async () => {
    const { saveCard, getOverview } = await createBookingScenario(server);
    await saveCard();

    await saveCard('declines-when-saved');

    expect((await getOverview()).checkout.card?.lastFour).toBe('0341');
  });

  it('is deleted at the gateway when another replaces it', async () => {
    const { saveCard } = await createBookingScenario(server);
    const firstSetup = await saveCard();

    await saveCard('declines-when-saved');
    await server.runQueuedJobs();

    expect(gateway.ledger.deletedCardReferences).toContain(getCardReference(firstSetup.id));
  });

  it('is kept when its replacement is declined', async () => {
    const { saveCard, getOverview } = await createBookingScenario(server);
    await saveCard();

    expect((await saveCard('declines')).status).toBe('failed');
    expect((await getOverview()).checkout.card?.lastFour).toBe('4242');
  });

  it('is deleted here and at the gateway when removed', async () => {
    const { family, saveCard, getOverview } = await createBookingScenario(server);
    const setup = await saveCard();

    await family.api.delete('/v1/saved-card').expect(204);
    await server.runQueuedJobs();

    expect((await getOverview()).checkout).toEqual({ method: 'hosted_page', card: null });
    expect(gateway.ledger.deletedCardReferences).toContain(getCardReference(setup.id));
  });

  it.each([
    ['2034-08-31T12:00:00Z', 'saved_card'],
    ['2034-09-01T12:00:00Z', 'hosted_page'],
  ])('with expiry 08/2034 gives at %s the checkout method %s', async (time, method) => {
    const { saveCard, getOverview } = await createBookingScenario(server);
    await saveCard();
    server.clock.setTime(time);

    expect((await getOverview()).checkout.method).toBe(method);
  });

  it("answers 404 for another family's set-up", async () => {
    const { centre, timetable, saveCard } = await createBookingScenario(server);
    const other = await createBookingFamily(server, centre, timetable);
    const setup = await saveCard();

    expect((await other.family.api.get(`/v1/card-setups/${setup.id}`)).status).toBe(404);
  });
});

describe('booking with useSavedCard', () => {
  it('confirms in the same request', async () => {
    const { saveCard, book } = await createBookingScenario(server);
    await saveCard();

    expect(await book({ useSavedCard: true })).toMatchObject({
      status: 'active',
      payment: { status: 'succeeded', method: 'saved_card', card: { lastFour: '4242' } },
    });
  });

  it('cancels the enrolment when the card is declined', async () => {
    const { saveCard, book } = await createBookingScenario(server);
    await saveCard('declines-when-saved');

    expect(await book({ useSavedCard: true })).toMatchObject({
      status: 'cancelled',
      payment: { status: 'failed', failureReason: 'declined' },
    });
  });

  it('answers saved_card_unavailable when there is no card', async () => {
    const { requestBooking } = await createBookingScenario(server);

    const { body } = await requestBooking({ useSavedCard: true }).expect(409);

    expect(body.code).toBe('saved_card_unavailable');
  });

  it('answers saved_card_unavailable when the card has expired', async () => {
    const { saveCard, requestBooking } = await createBookingScenario(server, {
      term: { startDate: '2034-09-04', endDate: '2034-11-26' },
    });
    await saveCard();
    server.clock.setTime('2034-09-01T12:00:00Z');

    const { body } = await requestBooking({ useSavedCard: true }).expect(409);

    expect(body.code).toBe('saved_card_unavailable');
  });
});
