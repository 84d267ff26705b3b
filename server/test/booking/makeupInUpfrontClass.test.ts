import { describe, expect, it } from 'vitest';
import { advanceWaitingLists } from '../../src/services/waitingLists/advanceWaitingLists.js';
import { bookMakeup, reportAbsence } from '../fixtures/makeupSteps.js';
import { createMoveScenario } from '../fixtures/moveScenario.js';
import { publishClass, republishRow } from '../fixtures/timetable.js';
import {
  createWaitingListScenario,
  enrolUpfront,
  findEntry,
} from '../fixtures/waitingListScenario.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

describe('a student with a make-up in the class', () => {
  /** The make-up replaces one of 10 Tuesdays with one of 10 Mondays. */
  async function createMoveWithMakeup() {
    const scenario = await createMoveScenario(server);
    await reportAbsence(scenario.family, scenario.timetable.getSession('2027-02-09'));
    await bookMakeup(scenario, scenario.target.getSession('2027-02-08'));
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
    const makeupSession = timetable.getSession('2027-01-12');
    await enrolUpfront(centre, first, thursdays.classOffering.id);
    await reportAbsence(first.family, thursdays.getSession('2027-01-14'));
    await reportAbsence(occupant.family, makeupSession);
    await bookMakeup(first, makeupSession);
    await republishRow(centre, 'classes', timetable.classOffering, { capacity: 2 }).expect(200);
    await advanceWaitingLists(server.context);

    await first.book({ expectedAmount: '165.00' });

    expect(await findEntry(first)).toBeUndefined();
  });
});
