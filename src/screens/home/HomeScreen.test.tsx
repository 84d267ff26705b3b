import { screen, userEvent } from '@testing-library/react-native';
import { buildHome, buildScheduleEntry } from '../../../test/fixtures/schedule';
import { leo } from '../../../test/fixtures/students';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { setWindowDimensions } from '../../../test/support/setWindowDimensions';
import type { Schema } from '../../services/apiTypes';
import { HomeScreen } from './HomeScreen';

const saturdayEntry = buildScheduleEntry({
  attendanceId: 'attendance-2',
  student: leo,
  startsAt: '2027-01-16T09:00:00.000Z',
});

beforeEach(() => setWindowDimensions({ fontScale: 1 }));

async function renderHome(overrides: Partial<Schema<'Home'>>, services = createTestServices()) {
  services.api.respondTo('GET /v1/home', buildHome(overrides));
  const { onNavigate } = await renderScreen(HomeScreen, { services });
  await screen.findByRole('button', { name: /new award/ });
  return { onNavigate };
}

it.each([
  ['2027-01-12T14:15:00Z', 'On now'],
  ['2027-01-12T14:50:00Z', 'Next up · In 20 min'],
  ['2027-01-12T16:30:00Z', 'Next up · In 2 hours'],
  ['2027-01-13T09:00:00Z', 'Next up'],
  ['2027-01-16T09:00:00Z', 'Next up · In 4 days'],
])('labels a session at %s "%s"', async (startsAt, label) => {
  await renderHome({ nextSessions: [buildScheduleEntry({ startsAt })] });

  expect(screen.getByText(label)).toBeOnTheScreen();
});

it('opens the next session when its card is pressed', async () => {
  const { onNavigate } = await renderHome({});

  await userEvent.press(screen.getByText('Today, 16:30'));

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'SessionDetail', params: { attendanceId: 'attendance-1' } }),
  );
});

it('features the following session when the first is cancelled', async () => {
  await renderHome({ nextSessions: [buildScheduleEntry({ isCancelled: true }), saturdayEntry] });

  expect(screen.getByRole('button', { name: /Next up/ })).toHaveTextContent(/Sat 16 Jan, 09:00/);
});

it('labels a cancelled session in Coming up', async () => {
  await renderHome({ nextSessions: [buildScheduleEntry({ isCancelled: true }), saturdayEntry] });

  expect(screen.getByText('Cancelled by centre')).toBeOnTheScreen();
});

it('shows the empty state when every loaded session has ended', async () => {
  await renderHome({ nextSessions: [buildScheduleEntry({ startsAt: '2027-01-12T14:00:00Z' })] });

  expect(screen.getByText('No upcoming classes – book one')).toBeOnTheScreen();
});

it('opens Messages from the unread count', async () => {
  const { onNavigate } = await renderHome({ unreadMessageCount: 2 });

  await userEvent.press(screen.getByRole('button', { name: '2 unread messages' }));

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ params: { screen: 'Messages' } }),
  );
});

it("opens the awarded student's progress from the award count", async () => {
  const { onNavigate } = await renderHome({ unseenAwardCount: 1, unseenAwardStudentId: leo.id });

  await userEvent.press(screen.getByRole('button', { name: '1 new award' }));

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ params: { screen: 'Progress', params: { studentId: leo.id } } }),
  );
});

it('shows the overdue banner when an amount is overdue', async () => {
  await renderHome({ overdueAmount: '45.00' });

  expect(screen.getByText('£45.00 is overdue')).toBeOnTheScreen();
});

it('leads a family with no students to Add student', async () => {
  const { onNavigate } = await renderHome({ hasStudents: false, nextSessions: [] });

  await userEvent.press(screen.getByRole('button', { name: 'Add a student' }));

  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'AddStudent' }));
});

it('puts the empty state above the counts', async () => {
  await renderHome({ nextSessions: [] });

  expect(screen.getAllByText(/No upcoming classes|awards/)[0]).toHaveTextContent(/No upcoming/);
});

it('shows a relative no booking or message control', async () => {
  await renderHome({}, createTestServices({ role: 'relative' }));

  expect(screen.queryByRole('button', { name: /Book|message/ })).not.toBeOnTheScreen();
});

it('loads after Retry when the first request failed', async () => {
  const services = createTestServices();
  services.api.failWith('GET /v1/home', 'internal_error', 500);
  await renderScreen(HomeScreen, { services });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  services.api.respondTo('GET /v1/home', buildHome());

  await userEvent.press(retryButton);

  expect(await screen.findByText('Today, 16:30')).toBeOnTheScreen();
});

describe('with large text', () => {
  const nextSessions = [buildScheduleEntry(), saturdayEntry];

  beforeEach(() => setWindowDimensions({ fontScale: 2 }));

  it('heads a Coming up row with its date and time', async () => {
    await renderHome({ nextSessions });

    expect(screen.getByRole('button', { name: /Leo/ })).toHaveTextContent(/^Sat 16 Jan, 09:00/);
  });

  it('puts Coming up above the counts', async () => {
    await renderHome({ nextSessions });

    expect(screen.getAllByText(/Coming up|awards/)[0]).toHaveTextContent('Coming up');
  });
});
