import { addSeconds } from 'date-fns';
import { describe, expect, it } from 'vitest';
import {
  cancelSession,
  createAbsenceScenario,
  enrolFamily,
  markAttendance,
} from '../fixtures/absenceScenario.js';
import { cancelEnrolment, raiseInvoice } from '../fixtures/bookings.js';
import { addRelative } from '../fixtures/relatives.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

describe.each([
  ['Europe/London', 2, '2027-02-09', '16:00', '2027-02-08T16:00:00+00:00'],
  ['Europe/London', 7, '2027-03-28', '09:00', '2027-03-27T08:00:00+00:00'],
  ['Australia/Sydney', 7, '2027-04-04', '09:00', '2027-04-03T10:00:00+11:00'],
])('the cutoff in %s (weekday %i, %s %s)', (timezone, weekday, date, startTime, cutoffTime) => {
  async function reportAbsenceAt(instant: Date) {
    const mia = await createAbsenceScenario(server, {
      centre: { timezone },
      term: { endDate: '2027-04-30' },
      classOffering: { weekday, startTime },
    });
    server.clock.setTime(instant.toISOString());
    return mia.reportAbsence(mia.timetable.getSession(date));
  }

  it(`issues a credit at ${cutoffTime}`, async () => {
    expect(await reportAbsenceAt(new Date(cutoffTime))).toMatchObject({
      state: 'absent_notified',
      credit: { status: 'available' },
    });
  });

  it('records the absence without a credit one second later', async () => {
    expect(await reportAbsenceAt(addSeconds(cutoffTime, 1))).toMatchObject({
      state: 'absent_notified',
      credit: null,
    });
  });
});

describe('GET /v1/attendances/{attendanceId}', () => {
  it('states the credit that a report would earn', async () => {
    const mia = await createAbsenceScenario(server);

    expect((await mia.getDetail(mia.session)).absenceOutcome).toEqual({
      cutoffAt: '2027-02-08T16:00:00.000Z',
      creditExpiresOn: '2027-03-11',
    });
  });

  it('states that a report after the cutoff earns none', async () => {
    const mia = await createAbsenceScenario(server);
    server.clock.setTime('2027-02-09T09:00:00Z');

    expect((await mia.getDetail(mia.session)).absenceOutcome).toMatchObject({
      creditExpiresOn: null,
    });
  });

  it('withholds the reason, the credit and the actions from a relative', async () => {
    const mia = await createAbsenceScenario(server);
    await mia.reportAbsence(mia.session, 'Earache');
    const relative = await addRelative(server, mia.family, [mia.student.id]);

    const { body } = await relative.api.get(await mia.getAttendancePath(mia.session)).expect(200);

    expect(body).toMatchObject({
      state: 'absent_notified',
      absenceReason: null,
      credit: null,
      absenceOutcome: null,
      canWithdrawAbsence: false,
    });
  });
});

describe('PUT /v1/attendances/{attendanceId}/absence', () => {
  it('keeps the first reason and credit when the report is repeated', async () => {
    const mia = await createAbsenceScenario(server);
    const firstDetail = await mia.reportAbsence(mia.session, 'Earache');

    expect(await mia.reportAbsence(mia.session, 'Holiday')).toEqual(firstDetail);
  });

  it('issues one credit for simultaneous reports', async () => {
    const mia = await createAbsenceScenario(server);

    await Promise.all([1, 2, 3].map(() => mia.reportAbsence(mia.session)));

    expect(await mia.listCredits()).toHaveLength(1);
  });

  it('records a report after the start while attendance is unmarked', async () => {
    const mia = await createAbsenceScenario(server);
    server.clock.setTime('2027-02-09T18:00:00Z');

    expect((await mia.reportAbsence(mia.session)).state).toBe('absent_notified');
  });

  it('answers attendance_marked once staff have marked attendance', async () => {
    const mia = await createAbsenceScenario(server);
    server.clock.setTime('2027-02-09T16:05:00Z');
    await markAttendance(mia.centre, mia.session, mia.student, 'no_show').expect(200);

    expect((await mia.requestAbsence(mia.session)).body.code).toBe('attendance_marked');
  });

  it('answers session_cancelled for a cancelled session', async () => {
    const mia = await createAbsenceScenario(server);
    await cancelSession(mia.centre, mia.session).expect(200);

    expect((await mia.requestAbsence(mia.session)).body.code).toBe('session_cancelled');
  });

  it('accepts a report while the account is overdue', async () => {
    const mia = await createAbsenceScenario(server);
    await raiseInvoice(mia.centre, mia.family.accountId);

    expect((await mia.reportAbsence(mia.session)).credit).not.toBeNull();
  });

  it('answers not_found after the enrolment is cancelled', async () => {
    const mia = await createAbsenceScenario(server);
    const path = await mia.getAttendancePath(mia.session);
    await cancelEnrolment(mia.centre, mia.booking);

    const { body } = await mia.family.api.put(`${path}/absence`).send({});

    expect(body.code).toBe('not_found');
  });

  it("answers not_found for another family's attendance", async () => {
    const mia = await createAbsenceScenario(server);
    const zara = await enrolFamily(server, mia.centre, mia.timetable);
    const path = await mia.getAttendancePath(mia.session);

    const { body } = await zara.family.api.put(`${path}/absence`).send({});

    expect(body.code).toBe('not_found');
  });

  it('answers holder_required to a relative', async () => {
    const mia = await createAbsenceScenario(server);
    const relative = await addRelative(server, mia.family, [mia.student.id]);
    const path = await mia.getAttendancePath(mia.session);

    const { body } = await relative.api.put(`${path}/absence`).send({});

    expect(body.code).toBe('holder_required');
  });
});
