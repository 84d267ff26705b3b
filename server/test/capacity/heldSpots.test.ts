import { expect, it } from 'vitest';
import { advanceWaitingLists } from '../../src/services/waitingLists/advanceWaitingLists.js';
import {
  type BookingFamily,
  createBookingFamily,
  createBookingScenario,
} from '../fixtures/bookingScenario.js';
import { reportAbsence, requestMakeup } from '../fixtures/makeupSteps.js';
import { listClassSessions, publishClass, republishRow } from '../fixtures/timetable.js';
import {
  createWaitingListScenario,
  enrolUpfront,
  requestJoin,
} from '../fixtures/waitingListScenario.js';
import { startGatewayServer } from '../support/startGatewayServer.js';

const { server } = await startGatewayServer();

type Scenario = Awaited<ReturnType<typeof createWaitingListScenario>>;

async function expectClassFull(
  request: ReturnType<BookingFamily['requestBooking']>,
): Promise<void> {
  expect((await request.expect(409)).body.code).toBe('class_full');
}

/** A student of another class requests a make-up on 12 January. */
async function requestOtherMakeup({ centre, timetable, createOtherFamily }: Scenario) {
  const other = await createOtherFamily();
  const thursdays = await publishClass(centre, timetable, { weekday: 4 });
  await enrolUpfront(centre, other, thursdays.classOffering.id);
  await reportAbsence(other.family, thursdays.getSession('2027-01-14'));
  return requestMakeup(other, timetable.getSession('2027-01-12'));
}

const raiseCapacity = ({ centre, timetable }: Scenario, capacity: number) =>
  republishRow(centre, 'classes', timetable.classOffering, { capacity }).expect(200);

it.each([
  ['a cancellation', (scenario: Scenario) => scenario.freeSpot()],
  ['a capacity rise', (scenario: Scenario) => raiseCapacity(scenario, 2)],
])('does not sell a spot freed by %s before it is offered', async (_cause, freeSpot) => {
  const scenario = await createWaitingListScenario(server);

  await freeSpot(scenario);

  await expectClassFull((await scenario.createOtherFamily()).requestBooking());
});

it('does not sell the spot of an expired reservation before it is offered', async () => {
  const payer = await createBookingScenario(server, { classOffering: { capacity: 1 } });
  const { centre, timetable } = payer;
  await payer.bookByCard();
  await requestJoin(
    await createBookingFamily(server, centre, timetable),
    timetable.classOffering.id,
  ).expect(200);

  server.clock.setTime('2027-01-04T09:10:00Z');

  await expectClassFull((await createBookingFamily(server, centre, timetable)).requestBooking());
});

it('does not sell one session of a held spot', async () => {
  const { occupant, freeSpot } = await createWaitingListScenario(server);

  await freeSpot();

  await expectClassFull(occupant.requestBooking(occupant.selectSingle('2027-02-09')));
});

it('does not let the offered student book a single in the held spot', async () => {
  const { occupant, first, offerSpot } = await createWaitingListScenario(server);

  await offerSpot();

  await expectClassFull(first.requestBooking(occupant.selectSingle('2027-02-09')));
});

it('holds no spot in a session that has started', async () => {
  const { centre, classId, freeSpot } = await createWaitingListScenario(server);
  await freeSpot();

  server.clock.setTime('2027-01-05T16:00:00Z');

  const [started, upcoming] = await listClassSessions(centre, classId);
  expect([started?.heldSpotCount, upcoming?.heldSpotCount]).toEqual([0, 1]);
});

it("does not give a held spot to another student's staff enrolment", async () => {
  const { centre, classId, createOtherFamily, freeSpot } = await createWaitingListScenario(server);
  const { student } = await createOtherFamily();

  await freeSpot();

  await expectClassFull(
    centre.staff.post('/v1/staff/enrolments').send({ studentId: student.id, classId }),
  );
});

it('does not let the second entry take the offered spot', async () => {
  const { second, offerSpot } = await createWaitingListScenario(server);

  await offerSpot();

  await expectClassFull(second.requestBooking());
});

it('sells the spots that exceed the waiting list', async () => {
  const scenario = await createWaitingListScenario(server);

  await raiseCapacity(scenario, 4);

  expect(await scenario.occupant.getSpotCount('2027-02-09')).toBe(1);
});

it('does not give a held spot to a make-up', async () => {
  const scenario = await createWaitingListScenario(server);
  await scenario.offerSpot();

  expect((await requestOtherMakeup(scenario)).body.code).toBe('class_full');
});

it("honours an offer after a make-up has taken an absentee's spot", async () => {
  const scenario = await createWaitingListScenario(server);
  await raiseCapacity(scenario, 2);
  await advanceWaitingLists(server.context);
  await reportAbsence(scenario.occupant.family, scenario.timetable.getSession('2027-01-12'));
  expect((await requestOtherMakeup(scenario)).status).toBe(200);

  await scenario.first.requestBooking().expect(200);
});

it('gives the spot to the offered student among concurrent requests', async () => {
  const { first, second, createOtherFamily, offerSpot } = await createWaitingListScenario(server);
  const otherFamilies = await Promise.all([1, 2, 3].map(createOtherFamily));
  await offerSpot();

  const responses = await Promise.all(
    [...otherFamilies, second, first].map((bookingFamily) => bookingFamily.requestBooking()),
  );

  expect(responses.map(({ status }) => status)).toEqual([409, 409, 409, 409, 200]);
});
