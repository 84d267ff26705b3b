import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import supertest from 'supertest';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { MEMBERSHIP_HEADER } from '../../src/middleware/authenticateRequest.js';
import { listBookableClasses } from '../fixtures/bookings.js';
import { TEST_PASSWORD } from '../fixtures/families.js';
import { createDeployment, runScript } from '../support/createDeployment.js';

const BUILD_TIMEOUT_MS = 300_000;
const EMAIL_TIMEOUT_MS = 30_000;

beforeAll(async () => void (await runScript('build')), BUILD_TIMEOUT_MS);

describe('the compiled server', { timeout: 180_000 }, () => {
  it('takes a centre from an empty database to a booking', async () => {
    const { url, api, emails, migrateDatabase, runAdmin, startServer } = await createDeployment();
    await migrateDatabase();
    await startServer();

    await runAdmin(
      'create-centre --code RIVER --name Riverside --town Norwich --phone 01632960123 ' +
        '--email reception@example.com --timezone Europe/London --currency GBP',
    );
    await runAdmin('import timetable samples/timetable.csv --centre RIVER');
    await runAdmin('import members samples/members.csv --centre RIVER --invite');

    const link = await vi.waitUntil(
      () => emails.find(({ to }) => to === 'hannah.whitfield@example.com')?.links[0],
      EMAIL_TIMEOUT_MS,
    );
    const token = new URL(link).searchParams.get('token');
    const details = { firstName: 'Hannah', lastName: 'Whitfield', phone: '07700 900101' };
    const { body: accepted } = await api
      .post('/v1/invitations/accept')
      .send({ token, password: TEST_PASSWORD, details })
      .expect(200);
    const holder = supertest
      .agent(url)
      .auth(accepted.tokens.accessToken, { type: 'bearer' })
      .set(MEMBERSHIP_HEADER, accepted.membershipId);

    // Theo's level has a class with no term, which has sessions ahead on any date.
    const { body: students } = await holder.get('/v1/students').expect(200);
    const { body: programs } = await holder.get('/v1/programs').expect(200);
    const studentId = students.find(
      (student: { firstName: string }) => student.firstName === 'Theo',
    ).id;
    const programId = programs.find(
      (program: { name: string }) => program.name === 'Swim School',
    ).id;
    const { singleOptions } = await listBookableClasses({ api: holder }, studentId, programId);
    // The first option could start while the test runs.
    const { classId, sessionId, amount } = singleOptions[1] ?? {};
    await holder
      .post('/v1/bookings')
      .send({ studentId, classId, sessionId, expectedAmount: amount, idempotencyKey: randomUUID() })
      .expect(200);

    const { body: schedule } = await holder.get('/v1/schedule').expect(200);
    expect(schedule).toContainEqual(expect.objectContaining({ sessionId, state: 'booked' }));
  });

  it('names the missing settings, with no stack trace', async () => {
    await expect(runScript('start', { PORT: '0' })).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^Invalid settings:\n( {2}[A-Z_]+: Is required\n){5}$/),
    });
  });

  it('refuses to start on a database with pending migrations', async () => {
    const { settings } = await createDeployment();

    await expect(runScript('start', settings)).rejects.toMatchObject({
      code: 1,
      stderr: 'The database has pending migrations. Run `npm run db:migrate`.\n',
    });
  });

  it('starts after three concurrent migrations', async () => {
    const { api, migrateDatabase, startServer } = await createDeployment();

    await Promise.all([migrateDatabase(), migrateDatabase(), migrateDatabase()]);

    await startServer();
    await api.get('/ready').expect(200);
  });

  it('finishes a running request on SIGTERM, then exits with 0', async () => {
    const { url, migrateDatabase, startServer } = await createDeployment();
    await migrateDatabase();
    const { child, exitCode, waitForLog } = await startServer();
    const request = createRequest(`${url}/v1/auth/forgot-password`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    });
    await once(request, 'continue');

    child.kill('SIGTERM');
    await waitForLog('Shutting down');
    const [response] = await once(request.end('{"email":"sam@example.com"}'), 'response');

    expect(response.resume().statusCode).toBe(204);
    expect(await exitCode).toBe(0);
  });
});
