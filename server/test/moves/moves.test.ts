import { describe, expect, it } from 'vitest';
import { createBookingFamily } from '../fixtures/bookingScenario.js';
import { fillClass, raiseInvoice } from '../fixtures/bookings.js';
import { bookMakeup } from '../fixtures/makeupSteps.js';
import { createMoveScenario, MOVED_COUNTS, UNMOVED_COUNTS } from '../fixtures/moveScenario.js';
import { publishTimetable } from '../fixtures/timetable.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

describe('POST /v1/enrolments/{enrolmentId}/move', () => {
  it('swaps the remaining sessions', async () => {
    const { moveClass, getSessionCounts } = await createMoveScenario(server);

    await moveClass();

    expect(await getSessionCounts()).toEqual(MOVED_COUNTS);
  });

  it('confirms a class at the same price without a payment or an invoice', async () => {
    const { moveClass } = await createMoveScenario(server);

    expect(await moveClass()).toMatchObject({ status: 'active', payment: null, invoice: null });
  });

  it('frees the old spot', async () => {
    const { moveClass, getSpotCount } = await createMoveScenario(server);

    await moveClass();

    expect(await getSpotCount('2027-02-09')).toBe(8);
  });

  it('moves to a class at the same time as the old one', async () => {
    const { moveClass, getSessionCounts } = await createMoveScenario(server, { weekday: 2 });

    await moveClass();

    expect(await getSessionCounts()).toEqual(MOVED_COUNTS);
  });

  it('makes one move of simultaneous requests with one key', async () => {
    const { moveClass } = await createMoveScenario(server);

    const moves = await Promise.all([1, 2, 3].map(() => moveClass({ idempotencyKey: 'key' })));

    expect(new Set(moves.map(({ enrolmentId }) => enrolmentId)).size).toBe(1);
  });

  it('accepts one of two simultaneous moves to different classes', async () => {
    const { requestMove, publishTarget } = await createMoveScenario(server);
    const { classOffering } = await publishTarget({ startTime: '18:00' });

    const responses = await Promise.all([
      requestMove(),
      requestMove({ classId: classOffering.id }),
    ]);

    expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual([
      'active',
      'enrolment_not_movable',
    ]);
  });

  it('answers class_full and keeps the old class', async () => {
    const { centre, target, requestMove, getSessionCounts } = await createMoveScenario(server, {
      capacity: 1,
    });
    await fillClass(server, centre, target.classOffering, { count: 1 });

    expect((await requestMove()).body.code).toBe('class_full');
    expect(await getSessionCounts()).toEqual(UNMOVED_COUNTS);
  });

  it('gives the last spot to one of a move and a simultaneous booking', async () => {
    const { centre, timetable, target, requestMove } = await createMoveScenario(server, {
      capacity: 1,
    });
    const { requestBooking } = await createBookingFamily(server, centre, timetable);

    const responses = await Promise.all([
      requestMove(),
      requestBooking({ classId: target.classOffering.id, expectedAmount: '150.00' }),
    ]);

    expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual([
      'active',
      'class_full',
    ]);
  });

  it("answers class_full for a spot that is held for another student's waiting list entry", async () => {
    const { centre, timetable, target, requestMove, cancelEnrolment } = await createMoveScenario(
      server,
      { capacity: 1 },
    );
    const classId = target.classOffering.id;
    const { book } = await createBookingFamily(server, centre, timetable);
    const { enrolmentId } = await book({ classId, expectedAmount: '150.00' });
    const { student } = await createBookingFamily(server, centre, timetable);
    await centre.staff
      .post('/v1/staff/waiting-list-entries')
      .send({ studentId: student.id, classId })
      .expect(200);
    await cancelEnrolment(enrolmentId);

    expect((await requestMove()).body.code).toBe('class_full');
  });

  it('answers price_changed for a refund that the member was not shown', async () => {
    const { requestMove } = await createMoveScenario(server, { pricePerSession: '12.00' });

    expect((await requestMove({ expectedDifference: '-45.00' })).body.code).toBe('price_changed');
  });

  it('answers already_booked for the current class', async () => {
    const { timetable, requestMove } = await createMoveScenario(server);

    const { body } = await requestMove({ classId: timetable.classOffering.id });

    expect(body.code).toBe('already_booked');
  });

  it("answers session_overlap for an overlap with the student's other booking", async () => {
    const { book, publishTarget, requestMove } = await createMoveScenario(server);
    const { classOffering } = await publishTarget({ startTime: '16:15' });
    await book({ classId: classOffering.id, expectedAmount: '150.00' });

    expect((await requestMove()).body.code).toBe('session_overlap');
  });

  it('answers level_mismatch for another level', async () => {
    const { timetable, publishTarget, requestMove } = await createMoveScenario(server);
    const { classOffering } = await publishTarget({ levelId: timetable.getLevel(3).id });

    expect((await requestMove({ classId: classOffering.id })).body.code).toBe('level_mismatch');
  });

  it('answers booking_type_unavailable for another term', async () => {
    const { centre, publishTarget, requestMove } = await createMoveScenario(server);
    const { classOffering } = await publishTarget({
      termId: (await publishTimetable(centre)).term.id,
    });

    const { body } = await requestMove({ classId: classOffering.id });

    expect(body.code).toBe('booking_type_unavailable');
  });

  it('answers booking_type_unavailable for another program', async () => {
    const { centre, timetable, publishTarget, requestMove } = await createMoveScenario(server);
    const { body: program } = await centre.staff
      .put('/v1/staff/programs/private')
      .send({ ...timetable.program, name: 'Private lessons' })
      .expect(200);
    const { classOffering } = await publishTarget({ programId: program.id });

    const { body } = await requestMove({ classId: classOffering.id });

    expect(body.code).toBe('booking_type_unavailable');
  });

  it('answers enrolment_not_movable for a single booking', async () => {
    const { book, publishTarget, requestMove } = await createMoveScenario(server);
    const thursdays = await publishTarget({ weekday: 4 });
    const { enrolmentId } = await book({
      classId: thursdays.classOffering.id,
      sessionId: thursdays.getSession('2027-02-11').id,
      expectedAmount: '15.00',
    });

    expect((await requestMove({}, enrolmentId)).body.code).toBe('enrolment_not_movable');
  });

  it('answers enrolment_not_movable once the last session has started', async () => {
    const { requestMove } = await createMoveScenario(server, { weekday: 2, startTime: '18:00' });
    server.clock.setTime('2027-03-23T16:00:00Z');

    expect((await requestMove()).body.code).toBe('enrolment_not_movable');
  });

  it('answers account_overdue while a payment is overdue', async () => {
    const { centre, family, requestMove } = await createMoveScenario(server);
    await raiseInvoice(centre, family.accountId);

    expect((await requestMove()).body.code).toBe('account_overdue');
  });
});

describe('credits in a move', () => {
  it('voids the unused credit of a removed session', async () => {
    const { cancelSession, moveClass, listCredits } = await createMoveScenario(server);
    await cancelSession('2027-02-09');

    await moveClass();

    expect(await listCredits()).toEqual([]);
  });

  it('carries over a session whose credit is unused', async () => {
    const { cancelSession, listMoveOptions } = await createMoveScenario(server);
    await cancelSession('2027-02-09');

    expect((await listMoveOptions()).currentClass.unusedAmount).toBe('150.00');
  });

  it('keeps the credit of a past session', async () => {
    const { cancelSession, moveClass, listCredits } = await createMoveScenario(server);
    await cancelSession('2027-01-19');
    server.clock.setTime('2027-01-20T12:00:00Z');

    await moveClass();

    expect(await listCredits()).toMatchObject([{ status: 'available' }]);
  });

  it('does not carry over a session whose credit was used', async () => {
    const scenario = await createMoveScenario(server);
    const { cancelSession, publishTarget, listMoveOptions } = scenario;
    const thursdays = await publishTarget({ weekday: 4 });
    await cancelSession('2027-02-09');
    await bookMakeup(scenario, thursdays.getSession('2027-02-11'));

    expect((await listMoveOptions()).currentClass.unusedAmount).toBe('135.00');
  });
});
