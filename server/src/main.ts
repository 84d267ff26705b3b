import { once } from 'node:events';
import type { Runner } from 'graphile-worker';
import { type App, createApp } from './app.js';
import { parseProductionConfig } from './config/config.js';
import { exitOnStartupError, StartupError } from './config/StartupError.js';
import { createDependencies } from './createDependencies.js';
import { startWorker } from './jobs/worker.js';
import { assertDatabaseMigrated, assertDatabaseReachable } from './models/migrateDatabase.js';

/** Above the 60 seconds for which proxies commonly reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Below the 30 seconds after which supervisors commonly send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CONNECTION_POLL_MS = 100;

function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

/** Lets running requests and jobs finish. */
async function stopServer(app: App, worker: Runner): Promise<void> {
  const { logger, pool } = app.context;
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  // A keep-alive connection stays open after its last response, which would block `close`.
  setInterval(() => app.httpServer.closeIdleConnections(), IDLE_CONNECTION_POLL_MS).unref();

  await Promise.all([app.close(), worker.stop()]);
  await pool.end();
}

async function runServer(): Promise<void> {
  const dependencies = createDependencies(parseProductionConfig(process.env));
  const { config, logger, pool } = dependencies;
  await assertDatabaseReachable(pool);
  await assertDatabaseMigrated(pool);

  const stopSignal = waitForStopSignal();
  const app = createApp(dependencies);
  app.httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(app.httpServer.listen(config.PORT, config.HOST), 'listening').catch((error: Error) => {
    throw new StartupError(`Cannot listen on HOST and PORT: ${error.message}`);
  });
  const worker = await startWorker(app.context);
  logger.info({ port: config.PORT }, 'Listening');

  logger.info({ signal: await stopSignal }, 'Shutting down');
  await stopServer(app, worker);
}

await runServer().catch(exitOnStartupError);
