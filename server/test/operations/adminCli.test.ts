import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { issueStaffKey } from '../../src/services/centres/issueStaffKey.js';
import { createTestCentre } from '../fixtures/centres.js';
import { createCentreWithTimetable, createImportCentre } from '../fixtures/imports.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const outputDirectory = await mkdtemp(join(tmpdir(), 'lapwing-admin-'));
afterAll(() => rm(outputDirectory, { recursive: true }));

const CENTRE_ARGUMENTS = [
  '--name',
  'Hilltop',
  '--town',
  'Leeds',
  '--phone',
  '01632 960001',
  '--email',
  'hello@example.com',
  '--timezone',
  'Europe/London',
  '--currency',
  'GBP',
];

/** The child process has no setting besides `DATABASE_URL` and `settings`. */
function runAdmin(commandArguments: string[], settings: Record<string, string> = {}) {
  const env = { DATABASE_URL: server.context.config.DATABASE_URL, ...settings };
  return new Promise<{ exitCode: number | null; stdout: string; stderr: string }>((resolve) => {
    const child = execFile(
      process.execPath,
      ['--import', 'tsx', 'src/cli/admin.ts', ...commandArguments],
      { env },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
  });
}

function getCentreWithKey(key: string) {
  return server.api.get('/v1/staff/centre').auth(key, { type: 'bearer' });
}

describe('admin CLI', () => {
  it('lists a centre that it created', async () => {
    await runAdmin(['create-centre', '--code', 'hilltop', ...CENTRE_ARGUMENTS]);

    expect((await runAdmin(['list-centres'])).stdout).toMatch(/HILLTOP.*Hilltop.*Leeds/);
  });

  it('refuses a centre code that is taken', async () => {
    const { code, name } = await createTestCentre(server);

    expect(await runAdmin(['create-centre', '--code', code, ...CENTRE_ARGUMENTS])).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(name),
    });
  });

  it('prints only a working key on standard output', async () => {
    const { code } = await createTestCentre(server);

    const { stdout } = await runAdmin(['issue-key', '--centre', code, '--label', 'Reception']);

    expect((await getCentreWithKey(stdout.trim())).body).toMatchObject({ code });
  });

  it('makes the API refuse a key that it revoked', async () => {
    const centre = await createTestCentre(server);
    const { id, key } = await issueStaffKey(server.context, centre.id, 'Reception');

    await runAdmin(['revoke-key', '--centre', centre.code, '--id', id]);

    expect((await getCentreWithKey(key)).status).toBe(401);
  });

  it('writes the poster as one A4 page', async () => {
    const { code } = await createTestCentre(server);
    const outputPath = join(outputDirectory, 'poster.pdf');

    await runAdmin(['write-poster', '--centre', code, '--output', outputPath], {
      PUBLIC_URL: 'https://lapwing.test',
    });

    expect((await readFile(outputPath, 'latin1')).match(/\/MediaBox \[.*\]/g)).toEqual([
      '/MediaBox [0 0 595.28 841.89]',
    ]);
  });

  it('names PUBLIC_URL when --invite lacks it', async () => {
    const result = await runAdmin([
      'import',
      'members',
      'samples/members.csv',
      '--centre',
      'ANY',
      '--invite',
    ]);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('PUBLIC_URL') });
  });

  it('reports nothing to change when an import is repeated', async () => {
    const { code } = await createCentreWithTimetable(server);

    const result = await runAdmin([
      'import',
      'timetable',
      'samples/timetable.csv',
      '--centre',
      code,
    ]);

    expect(result).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('Nothing to change'),
    });
  });

  it('prints row, column and cause, and exits with 1, when an import fails', async () => {
    const { code } = await createImportCentre(server);

    const result = await runAdmin(['import', 'members', 'samples/members.csv', '--centre', code]);

    expect(result).toMatchObject({
      exitCode: 1,
      stdout: expect.stringContaining('Row 2, column "Classes": No class has the code "SW2-TUE"'),
    });
  });

  it('refuses a file above the size limit', async () => {
    const inputPath = join(outputDirectory, 'large.csv');
    await writeFile(inputPath, Buffer.alloc(10_000_001));

    expect(await runAdmin(['import', 'members', inputPath, '--centre', 'ANY'])).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('The limit is 10 MB'),
    });
  });
});
