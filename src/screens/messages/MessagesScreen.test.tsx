import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildMessage, buildMessages, serveThread } from '../../../test/fixtures/messages';
import { NOW } from '../../../test/fixtures/session';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import * as messageBubbleModule from '../../components/messages/MessageBubble';
import { ApiError } from '../../services/ApiError';
import type { Schema } from '../../services/apiTypes';
import { MessagesScreen } from './MessagesScreen';

async function renderThread(messages: Schema<'Message'>[], services = createTestServices()) {
  const { thread } = serveThread(services, messages);
  const { onNavigate } = await renderScreen(MessagesScreen, { services });
  await screen.findByText(messages.at(-1)?.body ?? 'Say hello');
  return { ...services, thread, onNavigate };
}

const getBodies = () => screen.getAllByText(/^Message \d+$/).map(({ props }) => props.children);

describe('the thread', () => {
  it('invites a first message when it is empty', async () => {
    await renderThread([]);

    expect(screen.getByText(/Write to Riverside Leisure Centre/)).toBeOnTheScreen();
  });

  it('loads again on Retry after the first load failed', async () => {
    const services = createTestServices();
    services.api.failWith('GET /v1/messages', 'unreachable');
    await renderScreen(MessagesScreen, { services });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    serveThread(services, [buildMessage(1)]);

    fireEvent.press(retryButton);

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });

  it("separates days in the centre's timezone", async () => {
    await renderThread([
      buildMessage(1, { sentAt: '2027-01-11T23:50:00Z' }),
      buildMessage(2, { sentAt: '2027-01-12T00:10:00Z' }),
      buildMessage(3),
    ]);

    await waitFor(() => expect(screen.getAllByText(/^(Yesterday|Today)$/)).toHaveLength(2));
  });

  it('loads the page before the oldest message on request', async () => {
    const { api } = await renderThread(buildMessages(1, 60));

    fireEvent.press(screen.getByRole('button', { name: 'Load earlier messages' }));

    await waitFor(() => expect(screen.queryByText('Load earlier messages')).toBeNull());
    expect(api.getInputs('GET /v1/messages').at(-1)?.query?.before).toBe(11);
  });

  it('opens a photo full screen', async () => {
    const imageFields = { imageUrl: '/image', imageSize: { width: 4, height: 3 } };
    const { onNavigate } = await renderThread([buildMessage(1, imageFields)]);

    fireEvent.press(screen.getByRole('button', { name: 'Photo from Priya' }));

    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'MessageImage', params: { messageId: 'message-1' } }),
    );
  });
});

describe('live events', () => {
  it('shows a new staff message', async () => {
    const { socket } = await renderThread([buildMessage(1)]);

    act(() => socket.replayEvent('message:new', buildMessage(2)));

    expect(await screen.findByText('Message 2')).toBeOnTheScreen();
  });

  it('fetches the missed message when an event skips a sequence', async () => {
    const { socket, thread } = await renderThread([buildMessage(1)]);
    thread.push(...buildMessages(2, 3));

    act(() => socket.replayEvent('message:new', buildMessage(3)));

    expect(await screen.findByText('Message 2')).toBeOnTheScreen();
  });

  it('shows three messages missed offline even when the first history request fails', async () => {
    const services = await renderThread([buildMessage(1)]);
    services.api.handle('GET /v1/messages', () => {
      serveThread(services, buildMessages(1, 4));
      throw new ApiError('internal_error', 500);
    });

    act(() => services.socket.replayEvent('connect', undefined));

    await screen.findByText('Message 4');
    expect(getBodies().sort()).toEqual(['Message 1', 'Message 2', 'Message 3', 'Message 4']);
  });

  it('changes Sent to Read when staff read the message', async () => {
    const { socket } = await renderThread([
      buildMessage(1, { senderType: 'member', readAt: null }),
    ]);

    act(() =>
      socket.replayEvent('message:read', { senderType: 'member', sequence: 1, readAt: NOW }),
    );

    expect(await screen.findByText('Read')).toBeOnTheScreen();
  });
});

describe('read marks', () => {
  it('reports the newest unread staff message', async () => {
    const { socket } = await renderThread([buildMessage(1), buildMessage(2, { readAt: null })]);

    expect(socket.getPayloads('message:read')).toEqual([{ sequence: 2 }]);
  });

  it('reports it again when the socket reconnects before an acknowledgement', async () => {
    const { socket } = await renderThread([buildMessage(1, { readAt: null })]);

    await act(async () => socket.replayEvent('connect', undefined));

    expect(socket.getPayloads('message:read')).toEqual([{ sequence: 1 }, { sequence: 1 }]);
  });

  it('reports nothing while the app is in the background', async () => {
    const { socket, foreground } = await renderThread([buildMessage(1)]);
    act(() => foreground.setInForeground(false));

    act(() => socket.replayEvent('message:new', buildMessage(2, { readAt: null })));

    await screen.findByText('Message 2');
    expect(socket.getPayloads('message:read')).toEqual([]);
  });
});

describe('render counts', () => {
  afterEach(() => jest.restoreAllMocks());

  it('re-renders no row while typing', async () => {
    const renderBubble = jest.spyOn(messageBubbleModule, 'MessageBubble');
    await renderThread(buildMessages(1, 10));
    const initialRenderCount = renderBubble.mock.calls.length;

    fireEvent.changeText(screen.getByLabelText('Write a message'), 'Hello');

    expect(initialRenderCount).toBeGreaterThan(0);
    expect(renderBubble).toHaveBeenCalledTimes(initialRenderCount);
  });

  it('mounts only the rows near the viewport of a 5,000-message thread', async () => {
    const services = createTestServices();
    services.api.respondTo('GET /v1/messages', { items: buildMessages(1, 5000), hasMore: false });
    await renderScreen(MessagesScreen, { services });

    const rows = await screen.findAllByText(/^Message \d+$/);

    expect(rows.length).toBeLessThan(40);
  });
});
