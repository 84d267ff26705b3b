import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs the route pattern, never the URL or headers: those can hold tokens and search text. */
export function logRequests(logger: Logger): RequestHandler {
  const describeRequest = (request: Request, response: Response) => ({
    method: request.method,
    route: (request.route as { path: string } | undefined)?.path,
    status: response.statusCode,
  });
  return pinoHttp<Request, Response>({
    logger,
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
