import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestCentre } from '../fixtures/centres.js';
import { buildNewUser, registerFamily } from '../fixtures/families.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const centre = await createTestCentre(server);

function postRegistration(overrides: Record<string, string> = {}) {
  return server.api
    .post('/v1/auth/register')
    .send({ ...buildNewUser(), centreId: centre.id, ...overrides });
}

describe('POST /v1/auth/register', () => {
  it('creates an unconfirmed user who holds an account at the centre', async () => {
    const family = await registerFamily(server, centre);

    const { body } = await family.api.get('/v1/profile').expect(200);

    expect(body).toMatchObject({
      user: { email: family.email, isEmailConfirmed: false },
      memberships: [{ role: 'holder', holderName: 'Sam Taylor', centre: { id: centre.id } }],
    });
  });

  it('answers email_taken when the email differs only in case and spaces', async () => {
    await postRegistration({ email: 'gran@example.com' }).expect(200);

    const { body } = await postRegistration({ email: 'Gran@Example.com ' }).expect(409);

    expect(body.code).toBe('email_taken');
  });

  it('creates one user when two registrations of an email are concurrent', async () => {
    const { email } = buildNewUser();

    const responses = await Promise.all([postRegistration({ email }), postRegistration({ email })]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('keeps no user when the centre does not exist', async () => {
    const { email } = buildNewUser();

    await postRegistration({ email, centreId: randomUUID() }).expect(404);

    await postRegistration({ email }).expect(200);
  });

  it('accepts a phone number with spaces, brackets, dashes and a plus', async () => {
    await postRegistration({ phone: '+44 (0)7700-900123' }).expect(200);
  });

  it('answers 400 when the password has 129 characters', async () => {
    const { body } = await postRegistration({ password: 'x'.repeat(129) }).expect(400);

    expect(body.fieldErrors).toMatchObject([{ path: 'password' }]);
  });

  it.each([
    ['email', 'sam@'],
    ['password', '1234567'],
    ['firstName', '  '],
    ['phone', '(12) 34-56'],
    ['phone', '1234567890123456'],
  ])('answers 400 when %s is "%s"', async (path, value) => {
    const { body } = await postRegistration({ [path]: value }).expect(400);

    expect(body.fieldErrors).toMatchObject([{ path }]);
  });
});

describe('POST /v1/profile/memberships', () => {
  it('adds a holder membership at another centre', async () => {
    const family = await registerFamily(server, centre);
    const otherCentre = await createTestCentre(server, { name: 'Westgate Baths' });

    const { body } = await family.api
      .post('/v1/profile/memberships')
      .send({ centreId: otherCentre.id })
      .expect(200);

    expect(body.memberships).toMatchObject([
      { centre: { id: centre.id } },
      { role: 'holder', centre: { id: otherCentre.id } },
    ]);
  });

  it('opens no second account at a centre where the user holds one', async () => {
    const family = await registerFamily(server, centre);

    const { body } = await family.api
      .post('/v1/profile/memberships')
      .send({ centreId: centre.id })
      .expect(200);

    expect(body.memberships).toMatchObject([{ id: family.membershipId }]);
  });
});
