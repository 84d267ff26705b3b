import { describe, expect, it } from 'vitest';
import { createBookingScenario } from '../fixtures/bookingScenario.js';
import { bookUpfront, fillClass, raiseInvoice } from '../fixtures/bookings.js';
import { createTestCentre, type TestCentre } from '../fixtures/centres.js';
import { bookMakeup } from '../fixtures/makeupSteps.js';
import { addStudent } from '../fixtures/students.js';
import { publishClass, republishRow, type TestClass } from '../fixtures/timetable.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** Two sessions of the term have started, and ten have not. */
const AFTER_TWO_SESSIONS = '2027-01-18T12:00:00Z';

function requestEnrolment(
  centre: TestCentre,
  student: { id: string },
  { classOffering }: TestClass,
  options: { isInvoiced?: boolean } = {},
) {
  return centre.staff
    .post('/v1/staff/enrolments')
    .send({ studentId: student.id, classId: classOffering.id, ...options });
}

async function createPaidEnrolment() {
  const scenario = await createBookingScenario(server);
  const { centre, family, student, timetable } = scenario;
  const { enrolmentId, invoice } = await bookUpfront(
    centre,
    family,
    student.id,
    timetable.classOffering,
  );
  server.clock.setTime(AFTER_TWO_SESSIONS);
  const cancelEnrolment = async () =>
    (await centre.staff.post(`/v1/staff/enrolments/${enrolmentId}/cancel`).expect(200)).body;
  return { ...scenario, enrolmentId, invoice, cancelEnrolment };
}

describe('POST /v1/staff/enrolments', () => {
  const INVOICED_ENROLMENT = { status: 'active', type: 'upfront', invoiceId: expect.any(String) };

  it('enrols and invoices a student who has no level', async () => {
    const { centre, family, timetable } = await createBookingScenario(server);
    const sibling = await addStudent(family, { firstName: 'Leo' });

    const { body } = await requestEnrolment(centre, sibling, timetable).expect(200);

    expect(body).toMatchObject(INVOICED_ENROLMENT);
  });

  it('enrols and invoices a student of an overdue account', async () => {
    const { centre, family, student, timetable } = await createBookingScenario(server);
    await raiseInvoice(centre, family.accountId);

    const { body } = await requestEnrolment(centre, student, timetable).expect(200);

    expect(body).toMatchObject(INVOICED_ENROLMENT);
  });

  it('raises no invoice when isInvoiced is false', async () => {
    const { centre, student, timetable, listInvoices } = await createBookingScenario(server);

    await requestEnrolment(centre, student, timetable, { isInvoiced: false }).expect(200);

    expect(await listInvoices()).toEqual([]);
  });

  it('answers class_full when there is no spot', async () => {
    const { centre, student, timetable } = await createBookingScenario(server);
    await fillClass(server, centre, timetable.classOffering);

    const { body } = await requestEnrolment(centre, student, timetable).expect(409);

    expect(body.code).toBe('class_full');
  });
});

describe('GET /v1/staff/enrolments', () => {
  it('lists only the enrolments of the given studentId', async () => {
    const { centre, student, timetable, enrolmentId } = await createPaidEnrolment();
    await fillClass(server, centre, timetable.classOffering, { count: 1 });

    const { body } = await centre.staff
      .get('/v1/staff/enrolments')
      .query({ studentId: student.id });

    expect(body.items).toMatchObject([{ id: enrolmentId }]);
  });
});

describe('cancelling an enrolment', () => {
  it('refunds the sessions that have not started', async () => {
    const { cancelEnrolment } = await createPaidEnrolment();

    expect(await cancelEnrolment()).toMatchObject({
      removedSessionCount: 10,
      refunds: [{ amount: '150.00', reason: 'enrolment_cancelled' }],
    });
  });

  it('frees the spot', async () => {
    const { cancelEnrolment, getSpotCount } = await createPaidEnrolment();

    await cancelEnrolment();

    expect(await getSpotCount('2027-02-09')).toBe(8);
  });

  it('refunds nothing more when repeated', async () => {
    const { cancelEnrolment } = await createPaidEnrolment();
    await cancelEnrolment();

    expect(await cancelEnrolment()).toEqual({ removedSessionCount: 0, refunds: [] });
  });

  it('voids the unused credit of a removed session', async () => {
    const { cancelSession, cancelEnrolment, listCredits } = await createPaidEnrolment();
    await cancelSession('2027-02-09');

    await cancelEnrolment();

    expect(await listCredits()).toEqual([]);
  });

  it('refunds a session whose credit is unused', async () => {
    const { cancelSession, cancelEnrolment } = await createPaidEnrolment();
    await cancelSession('2027-02-09');

    expect((await cancelEnrolment()).refunds).toMatchObject([{ amount: '150.00' }]);
  });

  it('refunds at the booked price after the price of the class has changed', async () => {
    const { centre, timetable, cancelEnrolment } = await createPaidEnrolment();
    await republishRow(centre, 'classes', timetable.classOffering, {
      pricePerSession: '10.00',
    }).expect(200);

    expect((await cancelEnrolment()).refunds).toMatchObject([{ amount: '150.00' }]);
  });

  it('keeps the credit of a past session', async () => {
    const { cancelSession, cancelEnrolment, listCredits } = await createPaidEnrolment();
    await cancelSession('2027-01-19');
    server.clock.setTime('2027-01-20T12:00:00Z');

    await cancelEnrolment();

    expect(await listCredits()).toMatchObject([{ status: 'available' }]);
  });

  it('does not refund a session whose credit was used', async () => {
    const scenario = await createPaidEnrolment();
    const { centre, timetable, cancelSession, cancelEnrolment } = scenario;
    const thursdays = await publishClass(centre, timetable, { weekday: 4 });
    await cancelSession('2027-02-09');
    await bookMakeup(scenario, thursdays.getSession('2027-02-11'));

    expect((await cancelEnrolment()).refunds).toMatchObject([{ amount: '135.00' }]);
  });

  it('refunds no more than an earlier refund has left', async () => {
    const { centre, invoice, cancelEnrolment } = await createPaidEnrolment();
    await centre.staff
      .post('/v1/staff/refunds')
      .send({ idempotencyKey: 'key', invoiceId: invoice?.id, amount: '100.00' })
      .expect(200);

    expect((await cancelEnrolment()).refunds).toMatchObject([{ amount: '80.00' }]);
  });

  it('reduces an unpaid invoice to the sessions that have started', async () => {
    const { centre, book, listInvoices } = await createBookingScenario(server);
    const { enrolmentId } = await book();
    server.clock.setTime(AFTER_TWO_SESSIONS);

    await centre.staff.post(`/v1/staff/enrolments/${enrolmentId}/cancel`).expect(200);

    expect(await listInvoices()).toMatchObject([{ status: 'unpaid', amount: '30.00' }]);
  });

  it('voids an unpaid invoice when no session has started', async () => {
    const { centre, book, listInvoices } = await createBookingScenario(server);
    const { enrolmentId } = await book();

    await centre.staff.post(`/v1/staff/enrolments/${enrolmentId}/cancel`).expect(200);

    expect(await listInvoices()).toMatchObject([{ status: 'void' }]);
  });

  it("answers 404 for another centre's enrolment", async () => {
    const { enrolmentId } = await createPaidEnrolment();
    const { staff } = await createTestCentre(server);

    expect((await staff.post(`/v1/staff/enrolments/${enrolmentId}/cancel`)).status).toBe(404);
  });
});
