import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { afterAll, beforeEach } from 'vitest';
import type { PushRelayRequest } from '../../src/integrations/pushRelay.js';

/** A relay for one test file. It records each request and answers with `response`. */
export async function startPushRelay() {
  const relay = {
    requests: [] as (PushRelayRequest & { authorization?: string })[],
    response: { status: 200, body: {} },
  };
  const httpServer = express()
    .post('/', express.json(), (request, response) => {
      relay.requests.push({ ...request.body, authorization: request.get('Authorization') });
      response.status(relay.response.status).json(relay.response.body);
    })
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  beforeEach(() => {
    relay.requests = [];
    relay.response = { status: 200, body: {} };
  });
  afterAll(() => void httpServer.close());
  return Object.assign(relay, {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
  });
}
