import { describe, expect, it } from 'vitest';
import { expireReservations } from '../../src/services/booking/expireReservations.js';
import { createBookingFamily, createBookingScenario } from '../fixtures/bookingScenario.js';
import { publishClass } from '../fixtures/timetable.js';
import { startGatewayServer } from '../support/startGatewayServer.js';

const { server, gateway, runReconciliation } = await startGatewayServer();

const RESERVATION_END = '2027-01-04T09:10:00Z';
const REFUNDED = {
  status: 'succeeded',
  refunds: [{ amount: '180.00', reason: 'booking_unavailable' }],
};

/** The only spot of the class is reserved, and the payer has not paid yet. */
async function reserveLastSpot() {
  const scenario = await createBookingScenario(server, { classOffering: { capacity: 1 } });
  return { ...scenario, ...(await scenario.bookByCard()) };
}

async function createResoldSpotScenario() {
  const scenario = await reserveLastSpot();
  server.clock.setTime(RESERVATION_END);
  const other = await createBookingFamily(server, scenario.centre, scenario.timetable);
  await other.book();
  return scenario;
}

const listSubjects = (email: string) =>
  server.sentEmails.filter(({ to }) => to === email).map(({ subject }) => subject);

describe('a reservation', () => {
  it.each([
    ['2027-01-04T09:09:59Z', 0],
    [RESERVATION_END, 1],
  ])('at %s leaves %i spots', async (time, spotCount) => {
    const { getSpotCount } = await reserveLastSpot();
    server.clock.setTime(time);

    expect(await getSpotCount('2027-02-09')).toBe(spotCount);
  });

  it('is cancelled by the job once it has expired', async () => {
    const { listPayments } = await reserveLastSpot();
    server.clock.setTime(RESERVATION_END);

    await expireReservations(server.context);

    expect(await listPayments()).toMatchObject([{ enrolment: { status: 'cancelled' } }]);
  });

  it('is not changed by the job before it expires', async () => {
    const { listPayments } = await reserveLastSpot();

    await expireReservations(server.context);

    expect(await listPayments()).toMatchObject([{ enrolment: { status: 'pending_payment' } }]);
  });
});

describe('success after the reservation expired', () => {
  it('confirms the booking when the spot is still free', async () => {
    const { payment, completeCheckout, getSpotCount } = await reserveLastSpot();
    server.clock.setTime(RESERVATION_END);
    await expireReservations(server.context);

    expect(await completeCheckout(payment)).toMatchObject({
      enrolment: { status: 'active' },
      refunds: [],
    });
    expect(await getSpotCount('2027-02-09')).toBe(0);
  });

  it('is refunded at the gateway when another family has taken the spot', async () => {
    const { payment, completeCheckout } = await createResoldSpotScenario();

    expect(await completeCheckout(payment)).toMatchObject(REFUNDED);
    await server.runQueuedJobs();
    expect(gateway.ledger.getNetCharge(payment.id)).toBe('0.00');
  });

  it('notifies the holder of the refund', async () => {
    const { family, payment, completeCheckout } = await createResoldSpotScenario();

    await completeCheckout(payment);
    await server.runQueuedJobs();

    expect(listSubjects(family.email)).toContain('We couldn’t confirm your booking');
  });

  it('is refunded when the student has booked the class again', async () => {
    const { bookByCard, completeCheckout } = await createBookingScenario(server);
    const { payment } = await bookByCard();
    server.clock.setTime(RESERVATION_END);
    await completeCheckout((await bookByCard()).payment);

    expect(await completeCheckout(payment)).toMatchObject(REFUNDED);
  });

  it('is refunded when the student has booked an overlapping class', async () => {
    const { centre, timetable, payment, book, completeCheckout } = await reserveLastSpot();
    const { classOffering } = await publishClass(centre, timetable, { startTime: '16:15' });
    server.clock.setTime(RESERVATION_END);
    await book({ classId: classOffering.id });

    expect(await completeCheckout(payment)).toMatchObject(REFUNDED);
  });

  it('is refunded when the price has changed', async () => {
    const { payment, cancelSession, completeCheckout } = await reserveLastSpot();
    server.clock.setTime(RESERVATION_END);
    await cancelSession('2027-02-09');

    expect(await completeCheckout(payment)).toMatchObject(REFUNDED);
  });

  it('is refunded when the student has been deleted', async () => {
    const { family, student, payment, completeCheckout } = await reserveLastSpot();
    server.clock.setTime(RESERVATION_END);
    await family.api.delete(`/v1/students/${student.id}`).expect(204);

    expect(await completeCheckout(payment)).toMatchObject(REFUNDED);
  });
});

describe('a pending payment', () => {
  it('is refunded when it succeeds after staff cancelled its enrolment', async () => {
    const { centre, enrolmentId, payment, completeCheckout } = await reserveLastSpot();
    await centre.staff.post(`/v1/staff/enrolments/${enrolmentId}/cancel`).expect(200);

    expect(await completeCheckout(payment)).toMatchObject(REFUNDED);
  });

  it('is cancelled after 30 minutes on the hosted page', async () => {
    const { listPayments } = await reserveLastSpot();
    server.clock.setTime('2027-01-04T09:30:00Z');

    await runReconciliation();

    expect(await listPayments()).toMatchObject([{ status: 'failed', failureReason: 'cancelled' }]);
  });

  it('stays open until 30 minutes have passed', async () => {
    const { listPayments } = await reserveLastSpot();
    server.clock.setTime('2027-01-04T09:29:59Z');

    await runReconciliation();

    expect(await listPayments()).toMatchObject([{ status: 'pending' }]);
  });

  it('stays pending past 30 minutes while the gateway is processing it', async () => {
    const { payment, completeCheckout, listPayments } = await reserveLastSpot();
    await completeCheckout(payment, 'settles-late');
    server.clock.setTime('2027-01-04T12:00:00Z');

    await runReconciliation();

    expect(await listPayments()).toMatchObject([{ status: 'pending', checkoutUrl: null }]);
  });

  it('notifies the holder when it is declined after processing', async () => {
    const { family, payment, completeCheckout } = await reserveLastSpot();
    await completeCheckout(payment, 'settles-late');
    gateway.ledger.settleCheckout(payment.id, 'declined');

    await runReconciliation();

    expect(listSubjects(family.email)).toContain('Your payment didn’t go through');
  });

  it('sends no notification when it is declined on the hosted page', async () => {
    const { family, payment, completeCheckout } = await reserveLastSpot();

    await completeCheckout(payment, 'declines');
    await server.runQueuedJobs();

    expect(listSubjects(family.email)).not.toContain('Your payment didn’t go through');
  });
});
