import { act, screen, userEvent, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { absentSessionDetail, buildSessionDetail } from '../../../test/fixtures/absences';
import { buildHome, buildScheduleEntry } from '../../../test/fixtures/schedule';
import { createTestServices } from '../../../test/support/createTestServices';
import { pressButton } from '../../../test/support/pressButton';
import { renderScreen } from '../../../test/support/renderScreen';
import { setWindowDimensions } from '../../../test/support/setWindowDimensions';
import { useHome } from '../../hooks/useHome';
import { useSchedule } from '../../hooks/useSchedule';
import type { MemberScreenProps } from '../../routes/paramLists';
import type { Schema } from '../../services/apiTypes';
import { SessionDetailScreen } from './SessionDetailScreen';

const GET_DETAIL = 'GET /v1/attendances/{attendanceId}';
const PUT_ABSENCE = 'PUT /v1/attendances/{attendanceId}/absence';
const params = { attendanceId: 'attendance-1' };

beforeEach(() => setWindowDimensions({ height: 568, fontScale: 1 }));

async function renderDetail(detail: Schema<'SessionDetail'>, services = createTestServices()) {
  services.api.respondTo(GET_DETAIL, detail);
  const result = await renderScreen(SessionDetailScreen, { services, params });
  await screen.findByText('Swimming · Stage 3');
  return { ...services, ...result };
}

/** Mounts the screen once Home or the schedule is in the cache, as navigating from either does. */
function SessionDetailAfterList(props: MemberScreenProps<'SessionDetail'>) {
  const home = useHome();
  const schedule = useSchedule();
  return home.data || schedule.data ? <SessionDetailScreen {...props} /> : null;
}

it.each([
  [1, 'Tuesday 1 June · 16:30–17:00'],
  [2, 'Tue 1 Jun 16:30–17:00'],
])(
  'at fontScale %i shows the time in the timezone of the centre as "%s"',
  async (fontScale, text) => {
    setWindowDimensions({ fontScale });

    await renderDetail(buildSessionDetail({ startsAt: '2027-06-01T15:30:00.000Z' }));

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

it("shows Home's entry while the detail is loading", async () => {
  const services = createTestServices();
  services.api.respondTo('GET /v1/home', buildHome());

  await renderScreen(SessionDetailAfterList, { services, params });

  expect(await screen.findByText('Priya Nair')).toBeOnTheScreen();
});

describe('while offline', () => {
  beforeEach(async () => {
    const services = createTestServices();
    services.api.respondTo('GET /v1/schedule', [buildScheduleEntry()]);
    await renderScreen(SessionDetailAfterList, { services, params });
    await screen.findByText('Priya Nair');
    await act(async () => services.network.setConnected(false));
  });

  it('disables Report absence', () => {
    expect(screen.getByRole('button', { name: 'Report absence' })).toBeDisabled();
  });

  it("offers the centre's phone number", () => {
    expect(screen.getByRole('button', { name: 'Call 01632 960123' })).toBeEnabled();
  });
});

it('replaces a cached entry with "No longer booked" when the attendance was removed', async () => {
  const services = createTestServices();
  services.api.respondTo('GET /v1/home', buildHome());
  services.api.failWith(GET_DETAIL, 'not_found', 404);

  await renderScreen(SessionDetailAfterList, { services, params });

  expect(await screen.findByText('No longer booked')).toBeOnTheScreen();
  expect(screen.queryByText('Priya Nair')).not.toBeOnTheScreen();
});

it('states the credit and its expiry before a report is confirmed', async () => {
  await renderDetail(buildSessionDetail());

  await pressButton('Report absence');

  expect(screen.getByText('Mia will get a make-up credit')).toBeOnTheScreen();
  expect(screen.getByText('It will be valid until 18 February.')).toBeOnTheScreen();
});

it('states that there is no credit when the cutoff has passed since the screen loaded', async () => {
  const { api } = await renderDetail(buildSessionDetail());
  const absenceOutcome = { cutoffAt: '2027-01-18T16:30:00.000Z', creditExpiresOn: null };
  api.respondTo(GET_DETAIL, buildSessionDetail({ absenceOutcome }));

  await pressButton('Report absence');

  expect(await screen.findByText('Mia won’t get a make-up credit')).toBeOnTheScreen();
});

it('sends the typed reason with the report', async () => {
  const { api } = await renderDetail(buildSessionDetail());
  await pressButton('Report absence');

  await userEvent.type(screen.getByLabelText('Reason (optional)'), 'Earache');
  await pressButton('Confirm absence');

  expect(api.getInputs(PUT_ABSENCE)).toEqual([{ path: params, body: { reason: 'Earache' } }]);
});

it('offers the make-up after a report that earns a credit', async () => {
  const { api } = await renderDetail(buildSessionDetail());
  await pressButton('Report absence');
  api.respondTo(PUT_ABSENCE, absentSessionDetail);
  api.respondTo(GET_DETAIL, absentSessionDetail);

  await pressButton('Confirm absence');

  expect(await screen.findByRole('button', { name: 'Book make-up' })).toBeOnTheScreen();
});

it('disables "Away for longer?" while a report is pending', async () => {
  await renderDetail(buildSessionDetail());
  await pressButton('Report absence');

  await pressButton('Confirm absence');

  expect(screen.getByRole('button', { name: 'Away for longer?' })).toBeDisabled();
});

it('keeps the reason when the report fails', async () => {
  const { api } = await renderDetail(buildSessionDetail());
  api.failWith(PUT_ABSENCE, 'internal_error', 500);
  await pressButton('Report absence');

  await userEvent.type(screen.getByLabelText('Reason (optional)'), 'Earache');
  await pressButton('Confirm absence');

  expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason (optional)')).toHaveDisplayValue('Earache');
});

it('returns to the booked state after a withdrawal', async () => {
  const { api } = await renderDetail(absentSessionDetail);
  api.respondTo('DELETE /v1/attendances/{attendanceId}/absence', buildSessionDetail());
  api.respondTo(GET_DETAIL, buildSessionDetail());

  await pressButton('Mia can come after all');
  await pressButton('Yes, Mia is coming');

  expect(await screen.findByText('Booked')).toBeOnTheScreen();
});

it("shows the centre's reason for a cancellation", async () => {
  await renderDetail(
    buildSessionDetail({ isCancelled: true, cancellationReason: 'Gala', absenceOutcome: null }),
  );

  expect(screen.getByText('Cancelled by centre')).toBeOnTheScreen();
  expect(screen.getByText('Gala')).toBeOnTheScreen();
});

it('shows a relative no action and nothing about credits', async () => {
  const detail = buildSessionDetail({ state: 'absent_notified', absenceOutcome: null });

  await renderDetail(detail, createTestServices({ role: 'relative' }));

  expect(screen.queryByText(/credit|Report absence|Message the centre/)).not.toBeOnTheScreen();
});

it('puts the credit above the details after an absence', async () => {
  await renderDetail(absentSessionDetail);

  expect(screen.getAllByText(/has a make-up credit|Venue/)[0]).toHaveTextContent(
    'Mia has a make-up credit',
  );
});

describe('at 200% text on a small phone', () => {
  const queryScrollingButton = (name: string) =>
    within(screen.UNSAFE_getByType(ScrollView)).queryByRole('button', { name });

  beforeEach(() => setWindowDimensions({ fontScale: 2 }));

  it('pins Report absence when it is the only action', async () => {
    await renderDetail(buildSessionDetail());

    expect(screen.getByRole('button', { name: 'Report absence' })).toBeOnTheScreen();
    expect(queryScrollingButton('Report absence')).toBeNull();
  });

  it('scrolls the actions with the content when there are two', async () => {
    await renderDetail(absentSessionDetail);

    expect(queryScrollingButton('Book make-up')).toBeOnTheScreen();
  });
});
