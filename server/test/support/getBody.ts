import type { Test } from 'supertest';

/** Sends `request` and returns its body. It rejects unless the status is 200. */
export async function getBody(request: Test) {
  return (await request.expect(200)).body;
}
