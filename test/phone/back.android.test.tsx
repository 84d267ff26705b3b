import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';
import { buildBookableClasses, buildBooking, swimming } from '../fixtures/booking';
import { pressButton } from '../support/pressButton';
import {
  openAbsenceSheet,
  openEditedForm,
  openSecondBookingStep,
  renderPhoneApp,
} from './renderPhoneApp';

const pressBackButton = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress', {}));

it('returns to the previous booking step', async () => {
  await renderPhoneApp();
  await openSecondBookingStep();

  await pressBackButton();

  expect(await screen.findByText('Step 1 of 5')).toBeOnTheScreen();
});

it('returns to Home, not to a booking step, from a confirmed booking', async () => {
  const { api } = await renderPhoneApp();
  const level = { id: 'level-3', pathwayId: swimming.pathwayId, name: 'Stage 3' };
  api.respondTo('POST /v1/level-checks', { level, assessment: null });
  api.respondTo(
    'GET /v1/students/{studentId}/programs/{programId}/classes',
    buildBookableClasses(),
  );
  api.respondTo('POST /v1/bookings', buildBooking({ status: 'active', payment: null }));
  await openSecondBookingStep();
  for (const stepNumber of [3, 4, 5]) {
    await pressButton('Continue');
    await screen.findByText(`Step ${stepNumber} of 5`);
  }
  await pressButton(/^Pay /);
  await screen.findByText('Mia is booked in!');

  await pressBackButton();

  expect(await screen.findByRole('heading', { name: 'Hello, Anna' })).toBeOnTheScreen();
});

it('asks before discarding typed text', async () => {
  await renderPhoneApp();
  await openEditedForm();

  await pressBackButton();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('closes a sheet and stays on its screen', async () => {
  await renderPhoneApp();
  await openAbsenceSheet();
  const sheet = screen.UNSAFE_getAllByType(Modal).find((modal) => modal.props.visible);

  // Android sends the back button to an open Modal as onRequestClose.
  await act(async () => sheet?.props.onRequestClose());

  expect(screen.queryByLabelText(/Reason/)).toBeNull();
  expect(screen.getByRole('heading', { name: 'Session' })).toBeOnTheScreen();
});
