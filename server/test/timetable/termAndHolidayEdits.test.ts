import { describe, expect, it } from 'vitest';
import { cancelSession } from '../fixtures/absenceScenario.js';
import { createBookingScenario } from '../fixtures/bookingScenario.js';
import { cancelEnrolment } from '../fixtures/bookings.js';
import { createTestCentre } from '../fixtures/centres.js';
import { createEnrolledFamily, getSchedule } from '../fixtures/schedule.js';
import {
  listClassSessions,
  publishHalfTerm,
  publishTimetable,
  republishRow,
} from '../fixtures/timetable.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

describe('editing a term', () => {
  it('removes unbooked sessions after the new end', async () => {
    const centre = await createTestCentre(server);
    const { term, classOffering } = await publishTimetable(centre);

    await republishRow(centre, 'terms', term, { endDate: '2027-03-15' }).expect(200);

    expect(await listClassSessions(centre, classOffering.id)).toHaveLength(10);
  });

  it('refuses and names a booked session after the new end', async () => {
    const { centre, timetable } = await createEnrolledFamily(server);

    const { body } = await republishRow(centre, 'terms', timetable.term, { endDate: '2027-03-22' });

    expect(body).toEqual({
      code: 'timetable_conflict',
      message: expect.stringContaining(timetable.getSession('2027-03-23').id),
    });
  });

  it('adds sessions without extending upfront bookings to them', async () => {
    const { centre, timetable, family } = await createEnrolledFamily(server);

    await republishRow(centre, 'terms', timetable.term, { endDate: '2027-03-30' }).expect(200);

    expect(await listClassSessions(centre, timetable.classOffering.id)).toHaveLength(13);
    expect(await getSchedule(family)).toHaveLength(12);
  });
});

describe('publishing a holiday', () => {
  it('removes the unbooked sessions on its dates', async () => {
    const centre = await createTestCentre(server);
    const { classOffering } = await publishTimetable(centre);

    await publishHalfTerm(centre).expect(200);

    expect(await listClassSessions(centre, classOffering.id)).toHaveLength(11);
  });

  it('stores nothing when a session on its dates is booked', async () => {
    const { centre } = await createEnrolledFamily(server);

    await publishHalfTerm(centre).expect(409);

    expect((await centre.staff.get('/v1/staff/holidays')).body.items).toEqual([]);
  });

  it('succeeds once the booked session is cancelled, and keeps it in the schedule', async () => {
    const { centre, timetable, family } = await createEnrolledFamily(server);
    await cancelSession(centre, timetable.getSession('2027-02-16')).expect(200);

    await publishHalfTerm(centre).expect(200);

    expect(await getSchedule(family, { from: '2027-02-16', to: '2027-02-16' })).toMatchObject([
      { isCancelled: true },
    ]);
  });

  it('cancels a session whose only booking was cancelled, rather than deleting it', async () => {
    const { centre, timetable, booking } = await createEnrolledFamily(server);
    await cancelEnrolment(centre, booking);

    await publishHalfTerm(centre).expect(200);

    const sessions = await listClassSessions(centre, timetable.classOffering.id);
    expect(sessions.filter((session) => session.cancelledAt)).toMatchObject([
      { plannedDate: '2027-02-16' },
    ]);
  });

  it('never succeeds together with a simultaneous booking on its dates', async () => {
    const { centre, requestBooking, selectSingle } = await createBookingScenario(server);

    const responses = await Promise.all([
      requestBooking(selectSingle('2027-02-16')),
      publishHalfTerm(centre),
    ]);

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
    expect(responses.filter((response) => response.clientError)).toHaveLength(1);
  });
});

describe('deleting a holiday', () => {
  it('generates the sessions on its dates', async () => {
    const centre = await createTestCentre(server);
    await publishHalfTerm(centre).expect(200);
    const { classOffering } = await publishTimetable(centre);

    await centre.staff.delete('/v1/staff/holidays/half-term').expect(204);

    expect(await listClassSessions(centre, classOffering.id)).toHaveLength(12);
  });

  it("answers not_found for another centre's externalId", async () => {
    await publishHalfTerm(await createTestCentre(server)).expect(200);
    const { staff } = await createTestCentre(server);

    const { body } = await staff.delete('/v1/staff/holidays/half-term');

    expect(body.code).toBe('not_found');
  });
});
