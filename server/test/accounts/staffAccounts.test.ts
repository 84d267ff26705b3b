import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestCentre, type TestCentre } from '../fixtures/centres.js';
import { getEmailedToken } from '../fixtures/credentials.js';
import { createMemberClient, registerFamily } from '../fixtures/families.js';
import { acceptInvitation, inviteRelative } from '../fixtures/relatives.js';
import { addStudent, buildNewStudent } from '../fixtures/students.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function buildAccount(email = `${randomUUID()}@example.com`, medicalNote?: string) {
  return {
    holder: { email, firstName: 'Anna', lastName: 'Clarke', phone: '07700 900123' },
    students: [{ ...buildNewStudent({ medicalNote }), externalId: 'S1' }],
  };
}

function upsertAccount(centre: TestCentre, account = buildAccount()) {
  return centre.staff.put('/v1/staff/accounts/external/A1').send(account);
}

async function createInvitedAccount() {
  const centre = await createTestCentre(server);
  const { body: account } = await upsertAccount(centre).expect(200);
  await centre.staff.post(`/v1/staff/accounts/${account.id}/invitation`).expect(200);
  const email: string = account.holder.email;
  return { centre, account, email, token: await getEmailedToken(server, email, '/invitation') };
}

describe('PUT /v1/staff/accounts/external/{externalId}', () => {
  it('changes nothing when repeated', async () => {
    const centre = await createTestCentre(server);
    const account = buildAccount();

    const firstResponse = await upsertAccount(centre, account).expect(200);
    const secondResponse = await upsertAccount(centre, account).expect(200);

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it('sends no email for a new account', async () => {
    const account = buildAccount();

    await upsertAccount(await createTestCentre(server), account).expect(200);

    await server.runQueuedJobs();
    expect(server.sentEmails.map(({ to }) => to)).not.toContain(account.holder.email);
  });

  it('keeps a stored medical note when none is sent', async () => {
    const centre = await createTestCentre(server);
    await upsertAccount(centre, buildAccount('note@example.com', 'Asthma')).expect(200);

    const { body } = await upsertAccount(centre, buildAccount('note@example.com')).expect(200);

    expect(body.students).toMatchObject([{ medicalNote: 'Asthma' }]);
  });

  it('reports a conflict when the email already holds an account at the centre', async () => {
    const centre = await createTestCentre(server);
    const family = await registerFamily(server, centre);
    const account = buildAccount(family.email.toUpperCase());

    const { body } = await upsertAccount(centre, account).expect(409);

    expect(body.code).toBe('account_conflict');
  });

  it("voids the invitation when the holder's email changes", async () => {
    const { centre, token } = await createInvitedAccount();

    await upsertAccount(centre, buildAccount()).expect(200);

    expect((await acceptInvitation(server, token)).body.code).toBe('invitation_revoked');
  });
});

describe('an invited holder', () => {
  it("gets the account's students by accepting", async () => {
    const { account, token } = await createInvitedAccount();

    const { body } = await acceptInvitation(server, token).expect(200);

    const holder = await createMemberClient(server, body);
    expect((await holder.api.get('/v1/students')).body).toMatchObject([
      { id: account.students[0].id },
    ]);
  });

  it('gets no access by registering the same email', async () => {
    const { centre, email } = await createInvitedAccount();

    const family = await registerFamily(server, centre, { email });

    expect((await family.api.get('/v1/students')).body).toEqual([]);
  });

  it('replaces an empty account that they registered meanwhile', async () => {
    const { centre, email, token } = await createInvitedAccount();
    await registerFamily(server, centre, { email });

    const { body } = await acceptInvitation(server, token).expect(200);

    expect(body.profile.memberships).toMatchObject([{ id: body.membershipId }]);
  });

  it('is refused when the account that they registered has a student', async () => {
    const { centre, email, token } = await createInvitedAccount();
    await addStudent(await registerFamily(server, centre, { email }));

    const { body } = await acceptInvitation(server, token).expect(409);

    expect(body.code).toBe('account_conflict');
  });
});

describe('GET /v1/staff/accounts', () => {
  it('finds an account by its holder email', async () => {
    const centre = await createTestCentre(server);
    const family = await registerFamily(server, centre);
    await registerFamily(server, centre);

    const { body } = await centre.staff
      .get('/v1/staff/accounts')
      .query({ email: family.email })
      .expect(200);

    expect(body.items).toMatchObject([
      { id: family.accountId, status: 'active', balanceDue: '0.00' },
    ]);
  });

  it('returns each account once across pages', async () => {
    const centre = await createTestCentre(server);
    const families = [await registerFamily(server, centre), await registerFamily(server, centre)];

    const firstPage = await centre.staff.get('/v1/staff/accounts').query({ limit: 1 });
    const secondPage = await centre.staff
      .get('/v1/staff/accounts')
      .query({ limit: 1, cursor: firstPage.body.nextCursor });

    const ids = [...firstPage.body.items, ...secondPage.body.items].map(({ id }) => id);
    expect(ids).toEqual(families.map(({ accountId }) => accountId).sort());
  });
});

describe('GET /v1/staff/accounts/{accountId}/relatives', () => {
  it('lists an invited relative with the shared students', async () => {
    const centre = await createTestCentre(server);
    const family = await registerFamily(server, centre);
    const studentIds = [(await addStudent(family)).id];
    const { email } = await inviteRelative(server, family, studentIds);

    const { body } = await centre.staff.get(`/v1/staff/accounts/${family.accountId}/relatives`);

    expect(body).toMatchObject([{ email, status: 'invited', studentIds }]);
  });
});
