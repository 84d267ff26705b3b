import { describe, expect, it } from 'vitest';
import { bookSingle, fillClass, raiseInvoice } from '../fixtures/bookings.js';
import { registerFamily } from '../fixtures/families.js';
import { setLevel } from '../fixtures/levels.js';
import { createMoveScenario } from '../fixtures/moveScenario.js';
import { addRelative } from '../fixtures/relatives.js';
import { getHome, getSchedule } from '../fixtures/schedule.js';
import { addStudent } from '../fixtures/students.js';
import { publishTimetable } from '../fixtures/timetable.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** Mia is promoted to Stage 3, which has one class. */
async function createLevelUpScenario() {
  const scenario = await createMoveScenario(server);
  const { centre, student, timetable, publishTarget } = scenario;
  const levelId = timetable.getLevel(3).id;
  const { classOffering } = await publishTarget({ levelId });
  await setLevel(centre, student.id, levelId);
  return { ...scenario, classId: classOffering.id };
}

describe('GET /v1/enrolments/{enrolmentId}/move-options', () => {
  it('gives the last old date, the first new date and the difference', async () => {
    const { listMoveOptions } = await createMoveScenario(server, { pricePerSession: '18.00' });

    expect(await listMoveOptions()).toMatchObject({
      currentClass: { lastStartsAt: '2027-01-12T16:00:00.000Z', unusedAmount: '150.00' },
      options: [
        {
          firstStartsAt: '2027-01-18T16:00:00.000Z',
          amount: '180.00',
          price: { amountDue: '30.00', refundAmount: '0.00', difference: '30.00' },
        },
      ],
    });
  });

  it('lists the new level after a level-up', async () => {
    const { classId, listMoveOptions } = await createLevelUpScenario();

    expect(await listMoveOptions()).toMatchObject({ levelName: 'Stage 3', options: [{ classId }] });
  });

  it("lists the class's level for a student who has none", async () => {
    const { centre, family, timetable, target } = await createMoveScenario(server);
    const sibling = await addStudent(family, { firstName: 'Leo' });
    const { body: enrolment } = await centre.staff
      .post('/v1/staff/enrolments')
      .send({ studentId: sibling.id, classId: timetable.classOffering.id })
      .expect(200);

    const { body } = await family.api
      .get(`/v1/enrolments/${enrolment.id}/move-options`)
      .expect(200);

    expect(body.options).toMatchObject([{ classId: target.classOffering.id }]);
  });

  it('leaves out a full class', async () => {
    const { centre, target, listMoveOptions } = await createMoveScenario(server, { capacity: 1 });
    await fillClass(server, centre, target.classOffering, { count: 1 });

    expect((await listMoveOptions()).options).toEqual([]);
  });

  it('leaves out a class in another term', async () => {
    const { centre, target, publishTarget, listMoveOptions } = await createMoveScenario(server);
    await publishTarget({ termId: (await publishTimetable(centre)).term.id });

    expect((await listMoveOptions()).options).toMatchObject([{ classId: target.classOffering.id }]);
  });

  it('finds no conflict with the class that is being left', async () => {
    const { listMoveOptions } = await createMoveScenario(server, { weekday: 2 });

    expect((await listMoveOptions()).options).toMatchObject([{ conflict: null }]);
  });

  it('counts the credits that a move would void', async () => {
    const { cancelSession, listMoveOptions } = await createMoveScenario(server);
    await cancelSession('2027-02-09');

    expect((await listMoveOptions()).currentClass.voidedCreditCount).toBe(1);
  });

  it('gives overdueAmount while an invoice is overdue', async () => {
    const { centre, family, listMoveOptions } = await createMoveScenario(server);
    await raiseInvoice(centre, family.accountId);

    expect((await listMoveOptions()).overdueAmount).toBe('45.00');
  });

  it("answers 404 for another family's enrolment", async () => {
    const { centre, enrolmentId } = await createMoveScenario(server);
    const { api } = await registerFamily(server, centre);

    expect((await api.get(`/v1/enrolments/${enrolmentId}/move-options`)).status).toBe(404);
  });
});

describe('moveOffers on Home', () => {
  it('offers a move after a level-up', async () => {
    const { family, enrolmentId } = await createLevelUpScenario();

    expect((await getHome(family)).moveOffers).toEqual([
      { enrolmentId, firstName: 'Mia', levelName: 'Stage 3' },
    ]);
  });

  it("is empty at the class's own level", async () => {
    const { family } = await createMoveScenario(server);

    expect((await getHome(family)).moveOffers).toEqual([]);
  });

  it('is empty when the new level has no class', async () => {
    const { centre, family, student, timetable } = await createMoveScenario(server);
    await setLevel(centre, student.id, timetable.getLevel(3).id);

    expect((await getHome(family)).moveOffers).toEqual([]);
  });

  it('is empty after the move', async () => {
    const { family, classId, moveClass } = await createLevelUpScenario();
    await moveClass({ classId });

    expect((await getHome(family)).moveOffers).toEqual([]);
  });

  it('is empty once the new level is booked as well', async () => {
    const { family, classId, book } = await createLevelUpScenario();
    await book({ classId, expectedAmount: '150.00' });

    expect((await getHome(family)).moveOffers).toEqual([]);
  });

  it('is empty once the last session has started', async () => {
    const { family } = await createLevelUpScenario();
    server.clock.setTime('2027-03-23T16:00:00Z');

    expect((await getHome(family)).moveOffers).toEqual([]);
  });

  it('is empty for a relative', async () => {
    const { family, student } = await createLevelUpScenario();
    const relative = await addRelative(server, family, [student.id]);

    expect((await getHome(relative)).moveOffers).toEqual([]);
  });
});

describe('movableEnrolmentId in a session detail', () => {
  it("is the enrolment's id for an upfront booking", async () => {
    const { family, enrolmentId } = await createMoveScenario(server);
    const [entry] = await getSchedule(family);

    const { body } = await family.api.get(`/v1/attendances/${entry?.attendanceId}`);

    expect(body.movableEnrolmentId).toBe(enrolmentId);
  });

  it('is null for a single booking', async () => {
    const { centre, family, student, target } = await createMoveScenario(server);
    const sessionId = target.getSession('2027-01-18').id;
    await bookSingle(centre, family, student.id, target.classOffering, sessionId);
    const [entry] = await getSchedule(family);

    const { body } = await family.api.get(`/v1/attendances/${entry?.attendanceId}`);

    expect(body).toMatchObject({ sessionId, movableEnrolmentId: null });
  });
});
