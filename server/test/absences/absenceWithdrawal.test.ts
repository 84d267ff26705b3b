import { expect, it } from 'vitest';
import { cancelSession, createAbsenceScenario, enrolFamily } from '../fixtures/absenceScenario.js';
import { publishClass } from '../fixtures/timetable.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** Mia is absent from a Tuesday class with one spot. Zara attends on Thursdays and has a credit. */
async function createLastSpotScenario() {
  const mia = await createAbsenceScenario(server, { classOffering: { capacity: 1 } });
  const thursdayClass = await publishClass(mia.centre, mia.timetable, { weekday: 4 });
  const zara = await enrolFamily(server, mia.centre, thursdayClass);
  const credit = await zara.earnCredit(thursdayClass.getSession('2027-02-11'));
  await mia.reportAbsence(mia.session);
  return { mia, requestSpot: () => zara.requestMakeup(credit, mia.session) };
}

it('restores the booking and voids the credit when an absence is withdrawn', async () => {
  const mia = await createAbsenceScenario(server);
  await mia.reportAbsence(mia.session, 'Earache');

  const { body } = await mia.requestWithdrawal(mia.session);

  expect(body).toMatchObject({ state: 'booked', absenceReason: null });
  expect(await mia.listCredits()).toEqual([]);
});

it('changes nothing when there is no absence', async () => {
  const mia = await createAbsenceScenario(server);

  expect(await mia.requestWithdrawal(mia.session)).toMatchObject({
    status: 200,
    body: { state: 'booked' },
  });
});

it('leaves one credit when the absence is reported again', async () => {
  const mia = await createAbsenceScenario(server);
  await mia.reportAbsence(mia.session);
  await mia.requestWithdrawal(mia.session);

  await mia.reportAbsence(mia.session);

  expect(await mia.listCredits()).toHaveLength(1);
});

it('restores the makeup state when the absence was from a make-up', async () => {
  const mia = await createAbsenceScenario(server);
  const thursdayClass = await publishClass(mia.centre, mia.timetable, { weekday: 4 });
  const makeupSession = thursdayClass.getSession('2027-02-11');
  await mia.requestMakeup(await mia.earnCredit(mia.session), makeupSession).expect(200);
  await mia.reportAbsence(makeupSession);

  expect((await mia.requestWithdrawal(makeupSession)).body.state).toBe('makeup');
});

it('answers session_started once the session has started', async () => {
  const mia = await createAbsenceScenario(server);
  await mia.reportAbsence(mia.session);
  server.clock.setTime(mia.session.startsAt);

  expect((await mia.requestWithdrawal(mia.session)).body.code).toBe('session_started');
});

it('answers credit_used once the credit has booked a make-up', async () => {
  const mia = await createAbsenceScenario(server);
  const thursdayClass = await publishClass(mia.centre, mia.timetable, { weekday: 4 });
  const credit = await mia.earnCredit(mia.session);
  await mia.requestMakeup(credit, thursdayClass.getSession('2027-02-11')).expect(200);

  expect((await mia.requestWithdrawal(mia.session)).body.code).toBe('credit_used');
});

it('answers session_cancelled once the centre has cancelled the session', async () => {
  const mia = await createAbsenceScenario(server);
  await mia.reportAbsence(mia.session);
  await cancelSession(mia.centre, mia.session).expect(200);

  expect((await mia.requestWithdrawal(mia.session)).body.code).toBe('session_cancelled');
});

it('answers spot_reassigned once a make-up has filled the session', async () => {
  const { mia, requestSpot } = await createLastSpotScenario();
  await requestSpot().expect(200);

  expect((await mia.requestWithdrawal(mia.session)).body.code).toBe('spot_reassigned');
});

it('clears canWithdrawAbsence once a make-up has filled the session', async () => {
  const { mia, requestSpot } = await createLastSpotScenario();
  expect((await mia.getDetail(mia.session)).canWithdrawAbsence).toBe(true);

  await requestSpot().expect(200);

  expect((await mia.getDetail(mia.session)).canWithdrawAbsence).toBe(false);
});

it('gives the last spot to one of a simultaneous withdrawal and make-up', async () => {
  const { mia, requestSpot } = await createLastSpotScenario();
  const path = `${await mia.getAttendancePath(mia.session)}/absence`;

  const responses = await Promise.all([mia.family.api.delete(path), requestSpot()]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});
