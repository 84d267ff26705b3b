import { describe, expect, it } from 'vitest';
import { createBookingScenario } from './fixtures/bookingScenario.js';
import { getSchedule } from './fixtures/schedule.js';
import { publishHalfTerm } from './fixtures/timetable.js';
import { startGatewayServer } from './support/startGatewayServer.js';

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

  it('blocks a holiday on one of its dates', async () => {
    const { centre } = await createReservation();

    const { body } = await publishHalfTerm(centre);

    expect(body.code).toBe('timetable_conflict');
  });
});
