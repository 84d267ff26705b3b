import type { ErrorCode } from './errorCodes.js';

interface FieldError {
  path: string;
  message: string;
}

/** An expected refusal. `message` is for developers; the app shows its own sentence for `code`. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fieldErrors?: FieldError[],
  ) {
    super(message);
  }
}

/** Also thrown for another account's or centre's row, so that its existence is not revealed. */
export function createNotFoundError(resourceName: string, id: string): AppError {
  return new AppError('not_found', `${resourceName} ${id} does not exist`);
}
