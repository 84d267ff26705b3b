import { describe, expect, it } from 'vitest';
import {
  cancelSession,
  createAbsenceScenario,
  markAttendance,
} from '../fixtures/absenceScenario.js';
import { fillClass } from '../fixtures/bookings.js';
import { createTestCentre } from '../fixtures/centres.js';
import { listEmails } from '../fixtures/notifications.js';
import { addStudent } from '../fixtures/students.js';
import { listClassSessions, publishClass } from '../fixtures/timetable.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createScenarioWithMakeup() {
  const mia = await createAbsenceScenario(server);
  const thursdayClass = await publishClass(mia.centre, mia.timetable, { weekday: 4 });
  const makeupSession = thursdayClass.getSession('2027-02-11');
  await mia.requestMakeup(await mia.earnCredit(mia.session), makeupSession).expect(200);
  return { mia, makeupSession };
}

describe('POST /v1/staff/sessions/{sessionId}/cancel', () => {
  it('issues 7 credits that expire on 25 March when 1 of 8 students already has one', async () => {
    const { centre, timetable, reportAbsence } = await createAbsenceScenario(server);
    const session = timetable.getSession('2027-02-23');
    await fillClass(server, centre, timetable.classOffering, { count: 7 });
    await reportAbsence(session);

    const { body } = await cancelSession(centre, session).expect(200);

    const { items } = (await centre.staff.get('/v1/staff/credits')).body;
    expect(body.issuedCreditCount).toBe(7);
    expect(items).toEqual(Array(8).fill(expect.objectContaining({ expiresOn: '2027-03-25' })));
  });

  it("keeps the enrolment's sessions and shows the reason", async () => {
    const mia = await createAbsenceScenario(server);

    await cancelSession(mia.centre, mia.session, 'Gala').expect(200);

    const schedule = await mia.listSchedule();
    expect(schedule).toHaveLength(12);
    expect(schedule.filter((entry) => entry.isCancelled)).toMatchObject([
      { sessionId: mia.session.id, cancellationReason: 'Gala' },
    ]);
  });

  it('credits a student whose absence was reported after the cutoff', async () => {
    const mia = await createAbsenceScenario(server);
    server.clock.setTime('2027-02-09T09:00:00Z');
    await mia.reportAbsence(mia.session);

    await cancelSession(mia.centre, mia.session).expect(200);

    expect(await mia.listCredits()).toMatchObject([{ status: 'available' }]);
  });

  it('gives a make-up student a credit with a full window', async () => {
    const { mia, makeupSession } = await createScenarioWithMakeup();

    await cancelSession(mia.centre, makeupSession).expect(200);

    expect((await mia.getDetail(makeupSession)).credit?.expiresOn).toBe('2027-03-13');
  });

  it('issues no second credit when the first is already used', async () => {
    const { mia } = await createScenarioWithMakeup();

    const { body } = await cancelSession(mia.centre, mia.session).expect(200);

    expect(body.issuedCreditCount).toBe(0);
  });

  it('leaves one credit when it races with a report', async () => {
    const mia = await createAbsenceScenario(server);
    const path = `${await mia.getAttendancePath(mia.session)}/absence`;

    await Promise.all([
      mia.family.api.put(path).send({}),
      cancelSession(mia.centre, mia.session).expect(200),
    ]);

    expect(await mia.listCredits()).toHaveLength(1);
  });

  it('emails the family once when it is repeated', async () => {
    const mia = await createAbsenceScenario(server);

    await cancelSession(mia.centre, mia.session).expect(200);
    await cancelSession(mia.centre, mia.session).expect(200);

    expect(await listEmails(server, mia.family, 'cancelled')).toHaveLength(1);
  });

  it("answers not_found for another centre's session", async () => {
    const { session } = await createAbsenceScenario(server);

    const { body } = await cancelSession(await createTestCentre(server), session);

    expect(body.code).toBe('not_found');
  });
});

describe('PUT /v1/staff/sessions/{sessionId}/attendance', () => {
  const SESSION_DAY_START = '2027-02-09T00:00:00Z';

  it.each(['attended', 'no_show'] as const)('sets the state to %s', async (state) => {
    const mia = await createAbsenceScenario(server);
    server.clock.setTime(SESSION_DAY_START);

    await markAttendance(mia.centre, mia.session, mia.student, state).expect(200);

    expect(await mia.getDetail(mia.session)).toMatchObject({ state, absenceOutcome: null });
  });

  it('keeps a reported absence and its credit on no_show', async () => {
    const mia = await createAbsenceScenario(server);
    const absentDetail = await mia.reportAbsence(mia.session, 'Earache');
    server.clock.setTime(SESSION_DAY_START);

    await markAttendance(mia.centre, mia.session, mia.student, 'no_show').expect(200);

    expect(await mia.getDetail(mia.session)).toEqual(absentDetail);
  });

  it('voids the unused credit of an absentee who attended', async () => {
    const mia = await createAbsenceScenario(server);
    await mia.reportAbsence(mia.session);
    server.clock.setTime(SESSION_DAY_START);

    await markAttendance(mia.centre, mia.session, mia.student, 'attended').expect(200);

    expect(await mia.listCredits()).toEqual([]);
  });

  it('still counts a make-up that is marked attended', async () => {
    const { mia, makeupSession } = await createScenarioWithMakeup();
    server.clock.setTime('2027-02-11T15:55:00Z');

    await markAttendance(mia.centre, makeupSession, mia.student, 'attended').expect(200);

    expect(await listClassSessions(mia.centre, makeupSession.classId)).toContainEqual(
      expect.objectContaining({ id: makeupSession.id, availableSpotCount: 7 }),
    );
  });

  it('answers not_found for a student who is not booked', async () => {
    const { centre, session, family } = await createAbsenceScenario(server);

    const { body } = await markAttendance(centre, session, await addStudent(family), 'attended');

    expect(body.code).toBe('not_found');
  });

  it('marks nobody when one of the students is not booked', async () => {
    const { centre, session, family, student, getDetail } = await createAbsenceScenario(server);
    const unbookedStudent = await addStudent(family, { firstName: 'Leo' });
    const marks = [student, unbookedStudent].map(({ id }) => ({
      studentId: id,
      state: 'attended',
    }));
    server.clock.setTime(SESSION_DAY_START);

    await centre.staff
      .put(`/v1/staff/sessions/${session.id}/attendance`)
      .send({ marks })
      .expect(404);

    expect((await getDetail(session)).state).toBe('booked');
  });

  it('answers attendance_not_open before the day of the session', async () => {
    const { centre, session, student } = await createAbsenceScenario(server);
    server.clock.setTime('2027-02-08T23:59:59Z');

    const { body } = await markAttendance(centre, session, student, 'attended');

    expect(body.code).toBe('attendance_not_open');
  });

  it('answers session_cancelled for a cancelled session', async () => {
    const { centre, session, student } = await createAbsenceScenario(server);
    await cancelSession(centre, session).expect(200);

    const { body } = await markAttendance(centre, session, student, 'attended');

    expect(body.code).toBe('session_cancelled');
  });
});
