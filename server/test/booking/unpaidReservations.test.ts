import { describe, expect, it } from 'vitest';
import { createBookingScenario } from '../fixtures/bookingScenario.js';
import { reportAbsence, requestMakeup } from '../fixtures/makeupSteps.js';
import { getSchedule } from '../fixtures/schedule.js';
import { publishClass, publishHalfTerm } from '../fixtures/timetable.js';
import { enrolUpfront } from '../fixtures/waitingListScenario.js';
import { startGatewayServer } from '../support/startGatewayServer.js';

const { server } = await startGatewayServer();

async function createReservation() {
  const scenario = await createBookingScenario(server);
  await scenario.book();
  return scenario;
}

describe('an unpaid reservation', () => {
  it('is not in the schedule', async () => {
    const { family } = await createReservation();

    expect(await getSchedule(family)).toEqual([]);
  });

  it('is not in the roster', async () => {
    const { centre, timetable } = await createReservation();
    const { id } = timetable.getSession('2027-01-05');

    const { body } = await centre.staff.get(`/v1/staff/sessions/${id}/roster`).expect(200);

    expect(body.attendees).toEqual([]);
  });

  it('cannot take an absence', async () => {
    const { family, student } = await createReservation();
    // No response holds an unconfirmed attendance.
    async function listAttendances() {
      const query = 'select id, state from attendances where student_id = $1 order by id';
      return (await server.context.pool.query(query, [student.id])).rows;
    }
    const attendances = await listAttendances();

    await family.api.put(`/v1/attendances/${attendances[0].id}/absence`).send({}).expect(404);

    expect(await listAttendances()).toEqual(attendances);
  });

  it('blocks a holiday on one of its dates', async () => {
    const { centre } = await createReservation();

    const { body } = await publishHalfTerm(centre);

    expect(body.code).toBe('timetable_conflict');
  });
});

it("an expired reservation does not block the student's make-up in its session", async () => {
  const scenario = await createReservation();
  const { centre, timetable, family } = scenario;
  const thursdays = await publishClass(centre, timetable, { weekday: 4 });
  await enrolUpfront(centre, scenario, thursdays.classOffering.id);
  await reportAbsence(family, thursdays.getSession('2027-01-14'));
  server.clock.setTime('2027-01-04T09:10:00Z');

  const { status } = await requestMakeup(scenario, timetable.getSession('2027-01-12'));

  expect(status).toBe(200);
});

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
