import { describe, expect, it } from 'vitest';
import { cancelSession, createAbsenceScenario, enrolFamily } from '../fixtures/absenceScenario.js';
import { cancelEnrolment, fillClass, raiseInvoice } from '../fixtures/bookings.js';
import { createTestCentre } from '../fixtures/centres.js';
import { registerFamily } from '../fixtures/families.js';
import { setLevel } from '../fixtures/levels.js';
import { addRelative } from '../fixtures/relatives.js';
import { addStudent } from '../fixtures/students.js';
import { publishClass, publishTimetable } from '../fixtures/timetable.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

describe('GET /v1/credits', () => {
  it.each([
    ['2027-03-11T23:59:59Z', 'available'],
    ['2027-03-12T00:00:00Z', 'expired'],
  ])('at %s shows the credit for 9 February as %s', async (time, status) => {
    const mia = await createAbsenceScenario(server);
    await mia.reportAbsence(mia.session);
    server.clock.setTime(time);

    expect(await mia.listCredits()).toMatchObject([{ status, expiresOn: '2027-03-11' }]);
  });

  it('omits the unused credit of a cancelled enrolment', async () => {
    const mia = await createAbsenceScenario(server);
    await mia.reportAbsence(mia.session);

    await cancelEnrolment(mia.centre, mia.booking);

    expect(await mia.listCredits()).toEqual([]);
  });

  it('answers holder_required to a relative', async () => {
    const mia = await createAbsenceScenario(server);
    const relative = await addRelative(server, mia.family, [mia.student.id]);

    expect((await relative.api.get('/v1/credits')).body.code).toBe('holder_required');
  });
});

describe('GET /v1/credits/{creditId}/makeup-options', () => {
  /** On 1 March, Mia holds the credit for 9 February, which is valid until Thursday 11 March. */
  async function createOptionScenario() {
    const mia = await createAbsenceScenario(server);
    const credit = await mia.earnCredit(mia.session);
    const thursdayClass = await publishClass(mia.centre, mia.timetable, { weekday: 4 });
    server.clock.setTime('2027-03-01T09:00:00Z');
    const listOptionDates = async () =>
      (await mia.listOptions(credit)).options.map(({ startsAt }) => startsAt.slice(0, 10));
    return { ...mia, credit, thursdayClass, listOptionDates };
  }

  it('lists future sessions up to the expiry date, without those already booked', async () => {
    const { listOptionDates } = await createOptionScenario();

    expect(await listOptionDates()).toEqual(['2027-03-04', '2027-03-11']);
  });

  it('omits a full session', async () => {
    const { centre, thursdayClass, listOptionDates } = await createOptionScenario();
    const sessionId = thursdayClass.getSession('2027-03-04').id;

    await fillClass(server, centre, thursdayClass.classOffering, { sessionId });

    expect(await listOptionDates()).toEqual(['2027-03-11']);
  });

  it('omits a cancelled session', async () => {
    const { centre, thursdayClass, listOptionDates } = await createOptionScenario();

    await cancelSession(centre, thursdayClass.getSession('2027-03-04')).expect(200);

    expect(await listOptionDates()).toEqual(['2027-03-11']);
  });

  it('omits sessions that overlap a booked one', async () => {
    const { centre, timetable, listOptionDates } = await createOptionScenario();

    await publishClass(centre, timetable, { startTime: '16:15' });

    expect(await listOptionDates()).toEqual(['2027-03-04', '2027-03-11']);
  });

  it("follows the student's level after a promotion", async () => {
    const { centre, timetable, student, listOptionDates } = await createOptionScenario();
    const levelId = timetable.getLevel(3).id;
    await publishClass(centre, timetable, { weekday: 6, levelId });

    await setLevel(centre, student.id, levelId);

    expect(await listOptionDates()).toEqual(['2027-03-06']);
  });

  it("uses the missed class's level for a student who has no level", async () => {
    const centre = await createTestCentre(server);
    const timetable = await publishTimetable(centre);
    const thursdayClass = await publishClass(centre, timetable, { weekday: 4 });
    const family = await registerFamily(server, centre);
    const { id: studentId } = await addStudent(family);
    await centre.staff
      .post('/v1/staff/enrolments')
      .send({ studentId, classId: timetable.classOffering.id, isInvoiced: false })
      .expect(200);
    await cancelSession(centre, timetable.getSession('2027-02-09')).expect(200);
    const [credit] = (await family.api.get('/v1/credits').expect(200)).body;

    const { body } = await family.api.get(`/v1/credits/${credit.id}/makeup-options`).expect(200);

    expect(body.options[0].sessionId).toBe(thursdayClass.getSession('2027-01-07').id);
  });

  it('states the amount that blocks an overdue account', async () => {
    const { centre, family, credit, listOptions } = await createOptionScenario();

    await raiseInvoice(centre, family.accountId);

    expect((await listOptions(credit)).overdueAmount).toBe('45.00');
  });
});

describe('GET /v1/staff/credits', () => {
  it('returns every credit once across pages', async () => {
    const mia = await createAbsenceScenario(server);
    const credits = await Promise.all(mia.timetable.sessions.slice(1, 4).map(mia.earnCredit));
    const getPage = async (cursor?: string) =>
      (await mia.centre.staff.get('/v1/staff/credits').query({ limit: 2, cursor })).body;

    const firstPage = await getPage();
    const lastPage = await getPage(firstPage.nextCursor);

    const listedIds = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
    expect(listedIds).toEqual(credits.map(({ id }) => id).sort());
    expect(lastPage.nextCursor).toBeNull();
  });

  it('omits the credits of other students when studentId is set', async () => {
    const mia = await createAbsenceScenario(server);
    const zara = await enrolFamily(server, mia.centre, mia.timetable);
    await zara.earnCredit(mia.session);
    const { id } = await mia.earnCredit(mia.session);

    const { body } = await mia.centre.staff
      .get('/v1/staff/credits')
      .query({ studentId: mia.student.id });

    expect(body.items).toMatchObject([{ id }]);
  });

  it("omits another centre's credits", async () => {
    const mia = await createAbsenceScenario(server);
    await mia.reportAbsence(mia.session);
    const { centre: otherCentre } = await createAbsenceScenario(server);

    const { body } = await otherCentre.staff
      .get('/v1/staff/credits')
      .query({ studentId: mia.student.id });

    expect(body.items).toEqual([]);
  });
});
