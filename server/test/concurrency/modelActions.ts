import { randomUUID } from 'node:crypto';
import { addMinutes, addSeconds } from 'date-fns';
import fc from 'fast-check';
import type { Response } from 'supertest';
import type { MoveOptions } from '../../src/models/schemas/moves.js';
import { isPositiveAmount } from '../../src/rules/money.js';
import { expireReservations } from '../../src/services/booking/expireReservations.js';
import { advanceWaitingLists } from '../../src/services/waitingLists/advanceWaitingLists.js';
import type { BookingFamily } from '../fixtures/bookingScenario.js';
import type { TestCentre } from '../fixtures/centres.js';
import { getSchedule } from '../fixtures/schedule.js';
import { findEntry, getBookingPrompts, requestJoin } from '../fixtures/waitingListScenario.js';
import type { TestServer } from '../support/testServer.js';

interface ActionContext {
  server: TestServer;
  /** Sets the clock of every server process. */
  setTime: (isoTime: string) => Promise<void>;
  centre: TestCentre;
  bookingFamily: BookingFamily;
  sessionIds: string[];
  /** Selects the action's target among those that exist. */
  choice: number;
}

function selectItem<Item>(items: Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

/** An action may be refused with a conflict, but must not fail in any other way. */
function assertSuccessOrConflict({ status, text }: Response): void {
  if (status !== 200 && status !== 409) {
    throw new Error(`Expected status 200 or 409, received ${status}: ${text}`);
  }
}

async function bookOption(
  { bookingFamily, choice }: ActionContext,
  listName: 'upfrontOptions' | 'singleOptions',
) {
  const option = selectItem((await bookingFamily.listClasses())[listName], choice);
  if (option) {
    const { classId, sessionId, amount } = option;
    assertSuccessOrConflict(
      await bookingFamily.requestBooking({ classId, sessionId, expectedAmount: amount }),
    );
  }
}

/** A held spot is never lost to another family, so only the student's own sessions can refuse it. */
async function bookHeldSpot({ family, student, requestBooking }: BookingFamily, classId: string) {
  const { body } = await family.api.get(`/v1/students/${student.id}/classes/${classId}/offer`);
  if (body.option && !body.option.conflict) {
    await requestBooking({ classId, expectedAmount: body.option.amount }).expect(200);
  }
}

async function submitCard(
  { bookingFamily, choice }: ActionContext,
  cardId: 'succeeds' | 'declines',
) {
  const payment = selectItem((await bookingFamily.getOverview()).pendingPayments, choice);
  if (payment) {
    await bookingFamily.completeCheckout(payment, cardId);
  }
}

/** In order of creation, which unlike the order of ids is the same on every run. */
async function selectEnrolment(
  { centre, bookingFamily, choice }: ActionContext,
  status?: 'active',
) {
  const { body } = await centre.staff
    .get('/v1/staff/enrolments')
    .query({ studentId: bookingFamily.student.id, status })
    .expect(200);
  const enrolments: { id: string; createdAt: string }[] = body.items;
  enrolments.sort((first, second) => first.createdAt.localeCompare(second.createdAt));
  return selectItem(enrolments, choice);
}

async function moveEnrolment(context: ActionContext, actor: 'holder' | 'staff') {
  const { centre, bookingFamily, choice } = context;
  const enrolment = await selectEnrolment(context, 'active');
  if (!enrolment) {
    return;
  }
  const response = await bookingFamily.family.api.get(
    `/v1/enrolments/${enrolment.id}/move-options`,
  );
  assertSuccessOrConflict(response);
  const { options = [] }: Partial<MoveOptions> = response.body;
  const option = selectItem(options, choice);
  if (!option) {
    return;
  }

  const input = { classId: option.classId, idempotencyKey: randomUUID() };
  if (actor === 'holder') {
    assertSuccessOrConflict(
      await bookingFamily.family.api
        .post(`/v1/enrolments/${enrolment.id}/move`)
        .send({ ...input, expectedDifference: option.price.difference }),
    );
  } else if (!isPositiveAmount(option.price.amountDue)) {
    // The model balances invoices against card charges, and staff would leave one unpaid.
    assertSuccessOrConflict(
      await centre.staff.post(`/v1/staff/enrolments/${enrolment.id}/move`).send(input),
    );
  }
}

const ACTIONS = {
  bookUpfront: (context) => bookOption(context, 'upfrontOptions'),
  bookSingle: (context) => bookOption(context, 'singleOptions'),
  pay: (context) => submitCard(context, 'succeeds'),
  decline: (context) => submitCard(context, 'declines'),
  async expireReservation({ server, setTime, choice }) {
    await setTime(addMinutes(server.clock.now(), 10).toISOString());
    if (choice % 2 === 0) {
      await expireReservations(server.context);
    }
  },
  async joinWaitingList({ bookingFamily, choice }) {
    const option = selectItem((await bookingFamily.listClasses()).fullOptions, choice);
    if (option) {
      assertSuccessOrConflict(await requestJoin(bookingFamily, option.classId));
    }
  },
  async leaveWaitingList({ bookingFamily }) {
    const entry = await findEntry(bookingFamily);
    if (entry) {
      await bookingFamily.family.api.delete(`/v1/waiting-list-entries/${entry.id}`).expect(204);
    }
  },
  async acceptOffer({ server, bookingFamily }) {
    await advanceWaitingLists(server.context);
    const entry = await findEntry(bookingFamily);
    if (entry?.offerExpiresAt) {
      await bookHeldSpot(bookingFamily, entry.classId);
    }
  },
  async expireOffer({ server, setTime, bookingFamily }) {
    await advanceWaitingLists(server.context);
    const entry = await findEntry(bookingFamily);
    if (entry?.offerExpiresAt) {
      await setTime(entry.offerExpiresAt);
    }
  },
  async renew({ bookingFamily, choice }) {
    const { renewals } = await getBookingPrompts(bookingFamily);
    const renewal = selectItem(renewals, choice);
    if (renewal) {
      // Current students can outnumber the spots that remain, so a refusal is possible.
      assertSuccessOrConflict(
        await bookingFamily.requestBooking({ classId: renewal.classId, expectedAmount: '30.00' }),
      );
    }
  },
  async declineRenewal({ bookingFamily, choice }) {
    const renewal = selectItem((await getBookingPrompts(bookingFamily)).renewals, choice);
    if (renewal) {
      await bookingFamily.family.api
        .post('/v1/declined-renewals')
        .send({ studentId: bookingFamily.student.id, classId: renewal.classId })
        .expect(204);
    }
  },
  async reportAbsence({ bookingFamily, choice }) {
    const entry = selectItem(await getSchedule(bookingFamily.family), choice);
    if (entry) {
      assertSuccessOrConflict(
        await bookingFamily.family.api
          .put(`/v1/attendances/${entry.attendanceId}/absence`)
          .send({}),
      );
    }
  },
  async withdrawAbsence({ bookingFamily, choice }) {
    const absences = (await getSchedule(bookingFamily.family)).filter(
      ({ state }) => state === 'absent_notified',
    );
    const entry = selectItem(absences, choice);
    if (entry) {
      assertSuccessOrConflict(
        await bookingFamily.family.api.delete(`/v1/attendances/${entry.attendanceId}/absence`),
      );
    }
  },
  async bookMakeup({ bookingFamily, sessionIds, choice }) {
    const credit = selectItem(await bookingFamily.listCredits(), choice);
    if (credit) {
      const sessionId = selectItem(sessionIds, choice);
      assertSuccessOrConflict(
        await bookingFamily.family.api.post(`/v1/credits/${credit.id}/makeup`).send({ sessionId }),
      );
    }
  },
  moveClass: (context) => moveEnrolment(context, 'holder'),
  moveClassAsStaff: (context) => moveEnrolment(context, 'staff'),
  async cancelEnrolment(context) {
    const enrolment = await selectEnrolment(context);
    if (enrolment) {
      await context.centre.staff.post(`/v1/staff/enrolments/${enrolment.id}/cancel`).expect(200);
    }
  },
  async cancelSession({ centre, sessionIds, choice }) {
    await centre.staff
      .post(`/v1/staff/sessions/${selectItem(sessionIds, choice)}/cancel`)
      .send({})
      .expect(200);
  },
} satisfies Record<string, (context: ActionContext) => Promise<void>>;

type ActionName = keyof typeof ACTIONS;

const WEIGHT_BY_ACTION: Record<ActionName, number> = {
  bookUpfront: 4,
  bookSingle: 3,
  pay: 7,
  decline: 1,
  expireReservation: 2,
  joinWaitingList: 3,
  leaveWaitingList: 1,
  acceptOffer: 5,
  expireOffer: 1,
  renew: 2,
  declineRenewal: 1,
  reportAbsence: 4,
  withdrawAbsence: 2,
  bookMakeup: 5,
  moveClass: 5,
  moveClassAsStaff: 1,
  cancelEnrolment: 1,
  cancelSession: 1,
};

export const actionNameArbitrary = fc.oneof(
  ...Object.entries(WEIGHT_BY_ACTION).map(([name, weight]) => ({
    arbitrary: fc.constant(name as ActionName),
    weight,
  })),
);

export async function runAction(name: ActionName, context: ActionContext): Promise<void> {
  await ACTIONS[name](context);
  // Distinct creation times keep lists in the same order on every run of a seed.
  await context.setTime(addSeconds(context.server.clock.now(), 1).toISOString());
}
