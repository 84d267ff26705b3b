import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { AppError } from '../models/AppError.js';
import { STATUS_BY_ERROR_CODE } from '../models/errorCodes.js';
import { REQUEST_ID_HEADER } from './logRequests.js';

/** Express and its body parsers mark errors in the request with a 4xx `status`. */
function isRequestError(error: unknown): error is Error & { status: number } {
  return (
    error instanceof Error &&
    'status' in error &&
    typeof error.status === 'number' &&
    error.status < 500
  );
}

function toAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  if (isRequestError(error)) {
    return new AppError(
      error.status === 413 ? 'payload_too_large' : 'invalid_input',
      error.message,
    );
  }
  return new AppError('internal_error', 'The server failed to handle the request');
}

export function createErrorHandler(
  logger: Logger,
  sendError: (response: Response, error: AppError, status: number) => void,
): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const appError = toAppError(error);
    if (appError.code === 'internal_error') {
      logger.error({ reqId: response.get(REQUEST_ID_HEADER), err: error }, 'Request failed');
    }
    sendError(response, appError, STATUS_BY_ERROR_CODE[appError.code]);
  };
}

export function createJsonErrorHandler(logger: Logger): ErrorRequestHandler {
  return createErrorHandler(logger, (response, { code, message, fieldErrors }, status) =>
    response.status(status).json({ code, message, fieldErrors }),
  );
}
