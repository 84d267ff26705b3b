import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { submitHostedPage } from '../../dev/paymentGateway/submitHostedPage.js';
import { sendOverdueNotices } from '../../src/services/billing/sendOverdueNotices.js';
import { createBookingScenario } from '../fixtures/bookingScenario.js';
import { raiseInvoice } from '../fixtures/bookings.js';
import { createTestCentre } from '../fixtures/centres.js';
import { postRefresh } from '../fixtures/credentials.js';
import { registerFamily } from '../fixtures/families.js';
import { startGatewayServer } from '../support/startGatewayServer.js';

const { server } = await startGatewayServer();

// These faults are logged as errors, which is expected here.
server.context.logger.level = 'silent';

const WAIT_OPTIONS = { timeout: 30_000 };
const OTHER_CONNECTIONS =
  'pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()';

async function connectToTestDatabase(): Promise<pg.Client> {
  const client = new pg.Client(server.context.config.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

function waitForConnection(client: pg.Client, condition: string) {
  return vi.waitUntil(async () => {
    await client.query('select pg_stat_clear_snapshot()');
    return (await client.query(`select from ${OTHER_CONNECTIONS} and ${condition}`)).rowCount;
  }, WAIT_OPTIONS);
}

/** Returns once the socket adapter has reconnected. */
async function dropConnections(client: pg.Client): Promise<void> {
  await client.query(`select pg_terminate_backend(pid, 30000) from ${OTHER_CONNECTIONS}; rollback`);
  await waitForConnection(client, `state = 'idle' and query like 'LISTEN%'`);
}

describe('when SMTP is down', () => {
  it('an overdue notice is delivered once after it recovers', async () => {
    const { centre, family } = await createBookingScenario(server);
    await raiseInvoice(centre, family.accountId);
    await sendOverdueNotices(server.context);
    const sendEmail = vi
      .spyOn(server.context.mailer, 'sendEmail')
      .mockRejectedValue(new Error('Connection refused'));
    await server.runQueuedJobs();
    expect(sendEmail).toHaveBeenCalled();
    sendEmail.mockRestore();

    // The worker unlocks a failed job in the background, so the first run can still skip it.
    await vi.waitFor(async () => {
      await server.runQueuedJobs();
      expect(server.sentEmails.filter(({ subject }) => /overdue/.test(subject))).toHaveLength(1);
    }, WAIT_OPTIONS);
  });
});

describe('when the database connections are dropped', () => {
  it('the pool leaks no connection', async () => {
    const { pool } = server.context;

    await dropConnections(await connectToTestDatabase());

    // The socket adapter keeps one client.
    await expect.poll(() => pool.totalCount - pool.idleCount, WAIT_OPTIONS).toBe(1);
  });

  it('an interrupted token refresh answers 500 and can be repeated', async () => {
    const { tokens } = await registerFamily(server, await createTestCentre(server));
    const client = await connectToTestDatabase();
    await client.query('begin; lock table refresh_tokens');
    const interrupted = postRefresh(server, tokens).then(({ status }) => status);
    await waitForConnection(client, `wait_event_type = 'Lock'`);

    await dropConnections(client);

    expect(await interrupted).toBe(500);
    await postRefresh(server, tokens).expect(200);
  });

  it('the next request completes an interrupted settlement once', async () => {
    const { family, bookByCard, getPayment, listInvoices } = await createBookingScenario(server);
    const { payment } = await bookByCard();
    await submitHostedPage(payment.checkoutUrl);
    const client = await connectToTestDatabase();
    // The table lock stops the settlement after it has updated the payment and the enrolment.
    await client.query('begin; lock table invoices');
    const interrupted = family.api.get(`/v1/payments/${payment.id}`).then(({ status }) => status);
    await waitForConnection(client, `wait_event_type = 'Lock'`);

    await dropConnections(client);

    expect(await interrupted).toBe(500);
    expect(await getPayment(payment.id)).toMatchObject({
      status: 'succeeded',
      enrolment: { status: 'active' },
    });
    expect(await listInvoices()).toHaveLength(1);
  });
});
