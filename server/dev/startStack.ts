import { once } from 'node:events';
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

  const emails = await startMailbox({ bindHost, pagePort: ports.mailbox, smtpPort: ports.smtp });
  const { context, httpServer } = createApp(dependencies);
  await once(httpServer.listen({ port: ports.api, host: bindHost }), 'listening');

  return { urls, context, clock, emails };
}

export type Stack = Awaited<ReturnType<typeof startStack>>;
