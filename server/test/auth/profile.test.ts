import { describe, expect, it } from 'vitest';
import { confirmEmail } from '../../src/services/auth/confirmEmail.js';
import { createTestCentre } from '../fixtures/centres.js';
import {
  getEmailedToken,
  NEW_PASSWORD,
  postPasswordReset,
  postRefresh,
  postSignIn,
  putPassword,
  requestResetToken,
} from '../fixtures/credentials.js';
import {
  buildNewUser,
  createMemberClient,
  registerFamily,
  type TestFamily,
} from '../fixtures/families.js';
import { listEmails } from '../fixtures/notifications.js';
import { connectSocket, waitForDisconnect } from '../support/connectSocket.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const centre = await createTestCentre(server);

async function openConfirmationLink(email: string) {
  return confirmEmail(server.context, await getEmailedToken(server, email, '/confirm-email'));
}

async function getUser(family: TestFamily) {
  return (await family.api.get('/v1/profile').expect(200)).body.user;
}

function putPendingEmail(family: TestFamily, email: string, currentPassword = family.password) {
  return family.api.put('/v1/profile/pending-email').send({ email, currentPassword });
}

async function registerWithPendingEmail() {
  const family = await registerFamily(server, centre);
  const newEmail = buildNewUser().email;
  await putPendingEmail(family, newEmail).expect(200);
  return { family, newEmail };
}

describe('PUT /v1/profile/details', () => {
  it('changes the name and phone number', async () => {
    const family = await registerFamily(server, centre);
    const details = { firstName: 'Zoë', lastName: 'O’Neill', phone: '+44 7700 900456' };

    await family.api.put('/v1/profile/details').send(details).expect(200);

    expect(await getUser(family)).toMatchObject(details);
  });
});

describe('email confirmation', () => {
  it('confirms the email when the registration link is opened', async () => {
    const family = await registerFamily(server, centre);

    await openConfirmationLink(family.email);

    expect((await getUser(family)).isEmailConfirmed).toBe(true);
  });

  it('refuses the registration link after 7 days', async () => {
    const family = await registerFamily(server, centre);

    server.clock.setTime('2027-01-11T09:00:00Z');

    await expect(openConfirmationLink(family.email)).rejects.toMatchObject({
      code: 'link_invalid',
    });
  });

  it('sends a working link on request after the first has expired', async () => {
    const family = await registerFamily(server, centre);
    await server.runQueuedJobs();
    server.clock.setTime('2027-01-11T09:00:00Z');

    await family.api.post('/v1/profile/confirmation-email').expect(204);

    await expect(openConfirmationLink(family.email)).resolves.toEqual({ email: family.email });
  });
});

describe('email change', () => {
  it('keeps the current email until the new one is confirmed', async () => {
    const { family, newEmail } = await registerWithPendingEmail();

    expect(await getUser(family)).toMatchObject({ email: family.email, pendingEmail: newEmail });
  });

  it('moves sign-in to the new email once it is confirmed', async () => {
    const { family, newEmail } = await registerWithPendingEmail();

    await openConfirmationLink(newEmail);

    await postSignIn(server, { ...family, email: newEmail }).expect(200);
    await postSignIn(server, family).expect(403);
  });

  it('warns the current email if it is confirmed', async () => {
    const family = await registerFamily(server, centre);
    await openConfirmationLink(family.email);

    await putPendingEmail(family, buildNewUser().email).expect(200);

    expect(await listEmails(server, family, 'Your Lapwing email is changing')).toHaveLength(1);
  });

  it('does not warn the current email if it is unconfirmed', async () => {
    const { family } = await registerWithPendingEmail();

    expect(await listEmails(server, family, 'Your Lapwing email is changing')).toEqual([]);
  });

  it('voids reset links that were sent to the previous email', async () => {
    const { family, newEmail } = await registerWithPendingEmail();
    const token = await requestResetToken(server, family.email);

    await openConfirmationLink(newEmail);

    await postPasswordReset(server, token).expect(410);
  });

  it('voids the link when the change is cancelled', async () => {
    const { family, newEmail } = await registerWithPendingEmail();

    await family.api.delete('/v1/profile/pending-email').expect(200);

    await expect(openConfirmationLink(newEmail)).rejects.toMatchObject({ code: 'link_invalid' });
  });

  it('answers password_incorrect for a wrong current password', async () => {
    const family = await registerFamily(server, centre);

    const { body } = await putPendingEmail(family, buildNewUser().email, 'wrong').expect(403);

    expect(body.code).toBe('password_incorrect');
  });

  it('answers email_taken when another user has the email', async () => {
    const family = await registerFamily(server, centre);
    const otherFamily = await registerFamily(server, centre);

    const { body } = await putPendingEmail(family, otherFamily.email.toUpperCase()).expect(409);

    expect(body.code).toBe('email_taken');
  });

  it('fails with email_taken when the email is registered before it is confirmed', async () => {
    const { newEmail } = await registerWithPendingEmail();
    const token = await getEmailedToken(server, newEmail, '/confirm-email');
    await registerFamily(server, centre, { email: newEmail });

    await expect(confirmEmail(server.context, token)).rejects.toMatchObject({
      code: 'email_taken',
    });
  });
});

describe('PUT /v1/profile/password', () => {
  it('replaces the password', async () => {
    const family = await registerFamily(server, centre);

    await putPassword(family).expect(200);

    await postSignIn(server, { ...family, password: NEW_PASSWORD }).expect(200);
  });

  it('ends every auth session but the current one', async () => {
    const family = await registerFamily(server, centre);
    const otherDevice = await postSignIn(server, family).expect(200);

    await putPassword(family).expect(200);

    await postRefresh(server, family.tokens).expect(200);
    await postRefresh(server, otherDevice.body.tokens).expect(401);
  });

  it('closes the socket of another auth session', async () => {
    const family = await registerFamily(server, centre);
    const { body } = await postSignIn(server, family).expect(200);
    const socket = await connectSocket(server, await createMemberClient(server, body));
    const disconnection = waitForDisconnect(socket);

    await putPassword(family).expect(200);

    expect(await disconnection).toBe('io server disconnect');
  });

  it('keeps the password when the current password is wrong', async () => {
    const family = await registerFamily(server, centre);

    await putPassword(family, 'wrong').expect(403);

    await postSignIn(server, family).expect(200);
  });
});
