import { describe, expect, it } from 'vitest';
import { bookUpfront } from '../fixtures/bookings.js';
import { createTestCentre } from '../fixtures/centres.js';
import { listEmails } from '../fixtures/notifications.js';
import { createEnrolledFamily, getSchedule } from '../fixtures/schedule.js';
import { addStudent } from '../fixtures/students.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createBookedSession() {
  const scenario = await createEnrolledFamily(server);
  const { centre, timetable, family } = scenario;
  const path = `/v1/staff/sessions/${timetable.getSession('2027-01-05').id}`;
  return {
    ...scenario,
    path,
    changeSession: (change: object) => centre.staff.patch(path).send(change),
    getEntry: async () => (await getSchedule(family))[0],
  };
}

describe('PATCH /v1/staff/sessions/{sessionId}', () => {
  it('moves the session with its bookings', async () => {
    const { changeSession, getEntry } = await createBookedSession();

    await changeSession({ startsAt: '2027-01-07T19:00:00+01:00' }).expect(200);

    expect(await getEntry()).toMatchObject({ startsAt: '2027-01-07T18:00:00.000Z' });
  });

  it('keeps the venue override when only the instructor changes', async () => {
    const { changeSession, getEntry } = await createBookedSession();
    await changeSession({ venue: 'Main pool' }).expect(200);

    await changeSession({ instructor: 'Priya Nair' }).expect(200);

    expect(await getEntry()).toMatchObject({ venue: 'Main pool', instructor: 'Priya Nair' });
  });

  it("restores the class's venue when venue is null", async () => {
    const { changeSession, getEntry } = await createBookedSession();
    await changeSession({ venue: 'Main pool' }).expect(200);

    await changeSession({ venue: null }).expect(200);

    expect(await getEntry()).toMatchObject({ venue: 'Teaching pool' });
  });

  it.each([
    [{ startsAt: '2027-01-05T17:00:00Z' }, 'Swimming has moved for Mia'],
    [{ venue: 'Main pool' }, 'Swimming has moved for Mia'],
    [{ instructor: 'Priya Nair' }, 'A different Swimming instructor for Mia'],
  ])('notifies the family once when %o is sent twice', async (change, subject) => {
    const { changeSession, family } = await createBookedSession();

    await changeSession(change).expect(200);
    await changeSession(change).expect(200);

    expect(await listEmails(server, family, subject)).toHaveLength(1);
  });

  it.each([
    ['in the past', '2027-01-03T16:00:00Z'],
    ["during another of the student's sessions", '2027-01-12T16:15:00Z'],
    ['on a holiday', '2027-01-08T16:00:00Z'],
  ])('refuses a start %s', async (_condition, startsAt) => {
    const { centre, changeSession } = await createBookedSession();
    await centre.staff
      .put('/v1/staff/holidays/gala')
      .send({ name: 'Gala', startDate: '2027-01-08', endDate: '2027-01-08' })
      .expect(200);

    const { body } = await changeSession({ startsAt });

    expect(body.code).toBe('timetable_conflict');
  });

  it('refuses a cancelled session', async () => {
    const { centre, path, changeSession } = await createBookedSession();
    await centre.staff.post(`${path}/cancel`).send({}).expect(200);

    const { body } = await changeSession({ venue: 'Main pool' });

    expect(body.code).toBe('session_cancelled');
  });

  it("answers not_found for another centre's session", async () => {
    const { path } = await createBookedSession();
    const { staff } = await createTestCentre(server);

    const { body } = await staff.patch(path).send({ venue: 'Main pool' });

    expect(body.code).toBe('not_found');
  });
});

describe('GET /v1/staff/sessions/{sessionId}/roster', () => {
  it('lists the students by name with their medical notes', async () => {
    const { centre, timetable, family, path } = await createBookedSession();
    const leo = await addStudent(family, { firstName: 'Leo', medicalNote: 'Has an inhaler' });
    await bookUpfront(centre, family, leo.id, timetable.classOffering);

    const { body } = await centre.staff.get(`${path}/roster`).expect(200);

    expect(body.attendees).toMatchObject([
      { state: 'booked', student: { firstName: 'Leo', medicalNote: 'Has an inhaler' } },
      { state: 'booked', student: { firstName: 'Mia', medicalNote: null } },
    ]);
  });

  it("answers not_found for another centre's session", async () => {
    const { path } = await createBookedSession();
    const { staff } = await createTestCentre(server);

    const { body } = await staff.get(`${path}/roster`);

    expect(body.code).toBe('not_found');
  });
});
