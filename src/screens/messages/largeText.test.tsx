import { screen } from '@testing-library/react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { serveThread } from '../../../test/fixtures/messages';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { setWindowDimensions } from '../../../test/support/setWindowDimensions';
import { MessagesScreen } from './MessagesScreen';

async function renderOnSmallPhone({ fontScale = 2, isKeyboardVisible = false } = {}) {
  setWindowDimensions({ width: 320, height: 568, fontScale });
  const keyboardState = { ...KeyboardController.state(), isVisible: isKeyboardVisible };
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector?.(keyboardState));
  const services = createTestServices();
  serveThread(services);
  await renderScreen(MessagesScreen, { services });
  await screen.findByText('Say hello');
}

it('lets the draft grow to 200%', async () => {
  await renderOnSmallPhone();

  expect(screen.getByLabelText('Write a message')).toHaveProp('maxFontSizeMultiplier', 2);
});

it('shortens the placeholder to one word at 200% text', async () => {
  await renderOnSmallPhone();

  expect(screen.getByLabelText('Write a message')).toHaveProp('placeholder', 'Message');
});

it('hides the header while the keyboard is open at 200% text', async () => {
  await renderOnSmallPhone({ isKeyboardVisible: true });

  expect(screen.queryByText('Messages')).toBeNull();
});

it.each([
  { fontScale: 1, isKeyboardVisible: true },
  { fontScale: 2, isKeyboardVisible: false },
])('shows the header with %o', async (conditions) => {
  await renderOnSmallPhone(conditions);

  expect(screen.getByText('Messages')).toBeOnTheScreen();
});
