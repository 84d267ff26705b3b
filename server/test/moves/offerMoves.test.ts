import { expect, it } from 'vitest';
import { advanceWaitingLists } from '../../src/services/waitingLists/advanceWaitingLists.js';
import { createBookingFamily } from '../fixtures/bookingScenario.js';
import { createMoveScenario, MOVED_COUNTS } from '../fixtures/moveScenario.js';
import { getHome } from '../fixtures/schedule.js';
import { requestJoin } from '../fixtures/waitingListScenario.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** The student is booked for the term, and has an offer for another day's only spot. */
async function createOfferScenario() {
  const scenario = await createMoveScenario(server, { capacity: 1 });
  const { centre, timetable, family, student, target } = scenario;
  const classId = target.classOffering.id;
  const occupant = await createBookingFamily(server, centre, timetable);
  const { enrolmentId } = await occupant.book({ classId, expectedAmount: '150.00' });
  await requestJoin(scenario, classId).expect(200);
  await scenario.cancelEnrolment(enrolmentId);
  await advanceWaitingLists(server.context);

  const getOffer = async () =>
    (await family.api.get(`/v1/students/${student.id}/classes/${classId}/offer`).expect(200)).body;
  return { ...scenario, getOffer };
}

it('sets canMoveInstead when the student has a class in the same program and term', async () => {
  const { getOffer } = await createOfferScenario();

  expect(await getOffer()).toMatchObject({ heldUntil: expect.any(String), canMoveInstead: true });
});

it('clears canMoveInstead once that class is cancelled', async () => {
  const { enrolmentId, cancelEnrolment, getOffer } = await createOfferScenario();

  await cancelEnrolment(enrolmentId);

  expect(await getOffer()).toMatchObject({ canMoveInstead: false });
});

it('accepts an offer through a move', async () => {
  const { family, moveClass, getSessionCounts } = await createOfferScenario();

  await moveClass();

  expect(await getSessionCounts()).toEqual(MOVED_COUNTS);
  expect((await getHome(family)).bookingPrompts.waitingListEntries).toEqual([]);
});
