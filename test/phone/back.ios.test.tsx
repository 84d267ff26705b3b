import { act, fireEvent, screen } from '@testing-library/react-native';
import { PanGestureHandler, State } from 'react-native-gesture-handler';
import {
  openAbsenceSheet,
  openEditedForm,
  openSecondBookingStep,
  renderPhoneApp,
} from './renderPhoneApp';

function swipeFromEdge() {
  const topCardGesture = screen
    .UNSAFE_getAllByType(PanGestureHandler)
    .findLast((handler) => handler.props.enabled);
  return act(async () =>
    topCardGesture?.props.onHandlerStateChange({
      nativeEvent: { state: State.END, translationX: 700, velocityX: 1000 },
    }),
  );
}

it('returns to the previous booking step after a swipe from the edge', async () => {
  await renderPhoneApp();
  await openSecondBookingStep();

  await swipeFromEdge();

  expect(await screen.findByText('Step 1 of 5')).toBeOnTheScreen();
});

it('asks before a swipe discards typed text', async () => {
  await renderPhoneApp();
  await openEditedForm();

  await swipeFromEdge();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it("closes a sheet on VoiceOver's escape gesture", async () => {
  await renderPhoneApp();
  await openAbsenceSheet();

  fireEvent(screen.getByLabelText(/Reason/), 'accessibilityEscape');

  expect(screen.queryByLabelText(/Reason/)).toBeNull();
});
