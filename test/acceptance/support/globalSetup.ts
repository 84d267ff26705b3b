import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { startTestStack } from '../../stack/startTestStack';

declare global {
  var stopTestStack: () => Promise<void>;
}

/**
 * Serves the test stack's URLs to Jest's workers, and starts the stack on the first request.
 * A run without acceptance tests therefore needs no server and no database.
 */
export default async function serveStackUrls(): Promise<void> {
  let stack: ReturnType<typeof startTestStack> | undefined;

  const launcher = createServer((_request, response) => {
    stack ??= startTestStack();
    stack.then(
      ({ urls }) => response.end(JSON.stringify(urls)),
      (error: Error) => response.writeHead(500).end(error.message),
    );
  });
  await once(launcher.listen(0, '127.0.0.1'), 'listening');

  process.env.STACK_LAUNCHER_URL = `http://127.0.0.1:${(launcher.address() as AddressInfo).port}`;
  globalThis.stopTestStack = async () => {
    launcher.close();
    const startedStack = await stack?.catch(() => undefined);
    await startedStack?.stop();
  };
}
