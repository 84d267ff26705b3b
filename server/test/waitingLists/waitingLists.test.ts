import { expect, it } from 'vitest';
import { advanceWaitingLists } from '../../src/services/waitingLists/advanceWaitingLists.js';
import { createBookingScenario } from '../fixtures/bookingScenario.js';
import { createTestCentre } from '../fixtures/centres.js';
import { setLevel } from '../fixtures/levels.js';
import { addRelative } from '../fixtures/relatives.js';
import {
  createWaitingListScenario,
  findEntry,
  getBookingPrompts,
  requestJoin,
} from '../fixtures/waitingListScenario.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

it('lists a full class apart from the bookable ones, with the length of its list', async () => {
  const { classId, createOtherFamily } = await createWaitingListScenario(server);
  const { listClasses } = await createOtherFamily();

  expect(await listClasses()).toMatchObject({
    upfrontOptions: [],
    singleOptions: [],
    fullOptions: [{ classId, waitingCount: 2 }],
  });
});

it('gives positions in the order of joining', async () => {
  const { first, second } = await createWaitingListScenario(server);

  expect([first.entry.position, second.entry.position]).toEqual([1, 2]);
});

it('keeps the entry when a join is repeated', async () => {
  const { first, classId } = await createWaitingListScenario(server);

  await requestJoin(first, classId).expect(200, first.entry);
});

it('lowers the later positions when a student leaves', async () => {
  const { first, second } = await createWaitingListScenario(server);

  await first.family.api.delete(first.entryPath).expect(204);

  expect(await findEntry(second)).toMatchObject({ position: 1, offerExpiresAt: null });
});

it('refuses to join a class that has a spot', async () => {
  const bookingFamily = await createBookingScenario(server);

  const { body } = await requestJoin(
    bookingFamily,
    bookingFamily.timetable.classOffering.id,
  ).expect(409);

  expect(body.code).toBe('class_not_full');
});

it('refuses a student who is already in the class', async () => {
  const { occupant, classId } = await createWaitingListScenario(server);

  const { body } = await requestJoin(occupant, classId).expect(409);

  expect(body.code).toBe('already_booked');
});

it('refuses to join a class without a term', async () => {
  const scenario = await createBookingScenario(server, { classOffering: { termId: null } });

  const { body } = await requestJoin(scenario, scenario.timetable.classOffering.id).expect(409);

  expect(body.code).toBe('booking_type_unavailable');
});

it('refuses a student at another level', async () => {
  const { centre, timetable, classId, createOtherFamily } = await createWaitingListScenario(server);
  const otherFamily = await createOtherFamily();
  await setLevel(centre, otherFamily.student.id, timetable.getLevel(1).id);

  const { body } = await requestJoin(otherFamily, classId).expect(409);

  expect(body.code).toBe('level_mismatch');
});

it("does not let a family delete another's entry", async () => {
  const { first, second } = await createWaitingListScenario(server);

  await second.family.api.delete(first.entryPath).expect(404);
});

it('shows a relative no entry', async () => {
  const { first } = await createWaitingListScenario(server);
  const relative = await addRelative(server, first.family, [first.student.id]);

  expect((await getBookingPrompts({ family: relative })).waitingListEntries).toEqual([]);
});

it('removes a student whose level has changed', async () => {
  const { centre, timetable, first } = await createWaitingListScenario(server);
  await setLevel(centre, first.student.id, timetable.getLevel(3).id);

  await advanceWaitingLists(server.context);

  expect(await findEntry(first)).toBeUndefined();
});

it('empties the list once the last session has started', async () => {
  const { centre } = await createWaitingListScenario(server);
  server.clock.setTime('2027-03-23T16:00:00Z');

  await advanceWaitingLists(server.context);

  await centre.staff
    .get('/v1/staff/waiting-list-entries')
    .expect(200, { items: [], nextCursor: null });
});

it('lets staff add a student at the end of the list', async () => {
  const { centre, classId, createOtherFamily } = await createWaitingListScenario(server);
  const otherFamily = await createOtherFamily();

  await centre.staff
    .post('/v1/staff/waiting-list-entries')
    .send({ studentId: otherFamily.student.id, classId })
    .expect(200);

  expect(await findEntry(otherFamily)).toMatchObject({ classId, position: 3 });
});

it('lets staff remove a student', async () => {
  const { centre, classId, first, second } = await createWaitingListScenario(server);

  await centre.staff.delete(`/v1/staff/waiting-list-entries/${first.entry.id}`).expect(204);

  const { body } = await centre.staff
    .get('/v1/staff/waiting-list-entries')
    .query({ classId })
    .expect(200);
  expect(body.items).toMatchObject([{ id: second.entry.id, position: 1 }]);
});

it("hides a centre's entries from another centre's staff", async () => {
  const { classId } = await createWaitingListScenario(server);
  const otherCentre = await createTestCentre(server);

  const { body } = await otherCentre.staff
    .get('/v1/staff/waiting-list-entries')
    .query({ classId })
    .expect(200);

  expect(body.items).toEqual([]);
});
