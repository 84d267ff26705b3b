import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { afterAll, beforeEach, inject } from 'vitest';
import {
  createPostgresDatabase,
  dropPostgresDatabase,
  getDatabaseUrl,
} from '../../dev/databases.js';
import { createApp } from '../../src/app.js';
import { parseConfig } from '../../src/config/config.js';
import { createDependencies } from '../../src/createDependencies.js';
import type { RenderedEmail } from '../../src/integrations/mailer.js';
import { createWorkerOptions } from '../../src/jobs/worker.js';
import { DEFAULT_TIME, FakeClock } from './FakeClock.js';

const TEST_SETTINGS = {
  PUBLIC_URL: 'https://lapwing.test',
  ACCESS_TOKEN_SECRET: 'test-only-secret-0123456789abcdefghij',
  LOG_LEVEL: 'error',
  SMTP_URL: 'smtp://mail.test',
  MAIL_FROM: 'Lapwing <hello@lapwing.test>',
};

/**
 * Starts the app on a database of its own, for one test file. Tests stay independent by creating
 * their own centre, and the clock is reset before each.
 */
export async function startTestServer(settings: Record<string, string> = {}) {
  const databaseName = `lapwing_test_${randomUUID()}`;
  await createPostgresDatabase(databaseName, inject('templateDatabaseName'));

  const config = parseConfig({
    ...TEST_SETTINGS,
    DATABASE_URL: getDatabaseUrl(databaseName),
    ...settings,
  });
  const clock = new FakeClock();
  const sentEmails: RenderedEmail[] = [];
  const mailer = { sendEmail: async (email: RenderedEmail) => void sentEmails.push(email) };
  const app = createApp({ ...createDependencies(config), clock, mailer });

  await once(app.httpServer.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(app.httpServer.address() as AddressInfo).port}`;

  beforeEach(() => clock.setTime(DEFAULT_TIME));
  afterAll(async () => {
    await app.close();
    await app.context.pool.end();
    await dropPostgresDatabase(databaseName);
  });

  /** Runs every queued job, including those that are delayed. */
  async function runQueuedJobs(): Promise<void> {
    await app.context.pool.query(
      'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())',
    );
    await runOnce(createWorkerOptions(app.context));
  }

  return { url, api: supertest(url), context: app.context, clock, sentEmails, runQueuedJobs };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
