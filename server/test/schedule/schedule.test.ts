import { describe, expect, it } from 'vitest';
import { cancelSession } from '../fixtures/absenceScenario.js';
import { bookUpfront, cancelEnrolment } from '../fixtures/bookings.js';
import { createTestCentre } from '../fixtures/centres.js';
import { registerFamily } from '../fixtures/families.js';
import { addRelative } from '../fixtures/relatives.js';
import { createEnrolledFamily, getSchedule } from '../fixtures/schedule.js';
import { addStudent } from '../fixtures/students.js';
import { publishTimetable } from '../fixtures/timetable.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

describe('GET /v1/schedule', () => {
  it('gives every field of a booked session', async () => {
    const { family, student, timetable } = await createEnrolledFamily(server);

    const [entry] = await getSchedule(family);

    expect(entry).toEqual({
      attendanceId: expect.any(String),
      sessionId: timetable.getSession('2027-01-05').id,
      student: { id: student.id, firstName: 'Mia', colorIndex: 0 },
      programName: 'Swimming',
      activity: 'swimming',
      levelName: 'Stage 2',
      startsAt: '2027-01-05T16:00:00.000Z',
      durationMin: 30,
      venue: 'Teaching pool',
      instructor: 'Sam Okafor',
      state: 'booked',
      isMakeup: false,
      isCancelled: false,
      cancellationReason: null,
    });
  });

  it('starts with the whole of today by default', async () => {
    const { family } = await createEnrolledFamily(server);
    server.clock.setTime('2027-03-16T23:59:00Z');

    expect(await getSchedule(family)).toMatchObject([
      { startsAt: '2027-03-16T16:00:00.000Z' },
      { startsAt: '2027-03-23T16:00:00.000Z' },
    ]);
  });

  it('lists past sessions in an earlier range', async () => {
    const { family } = await createEnrolledFamily(server);
    server.clock.setTime('2027-06-01T09:00:00Z');

    expect(await getSchedule(family, { from: '2027-01-12', to: '2027-01-26' })).toHaveLength(3);
  });

  it("reads the range in the centre's timezone", async () => {
    const centre = await createTestCentre(server, { timezone: 'Australia/Sydney' });
    const timetable = await publishTimetable(centre, { classOffering: { startTime: '09:00' } });
    const family = await registerFamily(server, centre);
    await bookUpfront(centre, family, (await addStudent(family)).id, timetable.classOffering);

    expect(await getSchedule(family, { from: '2027-01-12', to: '2027-01-12' })).toMatchObject([
      { startsAt: '2027-01-11T22:00:00.000Z' },
    ]);
  });

  it.each([
    ['before from', '2026-12-31'],
    ['over a year after from', '2028-01-03'],
  ])('answers 400 when to is %s', async (_condition, to) => {
    const family = await registerFamily(server, await createTestCentre(server));

    const { body } = await family.api.get('/v1/schedule').query({ from: '2027-01-01', to });

    expect(body).toMatchObject({ code: 'invalid_input', fieldErrors: [{ path: 'to' }] });
  });

  it('keeps a cancelled session, with the reason', async () => {
    const { centre, family, timetable } = await createEnrolledFamily(server);
    await cancelSession(centre, timetable.getSession('2027-01-05'), 'Pool closed').expect(200);

    const [entry] = await getSchedule(family);

    expect(entry).toMatchObject({ isCancelled: true, cancellationReason: 'Pool closed' });
  });

  it('leaves out the sessions of a cancelled enrolment', async () => {
    const { centre, family, booking } = await createEnrolledFamily(server);
    await cancelEnrolment(centre, booking);

    expect(await getSchedule(family)).toEqual([]);
  });

  it("leaves out another family's sessions", async () => {
    const { centre } = await createEnrolledFamily(server);

    expect(await getSchedule(await registerFamily(server, centre))).toEqual([]);
  });

  it('gives a relative only the shared students', async () => {
    const { centre, family, timetable } = await createEnrolledFamily(server);
    const leo = await addStudent(family, { firstName: 'Leo' });
    await bookUpfront(centre, family, leo.id, timetable.classOffering);
    const relative = await addRelative(server, family, [leo.id]);

    const entries = await getSchedule(relative);

    expect(new Set(entries.map((entry) => entry.student.id))).toEqual(new Set([leo.id]));
  });
});
