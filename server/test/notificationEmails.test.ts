import { describe, expect, it } from 'vitest';
import { enqueueNotification } from '../src/services/notifications/enqueueNotification.js';
import { bookUpfront, payAtReception, raiseInvoice } from './fixtures/bookings.js';
import type { MemberClient } from './fixtures/families.js';
import { sendStaffReply } from './fixtures/messages.js';
import { createProgressScenario } from './fixtures/progressScenario.js';
import { addRelative } from './fixtures/relatives.js';
import { addStudent } from './fixtures/students.js';
import { connectSocket } from './support/connectSocket.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();

/** Runs the queued jobs, and returns the member's notification emails so far. */
async function listEmails({ email }: MemberClient) {
  await server.runQueuedJobs();
  return server.sentEmails.filter(
    ({ to, text }) => to === email && text.includes('Choose which emails'),
  );
}

describe('session changes', () => {
  async function createScenario() {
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
    const { family, cancelSession } = await createScenario();

    await cancelSession();

    expect(await listEmails(family)).toMatchObject([
      {
        subject: 'Swimming is cancelled for Leo and Mia',
        text: expect.stringContaining('Tuesday 23 February at 16:00'),
      },
    ]);
  });

  it('names only the shared student to a relative', async () => {
    const { family, mia, cancelSession } = await createScenario();
    const relative = await addRelative(server, family, [mia.id]);

    await cancelSession();

    expect(await listEmails(relative)).toMatchObject([
      { subject: 'Swimming is cancelled for Mia' },
    ]);
  });

  it('gives the old and new time of a moved session', async () => {
    const { centre, family, sessionPath } = await createScenario();

    await centre.staff.patch(sessionPath).send({ startsAt: '2027-02-24T17:30:00Z' }).expect(200);

    const [email] = await listEmails(family);
    expect(email?.text).toContain(
      'Tuesday 23 February at 16:00 is now on Wednesday 24 February at 17:30',
    );
  });

  it('sends no email once the member has switched that kind off', async () => {
    const { family, cancelSession } = await createScenario();
    await family.api
      .patch('/v1/notification-settings')
      .send({ kind: 'sessions', channel: 'email', isEnabled: false })
      .expect(204);

    await cancelSession();

    expect(await listEmails(family)).toEqual([]);
  });
});

describe('staff replies', () => {
  it('emails only the last message of a burst', async () => {
    const { centre, family } = await createProgressScenario(server);

    await sendStaffReply(centre, family, 'First');
    await sendStaffReply(centre, family, 'Second');

    expect(await listEmails(family)).toMatchObject([
      { text: expect.stringContaining('Priya: Second') },
    ]);
  });

  it('sends no email for a reply that has been read', async () => {
    const { centre, family } = await createProgressScenario(server);
    const { sequence } = await sendStaffReply(centre, family, 'Hello');

    await (await connectSocket(server, family)).emitWithAck('message:read', { sequence });

    expect(await listEmails(family)).toEqual([]);
  });

  it('sends no email to a relative', async () => {
    const { centre, family, mia } = await createProgressScenario(server);
    const relative = await addRelative(server, family, [mia.id]);

    await sendStaffReply(centre, family, 'Hello');

    expect(await listEmails(relative)).toEqual([]);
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

    expect(await listEmails(family)).toMatchObject([
      { text: expect.stringContaining('£45.00 for Holiday club was due on 20 December') },
    ]);
  });

  it('sends no email when the invoice is paid before the job runs', async () => {
    const { centre, family } = await createProgressScenario(server);
    const invoice = await raiseInvoice(centre, family.accountId);
    await enqueueOverdueNotice(invoice.id);

    await payAtReception(centre, invoice);

    expect(await listEmails(family)).toEqual([]);
  });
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
