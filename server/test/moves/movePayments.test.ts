import { describe, expect, it } from 'vitest';
import { fillClass } from '../fixtures/bookings.js';
import { createMoveScenario, MOVED_COUNTS, UNMOVED_COUNTS } from '../fixtures/moveScenario.js';
import { listClassSessions } from '../fixtures/timetable.js';
import { startGatewayServer } from '../support/startGatewayServer.js';

const { server, gateway } = await startGatewayServer();

const AFTER_RESERVATION = '2027-01-18T12:10:00Z';
const FULL_REFUND = [{ amount: '30.00', reason: 'booking_unavailable' }];

/** The new class has one spot and costs 30.00 more. The payment awaits the payer. */
async function createPendingMove(startedAt?: string) {
  const scenario = await createMoveScenario(server, { pricePerSession: '18.00', capacity: 1 });
  if (startedAt) {
    server.clock.setTime(startedAt);
  }
  const { options } = await scenario.listMoveOptions();
  const booking = await scenario.moveByCard({ expectedDifference: options[0]?.price.difference });
  return { ...scenario, payment: booking.payment, newEnrolmentId: booking.enrolmentId };
}

describe('a move whose payment is pending', () => {
  it('keeps the old class', async () => {
    const { getSessionCounts } = await createPendingMove();

    expect(await getSessionCounts()).toEqual(UNMOVED_COUNTS);
  });

  it('reserves the new spot', async () => {
    const { centre, target } = await createPendingMove();

    const sessions = await listClassSessions(centre, target.classOffering.id);

    expect(sessions.at(-1)?.availableSpotCount).toBe(0);
  });

  it('is named in the move options', async () => {
    const { payment, listMoveOptions } = await createPendingMove();

    expect((await listMoveOptions()).pendingPaymentId).toBe(payment.id);
  });

  it('blocks another move with payment_in_progress', async () => {
    const { publishTarget, requestMove } = await createPendingMove();
    const { classOffering } = await publishTarget({ startTime: '18:00' });

    const { body } = await requestMove({ classId: classOffering.id });

    expect(body.code).toBe('payment_in_progress');
  });
});

describe("settling a move's payment", () => {
  it('swaps the classes on success', async () => {
    const { payment, completeCheckout, getSessionCounts } = await createPendingMove();

    await completeCheckout(payment);

    expect(await getSessionCounts()).toEqual(MOVED_COUNTS);
  });

  it('charges only the difference', async () => {
    const { payment, completeCheckout } = await createPendingMove();

    await completeCheckout(payment);

    expect(gateway.ledger.getNetCharge(payment.id)).toBe('30.00');
  });

  it('leaves the old class and its credits unchanged after a decline', async () => {
    const { payment, cancelSession, completeCheckout, getSessionCounts, listCredits } =
      await createPendingMove();
    await cancelSession('2027-02-09');

    await completeCheckout(payment, 'declines');

    expect(await getSessionCounts()).toEqual(UNMOVED_COUNTS);
    expect(await listCredits()).toMatchObject([{ status: 'available' }]);
  });

  it('moves after the reservation expired, while the spot is free', async () => {
    const { payment, completeCheckout, getSessionCounts } = await createPendingMove();
    server.clock.setTime(AFTER_RESERVATION);

    await completeCheckout(payment);

    expect(await getSessionCounts()).toEqual(MOVED_COUNTS);
  });

  it('refunds and keeps the old class when the expired spot was taken', async () => {
    const { centre, target, payment, completeCheckout, getSessionCounts } =
      await createPendingMove();
    server.clock.setTime(AFTER_RESERVATION);
    await fillClass(server, centre, target.classOffering, { count: 1 });

    expect((await completeCheckout(payment)).refunds).toMatchObject(FULL_REFUND);
    expect(await getSessionCounts()).toEqual(UNMOVED_COUNTS);
  });

  it('refunds when staff cancelled the old enrolment meanwhile', async () => {
    const { enrolmentId, payment, cancelEnrolment, completeCheckout } = await createPendingMove();
    await cancelEnrolment(enrolmentId);

    expect(await completeCheckout(payment)).toMatchObject({
      refunds: FULL_REFUND,
      enrolment: { status: 'cancelled' },
    });
  });

  it('refunds when an old session started meanwhile', async () => {
    const { payment, completeCheckout } = await createPendingMove('2027-01-19T15:55:00Z');
    server.clock.setTime('2027-01-19T16:00:00Z');

    expect((await completeCheckout(payment)).refunds).toMatchObject([{ amount: payment.amount }]);
  });

  it('leaves both payments to be refunded by a later cancellation', async () => {
    const { newEnrolmentId, payment, completeCheckout, cancelEnrolment } =
      await createPendingMove();
    await completeCheckout(payment);

    expect((await cancelEnrolment(newEnrolmentId)).refunds).toMatchObject([
      { amount: '30.00', paymentId: payment.id },
      { amount: '150.00' },
    ]);
  });
});

describe('a move with a gateway', () => {
  it('charges a saved card once for repeated requests', async () => {
    const { saveCard, moveClass, listPayments } = await createMoveScenario(server, {
      pricePerSession: '18.00',
    });
    await saveCard();
    const input = { idempotencyKey: 'key', expectedDifference: '30.00', useSavedCard: true };

    await Promise.all([1, 2, 3].map(() => moveClass(input)));

    expect(await listPayments()).toMatchObject([
      { amount: '30.00', status: 'succeeded' },
      { amount: '180.00' },
    ]);
  });

  it('refunds a lower price to the card', async () => {
    const { moveClass, listPayments } = await createMoveScenario(server, {
      pricePerSession: '12.00',
    });

    await moveClass({ expectedDifference: '-30.00' });
    await server.runQueuedJobs();

    const payments = await listPayments();
    expect(payments.map(({ id }) => gateway.ledger.getNetCharge(id))).toEqual(['150.00']);
  });

  it('charges only the difference while the old invoice is unpaid', async () => {
    const { moveByCard, completeCheckout, getOverview } = await createMoveScenario(
      server,
      { pricePerSession: '18.00' },
      'unpaid',
    );
    const { payment } = await moveByCard({ expectedDifference: '18.00' });

    expect(await completeCheckout(payment)).toMatchObject({ enrolment: { status: 'active' } });
    expect((await getOverview()).balanceDue).toBe('180.00');
  });
});
