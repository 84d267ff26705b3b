import { describe, expect, it } from 'vitest';
import { cancelSession, createAbsenceScenario, enrolFamily } from '../fixtures/absenceScenario.js';
import { fillClass, raiseInvoice } from '../fixtures/bookings.js';
import { listClassSessions, publishClass } from '../fixtures/timetable.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** Mia holds the credit for 9 February, valid until 11 March. `makeupSession` is Thursday 11 February. */
async function createMakeupScenario(capacity = 8) {
  const mia = await createAbsenceScenario(server);
  const credit = await mia.earnCredit(mia.session);
  const thursdayClass = await publishClass(mia.centre, mia.timetable, { weekday: 4, capacity });
  return { mia, credit, thursdayClass, makeupSession: thursdayClass.getSession('2027-02-11') };
}

describe('booking a make-up', () => {
  it('uses the credit and adds the session to the schedule', async () => {
    const { mia, credit, makeupSession } = await createMakeupScenario();

    await mia.requestMakeup(credit, makeupSession).expect(200);

    expect(await mia.listCredits()).toMatchObject([
      { status: 'used', makeup: { startsAt: makeupSession.startsAt } },
    ]);
    expect(await mia.getDetail(makeupSession)).toMatchObject({ state: 'makeup', isMakeup: true });
  });

  it('accepts a session before the missed one', async () => {
    const { mia, credit, thursdayClass } = await createMakeupScenario();

    expect((await mia.requestMakeup(credit, thursdayClass.getSession('2027-01-07'))).status).toBe(
      200,
    );
  });

  it('spends one credit on simultaneous retries', async () => {
    const { mia, credit, makeupSession } = await createMakeupScenario();
    await mia.reportAbsence(mia.timetable.getSession('2027-02-02'));

    await Promise.all([1, 2, 3].map(() => mia.requestMakeup(credit, makeupSession).expect(200)));

    expect((await mia.listCredits()).map(({ status }) => status)).toEqual(['used', 'available']);
  });

  it('spends the credit that expires first', async () => {
    const { mia, credit, makeupSession } = await createMakeupScenario();
    const earlierCredit = await mia.earnCredit(mia.timetable.getSession('2027-02-02'));

    expect((await mia.requestMakeup(credit, makeupSession)).body.id).toBe(earlierCredit.id);
  });

  it('skips an earlier credit that expires before the session', async () => {
    const { mia, credit, thursdayClass } = await createMakeupScenario();
    await mia.earnCredit(mia.timetable.getSession('2027-02-02'));

    const { body } = await mia.requestMakeup(credit, thursdayClass.getSession('2027-03-11'));

    expect(body.id).toBe(credit.id);
  });

  it.each([
    ['accepts the evening of', 1, '2027-04-12', '18:00', { status: 'used' }],
    ['refuses the morning after', 2, '2027-04-13', '09:00', { code: 'credit_expired' }],
  ])('%s the expiry date in Sydney', async (_outcome, weekday, date, startTime, expectedBody) => {
    const mia = await createAbsenceScenario(server, {
      centre: { timezone: 'Australia/Sydney' },
      term: { endDate: '2027-04-30' },
      classOffering: { weekday: 6, startTime: '09:00' },
    });
    const credit = await mia.earnCredit(mia.timetable.getSession('2027-03-13'));
    const otherClass = await publishClass(mia.centre, mia.timetable, { weekday, startTime });

    const { body } = await mia.requestMakeup(credit, otherClass.getSession(date));

    expect(body).toMatchObject(expectedBody);
  });

  it('issues a new credit with the original expiry for an absence from the make-up', async () => {
    const { mia, credit, thursdayClass } = await createMakeupScenario();
    const makeupSession = thursdayClass.getSession('2027-02-25');
    await mia.requestMakeup(credit, makeupSession).expect(200);

    const newCredit = await mia.earnCredit(makeupSession);

    expect(newCredit).toMatchObject({ status: 'available', expiresOn: credit.expiresOn });
    expect((await mia.getDetail(mia.session)).credit?.status).toBe('used');
  });
});

describe('space for a make-up', () => {
  it('gives 0 spots to buy and 1 for a make-up with 8 enrolled and 1 absent', async () => {
    const { centre, timetable, session, reportAbsence } = await createAbsenceScenario(server);
    await fillClass(server, centre, timetable.classOffering, { count: 7 });

    await reportAbsence(session);

    expect(await listClassSessions(centre, session.classId)).toContainEqual(
      expect.objectContaining({ id: session.id, availableSpotCount: 0, makeupSpotCount: 1 }),
    );
  });

  it('gives the last spot to one of two families', async () => {
    const { mia, credit, makeupSession } = await createMakeupScenario(1);
    const zara = await enrolFamily(server, mia.centre, mia.timetable);
    const otherCredit = await zara.earnCredit(mia.session);

    const responses = await Promise.all([
      mia.requestMakeup(credit, makeupSession),
      zara.requestMakeup(otherCredit, makeupSession),
    ]);

    expect(responses.map(({ body }) => body.code).sort()).toEqual(['class_full', undefined]);
  });
});

describe('a refused make-up', () => {
  it('answers credit_used to one of two sessions requested with one credit', async () => {
    const { mia, credit, thursdayClass, makeupSession } = await createMakeupScenario();
    const sessions = [makeupSession, thursdayClass.getSession('2027-02-18')];

    const responses = await Promise.all(
      sessions.map((session) => mia.requestMakeup(credit, session)),
    );

    expect(responses.map(({ body }) => body.code).sort()).toEqual(['credit_used', undefined]);
  });

  it('answers level_mismatch for another level', async () => {
    const { mia, credit } = await createMakeupScenario();
    const levelId = mia.timetable.getLevel(3).id;
    const higherClass = await publishClass(mia.centre, mia.timetable, { weekday: 6, levelId });

    const { body } = await mia.requestMakeup(credit, higherClass.getSession('2027-02-13'));

    expect(body.code).toBe('level_mismatch');
  });

  it('answers session_started once the session has started', async () => {
    const { mia, credit, makeupSession } = await createMakeupScenario();
    server.clock.setTime(makeupSession.startsAt);

    expect((await mia.requestMakeup(credit, makeupSession)).body.code).toBe('session_started');
  });

  it('answers session_cancelled for a cancelled session', async () => {
    const { mia, credit, makeupSession } = await createMakeupScenario();
    await cancelSession(mia.centre, makeupSession).expect(200);

    expect((await mia.requestMakeup(credit, makeupSession)).body.code).toBe('session_cancelled');
  });

  it('answers already_booked for the missed session itself', async () => {
    const { mia, credit } = await createMakeupScenario();

    expect((await mia.requestMakeup(credit, mia.session)).body.code).toBe('already_booked');
  });

  it('answers session_overlap for a session that overlaps a booked one', async () => {
    const { mia, credit } = await createMakeupScenario();
    const laterClass = await publishClass(mia.centre, mia.timetable, { startTime: '16:15' });

    const { body } = await mia.requestMakeup(credit, laterClass.getSession('2027-02-16'));

    expect(body.code).toBe('session_overlap');
  });

  it('answers account_overdue while a payment is overdue', async () => {
    const { mia, credit, makeupSession } = await createMakeupScenario();
    await raiseInvoice(mia.centre, mia.family.accountId);

    expect((await mia.requestMakeup(credit, makeupSession)).body.code).toBe('account_overdue');
  });

  it("answers not_found for another family's credit", async () => {
    const { mia, credit, makeupSession } = await createMakeupScenario();
    const zara = await enrolFamily(server, mia.centre, mia.timetable);

    expect((await zara.requestMakeup(credit, makeupSession)).body.code).toBe('not_found');
  });

  it("answers not_found for another centre's session", async () => {
    const { mia, credit } = await createMakeupScenario();
    const { session } = await createAbsenceScenario(server);

    expect((await mia.requestMakeup(credit, session)).body.code).toBe('not_found');
  });
});
