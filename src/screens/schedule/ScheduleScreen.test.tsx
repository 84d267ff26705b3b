import { act, screen, userEvent } from '@testing-library/react-native';
import { buildScheduleEntry } from '../../../test/fixtures/schedule';
import { buildMembership, user } from '../../../test/fixtures/session';
import { leo } from '../../../test/fixtures/students';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { setWindowDimensions } from '../../../test/support/setWindowDimensions';
import type { Schema } from '../../services/apiTypes';
import { addCalendarDays } from '../../utils/dates';
import { ScheduleScreen } from './ScheduleScreen';

const MIA_ROW = 'Mia · Teaching Pool';
const LEO_ROW = 'Leo · Teaching Pool';

const miaToday = buildScheduleEntry();
const leoNextWeek = buildScheduleEntry({
  attendanceId: 'attendance-2',
  student: leo,
  startsAt: '2027-01-20T17:00:00.000Z',
});

beforeEach(() => setWindowDimensions({ width: 390, height: 844, fontScale: 1 }));

async function renderSchedule(entries: Schema<'ScheduleEntry'>[], services = createTestServices()) {
  services.api.respondTo('GET /v1/schedule', entries);
  const { onNavigate } = await renderScreen(ScheduleScreen, { services });
  await screen.findByRole('button', { name: /History|Past classes/ });
  return { onNavigate, services };
}

it("groups a session under its date in the centre's timezone", async () => {
  await renderSchedule([buildScheduleEntry({ startsAt: '2027-06-01T23:30:00.000Z' })]);

  expect(screen.getByRole('heading', { name: 'Wednesday · 2 Jun' })).toBeOnTheScreen();
  expect(screen.getByText('00:30')).toBeOnTheScreen();
});

it('opens the pressed session', async () => {
  const { onNavigate } = await renderSchedule([miaToday, leoNextWeek]);

  await userEvent.press(screen.getByText(LEO_ROW));

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'SessionDetail', params: { attendanceId: 'attendance-2' } }),
  );
});

it.each([
  [{ isCancelled: true, state: 'absent_notified' }, 'Cancelled by centre'],
  [{ state: 'absent_notified' }, 'Absence reported'],
  [{ state: 'makeup' }, 'Make-up'],
] as const)('labels %o as "%s"', async (overrides, label) => {
  await renderSchedule([buildScheduleEntry(overrides)]);

  expect(screen.getByText(label)).toBeOnTheScreen();
});

it('lists only the chosen student', async () => {
  await renderSchedule([miaToday, leoNextWeek]);

  await userEvent.press(screen.getByRole('radio', { name: 'Leo' }));

  expect(screen.getByText(LEO_ROW)).toBeOnTheScreen();
  expect(screen.queryByText(MIA_ROW)).not.toBeOnTheScreen();
});

it('shows "No classes" when the chosen day has none', async () => {
  await renderSchedule([miaToday]);

  await userEvent.press(screen.getByRole('radio', { name: 'Thursday 14 January, no classes' }));

  expect(screen.getByText('No classes')).toBeOnTheScreen();
});

it('starts the list at Monday after paging to a later week', async () => {
  await renderSchedule([miaToday, leoNextWeek]);

  await userEvent.press(screen.getByRole('button', { name: 'Later week' }));

  expect(screen.getByRole('radio', { name: /Monday 18 January/ })).toBeChecked();
  expect(screen.queryByText(MIA_ROW)).not.toBeOnTheScreen();
});

it.each(['Earlier week', 'Today'])('returns to today when "%s" is pressed', async (name) => {
  await renderSchedule([miaToday, leoNextWeek]);
  await userEvent.press(screen.getByRole('button', { name: 'Later week' }));

  await userEvent.press(screen.getByRole('button', { name }));

  expect(screen.getByRole('radio', { name: 'Tuesday 12 January, 1 class' })).toBeChecked();
});

it('labels a later week with its range of dates', async () => {
  await renderSchedule([miaToday, leoNextWeek]);

  await userEvent.press(screen.getByRole('button', { name: 'Later week' }));

  expect(screen.getByText('18 – 24 Jan')).toBeOnTheScreen();
});

it('stops paging at the week of the last session', async () => {
  await renderSchedule([miaToday]);

  expect(screen.getByRole('button', { name: 'Later week' })).toBeDisabled();
});

it('shows the empty state when every loaded session is on an earlier day', async () => {
  await renderSchedule([buildScheduleEntry({ startsAt: '2027-01-11T16:30:00.000Z' })]);

  expect(screen.getByText('No upcoming classes – book one')).toBeOnTheScreen();
});

it.each([
  ['sessions', [miaToday]],
  ['no sessions', []],
])('opens booking for a holder with %s', async (_condition, entries) => {
  const { onNavigate } = await renderSchedule(entries);

  await userEvent.press(screen.getByRole('button', { name: 'Book a class' }));

  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'BookClass' }));
});

it.each([
  ['sessions', [miaToday]],
  ['no sessions', []],
])('offers no booking to a relative with %s', async (_condition, entries) => {
  await renderSchedule(entries, createTestServices({ role: 'relative' }));

  expect(screen.queryByText(/Book|book one/)).not.toBeOnTheScreen();
});

it("stops a relative's empty state at 150% when the holder's name has a long word", async () => {
  const services = createTestServices({ role: 'relative' });
  const membership = buildMembership({ role: 'relative', holderName: 'Anna Featherstonehaugh' });
  services.sessionStore.setState({ profile: { user, memberships: [membership] } });

  await renderSchedule([], services);

  expect(screen.getByText(/Featherstonehaugh/)).toHaveProp('maxFontSizeMultiplier', 1.5);
});

it('keeps the list and shows its age when the phone goes offline', async () => {
  const { services } = await renderSchedule([miaToday]);

  act(() => services.network.setConnected(false));

  expect(screen.getByText(/Offline – last updated/)).toBeOnTheScreen();
  expect(screen.getByText(MIA_ROW)).toBeOnTheScreen();
});

it("mounts only the first rows of a year's schedule", async () => {
  const entries = Array.from({ length: 365 }, (_, index) =>
    buildScheduleEntry({
      attendanceId: `attendance-${index}`,
      startsAt: `${addCalendarDays('2027-01-12', index)}T16:30:00.000Z`,
    }),
  );

  await renderSchedule(entries);

  expect(screen.getAllByText(MIA_ROW).length).toBeLessThan(20);
});

it.each([1, 2])('gives the time, class and student in a row at fontScale %i', async (fontScale) => {
  setWindowDimensions({ fontScale });

  await renderSchedule([miaToday]);

  expect(screen.getByRole('button', { name: /Swimming/ })).toHaveTextContent(
    /^16:30.*Swimming · Stage 3.*Mia/,
  );
});

it('extends a day button to 48 points with hit slop on a 320-point screen', async () => {
  setWindowDimensions({ width: 320 });

  await renderSchedule([miaToday]);

  const { left, right } = screen.getByRole('radio', { name: /Saturday/ }).props.hitSlop;
  expect(left + 320 / 7 + right).toBeCloseTo(48);
});

it.each([
  [1, ['Going away?', MIA_ROW, LEO_ROW]],
  [2, [MIA_ROW, 'Going away?', LEO_ROW]],
])('at fontScale %i orders the Away link and the rows as %j', async (fontScale, expectedTexts) => {
  setWindowDimensions({ fontScale });

  await renderSchedule([miaToday, leoNextWeek]);

  const elements = screen.getAllByText(/Going away|Teaching Pool/);
  expect(elements.map((element) => element.children.join(''))).toEqual(expectedTexts);
});

it('puts the first session above the Away link at fontScale 2 when today has none', async () => {
  setWindowDimensions({ fontScale: 2 });

  await renderSchedule([leoNextWeek]);

  expect(screen.getAllByText(/Going away|Teaching Pool/)[0]).toHaveTextContent(LEO_ROW);
});
