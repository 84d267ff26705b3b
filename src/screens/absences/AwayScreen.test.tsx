import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildAwaySession } from '../../../test/fixtures/absences';
import { leo, mia } from '../../../test/fixtures/students';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { AwayScreen } from './AwayScreen';

const POST_PREVIEW = 'POST /v1/absences/preview';
const POST_REPORT = 'POST /v1/absences';

const lateSession = buildAwaySession({ attendanceId: 'attendance-late', creditExpiresOn: null });
const creditedSession = buildAwaySession({ student: leo });

async function renderAway(params: object = {}, sessions = [lateSession, creditedSession]) {
  const services = createTestServices();
  services.api.respondTo('GET /v1/students', [mia, leo]);
  services.api.respondTo(POST_PREVIEW, sessions);
  services.api.respondTo(POST_REPORT, { absenceCount: 2, creditCount: 1 });
  await renderScreen(AwayScreen, { services, params: { from: '2027-01-12', ...params } });
  await screen.findByText(sessions.length > 0 ? 'Mia · Swimming' : 'No lessons to report');
  const getLastPeriod = () => services.api.getInputs(POST_PREVIEW).at(-1)?.body;
  return { ...services, getLastPeriod };
}

const getReportButton = () => screen.getByRole('button', { name: /^Report/ });

async function chooseDate(label: string, date: string) {
  await userEvent.press(screen.getByRole('button', { name: new RegExp(label) }));
  await act(async () => fireEvent.changeText(screen.getByLabelText(`${label} picker`), date));
}

it('previews one week for every student by default', async () => {
  const { getLastPeriod } = await renderAway();

  expect(getLastPeriod()).toEqual({
    studentIds: [mia.id, leo.id],
    from: '2027-01-12',
    to: '2027-01-18',
  });
});

it('selects only the student in the route params', async () => {
  const { getLastPeriod } = await renderAway({ studentId: leo.id });

  expect(getLastPeriod()?.studentIds).toEqual([leo.id]);
});

it('shows which sessions earn a credit', async () => {
  await renderAway();

  expect(screen.getByText('Too late for a credit')).toBeOnTheScreen();
  expect(screen.getByText('Credit until 18 Feb')).toBeOnTheScreen();
});

it('moves the last day when the first day passes it', async () => {
  const { getLastPeriod } = await renderAway();

  await chooseDate('First day away', '2027-02-01');

  await screen.findByText('Mia · Swimming');
  expect(getLastPeriod()).toMatchObject({ from: '2027-02-01', to: '2027-02-07' });
});

it('shows an error when the last day is before the first', async () => {
  await renderAway();

  await chooseDate('Last day away', '2027-01-11');

  expect(await screen.findByText('The last day can’t be before the first.')).toBeOnTheScreen();
});

it('shows an error when no student is selected', async () => {
  await renderAway({ studentId: mia.id });

  await userEvent.press(screen.getByRole('checkbox', { name: 'Mia' }));

  expect(await screen.findByText('Choose at least one person.')).toBeOnTheScreen();
});

it('sends the previewed outcomes with the reason', async () => {
  const { api } = await renderAway({ reason: 'Skiing' });

  await userEvent.press(getReportButton());

  await screen.findByText('2 absences reported');
  expect(api.getInputs(POST_REPORT)[0]?.body).toEqual({
    reason: 'Skiing',
    sessions: [
      { attendanceId: lateSession.attendanceId, earnsCredit: false },
      { attendanceId: creditedSession.attendanceId, earnsCredit: true },
    ],
  });
});

it('names the students in the confirmation', async () => {
  await renderAway();

  await userEvent.press(getReportButton());

  expect(await screen.findByText(/not to expect Mia and Leo/)).toBeOnTheScreen();
});

describe('when an outcome has changed since the preview', () => {
  beforeEach(async () => {
    const { api } = await renderAway();
    api.failWith(POST_REPORT, 'absence_preview_changed', 409);
    api.respondTo(POST_PREVIEW, [lateSession]);
    await userEvent.press(getReportButton());
  });

  it('shows the conflict', async () => {
    expect(await screen.findByText(/nothing was reported/)).toBeOnTheScreen();
  });

  it('reloads the preview', async () => {
    expect(await screen.findByText('No make-up credits this time')).toBeOnTheScreen();
  });
});

it('disables the report when the period has no session', async () => {
  await renderAway({}, []);

  expect(getReportButton()).toBeDisabled();
});

it('puts the notice above the reason when the period has no session', async () => {
  await renderAway({}, []);

  expect(screen.getAllByText(/No lessons|Reason/)[0]).toHaveTextContent('No lessons to report');
});

it('disables the report while offline', async () => {
  const { network } = await renderAway();

  await act(async () => network.setConnected(false));

  expect(getReportButton()).toBeDisabled();
});

it('keeps a loaded preview while offline', async () => {
  const { network } = await renderAway();

  await act(async () => network.setConnected(false));

  expect(screen.getByText('Mia · Swimming')).toBeOnTheScreen();
});

it('loads the preview after Retry when its request failed', async () => {
  const { api } = await renderAway();
  api.failWith(POST_PREVIEW, 'rate_limited', 429);
  await chooseDate('Last day away', '2027-01-20');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.respondTo(POST_PREVIEW, [creditedSession]);

  await userEvent.press(retryButton);

  expect(await screen.findByText('Leo · Swimming')).toBeOnTheScreen();
});
