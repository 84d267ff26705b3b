import { expect, it } from 'vitest';
import { authenticateMember } from '../src/services/auth/authenticate.js';
import { createTestCentre } from './fixtures/centres.js';
import { registerFamily } from './fixtures/families.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();

// Called directly, because only calls in one turn of the event loop are certain to share a statement.
const authenticate = (accessToken: string, membershipId: string) =>
  authenticateMember(server.context, accessToken, membershipId);

async function registerTwoFamilies() {
  const centre = await createTestCentre(server);
  return Promise.all([registerFamily(server, centre), registerFamily(server, centre)]);
}

it('rejects a membership of another user who authenticates at the same time', async () => {
  const [first, second] = await registerTwoFamilies();

  const results = await Promise.allSettled([
    authenticate(first.accessToken, second.membershipId),
    authenticate(second.accessToken, second.membershipId),
  ]);

  expect(results).toMatchObject([
    { reason: { code: 'membership_inactive' } },
    { value: { membershipId: second.membershipId } },
  ]);
});

it('rejects only the revoked one of two sessions that authenticate at the same time', async () => {
  const [first, second] = await registerTwoFamilies();
  await server.api.post('/v1/auth/sign-out').send(first.tokens).expect(204);

  const results = await Promise.allSettled([
    authenticate(first.accessToken, first.membershipId),
    authenticate(second.accessToken, second.membershipId),
  ]);

  expect(results).toMatchObject([
    { reason: { code: 'unauthenticated' } },
    { value: { membershipId: second.membershipId } },
  ]);
});
