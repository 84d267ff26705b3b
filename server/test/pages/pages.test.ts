import { describe, expect, it } from 'vitest';
import { createTestCentre } from '../fixtures/centres.js';
import { getEmailedToken, postSignIn, requestResetToken } from '../fixtures/credentials.js';
import { registerFamily, TEST_PASSWORD } from '../fixtures/families.js';
import { acceptInvitation, addRelative, inviteRelative } from '../fixtures/relatives.js';
import { addStudent } from '../fixtures/students.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createFamily(firstName = 'Anna') {
  const family = await registerFamily(server, await createTestCentre(server), { firstName });
  return { ...family, studentIds: [(await addStudent(family)).id] };
}

function postForm(path: string, fields: Record<string, string> = {}) {
  return server.api.post(path).type('form').send(fields);
}

async function requestDeletionPath(email: string): Promise<string> {
  await postForm('/delete-account', { email }).expect(200);
  return `/confirm-deletion?token=${await getEmailedToken(server, email, '/confirm-deletion')}`;
}

describe('/invitation', () => {
  it('links to the app with the token', async () => {
    const family = await createFamily();
    const { token } = await inviteRelative(server, family, family.studentIds);

    const { text } = await server.api.get('/invitation').query({ token }).expect(200);

    expect(text).toContain(`href="lapwing://invitation?token&#x3D;${token}"`);
  });

  it("shows markup in the holder's name as text", async () => {
    const family = await createFamily('<b>Anna</b>');
    const { token } = await inviteRelative(server, family, family.studentIds);

    const { text } = await server.api.get('/invitation').query({ token }).expect(200);

    expect(text).toContain('<h1>&lt;b&gt;Anna&lt;/b&gt; has invited you</h1>');
  });

  it('explains a used link', async () => {
    const family = await createFamily();
    const { token } = await inviteRelative(server, family, family.studentIds);
    await acceptInvitation(server, token).expect(200);

    const { text } = await server.api.get('/invitation').query({ token }).expect(410);

    expect(text).toContain('This invitation has been used');
  });

  it('explains a link without a token', async () => {
    const { text } = await server.api.get('/invitation').expect(400);

    expect(text).toContain('This link no longer works');
  });
});

describe('/reset-password', () => {
  it('sets the submitted password', async () => {
    const { email } = await createFamily();
    const token = await requestResetToken(server, email);

    await postForm(`/reset-password?token=${token}`, { password: 'a new password' }).expect(200);

    expect((await postSignIn(server, { email, password: 'a new password' })).status).toBe(200);
  });

  it('marks the field when the password is too short', async () => {
    const token = await requestResetToken(server, (await createFamily()).email);

    const { text } = await postForm(`/reset-password?token=${token}`, { password: 'short' }).expect(
      400,
    );

    expect(text).toContain('Use between 8 and 128 characters.');
  });
});

describe('/confirm-email', () => {
  it.each([
    ['get', false],
    ['post', true],
  ] as const)('after a %s request leaves isEmailConfirmed %s', async (method, isEmailConfirmed) => {
    const family = await createFamily();
    const token = await getEmailedToken(server, family.email, '/confirm-email');

    await server.api[method]('/confirm-email').query({ token }).expect(200);

    expect((await family.api.get('/v1/profile')).body.user).toMatchObject({ isEmailConfirmed });
  });
});

describe('/delete-account', () => {
  it('answers the same for a known and an unknown email', async () => {
    const knownResponse = await postForm('/delete-account', {
      email: (await createFamily()).email,
    });
    const unknownResponse = await postForm('/delete-account', { email: 'unknown@example.com' });

    expect([knownResponse.status, unknownResponse.status]).toEqual([200, 200]);
    expect(unknownResponse.text).toBe(knownResponse.text);
  });

  it('records no request until the emailed link is confirmed', async () => {
    const family = await createFamily();

    await server.api.get(await requestDeletionPath(family.email)).expect(200);

    expect((await family.api.get('/v1/deletion-request')).body.erasesAt).toBeNull();
  });

  it("records a holder's request on confirmation", async () => {
    const family = await createFamily();

    await postForm(await requestDeletionPath(family.email)).expect(200);

    expect((await family.api.get('/v1/deletion-request')).body.erasesAt).toBe(
      '2027-01-18T09:00:00.000Z',
    );
  });

  it("deletes a relative's login on confirmation", async () => {
    const family = await createFamily();
    const { email } = await addRelative(server, family, family.studentIds);

    await postForm(await requestDeletionPath(email)).expect(200);

    expect((await postSignIn(server, { email, password: TEST_PASSWORD })).body.code).toBe(
      'credentials_incorrect',
    );
  });

  it('accepts a link only once', async () => {
    const path = await requestDeletionPath((await createFamily()).email);
    await postForm(path).expect(200);

    expect((await postForm(path)).status).toBe(410);
  });

  it.each([
    ['2027-01-05T08:59:59Z', 200],
    ['2027-01-05T09:00:00Z', 410],
  ])('at %s answers %i for a link sent on 4 January 09:00', async (time, expectedStatus) => {
    const path = await requestDeletionPath((await createFamily()).email);
    server.clock.setTime(time);

    await postForm(path).expect(expectedStatus);
  });

  it('records a request at each centre where the user holds an account', async () => {
    const family = await createFamily();
    const otherCentre = await createTestCentre(server);
    await family.api.post('/v1/profile/memberships').send({ centreId: otherCentre.id }).expect(200);

    await postForm(await requestDeletionPath(family.email)).expect(200);

    expect((await family.api.get('/v1/deletion-request')).body.erasesAt).toBe(
      '2027-01-18T09:00:00.000Z',
    );
    expect((await otherCentre.staff.get('/v1/staff/deletion-requests')).body.items).toHaveLength(1);
  });
});

it('names the centre on the page behind its QR code', async () => {
  const centre = await createTestCentre(server);

  const { text } = await server.api.get(`/c/${centre.code}`).expect(200);

  expect(text).toContain('Riverside Leisure Centre is on Lapwing');
});

it('serves the privacy notice without signing in', async () => {
  const { text } = await server.api.get('/privacy').expect(200);

  expect(text).toContain('<h1>Privacy notice</h1>');
});
