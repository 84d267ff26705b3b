import { screen } from '@testing-library/react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { buildAnnouncement } from '../../../test/fixtures/announcements';
import { serveThread } from '../../../test/fixtures/messages';
import { createTestServices } from '../../../test/support/createTestServices';
import { pressButton } from '../../../test/support/pressButton';
import { renderScreen } from '../../../test/support/renderScreen';
import { setWindowDimensions } from '../../../test/support/setWindowDimensions';
import { MessagesScreen } from './MessagesScreen';

async function renderOnSmallPhone({ fontScale = 2, isKeyboardVisible = false } = {}) {
  setWindowDimensions({ width: 320, height: 568, fontScale });
  const keyboardState = { ...KeyboardController.state(), isVisible: isKeyboardVisible };
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector?.(keyboardState));
  const services = createTestServices();
  serveThread(services);
  services.api.respondTo('GET /v1/announcements', [buildAnnouncement()]);
  const { onNavigate } = await renderScreen(MessagesScreen, { services });
  await screen.findByText('Say hello');
  return { onNavigate };
}

it('lets the draft grow to 200%', async () => {
  await renderOnSmallPhone();

  expect(screen.getByLabelText('Write a message')).toHaveProp('maxFontSizeMultiplier', 2);
});

it('shortens the placeholder to one word at 200% text', async () => {
  await renderOnSmallPhone();

  expect(screen.getByLabelText('Write a message')).toHaveProp('placeholder', 'Message');
});

it('omits the announcements row at 200% text', async () => {
  await renderOnSmallPhone();

  await screen.findByRole('button', { name: 'Announcements, 1 new' });
  expect(screen.queryByText('Announcements')).toBeNull();
});

it("opens announcements from the header's button at 200% text", async () => {
  const { onNavigate } = await renderOnSmallPhone();

  await pressButton('Announcements, 1 new');

  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'Announcements' }));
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
