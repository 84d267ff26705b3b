import pg from 'pg';
import { describe, expect, it, vi } from 'vitest';
import { cancelSession, createAbsenceScenario } from '../fixtures/absenceScenario.js';
import { createBookingScenario } from '../fixtures/bookingScenario.js';
import { bookSingle, bookUpfront, fillClass } from '../fixtures/bookings.js';
import { getSchedule } from '../fixtures/schedule.js';
import { addStudent } from '../fixtures/students.js';
import { publishClass } from '../fixtures/timetable.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** Mia can book Tuesdays from 16:00 to 16:30. Leo's class is on the same day, at another level. */
async function createSiblingScenario(startTime = '16:00') {
  const scenario = await createBookingScenario(server);
  const { centre, family, timetable } = scenario;
  const levelId = timetable.getLevel(1).id;
  const siblingClass = await publishClass(centre, timetable, { startTime, levelId });
  const leo = await addStudent(family, { firstName: 'Leo' });
  return {
    ...scenario,
    siblingClass,
    leo,
    enrolSibling: (studentId = leo.id) =>
      bookUpfront(centre, family, studentId, siblingClass.classOffering),
    getUpfrontHint: async () => (await scenario.listClasses()).upfrontOptions[0]?.siblingHint,
    getFirstSingleHint: async () => (await scenario.listClasses()).singleOptions[0]?.siblingHint,
  };
}

describe('sibling hints in the class list', () => {
  it.each([
    ['16:00', 'same_time'],
    ['16:29', 'same_time'],
    ['15:31', 'same_time'],
    ['16:30', 'straight_before'],
    ['16:45', 'straight_before'],
    ['15:30', 'straight_after'],
    ['15:15', 'straight_after'],
  ])('with a sibling at %s have timing %s', async (startTime, timing) => {
    const { enrolSibling, getUpfrontHint } = await createSiblingScenario(startTime);
    await enrolSibling();

    expect(await getUpfrontHint()).toEqual({ timing, firstName: 'Leo' });
  });

  it.each(['16:46', '15:14'])('with a sibling at %s are null', async (startTime) => {
    const { enrolSibling, getUpfrontHint } = await createSiblingScenario(startTime);
    await enrolSibling();

    expect(await getUpfrontHint()).toBeNull();
  });

  it("mark the date of a sibling's single booking, and not the term", async () => {
    const { centre, family, leo, siblingClass, getUpfrontHint, getFirstSingleHint } =
      await createSiblingScenario();
    const { classOffering, getSession } = siblingClass;
    await bookSingle(centre, family, leo.id, classOffering, getSession('2027-01-05').id);

    expect(await getFirstSingleHint()).toMatchObject({ timing: 'same_time' });
    expect(await getUpfrontHint()).toBeNull();
  });

  it('ignore a cancelled session', async () => {
    const { centre, siblingClass, enrolSibling, getFirstSingleHint } =
      await createSiblingScenario();
    await enrolSibling();
    await cancelSession(centre, siblingClass.getSession('2027-01-05')).expect(200);

    expect(await getFirstSingleHint()).toBeNull();
  });

  it('ignore a session that the sibling will miss', async () => {
    const { family, enrolSibling, getFirstSingleHint } = await createSiblingScenario();
    await enrolSibling();
    const [entry] = await getSchedule(family);
    await family.api.put(`/v1/attendances/${entry?.attendanceId}/absence`).send({}).expect(200);

    expect(await getFirstSingleHint()).toBeNull();
  });

  it("ignore the student's own sessions", async () => {
    const { book, getUpfrontHint } = await createSiblingScenario();
    await book();

    expect(await getUpfrontHint()).toBeNull();
  });

  it("ignore another family's students", async () => {
    const { centre, siblingClass, getUpfrontHint } = await createSiblingScenario();
    await fillClass(server, centre, siblingClass.classOffering, { count: 1 });

    expect(await getUpfrontHint()).toBeNull();
  });

  it('run as many statements for three siblings as for one', async () => {
    const { family, enrolSibling, listClasses } = await createSiblingScenario();
    async function countStatements() {
      const querySpy = vi.spyOn(pg.Pool.prototype, 'query');
      await listClasses();
      // The socket adapter uses the same pool on a timer, so its statements are not the request's.
      const statementCount = querySpy.mock.calls.filter(
        ([query]) => !/pg_notify|socket_io_attachments/.test(JSON.stringify(query)),
      ).length;
      querySpy.mockRestore();
      return statementCount;
    }
    await enrolSibling();
    const expectedCount = await countStatements();
    for (const firstName of ['Ivy', 'Noah']) {
      await enrolSibling((await addStudent(family, { firstName })).id);
    }

    expect(expectedCount).toBeGreaterThan(0);
    expect(await countStatements()).toBe(expectedCount);
  });
});

describe('sibling hints in the make-up list', () => {
  it("mark a session that follows a sibling's", async () => {
    const { centre, family, timetable, session, earnCredit, listOptions } =
      await createAbsenceScenario(server);
    await publishClass(centre, timetable, { weekday: 4, startTime: '16:30' });
    const levelId = timetable.getLevel(1).id;
    const { classOffering } = await publishClass(centre, timetable, { weekday: 4, levelId });
    const leo = await addStudent(family, { firstName: 'Leo' });
    await bookUpfront(centre, family, leo.id, classOffering);

    const { options } = await listOptions(await earnCredit(session));

    expect(options[0]?.siblingHint).toEqual({ timing: 'straight_after', firstName: 'Leo' });
  });
});
