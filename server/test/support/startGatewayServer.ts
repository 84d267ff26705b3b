import { afterAll, beforeEach } from 'vitest';
import { startTestGateway } from '../../dev/paymentGateway/startTestGateway.js';
import { reconcilePayments } from '../../src/services/payments/reconcilePayments.js';
import { startTestServer } from './testServer.js';

/** A test server that takes card payments. The gateway sends no events, so tests set the order. */
export async function startGatewayServer() {
  const gateway = await startTestGateway({ bindHost: '127.0.0.1' });
  const server = await startTestServer(gateway.settings);

  beforeEach(() => {
    gateway.setFault(null);
    gateway.ledger.refundStatus = 'succeeded';
  });
  afterAll(() => gateway.close());

  async function runReconciliation(): Promise<void> {
    await reconcilePayments(server.context);
    await server.runQueuedJobs();
  }

  return { server, gateway, runReconciliation };
}
