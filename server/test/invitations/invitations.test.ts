import { describe, expect, it } from 'vitest';
import { raiseInvoice } from '../fixtures/bookings.js';
import { createTestCentre } from '../fixtures/centres.js';
import { postSignIn, getEmailedToken } from '../fixtures/credentials.js';
import { buildNewUser, registerFamily } from '../fixtures/families.js';
import { sendStaffReply } from '../fixtures/messages.js';
import { acceptInvitation, addRelative, inviteRelative } from '../fixtures/relatives.js';
import { addStudent } from '../fixtures/students.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createInvitation(email?: string) {
  const centre = await createTestCentre(server);
  const family = await registerFamily(server, centre, { firstName: 'Anna' });
  const mia = await addStudent(family, { firstName: 'Mia' });
  await addStudent(family, { firstName: 'Leo' });
  return { centre, ...(await inviteRelative(server, family, [mia.id], email)) };
}

/** Accepting an invitation confirms the email. */
async function createConfirmedUser() {
  const family = await registerFamily(server, await createTestCentre(server));
  return addRelative(server, family, [(await addStudent(family)).id]);
}

function previewInvitation(token: string) {
  return server.api.post('/v1/invitations/preview').send({ token });
}

describe('POST /v1/invitations/preview', () => {
  it('resolves the centre, the holder and the shared students', async () => {
    const { centre, email, token } = await createInvitation();

    const { body } = await previewInvitation(token).expect(200);

    expect(body).toMatchObject({
      role: 'relative',
      centre: { id: centre.id },
      holderFirstName: 'Anna',
      studentNames: ['Mia'],
      invitee: { email },
      acceptanceMethod: 'register',
    });
  });

  it('asks a user with a confirmed email to sign in', async () => {
    const { token } = await createInvitation((await createConfirmedUser()).email);

    const { body } = await previewInvitation(token).expect(200);

    expect(body.acceptanceMethod).toBe('sign_in');
  });

  it('asks a user with an unconfirmed email for a new password', async () => {
    const { centre, email, token } = await createInvitation();
    await registerFamily(server, centre, { email });

    const { body } = await previewInvitation(token).expect(200);

    expect(body.acceptanceMethod).toBe('set_password');
  });

  it('answers link_invalid for an unknown token', async () => {
    const { body } = await previewInvitation('unknown').expect(410);

    expect(body.code).toBe('link_invalid');
  });
});

describe('POST /v1/invitations/accept', () => {
  it('gives a new user the relative membership and no holder account', async () => {
    const { id, token } = await createInvitation();

    const { body } = await acceptInvitation(server, token).expect(200);

    expect(body.profile.memberships).toMatchObject([{ id, role: 'relative' }]);
  });

  it('treats "Gran@Example.com " invited and "gran@example.com" registered as one user', async () => {
    const { centre, token } = await createInvitation('Gran@Example.com ');
    const registeredUser = await registerFamily(server, centre, { email: 'gran@example.com' });

    const { body } = await acceptInvitation(server, token).expect(200);

    expect(body.profile.user.id).toBe(registeredUser.userId);
  });

  it('ends the auth sessions of a user whose email was never confirmed', async () => {
    const { centre, email, token } = await createInvitation();
    const earlierUser = await registerFamily(server, centre, { email });

    await acceptInvitation(server, token, { password: 'a different password' }).expect(200);

    expect((await earlierUser.api.get('/v1/profile')).status).toBe(401);
  });

  it('replaces the password of a user whose email was never confirmed', async () => {
    const { centre, email, token } = await createInvitation();
    const { password } = await registerFamily(server, centre, { email });

    await acceptInvitation(server, token, { password: 'a different password' }).expect(200);

    const { body } = await postSignIn(server, { email, password });
    expect(body.code).toBe('credentials_incorrect');
  });

  it('adds a membership for a confirmed user who gives their password', async () => {
    const { token } = await createInvitation((await createConfirmedUser()).email);

    const { body } = await acceptInvitation(server, token, { details: undefined }).expect(200);

    expect(body.profile.memberships).toHaveLength(2);
  });

  it('refuses a confirmed user who gives another password', async () => {
    const { token } = await createInvitation((await createConfirmedUser()).email);

    const { body } = await acceptInvitation(server, token, { password: 'a different password' });

    expect(body.code).toBe('password_incorrect');
  });

  it('refuses a new user with a short password', async () => {
    const { token } = await createInvitation();

    const { body } = await acceptInvitation(server, token, { password: 'short' }).expect(400);

    expect(body.fieldErrors).toMatchObject([{ path: 'password' }]);
  });

  it('accepts only one of two simultaneous requests', async () => {
    const { token } = await createInvitation();

    const responses = await Promise.all([
      acceptInvitation(server, token),
      acceptInvitation(server, token),
    ]);

    expect(responses.map(({ body }) => body.code).sort()).toEqual(['invitation_used', undefined]);
  });

  it.each([
    ['2027-01-11T08:59:59Z', undefined],
    ['2027-01-11T09:00:00Z', 'invitation_expired'],
  ])(
    'at %s answers error code %s for a link sent on 4 January 09:00',
    async (time, expectedCode) => {
      const { token } = await createInvitation();
      server.clock.setTime(time);

      const { body } = await acceptInvitation(server, token);

      expect(body.code).toBe(expectedCode);
    },
  );
});

describe("a holder's invitation, when they have registered an account meanwhile", () => {
  async function createRegisteredInvitee() {
    const centre = await createTestCentre(server);
    const { email, firstName, lastName, phone } = buildNewUser();
    const { body: account } = await centre.staff
      .put('/v1/staff/accounts/external/A1')
      .send({ holder: { email, firstName, lastName, phone }, students: [] })
      .expect(200);
    await centre.staff.post(`/v1/staff/accounts/${account.id}/invitation`).expect(200);
    const token = await getEmailedToken(server, email, '/invitation');
    return { centre, token, family: await registerFamily(server, centre, { email }) };
  }

  it('answers account_conflict when that account has an invoice', async () => {
    const { centre, family, token } = await createRegisteredInvitee();
    await raiseInvoice(centre, family.accountId);

    expect((await acceptInvitation(server, token)).body.code).toBe('account_conflict');
  });

  it('answers account_conflict when that account has a message', async () => {
    const { centre, family, token } = await createRegisteredInvitee();
    await sendStaffReply(centre, family, 'Welcome');

    expect((await acceptInvitation(server, token)).body.code).toBe('account_conflict');
  });
});
