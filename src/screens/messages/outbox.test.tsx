import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { buildOutboxEntry, pickedImage, serveThread } from '../../../test/fixtures/messages';
import { buildMembership, user } from '../../../test/fixtures/session';
import { createTestServices, type TestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { ApiError } from '../../services/ApiError';
import { hydrateStores } from '../../services/createServices';
import { MessagesScreen } from './MessagesScreen';

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

async function renderMessages(services = createTestServices()) {
  const server = serveThread(services);
  await renderScreen(MessagesScreen, { services });
  await screen.findByText(/^(Say hello|Today)$/);
  return { services, ...server };
}

const pressButton = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function sendText(body: string) {
  fireEvent.changeText(screen.getByLabelText('Write a message'), body);
  await pressButton('Send');
}

async function sendImage({ imagePicker }: TestServices) {
  imagePicker.pickImage.mockResolvedValueOnce(pickedImage);
  await pressButton('Add a photo');
  await pressButton('Send');
}

it('shows a message as pending until it is acknowledged', async () => {
  const { services } = await renderMessages();
  services.socket.handle('message:new', () => new Promise(() => {}));

  await sendText('Hello');

  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

it('sends one message at a time', async () => {
  const { services } = await renderMessages();
  services.api.delay('POST /v1/image-messages');

  await sendImage(services);
  await sendText('After the photo');

  expect(services.socket.getPayloads('message:new')).toEqual([]);
});

it('delivers text, image and text queued offline in that order after a restart', async () => {
  const { services } = await renderMessages();
  act(() => services.network.setConnected(false));
  await sendText('First');
  await sendImage(services);
  await sendText('Third');
  screen.unmount();

  const { storage, imageStorage } = services;
  const restarted = createTestServices({
    adapters: { ...createFakeAdapters(), storage, imageStorage },
  });
  await hydrateStores(restarted);
  const { thread } = await renderMessages(restarted);

  await waitFor(() => expect(screen.getAllByText('Sent')).toHaveLength(3));
  expect(thread.map(({ body, imageUrl }) => (imageUrl ? 'Image' : body))).toEqual([
    'First',
    'Image',
    'Third',
  ]);
});

it('deletes the stored image once it is delivered', async () => {
  const { services } = await renderMessages();

  await sendImage(services);

  await screen.findByText('Sent');
  expect(services.imageStorage.sourceUrisById.size).toBe(0);
});

it('leaves one row and one bubble after a lost acknowledgement', async () => {
  const { services, thread, appendMessage } = await renderMessages();
  services.socket.handle('message:new', async (payload) => {
    appendMessage(payload);
    throw new ApiError('unreachable');
  });
  await sendText('Hello');

  serveThread(services, thread);
  await act(async () => services.socket.replayEvent('connect', undefined));

  await screen.findByText('Sent');
  expect(thread).toHaveLength(1);
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

describe('a rejected message', () => {
  async function renderRejectedImage() {
    const { services, thread } = await renderMessages();
    services.api.failWith('POST /v1/image-messages', 'image_unreadable', 415);
    await sendImage(services);
    await screen.findByText('Not sent');
    return { services, thread };
  }

  it('does not block the next message', async () => {
    const { thread } = await renderRejectedImage();

    await sendText('Next');

    await screen.findByText('Sent');
    expect(thread).toMatchObject([{ body: 'Next' }]);
  });

  it('is sent again on Retry', async () => {
    const { services } = await renderRejectedImage();
    serveThread(services);

    await pressButton('Retry');

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  it('is removed with its image on Delete', async () => {
    const { services } = await renderRejectedImage();

    await pressButton('Delete');

    expect(screen.queryByText('Not sent')).toBeNull();
    expect(services.imageStorage.sourceUrisById.size).toBe(0);
  });
});

describe('after a forced sign-out', () => {
  function createSignedOutServices() {
    const services = createTestServices();
    services.outboxStore.setState({ entries: [buildOutboxEntry()] });
    services.session.endSession('forced');
    return services;
  }

  it('sends nothing as the next user', async () => {
    const services = createSignedOutServices();
    const memberships = [buildMembership({ id: 'membership-ben' })];
    const profile = { user: { ...user, id: 'user-ben' }, memberships };
    services.session.startSession({ tokens: TOKENS, profile });

    const { thread } = await renderMessages(services);

    expect(thread).toEqual([]);
    expect(screen.queryByText('Queued message')).toBeNull();
  });

  it('sends the message when its user signs in again', async () => {
    const services = createSignedOutServices();
    const profile = { user, memberships: [buildMembership()] };
    services.session.startSession({ tokens: TOKENS, profile });

    const { thread } = await renderMessages(services);

    await screen.findByText('Sent');
    expect(thread).toMatchObject([{ body: 'Queued message' }]);
  });
});
