import { describe, expect, it } from 'vitest';
import { createTestCentre } from '../fixtures/centres.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function searchCentreNames(search: string): Promise<string[]> {
  const { body } = await server.api.get('/v1/centres').query({ search }).expect(200);
  return body.map((centre: { name: string }) => centre.name);
}

describe('GET /v1/centres', () => {
  it.each([
    ['case', 'Harbour Baths', 'HARBOUR'],
    ['accents in the name', 'Áras Snámha', 'aras snamha'],
    ['accents in the search text', 'Cafe Pool', 'café'],
    ['the style of apostrophe', 'St Mary’s Lido', "mary's"],
  ])('ignores %s', async (_difference, name, search) => {
    await createTestCentre(server, { name });

    expect(await searchCentreNames(search)).toEqual([name]);
  });

  it('treats % as a literal character', async () => {
    await createTestCentre(server, { name: '100% Swim' });
    await createTestCentre(server, { name: '1000 Lengths' });

    expect(await searchCentreNames('100%')).toEqual(['100% Swim']);
  });

  it('lists names that start with the search text first', async () => {
    await createTestCentre(server, { name: 'Castle Meadow' });
    await createTestCentre(server, { name: 'Meadow Park' });

    expect(await searchCentreNames('meadow')).toEqual(['Meadow Park', 'Castle Meadow']);
  });

  it('answers 400 when the search text has one character', async () => {
    const { body } = await server.api.get('/v1/centres').query({ search: 'r' }).expect(400);

    expect(body).toMatchObject({ code: 'invalid_input', fieldErrors: [{ path: 'search' }] });
  });
});

describe('GET /v1/centre-codes/{code}', () => {
  it('resolves a code in either case', async () => {
    const centre = await createTestCentre(server, { code: 'RIVERSIDE' });

    const { body } = await server.api.get('/v1/centre-codes/riverside').expect(200);

    expect(body.id).toBe(centre.id);
  });

  it('answers centre_code_unknown when no centre has the code', async () => {
    const { body } = await server.api.get('/v1/centre-codes/UNKNOWN').expect(404);

    expect(body.code).toBe('centre_code_unknown');
  });
});
