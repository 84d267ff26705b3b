import { expect, it } from 'vitest';
import { advanceWaitingLists } from '../../src/services/waitingLists/advanceWaitingLists.js';
import { type BookingFamily, createBookingScenario } from '../fixtures/bookingScenario.js';
import { fillClass } from '../fixtures/bookings.js';
import { republishRow } from '../fixtures/timetable.js';
import {
  createWaitingListScenario,
  findEntry,
  requestJoin,
} from '../fixtures/waitingListScenario.js';
import { startGatewayServer } from '../support/startGatewayServer.js';

const { server } = await startGatewayServer();

const OFFER_EXPIRY = '2027-01-05T09:00:00.000Z';

async function advanceListsAt(isoTime: string): Promise<void> {
  server.clock.setTime(isoTime);
  await advanceWaitingLists(server.context);
}

async function listOfferEmails({ family }: BookingFamily) {
  await server.runQueuedJobs();
  return server.sentEmails.filter(({ to, subject }) => to === family.email && /spot/.test(subject));
}

it('offers a freed spot to the first entry for 24 hours', async () => {
  const { first, second, offerSpot } = await createWaitingListScenario(server);

  await offerSpot();

  expect([await findEntry(first), await findEntry(second)]).toMatchObject([
    { position: null, offerExpiresAt: OFFER_EXPIRY },
    { position: 1, offerExpiresAt: null },
  ]);
});

it('emails the offer once, with its expiry', async () => {
  const { first, offerSpot } = await createWaitingListScenario(server);

  await offerSpot();
  await advanceWaitingLists(server.context);

  expect(await listOfferEmails(first)).toMatchObject([
    { text: expect.stringMatching(/Tuesdays\sat\s16:00\suntil\s09:00\son\sTuesday\s5\sJanuary/) },
  ]);
});

it('charges nothing for an offer, even with a saved card', async () => {
  const { first, offerSpot } = await createWaitingListScenario(server);
  await first.saveCard();

  await offerSpot();
  await server.runQueuedJobs();

  expect([await first.listPayments(), await first.listInvoices()]).toEqual([[], []]);
});

it('gives the price and the expiry of an open offer', async () => {
  const { first, classId, offerSpot } = await createWaitingListScenario(server);
  await offerSpot();

  const { body } = await first.family.api.get(
    `/v1/students/${first.student.id}/classes/${classId}/offer`,
  );

  expect(body).toMatchObject({
    heldUntil: OFFER_EXPIRY,
    option: { amount: '180.00', availableSpotCount: 1 },
  });
});

it('ends the entry when the offered spot is paid for', async () => {
  const { first, offerSpot } = await createWaitingListScenario(server);
  await offerSpot();

  await first.completeCheckout((await first.bookByCard()).payment);

  expect(await findEntry(first)).toBeUndefined();
});

it('keeps the offer after a declined card', async () => {
  const { first, offerSpot } = await createWaitingListScenario(server);
  await offerSpot();
  await first.completeCheckout((await first.bookByCard()).payment, 'declines');

  await advanceWaitingLists(server.context);

  await first.requestBooking().expect(200);
});

it('does not offer a spot again while its offer is open', async () => {
  const { second, offerSpot } = await createWaitingListScenario(server);
  await offerSpot();

  await advanceListsAt('2027-01-05T08:59:59Z');

  expect(await findEntry(second)).toMatchObject({ offerExpiresAt: null });
});

it('does not offer a spot again while its payment is in progress', async () => {
  const { first, second, offerSpot } = await createWaitingListScenario(server);
  await offerSpot();
  server.clock.setTime('2027-01-05T08:55:00Z');
  await first.bookByCard();

  await advanceListsAt(OFFER_EXPIRY);

  expect(await findEntry(second)).toMatchObject({ offerExpiresAt: null });
});

it('passes a declined offer on at once', async () => {
  const { first, second, offerSpot } = await createWaitingListScenario(server);
  await offerSpot();

  await first.family.api.delete(first.entryPath).expect(204);

  expect(await findEntry(second)).toMatchObject({ offerExpiresAt: OFFER_EXPIRY });
});

it('passes an expired offer on for another 24 hours', async () => {
  const { second, offerSpot } = await createWaitingListScenario(server);
  await offerSpot();

  await advanceListsAt(OFFER_EXPIRY);

  expect(await findEntry(second)).toMatchObject({ offerExpiresAt: '2027-01-06T09:00:00.000Z' });
});

it('emails the holder when their offer expires', async () => {
  const { first, offerSpot } = await createWaitingListScenario(server);
  await offerSpot();

  await advanceListsAt(OFFER_EXPIRY);

  expect((await listOfferEmails(first)).at(-1)?.subject).toMatch(/no longer held/);
});

it('refuses an expired offer before the job has run', async () => {
  const { first, offerSpot } = await createWaitingListScenario(server);
  await offerSpot();
  server.clock.setTime(OFFER_EXPIRY);

  const { body } = await first.requestBooking().expect(409);

  expect(body.code).toBe('class_full');
});

it('lets a student join again after their offer expired', async () => {
  const { first, classId, offerSpot } = await createWaitingListScenario(server);
  await offerSpot();
  server.clock.setTime(OFFER_EXPIRY);

  const { body } = await requestJoin(first, classId).expect(200);

  expect(body).toMatchObject({ position: 1, offerExpiresAt: null });
});

it('offers as many spots as a capacity rise adds', async () => {
  const { centre, timetable, first, second } = await createWaitingListScenario(server);
  await republishRow(centre, 'classes', timetable.classOffering, { capacity: 3 }).expect(200);

  await advanceWaitingLists(server.context);

  const offer = { offerExpiresAt: OFFER_EXPIRY };
  expect([await findEntry(first), await findEntry(second)]).toMatchObject([offer, offer]);
});

it('makes no offer while a single booking fills one of the remaining sessions', async () => {
  const first = await createBookingScenario(server, { classOffering: { capacity: 1 } });
  const { centre, timetable } = first;
  await fillClass(server, centre, timetable.classOffering, {
    count: 1,
    sessionId: timetable.getSession('2027-02-09').id,
  });
  await requestJoin(first, timetable.classOffering.id).expect(200);

  await advanceWaitingLists(server.context);

  expect(await findEntry(first)).toMatchObject({ position: 1, offerExpiresAt: null });
});
