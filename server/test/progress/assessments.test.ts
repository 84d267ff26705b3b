import { describe, expect, it } from 'vitest';
import { createTestCentre } from '../fixtures/centres.js';
import { registerFamily } from '../fixtures/families.js';
import { setLevel } from '../fixtures/levels.js';
import { listEmails } from '../fixtures/notifications.js';
import { createProgressScenario } from '../fixtures/progressScenario.js';
import { addRelative } from '../fixtures/relatives.js';
import { publishTimetable } from '../fixtures/timetable.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const SCHEDULE = { scheduledAt: '2027-01-09T10:00:00.000Z', venue: 'Teaching pool' };

async function createLevelCheckScenario() {
  const scenario = await createProgressScenario(server);
  const input = { studentId: scenario.mia.id, programId: scenario.timetable.program.id };
  const checkLevel = (member: Pick<typeof scenario.family, 'api'> = scenario.family) =>
    member.api.post('/v1/level-checks').send(input);
  return { ...scenario, checkLevel };
}

async function createAssessmentScenario() {
  const scenario = await createLevelCheckScenario();
  const { body } = await scenario.checkLevel().expect(200);
  const path = `/v1/staff/assessments/${body.assessment.id}`;
  const putResult = (levelId: string) =>
    scenario.centre.staff.put(`${path}/result`).send({ levelId });
  return { ...scenario, path, putResult };
}

describe('level check', () => {
  it('returns the level of a student who has one', async () => {
    const { centre, mia, timetable, checkLevel } = await createLevelCheckScenario();
    await setLevel(centre, mia.id, timetable.level.id);

    const { body } = await checkLevel().expect(200);

    expect(body).toMatchObject({ level: { name: 'Stage 2' }, assessment: null });
  });

  it('creates one request however often a student without a level is checked', async () => {
    const { centre, checkLevel } = await createLevelCheckScenario();

    await Promise.all([1, 2, 3].map(() => checkLevel().expect(200)));

    const { body } = await centre.staff.get('/v1/staff/assessments').expect(200);
    expect(body.items).toMatchObject([{ status: 'requested', programName: 'Swimming' }]);
  });

  it('refuses a relative', async () => {
    const { family, mia, checkLevel } = await createLevelCheckScenario();

    await checkLevel(await addRelative(server, family, [mia.id])).expect(403);
  });

  it("answers not_found for another family's student", async () => {
    const { centre, checkLevel } = await createLevelCheckScenario();

    await checkLevel(await registerFamily(server, centre)).expect(404);
  });
});

describe('staff assessments', () => {
  it('shows the family the scheduled time and venue', async () => {
    const { centre, path, getProgress } = await createAssessmentScenario();

    await centre.staff.put(`${path}/schedule`).send(SCHEDULE).expect(200);

    expect((await getProgress()).openAssessments).toMatchObject([
      { status: 'scheduled', ...SCHEDULE },
    ]);
  });

  it.each([
    ['requested', 1],
    ['scheduled', 0],
  ])('with status=%s lists %i unscheduled requests', async (status, expectedCount) => {
    const { centre } = await createAssessmentScenario();

    const { body } = await centre.staff.get('/v1/staff/assessments').query({ status }).expect(200);

    expect(body.items).toHaveLength(expectedCount);
  });

  it("makes the result the student's level", async () => {
    const { timetable, putResult, checkLevel } = await createAssessmentScenario();

    await putResult(timetable.getLevel(3).id).expect(200);

    expect((await checkLevel()).body.level.name).toBe('Stage 3');
  });

  it('keeps a later promotion when the result is repeated', async () => {
    const { centre, mia, timetable, putResult, checkLevel } = await createAssessmentScenario();
    await putResult(timetable.getLevel(1).id).expect(200);
    await setLevel(centre, mia.id, timetable.getLevel(2).id);

    await putResult(timetable.getLevel(1).id).expect(200);

    expect((await checkLevel()).body.level.name).toBe('Stage 2');
  });

  it('answers assessment_done for a different second result', async () => {
    const { timetable, putResult } = await createAssessmentScenario();
    await putResult(timetable.getLevel(1).id).expect(200);

    const { body } = await putResult(timetable.getLevel(2).id).expect(409);

    expect(body.code).toBe('assessment_done');
  });

  it('closes the request when staff set a level directly', async () => {
    const { centre, mia, timetable, getProgress } = await createAssessmentScenario();

    await setLevel(centre, mia.id, timetable.level.id);

    expect((await getProgress()).openAssessments).toEqual([]);
  });

  it('refuses a result from another pathway', async () => {
    const { centre, putResult } = await createAssessmentScenario();
    const otherTimetable = await publishTimetable(centre);

    const { body } = await putResult(otherTimetable.level.id).expect(409);

    expect(body.code).toBe('level_mismatch');
  });

  it('refuses to schedule an assessment that has a result', async () => {
    const { centre, path, timetable, putResult } = await createAssessmentScenario();
    await putResult(timetable.level.id).expect(200);

    const { body } = await centre.staff.put(`${path}/schedule`).send(SCHEDULE).expect(409);

    expect(body.code).toBe('assessment_done');
  });

  it("answers not_found for another centre's assessment", async () => {
    const { path } = await createAssessmentScenario();
    const otherCentre = await createTestCentre(server);

    await otherCentre.staff.put(`${path}/schedule`).send(SCHEDULE).expect(404);
  });
});

describe('the notification of a scheduled assessment', () => {
  async function listEmailsAfterScheduling(schedules: (typeof SCHEDULE)[]) {
    const { centre, family, path } = await createAssessmentScenario();
    for (const schedule of schedules) {
      await centre.staff.put(`${path}/schedule`).send(schedule).expect(200);
      await server.runQueuedJobs();
    }
    return listEmails(server, family, 'Swimming assessment booked for Mia');
  }

  it('gives the time and venue', async () => {
    expect(await listEmailsAfterScheduling([SCHEDULE])).toMatchObject([
      { text: expect.stringContaining('Saturday 9 January at 10:00, in Teaching pool') },
    ]);
  });

  it('is not repeated for the same time and venue', async () => {
    expect(await listEmailsAfterScheduling([SCHEDULE, SCHEDULE])).toHaveLength(1);
  });

  it('is sent again for a new time', async () => {
    const laterSchedule = { ...SCHEDULE, scheduledAt: '2027-01-09T11:00:00.000Z' };

    expect(await listEmailsAfterScheduling([SCHEDULE, laterSchedule])).toHaveLength(2);
  });
});
