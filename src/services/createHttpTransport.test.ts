import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { FakeNetwork } from '../../test/fakes/FakeNetwork';
import { createConnectivityStore } from '../stores/connectivityStore';
import { createHttpTransport, REQUEST_TIMEOUT_MS } from './createHttpTransport';

const server = createServer();

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

/** Sends one request, which `handleRequest` answers. */
async function sendRequest(handleRequest: RequestListener) {
  const connectivityStore = createConnectivityStore(new FakeNetwork());
  const { port } = server.address() as AddressInfo;
  const transport = createHttpTransport(`http://127.0.0.1:${port}`, connectivityStore);
  server.once('request', handleRequest);

  const error = await transport('GET /v1/connection', {}).catch((reason: unknown) => reason);
  return { error, isServerReachable: connectivityStore.getState().isServerReachable };
}

it('marks the server as unreachable when a request times out', async () => {
  const result = await sendRequest(() => jest.advanceTimersByTime(REQUEST_TIMEOUT_MS));

  expect(result).toMatchObject({ error: { code: 'unreachable' }, isServerReachable: false });
});

it('marks the server as unreachable when a proxy answers without an API error', async () => {
  const result = await sendRequest((_request, response) => response.writeHead(502).end('<html>'));

  expect(result).toMatchObject({ error: { code: 'unreachable' }, isServerReachable: false });
});

it('keeps the server marked as reachable when it answers with an API error', async () => {
  const body = JSON.stringify({ code: 'internal_error' });

  const result = await sendRequest((_request, response) => response.writeHead(500).end(body));

  expect(result).toMatchObject({ error: { code: 'internal_error' }, isServerReachable: true });
});
