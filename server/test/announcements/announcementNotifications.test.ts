import { expect, it } from 'vitest';
import { createAbsenceScenario } from '../fixtures/absenceScenario.js';
import {
  ANNOUNCEMENT_INPUT,
  publishAnnouncement,
  withdrawAnnouncement,
} from '../fixtures/announcements.js';
import { registerFamily } from '../fixtures/families.js';
import { disableNotifications, listEmails, registerPushToken } from '../fixtures/notifications.js';
import { connectSocket, waitForEvent } from '../support/connectSocket.js';
import { startPushRelay } from '../support/startPushRelay.js';
import { startTestServer } from '../support/testServer.js';

const relay = await startPushRelay();
const server = await startTestServer({
  PUSH_RELAY_URL: relay.url,
  PUSH_RELAY_KEY: 'test-only-relay-key',
});

/** `family` is booked into the class, and `otherFamily` has no bookings. */
async function createAudienceScenario() {
  const { centre, family, timetable } = await createAbsenceScenario(server);
  const otherFamily = await registerFamily(server, centre);
  await registerPushToken(family);
  await registerPushToken(otherFamily);
  return { centre, family, otherFamily, classId: timetable.classOffering.id };
}

async function listPushes() {
  await server.runQueuedJobs();
  return relay.requests;
}

it('notifies the audience with a target that opens the announcement', async () => {
  const { centre, family, classId } = await createAudienceScenario();

  const { id } = await publishAnnouncement(centre, { classId });

  expect(await listPushes()).toMatchObject([
    {
      ...ANNOUNCEMENT_INPUT,
      data: { type: 'announcement', announcementId: id, membershipId: family.membershipId },
    },
  ]);
});

it('does not notify again after a correction', async () => {
  const { centre, classId } = await createAudienceScenario();
  await publishAnnouncement(centre, { classId });
  await server.runQueuedJobs();

  await publishAnnouncement(centre, { classId, title: 'Car park open' });

  expect(await listPushes()).toHaveLength(1);
});

it('notifies only the added members when the audience widens', async () => {
  const { centre, family, otherFamily, classId } = await createAudienceScenario();
  await publishAnnouncement(centre, { classId });
  await server.runQueuedJobs();

  await publishAnnouncement(centre);

  expect((await listPushes()).map(({ data }) => data.membershipId)).toEqual([
    family.membershipId,
    otherFamily.membershipId,
  ]);
});

it('skips a member who has switched announcements off', async () => {
  const { centre, family, classId } = await createAudienceScenario();
  await disableNotifications(family, 'announcements', 'push');

  await publishAnnouncement(centre, { classId });

  expect(await listPushes()).toEqual([]);
});

it('sends nothing when the announcement is withdrawn before delivery', async () => {
  const { centre } = await createAudienceScenario();
  await publishAnnouncement(centre);

  await withdrawAnnouncement(centre).expect(204);

  expect(await listPushes()).toEqual([]);
});

it('truncates a long body in the push', async () => {
  const { centre, classId } = await createAudienceScenario();

  await publishAnnouncement(centre, { classId, body: '🏊'.repeat(300) });

  expect(await listPushes()).toMatchObject([{ body: `${'🏊'.repeat(200)}…` }]);
});

it('sends a long body in full in the email', async () => {
  const { centre, family } = await createAudienceScenario();
  const body = 'x'.repeat(300);

  await publishAnnouncement(centre, { body });

  expect(await listEmails(server, family, ANNOUNCEMENT_INPUT.title)).toMatchObject([
    { text: expect.stringContaining(body) },
  ]);
});

it('emits data:changed to an open app after a correction', async () => {
  const { centre, family } = await createAudienceScenario();
  await publishAnnouncement(centre);
  await server.runQueuedJobs();
  const event = waitForEvent(await connectSocket(server, family), 'data:changed');

  await publishAnnouncement(centre, { title: 'Car park open' });
  await server.runQueuedJobs();

  expect(await event).toEqual({ resource: 'announcements' });
});
