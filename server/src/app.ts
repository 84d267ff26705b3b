import { createServer, type Server as HttpServer } from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { Server as SocketServer } from 'socket.io';
import { createJsonErrorHandler } from './middleware/handleError.js';
import { logRequests } from './middleware/logRequests.js';
import { AppError } from './models/AppError.js';
import { createDatabase } from './models/database.js';
import { acceptConnections } from './realtime/acceptConnections.js';
import { createRealtime } from './realtime/createRealtime.js';
import { createApiRouter } from './routes/createApiRouter.js';
import { createApiReferenceRouter } from './routes/operations/apiReference.js';
import { createAppLinkRouter } from './routes/operations/appLinks.js';
import { createHealthRouter } from './routes/operations/health.js';
import { createMetricsRouter } from './routes/operations/metrics.js';
import { createPageRouter } from './routes/pages/createPageRouter.js';
import type { Context, Dependencies } from './services/context.js';

export interface App {
  context: Context;
  httpServer: HttpServer;
  /** Closes sockets and the HTTP server. The pool belongs to the caller. */
  close(): Promise<void>;
}

function createExpressApp(context: Context, io: SocketServer): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  // Before the logger, so that probes stay out of the log.
  app.use(createHealthRouter(context));
  app.use(logRequests(context.logger));
  app.use(createMetricsRouter(context, io));
  // Pages load only same-origin URLs, and upgrading those breaks them when PUBLIC_URL is http.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  if (context.config.CORS_ORIGIN) {
    app.use(cors({ origin: context.config.CORS_ORIGIN }));
  }
  app.use(createApiRouter(context));
  app.use(createAppLinkRouter(context.config));
  app.use(createApiReferenceRouter());
  app.use(createPageRouter(context));
  app.use((request) => {
    throw new AppError('not_found', `No route matches ${request.method} ${request.path}`);
  });
  app.use(createJsonErrorHandler(context.logger));
  return app;
}

export function createApp(dependencies: Dependencies): App {
  const { pool, logger } = dependencies;
  const io = new SocketServer({
    transports: ['websocket'],
    serveClient: false,
    adapter: createAdapter(pool, {
      errorHandler: (error: Error) => logger.warn({ err: error }, 'Socket adapter failed'),
    }),
  });
  const context = { ...dependencies, db: createDatabase(pool), realtime: createRealtime(io) };
  const httpServer = createServer(createExpressApp(context, io));
  acceptConnections(io, context);
  io.attach(httpServer);
  return { context, httpServer, close: () => io.close() };
}
