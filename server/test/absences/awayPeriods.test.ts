import { describe, expect, it } from 'vitest';
import type { AwaySession } from '../../src/models/schemas/awayPeriods.js';
import { cancelSession, createAbsenceScenario, enrolFamily } from '../fixtures/absenceScenario.js';
import { bookUpfront } from '../fixtures/bookings.js';
import { addStudent } from '../fixtures/students.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** Mia and Leo swim on Tuesdays. The default period covers 9 and 16 February. */
async function createAwayScenario(overrides?: Parameters<typeof createAbsenceScenario>[1]) {
  const scenario = await createAbsenceScenario(server, overrides);
  const { centre, family, student, timetable } = scenario;
  const leo = await addStudent(family, { firstName: 'Leo' });
  await bookUpfront(centre, family, leo.id, timetable.classOffering);

  const requestPreview = (period: object = {}) =>
    family.api
      .post('/v1/absences/preview')
      .send({ studentIds: [student.id, leo.id], from: '2027-02-09', to: '2027-02-16', ...period });
  const getPreview = async (period?: object): Promise<AwaySession[]> =>
    (await requestPreview(period).expect(200)).body;
  const requestReport = (preview: AwaySession[], api = family.api) =>
    api.post('/v1/absences').send({
      reason: 'Skiing',
      sessions: preview.map(({ attendanceId, creditExpiresOn }) => ({
        attendanceId,
        earnsCredit: creditExpiresOn !== null,
      })),
    });
  return { ...scenario, leo, requestPreview, getPreview, requestReport };
}

describe('previewing a period', () => {
  it("lists each student's sessions on and between both dates", async () => {
    const { getPreview } = await createAwayScenario();

    const preview = await getPreview();

    expect(preview.map(({ student, startsAt }) => [student.firstName, startsAt])).toEqual([
      ['Leo', '2027-02-09T16:00:00.000Z'],
      ['Mia', '2027-02-09T16:00:00.000Z'],
      ['Leo', '2027-02-16T16:00:00.000Z'],
      ['Mia', '2027-02-16T16:00:00.000Z'],
    ]);
  });

  it('shows no credit for a session inside the cutoff', async () => {
    const { getPreview, leo } = await createAwayScenario();
    server.clock.setTime('2027-02-08T16:00:01Z');

    expect(await getPreview({ studentIds: [leo.id] })).toMatchObject([
      { creditExpiresOn: null },
      { creditExpiresOn: '2027-03-18' },
    ]);
  });

  it("reads the dates in the centre's timezone", async () => {
    const { getPreview, leo } = await createAwayScenario({
      centre: { timezone: 'Australia/Sydney' },
      classOffering: { startTime: '09:00' },
    });

    expect(await getPreview({ studentIds: [leo.id], to: '2027-02-15' })).toMatchObject([
      { startsAt: '2027-02-08T22:00:00.000Z' },
    ]);
  });

  it('omits a session that has started', async () => {
    const { getPreview } = await createAwayScenario();
    server.clock.setTime('2027-02-09T16:00:00Z');

    expect(await getPreview({ to: '2027-02-09' })).toEqual([]);
  });

  it('omits a cancelled session', async () => {
    const { getPreview, centre, session } = await createAwayScenario();
    await cancelSession(centre, session).expect(200);

    expect(await getPreview({ to: '2027-02-09' })).toEqual([]);
  });

  it('omits an absence that is already reported', async () => {
    const { getPreview, requestReport, leo } = await createAwayScenario();
    await requestReport(await getPreview({ studentIds: [leo.id] })).expect(200);

    expect(await getPreview({ studentIds: [leo.id] })).toEqual([]);
  });

  it('rejects a period that ends before it starts', async () => {
    const { requestPreview } = await createAwayScenario();

    expect((await requestPreview({ to: '2027-02-08' })).body.code).toBe('invalid_input');
  });

  it("answers not_found for another family's student", async () => {
    const { requestPreview, centre, timetable } = await createAwayScenario();
    const { student } = await enrolFamily(server, centre, timetable);

    expect((await requestPreview({ studentIds: [student.id] })).body.code).toBe('not_found');
  });
});

describe('reporting a period', () => {
  it('records every absence, and credits those before the cutoff', async () => {
    const { getPreview, requestReport } = await createAwayScenario();
    server.clock.setTime('2027-02-09T09:00:00Z');

    const { body } = await requestReport(await getPreview()).expect(200);

    expect(body).toEqual({ absenceCount: 4, creditCount: 2 });
  });

  it('stores the reason with each absence', async () => {
    const { getPreview, requestReport, getDetail, session } = await createAwayScenario();

    await requestReport(await getPreview()).expect(200);

    expect(await getDetail(session)).toMatchObject({
      state: 'absent_notified',
      absenceReason: 'Skiing',
    });
  });

  it('leaves a session in the period that was not previewed', async () => {
    const { getPreview, requestReport, leo } = await createAwayScenario();

    await requestReport(await getPreview({ studentIds: [leo.id] })).expect(200);

    expect(await getPreview()).toMatchObject([
      { student: { firstName: 'Mia' } },
      { student: { firstName: 'Mia' } },
    ]);
  });

  it('gives simultaneous retries the same result', async () => {
    const { getPreview, requestReport } = await createAwayScenario();
    const preview = await getPreview();

    const responses = await Promise.all([1, 2, 3].map(() => requestReport(preview)));

    expect(responses.map(({ body }) => body)).toEqual(
      Array(3).fill({ absenceCount: 4, creditCount: 4 }),
    );
  });

  it('records nothing when a cutoff has passed since the preview', async () => {
    const { getPreview, requestReport } = await createAwayScenario();
    const preview = await getPreview();
    server.clock.setTime('2027-02-08T16:00:01Z');

    const { body } = await requestReport(preview);

    expect(body.code).toBe('absence_preview_changed');
    expect(await getPreview()).toHaveLength(4);
  });

  it('refuses a session that was cancelled since the preview', async () => {
    const { getPreview, requestReport, centre, session } = await createAwayScenario();
    const preview = await getPreview();
    await cancelSession(centre, session).expect(200);

    expect((await requestReport(preview)).body.code).toBe('absence_preview_changed');
  });

  it("answers not_found for another family's attendance", async () => {
    const { getPreview, requestReport, centre, timetable } = await createAwayScenario();
    const { family } = await enrolFamily(server, centre, timetable);

    expect((await requestReport(await getPreview(), family.api)).body.code).toBe('not_found');
  });
});
