import { describe, expect, it } from 'vitest';
import { getEmailedToken } from '../fixtures/credentials.js';
import { type MemberClient, registerFamily } from '../fixtures/families.js';
import { createFamilyScenario } from '../fixtures/familyScenario.js';
import {
  acceptInvitation,
  addRelative,
  inviteRelative,
  revokeRelative,
} from '../fixtures/relatives.js';
import { connectSocket, waitForDisconnect } from '../support/connectSocket.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function postRelative(member: MemberClient, email: string, studentId: string) {
  return member.api.post('/v1/relatives').send({ email, studentIds: [studentId] });
}

describe('POST /v1/relatives', () => {
  it('lists the relative as invited for 168 hours', async () => {
    const { family, mia } = await createFamilyScenario(server);

    const { id, email } = await inviteRelative(server, family, [mia.id]);

    const { body } = await family.api.get('/v1/relatives').expect(200);
    expect(body).toEqual([
      {
        id,
        email,
        name: null,
        status: 'invited',
        invitationExpiresAt: '2027-01-11T09:00:00.000Z',
        studentIds: [mia.id],
      },
    ]);
  });

  it('lists the relative as expired after 168 hours', async () => {
    const { family, mia } = await createFamilyScenario(server);
    await inviteRelative(server, family, [mia.id]);

    server.clock.setTime('2027-01-11T09:00:00Z');

    const { body } = await family.api.get('/v1/relatives').expect(200);
    expect(body).toMatchObject([{ status: 'expired' }]);
  });

  it('keeps the token out of the response', async () => {
    const { family, mia } = await createFamilyScenario(server);
    const email = 'no-token@example.com';

    const { text } = await postRelative(family, email, mia.id).expect(200);

    expect(text).not.toContain(await getEmailedToken(server, email, '/invitation'));
  });

  it('refuses an email that is already invited, in any case', async () => {
    const { family, mia } = await createFamilyScenario(server);
    await inviteRelative(server, family, [mia.id], 'twice@example.com');

    const { body } = await postRelative(family, 'TWICE@example.com', mia.id).expect(409);

    expect(body.code).toBe('relative_already_added');
  });

  it("refuses the holder's own email", async () => {
    const { family, mia } = await createFamilyScenario(server);

    const { body } = await postRelative(family, family.email, mia.id).expect(409);

    expect(body.code).toBe('relative_already_added');
  });

  it("refuses to share another family's student", async () => {
    const { centre, mia } = await createFamilyScenario(server);
    const otherFamily = await registerFamily(server, centre);

    await postRelative(otherFamily, 'gran@example.com', mia.id).expect(404);

    expect((await otherFamily.api.get('/v1/relatives')).body).toEqual([]);
  });

  it('refuses an invitation from a relative', async () => {
    const { family, mia } = await createFamilyScenario(server);
    const relative = await addRelative(server, family, [mia.id]);

    const { body } = await postRelative(relative, 'uncle@example.com', mia.id).expect(403);

    expect(body.code).toBe('holder_required');
  });

  it('refuses an 11th relative', async () => {
    const { family, mia } = await createFamilyScenario(server);
    const requestInvitation = (index: number) =>
      postRelative(family, `relative${index}@example.com`, mia.id);
    await Promise.all(
      Array.from({ length: 10 }, (_, index) => requestInvitation(index).expect(200)),
    );

    const { body } = await requestInvitation(10).expect(409);

    expect(body.code).toBe('relative_limit_reached');
  });
});

describe('POST /v1/relatives/{relativeId}/invitation', () => {
  it('voids the earlier link', async () => {
    const { family, mia } = await createFamilyScenario(server);
    const { id, token } = await inviteRelative(server, family, [mia.id]);

    await family.api.post(`/v1/relatives/${id}/invitation`).expect(200);

    const { body } = await acceptInvitation(server, token).expect(410);
    expect(body.code).toBe('invitation_replaced');
  });

  it('sends a link that works after the first has expired', async () => {
    const { family, mia } = await createFamilyScenario(server);
    const { id, email } = await inviteRelative(server, family, [mia.id]);
    server.clock.setTime('2027-02-01T09:00:00Z');

    await family.api.post(`/v1/relatives/${id}/invitation`).expect(200);

    const { body } = await acceptInvitation(
      server,
      await getEmailedToken(server, email, '/invitation'),
    );
    expect(body.membershipId).toBe(id);
  });

  it('refuses the 21st invitation in 24 hours', async () => {
    const { family, mia } = await createFamilyScenario(server);
    const { id } = await inviteRelative(server, family, [mia.id]);
    const resendInvitation = () => family.api.post(`/v1/relatives/${id}/invitation`);
    await Promise.all(Array.from({ length: 19 }, () => resendInvitation().expect(200)));

    const { body } = await resendInvitation().expect(429);

    expect(body.code).toBe('invitation_limit_reached');
  });

  it('accepts a 21st invitation after 24 hours', async () => {
    const { family, mia } = await createFamilyScenario(server);
    const { id } = await inviteRelative(server, family, [mia.id]);
    const resendInvitation = () => family.api.post(`/v1/relatives/${id}/invitation`);
    await Promise.all(Array.from({ length: 19 }, () => resendInvitation().expect(200)));

    server.clock.setTime('2027-01-05T09:00:00Z');

    await resendInvitation().expect(200);
  });
});

describe('PUT /v1/relatives/{relativeId}/students', () => {
  it('replaces the students that the relative sees', async () => {
    const { family, mia, leo } = await createFamilyScenario(server);
    const relative = await addRelative(server, family, [mia.id]);

    await family.api
      .put(`/v1/relatives/${relative.membershipId}/students`)
      .send({ studentIds: [leo.id] })
      .expect(204);

    const { body } = await relative.api.get('/v1/students').expect(200);
    expect(body).toMatchObject([{ firstName: 'Leo' }]);
  });
});

describe('DELETE /v1/relatives/{relativeId}', () => {
  it("refuses the relative's next request", async () => {
    const { family, mia } = await createFamilyScenario(server);
    const relative = await addRelative(server, family, [mia.id]);

    await revokeRelative(family, relative);

    const { body } = await relative.api.get('/v1/students').expect(403);
    expect(body.code).toBe('membership_inactive');
  });

  it("closes the relative's open socket", async () => {
    const { family, mia } = await createFamilyScenario(server);
    const relative = await addRelative(server, family, [mia.id]);
    const disconnectReason = waitForDisconnect(await connectSocket(server, relative));

    await revokeRelative(family, relative);

    expect(await disconnectReason).toBe('io server disconnect');
  });

  it('voids a link that was not yet used', async () => {
    const { family, mia } = await createFamilyScenario(server);
    const { id, token } = await inviteRelative(server, family, [mia.id]);

    await family.api.delete(`/v1/relatives/${id}`).expect(204);

    const { body } = await acceptInvitation(server, token).expect(410);
    expect(body.code).toBe('invitation_revoked');
  });

  it("answers not_found for the holder's own membership", async () => {
    const { family } = await createFamilyScenario(server);

    const { body } = await family.api.delete(`/v1/relatives/${family.membershipId}`).expect(404);

    expect(body.code).toBe('not_found');
  });
});
