import { createHash, randomBytes } from 'node:crypto';

/** For refresh tokens, emailed links and staff keys. Only the hash is stored. */
export function generateSecretToken(): { token: string; tokenHash: string } {
  const token = randomBytes(32).toString('base64url');
  return { token, tokenHash: hashSecretToken(token) };
}

/** A fast hash is enough, because a token has 256 random bits. */
export function hashSecretToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
