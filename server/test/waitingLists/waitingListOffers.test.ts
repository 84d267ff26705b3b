import { expect, it } from 'vitest';
import { advanceWaitingLists } from '../../src/services/waitingLists/advanceWaitingLists.js';
import type { BookingFamily } from '../fixtures/bookingScenario.js';
import {
  createWaitingListScenario,
  findEntry,
  requestJoin,
} from '../fixtures/waitingListScenario.js';
import { republishRow } from '../fixtures/timetable.js';
import { startGatewayServer } from '../support/startGatewayServer.js';

const { server } = await startGatewayServer();

const OFFER_EXPIRY = '2027-01-05T09:00:00.000Z';

async function advanceAt(isoTime: string): Promise<void> {
  server.clock.setTime(isoTime);
  await advanceWaitingLists(server.context);
}

async function listEmails({ family }: BookingFamily) {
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

it('emails the offer once, with its deadline', async () => {
  const { first, offerSpot } = await createWaitingListScenario(server);

  await offerSpot();
  await advanceWaitingLists(server.context);

  expect(await listEmails(first)).toMatchObject([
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

it('prices the offer with its deadline', async () => {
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

it('does not offer a spot again while its payment is in progress', async () => {
  const { first, second, offerSpot } = await createWaitingListScenario(server);
  await offerSpot();
  server.clock.setTime('2027-01-05T08:55:00Z');
  await first.bookByCard();

  await advanceAt(OFFER_EXPIRY);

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

  await advanceAt(OFFER_EXPIRY);

  expect(await findEntry(second)).toMatchObject({ offerExpiresAt: '2027-01-06T09:00:00.000Z' });
});

it('tells the family that their offer expired', async () => {
  const { first, offerSpot } = await createWaitingListScenario(server);
  await offerSpot();

  await advanceAt(OFFER_EXPIRY);

  expect((await listEmails(first)).at(-1)?.subject).toMatch(/no longer held/);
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
