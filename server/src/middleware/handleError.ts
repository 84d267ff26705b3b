import type { ErrorRequestHandler } from 'express';
import { AppError } from '../models/AppError.js';
import { STATUS_BY_ERROR_CODE } from '../models/errorCodes.js';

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

export const handleError: ErrorRequestHandler = (error, request, response, next) => {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { code, message, fieldErrors } = toAppError(error);
  if (code === 'internal_error') {
    request.log.error({ err: error }, 'Request failed');
  }
  response.status(STATUS_BY_ERROR_CODE[code]).json({ code, message, fieldErrors });
};
