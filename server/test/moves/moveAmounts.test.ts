import { describe, expect, it } from 'vitest';
import { getOnlyRow } from '../../src/models/database.js';
import { payAtReception } from '../fixtures/bookings.js';
import { createMoveScenario } from '../fixtures/moveScenario.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const HIGHER_PRICE = { pricePerSession: '18.00' };
const LOWER_PRICE = { pricePerSession: '12.00' };

describe('a move without a gateway', () => {
  it('invoices a higher price for the first new date', async () => {
    const { moveClass } = await createMoveScenario(server, HIGHER_PRICE);

    expect(await moveClass({ expectedDifference: '30.00' })).toMatchObject({
      status: 'active',
      invoice: { amount: '30.00', status: 'unpaid', dueOn: '2027-01-18' },
    });
  });

  it('refunds a lower price', async () => {
    const { moveClass, listPayments } = await createMoveScenario(server, LOWER_PRICE);

    await moveClass({ expectedDifference: '-30.00' });

    expect(await listPayments()).toMatchObject([
      { refunds: [{ amount: '30.00', reason: 'class_moved' }] },
    ]);
  });

  it('takes a lower price off an unpaid invoice', async () => {
    const { moveClass, listInvoices } = await createMoveScenario(server, {}, 'unpaid');

    await moveClass({ expectedDifference: '-15.00' });

    expect(await listInvoices()).toMatchObject([{ amount: '165.00', status: 'unpaid' }]);
  });

  it('leaves an unpaid invoice due beside the invoice for a higher price', async () => {
    const { moveClass, getOverview } = await createMoveScenario(server, HIGHER_PRICE, 'unpaid');

    await moveClass({ expectedDifference: '18.00' });

    expect((await getOverview()).balanceDue).toBe('198.00');
  });

  it.each([
    ['18.00', '30.00'],
    ['12.00', '0.00'],
  ])('from lessons paid for elsewhere to a class at %s costs %s', async (price, difference) => {
    const overrides = { pricePerSession: price };
    const { listMoveOptions } = await createMoveScenario(server, overrides, 'external');

    expect((await listMoveOptions()).options).toMatchObject([{ price: { difference } }]);
  });
});

describe('cancelling after a move', () => {
  it('refunds the unused new sessions from the first payment', async () => {
    const { moveClass, cancelEnrolment } = await createMoveScenario(server);
    const { enrolmentId } = await moveClass();
    server.clock.setTime('2027-01-26T12:00:00Z');

    expect((await cancelEnrolment(enrolmentId)).refunds).toMatchObject([{ amount: '120.00' }]);
  });

  it('does not refund the difference twice', async () => {
    const { moveClass, cancelEnrolment } = await createMoveScenario(server, LOWER_PRICE);
    const { enrolmentId } = await moveClass({ expectedDifference: '-30.00' });

    expect((await cancelEnrolment(enrolmentId)).refunds).toMatchObject([{ amount: '120.00' }]);
  });

  it('voids an unpaid difference before it refunds', async () => {
    const { moveClass, cancelEnrolment, getOverview } = await createMoveScenario(
      server,
      HIGHER_PRICE,
    );
    const { enrolmentId } = await moveClass({ expectedDifference: '30.00' });
    server.clock.setTime('2027-01-18T17:00:00Z');

    expect((await cancelEnrolment(enrolmentId)).refunds).toMatchObject([{ amount: '132.00' }]);
    expect((await getOverview()).balanceDue).toBe('0.00');
  });

  it('reduces an unpaid first invoice before it refunds a paid difference', async () => {
    const { centre, moveClass, cancelEnrolment, listInvoices } = await createMoveScenario(
      server,
      HIGHER_PRICE,
      'unpaid',
    );
    const { enrolmentId } = await moveClass({ expectedDifference: '18.00' });
    const differenceInvoices = (await listInvoices()).filter(({ amount }) => amount === '18.00');
    await payAtReception(centre, getOnlyRow(differenceInvoices));
    server.clock.setTime('2027-01-26T12:00:00Z');

    await cancelEnrolment(enrolmentId);

    expect(await listInvoices()).toMatchObject([
      { amount: '18.00', refundedAmount: '0.00' },
      { amount: '36.00', status: 'unpaid' },
    ]);
  });

  it('voids an unpaid first invoice when no session has started', async () => {
    const { moveClass, cancelEnrolment, listInvoices } = await createMoveScenario(
      server,
      {},
      'unpaid',
    );
    const { enrolmentId } = await moveClass({ expectedDifference: '-15.00' });

    await cancelEnrolment(enrolmentId);

    expect(await listInvoices()).toMatchObject([{ status: 'void' }]);
  });

  it('refunds nothing for the enrolment that was left', async () => {
    const { enrolmentId, moveClass, cancelEnrolment } = await createMoveScenario(server);
    await moveClass();

    expect(await cancelEnrolment(enrolmentId)).toEqual({ removedSessionCount: 0, refunds: [] });
  });

  it('refunds no more than a staff refund of the first invoice has left', async () => {
    const { centre, moveClass, cancelEnrolment, listInvoices } = await createMoveScenario(server);
    const { enrolmentId } = await moveClass();
    const [invoice] = await listInvoices();
    await centre.staff
      .post('/v1/staff/refunds')
      .send({ idempotencyKey: 'key', invoiceId: invoice?.id, amount: '100.00' })
      .expect(200);

    expect((await cancelEnrolment(enrolmentId)).refunds).toMatchObject([{ amount: '80.00' }]);
  });

  it('lets the holder delete the student', async () => {
    const { family, student, moveClass, cancelEnrolment } = await createMoveScenario(server);
    await cancelEnrolment((await moveClass()).enrolmentId);

    expect((await family.api.delete(`/v1/students/${student.id}`)).status).toBe(204);
  });
});

describe('a second move', () => {
  it('refunds from the first payment what the two moves have not used', async () => {
    const { moveClass, publishTarget, cancelEnrolment, listInvoices } =
      await createMoveScenario(server);
    const { classOffering } = await publishTarget({ startTime: '18:00', ...LOWER_PRICE });
    const first = await moveClass();
    server.clock.setTime('2027-01-26T12:00:00Z');

    const second = await moveClass(
      { classId: classOffering.id, expectedDifference: '-24.00' },
      first.enrolmentId,
    );
    await cancelEnrolment(second.enrolmentId);

    expect(await listInvoices()).toMatchObject([{ amount: '180.00', refundedAmount: '120.00' }]);
  });

  it('can return to the first class', async () => {
    const { timetable, moveClass, getSessionCounts } = await createMoveScenario(server);
    const { enrolmentId } = await moveClass();

    await moveClass({ classId: timetable.classOffering.id }, enrolmentId);

    expect(await getSessionCounts()).toEqual({ oldClass: 10, newClass: 0 });
  });
});
