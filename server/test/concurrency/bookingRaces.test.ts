import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { submitHostedPage } from '../../dev/paymentGateway/submitHostedPage.js';
import { createBookingFamily, createBookingScenario } from '../fixtures/bookingScenario.js';
import { raiseInvoice } from '../fixtures/bookings.js';
import type { MemberClient } from '../fixtures/families.js';
import { setLevel } from '../fixtures/levels.js';
import { addStudent } from '../fixtures/students.js';
import { publishClass } from '../fixtures/timetable.js';
import { DEFAULT_TIME } from '../support/FakeClock.js';
import { startGatewayServer } from '../support/startGatewayServer.js';
import { startServerProcess } from '../support/startServerProcess.js';

const { server, gateway } = await startGatewayServer();
const secondProcess = await startServerProcess(server);
afterAll(secondProcess.kill);

type Scenario = Awaited<ReturnType<typeof createBookingScenario>>;

const FAMILY_COUNT = 25;
const STUDENTS_PER_FAMILY = 8;
const SINGLE_DATE = '2027-02-09';
const RESERVATION_END = '2027-01-04T09:10:00Z';

const createRange = (length: number) => Array.from({ length }, (_value, index) => index);

/** Alternates between the two server processes. */
const selectClient = (family: MemberClient, index: number) =>
  index % 2 === 0 ? family.api : secondProcess.createClient(family);

const listStatuses = (responses: { status: number }[]) =>
  responses.map(({ status }) => status).sort();

/** Families with a saved card, whose students each have a credit from a cancelled session. */
async function createRequesters({ centre, timetable }: Scenario) {
  const thursdays = await publishClass(centre, timetable, { weekday: 4, capacity: 200 });
  const sessionId = thursdays.getSession('2027-02-04').id;
  const bookingFamilies = await Promise.all(
    createRange(FAMILY_COUNT).map(async () => {
      const bookingFamily = await createBookingFamily(server, centre, timetable);
      await bookingFamily.saveCard();
      for (const index of createRange(STUDENTS_PER_FAMILY)) {
        const { id } = await addStudent(bookingFamily.family, { firstName: `Student ${index}` });
        await setLevel(centre, id, timetable.level.id);
        await centre.staff
          .post('/v1/staff/enrolments')
          .send({
            studentId: id,
            classId: thursdays.classOffering.id,
            sessionId,
            isInvoiced: false,
          })
          .expect(200);
      }
      return bookingFamily;
    }),
  );
  await centre.staff.post(`/v1/staff/sessions/${sessionId}/cancel`).send({}).expect(200);

  const requesters = [];
  for (const { family, listCredits } of bookingFamilies) {
    requesters.push(
      ...(await listCredits()).map((credit, creditIndex) => ({ family, credit, creditIndex })),
    );
  }
  // Neighbouring requests come from different accounts, so that the account lock cannot order them.
  return requesters.sort((first, second) => first.creditIndex - second.creditIndex);
}

describe('simultaneous requests on two server processes', () => {
  it('admit and charge exactly 8 of 200 for 8 spots', { timeout: 300_000 }, async () => {
    const scenario = await createBookingScenario(server);
    const { centre, timetable, selectSingle } = scenario;
    const requesters = await createRequesters(scenario);
    const single = selectSingle(SINGLE_DATE);

    const responses = await Promise.all(
      requesters.map(({ family, credit }, index) => {
        const client = selectClient(family, index);
        if (index % 3 === 0) {
          return client
            .post(`/v1/credits/${credit.id}/makeup`)
            .send({ sessionId: single.sessionId });
        }
        return client.post('/v1/bookings').send({
          studentId: credit.student.id,
          classId: timetable.classOffering.id,
          idempotencyKey: randomUUID(),
          useSavedCard: true,
          ...(index % 3 === 1 ? single : { expectedAmount: '180.00' }),
        });
      }),
    );

    const refusals = responses.filter(({ status }) => status !== 200);
    const paymentIds = responses.flatMap(({ body }) => body.payment?.id ?? []);
    const chargedIds = [...gateway.ledger.checkouts.values()]
      .filter(({ type, request }) => type === 'payment' && request?.merchant.code === centre.code)
      .map(({ id }) => id);
    expect(refusals.map(({ body }) => body.code)).toEqual(Array(192).fill('class_full'));
    expect(chargedIds.sort()).toEqual(paymentIds.sort());
  });

  it('make one payment from three identical requests and a retry', async () => {
    const { family, student, timetable, saveCard, listPayments } =
      await createBookingScenario(server);
    await saveCard();
    const sendBooking = (index: number) =>
      selectClient(family, index)
        .post('/v1/bookings')
        .send({
          studentId: student.id,
          classId: timetable.classOffering.id,
          idempotencyKey: 'key',
          expectedAmount: '180.00',
          useSavedCard: true,
        })
        .expect(200);

    await Promise.all(createRange(3).map(sendBooking));
    await sendBooking(3);

    expect(await listPayments()).toMatchObject([{ status: 'succeeded' }]);
  });

  it('book one of two overlapping classes for a student', async () => {
    const { centre, family, student, timetable } = await createBookingScenario(server);
    const overlapping = await publishClass(centre, timetable, { startTime: '16:15' });

    const responses = await Promise.all(
      [timetable, overlapping].map(({ classOffering }, index) =>
        selectClient(family, index).post('/v1/bookings').send({
          studentId: student.id,
          classId: classOffering.id,
          idempotencyKey: randomUUID(),
          expectedAmount: '180.00',
        }),
      ),
    );

    expect(listStatuses(responses)).toEqual([200, 409]);
  });

  it('apply a gateway result once when it is delivered repeatedly', async () => {
    const { bookByCard, listInvoices, listPayments } = await createBookingScenario(server);
    const { payment } = await bookByCard();
    await submitHostedPage(payment.checkoutUrl);

    await Promise.all(
      [server, secondProcess, server, secondProcess].map(({ api }) =>
        api
          .post('/v1/payment-gateway/events')
          .send({ type: 'payment', id: payment.id })
          .expect(204),
      ),
    );

    expect(await listInvoices()).toHaveLength(1);
    expect(await listPayments()).toMatchObject([{ status: 'succeeded', refunds: [] }]);
  });

  it('pay an overdue invoice once from two clients', async () => {
    const { centre, family, saveCard, listPayments } = await createBookingScenario(server);
    await raiseInvoice(centre, family.accountId);
    await saveCard();

    const responses = await Promise.all(
      createRange(2).map((index) =>
        selectClient(family, index)
          .post('/v1/payments')
          .send({ idempotencyKey: randomUUID(), expectedAmount: '45.00', useSavedCard: true }),
      ),
    );

    expect(listStatuses(responses)).toEqual([200, 409]);
    expect(await listPayments()).toMatchObject([{ status: 'succeeded' }]);
  });

  it('give the last spot to either a late payment or a new booking', async () => {
    const { centre, timetable, bookByCard, listPayments } = await createBookingScenario(server, {
      classOffering: { capacity: 1 },
    });
    const other = await createBookingFamily(server, centre, timetable);
    const { payment } = await bookByCard();
    await submitHostedPage(payment.checkoutUrl);
    server.clock.setTime(RESERVATION_END);
    await secondProcess.setTime(RESERVATION_END);
    onTestFinished(() => secondProcess.setTime(DEFAULT_TIME));

    const [, booking] = await Promise.all([
      secondProcess.api
        .post('/v1/payment-gateway/events')
        .send({ type: 'payment', id: payment.id })
        .expect(204),
      other.requestBooking(),
    ]);

    const [settled] = await listPayments();
    expect([settled?.enrolment?.status, booking.status]).toBeOneOf([
      ['active', 409],
      ['cancelled', 200],
    ]);
  });
});
