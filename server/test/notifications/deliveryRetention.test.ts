import { addDays } from 'date-fns';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { notificationDeliveries } from '../../src/models/tables/notifications.js';
import { deleteOldDeliveries } from '../../src/services/notifications/deleteOldDeliveries.js';
import { createTestCentre } from '../fixtures/centres.js';
import { registerFamily } from '../fixtures/families.js';
import { sendStaffReply } from '../fixtures/messages.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

it.each([
  ['keeps', 29, 1],
  ['deletes', 31, 0],
])('%s a delivery record after %i days', async (_outcome, ageInDays, expectedCount) => {
  const centre = await createTestCentre(server);
  const family = await registerFamily(server, centre);
  await sendStaffReply(centre, family, 'Welcome');
  await server.runQueuedJobs();
  server.clock.setTime(addDays(server.clock.now(), ageInDays).toISOString());

  await deleteOldDeliveries(server.context);

  const isForFamily = eq(notificationDeliveries.membershipId, family.membershipId);
  expect(await server.context.db.$count(notificationDeliveries, isForFamily)).toBe(expectedCount);
});
