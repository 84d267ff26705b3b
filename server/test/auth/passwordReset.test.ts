import { describe, expect, it } from 'vitest';
import { createTestCentre } from '../fixtures/centres.js';
import {
  getEmailedToken,
  NEW_PASSWORD,
  postPasswordReset,
  postRefresh,
  postSignIn,
  requestResetToken,
  resetPassword,
} from '../fixtures/credentials.js';
import { registerFamily } from '../fixtures/families.js';
import { connectSocket, waitForDisconnect } from '../support/connectSocket.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const centre = await createTestCentre(server);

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

    await resetPassword(server, family.email);

    await postSignIn(server, family).expect(403);
    await postSignIn(server, { email: family.email, password: NEW_PASSWORD }).expect(200);
  });

  it('signs the user in', async () => {
    const family = await registerFamily(server, centre);

    const { tokens } = await resetPassword(server, family.email);

    await postRefresh(server, tokens).expect(200);
  });

  it('ends the earlier auth sessions', async () => {
    const family = await registerFamily(server, centre);

    await resetPassword(server, family.email);

    await family.api.get('/v1/profile').expect(401);
  });

  it('closes the sockets of the earlier auth sessions', async () => {
    const family = await registerFamily(server, centre);
    const disconnection = waitForDisconnect(await connectSocket(server, family));

    await resetPassword(server, family.email);

    expect(await disconnection).toBe('io server disconnect');
  });

  it('confirms the email', async () => {
    const family = await registerFamily(server, centre);

    const { profile } = await resetPassword(server, family.email);

    expect(profile.user.isEmailConfirmed).toBe(true);
  });

  it('cancels a pending email change', async () => {
    const family = await registerFamily(server, centre);
    await family.api
      .put('/v1/profile/pending-email')
      .send({ email: 'pending@example.com', currentPassword: family.password })
      .expect(200);

    const { profile } = await resetPassword(server, family.email);

    expect(profile.user.pendingEmail).toBeNull();
  });

  it('accepts a token once when it is sent twice concurrently', async () => {
    const family = await registerFamily(server, centre);
    const token = await requestResetToken(server, family.email);

    const responses = await Promise.all([
      postPasswordReset(server, token),
      postPasswordReset(server, token),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410]);
  });

  it("voids the user's other reset tokens", async () => {
    const family = await registerFamily(server, centre);
    const earlierToken = await requestResetToken(server, family.email);

    await resetPassword(server, family.email);

    await postPasswordReset(server, earlierToken).expect(410);
  });

  it('answers link_invalid after one hour', async () => {
    const family = await registerFamily(server, centre);
    const token = await requestResetToken(server, family.email);
    server.clock.setTime('2027-01-04T10:00:00Z');

    const { body } = await postPasswordReset(server, token).expect(410);

    expect(body.code).toBe('link_invalid');
  });

  it('rejects a confirmation token', async () => {
    const family = await registerFamily(server, centre);

    await postPasswordReset(
      server,
      await getEmailedToken(server, family.email, '/confirm-email'),
    ).expect(410);
  });
});
