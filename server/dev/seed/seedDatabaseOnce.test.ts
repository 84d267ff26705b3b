import { randomUUID } from 'node:crypto';
import { expect, inject, it, onTestFinished, vi } from 'vitest';
import { MEMBERSHIP_HEADER } from '../../src/middleware/authenticateRequest.js';
import type { AuthResponse } from '../../src/models/schemas/auth.js';
import type { Credit } from '../../src/models/schemas/credits.js';
import { centres } from '../../src/models/tables/centres.js';
import { createCentre } from '../../src/services/centres/createCentre.js';
import { createApiClient } from '../createApiClient.js';
import { createPostgresDatabase, dropPostgresDatabase, getDatabaseUrl } from '../databases.js';
import { type Stack, startLoopbackStack } from '../startStack.js';
import { riverside } from './centres.js';
import { seedDatabaseOnce } from './seedDatabaseOnce.js';
import { TEST_PASSWORD } from './testLogins.js';

vi.setConfig({ testTimeout: 180_000 });

async function startEmptyStack(time: string): Promise<Stack> {
  const databaseName = `lapwing_test_${randomUUID()}`;
  await createPostgresDatabase(databaseName, inject('templateDatabaseName'));
  const stack = await startLoopbackStack(getDatabaseUrl(databaseName));
  stack.clock.freezeAt(new Date(time));
  onTestFinished(async () => {
    await stack.close();
    await dropPostgresDatabase(databaseName);
  });
  return stack;
}

async function listClarkeCreditStatuses({ urls }: Stack): Promise<string[]> {
  const { tokens, profile } = await createApiClient(urls.apiUrl).post<AuthResponse>(
    '/v1/auth/sign-in',
    { email: 'anna@example.com', password: TEST_PASSWORD },
  );
  const credits = await createApiClient(urls.apiUrl, () => ({
    Authorization: `Bearer ${tokens.accessToken}`,
    [MEMBERSHIP_HEADER]: String(profile.memberships[0]?.id),
  })).get<Credit[]>('/v1/credits');
  return credits.map(({ status }) => status).sort();
}

const EXPECTED_CREDIT_STATUSES = ['available', 'available', 'expired', 'used'];

it.each([
  ['just after midnight on a Monday when the clocks have changed', '2027-03-28T23:05:00Z'],
  ['during a seeded lesson on the last day of a year', '2027-12-31T17:10:00Z'],
])('makes the same history %s', async (_description, time) => {
  const stack = await startEmptyStack(time);

  await seedDatabaseOnce(stack);

  expect(await listClarkeCreditStatuses(stack)).toEqual(EXPECTED_CREDIT_STATUSES);
});

it('starts again after an interrupted seed', async () => {
  const stack = await startEmptyStack('2027-01-12T14:30:00Z');
  vi.spyOn(stack.clock, 'freezeAt').mockImplementationOnce(() => {
    throw new Error('Interrupted');
  });
  await expect(seedDatabaseOnce(stack)).rejects.toThrow('Interrupted');

  await seedDatabaseOnce(stack);

  expect(await listClarkeCreditStatuses(stack)).toEqual(EXPECTED_CREDIT_STATUSES);
});

it('adds nothing to a database that already has a centre', async () => {
  const stack = await startEmptyStack('2027-01-12T14:30:00Z');
  await createCentre(stack.context, { ...riverside, code: 'EXISTING' });

  await seedDatabaseOnce(stack);

  expect(await stack.context.db.$count(centres)).toBe(1);
});
