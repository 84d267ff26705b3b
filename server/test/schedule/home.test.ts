import { describe, expect, it } from 'vitest';
import { createAbsenceScenario } from '../fixtures/absenceScenario.js';
import { grantAward } from '../fixtures/awards.js';
import { bookUpfront, raiseInvoice } from '../fixtures/bookings.js';
import { createTestCentre } from '../fixtures/centres.js';
import { registerFamily } from '../fixtures/families.js';
import { sendStaffReply } from '../fixtures/messages.js';
import { addRelative } from '../fixtures/relatives.js';
import { createEnrolledFamily, getHome, getSchedule } from '../fixtures/schedule.js';
import { addStudent } from '../fixtures/students.js';
import { publishClass } from '../fixtures/timetable.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

describe('GET /v1/home', () => {
  it('is empty for a new family', async () => {
    const family = await registerFamily(server, await createTestCentre(server));

    expect(await getHome(family)).toEqual({
      nextSessions: [],
      bookingPrompts: { waitingListEntries: [], renewals: [] },
      hasStudents: false,
      moveOffers: [],
      availableCredits: null,
      unreadAnnouncements: null,
      unreadMessageCount: 0,
      unseenAwardCount: 0,
      unseenAwardStudentId: null,
      overdueAmount: null,
    });
  });

  it('lists the next 5 sessions across all students', async () => {
    const { centre, family, timetable } = await createEnrolledFamily(server);
    const leo = await addStudent(family, { firstName: 'Leo' });
    await bookUpfront(centre, family, leo.id, timetable.classOffering);

    const { nextSessions } = await getHome(family);

    expect(nextSessions).toEqual((await getSchedule(family)).slice(0, 5));
  });

  it.each([
    ['2027-01-05T16:29:59Z', '2027-01-05T16:00:00.000Z'],
    ['2027-01-05T16:30:00Z', '2027-01-12T16:00:00.000Z'],
  ])('at %s starts with the session at %s', async (now, startsAt) => {
    const { family } = await createEnrolledFamily(server);
    server.clock.setTime(now);

    expect((await getHome(family)).nextSessions[0]).toMatchObject({ startsAt });
  });

  it("counts the centre's unread messages", async () => {
    const { centre, family } = await createEnrolledFamily(server);
    await sendStaffReply(centre, family, 'Hello');
    await sendStaffReply(centre, family, 'The pool opens at 9');

    expect(await getHome(family)).toMatchObject({ unreadMessageCount: 2 });
  });

  it('counts unseen awards per user', async () => {
    const { centre, family, student } = await createEnrolledFamily(server);
    const relative = await addRelative(server, family, [student.id]);
    const award = await grantAward(centre, student.id);

    await relative.api.put(`/v1/awards/${award.id}/seen`).expect(204);

    expect(await getHome(relative)).toMatchObject({ unseenAwardCount: 0 });
    expect(await getHome(family)).toMatchObject({
      unseenAwardCount: 1,
      unseenAwardStudentId: student.id,
    });
  });

  it('does not count an award from before the membership of a relative', async () => {
    const { centre, family, student } = await createEnrolledFamily(server);
    await grantAward(centre, student.id, { awardedAt: '2026-12-01T17:00:00Z' });
    const relative = await addRelative(server, family, [student.id]);
    await grantAward(centre, student.id);

    expect(await getHome(relative)).toMatchObject({ unseenAwardCount: 1 });
  });

  it('gives the overdue amount without invoices that are not yet due', async () => {
    const { centre, family } = await createEnrolledFamily(server);
    await raiseInvoice(centre, family.accountId);
    await raiseInvoice(centre, family.accountId, { amount: '10.00', dueOn: '2027-01-04' });

    expect(await getHome(family)).toMatchObject({ overdueAmount: '45.00' });
  });

  it('withholds messages, billing and unshared students from a relative', async () => {
    const { centre, family, student } = await createEnrolledFamily(server);
    const leo = await addStudent(family, { firstName: 'Leo' });
    const relative = await addRelative(server, family, [leo.id]);
    await grantAward(centre, student.id);
    await sendStaffReply(centre, family, 'Hello');
    await raiseInvoice(centre, family.accountId);

    expect(await getHome(relative)).toEqual({
      nextSessions: [],
      bookingPrompts: { waitingListEntries: [], renewals: [] },
      hasStudents: true,
      moveOffers: [],
      availableCredits: null,
      unreadAnnouncements: null,
      unreadMessageCount: 0,
      unseenAwardCount: 0,
      unseenAwardStudentId: null,
      overdueAmount: null,
    });
  });
});

describe('availableCredits of GET /v1/home', () => {
  it('gives the count and the earliest expiry', async () => {
    const { family, timetable, earnCredit } = await createAbsenceScenario(server);
    await earnCredit(timetable.getSession('2027-02-16'));
    await earnCredit(timetable.getSession('2027-02-09'));

    expect((await getHome(family)).availableCredits).toEqual({
      count: 2,
      firstExpiresOn: '2027-03-11',
    });
  });

  it.each([
    ['2027-03-11T23:59:59Z', { count: 1, firstExpiresOn: '2027-03-11' }],
    ['2027-03-12T00:00:00Z', null],
  ])('at %s is %j for a credit that expires on 11 March', async (now, expected) => {
    const { family, session, earnCredit } = await createAbsenceScenario(server);
    await earnCredit(session);
    server.clock.setTime(now);

    expect((await getHome(family)).availableCredits).toEqual(expected);
  });

  it('omits a used credit', async () => {
    const scenario = await createAbsenceScenario(server);
    const credit = await scenario.earnCredit(scenario.session);
    const makeupClass = await publishClass(scenario.centre, scenario.timetable, { weekday: 4 });
    await scenario.requestMakeup(credit, makeupClass.getSession('2027-02-11'));

    expect((await getHome(scenario.family)).availableCredits).toBeNull();
  });

  it('omits the credit of a withdrawn absence', async () => {
    const { family, session, earnCredit, requestWithdrawal } = await createAbsenceScenario(server);
    await earnCredit(session);
    await requestWithdrawal(session);

    expect((await getHome(family)).availableCredits).toBeNull();
  });

  it("omits another family's credit", async () => {
    const { centre, session, earnCredit } = await createAbsenceScenario(server);
    await earnCredit(session);

    expect((await getHome(await registerFamily(server, centre))).availableCredits).toBeNull();
  });

  it('is withheld from a relative who sees the student', async () => {
    const { family, student, session, earnCredit } = await createAbsenceScenario(server);
    await earnCredit(session);
    const relative = await addRelative(server, family, [student.id]);

    expect((await getHome(relative)).availableCredits).toBeNull();
  });
});
