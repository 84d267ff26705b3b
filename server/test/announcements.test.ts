import { describe, expect, it } from 'vitest';
import { createAbsenceScenario, enrolFamily } from './fixtures/absenceScenario.js';
import {
  listAnnouncements,
  publishAnnouncement,
  requestAnnouncement,
  withdrawAnnouncement,
} from './fixtures/announcements.js';
import { createTestCentre } from './fixtures/centres.js';
import { type MemberClient, registerFamily } from './fixtures/families.js';
import { addRelative } from './fixtures/relatives.js';
import { addStudent } from './fixtures/students.js';
import { publishClass } from './fixtures/timetable.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();

async function createCentreWithFamily() {
  const centre = await createTestCentre(server);
  return { centre, family: await registerFamily(server, centre) };
}

async function getUnreadSummary(member: Pick<MemberClient, 'api'>) {
  return (await member.api.get('/v1/home').expect(200)).body.unreadAnnouncements;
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
    const thursdays = await publishClass(centre, timetable, { weekday: 4 });
    const classmate = await enrolFamily(server, centre, thursdays);

    await publishAnnouncement(centre, { classId: thursdays.classOffering.id });

    expect(await listAnnouncements(classmate.family)).toMatchObject([
      { levelName: expect.any(String) },
    ]);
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

    expect(await getUnreadSummary(miaRelative)).toMatchObject({ count: 1 });
    expect(await getUnreadSummary(leoRelative)).toBeNull();
  });

  it('excludes a member who joins over 14 days later', async () => {
    const centre = await createTestCentre(server);
    await publishAnnouncement(centre);
    server.clock.setTime('2027-01-18T09:00:01Z');

    expect(await listAnnouncements(await registerFamily(server, centre))).toEqual([]);
  });
});

describe('reading', () => {
  it('shows the count and the latest unread announcement on Home', async () => {
    const { centre, family } = await createCentreWithFamily();
    await publishAnnouncement(centre);
    server.clock.setTime('2027-01-04T10:00:00Z');

    const { id, title, body } = await publishAnnouncement(centre, { title: 'Gala' }, 'gala');

    expect(await getUnreadSummary(family)).toEqual({ count: 2, latest: { id, title, body } });
  });

  it('removes an announcement from Home and keeps it in the list', async () => {
    const { centre, family } = await createCentreWithFamily();
    const { id } = await publishAnnouncement(centre);

    await family.api.put(`/v1/announcements/${id}/read`).expect(204);

    expect(await getUnreadSummary(family)).toBeNull();
    expect(await listAnnouncements(family)).toMatchObject([{ id, isRead: true }]);
  });

  it('by a relative leaves it unread for the holder', async () => {
    const { centre, family } = await createCentreWithFamily();
    const relative = await addRelative(server, family, [(await addStudent(family)).id]);
    const { id } = await publishAnnouncement(centre);

    await relative.api.put(`/v1/announcements/${id}/read`).expect(204);

    expect(await getUnreadSummary(family)).toMatchObject({ count: 1 });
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
