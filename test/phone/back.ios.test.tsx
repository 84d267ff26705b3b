import { act, screen } from '@testing-library/react-native';
import { PanGestureHandler, State } from 'react-native-gesture-handler';
import { openSecondBookingStep, renderPhoneApp } from './renderPhoneApp';

it('returns to the previous booking step after a swipe from the edge', async () => {
  await renderPhoneApp();
  await openSecondBookingStep();
  const topCardGesture = screen
    .UNSAFE_getAllByType(PanGestureHandler)
    .findLast((handler) => handler.props.enabled);

  await act(async () =>
    topCardGesture?.props.onHandlerStateChange({
      nativeEvent: { state: State.END, translationX: 700, velocityX: 1000 },
    }),
  );

  expect(await screen.findByText('Step 1 of 5')).toBeOnTheScreen();
});
