import { expect, it } from 'vitest';
import { postSignIn } from './fixtures/credentials.js';
import { TEST_PASSWORD } from './fixtures/families.js';
import { createProgressScenario } from './fixtures/progressScenario.js';
import { addRelative } from './fixtures/relatives.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();

it('deletes the login of a relative whose access was revoked', async () => {
  const { family, mia } = await createProgressScenario(server);
  const relative = await addRelative(server, family, [mia.id]);
  await family.api.delete(`/v1/relatives/${relative.membershipId}`).expect(204);

  await relative.api.delete('/v1/profile').expect(204);

  const { body } = await postSignIn(server, { email: relative.email, password: TEST_PASSWORD });
  expect(body.code).toBe('credentials_incorrect');
});

it('refuses a user who has a membership', async () => {
  const { family } = await createProgressScenario(server);

  const { body } = await family.api.delete('/v1/profile').expect(409);

  expect(body.code).toBe('user_has_memberships');
});
