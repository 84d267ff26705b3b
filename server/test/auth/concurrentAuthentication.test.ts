import { expect, it } from 'vitest';
import { authenticateMember } from '../../src/services/auth/authenticate.js';
import { createTestCentre } from '../fixtures/centres.js';
import { signOut } from '../fixtures/credentials.js';
import { registerFamily } from '../fixtures/families.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

// Called directly, because only calls in one turn of the event loop are certain to share a statement.
const authenticateDirectly = (accessToken: string, membershipId: string) =>
  authenticateMember(server.context, accessToken, membershipId);

async function registerTwoFamilies() {
  const centre = await createTestCentre(server);
  return Promise.all([registerFamily(server, centre), registerFamily(server, centre)]);
}

it('rejects a membership of another user who authenticates at the same time', async () => {
  const [firstFamily, secondFamily] = await registerTwoFamilies();

  const results = await Promise.allSettled([
    authenticateDirectly(firstFamily.accessToken, secondFamily.membershipId),
    authenticateDirectly(secondFamily.accessToken, secondFamily.membershipId),
  ]);

  expect(results).toMatchObject([
    { reason: { code: 'membership_inactive' } },
    { value: { membershipId: secondFamily.membershipId } },
  ]);
});

it('rejects only the revoked one of two sessions that authenticate at the same time', async () => {
  const [firstFamily, secondFamily] = await registerTwoFamilies();
  await signOut(server, firstFamily.tokens);

  const results = await Promise.allSettled([
    authenticateDirectly(firstFamily.accessToken, firstFamily.membershipId),
    authenticateDirectly(secondFamily.accessToken, secondFamily.membershipId),
  ]);

  expect(results).toMatchObject([
    { reason: { code: 'unauthenticated' } },
    { value: { membershipId: secondFamily.membershipId } },
  ]);
});
