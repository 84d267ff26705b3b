import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { subtractAmount, sumAmounts } from '../../src/rules/money.js';
import {
  type BookingFamily,
  createBookingFamily,
  createBookingScenario,
} from '../fixtures/bookingScenario.js';
import type { MemberClient } from '../fixtures/families.js';
import { getSchedule } from '../fixtures/schedule.js';
import { publishClass } from '../fixtures/timetable.js';
import { publishNextTerm } from '../fixtures/waitingListScenario.js';
import { DEFAULT_TIME } from '../support/FakeClock.js';
import { startGatewayServer } from '../support/startGatewayServer.js';
import { startServerProcess } from '../support/startServerProcess.js';
import { actionNameArbitrary, runAction } from './modelActions.js';

const { server, gateway } = await startGatewayServer();
const secondProcess = await startServerProcess(server);
afterAll(secondProcess.kill);

const CAPACITY = 2;

async function setTime(isoTime: string): Promise<void> {
  server.clock.setTime(isoTime);
  await secondProcess.setTime(isoTime);
}

/**
 * Three families compete for four Tuesdays, three Thursdays and next term's two Tuesdays. The unequal
 * lengths give each move a difference to pay or refund. Staff, jobs and the first family use the first
 * server process, and the other families the second.
 */
async function createModel() {
  await setTime(DEFAULT_TIME);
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
  const secondServer = { ...server, url: secondProcess.url };
  const others = [
    await createBookingFamily(secondServer, centre, timetable),
    await createBookingFamily(secondServer, centre, timetable),
  ];
  const sessionIds = [...timetable.sessions, ...thursdays.sessions, ...successor.sessions].map(
    ({ id }) => id,
  );
  return { centre, sessionIds, bookingFamilies: [scenario, ...others] };
}

/** The sessions that the family's student is due to attend. */
async function listExpectedSessions(family: MemberClient) {
  const entries = await getSchedule(family);
  return entries.filter(({ state, isCancelled }) => !isCancelled && state !== 'absent_notified');
}

async function expectWithinCapacity(
  bookingFamilies: BookingFamily[],
  sessionIds: string[],
): Promise<void> {
  const entries = (
    await Promise.all(bookingFamilies.map(({ family }) => listExpectedSessions(family)))
  ).flat();
  for (const id of sessionIds) {
    expect(entries.filter(({ sessionId }) => sessionId === id).length).toBeLessThanOrEqual(
      CAPACITY,
    );
  }
}

async function expectOneMakeupPerUsedCredit(bookingFamily: BookingFamily): Promise<void> {
  const makeups = (await getSchedule(bookingFamily.family)).filter(({ isMakeup }) => isMakeup);
  const usedCredits = (await bookingFamily.listCredits()).filter(({ status }) => status === 'used');
  expect(usedCredits.map(({ makeup }) => makeup?.attendanceId).sort()).toEqual(
    makeups.map(({ attendanceId }) => attendanceId).sort(),
  );
}

/** The gateway, the payments, the invoices and the sessions received all sum to the same amount. */
async function expectBalancedAmounts(bookingFamily: BookingFamily): Promise<void> {
  const payments = await bookingFamily.listPayments();
  const invoices = await bookingFamily.listInvoices();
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
  const expectedSessions = await listExpectedSessions(bookingFamily.family);
  const availableCredits = (await bookingFamily.listCredits()).filter(
    ({ status }) => status === 'available',
  );
  const received = sumAmounts(
    [...expectedSessions, ...availableCredits].map(() => ({ amount: '15.00' })),
  );

  expect({ paid, invoiced, received }).toEqual({
    paid: charged,
    invoiced: charged,
    received: charged,
  });
}

const stepArbitrary = fc.record({
  name: actionNameArbitrary,
  familyIndex: fc.nat(2),
  choice: fc.nat(11),
});

/** Two families fill a class and the third joins its list. Random steps alone seldom reach this. */
const WAITING_LIST_STEPS = [
  { name: 'bookUpfront', familyIndex: 0, choice: 0 },
  { name: 'pay', familyIndex: 0, choice: 0 },
  { name: 'bookUpfront', familyIndex: 1, choice: 0 },
  { name: 'pay', familyIndex: 1, choice: 0 },
  { name: 'joinWaitingList', familyIndex: 2, choice: 0 },
] as const;

it(
  'keeps capacity, credits and money consistent in random sequences on two server processes',
  { timeout: 600_000 },
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 50, maxLength: 50 }),
      fc.boolean(),
      async (randomSteps, startsWithWaitingList) => {
        const steps = startsWithWaitingList ? [...WAITING_LIST_STEPS, ...randomSteps] : randomSteps;
        const { centre, sessionIds, bookingFamilies } = await createModel();
        for (const { name, familyIndex, choice } of steps) {
          const bookingFamily = bookingFamilies[familyIndex] as BookingFamily;
          await runAction(name, { server, setTime, centre, bookingFamily, sessionIds, choice });
          await expectWithinCapacity(bookingFamilies, sessionIds);
        }
        await server.runQueuedJobs();
        for (const bookingFamily of bookingFamilies) {
          await expectOneMakeupPerUsedCredit(bookingFamily);
          await expectBalancedAmounts(bookingFamily);
        }
      },
    );

    await fc.assert(property, { seed: 20270105, numRuns: 16, endOnFailure: true, unbiased: true });
  },
);
