import { expect, it } from 'vitest';
import { sendExpiryReminders } from '../../src/services/credits/sendExpiryReminders.js';
import { createAbsenceScenario } from '../fixtures/absenceScenario.js';
import { disableNotifications, listEmails } from '../fixtures/notifications.js';
import { publishClass } from '../fixtures/timetable.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** Mia's credit lasts until 11 March. */
async function createReminderScenario(timezone = 'Europe/London') {
  const mia = await createAbsenceScenario(server, { centre: { timezone } });
  const credit = await mia.earnCredit(mia.session);

  async function countRemindersAt(isoTime: string) {
    server.clock.setTime(isoTime);
    await sendExpiryReminders(server.context);
    return (await listEmails(server, mia.family, 'runs out soon')).length;
  }
  return { mia, credit, countRemindersAt };
}

it.each([
  ['8 days before expiry', 0, 'Europe/London', '2027-03-03T12:00:00Z'],
  ['before 09:00', 0, 'Europe/London', '2027-03-04T08:59:59Z'],
  ['at 09:00, 7 days before expiry', 1, 'Europe/London', '2027-03-04T09:00:00Z'],
  ['at 19:00', 0, 'Europe/London', '2027-03-04T19:00:00Z'],
  ['after expiry', 0, 'Europe/London', '2027-03-12T12:00:00Z'],
  ['at 09:00 in Sydney', 1, 'Australia/Sydney', '2027-03-03T22:00:00Z'],
  ['at night in Sydney', 0, 'Australia/Sydney', '2027-03-04T12:00:00Z'],
])('a run %s sends %i reminders', async (_condition, expectedCount, timezone, isoTime) => {
  const { countRemindersAt } = await createReminderScenario(timezone);

  expect(await countRemindersAt(isoTime)).toBe(expectedCount);
});

it('sends no second reminder on the next day', async () => {
  const { countRemindersAt } = await createReminderScenario();
  await countRemindersAt('2027-03-04T09:00:00Z');

  expect(await countRemindersAt('2027-03-05T09:00:00Z')).toBe(1);
});

it('sends one reminder from two simultaneous runs', async () => {
  const { countRemindersAt } = await createReminderScenario();
  server.clock.setTime('2027-03-04T09:00:00Z');

  await Promise.all([sendExpiryReminders(server.context), sendExpiryReminders(server.context)]);

  expect(await countRemindersAt('2027-03-04T09:00:00Z')).toBe(1);
});

it('sends no reminder for a used credit', async () => {
  const { mia, credit, countRemindersAt } = await createReminderScenario();
  const thursdayClass = await publishClass(mia.centre, mia.timetable, { weekday: 4 });
  await mia.requestMakeup(credit, thursdayClass.getSession('2027-03-11')).expect(200);

  expect(await countRemindersAt('2027-03-04T09:00:00Z')).toBe(0);
});

it('sends no reminder on the day that the credit was issued', async () => {
  const { mia, credit, countRemindersAt } = await createReminderScenario();
  const thursdayClass = await publishClass(mia.centre, mia.timetable, { weekday: 4 });
  const makeupSession = thursdayClass.getSession('2027-03-11');
  await mia.requestMakeup(credit, makeupSession).expect(200);
  server.clock.setTime('2027-03-08T10:00:00Z');
  await mia.earnCredit(makeupSession);

  expect(await countRemindersAt('2027-03-08T11:00:00Z')).toBe(0);
});

it('sends no email when the member has switched it off', async () => {
  const { mia, countRemindersAt } = await createReminderScenario();
  await disableNotifications(mia.family, 'makeups', 'email');

  expect(await countRemindersAt('2027-03-04T09:00:00Z')).toBe(0);
});
