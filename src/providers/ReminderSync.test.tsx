import { act, waitFor } from '@testing-library/react-native';
import { addWeeks } from 'date-fns';
import { buildScheduleEntry } from '../../test/fixtures/schedule';
import { buildMembership, NOW } from '../../test/fixtures/session';
import { leo } from '../../test/fixtures/students';
import { createTestServices, type TestServices } from '../../test/support/createTestServices';
import { renderScreen } from '../../test/support/renderScreen';
import { parsePushData } from '../services/pushData';
import { ReminderSync } from './ReminderSync';

const buildLaterEntry = (weekCount: number) =>
  buildScheduleEntry({
    sessionId: `session-week-${weekCount}`,
    startsAt: addWeeks(NOW, weekCount).toISOString(),
  });

async function scheduleReminders(entries = [buildScheduleEntry()], reminderLeadMinutes = 60) {
  const services = createTestServices();
  services.push.permission = 'granted';
  services.preferencesStore.setState({ areRemindersEnabled: true, reminderLeadMinutes });
  services.api.respondTo('GET /v1/schedule', entries);
  await renderScreen(ReminderSync, { services });
  await waitFor(() => expect(services.push.scheduledNotifications).not.toEqual([]));
  return services;
}

it('schedules a reminder at the lead time', async () => {
  const { push } = await scheduleReminders();

  expect(push.scheduledNotifications).toMatchObject([
    {
      showAt: new Date('2027-01-12T15:30:00Z'),
      title: 'Swimming for Mia',
      body: 'Today at 16:30 · Teaching Pool',
    },
  ]);
});

it('gives a reminder the data that opens its session', async () => {
  const { push } = await scheduleReminders();

  expect(parsePushData(push.scheduledNotifications[0]?.data)).toEqual({
    type: 'session',
    attendanceId: 'attendance-1',
    membershipId: buildMembership().id,
  });
});

it('skips a lesson whose reminder time has passed', async () => {
  const { push } = await scheduleReminders([buildScheduleEntry(), buildLaterEntry(1)], 24 * 60);

  expect(push.scheduledNotifications).toMatchObject([
    { body: 'Tomorrow at 14:30 · Teaching Pool' },
  ]);
});

it.each([{ isCancelled: true }, { state: 'absent_notified' as const }])(
  'skips a lesson with %j',
  async (overrides) => {
    const { push } = await scheduleReminders([buildScheduleEntry(overrides), buildLaterEntry(1)]);

    expect(push.scheduledNotifications).toHaveLength(1);
  },
);

it('reminds once for siblings in one session', async () => {
  const siblingEntry = buildScheduleEntry({ student: leo });

  const { push } = await scheduleReminders([buildScheduleEntry(), siblingEntry]);

  expect(push.scheduledNotifications).toMatchObject([{ title: 'Swimming for Mia & Leo' }]);
});

it('schedules at most the 64 reminders that iOS keeps', async () => {
  const entries = Array.from({ length: 70 }, (_, index) => buildLaterEntry(index + 1));

  const { push } = await scheduleReminders(entries);

  expect(push.scheduledNotifications).toHaveLength(64);
});

it('drops a reminder when a reload shows its lesson cancelled', async () => {
  const { api, foreground, push } = await scheduleReminders();
  api.respondTo('GET /v1/schedule', [buildScheduleEntry({ isCancelled: true })]);

  act(() => foreground.setInForeground(false));
  act(() => foreground.setInForeground(true));

  await waitFor(() => expect(push.scheduledNotifications).toEqual([]));
});

describe('clearing reminders', () => {
  it.each<[string, (services: TestServices) => void]>([
    [
      'turning them off',
      ({ preferencesStore }) => void preferencesStore.setState({ areRemindersEnabled: false }),
    ],
    ['sign-out', ({ session }) => session.endSession('voluntary')],
    ['a switch', ({ session }) => session.switchMembership(buildMembership({ id: 'other' }))],
    ['revocation', ({ session }) => session.removeMembership(buildMembership().id)],
  ])('follows %s', async (_name, changeState) => {
    const services = await scheduleReminders();

    act(() => changeState(services));

    await waitFor(() => expect(services.push.scheduledNotifications).toEqual([]));
  });
});
