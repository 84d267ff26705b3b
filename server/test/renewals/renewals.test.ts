import { describe, expect, it } from 'vitest';
import type { ClassInput } from '../../src/models/schemas/timetable.js';
import { addCalendarDays } from '../../src/rules/calendar.js';
import { advanceWaitingLists } from '../../src/services/waitingLists/advanceWaitingLists.js';
import { createBookingFamily, createBookingScenario } from '../fixtures/bookingScenario.js';
import { setLevel } from '../fixtures/levels.js';
import { addRelative } from '../fixtures/relatives.js';
import { listClassSessions, publishClass, republishRow } from '../fixtures/timetable.js';
import {
  enrolUpfront,
  findEntry,
  getBookingPrompts,
  publishNextTerm,
  requestJoin,
} from '../fixtures/waitingListScenario.js';
import { startGatewayServer } from '../support/startGatewayServer.js';

const { server } = await startGatewayServer();

const PRIORITY_END = '2027-03-01T20:00:00.000Z';

/** `current` is in the fixture class, whose successor has one spot and four sessions from 13 April. */
async function createRenewalScenario(overrides: Partial<ClassInput> = {}) {
  const current = await createBookingScenario(server);
  const { centre, timetable } = current;
  await enrolUpfront(centre, current, timetable.classOffering.id);
  const term = await publishNextTerm(centre, {
    startDate: '2027-04-12',
    endDate: '2027-05-09',
    priorityEndsAt: PRIORITY_END,
  });
  const { classOffering } = await publishClass(
    centre,
    { ...timetable, term },
    { capacity: 1, ...overrides },
  );
  const classId = classOffering.id;
  return {
    centre,
    timetable,
    term,
    classId,
    classOffering,
    current,
    otherFamily: await createBookingFamily(server, centre, timetable),
    nextTermBooking: { classId, expectedAmount: '60.00' },
    declineRenewal: () =>
      current.family.api
        .post('/v1/declined-renewals')
        .send({ studentId: current.student.id, classId })
        .expect(204),
  };
}

const listRenewals = async (bookingFamily: Parameters<typeof getBookingPrompts>[0]) =>
  (await getBookingPrompts(bookingFamily)).renewals;

it("proposes next term's class on Home, with the end of the priority period", async () => {
  const { current, classId } = await createRenewalScenario();

  expect(await listRenewals(current)).toMatchObject([
    { classId, termName: 'Summer term', heldUntil: PRIORITY_END },
  ]);
});

it('shows a relative no renewal', async () => {
  const { current } = await createRenewalScenario();
  const relative = await addRelative(server, current.family, [current.student.id]);

  expect(await listRenewals({ family: relative })).toEqual([]);
});

it("keeps a current student's spot from others", async () => {
  const { otherFamily, nextTermBooking } = await createRenewalScenario();

  const { body } = await otherFamily.requestBooking(nextTermBooking).expect(409);

  expect(body.code).toBe('class_full');
});

it('sells the spots that no current student needs', async () => {
  const { otherFamily, nextTermBooking } = await createRenewalScenario({ capacity: 2 });

  await otherFamily.requestBooking(nextTermBooking).expect(200);
});

it('ends the renewal when it is paid for', async () => {
  const { current, nextTermBooking } = await createRenewalScenario();

  await current.completeCheckout((await current.bookByCard(nextTermBooking)).payment);

  expect(await listRenewals(current)).toEqual([]);
});

it('does not count a hold beside its own reservation', async () => {
  const { current, otherFamily, nextTermBooking } = await createRenewalScenario({ capacity: 2 });

  await current.bookByCard(nextTermBooking);

  await otherFamily.requestBooking(nextTermBooking).expect(200);
});

it('keeps the hold after a declined card', async () => {
  const { current, otherFamily, nextTermBooking } = await createRenewalScenario();

  await current.completeCheckout((await current.bookByCard(nextTermBooking)).payment, 'declines');

  expect((await otherFamily.requestBooking(nextTermBooking).expect(409)).body.code).toBe(
    'class_full',
  );
});

it('sells the spot from the end of the priority period', async () => {
  const { otherFamily, nextTermBooking } = await createRenewalScenario();

  server.clock.setTime(PRIORITY_END);

  await otherFamily.requestBooking(nextTermBooking).expect(200);
});

it('offers a waiting student nothing while the spot is held', async () => {
  const { otherFamily, classId } = await createRenewalScenario();
  await requestJoin(otherFamily, classId).expect(200);

  await advanceWaitingLists(server.context);

  expect(await findEntry(otherFamily)).toMatchObject({ position: 1 });
});

it('offers a declined spot to the waiting list', async () => {
  const { otherFamily, classId, declineRenewal } = await createRenewalScenario();
  await requestJoin(otherFamily, classId).expect(200);

  await declineRenewal();

  expect(await findEntry(otherFamily)).toMatchObject({
    offerExpiresAt: '2027-01-05T09:00:00.000Z',
  });
});

it('honours an offer that was made before the priority period was extended', async () => {
  const { centre, term, current, otherFamily, classId, nextTermBooking } =
    await createRenewalScenario();
  await requestJoin(otherFamily, classId).expect(200);
  server.clock.setTime(PRIORITY_END);
  await advanceWaitingLists(server.context);

  await republishRow(centre, 'terms', term, { priorityEndsAt: '2027-03-08T20:00:00Z' }).expect(200);

  expect((await current.requestBooking(nextTermBooking).expect(409)).body.code).toBe('class_full');
  await otherFamily.requestBooking(nextTermBooking).expect(200);
});

describe('a student with both a priority hold and a waiting list entry', () => {
  /** `current` joined the list before the priority period was extended. */
  async function createWaitingRenewal() {
    const scenario = await createRenewalScenario();
    const { centre, term, classOffering, classId, current, otherFamily } = scenario;
    server.clock.setTime(PRIORITY_END);
    await enrolUpfront(centre, otherFamily, classId);
    await requestJoin(current, classId).expect(200);
    const priorityEndsAt = '2027-03-08T20:00:00Z';
    await republishRow(centre, 'terms', term, { priorityEndsAt }).expect(200);
    const raiseCapacity = (capacity: number) =>
      republishRow(centre, 'classes', classOffering, { capacity }).expect(200);
    return { ...scenario, raiseCapacity };
  }

  it('holds one spot', async () => {
    const { centre, classId, raiseCapacity } = await createWaitingRenewal();

    await raiseCapacity(3);

    const [firstSession] = await listClassSessions(centre, classId);
    expect(firstSession).toMatchObject({ heldSpotCount: 1, availableSpotCount: 1 });
  });

  it('can book the held spot before any offer', async () => {
    const { current, nextTermBooking, raiseCapacity } = await createWaitingRenewal();

    await raiseCapacity(2);

    await current.requestBooking(nextTermBooking).expect(200);
  });
});

it('accepts one of two simultaneous renewals for one spot', async () => {
  const { centre, timetable, current, otherFamily, nextTermBooking } =
    await createRenewalScenario();
  await enrolUpfront(centre, otherFamily, timetable.classOffering.id);

  const responses = await Promise.all(
    [current, otherFamily].map((bookingFamily) => bookingFamily.requestBooking(nextTermBooking)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('holds nothing for a student who has changed level', async () => {
  const { centre, timetable, current, otherFamily, nextTermBooking } =
    await createRenewalScenario();

  await setLevel(centre, current.student.id, timetable.getLevel(3).id);

  await otherFamily.requestBooking(nextTermBooking).expect(200);
});

it('holds nothing in a class at another time', async () => {
  const { otherFamily, nextTermBooking } = await createRenewalScenario({ startTime: '17:00' });

  await otherFamily.requestBooking(nextTermBooking).expect(200);
});

it('holds nothing in a parallel class that is not the successor', async () => {
  const { centre, timetable, term, otherFamily, nextTermBooking } = await createRenewalScenario();
  const { classOffering } = await publishClass(
    centre,
    { ...timetable, term },
    { capacity: 1, venue: 'Lido' },
  );

  await otherFamily.requestBooking({ ...nextTermBooking, classId: classOffering.id }).expect(200);
});

it('holds nothing in a class on another weekday', async () => {
  const { otherFamily, nextTermBooking } = await createRenewalScenario({ weekday: 4 });

  await otherFamily.requestBooking(nextTermBooking).expect(200);
});

it.each([
  ['at another time', { startTime: '17:00' }],
  ['on another weekday', { weekday: 4 }],
])('does not propose a class %s', async (_difference, overrides) => {
  const { current } = await createRenewalScenario(overrides);

  expect(await listRenewals(current)).toEqual([]);
});

it('proposes nothing to a student who has only a single booking', async () => {
  const { current, otherFamily } = await createRenewalScenario();

  await otherFamily.completeCheckout(
    (await otherFamily.bookByCard(current.selectSingle('2027-02-09'))).payment,
  );

  expect(await listRenewals(otherFamily)).toEqual([]);
});

it('keeps the renewal when the student books another day of next term', async () => {
  const { centre, timetable, term, current, classId } = await createRenewalScenario();
  const thursdays = await publishClass(centre, { ...timetable, term }, { weekday: 4 });

  await enrolUpfront(centre, current, thursdays.classOffering.id);

  expect(await listRenewals(current)).toMatchObject([{ classId }]);
});

it.each([
  [90, 1],
  [91, 0],
])('with %i days between the terms has a renewal count of %i', async (dayCount, renewalCount) => {
  const { centre, timetable, term, current } = await createRenewalScenario();
  const startDate = addCalendarDays(timetable.term.endDate, dayCount);
  const endDate = addCalendarDays(startDate, 27);

  await republishRow(centre, 'terms', term, { startDate, endDate }).expect(200);

  expect(await listRenewals(current)).toHaveLength(renewalCount);
});

it('chooses the same instructor before the same venue among parallel classes', async () => {
  const { centre, timetable, term, current } = await createRenewalScenario({
    instructor: 'Jo Adeyemi',
  });

  const { classOffering } = await publishClass(centre, { ...timetable, term }, { venue: 'Lido' });

  expect(await listRenewals(current)).toMatchObject([{ classId: classOffering.id }]);
});

it('chooses the same venue among parallel classes of one instructor', async () => {
  const { centre, timetable, term, current } = await createRenewalScenario({ venue: 'Lido' });

  const { classOffering } = await publishClass(centre, { ...timetable, term });

  expect(await listRenewals(current)).toMatchObject([{ classId: classOffering.id }]);
});

it.each([
  ['2027-02-28T12:00:00Z', []],
  ['2027-03-01T12:00:00Z', [{ heldUntil: null }]],
  ['2027-04-13T12:00:00Z', []],
])('without a priority period, at %s proposes %j', async (time, expectedRenewals) => {
  const { centre, term, current } = await createRenewalScenario();
  await republishRow(centre, 'terms', term, { priorityEndsAt: null }).expect(200);

  server.clock.setTime(time);

  expect(await listRenewals(current)).toMatchObject(expectedRenewals);
});

it('lists for staff the students who have not answered', async () => {
  const { centre, current, classId } = await createRenewalScenario();

  const { body } = await centre.staff.get('/v1/staff/renewals').query({ classId }).expect(200);

  expect(body.items).toMatchObject([
    { student: { id: current.student.id }, heldUntil: PRIORITY_END },
  ]);
});
