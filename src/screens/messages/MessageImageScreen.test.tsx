import { screen } from '@testing-library/react-native';
import { buildMessage, serveThread } from '../../../test/fixtures/messages';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { MessageImageScreen } from './MessageImageScreen';

async function renderImage(messageId: string) {
  const services = createTestServices();
  serveThread(services, [
    buildMessage(1, {
      imageUrl: '/image',
      imageSize: { width: 4, height: 3 },
      sentAt: '2027-01-11T18:04:00Z',
    }),
  ]);
  await renderScreen(MessageImageScreen, { services, params: { messageId } });
}

it("shows when a photo was sent, in the centre's timezone", async () => {
  await renderImage('message-1');

  expect(await screen.findByText('Yesterday, 18:04')).toBeOnTheScreen();
});

it('explains a photo that is not in the thread', async () => {
  await renderImage('message-2');

  expect(await screen.findByText('This photo isn’t available')).toBeOnTheScreen();
});
