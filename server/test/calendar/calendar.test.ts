import ICAL from 'ical.js';
import { describe, expect, it } from 'vitest';
import { authenticateMember } from '../../src/services/auth/authenticate.js';
import { getCalendarSubscription } from '../../src/services/calendar/calendarSubscriptions.js';
import { cancelSession, createAbsenceScenario } from '../fixtures/absenceScenario.js';
import { bookUpfront } from '../fixtures/bookings.js';
import { putPassword, resetPassword, signOut } from '../fixtures/credentials.js';
import { deleteAccount } from '../fixtures/deletion.js';
import type { MemberClient } from '../fixtures/families.js';
import { addRelative, revokeRelative } from '../fixtures/relatives.js';
import { addStudent } from '../fixtures/students.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const SUBSCRIPTION_PATH = '/v1/calendar-subscription';

async function enableFeed(member: MemberClient): Promise<string> {
  return new URL((await member.api.put(SUBSCRIPTION_PATH).expect(200)).body.url).pathname;
}

async function listEvents(feedPath: string) {
  const { text } = await server.api
    .get(feedPath)
    .expect(200)
    .expect('Content-Type', /calendar/);
  return ICAL.Component.fromString(text)
    .getAllSubcomponents('vevent')
    .map((component) => {
      const { uid, summary, description, location, startDate, endDate } = new ICAL.Event(component);
      const status = component.getFirstPropertyValue('status');
      const transparency = component.getFirstPropertyValue('transp');
      return {
        uid,
        summary,
        description,
        location,
        status,
        transparency,
        start: String(startDate),
        end: String(endDate),
      };
    });
}

async function createSubscribedFamily() {
  const scenario = await createAbsenceScenario(server);
  const feedPath = await enableFeed(scenario.family);
  const findEvent = async (date = '2027-02-09') =>
    (await listEvents(feedPath)).find(({ start }) => start.startsWith(date));
  return { ...scenario, feedPath, findEvent };
}

describe('the calendar feed', () => {
  it('has an event for a booked session', async () => {
    const { findEvent } = await createSubscribedFamily();

    expect(await findEvent()).toMatchObject({
      summary: 'Mia – Swimming',
      description: 'Stage 2 with Sam Okafor',
      status: 'CONFIRMED',
      transparency: 'OPAQUE',
      start: '2027-02-09T16:00:00Z',
      end: '2027-02-09T16:30:00Z',
    });
  });

  it('keeps the UID of a session that moves', async () => {
    const { centre, session, findEvent } = await createSubscribedFamily();
    const original = await findEvent();

    await centre.staff
      .patch(`/v1/staff/sessions/${session.id}`)
      .send({ startsAt: '2027-02-10T17:00:00Z', venue: 'Main Pool; lane 2' })
      .expect(200);

    expect(await findEvent('2027-02-10')).toMatchObject({
      uid: original?.uid,
      location: expect.stringContaining('Main Pool; lane 2, '),
    });
  });

  it('shows a cancelled session as free time, with its reason', async () => {
    const { centre, session, findEvent } = await createSubscribedFamily();

    await cancelSession(centre, session, 'Gala').expect(200);

    expect(await findEvent()).toMatchObject({
      summary: 'Cancelled: Mia – Swimming',
      description: 'Stage 2 with Sam Okafor\nGala',
      status: 'CANCELLED',
      transparency: 'TRANSPARENT',
    });
  });

  it('shows a reported absence as free time', async () => {
    const { session, reportAbsence, findEvent } = await createSubscribedFamily();

    await reportAbsence(session);

    expect(await findEvent()).toMatchObject({
      summary: 'Absent: Mia – Swimming',
      transparency: 'TRANSPARENT',
    });
  });

  it('holds no surname or absence reason', async () => {
    const { session, reportAbsence, feedPath } = await createSubscribedFamily();
    await reportAbsence(session, 'Chickenpox');

    const { text } = await server.api.get(feedPath).expect(200);

    expect(text).toContain('Absent: Mia');
    expect(text).not.toMatch(/Chickenpox|Taylor/);
  });

  it('omits sessions from over 90 days ago', async () => {
    const { feedPath } = await createSubscribedFamily();

    // 89 days after the last session, and 96 after the one before it.
    server.clock.setTime('2027-06-20T16:00:00Z');

    expect(await listEvents(feedPath)).toMatchObject([{ start: '2027-03-23T16:00:00Z' }]);
  });

  it('asks to be refreshed hourly', async () => {
    const { feedPath } = await createSubscribedFamily();

    expect((await server.api.get(feedPath)).text).toContain('X-PUBLISHED-TTL:PT1H');
  });

  it('shows a relative only the shared students', async () => {
    const { centre, family, timetable } = await createSubscribedFamily();
    const leo = await addStudent(family, { firstName: 'Leo' });
    await bookUpfront(centre, family, leo.id, timetable.classOffering);

    const events = await listEvents(await enableFeed(await addRelative(server, family, [leo.id])));

    expect(new Set(events.map(({ summary }) => summary))).toEqual(new Set(['Leo – Swimming']));
  });
});

describe('a calendar link', () => {
  it('stays the same when it is enabled again', async () => {
    const { family, feedPath } = await createSubscribedFamily();

    expect(await enableFeed(family)).toBe(feedPath);
  });

  it('is not stored in the database', async () => {
    const { feedPath } = await createSubscribedFamily();

    const { rows } = await server.context.pool.query('select * from calendar_subscriptions');

    expect(rows).not.toEqual([]);
    expect(JSON.stringify(rows)).not.toContain(feedPath.split('/')[3]);
  });

  it('ends when it is replaced', async () => {
    const { family, feedPath } = await createSubscribedFamily();

    const { body } = await family.api.post(`${SUBSCRIPTION_PATH}/replace`).expect(200);

    await server.api.get(feedPath).expect(404);
    await server.api.get(new URL(body.url).pathname).expect(200);
  });

  it('ends when it is turned off', async () => {
    const { family, feedPath } = await createSubscribedFamily();

    await family.api.delete(SUBSCRIPTION_PATH).expect(204);

    await server.api.get(feedPath).expect(404);
    await family.api.get(SUBSCRIPTION_PATH).expect(200, { isEnabled: false, url: null });
  });

  it('ends when its relative is revoked', async () => {
    const { family, student } = await createSubscribedFamily();
    const relative = await addRelative(server, family, [student.id]);
    const feedPath = await enableFeed(relative);

    await revokeRelative(family, relative);

    await server.api.get(feedPath).expect(404);
  });

  it('ends when the password is reset', async () => {
    const { family, feedPath } = await createSubscribedFamily();

    await resetPassword(server, family.email);

    await server.api.get(feedPath).expect(404);
  });

  it('ends when the password is changed', async () => {
    const { family, feedPath } = await createSubscribedFamily();

    await putPassword(family).expect(200);

    await server.api.get(feedPath).expect(404);
  });

  it('still works after sign-out', async () => {
    const { family, feedPath } = await createSubscribedFamily();

    await signOut(server, family.tokens);

    await server.api.get(feedPath).expect(200);
  });

  it('is no longer shown after ACCESS_TOKEN_SECRET changes', async () => {
    const { family } = await createSubscribedFamily();
    const member = await authenticateMember(
      server.context,
      family.accessToken,
      family.membershipId,
    );
    const config = { ...server.context.config, ACCESS_TOKEN_SECRET: 'test-only-rotated-secret' };

    const subscription = await getCalendarSubscription({ ...server.context, config }, member);

    expect(subscription).toEqual({ isEnabled: true, url: null });
  });

  it('ends when the account is erased', async () => {
    const { family, feedPath } = await createSubscribedFamily();

    await deleteAccount(server, family);

    await server.api.get(feedPath).expect(404);
  });
});
