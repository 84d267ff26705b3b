import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

const REQUEST_ID_HEADER = 'X-Request-Id';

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
  return pinoHttp<Request, Response>({
    logger,
    genReqId: assignRequestId,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    // pino-http binds the request to a logger even in quiet mode, which would serialize all of it.
    serializers: { req: () => undefined },
    customSuccessObject: (request, response, { responseTime }: { responseTime: number }) => ({
      ...describeRequest(request, response),
      responseTime,
    }),
    customErrorObject: describeRequest,
  });
}
