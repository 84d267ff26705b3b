import { describe, expect, it } from 'vitest';
import { createBookingScenario } from '../fixtures/bookingScenario.js';
import { fillClass, listBookableClasses } from '../fixtures/bookings.js';
import { createTestCentre } from '../fixtures/centres.js';
import { reportAbsence } from '../fixtures/makeupSteps.js';
import { addStudent } from '../fixtures/students.js';
import { publishClass, publishTimetable } from '../fixtures/timetable.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

describe('GET /v1/programs', () => {
  it("lists only the programs of the member's centre", async () => {
    const { family, timetable } = await createBookingScenario(server);
    await publishTimetable(await createTestCentre(server));

    const { body } = await family.api.get('/v1/programs').expect(200);

    expect(body).toMatchObject([{ id: timetable.program.id, name: 'Swimming' }]);
  });
});

describe('upfront price', () => {
  it.each([
    ['2027-01-19T15:59:59Z', 10, '150.00'],
    ['2027-01-19T16:00:00Z', 9, '135.00'],
  ])('at %s covers %i sessions for %s', async (time, sessionCount, amount) => {
    const { listClasses } = await createBookingScenario(server);
    server.clock.setTime(time);

    expect((await listClasses()).upfrontOptions).toMatchObject([{ sessionCount, amount }]);
  });

  it('leaves out a cancelled session', async () => {
    const { listClasses, cancelSession } = await createBookingScenario(server);
    await cancelSession('2027-02-16');
    server.clock.setTime('2027-01-18T12:00:00Z');

    expect((await listClasses()).upfrontOptions).toMatchObject([{ amount: '135.00' }]);
  });

  it('is exact for a price that a binary float cannot hold', async () => {
    const { listClasses } = await createBookingScenario(server, {
      classOffering: { pricePerSession: '8.10' },
    });
    server.clock.setTime('2027-03-08T12:00:00Z');

    expect((await listClasses()).upfrontOptions).toMatchObject([{ amount: '24.30' }]);
  });
});

describe('bookable classes', () => {
  it('describes the term, its dates and its spots', async () => {
    const { listClasses } = await createBookingScenario(server);

    expect((await listClasses()).upfrontOptions).toMatchObject([
      {
        termName: 'Spring term',
        startTime: '16:00',
        firstStartsAt: '2027-01-05T16:00:00.000Z',
        lastStartsAt: '2027-03-23T16:00:00.000Z',
        availableSpotCount: 8,
        conflict: null,
      },
    ]);
  });

  it('hides a class with 8 enrolments for 8 spots', async () => {
    const { centre, timetable, listClasses } = await createBookingScenario(server);
    await fillClass(server, centre, timetable.classOffering);

    expect(await listClasses()).toMatchObject({
      bookingTypes: ['single', 'upfront'],
      upfrontOptions: [],
      singleOptions: [],
    });
  });

  it('hides upfront and one single when only that session is full', async () => {
    const { centre, timetable, listClasses } = await createBookingScenario(server);
    const fullSession = timetable.getSession('2027-02-09');
    await fillClass(server, centre, timetable.classOffering, { count: 7 });
    await fillClass(server, centre, timetable.classOffering, {
      count: 1,
      sessionId: fullSession.id,
    });

    const { upfrontOptions, singleOptions } = await listClasses();

    expect(upfrontOptions).toEqual([]);
    expect(singleOptions).toMatchObject(
      timetable.sessions
        .filter((session) => session.id !== fullSession.id)
        .map((session) => ({ sessionId: session.id, availableSpotCount: 1 })),
    );
  });

  it('offers no singles in an upfrontOnly term', async () => {
    const { listClasses } = await createBookingScenario(server, { term: { upfrontOnly: true } });

    expect(await listClasses()).toMatchObject({ bookingTypes: ['upfront'], singleOptions: [] });
  });

  it('offers only singles for a class without a term', async () => {
    const { listClasses } = await createBookingScenario(server, {
      classOffering: { termId: null },
    });

    expect(await listClasses()).toMatchObject({ bookingTypes: ['single'], upfrontOptions: [] });
  });

  it('offers both booking types in an ordinary term', async () => {
    const { listClasses } = await createBookingScenario(server);

    const { upfrontOptions, singleOptions } = await listClasses();

    expect(upfrontOptions).toHaveLength(1);
    expect(singleOptions).toHaveLength(12);
  });

  it('leaves out a class at another level', async () => {
    const { centre, timetable, listClasses } = await createBookingScenario(server);
    await publishClass(centre, timetable, { levelId: timetable.getLevel(3).id, weekday: 4 });

    expect((await listClasses()).upfrontOptions).toMatchObject([
      { classId: timetable.classOffering.id },
    ]);
  });

  it('lists nothing for a student without a level', async () => {
    const { family, timetable } = await createBookingScenario(server);
    const sibling = await addStudent(family, { firstName: 'Leo' });

    expect(await listBookableClasses(family, sibling.id, timetable.program.id)).toMatchObject({
      level: null,
      upfrontOptions: [],
      singleOptions: [],
    });
  });

  it('marks the options that conflict with a booking', async () => {
    const { centre, timetable, book, listClasses } = await createBookingScenario(server);
    await publishClass(centre, timetable, { startTime: '16:15' });
    await book();

    expect((await listClasses()).upfrontOptions.map((option) => option.conflict)).toEqual([
      'already_booked',
      'session_overlap',
    ]);
  });

  it('marks a conflict with a session whose absence was reported', async () => {
    const { centre, timetable, family, book, selectSingle, listClasses } =
      await createBookingScenario(server);
    await publishClass(centre, timetable, { startTime: '16:15' });
    await book(selectSingle('2027-02-09'));
    await reportAbsence(family, timetable.getSession('2027-02-09'));

    expect((await listClasses()).upfrontOptions).toMatchObject([
      { conflict: 'already_booked' },
      { conflict: 'session_overlap' },
    ]);
  });

  it('reports payment at reception when no gateway is configured', async () => {
    const { listClasses } = await createBookingScenario(server);

    expect((await listClasses()).checkout).toEqual({ method: 'reception', card: null });
  });
});
