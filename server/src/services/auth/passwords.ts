import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they compose accented characters, so passwords are normalized first.

/** Uses the library's defaults: Argon2id with 19 MiB of memory and 2 passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}
