import { describe, expect, it } from 'vitest';
import { advanceWaitingLists } from '../../src/services/waitingLists/advanceWaitingLists.js';
import type { BookingFamily } from '../fixtures/bookingScenario.js';
import { createMoveScenario } from '../fixtures/moveScenario.js';
import { getSchedule } from '../fixtures/schedule.js';
import { publishClass, republishRow } from '../fixtures/timetable.js';
import {
  createWaitingListScenario,
  enrolUpfront,
  findEntry,
} from '../fixtures/waitingListScenario.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function reportAbsence({ family }: BookingFamily, missedSessionId: string): Promise<void> {
  const entry = (await getSchedule(family)).find(({ sessionId }) => sessionId === missedSessionId);
  await family.api.put(`/v1/attendances/${entry?.attendanceId}/absence`).send({}).expect(200);
}

async function bookMakeup(
  { family, listCredits }: BookingFamily,
  sessionId: string,
): Promise<void> {
  const [credit] = await listCredits();
  await family.api.post(`/v1/credits/${credit?.id}/makeup`).send({ sessionId }).expect(200);
}

describe('a student with a make-up in the class', () => {
  /** The make-up replaces one of 10 Tuesdays with one of 10 Mondays. */
  async function createMoveWithMakeup() {
    const scenario = await createMoveScenario(server);
    await reportAbsence(scenario, scenario.timetable.getSession('2027-02-09').id);
    await bookMakeup(scenario, scenario.target.getSession('2027-02-08').id);
    return scenario;
  }

  it('is offered the term without that session', async () => {
    const { listMoveOptions } = await createMoveWithMakeup();

    expect((await listMoveOptions()).options).toMatchObject([
      { sessionCount: 9, amount: '135.00', conflict: null, price: { difference: '0.00' } },
    ]);
  });

  it('moves into it and keeps the make-up', async () => {
    const { moveClass, getSessionCounts } = await createMoveWithMakeup();

    await moveClass();

    expect(await getSessionCounts()).toEqual({ oldClass: 0, newClass: 10 });
  });

  it('accepts a waiting list offer', async () => {
    const { centre, timetable, occupant, first } = await createWaitingListScenario(server);
    const thursdays = await publishClass(centre, timetable, { weekday: 4 });
    const makeupSessionId = timetable.getSession('2027-01-12').id;
    await enrolUpfront(centre, first, thursdays.classOffering.id);
    await reportAbsence(first, thursdays.getSession('2027-01-14').id);
    await reportAbsence(occupant, makeupSessionId);
    await bookMakeup(first, makeupSessionId);
    await republishRow(centre, 'classes', timetable.classOffering, { capacity: 2 }).expect(200);
    await advanceWaitingLists(server.context);

    await first.book({ expectedAmount: '165.00' });

    expect(await findEntry(first)).toBeUndefined();
  });
});
