import { createHash } from 'node:crypto';

/** The result is stored, and depends on the order of object keys. */
export function hashJson(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('base64url');
}
