import { expect, it } from 'vitest';
import { grantAward } from '../fixtures/awards.js';
import { createTestCentre } from '../fixtures/centres.js';
import { resetPassword, signOut } from '../fixtures/credentials.js';
import { registerFamily } from '../fixtures/families.js';
import { disableNotifications, registerPushToken } from '../fixtures/notifications.js';
import { addRelative, revokeRelative } from '../fixtures/relatives.js';
import { addStudent } from '../fixtures/students.js';
import { startPushRelay } from '../support/startPushRelay.js';
import { startTestServer } from '../support/testServer.js';

const RELAY_KEY = 'test-only-relay-key';

const relay = await startPushRelay();
// One test makes the relay fail, which the worker logs as an error.
const server = await startTestServer({
  PUSH_RELAY_URL: relay.url,
  PUSH_RELAY_KEY: RELAY_KEY,
  LOG_LEVEL: 'silent',
});

async function createPushScenario() {
  const centre = await createTestCentre(server);
  const family = await registerFamily(server, centre);
  const mia = await addStudent(family);
  const token = await registerPushToken(family);

  async function deliverAward() {
    const award = await grantAward(centre, mia.id);
    await server.runQueuedJobs();
    return award;
  }

  return { centre, family, mia, token, deliverAward };
}

const listNotifiedTokens = () =>
  relay.requests.flatMap(({ devices }) => devices.map(({ token }) => token));

it('posts an award with its target and the device tokens', async () => {
  const { family, token, deliverAward } = await createPushScenario();

  const award = await deliverAward();

  expect(relay.requests).toEqual([
    {
      authorization: `Bearer ${RELAY_KEY}`,
      id: expect.any(String),
      title: 'Mia earned an award for effort',
      body: 'Great kicking!',
      data: { type: 'award', awardId: award.id, membershipId: family.membershipId },
      devices: [{ token, platform: 'ios' }],
    },
  ]);
});

it('retries with the same id after the relay fails', async () => {
  const { deliverAward } = await createPushScenario();
  relay.response.status = 503;
  await deliverAward();

  relay.response.status = 200;
  await server.runQueuedJobs();

  const [firstAttempt] = relay.requests;
  expect(relay.requests).toEqual([firstAttempt, firstAttempt]);
});

it('posts once when an award is granted twice with one externalId', async () => {
  const { centre, mia, deliverAward } = await createPushScenario();
  const { externalId } = await deliverAward();

  await grantAward(centre, mia.id, { externalId });
  await server.runQueuedJobs();

  expect(relay.requests).toHaveLength(1);
});

it('drops a token that the relay reports as invalid', async () => {
  const { token, deliverAward } = await createPushScenario();
  relay.response.body = { invalidTokens: [token] };
  await deliverAward();

  await deliverAward();

  expect(relay.requests).toHaveLength(1);
});

it('uses only the latest token of a sign-in', async () => {
  const { family, deliverAward } = await createPushScenario();
  const rotatedToken = await registerPushToken(family);

  await deliverAward();

  expect(listNotifiedTokens()).toEqual([rotatedToken]);
});

it("stops notifying a user once another user registers the phone's token", async () => {
  const { centre, token, deliverAward } = await createPushScenario();
  await registerPushToken(await registerFamily(server, centre), token);

  await deliverAward();

  expect(relay.requests).toEqual([]);
});

it('posts nothing after sign-out', async () => {
  const { family, deliverAward } = await createPushScenario();
  await signOut(server, family.tokens);

  await deliverAward();

  expect(relay.requests).toEqual([]);
});

it('posts nothing to an earlier sign-in after a password reset', async () => {
  const { family, deliverAward } = await createPushScenario();
  await resetPassword(server, family.email);

  await deliverAward();

  expect(relay.requests).toEqual([]);
});

it('notifies a relative of a shared student', async () => {
  const { family, mia, deliverAward } = await createPushScenario();
  const relativeToken = await registerPushToken(await addRelative(server, family, [mia.id]));

  await deliverAward();

  expect(listNotifiedTokens()).toContain(relativeToken);
});

it('does not notify a revoked relative', async () => {
  const { family, mia, token, deliverAward } = await createPushScenario();
  const relative = await addRelative(server, family, [mia.id]);
  await registerPushToken(relative);
  await revokeRelative(family, relative);

  await deliverAward();

  expect(listNotifiedTokens()).toEqual([token]);
});

it('posts nothing once the member has switched awards off', async () => {
  const { family, deliverAward } = await createPushScenario();
  await disableNotifications(family, 'awards', 'push');

  await deliverAward();

  expect(relay.requests).toEqual([]);
});
