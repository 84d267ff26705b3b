import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';

export const REQUEST_ID_HEADER = 'X-Request-Id';

/** Keeps a proxy's id, so that its log and this one can be joined. */
function assignRequestId(request: Request, response: Response): string {
  const requestId = request.get(REQUEST_ID_HEADER)?.match(/^[\w-]{8,64}$/)?.[0] ?? randomUUID();
  response.set(REQUEST_ID_HEADER, requestId);
  return requestId;
}

export function describeRequest(request: Request, response: Response) {
  return {
    method: request.method,
    route: (request.route as { path: string } | undefined)?.path,
    status: response.statusCode,
  };
}

/** Logs the route pattern, never the URL or headers: those can hold tokens and search text. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    const reqId = assignRequestId(request, response);
    response.once('close', () => {
      const responseTime = Math.round(performance.now() - startTime);
      logger.info(
        { reqId, ...describeRequest(request, response), responseTime },
        response.writableFinished ? 'request completed' : 'request aborted',
      );
    });
    next();
  };
}
