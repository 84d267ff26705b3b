import { describe, expect, it } from 'vitest';
import { bookUpfront } from '../fixtures/bookings.js';
import { createTestCentre } from '../fixtures/centres.js';
import { setLevel } from '../fixtures/levels.js';
import { createProgressScenario } from '../fixtures/progressScenario.js';
import { addRelative } from '../fixtures/relatives.js';
import { getSchedule } from '../fixtures/schedule.js';
import { addStudent } from '../fixtures/students.js';
import { publishTimetable, republishRow } from '../fixtures/timetable.js';
import { connectSocket, waitForEvent } from '../support/connectSocket.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createScenarioAtLevel(order: number) {
  const scenario = await createProgressScenario(server);
  const { centre, mia, timetable, getLevels } = scenario;
  const level = timetable.getLevel(order);
  await setLevel(centre, mia.id, level.id);
  const levelPath = `/v1/staff/students/${mia.id}/levels/${level.id}`;
  return {
    ...scenario,
    level,
    updateSkills: (skillIndexes: number[], isDone?: boolean) =>
      centre.staff
        .patch(`${levelPath}/skills`)
        .send({ skillIds: skillIndexes.map((index) => level.skills[index]?.id), isDone }),
    completeLevel: () => centre.staff.put(`${levelPath}/completion`),
    listLevelStates: async () => (await getLevels()).map(({ state }) => state),
    listSkillTicks: async () => (await getLevels())[order - 1]?.skills.map(({ isDone }) => isDone),
  };
}

describe('reading progress', () => {
  it('shows levels below the current one as done and those above as locked', async () => {
    const { listLevelStates } = await createScenarioAtLevel(2);

    expect(await listLevelStates()).toEqual(['done', 'current', 'locked', 'locked']);
  });

  it('shows every skill of a level below the current one as done', async () => {
    const { getLevels } = await createScenarioAtLevel(2);

    const [lowerLevel] = await getLevels();

    expect(lowerLevel?.skills.map(({ isDone }) => isDone)).toEqual([true, true, true]);
  });

  it('keeps updatedAt when staff set the same level again', async () => {
    const { centre, mia, level, getProgress } = await createScenarioAtLevel(2);
    server.clock.setTime('2027-01-12T17:00:00Z');

    await setLevel(centre, mia.id, level.id);

    expect((await getProgress()).pathways[0]?.updatedAt).toBe('2027-01-04T09:00:00.000Z');
  });

  it('lists a student who has no level with no pathways', async () => {
    const { getProgress } = await createProgressScenario(server);

    expect(await getProgress()).toMatchObject({ student: { firstName: 'Mia' }, pathways: [] });
  });

  it('keeps one level per pathway', async () => {
    const { centre, mia, getProgress } = await createScenarioAtLevel(2);
    const gymnastics = await publishTimetable(centre, { pathway: { name: 'Gymnastics' } });

    await setLevel(centre, mia.id, gymnastics.getLevel(4).id);

    const { pathways } = await getProgress();
    expect(
      pathways.map(({ name, levels }) => [
        name,
        levels.find(({ state }) => state === 'current')?.name,
      ]),
    ).toEqual([
      ['Gymnastics', 'Stage 4'],
      ['Learn to Swim', 'Stage 2'],
    ]);
  });

  it('gives a relative only the shared students, without private fields', async () => {
    const { family } = await createScenarioAtLevel(2);
    const leo = await addStudent(family, { firstName: 'Leo', medicalNote: 'Asthma' });
    const relative = await addRelative(server, family, [leo.id]);

    const { body, text } = await relative.api.get('/v1/progress').expect(200);

    expect(body).toMatchObject([{ student: { firstName: 'Leo' } }]);
    expect(text).not.toMatch(/Asthma|birthDate/);
  });

  it('gives staff what the family sees', async () => {
    const { centre, mia, getProgress } = await createScenarioAtLevel(2);

    const { body } = await centre.staff.get(`/v1/staff/students/${mia.id}/progress`).expect(200);

    expect(body).toEqual(await getProgress());
  });

  it("answers not_found for another centre's student", async () => {
    const { mia } = await createScenarioAtLevel(2);
    const otherCentre = await createTestCentre(server);

    await otherCentre.staff.get(`/v1/staff/students/${mia.id}/progress`).expect(404);
  });
});

describe('ticking skills', () => {
  it('keeps every tick of concurrent requests', async () => {
    const { updateSkills, listSkillTicks } = await createScenarioAtLevel(2);

    await Promise.all([updateSkills([0]).expect(204), updateSkills([2]).expect(204)]);

    expect(await listSkillTicks()).toEqual([true, false, true]);
  });

  it('unticks only the named skill', async () => {
    const { updateSkills, listSkillTicks } = await createScenarioAtLevel(2);
    await updateSkills([0, 1]).expect(204);

    await updateSkills([0], false).expect(204);

    expect(await listSkillTicks()).toEqual([false, true, false]);
  });

  it('keeps the tick of a skill that is renamed', async () => {
    const { centre, timetable, updateSkills, getLevels } = await createScenarioAtLevel(2);
    await updateSkills([0]).expect(204);
    const levels = timetable.pathway.levels.map((level) => ({
      ...level,
      skills: level.skills.map((skill) => ({ ...skill, name: `New ${skill.name}` })),
    }));

    await republishRow(centre, 'pathways', timetable.pathway, { levels }).expect(200);

    expect((await getLevels())[1]?.skills[0]).toMatchObject({
      name: 'New Float on the back',
      isDone: true,
    });
  });

  it('ticks a skill of a locked level', async () => {
    const { centre, mia, timetable, updateSkills, listSkillTicks } = await createScenarioAtLevel(3);
    await setLevel(centre, mia.id, timetable.getLevel(1).id);

    await updateSkills([0]).expect(204);

    expect(await listSkillTicks()).toEqual([true, false, false]);
  });

  it('answers level_mismatch when the student has no level in the pathway', async () => {
    const { centre, mia, timetable } = await createProgressScenario(server);
    const { id, skills } = timetable.level;

    const { body } = await centre.staff
      .patch(`/v1/staff/students/${mia.id}/levels/${id}/skills`)
      .send({ skillIds: [skills[0]?.id] });

    expect(body.code).toBe('level_mismatch');
  });

  it('dates the pathway by the last change, not by a repeat', async () => {
    const { updateSkills, getProgress } = await createScenarioAtLevel(2);
    server.clock.setTime('2027-01-12T17:00:00Z');
    await updateSkills([0]).expect(204);

    server.clock.setTime('2027-01-19T17:00:00Z');
    await updateSkills([0]).expect(204);

    expect((await getProgress()).pathways[0]?.updatedAt).toBe('2027-01-12T17:00:00.000Z');
  });

  it('answers not_found for a skill of another level', async () => {
    const { centre, mia, level, timetable } = await createScenarioAtLevel(2);

    await centre.staff
      .patch(`/v1/staff/students/${mia.id}/levels/${level.id}/skills`)
      .send({ skillIds: [timetable.getLevel(3).skills[0]?.id] })
      .expect(404);
  });

  it("emits data:changed to the family's open app", async () => {
    const { family, updateSkills } = await createScenarioAtLevel(2);
    const event = waitForEvent(await connectSocket(server, family), 'data:changed');

    await updateSkills([0]).expect(204);

    expect(await event).toEqual({ resource: 'progress' });
  });
});

describe('completing a level', () => {
  it("records the centre's local date", async () => {
    const { completeLevel, getLevels } = await createScenarioAtLevel(2);
    server.clock.setTime('2027-06-30T23:30:00Z');

    await completeLevel().expect(204);

    expect((await getLevels())[1]?.completedAt).toBe('2027-07-01');
  });

  it('promotes once when the request is repeated', async () => {
    const { completeLevel, listLevelStates } = await createScenarioAtLevel(2);

    await Promise.all([completeLevel().expect(204), completeLevel().expect(204)]);

    expect(await listLevelStates()).toEqual(['done', 'done', 'current', 'locked']);
  });

  it("keeps the student's enrolment at the completed level", async () => {
    const { centre, family, mia, timetable, completeLevel } = await createScenarioAtLevel(2);
    await bookUpfront(centre, family, mia.id, timetable.classOffering);

    await completeLevel().expect(204);

    expect(await getSchedule(family)).toHaveLength(12);
  });

  it('shows the whole pathway as done after the last level', async () => {
    const { completeLevel, listLevelStates } = await createScenarioAtLevel(4);

    await completeLevel().expect(204);

    expect(await listLevelStates()).toEqual(['done', 'done', 'done', 'done']);
  });

  it('refuses a level that is not the current one', async () => {
    const { centre, mia, timetable, completeLevel } = await createScenarioAtLevel(2);
    await setLevel(centre, mia.id, timetable.getLevel(1).id);

    const { body } = await completeLevel().expect(409);

    expect(body.code).toBe('level_mismatch');
  });

  it('reopens the level when staff move the student back to it', async () => {
    const { centre, mia, level, completeLevel, listLevelStates } = await createScenarioAtLevel(2);
    await completeLevel().expect(204);

    await setLevel(centre, mia.id, level.id);

    expect(await listLevelStates()).toEqual(['done', 'current', 'locked', 'locked']);
  });
});
