import express, { Router } from 'express';
import type { Context } from '../services/context.js';
import { routesByTag } from './routeList.js';

const MAX_JSON_BODY_SIZE = '100kb';

function toExpressPath(openApiPath: string): string {
  return openApiPath.replace(/\{(\w+)\}/g, ':$1');
}

export function createApiRouter(context: Context): Router {
  const router = Router();
  const parseJsonBody = express.json({ limit: MAX_JSON_BODY_SIZE });
  for (const route of Object.values(routesByTag).flat()) {
    router[route.method](
      toExpressPath(route.path),
      route.body && !route.upload ? parseJsonBody : [],
      (request: express.Request, response: express.Response) =>
        route.handleRequest(context, request, response),
    );
  }
  return router;
}
