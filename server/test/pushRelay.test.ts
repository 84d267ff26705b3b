import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { grantAward } from './fixtures/awards.js';
import { createTestCentre } from './fixtures/centres.js';
import { requestResetToken } from './fixtures/credentials.js';
import { type MemberClient, registerFamily } from './fixtures/families.js';
import { addRelative } from './fixtures/relatives.js';
import { addStudent } from './fixtures/students.js';
import { startPushRelay } from './support/startPushRelay.js';
import { startTestServer } from './support/testServer.js';

const RELAY_KEY = 'test-only-relay-key';

const relay = await startPushRelay();
// One test makes the relay fail, which the worker logs as an error.
const server = await startTestServer({
  PUSH_RELAY_URL: relay.url,
  PUSH_RELAY_KEY: RELAY_KEY,
  LOG_LEVEL: 'silent',
});

async function registerPushToken(member: MemberClient, token: string = randomUUID()) {
  await member.api.put('/v1/push-token').send({ token, platform: 'ios' }).expect(204);
  return token;
}

async function createScenario() {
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
  const { family, token, deliverAward } = await createScenario();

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
  const { deliverAward } = await createScenario();
  relay.response.status = 503;
  await deliverAward();

  relay.response.status = 200;
  await server.runQueuedJobs();

  const [firstAttempt] = relay.requests;
  expect(relay.requests).toEqual([firstAttempt, firstAttempt]);
});

it('drops a token that the relay reports as invalid', async () => {
  const { token, deliverAward } = await createScenario();
  relay.response.body = { invalidTokens: [token] };
  await deliverAward();

  await deliverAward();

  expect(relay.requests).toHaveLength(1);
});

it('uses only the latest token of a sign-in', async () => {
  const { family, deliverAward } = await createScenario();
  const rotatedToken = await registerPushToken(family);

  await deliverAward();

  expect(listNotifiedTokens()).toEqual([rotatedToken]);
});

it("stops notifying a user once another user registers the phone's token", async () => {
  const { centre, token, deliverAward } = await createScenario();
  await registerPushToken(await registerFamily(server, centre), token);

  await deliverAward();

  expect(relay.requests).toEqual([]);
});

it('posts nothing after sign-out', async () => {
  const { family, deliverAward } = await createScenario();
  await server.api
    .post('/v1/auth/sign-out')
    .send({ refreshToken: family.tokens.refreshToken })
    .expect(204);

  await deliverAward();

  expect(relay.requests).toEqual([]);
});

it('posts nothing to an earlier sign-in after a password reset', async () => {
  const { family, deliverAward } = await createScenario();
  const token = await requestResetToken(server, family.email);
  await server.api
    .post('/v1/auth/reset-password')
    .send({ token, password: 'a different passphrase' })
    .expect(200);

  await deliverAward();

  expect(relay.requests).toEqual([]);
});

it('notifies a relative of a shared student', async () => {
  const { family, mia, deliverAward } = await createScenario();
  const relativeToken = await registerPushToken(await addRelative(server, family, [mia.id]));

  await deliverAward();

  expect(listNotifiedTokens()).toContain(relativeToken);
});

it('does not notify a revoked relative', async () => {
  const { family, mia, token, deliverAward } = await createScenario();
  await registerPushToken(await addRelative(server, family, [mia.id]));
  const { body: relatives } = await family.api.get('/v1/relatives').expect(200);
  await family.api.delete(`/v1/relatives/${relatives[0].id}`).expect(204);

  await deliverAward();

  expect(listNotifiedTokens()).toEqual([token]);
});

it('posts nothing once the member has switched awards off', async () => {
  const { family, deliverAward } = await createScenario();
  await family.api
    .patch('/v1/notification-settings')
    .send({ kind: 'awards', channel: 'push', isEnabled: false })
    .expect(204);

  await deliverAward();

  expect(relay.requests).toEqual([]);
});
