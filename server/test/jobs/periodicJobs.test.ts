import { expect, it } from 'vitest';
import { periodicJobs } from '../../src/jobs/jobList.js';
import { createBookingScenario } from '../fixtures/bookingScenario.js';
import { raiseInvoice } from '../fixtures/bookings.js';
import { requestResetToken } from '../fixtures/credentials.js';
import { registerFamily } from '../fixtures/families.js';
import { publishClass } from '../fixtures/timetable.js';
import { startGatewayServer } from '../support/startGatewayServer.js';

const JOB_NAMES = [
  'generate_sessions',
  'erase_deleted_accounts',
  'delete_expired_tokens',
  'expire_reservations',
  'send_overdue_notices',
  'reconcile_payments',
];

const { server } = await startGatewayServer();

/** Gives each job in `JOB_NAMES` something to do, then moves the clock past all their deadlines. */
async function createDueWork(): Promise<void> {
  const { centre, timetable, family, bookByCard } = await createBookingScenario(server);
  await bookByCard();
  await publishClass(centre, timetable, { termId: null });
  await raiseInvoice(centre, family.accountId);
  await (await registerFamily(server, centre)).api.post('/v1/deletion-request').expect(200);
  await requestResetToken(server, family.email);
  server.clock.setTime('2027-01-25T12:00:00Z');
}

async function getDatabaseSnapshot() {
  const { rows } = await server.context.pool.query(
    "select table_name, query_to_xml(format('select * from %I t order by t', table_name), false, false, '') " +
      "from information_schema.tables where table_schema = 'public' order by table_name",
  );
  return { rows, emailCount: server.sentEmails.length };
}

it.each(JOB_NAMES)('%s changes nothing when repeated', async (name) => {
  async function runJob() {
    await periodicJobs[name]?.run(server.context);
    await server.runQueuedJobs();
    return getDatabaseSnapshot();
  }
  await createDueWork();
  const initialSnapshot = await getDatabaseSnapshot();

  const firstSnapshot = await runJob();
  const secondSnapshot = await runJob();

  expect(firstSnapshot).not.toEqual(initialSnapshot);
  expect(secondSnapshot).toEqual(firstSnapshot);
});
