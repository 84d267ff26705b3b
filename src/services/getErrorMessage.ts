import { i18n } from '../locales/i18n';
import { ApiError } from './ApiError';

/** The sentence that a member reads for `error`. */
export function getErrorMessage(error: unknown): string {
  // A newer server can send a code that this build has no sentence for.
  const isKnownError = error instanceof ApiError && i18n.exists(error.code, { ns: 'errors' });
  return i18n.t(isKnownError ? error.code : 'internal_error', { ns: 'errors' });
}
