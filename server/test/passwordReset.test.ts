import { describe, expect, it } from 'vitest';
import { createTestCentre } from './fixtures/centres.js';
import {
  getEmailedToken,
  postRefresh,
  postSignIn,
  requestResetToken,
} from './fixtures/credentials.js';
import { registerFamily } from './fixtures/families.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const centre = await createTestCentre(server);

const NEW_PASSWORD = 'a brand new password';

function postReset(token: string) {
  return server.api.post('/v1/auth/reset-password').send({ token, password: NEW_PASSWORD });
}

describe('POST /v1/auth/forgot-password', () => {
  it('answers 204 and sends nothing when no user has the email', async () => {
    const email = 'nobody@example.com';

    await server.api.post('/v1/auth/forgot-password').send({ email }).expect(204);
    await server.runQueuedJobs();

    expect(server.sentEmails.map(({ to }) => to)).not.toContain(email);
  });
});

describe('POST /v1/auth/reset-password', () => {
  it('replaces the password', async () => {
    const family = await registerFamily(server, centre);

    await postReset(await requestResetToken(server, family.email)).expect(200);

    await postSignIn(server, family).expect(403);
    await postSignIn(server, { email: family.email, password: NEW_PASSWORD }).expect(200);
  });

  it('signs in and ends the earlier auth sessions', async () => {
    const family = await registerFamily(server, centre);

    const { body } = await postReset(await requestResetToken(server, family.email)).expect(200);

    await postRefresh(server, body.tokens).expect(200);
    await family.api.get('/v1/profile').expect(401);
  });

  it('confirms the email', async () => {
    const family = await registerFamily(server, centre);

    const { body } = await postReset(await requestResetToken(server, family.email)).expect(200);

    expect(body.profile.user.isEmailConfirmed).toBe(true);
  });

  it('cancels a pending email change', async () => {
    const family = await registerFamily(server, centre);
    await family.api
      .put('/v1/profile/pending-email')
      .send({ email: 'pending@example.com', currentPassword: family.password })
      .expect(200);

    const { body } = await postReset(await requestResetToken(server, family.email)).expect(200);

    expect(body.profile.user.pendingEmail).toBeNull();
  });

  it('accepts a token once when it arrives twice together', async () => {
    const family = await registerFamily(server, centre);
    const token = await requestResetToken(server, family.email);

    const responses = await Promise.all([postReset(token), postReset(token)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410]);
  });

  it("voids the user's other reset tokens", async () => {
    const family = await registerFamily(server, centre);
    const earlierToken = await requestResetToken(server, family.email);

    await postReset(await requestResetToken(server, family.email)).expect(200);

    await postReset(earlierToken).expect(410);
  });

  it('answers link_invalid after one hour', async () => {
    const family = await registerFamily(server, centre);
    const token = await requestResetToken(server, family.email);
    server.clock.setTime('2027-01-04T10:00:00Z');

    const { body } = await postReset(token).expect(410);

    expect(body.code).toBe('link_invalid');
  });

  it('rejects a confirmation token', async () => {
    const family = await registerFamily(server, centre);

    await postReset(await getEmailedToken(server, family.email, '/confirm-email')).expect(410);
  });
});
