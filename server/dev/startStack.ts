import { once } from 'node:events';
import getPort from 'get-port';
import { createApp } from '../src/app.js';
import { parseConfig } from '../src/config/config.js';
import { createDependencies } from '../src/createDependencies.js';
import { migrateDatabase } from '../src/models/migrateDatabase.js';
import { startMailbox } from './mailbox/startMailbox.js';
import { MovableClock } from './MovableClock.js';
import { startTestGateway } from './paymentGateway/startTestGateway.js';

const LATE_SETTLEMENT_DELAY_MS = 15_000;

interface StackOptions {
  databaseUrl: string;
  ports: { api: number; mailbox: number; smtp: number; gateway: number };
  /** The host name in emailed links and in the payment page's URL. */
  publicHost: string;
  /** The interface to listen on. The default is all of them. */
  bindHost?: string;
}

/** Migrates the database, then starts the API with its mailbox and gateway. Jobs do not run yet. */
export async function startStack({ databaseUrl, ports, publicHost, bindHost }: StackOptions) {
  const urls = {
    apiUrl: `http://${publicHost}:${ports.api}`,
    mailboxUrl: `http://${publicHost}:${ports.mailbox}`,
  };
  const gateway = await startTestGateway({
    port: ports.gateway,
    bindHost,
    publicHost,
    webhookUrl: `http://127.0.0.1:${ports.api}/v1/payment-gateway/events`,
    settlementDelayMs: LATE_SETTLEMENT_DELAY_MS,
  });
  const config = parseConfig({
    ...gateway.settings,
    PORT: String(ports.api),
    PUBLIC_URL: urls.apiUrl,
    DATABASE_URL: databaseUrl,
    ACCESS_TOKEN_SECRET: 'development-only-secret-0123456789abcdef',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    CORS_ORIGIN: '*',
    SMTP_URL: `smtp://127.0.0.1:${ports.smtp}`,
    MAIL_FROM: 'Lapwing <hello@lapwing.example>',
  });
  const clock = new MovableClock();
  const dependencies = { ...createDependencies(config), clock };
  await migrateDatabase(dependencies.pool);

  const mailbox = await startMailbox({ bindHost, pagePort: ports.mailbox, smtpPort: ports.smtp });
  const app = createApp(dependencies);
  await once(app.httpServer.listen({ port: ports.api, host: bindHost }), 'listening');

  async function close(): Promise<void> {
    mailbox.close();
    await gateway.close();
    await app.close();
    await dependencies.pool.end();
  }

  return { urls, context: app.context, clock, emails: mailbox.emails, close };
}

export async function startLoopbackStack(databaseUrl: string) {
  const ports = {
    api: await getPort(),
    mailbox: await getPort(),
    smtp: await getPort(),
    gateway: await getPort(),
  };
  return startStack({ databaseUrl, ports, publicHost: '127.0.0.1', bindHost: '127.0.0.1' });
}

export type Stack = Awaited<ReturnType<typeof startStack>>;
