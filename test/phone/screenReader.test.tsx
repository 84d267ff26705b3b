import {
  act,
  isHiddenFromAccessibility,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { SuccessState } from '../../src/components/feedback/SuccessState';
import { Field } from '../../src/components/inputs/Field';
import { LiveText } from '../../src/components/text/LiveText';
import { i18n } from '../../src/locales/i18n';
import { HomeScreen } from '../../src/screens/home/HomeScreen';
import { MessagesScreen } from '../../src/screens/messages/MessagesScreen';
import { absentSessionDetail } from '../fixtures/absences';
import { buildMessage, buildOutboxEntry, serveThread } from '../fixtures/messages';
import { createTestServices } from '../support/createTestServices';
import { pressButton } from '../support/pressButton';
import { renderScreen } from '../support/renderScreen';
import {
  openAbsenceSheet,
  openEditedForm,
  openSecondBookingStep,
  renderPhoneApp,
} from './renderPhoneApp';

const REPORT_ABSENCE = 'PUT /v1/attendances/{attendanceId}/absence';
const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

async function renderEmptyThread() {
  const services = createTestServices();
  serveThread(services);
  await renderScreen(MessagesScreen, { services });
  await screen.findByText('Say hello');
  return services;
}

beforeEach(() => announce.mockClear());

it.each([
  ['Home', async () => {}],
  ['the absence sheet', openAbsenceSheet],
  ['a booking step', openSecondBookingStep],
  ['the student form', openEditedForm],
])('gives every control of %s a role and a name', async (_screenName, openScreen) => {
  await renderPhoneApp();

  await openScreen();

  const controls = screen.root
    .findAll(({ type, props }) => typeof type === 'string' && props.accessible && props.onClick)
    .filter((control) => !isHiddenFromAccessibility(control));
  const namedControls = screen.getAllByRole(/^(button|tab|radio|checkbox)$/, { name: /\w/ });
  expect(controls.length).toBeGreaterThan(0);
  expect(controls.filter((control) => !namedControls.includes(control)).length).toBe(0);
});

it("announces a field's error", () => {
  render(<Field label="Email" error="Enter a valid email" />);

  expect(announce).toHaveBeenCalledWith('Enter a valid email');
});

it('announces a failed load', async () => {
  const services = createTestServices();
  services.api.failWith('GET /v1/home', 'internal_error', 500);

  await renderScreen(HomeScreen, { services });

  await screen.findByRole('button', { name: 'Retry' });
  expect(announce).toHaveBeenCalledWith(i18n.t('errors:internal_error'));
});

it('announces a failed save', async () => {
  const { api } = await renderPhoneApp();
  api.failWith(REPORT_ABSENCE, 'internal_error', 500);
  await openAbsenceSheet();

  await pressButton('Confirm absence');

  await screen.findByText(i18n.t('errors:internal_error'));
  expect(announce).toHaveBeenCalledWith(i18n.t('errors:internal_error'));
});

it('announces the toast of a reported absence', async () => {
  const { api } = await renderPhoneApp();
  api.respondTo(REPORT_ABSENCE, absentSessionDetail);
  await openAbsenceSheet();

  await pressButton('Confirm absence');

  const message = i18n.t('absences:report.successWithCredit', { name: 'Mia' });
  await screen.findByText(message);
  expect(announce).toHaveBeenCalledWith(message);
});

it('announces a confirmation', async () => {
  const Confirmation = () => <SuccessState title="Mia is booked!" message="See you soon." />;

  await renderScreen(Confirmation, { services: createTestServices() });

  expect(announce).toHaveBeenCalledWith('Mia is booked! See you soon.');
});

it('announces going offline once, with several tabs mounted', async () => {
  const { network } = await renderPhoneApp();
  await userEvent.press(screen.getByText('Progress'));

  await act(async () => network.setConnected(false));

  expect(announce.mock.calls.filter(([message]) => message === 'Offline')).toHaveLength(1);
});

it('announces a new staff message', async () => {
  const { socket } = await renderEmptyThread();

  act(() => socket.replayEvent('message:new', buildMessage(1)));

  await screen.findByText('Message 1');
  expect(announce).toHaveBeenCalledWith('New message from Priya');
});

it('announces a rejected message', async () => {
  const { outboxStore } = await renderEmptyThread();

  await act(async () =>
    outboxStore.setState({ entries: [buildOutboxEntry({ errorCode: 'image_unreadable' })] }),
  );

  await screen.findByText('Not sent');
  expect(announce).toHaveBeenCalledWith('1 message was not sent');
});

it('announces only the changes of live text', () => {
  render(<LiveText>This week</LiveText>);

  screen.rerender(<LiveText>18 to 24 Jan</LiveText>);

  expect(announce.mock.calls).toEqual([['18 to 24 Jan']]);
});
