import { startWorker } from '../src/jobs/worker.js';
import { createDevDatabaseIfMissing, DEV_DATABASE_URL } from './databases.js';
import { exitWithAdvice } from './exitWithAdvice.js';
import { getNetworkHost } from './getNetworkHost.js';
import { seedDatabaseOnce } from './seed/seedDatabaseOnce.js';
import { formatTestLogins } from './seed/testLogins.js';
import { startStack } from './startStack.js';

// Under `npm run dev` this process ends with its parent.
process.on('disconnect', () => process.exit());

const port = Number(process.env.PORT ?? 4000);

await createDevDatabaseIfMissing().catch(exitWithAdvice);
const stack = await startStack({
  databaseUrl: DEV_DATABASE_URL,
  ports: { api: port, mailbox: port + 1, smtp: port + 2, gateway: port + 3 },
  publicHost: getNetworkHost(),
}).catch(exitWithAdvice);
await seedDatabaseOnce(stack);
stack.clock.unfreeze();
await startWorker(stack.context);

console.log(`
API      ${stack.urls.apiUrl}
Mailbox  ${stack.urls.mailboxUrl}

${formatTestLogins()}
`);
process.send?.('ready');
