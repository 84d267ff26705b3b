import { describe, expect, it } from 'vitest';
import { createBookingScenario } from './fixtures/bookingScenario.js';
import { startGatewayServer } from './support/startGatewayServer.js';

const { server } = await startGatewayServer();

describe('deleting a student with a reservation made at 09:00', () => {
  it.each([
    ['2027-01-04T09:09:59Z', 409],
    ['2027-01-04T09:10:00Z', 204],
  ])('at %s answers %i', async (time, expectedStatus) => {
    const { family, student, bookByCard } = await createBookingScenario(server);
    await bookByCard();
    server.clock.setTime(time);

    const { status } = await family.api.delete(`/v1/students/${student.id}`);

    expect(status).toBe(expectedStatus);
  });
});

describe('a session cancelled during checkout', () => {
  it('gives no credit while the payment is pending', async () => {
    const { bookByCard, cancelSession, listCredits } = await createBookingScenario(server);
    await bookByCard();

    await cancelSession('2027-02-09');

    expect(await listCredits()).toEqual([]);
  });

  it('gives no credit when the payment fails', async () => {
    const { bookByCard, cancelSession, completeCheckout, listCredits } =
      await createBookingScenario(server);
    const { payment } = await bookByCard();
    await cancelSession('2027-02-09');

    await completeCheckout(payment, 'declines');

    expect(await listCredits()).toEqual([]);
  });
});
