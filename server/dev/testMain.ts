// The stack behind the app's acceptance tests, browser tests and screenshots. It runs on free
// ports and a temporary database, reports its URLs over IPC, and ends when that channel closes.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import express from 'express';
import getPort from 'get-port';
import { startWorker } from '../src/jobs/worker.js';
import { newCentreSchema } from '../src/models/schemas/centres.js';
import { createCentre } from '../src/services/centres/createCentre.js';
import { issueStaffKey } from '../src/services/centres/issueStaffKey.js';
import type { Context } from '../src/services/context.js';
import { createPostgresDatabase, dropPostgresDatabase, getDatabaseUrl } from './databases.js';
import { exitWithAdvice } from './exitWithAdvice.js';
import { seedDatabaseOnce } from './seed/seedDatabaseOnce.js';
import { startLoopbackStack } from './startStack.js';

const HOST = '127.0.0.1';

/** Creating a centre is an operator's task, so the API has no route for it. */
async function startOperatorServer(context: Context): Promise<string> {
  const app = express();
  app.post('/centres', express.json(), async (request, response) => {
    const centre = await createCentre(context, newCentreSchema.parse(request.body));
    const { key } = await issueStaffKey(context, centre.id, 'Test');
    response.json({ centre, staffKey: key });
  });
  const port = await getPort();
  await once(app.listen(port, HOST), 'listening');
  return `http://${HOST}:${port}`;
}

async function startTestStack(databaseName: string, seedTime: string | undefined) {
  const stack = await startLoopbackStack(getDatabaseUrl(databaseName));
  if (seedTime) {
    stack.clock.freezeAt(new Date(seedTime));
    await seedDatabaseOnce(stack);
  }
  await startWorker(stack.context);
  const urls = { ...stack.urls, operatorUrl: await startOperatorServer(stack.context) };
  return { urls, logger: stack.context.logger };
}

const { values } = parseArgs({ options: { 'seed-at': { type: 'string' } } });
const databaseName = `lapwing_stack_${randomUUID()}`;
const stopRequest = Promise.race(
  ['disconnect', 'SIGINT', 'SIGTERM'].map((eventName) => once(process, eventName)),
);

await createPostgresDatabase(databaseName).catch(exitWithAdvice);
try {
  const { urls, logger } = await startTestStack(databaseName, values['seed-at']);
  if (process.connected) {
    process.send?.(urls);
  }
  await stopRequest;
  // Dropping the database breaks the open connections, which is expected here.
  logger.level = 'silent';
} finally {
  await dropPostgresDatabase(databaseName);
}
process.exit();
