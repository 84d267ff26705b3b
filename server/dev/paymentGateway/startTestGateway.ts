import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { createGatewayApi, type GatewayFault } from './createGatewayApi.js';
import { createHostedPage } from './createHostedPage.js';
import { GatewayLedger } from './GatewayLedger.js';

const API_KEY = 'test-gateway-key-0123456789';

interface TestGatewayOptions {
  /** The default is any free port. */
  port?: number;
  /** The interface to listen on. The default is all of them. */
  bindHost?: string;
  /** The host name in the hosted page's URL, which a phone must be able to reach. */
  publicHost?: string;
  /** The API's `/v1/payment-gateway/events`. Without it, no events are sent. */
  webhookUrl?: string;
  /** When a card that settles late succeeds. Without it, only `ledger.settleCheckout` settles one. */
  settlementDelayMs?: number;
}

export async function startTestGateway(options: TestGatewayOptions = {}) {
  const { port = 0, bindHost, publicHost = '127.0.0.1', webhookUrl } = options;
  const ledger = new GatewayLedger(options.settlementDelayMs);
  let fault: GatewayFault | null = null;

  const app = express();
  const httpServer = createServer(app);
  await once(httpServer.listen({ port, host: bindHost }), 'listening');
  const boundPort = (httpServer.address() as AddressInfo).port;

  const getCheckoutUrl = (id: string) => `http://${publicHost}:${boundPort}/checkout/${id}`;
  app.use('/checkout', createHostedPage(ledger));
  app.use(
    '/api',
    createGatewayApi({ ledger, apiKey: API_KEY, getCheckoutUrl, getFault: () => fault }),
  );

  if (webhookUrl) {
    ledger.on('change', ({ type, id }) => {
      fetch(webhookUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ type, id }),
      }).catch(() => console.warn(`Test gateway could not deliver the event of ${type} ${id}`));
    });
  }

  return {
    /** The server's settings for this gateway. */
    settings: {
      PAYMENT_GATEWAY_URL: `http://127.0.0.1:${boundPort}/api`,
      PAYMENT_GATEWAY_KEY: API_KEY,
    },
    ledger,
    setFault(nextFault: GatewayFault | null): void {
      fault = nextFault;
    },
    async close(): Promise<void> {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
