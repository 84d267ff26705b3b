import { describe, expect, it } from 'vitest';
import { createAbsenceScenario, enrolFamily } from '../fixtures/absenceScenario.js';
import {
  listAnnouncements,
  publishAnnouncement,
  requestAnnouncement,
  withdrawAnnouncement,
} from '../fixtures/announcements.js';
import { cancelEnrolment } from '../fixtures/bookings.js';
import { createTestCentre } from '../fixtures/centres.js';
import { type MemberClient, registerFamily } from '../fixtures/families.js';
import { addRelative } from '../fixtures/relatives.js';
import { getHome } from '../fixtures/schedule.js';
import { addStudent } from '../fixtures/students.js';
import { publishClass, publishTimetable } from '../fixtures/timetable.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createCentreWithFamily() {
  const centre = await createTestCentre(server);
  return { centre, family: await registerFamily(server, centre) };
}

async function getUnreadAnnouncements(member: Pick<MemberClient, 'api'>) {
  return (await getHome(member)).unreadAnnouncements;
}

describe('the audience', () => {
  it('of a centre announcement includes a family with no bookings', async () => {
    const { centre, family } = await createCentreWithFamily();

    await publishAnnouncement(centre);

    expect(await listAnnouncements(family)).toMatchObject([{ programName: null, isRead: false }]);
  });

  it("excludes another centre's members", async () => {
    const { family } = await createCentreWithFamily();

    await publishAnnouncement(await createTestCentre(server));

    expect(await listAnnouncements(family)).toEqual([]);
  });

  it('of a program is the families booked into it', async () => {
    const { centre, family, timetable } = await createAbsenceScenario(server);
    const unbookedFamily = await registerFamily(server, centre);

    await publishAnnouncement(centre, { programId: timetable.program.id });

    expect(await listAnnouncements(family)).toMatchObject([
      { programName: timetable.program.name, levelName: null },
    ]);
    expect(await listAnnouncements(unbookedFamily)).toEqual([]);
  });

  it("of a class excludes the program's other classes", async () => {
    const { centre, family, timetable } = await createAbsenceScenario(server);
    const thursdayClass = await publishClass(centre, timetable, { weekday: 4 });
    const zara = await enrolFamily(server, centre, thursdayClass);

    await publishAnnouncement(centre, { classId: thursdayClass.classOffering.id });

    expect(await listAnnouncements(zara.family)).toMatchObject([{ levelName: 'Stage 2' }]);
    expect(await listAnnouncements(family)).toEqual([]);
  });

  it('excludes a family whose sessions are over', async () => {
    const { centre, family, timetable } = await createAbsenceScenario(server);
    server.clock.setTime('2027-03-24T09:00:00Z');

    await publishAnnouncement(centre, { programId: timetable.program.id });

    expect(await listAnnouncements(family)).toEqual([]);
  });

  it('keeps a family after its term ends', async () => {
    const { centre, family, timetable } = await createAbsenceScenario(server);
    await publishAnnouncement(centre, { classId: timetable.classOffering.id });

    server.clock.setTime('2027-03-24T09:00:00Z');

    expect(await listAnnouncements(family)).toHaveLength(1);
  });

  it('includes a relative only through a shared student', async () => {
    const { centre, family, student, timetable } = await createAbsenceScenario(server);
    const leo = await addStudent(family, { firstName: 'Leo' });
    const miaRelative = await addRelative(server, family, [student.id]);
    const leoRelative = await addRelative(server, family, [leo.id]);

    await publishAnnouncement(centre, { classId: timetable.classOffering.id });

    expect(await getUnreadAnnouncements(miaRelative)).toMatchObject({ count: 1 });
    expect(await getUnreadAnnouncements(leoRelative)).toBeNull();
  });

  it.each([
    ['includes', '2027-01-18T09:00:00Z', 1],
    ['excludes', '2027-01-18T09:00:01Z', 0],
  ])('of 4 January 09:00 %s a member who joins at %s', async (_outcome, time, expectedCount) => {
    const centre = await createTestCentre(server);
    await publishAnnouncement(centre);
    server.clock.setTime(time);

    expect(await listAnnouncements(await registerFamily(server, centre))).toHaveLength(
      expectedCount,
    );
  });

  it.each([
    ['includes', '2027-01-08T16:00:00Z', 1],
    ['excludes', '2027-01-08T15:59:59Z', 0],
  ])(
    '%s a family that starts on 9 March 16:00 when published at %s',
    async (_outcome, time, expectedCount) => {
      const { centre, family, timetable } = await createAbsenceScenario(server, {
        term: { startDate: '2027-03-09' },
      });
      server.clock.setTime(time);

      await publishAnnouncement(centre, { programId: timetable.program.id });

      expect(await listAnnouncements(family)).toHaveLength(expectedCount);
    },
  );

  it('includes a family that books after publication', async () => {
    const centre = await createTestCentre(server);
    const timetable = await publishTimetable(centre);
    await publishAnnouncement(centre, { classId: timetable.classOffering.id });

    const { family } = await enrolFamily(server, centre, timetable);

    expect(await listAnnouncements(family)).toHaveLength(1);
  });

  it('loses a family whose enrolment is cancelled', async () => {
    const { centre, family, timetable, booking } = await createAbsenceScenario(server);
    await publishAnnouncement(centre, { classId: timetable.classOffering.id });

    await cancelEnrolment(centre, booking);

    expect(await listAnnouncements(family)).toEqual([]);
  });

  it('of a class includes a family with a make-up in it', async () => {
    const mia = await createAbsenceScenario(server);
    const thursdayClass = await publishClass(mia.centre, mia.timetable, { weekday: 4 });
    const credit = await mia.earnCredit(mia.session);
    await mia.requestMakeup(credit, thursdayClass.getSession('2027-02-11')).expect(200);

    await publishAnnouncement(mia.centre, { classId: thursdayClass.classOffering.id });

    expect(await listAnnouncements(mia.family)).toHaveLength(1);
  });
});

describe('reading', () => {
  it('shows the count and the latest unread announcement on Home', async () => {
    const { centre, family } = await createCentreWithFamily();
    await publishAnnouncement(centre);
    server.clock.setTime('2027-01-04T10:00:00Z');

    const { id, title, body } = await publishAnnouncement(centre, { title: 'Gala' }, 'gala');

    expect(await getUnreadAnnouncements(family)).toEqual({ count: 2, latest: { id, title, body } });
  });

  it('removes a read announcement from Home and keeps it in the list', async () => {
    const { centre, family } = await createCentreWithFamily();
    const { id } = await publishAnnouncement(centre);

    await family.api.put(`/v1/announcements/${id}/read`).expect(204);

    expect(await getUnreadAnnouncements(family)).toBeNull();
    expect(await listAnnouncements(family)).toMatchObject([{ id, isRead: true }]);
  });

  it('by a relative leaves it unread for the holder', async () => {
    const { centre, family } = await createCentreWithFamily();
    const relative = await addRelative(server, family, [(await addStudent(family)).id]);
    const { id } = await publishAnnouncement(centre);

    await relative.api.put(`/v1/announcements/${id}/read`).expect(204);

    expect(await getUnreadAnnouncements(family)).toMatchObject({ count: 1 });
  });

  it.each([
    ['lists', '2028-01-04T08:59:59Z', 1],
    ['omits', '2028-01-04T09:00:00Z', 0],
  ])('%s an announcement of 4 January 2027 at %s', async (_outcome, time, expectedCount) => {
    const { centre, family } = await createCentreWithFamily();
    await publishAnnouncement(centre);

    server.clock.setTime(time);

    expect(await listAnnouncements(family)).toHaveLength(expectedCount);
  });

  it('answers not_found outside the audience', async () => {
    const { family } = await createCentreWithFamily();
    const { id } = await publishAnnouncement(await createTestCentre(server));

    expect((await family.api.put(`/v1/announcements/${id}/read`)).body.code).toBe('not_found');
  });
});

describe('staff', () => {
  it('correct an announcement by publishing its externalId again', async () => {
    const { centre, family } = await createCentreWithFamily();
    const { id } = await publishAnnouncement(centre);

    await publishAnnouncement(centre, { title: 'Car park open' });

    expect(await listAnnouncements(family)).toMatchObject([{ id, title: 'Car park open' }]);
  });

  it('keep publishedAt and the read marks when they correct an announcement', async () => {
    const { centre, family } = await createCentreWithFamily();
    const { id, publishedAt } = await publishAnnouncement(centre);
    await family.api.put(`/v1/announcements/${id}/read`).expect(204);
    server.clock.setTime('2027-01-05T09:00:00Z');

    await publishAnnouncement(centre, { title: 'Car park open' });

    expect(await listAnnouncements(family)).toMatchObject([{ publishedAt, isRead: true }]);
  });

  it("delete a class's announcements by deleting the class", async () => {
    const centre = await createTestCentre(server);
    const { classOffering } = await publishTimetable(centre);
    await publishAnnouncement(centre, { classId: classOffering.id });

    await centre.staff.delete(`/v1/staff/classes/${classOffering.externalId}`).expect(204);

    expect((await centre.staff.get('/v1/staff/announcements')).body.items).toEqual([]);
  });

  it('do not restore a withdrawn announcement by publishing it again', async () => {
    const { centre, family } = await createCentreWithFamily();
    await publishAnnouncement(centre);
    await withdrawAnnouncement(centre).expect(204);

    await publishAnnouncement(centre);

    expect(await listAnnouncements(family)).toEqual([]);
  });

  it('list a withdrawn announcement', async () => {
    const centre = await createTestCentre(server);
    await publishAnnouncement(centre);
    await withdrawAnnouncement(centre).expect(204);

    const { body } = await centre.staff.get('/v1/staff/announcements').expect(200);

    expect(body.items).toMatchObject([{ withdrawnAt: '2027-01-04T09:00:00.000Z' }]);
  });

  it("cannot address another centre's class", async () => {
    const { timetable } = await createAbsenceScenario(server);
    const otherCentre = await createTestCentre(server);

    const { body } = await requestAnnouncement(otherCentre, {
      classId: timetable.classOffering.id,
    });

    expect(body.code).toBe('not_found');
  });

  it('cannot address a program and a class at once', async () => {
    const { centre, timetable } = await createAbsenceScenario(server);
    const audience = { programId: timetable.program.id, classId: timetable.classOffering.id };

    expect((await requestAnnouncement(centre, audience)).body.code).toBe('invalid_input');
  });
});
