import { describe, expect, it } from 'vitest';
import { createBookingFamily, createBookingScenario } from '../fixtures/bookingScenario.js';
import { fillClass, raiseInvoice } from '../fixtures/bookings.js';
import { setLevel } from '../fixtures/levels.js';
import { bookMakeup, reportAbsence } from '../fixtures/makeupSteps.js';
import { publishClass } from '../fixtures/timetable.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const buildConflict = (code: string) => ({ status: 409, body: { code } });

describe('booking without a gateway', () => {
  it("confirms at once, with an invoice due on the first session's date", async () => {
    const { book } = await createBookingScenario(server);

    expect(await book()).toMatchObject({
      status: 'active',
      payment: null,
      invoice: {
        status: 'unpaid',
        amount: '180.00',
        dueOn: '2027-01-05',
        description: 'Swimming · Stage 2, Spring term',
        studentFirstName: 'Mia',
      },
    });
  });

  it('takes a spot in one session only for a single', async () => {
    const { book, selectSingle, getSpotCount } = await createBookingScenario(server);

    await book(selectSingle('2027-02-09'));

    expect([await getSpotCount('2027-02-09'), await getSpotCount('2027-02-16')]).toEqual([7, 8]);
  });

  it('returns the first booking when the request is repeated', async () => {
    const { book } = await createBookingScenario(server);
    const first = await book({ idempotencyKey: 'key' });

    expect(await book({ idempotencyKey: 'key' })).toEqual(first);
  });

  it('accepts an idempotency key that another account has used', async () => {
    const { centre, timetable, book } = await createBookingScenario(server);
    const other = await createBookingFamily(server, centre, timetable);
    const first = await book({ idempotencyKey: 'key' });

    expect((await other.book({ idempotencyKey: 'key' })).enrolmentId).not.toBe(first.enrolmentId);
  });

  it('accepts the idempotency key of a refused request', async () => {
    const { book, requestBooking } = await createBookingScenario(server);
    await requestBooking({ idempotencyKey: 'key', expectedAmount: '150.00' }).expect(409);

    expect((await book({ idempotencyKey: 'key' })).status).toBe('active');
  });

  it('accepts a session that overlaps a cancelled one', async () => {
    const { centre, timetable, book, selectSingle, cancelSession } =
      await createBookingScenario(server);
    const { classOffering, getSession } = await publishClass(centre, timetable);
    const single = selectSingle('2027-02-09');
    await book(single);
    await cancelSession('2027-02-09');

    const sessionId = getSession('2027-02-09').id;
    const { status } = await book({ ...single, classId: classOffering.id, sessionId });

    expect(status).toBe('active');
  });

  it('accepts a class that starts when a booked one ends', async () => {
    const { centre, timetable, book } = await createBookingScenario(server);
    const { classOffering } = await publishClass(centre, timetable, { startTime: '16:30' });
    await book();

    expect((await book({ classId: classOffering.id })).status).toBe('active');
  });
});

describe('refused bookings', () => {
  it('answers price_changed when expectedAmount differs', async () => {
    const { requestBooking } = await createBookingScenario(server);
    server.clock.setTime('2027-01-19T16:00:00Z');

    expect(await requestBooking({ expectedAmount: '150.00' })).toMatchObject(
      buildConflict('price_changed'),
    );
  });

  it('answers class_full when one session of the term has no spot', async () => {
    const { centre, timetable, requestBooking } = await createBookingScenario(server);
    const sessionId = timetable.getSession('2027-02-09').id;
    await fillClass(server, centre, timetable.classOffering, { sessionId });

    expect(await requestBooking()).toMatchObject(buildConflict('class_full'));
  });

  it("answers class_full for an absentee's spot", async () => {
    const { centre, timetable, family, book, selectSingle } = await createBookingScenario(server, {
      classOffering: { capacity: 1 },
    });
    const other = await createBookingFamily(server, centre, timetable);
    await book();
    await reportAbsence(family, timetable.getSession('2027-02-09'));

    expect(await other.requestBooking(selectSingle('2027-02-09'))).toMatchObject(
      buildConflict('class_full'),
    );
  });

  it('answers class_full when a make-up has the last spot', async () => {
    const scenario = await createBookingScenario(server);
    const { centre, timetable, book, cancelSession } = scenario;
    const thursdays = await publishClass(centre, timetable, { weekday: 4, capacity: 1 });
    const session = thursdays.getSession('2027-02-11');
    const other = await createBookingFamily(server, centre, timetable);
    await book();
    await cancelSession('2027-02-09');
    await bookMakeup(scenario, session);

    const response = await other.requestBooking({
      classId: thursdays.classOffering.id,
      sessionId: session.id,
      expectedAmount: '15.00',
    });

    expect(response).toMatchObject(buildConflict('class_full'));
  });

  it('answers already_booked for a term that includes a booked single', async () => {
    const { book, selectSingle, requestBooking } = await createBookingScenario(server);
    await book(selectSingle('2027-02-09'));

    expect(await requestBooking()).toMatchObject(buildConflict('already_booked'));
  });

  it('answers session_overlap for a class that starts during a booked one', async () => {
    const { centre, timetable, book, requestBooking } = await createBookingScenario(server);
    const { classOffering } = await publishClass(centre, timetable, { startTime: '16:29' });
    await book();

    expect(await requestBooking({ classId: classOffering.id })).toMatchObject(
      buildConflict('session_overlap'),
    );
  });

  it('answers level_mismatch after the student has moved level', async () => {
    const { centre, timetable, student, requestBooking } = await createBookingScenario(server);
    await setLevel(centre, student.id, timetable.getLevel(3).id);

    expect(await requestBooking()).toMatchObject(buildConflict('level_mismatch'));
  });

  it('answers account_overdue while an invoice is overdue', async () => {
    const { centre, family, requestBooking } = await createBookingScenario(server);
    await raiseInvoice(centre, family.accountId);

    expect(await requestBooking()).toMatchObject(buildConflict('account_overdue'));
  });

  it('answers booking_type_unavailable for a single in an upfrontOnly term', async () => {
    const { requestBooking, selectSingle } = await createBookingScenario(server, {
      term: { upfrontOnly: true },
    });

    expect(await requestBooking(selectSingle('2027-02-09'))).toMatchObject(
      buildConflict('booking_type_unavailable'),
    );
  });

  it('answers booking_closed for a session that has started', async () => {
    const { requestBooking, selectSingle } = await createBookingScenario(server);
    server.clock.setTime('2027-01-05T16:00:00Z');

    expect(await requestBooking(selectSingle('2027-01-05'))).toMatchObject(
      buildConflict('booking_closed'),
    );
  });

  it('answers session_cancelled for a cancelled session', async () => {
    const { requestBooking, selectSingle, cancelSession } = await createBookingScenario(server);
    await cancelSession('2027-02-09');

    expect(await requestBooking(selectSingle('2027-02-09'))).toMatchObject(
      buildConflict('session_cancelled'),
    );
  });

  it('answers idempotency_key_reused when the key comes with another request', async () => {
    const { book, requestBooking, selectSingle } = await createBookingScenario(server);
    await book({ ...selectSingle('2027-02-09'), idempotencyKey: 'key' });

    const response = await requestBooking({ ...selectSingle('2027-02-16'), idempotencyKey: 'key' });

    expect(response).toMatchObject(buildConflict('idempotency_key_reused'));
  });

  it("answers 404 for another family's student", async () => {
    const { centre, timetable, requestBooking } = await createBookingScenario(server);
    const other = await createBookingFamily(server, centre, timetable);

    expect((await requestBooking({ studentId: other.student.id })).status).toBe(404);
  });

  it("answers 404 for another centre's class", async () => {
    const { requestBooking } = await createBookingScenario(server);
    const other = await createBookingScenario(server);

    expect((await requestBooking({ classId: other.timetable.classOffering.id })).status).toBe(404);
  });
});
