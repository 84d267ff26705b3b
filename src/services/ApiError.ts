import type { Schema } from './apiTypes';

/**
 * `unreachable` covers a timeout and any reply that did not come from the API. `session_changed`
 * replaces a reply that arrived after a sign-out or a switch of membership.
 */
export type ApiErrorCode = Schema<'ErrorCode'> | 'unreachable' | 'session_changed';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly status?: number,
  ) {
    super(`API request failed with code ${code}`);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** The server's data differs from what the screen showed, so the screen should reload. */
export function isConflict(error: unknown): boolean {
  return error instanceof ApiError && error.status === 409;
}
