import fc from 'fast-check';
import { expect, it } from 'vitest';
import { subtractAmount, sumAmounts } from '../../src/rules/money.js';
import { type Booker, createBooker, createBookingScenario } from '../fixtures/bookingScenario.js';
import { publishClass } from '../fixtures/timetable.js';
import { publishNextTerm } from '../fixtures/waitingListScenario.js';
import { DEFAULT_TIME } from '../support/FakeClock.js';
import { startGatewayServer } from '../support/startGatewayServer.js';
import { actionNameArbitrary, listSchedule, runAction } from './modelActions.js';

const { server, gateway } = await startGatewayServer();

const CAPACITY = 2;

/**
 * Three families compete for four Tuesdays, three Thursdays and next term's two Tuesdays. The unequal
 * lengths give each move a difference to pay or refund.
 */
async function createModel() {
  server.clock.setTime(DEFAULT_TIME);
  const scenario = await createBookingScenario(server, {
    term: { startDate: '2027-01-11', endDate: '2027-02-02' },
    classOffering: { capacity: CAPACITY },
  });
  const { centre, timetable } = scenario;
  const thursdays = await publishClass(centre, timetable, { weekday: 4, capacity: CAPACITY });
  const term = await publishNextTerm(centre, {
    startDate: '2027-02-08',
    endDate: '2027-02-21',
    priorityEndsAt: '2027-02-01T00:00:00Z',
  });
  const successor = await publishClass(centre, { ...timetable, term }, { capacity: CAPACITY });
  const others = await Promise.all([1, 2].map(() => createBooker(server, centre, timetable)));
  const sessionIds = [...timetable.sessions, ...thursdays.sessions, ...successor.sessions].map(
    ({ id }) => id,
  );
  return { centre, sessionIds, bookers: [scenario, ...others] };
}

async function expectWithinCapacity(bookers: Booker[], sessionIds: string[]): Promise<void> {
  const entries = (await Promise.all(bookers.map(listSchedule))).flat();
  const attending = entries.filter(
    ({ state, isCancelled }) => !isCancelled && state !== 'absent_notified',
  );
  for (const id of sessionIds) {
    expect(attending.filter(({ sessionId }) => sessionId === id).length).toBeLessThanOrEqual(
      CAPACITY,
    );
  }
}

async function expectOneMakeupPerUsedCredit(booker: Booker): Promise<void> {
  const makeups = (await listSchedule(booker)).filter(({ isMakeup }) => isMakeup);
  const usedCredits = (await booker.listCredits()).filter(({ status }) => status === 'used');
  expect(usedCredits.map(({ makeup }) => makeup?.attendanceId).sort()).toEqual(
    makeups.map(({ attendanceId }) => attendanceId).sort(),
  );
}

/** The gateway, the payments, the invoices and the sessions received all come to one amount. */
async function expectBalancedAmounts(booker: Booker): Promise<void> {
  const payments = await booker.listPayments();
  const invoices = await booker.listInvoices();
  const charged = sumAmounts(
    payments.map(({ id }) => ({ amount: gateway.ledger.getNetCharge(id) })),
  );
  const paid = subtractAmount(
    sumAmounts(payments.filter(({ status }) => status === 'succeeded')),
    sumAmounts(payments.flatMap(({ refunds }) => refunds)),
  );
  const invoiced = sumAmounts(
    invoices.map(({ amount, refundedAmount }) => ({
      amount: subtractAmount(amount, refundedAmount),
    })),
  );
  const sessionsHeld = (await listSchedule(booker)).filter(
    ({ state, isCancelled }) => !isCancelled && state !== 'absent_notified',
  );
  const creditsHeld = (await booker.listCredits()).filter(({ status }) => status === 'available');
  const received = sumAmounts([...sessionsHeld, ...creditsHeld].map(() => ({ amount: '15.00' })));

  expect({ paid, invoiced, received }).toEqual({
    paid: charged,
    invoiced: charged,
    received: charged,
  });
}

const stepArbitrary = fc.record({
  name: actionNameArbitrary,
  bookerIndex: fc.nat(2),
  choice: fc.nat(11),
});

/** Two families fill a class and the third joins its list. Random steps alone seldom reach this. */
const WAITING_LIST_STEPS = [
  { name: 'bookUpfront', bookerIndex: 0, choice: 0 },
  { name: 'pay', bookerIndex: 0, choice: 0 },
  { name: 'bookUpfront', bookerIndex: 1, choice: 0 },
  { name: 'pay', bookerIndex: 1, choice: 0 },
  { name: 'joinWaitingList', bookerIndex: 2, choice: 0 },
] as const;

it(
  'keeps capacity, credits and money consistent in random sequences',
  { timeout: 600_000 },
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 50, maxLength: 50 }),
      fc.boolean(),
      async (randomSteps, startsWithWaitingList) => {
        const steps = startsWithWaitingList ? [...WAITING_LIST_STEPS, ...randomSteps] : randomSteps;
        const { centre, sessionIds, bookers } = await createModel();
        for (const { name, bookerIndex, choice } of steps) {
          const booker = bookers[bookerIndex] as Booker;
          await runAction(name, { server, centre, booker, sessionIds, choice });
          await expectWithinCapacity(bookers, sessionIds);
        }
        await server.runQueuedJobs();
        for (const booker of bookers) {
          await expectOneMakeupPerUsedCredit(booker);
          await expectBalancedAmounts(booker);
        }
      },
    );

    await fc.assert(property, { seed: 20270105, numRuns: 16, endOnFailure: true, unbiased: true });
  },
);
