import { forkServer } from '../../dev/scripts/forkServer';

export interface StackUrls {
  apiUrl: string;
  mailboxUrl: string;
  /** Creates centres, which the API has no route for. */
  operatorUrl: string;
}

/**
 * Starts the real server on free ports and a temporary database. With `seedTime`, the database is
 * seeded and the server's clock stays at that instant.
 */
export async function startTestStack(seedTime?: Date) {
  const args = seedTime ? ['--seed-at', seedTime.toISOString()] : [];
  const { message: urls, stop } = await forkServer<StackUrls>('dev/testMain.ts', args);
  if (!urls) {
    throw new Error('server/dev/testMain.ts exited before it was ready; its output is above');
  }
  return { urls, stop };
}
