import { describe, expect, it } from 'vitest';
import { sendOverdueNotices } from '../../src/services/billing/sendOverdueNotices.js';
import { deleteOldDeliveries } from '../../src/services/notifications/deleteOldDeliveries.js';
import { createBookingScenario } from '../fixtures/bookingScenario.js';
import { payAtReception, raiseInvoice } from '../fixtures/bookings.js';
import { createTestCentre } from '../fixtures/centres.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createInvoiceScenario(dueOn = '2026-12-20') {
  const scenario = await createBookingScenario(server);
  const invoice = await raiseInvoice(scenario.centre, scenario.family.accountId, {
    externalId: 'club',
    dueOn,
  });
  return { ...scenario, invoice };
}

describe('the balance', () => {
  it.each([
    ['Europe/London', '2027-04-30T22:59:59Z', null],
    ['Europe/London', '2027-04-30T23:00:00Z', '2027-05-01'],
    ['Australia/Sydney', '2027-04-30T13:59:59Z', null],
    ['Australia/Sydney', '2027-04-30T14:00:00Z', '2027-05-01'],
  ])(
    'due on 30 April in %s, read at %s, has overdueSince %s',
    async (timezone, time, overdueSince) => {
      const { centre, family, getOverview } = await createBookingScenario(server, {
        centre: { timezone },
      });
      await raiseInvoice(centre, family.accountId, { dueOn: '2027-04-30' });
      server.clock.setTime(time);

      expect((await getOverview()).overdueSince).toBe(overdueSince);
    },
  );

  async function createThreeInvoices() {
    const { centre, family, getOverview } = await createInvoiceScenario();
    await raiseInvoice(centre, family.accountId, { amount: '8.10', dueOn: '2026-12-31' });
    await raiseInvoice(centre, family.accountId, { amount: '20.00', dueOn: '2027-02-01' });
    return { getOverview };
  }

  it('sums all unpaid invoices, and separately the overdue ones', async () => {
    const { getOverview } = await createThreeInvoices();

    expect(await getOverview()).toMatchObject({ balanceDue: '73.10', overdueAmount: '53.10' });
  });

  it('is overdue since the day after the earliest due date', async () => {
    const { getOverview } = await createThreeInvoices();

    expect((await getOverview()).overdueSince).toBe('2026-12-21');
  });

  it('stops blocking bookings after a payment at reception', async () => {
    const { centre, invoice, book } = await createInvoiceScenario();

    await payAtReception(centre, invoice);

    expect((await book()).status).toBe('active');
  });
});

describe('an invoice due on 30 April', () => {
  it.each([
    ['2027-04-30T23:59:59+01:00', false],
    ['2027-05-01T00:00:00+01:00', true],
  ])('read at %s has isOverdue %s', async (time, isOverdue) => {
    const { listInvoices } = await createInvoiceScenario('2027-04-30');

    server.clock.setTime(time);

    expect(await listInvoices()).toMatchObject([{ isOverdue }]);
  });
});

describe('without a gateway', () => {
  it('paying by card answers card_payments_unavailable', async () => {
    const { requestPayment } = await createInvoiceScenario();

    expect((await requestPayment().expect(409)).body.code).toBe('card_payments_unavailable');
  });
});

describe('staff invoices', () => {
  it('updates the due date instead of raising a second invoice for an externalId', async () => {
    const { centre, family, invoice, listInvoices } = await createInvoiceScenario();

    await raiseInvoice(centre, family.accountId, { externalId: 'club', dueOn: '2027-02-01' });

    expect(await listInvoices()).toMatchObject([{ id: invoice.id, dueOn: '2027-02-01' }]);
  });

  it('refuses another amount for an externalId', async () => {
    const { centre, invoice } = await createInvoiceScenario();

    const { body } = await centre.staff
      .post('/v1/staff/invoices')
      .send({ ...invoice, amount: '50.00' })
      .expect(409);

    expect(body.code).toBe('invoice_not_editable');
  });

  it.each(['0.00', '-5.00', 'ten'])('answers 400 for amount %s', async (amount) => {
    const { centre, invoice } = await createInvoiceScenario();

    const { body } = await centre.staff
      .post('/v1/staff/invoices')
      .send({ ...invoice, amount })
      .expect(400);

    expect(body.fieldErrors).toMatchObject([{ path: expect.stringContaining('amount') }]);
  });

  it('takes a voided invoice off the balance', async () => {
    const { centre, invoice, getOverview } = await createInvoiceScenario();

    await centre.staff.post(`/v1/staff/invoices/${invoice.id}/void`).expect(200);

    expect(await getOverview()).toMatchObject({ balanceDue: '0.00', overdueSince: null });
  });

  it('refuses to void a paid invoice', async () => {
    const { centre, invoice } = await createInvoiceScenario();
    await payAtReception(centre, invoice);

    const { body } = await centre.staff.post(`/v1/staff/invoices/${invoice.id}/void`).expect(409);

    expect(body.code).toBe('invoice_not_editable');
  });

  it("pages through the centre's own invoices", async () => {
    const { centre, family } = await createInvoiceScenario();
    await raiseInvoice(centre, family.accountId);
    await createInvoiceScenario();

    const { body: first } = await centre.staff.get('/v1/staff/invoices').query({ limit: 1 });
    const { body: second } = await centre.staff
      .get('/v1/staff/invoices')
      .query({ cursor: first.nextCursor });

    expect([first.items.length, second.items.length, second.nextCursor]).toEqual([1, 1, null]);
  });

  it("answers 404 for another centre's account", async () => {
    const { invoice } = await createInvoiceScenario();
    const otherCentre = await createTestCentre(server);

    expect((await otherCentre.staff.post('/v1/staff/invoices').send(invoice)).status).toBe(404);
  });
});

describe('POST /v1/staff/payments', () => {
  it('records one payment when the request is repeated', async () => {
    const { centre, invoice } = await createInvoiceScenario();
    const { id, accountId, amount } = invoice;
    const input = { idempotencyKey: 'till-1', accountId, invoiceIds: [id], amount };

    await centre.staff.post('/v1/staff/payments').send(input).expect(200);
    await centre.staff.post('/v1/staff/payments').send(input).expect(200);

    const { body } = await centre.staff.get('/v1/staff/payments').expect(200);
    expect(body.items).toMatchObject([{ method: 'reception', invoiceIds: [id] }]);
  });

  it('refuses an amount that differs from the invoices', async () => {
    const { centre, invoice } = await createInvoiceScenario();
    const input = {
      idempotencyKey: 'till-1',
      accountId: invoice.accountId,
      invoiceIds: [invoice.id],
      amount: '40.00',
    };

    const { body } = await centre.staff.post('/v1/staff/payments').send(input).expect(409);

    expect(body.code).toBe('price_changed');
  });
});

describe('overdue notices', () => {
  async function sendNoticesAt(time: string): Promise<void> {
    server.clock.setTime(time);
    await sendOverdueNotices(server.context);
    await server.runQueuedJobs();
  }

  const listNotices = (email: string) =>
    server.sentEmails.filter(({ to, subject }) => to === email && /overdue/.test(subject));

  it('are sent once for an invoice', async () => {
    const { family } = await createInvoiceScenario('2027-01-10');

    await sendNoticesAt('2027-01-11T09:05:00Z');
    await sendNoticesAt('2027-01-12T09:05:00Z');

    expect(listNotices(family.email)).toHaveLength(1);
  });

  it('are not sent again once the delivery record has been deleted', async () => {
    const { family } = await createInvoiceScenario('2027-01-10');
    await sendNoticesAt('2027-01-11T09:05:00Z');
    server.clock.setTime('2027-03-01T09:00:00Z');
    await deleteOldDeliveries(server.context);

    await sendNoticesAt('2027-03-01T09:05:00Z');

    expect(listNotices(family.email)).toHaveLength(1);
  });

  it.each([
    ['on the due date', '2027-01-10T12:05:00Z'],
    ['before 09:00 local time', '2027-01-11T08:05:00Z'],
  ])('are not sent %s', async (_condition, time) => {
    const { family } = await createInvoiceScenario('2027-01-10');

    await sendNoticesAt(time);

    expect(listNotices(family.email)).toEqual([]);
  });
});
