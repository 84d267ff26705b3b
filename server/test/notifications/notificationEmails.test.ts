import { describe, expect, it } from 'vitest';
import { enqueueNotification } from '../../src/services/notifications/enqueueNotification.js';
import { grantAward } from '../fixtures/awards.js';
import { bookUpfront, payAtReception, raiseInvoice } from '../fixtures/bookings.js';
import type { MemberClient } from '../fixtures/families.js';
import { sendStaffReply } from '../fixtures/messages.js';
import { disableNotifications } from '../fixtures/notifications.js';
import { createProgressScenario } from '../fixtures/progressScenario.js';
import { addRelative } from '../fixtures/relatives.js';
import { addStudent } from '../fixtures/students.js';
import { connectSocket, waitForEvent } from '../support/connectSocket.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** Runs the queued jobs, and returns the member's notification emails so far. */
async function listNotificationEmails({ email }: MemberClient) {
  await server.runQueuedJobs();
  return server.sentEmails.filter(
    ({ to, text }) => to === email && text.includes('Choose which emails'),
  );
}

describe('session changes', () => {
  async function createSiblingSession() {
    const scenario = await createProgressScenario(server);
    const { centre, family, mia, timetable } = scenario;
    const leo = await addStudent(family, { firstName: 'Leo' });
    await bookUpfront(centre, family, mia.id, timetable.classOffering);
    await bookUpfront(centre, family, leo.id, timetable.classOffering);
    const sessionPath = `/v1/staff/sessions/${timetable.getSession('2027-02-23').id}`;
    const cancelSession = () =>
      centre.staff.post(`${sessionPath}/cancel`).send({ reason: 'Pool closed.' }).expect(200);
    return { ...scenario, sessionPath, cancelSession };
  }

  it('sends one email for siblings in a cancelled session', async () => {
    const { family, cancelSession } = await createSiblingSession();

    await cancelSession();

    expect(await listNotificationEmails(family)).toMatchObject([
      {
        subject: 'Swimming is cancelled for Leo and Mia',
        text: expect.stringContaining('Tuesday 23 February at 16:00'),
      },
    ]);
  });

  it('names only the shared student to a relative', async () => {
    const { family, mia, cancelSession } = await createSiblingSession();
    const relative = await addRelative(server, family, [mia.id]);

    await cancelSession();

    expect(await listNotificationEmails(relative)).toMatchObject([
      { subject: 'Swimming is cancelled for Mia' },
    ]);
  });

  it('gives the old and new time of a moved session', async () => {
    const { centre, family, sessionPath } = await createSiblingSession();

    await centre.staff.patch(sessionPath).send({ startsAt: '2027-02-24T17:30:00Z' }).expect(200);

    const [email] = await listNotificationEmails(family);
    expect(email?.text).toContain(
      'Tuesday 23 February at 16:00 is now on Wednesday 24 February at 17:30',
    );
  });

  it('sends no email once the member has switched that kind off', async () => {
    const { family, cancelSession } = await createSiblingSession();
    await disableNotifications(family, 'sessions', 'email');

    await cancelSession();

    expect(await listNotificationEmails(family)).toEqual([]);
  });

  it('still emails a member who has switched off only the push', async () => {
    const { family, cancelSession } = await createSiblingSession();
    await disableNotifications(family, 'sessions', 'push');

    await cancelSession();

    expect(await listNotificationEmails(family)).toHaveLength(1);
  });

  it('still emails a relative when the holder has switched that kind off', async () => {
    const { family, mia, cancelSession } = await createSiblingSession();
    const relative = await addRelative(server, family, [mia.id]);
    await disableNotifications(family, 'sessions', 'email');

    await cancelSession();

    expect(await listNotificationEmails(relative)).toHaveLength(1);
  });

  it('emits data:changed to a member who has switched that kind off', async () => {
    const { family, cancelSession } = await createSiblingSession();
    await disableNotifications(family, 'sessions', 'push');
    await server.runQueuedJobs();
    const event = waitForEvent(await connectSocket(server, family), 'data:changed');

    await cancelSession();
    await server.runQueuedJobs();

    expect(await event).toEqual({ resource: 'schedule' });
  });
});

describe('staff replies', () => {
  it('emails only the last message of a burst', async () => {
    const { centre, family } = await createProgressScenario(server);

    await sendStaffReply(centre, family, 'First');
    await sendStaffReply(centre, family, 'Second');

    expect(await listNotificationEmails(family)).toMatchObject([
      { text: expect.stringContaining('Priya: Second') },
    ]);
  });

  it('delays the email by 10 minutes', async () => {
    const { centre, family } = await createProgressScenario(server);
    await server.runQueuedJobs();

    await sendStaffReply(centre, family, 'Hello');

    const { rows } = await server.context.pool.query('select run_at from graphile_worker.jobs');
    expect(rows).toContainEqual({ run_at: new Date('2027-01-04T09:10:00Z') });
  });

  it('sends no email for a reply that has been read', async () => {
    const { centre, family } = await createProgressScenario(server);
    const { sequence } = await sendStaffReply(centre, family, 'Hello');

    await (await connectSocket(server, family)).emitWithAck('message:read', { sequence });

    expect(await listNotificationEmails(family)).toEqual([]);
  });

  it('sends no email to a relative', async () => {
    const { centre, family, mia } = await createProgressScenario(server);
    const relative = await addRelative(server, family, [mia.id]);

    await sendStaffReply(centre, family, 'Hello');

    expect(await listNotificationEmails(relative)).toEqual([]);
  });
});

describe('overdue invoices', () => {
  function enqueueOverdueNotice(invoiceId: string) {
    return server.context.db.transaction((tx) =>
      enqueueNotification(server.context, tx, 'invoice_overdue', { invoiceId }),
    );
  }

  it('sends one email when the job is repeated', async () => {
    const { centre, family } = await createProgressScenario(server);
    const invoice = await raiseInvoice(centre, family.accountId);

    await enqueueOverdueNotice(invoice.id);
    await enqueueOverdueNotice(invoice.id);

    expect(await listNotificationEmails(family)).toMatchObject([
      { text: expect.stringContaining('£45.00 for Holiday club was due on 20 December') },
    ]);
  });

  it('sends no email when the invoice is paid before the job runs', async () => {
    const { centre, family } = await createProgressScenario(server);
    const invoice = await raiseInvoice(centre, family.accountId);
    await enqueueOverdueNotice(invoice.id);

    await payAtReception(centre, invoice);

    expect(await listNotificationEmails(family)).toEqual([]);
  });
});

it('sends no email for an award', async () => {
  const { centre, family, mia } = await createProgressScenario(server);

  await grantAward(centre, mia.id);

  expect(await listNotificationEmails(family)).toEqual([]);
});

it('offers a relative no message or billing settings', async () => {
  const { family, mia } = await createProgressScenario(server);
  const relative = await addRelative(server, family, [mia.id]);

  const { body } = await relative.api.get('/v1/notification-settings').expect(200);

  expect(body).toEqual([
    { kind: 'announcements', channel: 'push', isEnabled: true },
    { kind: 'announcements', channel: 'email', isEnabled: true },
    { kind: 'sessions', channel: 'push', isEnabled: true },
    { kind: 'sessions', channel: 'email', isEnabled: true },
    { kind: 'awards', channel: 'push', isEnabled: true },
  ]);
});
