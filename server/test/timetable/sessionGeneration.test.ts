import { describe, expect, it } from 'vitest';
import { generateSessions } from '../../src/services/timetable/generateSessions.js';
import { createTestCentre } from '../fixtures/centres.js';
import { listClassSessions, publishHalfTerm, publishTimetable } from '../fixtures/timetable.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

describe('session generation', () => {
  it('creates one session a week from the first to the last day of the term', async () => {
    const { sessions } = await publishTimetable(await createTestCentre(server));

    expect(sessions).toHaveLength(12);
    expect(sessions.at(0)?.startsAt).toBe('2027-01-05T16:00:00.000Z');
    expect(sessions.at(-1)?.startsAt).toBe('2027-03-23T16:00:00.000Z');
  });

  it('keeps the local start time when the clocks change', async () => {
    const { getSession } = await publishTimetable(await createTestCentre(server), {
      term: { endDate: '2027-03-30' },
    });

    expect(getSession('2027-03-23').startsAt).toBe('2027-03-23T16:00:00.000Z');
    expect(getSession('2027-03-30').startsAt).toBe('2027-03-30T15:00:00.000Z');
  });

  it('creates the past sessions of a term that has begun', async () => {
    server.clock.setTime('2027-02-10T09:00:00Z');

    const { sessions } = await publishTimetable(await createTestCentre(server));

    expect(sessions).toHaveLength(12);
  });

  it('creates 12 weeks of sessions for a class with no term', async () => {
    server.clock.setTime('2027-02-10T09:00:00Z');

    const { sessions } = await publishTimetable(await createTestCentre(server), {
      classOffering: { termId: null },
    });

    expect(sessions).toHaveLength(12);
    expect(sessions.at(0)?.plannedDate).toBe('2027-02-16');
  });

  it('creates no session on a holiday', async () => {
    const centre = await createTestCentre(server);
    await publishHalfTerm(centre).expect(200);

    const { sessions } = await publishTimetable(centre);

    expect(sessions).toHaveLength(11);
    expect(sessions.map((session) => session.plannedDate)).not.toContain('2027-02-16');
  });

  it("uses the centre's timezone", async () => {
    const centre = await createTestCentre(server, { timezone: 'Australia/Sydney' });

    const { getSession } = await publishTimetable(centre, {
      classOffering: { startTime: '09:00' },
    });

    expect(getSession('2027-01-12').startsAt).toBe('2027-01-11T22:00:00.000Z');
  });
});

describe('the generate_sessions job', () => {
  it('adds each missing week of a class with no term once, however often it runs', async () => {
    const centre = await createTestCentre(server);
    const { classOffering } = await publishTimetable(centre, { classOffering: { termId: null } });
    server.clock.setTime('2027-01-18T09:00:00Z');

    await Promise.all([generateSessions(server.context), generateSessions(server.context)]);

    const sessions = await listClassSessions(centre, classOffering.id);
    expect(sessions).toHaveLength(14);
    expect(sessions.at(-1)?.plannedDate).toBe('2027-04-06');
  });
});
