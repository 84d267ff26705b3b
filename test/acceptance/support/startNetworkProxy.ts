import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** A TCP proxy in front of the test server. While it is blocked, nothing gets through. */
export async function startNetworkProxy(apiUrl: string) {
  const { hostname, port } = new URL(apiUrl);
  const clientSockets = new Set<Socket>();
  let isBlocked = false;

  const proxy = createServer((clientSocket) => {
    if (isBlocked) {
      clientSocket.destroy();
      return;
    }
    const serverSocket = connect(Number(port), hostname);
    const closeConnection = () => {
      clientSockets.delete(clientSocket);
      clientSocket.destroy();
      serverSocket.destroy();
    };
    clientSockets.add(clientSocket);
    clientSocket.on('error', closeConnection).on('close', closeConnection);
    serverSocket.on('error', closeConnection);
    clientSocket.pipe(serverSocket).pipe(clientSocket);
  });
  proxy.unref();
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function setBlocked(shouldBlock: boolean): void {
    isBlocked = shouldBlock;
    clientSockets.forEach((clientSocket) => clientSocket.destroy());
  }

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    setBlocked,
    close() {
      setBlocked(true);
      proxy.close();
    },
  };
}

export type NetworkProxy = Awaited<ReturnType<typeof startNetworkProxy>>;
