import { describe, expect, it } from 'vitest';
import { postSignIn } from '../fixtures/credentials.js';
import { TEST_PASSWORD } from '../fixtures/families.js';
import { createFamilyScenario } from '../fixtures/familyScenario.js';
import { addRelative, revokeRelative } from '../fixtures/relatives.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

describe('DELETE /v1/profile', () => {
  it('deletes the login of a relative whose access was revoked', async () => {
    const { family, mia } = await createFamilyScenario(server);
    const relative = await addRelative(server, family, [mia.id]);
    await revokeRelative(family, relative);

    await relative.api.delete('/v1/profile').expect(204);

    const { body } = await postSignIn(server, { email: relative.email, password: TEST_PASSWORD });
    expect(body.code).toBe('credentials_incorrect');
  });

  it('refuses a user who has a membership', async () => {
    const { family } = await createFamilyScenario(server);

    const { body } = await family.api.delete('/v1/profile').expect(409);

    expect(body.code).toBe('user_has_memberships');
  });
});

describe('DELETE /v1/membership', () => {
  it("deletes a relative's login with their last membership", async () => {
    const { family, mia } = await createFamilyScenario(server);
    const relative = await addRelative(server, family, [mia.id]);

    await relative.api.delete('/v1/membership').expect(204);

    const { body } = await postSignIn(server, { email: relative.email, password: TEST_PASSWORD });
    expect(body.code).toBe('credentials_incorrect');
  });

  it('refuses a holder', async () => {
    const { family } = await createFamilyScenario(server);

    const { body } = await family.api.delete('/v1/membership').expect(403);

    expect(body.code).toBe('relative_required');
  });
});
