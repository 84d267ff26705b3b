import { expect, it } from 'vitest';
import { buildNewAward, grantAward } from '../fixtures/awards.js';
import { createTestCentre } from '../fixtures/centres.js';
import { type MemberClient, registerFamily } from '../fixtures/families.js';
import { createFamilyScenario } from '../fixtures/familyScenario.js';
import { addRelative } from '../fixtures/relatives.js';
import { addStudent } from '../fixtures/students.js';
import { connectSocket, waitForEvent } from '../support/connectSocket.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function listAwards(member: MemberClient) {
  return (await member.api.get('/v1/awards').expect(200)).body;
}

it("lists every student's awards as unseen, newest first", async () => {
  const { centre, family, mia, leo } = await createFamilyScenario(server);
  await grantAward(centre, mia.id, { awardedAt: '2026-12-01T17:00:00Z' });
  await grantAward(centre, leo.id, { kind: 'fun' });

  expect(await listAwards(family)).toMatchObject([
    { kind: 'fun', student: { firstName: 'Leo' }, seen: false },
    { kind: 'effort', student: { firstName: 'Mia' }, seen: false },
  ]);
});

it('grants one award when the request is repeated', async () => {
  const { centre, family, mia } = await createFamilyScenario(server);

  await Promise.all([1, 2, 3].map(() => grantAward(centre, mia.id, { externalId: 'award-1' })));

  expect(await listAwards(family)).toHaveLength(1);
});

it('grants an award to each of two students with the same externalId', async () => {
  const { centre, family, mia, leo } = await createFamilyScenario(server);
  await grantAward(centre, mia.id, { externalId: 'award-1' });

  await grantAward(centre, leo.id, { externalId: 'award-1' });

  expect(await listAwards(family)).toHaveLength(2);
});

it('keeps an awardedAt in the past', async () => {
  const { centre, mia } = await createFamilyScenario(server);

  const award = await grantAward(centre, mia.id, { awardedAt: '2026-12-01T17:00:00Z' });

  expect(award.awardedAt).toBe('2026-12-01T17:00:00.000Z');
});

it('dates an award from the future at the current time', async () => {
  const { centre, mia } = await createFamilyScenario(server);

  const award = await grantAward(centre, mia.id, { awardedAt: '2030-01-01T00:00:00Z' });

  expect(award.awardedAt).toBe(server.clock.now().toISOString());
});

it('keeps an award unseen for the holder when a relative opens it', async () => {
  const { centre, family, mia } = await createFamilyScenario(server);
  const relative = await addRelative(server, family, [mia.id]);
  const award = await grantAward(centre, mia.id);

  await relative.api.put(`/v1/awards/${award.id}/seen`).expect(204);

  expect(await listAwards(relative)).toMatchObject([{ seen: true }]);
  expect(await listAwards(family)).toMatchObject([{ seen: false }]);
});

it('lists an award from before the membership of a relative as seen', async () => {
  const { centre, family, mia } = await createFamilyScenario(server);
  await grantAward(centre, mia.id, { awardedAt: '2026-12-01T17:00:00Z' });
  const relative = await addRelative(server, family, [mia.id]);
  await grantAward(centre, mia.id, { kind: 'fun' });

  expect(await listAwards(relative)).toMatchObject([
    { kind: 'fun', seen: false },
    { kind: 'effort', seen: true },
  ]);
});

it("hides an unshared student's award from a relative", async () => {
  const { centre, family, mia, leo } = await createFamilyScenario(server);
  const relative = await addRelative(server, family, [mia.id]);

  const award = await grantAward(centre, leo.id);

  expect(await listAwards(relative)).toEqual([]);
  await relative.api.put(`/v1/awards/${award.id}/seen`).expect(404);
});

it('emits award:new to a relative only for a shared student', async () => {
  const { centre, family, mia, leo } = await createFamilyScenario(server);
  const relative = await addRelative(server, family, [mia.id]);
  const firstEvent = waitForEvent(await connectSocket(server, relative), 'award:new');

  await grantAward(centre, leo.id);
  const award = await grantAward(centre, mia.id);

  expect(await firstEvent).toEqual({ awardId: award.id, studentId: mia.id });
});

it('continues the staff list after the cursor', async () => {
  const { centre, mia, leo } = await createFamilyScenario(server);
  const awards = [await grantAward(centre, mia.id), await grantAward(centre, leo.id)];

  const firstPage = await centre.staff.get('/v1/staff/awards?limit=1').expect(200);
  const secondPage = await centre.staff
    .get(`/v1/staff/awards?cursor=${firstPage.body.nextCursor}`)
    .expect(200);

  const [firstId, secondId] = awards.map(({ id }) => id).sort();
  expect(firstPage.body.items).toMatchObject([{ id: firstId }]);
  expect(secondPage.body.items).toMatchObject([{ id: secondId }]);
});

it('lists each award once when pages cross from one family to the next', async () => {
  const { centre, mia, leo } = await createFamilyScenario(server);
  const kofi = await addStudent(await registerFamily(server, centre), { firstName: 'Kofi' });
  const awards = await Promise.all([mia, leo, kofi, kofi].map(({ id }) => grantAward(centre, id)));

  const listedIds: string[] = [];
  let cursor: string | undefined;
  do {
    const { body } = await centre.staff.get('/v1/staff/awards').query({ limit: 1, cursor });
    listedIds.push(body.items[0].id);
    cursor = body.nextCursor;
  } while (cursor);

  expect(listedIds.sort()).toEqual(awards.map(({ id }) => id).sort());
});

it("answers not_found when granting to another centre's student", async () => {
  const { mia } = await createFamilyScenario(server);
  const otherCentre = await createTestCentre(server);

  await otherCentre.staff
    .post(`/v1/staff/students/${mia.id}/awards`)
    .send(buildNewAward())
    .expect(404);
});
