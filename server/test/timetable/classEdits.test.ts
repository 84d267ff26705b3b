import { describe, expect, it } from 'vitest';
import { bookUpfront, fillClass } from '../fixtures/bookings.js';
import { createTestCentre } from '../fixtures/centres.js';
import { listEmails } from '../fixtures/notifications.js';
import { createEnrolledFamily, getSchedule } from '../fixtures/schedule.js';
import {
  listClassSessions,
  publishClass,
  publishTimetable,
  republishRow,
} from '../fixtures/timetable.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createBookedClass() {
  const scenario = await createEnrolledFamily(server);
  const editClass = (changes: object) =>
    republishRow(scenario.centre, 'classes', scenario.timetable.classOffering, changes);
  const listStartTimes = async () =>
    (await getSchedule(scenario.family, { from: '2027-01-01' })).map((entry) => entry.startsAt);
  return { ...scenario, editClass, listStartTimes };
}

describe('changing the day or time of a class', () => {
  it('moves future bookings and leaves past ones', async () => {
    const { editClass, listStartTimes } = await createBookedClass();
    server.clock.setTime('2027-03-10T09:00:00Z');

    await editClass({ weekday: 1, startTime: '17:30' }).expect(200);

    expect((await listStartTimes()).slice(-3)).toEqual([
      '2027-03-09T16:00:00.000Z',
      '2027-03-15T17:30:00.000Z',
      '2027-03-22T17:30:00.000Z',
    ]);
  });

  it("leaves this week's session when the new day has passed", async () => {
    const { editClass, listStartTimes } = await createBookedClass();
    server.clock.setTime('2027-03-16T09:00:00Z');

    await editClass({ weekday: 1 }).expect(200);

    expect((await listStartTimes()).slice(-2)).toEqual([
      '2027-03-16T16:00:00.000Z',
      '2027-03-22T16:00:00.000Z',
    ]);
  });

  it('leaves a session that staff moved on its own', async () => {
    const { centre, timetable, editClass, listStartTimes } = await createBookedClass();
    const startsAt = '2027-01-13T10:00:00.000Z';
    const { id } = timetable.getSession('2027-01-12');
    await centre.staff.patch(`/v1/staff/sessions/${id}`).send({ startsAt }).expect(200);

    await editClass({ startTime: '17:30' }).expect(200);

    expect((await listStartTimes())[1]).toBe(startsAt);
  });

  it('refuses and names a booked session that would leave the term', async () => {
    const { timetable, editClass } = await createBookedClass();

    const { body } = await editClass({ weekday: 3 }).expect(409);

    expect(body.message).toContain(timetable.getSession('2027-03-23').id);
  });

  it('refuses and names a student whose bookings would overlap', async () => {
    const { centre, timetable, family, student, editClass } = await createBookedClass();
    const { classOffering } = await publishClass(centre, timetable, { startTime: '16:30' });
    await bookUpfront(centre, family, student.id, classOffering);

    const { body } = await editClass({ durationMin: 31 }).expect(409);

    expect(body.message).toContain(student.id);
  });

  it('sends a family one email for the whole class', async () => {
    const { family, editClass } = await createBookedClass();

    await editClass({ startTime: '17:30' }).expect(200);

    const emails = await listEmails(server, family, 'has changed');
    expect(emails).toMatchObject([{ text: expect.stringContaining('5 January at 17:30') }]);
  });
});

describe('changing the other fields of a class', () => {
  it('keeps the previous instructor on past sessions', async () => {
    const { family, editClass } = await createBookedClass();
    server.clock.setTime('2027-01-06T09:00:00Z');

    await editClass({ instructor: 'Priya Nair' }).expect(200);

    expect(await getSchedule(family, { from: '2027-01-05', to: '2027-01-12' })).toMatchObject([
      { instructor: 'Sam Okafor' },
      { instructor: 'Priya Nair' },
    ]);
  });

  it('refuses another level while sessions are booked', async () => {
    const { timetable, editClass } = await createBookedClass();

    const { body } = await editClass({ levelId: timetable.getLevel(3).id });

    expect(body.code).toBe('timetable_conflict');
  });

  it.each([
    [3, 200],
    [2, 409],
  ])('answers a capacity of %i with %i when 3 students are booked', async (capacity, status) => {
    const centre = await createTestCentre(server);
    const { classOffering } = await publishTimetable(centre);
    await fillClass(server, centre, classOffering, { count: 3 });

    const response = await republishRow(centre, 'classes', classOffering, { capacity });

    expect(response.status).toBe(status);
  });
});

describe('DELETE /v1/staff/classes/{externalId}', () => {
  it('deletes a class that has never been booked, with its sessions', async () => {
    const centre = await createTestCentre(server);
    const { classOffering } = await publishTimetable(centre);

    await centre.staff.delete(`/v1/staff/classes/${classOffering.externalId}`).expect(204);

    expect(await listClassSessions(centre, classOffering.id)).toEqual([]);
  });

  it('refuses a class that has been booked', async () => {
    const { centre, timetable } = await createBookedClass();

    const { body } = await centre.staff.delete(
      `/v1/staff/classes/${timetable.classOffering.externalId}`,
    );

    expect(body.code).toBe('timetable_conflict');
  });
});
