import { describe, expect, it } from 'vitest';
import { createTestCentre } from './fixtures/centres.js';
import { registerFamily } from './fixtures/families.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();

describe('GET /v1/home', () => {
  it('is empty for a new family', async () => {
    const family = await registerFamily(server, await createTestCentre(server));

    const { body } = await family.api.get('/v1/home').expect(200);
    await family.api.get('/v1/schedule').expect(200);

    expect(body).toEqual({
      nextSessions: [],
      hasStudents: false,
      unreadMessageCount: 0,
      unseenAwardCount: 0,
      unseenAwardStudentId: null,
      hasAvailableCredit: false,
      overdueAmount: null,
    });
  });
});
