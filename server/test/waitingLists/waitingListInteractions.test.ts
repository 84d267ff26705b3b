import { describe, expect, it } from 'vitest';
import { advanceWaitingLists } from '../../src/services/waitingLists/advanceWaitingLists.js';
import { createBookingFamily, createBookingScenario } from '../fixtures/bookingScenario.js';
import { createMoveScenario } from '../fixtures/moveScenario.js';
import { republishRow } from '../fixtures/timetable.js';
import {
  createWaitingListScenario,
  findEntry,
  requestJoin,
} from '../fixtures/waitingListScenario.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

describe('a class move', () => {
  it("passes the old spot to that class's waiting list", async () => {
    const { centre, timetable, moveClass } = await createMoveScenario(server);
    await republishRow(centre, 'classes', timetable.classOffering, { capacity: 1 }).expect(200);
    const waitingFamily = await createBookingFamily(server, centre, timetable);
    await requestJoin(waitingFamily, timetable.classOffering.id).expect(200);

    await moveClass();
    await advanceWaitingLists(server.context);

    expect((await findEntry(waitingFamily))?.offerExpiresAt).toBe('2027-01-19T12:00:00.000Z');
  });
});

it('passes on the offer of a deleted student', async () => {
  const { first, second, offerSpot } = await createWaitingListScenario(server);
  await offerSpot();

  await first.family.api.delete(`/v1/students/${first.student.id}`).expect(204);
  await advanceWaitingLists(server.context);

  expect((await findEntry(second))?.offerExpiresAt).toBe('2027-01-05T09:00:00.000Z');
});

describe('a waiting student with a single booking in the class', () => {
  /** Three singles fill 9 February, and one of them is then cancelled. */
  async function createOfferableSpot() {
    const first = await createBookingScenario(server, { classOffering: { capacity: 3 } });
    const { centre, timetable, selectSingle } = first;
    const bookSingle = async () =>
      (await createBookingFamily(server, centre, timetable)).book(selectSingle('2027-02-09'));
    const [{ enrolmentId }] = await Promise.all([bookSingle(), bookSingle(), bookSingle()]);
    const second = await createBookingFamily(server, centre, timetable);
    await requestJoin(first, timetable.classOffering.id).expect(200);
    await requestJoin(second, timetable.classOffering.id).expect(200);
    await first.book(selectSingle('2027-01-12'));
    await centre.staff.post(`/v1/staff/enrolments/${enrolmentId}/cancel`).expect(200);
    return { first, second };
  }

  it('keeps their position instead of an offer that they cannot accept', async () => {
    const { first } = await createOfferableSpot();

    await advanceWaitingLists(server.context);

    expect(await findEntry(first)).toMatchObject({ position: 1, offerExpiresAt: null });
  });

  it('does not delay the offer to the next entry', async () => {
    const { second } = await createOfferableSpot();

    await advanceWaitingLists(server.context);

    await second.requestBooking().expect(200);
  });
});
