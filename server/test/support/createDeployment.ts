import { execFile, spawn } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import getPort from 'get-port';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import {
  createPostgresDatabase,
  dropPostgresDatabase,
  getDatabaseUrl,
} from '../../dev/databases.js';
import { startMailbox } from '../../dev/mailbox/startMailbox.js';

const SERVER_DIRECTORY = new URL('../..', import.meta.url);

type Settings = Record<string, string>;

function createProcessOptions(settings: Settings) {
  const { PATH, HOME } = process.env;
  return { cwd: SERVER_DIRECTORY, env: { PATH, HOME, ...settings } };
}

/** Runs a package script with only `settings`. It rejects with the exit `code` and `stderr`. */
export function runScript(name: string, settings: Settings = {}, args: string[] = []) {
  const npmArgs = ['run', '--silent', name, '--', ...args];
  return promisify(execFile)('npm', npmArgs, createProcessOptions(settings));
}

async function startCompiledServer(settings: Settings) {
  const child = spawn(process.execPath, ['dist/main.js'], {
    ...createProcessOptions(settings),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code as number | null);
  const logLines = createInterface({ input: child.stdout });
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });

  function waitForLog(message: string): Promise<void> {
    return new Promise((resolve, reject) => {
      logLines.on('line', (line) => line.includes(`"msg":"${message}"`) && resolve());
      logLines.on('close', () =>
        reject(new Error(`The server exited before logging "${message}"`)),
      );
    });
  }

  await waitForLog('Listening');
  return { child, exitCode, waitForLog };
}

/** An empty database, a mailbox and the settings for both, for one test. It uses the real clock. */
export async function createDeployment() {
  const databaseName = `lapwing_test_${randomUUID()}`;
  await createPostgresDatabase(databaseName);
  onTestFinished(() => dropPostgresDatabase(databaseName));

  const smtpPort = await getPort();
  const mailbox = await startMailbox({ bindHost: '127.0.0.1', pagePort: 0, smtpPort });
  onTestFinished(mailbox.close);

  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const settings = {
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: url,
    DATABASE_URL: getDatabaseUrl(databaseName),
    ACCESS_TOKEN_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
    MAIL_FROM: 'Lapwing <hello@lapwing.test>',
  };

  return {
    url,
    settings,
    api: supertest(url),
    emails: mailbox.emails,
    migrateDatabase: () => runScript('db:migrate', { DATABASE_URL: settings.DATABASE_URL }),
    runAdmin: (command: string) => runScript('admin', settings, command.split(' ')),
    startServer: () => startCompiledServer(settings),
  };
}
