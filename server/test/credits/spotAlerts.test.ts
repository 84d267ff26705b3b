import { drizzle } from 'drizzle-orm/node-postgres';
import { expect, it, vi } from 'vitest';
import { checkSpotAlerts } from '../../src/services/credits/spotAlerts.js';
import { createAbsenceScenario, enrolFamily } from '../fixtures/absenceScenario.js';
import { listEmails } from '../fixtures/notifications.js';
import { publishClass, republishRow } from '../fixtures/timetable.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** Mia's credit lasts until 11 March and has an alert. Zara fills the Thursday class. */
async function createAlertScenario() {
  const mia = await createAbsenceScenario(server);
  const credit = await mia.earnCredit(mia.session);
  const thursdayClass = await publishClass(mia.centre, mia.timetable, { weekday: 4, capacity: 1 });
  const zara = await enrolFamily(server, mia.centre, thursdayClass);
  const getAlertPath = ({ id }: { id: string } = credit) => `/v1/credits/${id}/spot-alert`;
  await mia.family.api.put(getAlertPath()).expect(204);
  const listAlertEmails = () => listEmails(server, mia.family, 'spot has opened');
  const freeSpot = (date = '2027-02-11') => zara.reportAbsence(thursdayClass.getSession(date));
  return { mia, credit, thursdayClass, zara, getAlertPath, listAlertEmails, freeSpot };
}

async function countJobStatements(pathwayIds: string[]): Promise<number> {
  const logQuery = vi.fn();
  const db = drizzle({ client: server.context.pool, casing: 'snake_case', logger: { logQuery } });
  await checkSpotAlerts({ ...server.context, db }, { pathwayIds });
  return logQuery.mock.calls.length;
}

it('runs as many statements for two alerts without a spot as for one', async () => {
  const scenarios = [await createAlertScenario(), await createAlertScenario()];
  const pathwayIds = scenarios.map(({ mia }) => mia.timetable.pathway.id);

  const singleAlertCount = await countJobStatements(pathwayIds.slice(0, 1));

  expect(singleAlertCount).toBeGreaterThan(1);
  expect(await countJobStatements(pathwayIds)).toBe(singleAlertCount);
});

it('keeps the alert of a credit that expires before the spot that triggers another', async () => {
  const { mia, freeSpot, getAlertPath } = await createAlertScenario();
  const earlierCredit = await mia.earnCredit(mia.timetable.getSession('2027-02-02'));
  await mia.family.api.put(getAlertPath(earlierCredit)).expect(204);

  await freeSpot('2027-03-11');
  await server.runQueuedJobs();

  const creditsWithAlert = (await mia.listCredits()).filter(({ hasSpotAlert }) => hasSpotAlert);
  expect(creditsWithAlert).toMatchObject([{ id: earlierCredit.id }]);
});

it('keeps the alert and sends nothing while no session has space', async () => {
  const { mia, listAlertEmails } = await createAlertScenario();

  await checkSpotAlerts(server.context);

  expect(await listAlertEmails()).toEqual([]);
  expect(await mia.listCredits()).toMatchObject([{ hasSpotAlert: true }]);
});

it('notifies when an absence frees a spot, without the periodic job', async () => {
  const { freeSpot, listAlertEmails } = await createAlertScenario();

  await freeSpot();

  expect(await listAlertEmails()).toMatchObject([
    { text: expect.stringContaining('Thursday 11 February at 16:00') },
  ]);
});

it('notifies when staff raise the capacity', async () => {
  const { mia, thursdayClass, listAlertEmails } = await createAlertScenario();
  await republishRow(mia.centre, 'classes', thursdayClass.classOffering, { capacity: 2 }).expect(
    200,
  );

  await checkSpotAlerts(server.context);

  expect(await listAlertEmails()).toHaveLength(1);
});

it('ignores a spot after the credit expires', async () => {
  const { freeSpot, listAlertEmails } = await createAlertScenario();

  await freeSpot('2027-03-18');

  expect(await listAlertEmails()).toEqual([]);
});

it('does not notify for a second spot', async () => {
  const { freeSpot, listAlertEmails } = await createAlertScenario();
  await freeSpot();
  await server.runQueuedJobs();

  await freeSpot('2027-02-04');

  expect(await listAlertEmails()).toHaveLength(1);
});

it('notifies again after the alert is turned back on', async () => {
  const { mia, freeSpot, getAlertPath, listAlertEmails } = await createAlertScenario();
  await freeSpot();
  await server.runQueuedJobs();
  server.clock.setTime('2027-01-05T09:00:00Z');
  await mia.family.api.put(getAlertPath()).expect(204);

  await checkSpotAlerts(server.context);

  expect(await listAlertEmails()).toHaveLength(2);
});

it('notifies once for two credits of one student', async () => {
  const { mia, freeSpot, getAlertPath, listAlertEmails } = await createAlertScenario();
  const otherCredit = await mia.earnCredit(mia.timetable.getSession('2027-02-02'));
  await mia.family.api.put(getAlertPath(otherCredit)).expect(204);

  await freeSpot();

  expect(await listAlertEmails()).toHaveLength(1);
});

it('notifies every family that has an alert', async () => {
  const { mia, freeSpot, getAlertPath, listAlertEmails } = await createAlertScenario();
  const kofi = await enrolFamily(server, mia.centre, mia.timetable);
  await kofi.family.api.put(getAlertPath(await kofi.earnCredit(mia.session))).expect(204);
  // Each earlier report queued a check, which could otherwise notify one family each.
  await server.runQueuedJobs();

  await freeSpot();

  expect(await listAlertEmails()).toHaveLength(1);
  expect(await listEmails(server, kofi.family, 'spot has opened')).toHaveLength(1);
});

it('sends nothing after the alert is turned off', async () => {
  const { mia, freeSpot, getAlertPath, listAlertEmails } = await createAlertScenario();
  await mia.family.api.delete(getAlertPath()).expect(204);

  await freeSpot();

  expect(await listAlertEmails()).toEqual([]);
});

it('sends nothing for a voided credit', async () => {
  const { mia, freeSpot, listAlertEmails } = await createAlertScenario();
  expect((await mia.requestWithdrawal(mia.session)).status).toBe(200);

  await freeSpot();

  expect(await listAlertEmails()).toEqual([]);
});

it('refuses an alert for an expired credit', async () => {
  const { mia, getAlertPath } = await createAlertScenario();
  server.clock.setTime('2027-03-12T00:00:00Z');

  expect((await mia.family.api.put(getAlertPath())).body.code).toBe('credit_expired');
});

it("answers not_found for another family's credit", async () => {
  const { zara, getAlertPath } = await createAlertScenario();

  expect((await zara.family.api.put(getAlertPath())).body.code).toBe('not_found');
});
