import { describe, expect, it } from 'vitest';
import { createBookingScenario } from '../fixtures/bookingScenario.js';
import { bookUpfront, fillClass, raiseInvoice } from '../fixtures/bookings.js';
import { createTestCentre } from '../fixtures/centres.js';
import { addStudent } from '../fixtures/students.js';
import { publishClass } from '../fixtures/timetable.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** Two sessions of the term have started, and ten have not. */
const AFTER_TWO_SESSIONS = '2027-01-18T12:00:00Z';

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
  it('enrols and invoices a student who has no level, on an overdue account', async () => {
    const { centre, family, timetable } = await createBookingScenario(server);
    const sibling = await addStudent(family, { firstName: 'Leo' });
    await raiseInvoice(centre, family.accountId);

    const { body } = await centre.staff
      .post('/v1/staff/enrolments')
      .send({ studentId: sibling.id, classId: timetable.classOffering.id })
      .expect(200);

    expect(body).toMatchObject({
      status: 'active',
      type: 'upfront',
      invoiceId: expect.any(String),
    });
  });

  it('answers class_full when there is no spot', async () => {
    const { centre, student, timetable } = await createBookingScenario(server);
    await fillClass(server, centre, timetable.classOffering);

    const { body } = await centre.staff
      .post('/v1/staff/enrolments')
      .send({ studentId: student.id, classId: timetable.classOffering.id })
      .expect(409);

    expect(body.code).toBe('class_full');
  });
});

describe('GET /v1/staff/enrolments', () => {
  it('filters by student', async () => {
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

  it('voids the unused credit of a removed session, and refunds that session', async () => {
    const { cancelSession, cancelEnrolment, listCredits } = await createPaidEnrolment();
    await cancelSession('2027-02-09');

    expect((await cancelEnrolment()).refunds[0].amount).toBe('150.00');
    expect(await listCredits()).toEqual([]);
  });

  it('keeps the credit of a past session', async () => {
    const { cancelSession, cancelEnrolment, listCredits } = await createPaidEnrolment();
    await cancelSession('2027-01-19');
    server.clock.setTime('2027-01-20T12:00:00Z');

    await cancelEnrolment();

    expect(await listCredits()).toMatchObject([{ status: 'available' }]);
  });

  it('does not refund a session whose credit was used', async () => {
    const { centre, family, timetable, cancelSession, cancelEnrolment, listCredits } =
      await createPaidEnrolment();
    const thursdays = await publishClass(centre, timetable, { weekday: 4 });
    await cancelSession('2027-02-09');
    const [credit] = await listCredits();
    await family.api
      .post(`/v1/credits/${credit?.id}/makeup`)
      .send({ sessionId: thursdays.getSession('2027-02-11').id })
      .expect(200);

    expect((await cancelEnrolment()).refunds[0].amount).toBe('135.00');
  });

  it('refunds no more than an earlier refund has left', async () => {
    const { centre, invoice, cancelEnrolment } = await createPaidEnrolment();
    await centre.staff
      .post('/v1/staff/refunds')
      .send({ idempotencyKey: 'key', invoiceId: invoice?.id, amount: '100.00' })
      .expect(200);

    expect((await cancelEnrolment()).refunds[0].amount).toBe('80.00');
  });

  it.each([
    [
      'reduces an unpaid invoice to the sessions that have started',
      AFTER_TWO_SESSIONS,
      { status: 'unpaid', amount: '30.00' },
    ],
    [
      'voids an unpaid invoice when no session has started',
      '2027-01-04T12:00:00Z',
      { status: 'void' },
    ],
  ])('%s', async (_title, time, expectedInvoice) => {
    const { centre, book, listInvoices } = await createBookingScenario(server);
    const { enrolmentId } = await book();
    server.clock.setTime(time);

    await centre.staff.post(`/v1/staff/enrolments/${enrolmentId}/cancel`).expect(200);

    expect(await listInvoices()).toMatchObject([expectedInvoice]);
  });

  it("answers 404 for another centre's enrolment", async () => {
    const { enrolmentId } = await createPaidEnrolment();
    const { staff } = await createTestCentre(server);

    expect((await staff.post(`/v1/staff/enrolments/${enrolmentId}/cancel`)).status).toBe(404);
  });
});
