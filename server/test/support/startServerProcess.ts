import { fork } from 'node:child_process';
import { once } from 'node:events';
import supertest from 'supertest';
import { MEMBERSHIP_HEADER } from '../../src/middleware/authenticateRequest.js';
import type { MemberClient } from '../fixtures/families.js';
import type { TestServer } from './testServer.js';

/** Starts another server process on the database of `server`, with its clock at the default time. */
export async function startServerProcess(server: TestServer) {
  const child = fork(new URL('serverProcessMain.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(child, 'exit');
  child.send(server.context.config);
  const [url] = (await once(child, 'message')) as [string];

  return {
    url,
    api: supertest(url),
    /** The same member's client, for this process. */
    createClient: ({ accessToken, membershipId }: MemberClient) =>
      supertest
        .agent(url)
        .auth(accessToken, { type: 'bearer' })
        .set(MEMBERSHIP_HEADER, membershipId),
    async setTime(isoTime: string): Promise<void> {
      child.send(isoTime);
      await once(child, 'message');
    },
    async kill(): Promise<void> {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
