import { createApp } from './app.js';
import { parseConfig } from './config/config.js';
import { createDependencies } from './createDependencies.js';
import { startWorker } from './jobs/worker.js';

const config = parseConfig(process.env);
const { context, httpServer } = createApp(createDependencies(config));

await startWorker(context);
httpServer.listen(config.PORT, () => context.logger.info({ port: config.PORT }, 'Listening'));
