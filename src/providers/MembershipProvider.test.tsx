import { act, screen, waitFor } from '@testing-library/react-native';
import { buildMessage, serveThread } from '../../test/fixtures/messages';
import { buildMembership } from '../../test/fixtures/session';
import { createTestServices } from '../../test/support/createTestServices';
import { renderScreen } from '../../test/support/renderScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { getCacheKey } from '../services/offline/cacheStorage';

async function renderThread(services = createTestServices()) {
  const { thread } = serveThread(services, [buildMessage(1)]);
  await renderScreen(MessagesScreen, { services });
  await screen.findByText('Message 1');
  return { ...services, thread };
}

afterEach(() => jest.restoreAllMocks());

it.each([
  '{"timestamp":1,"clientSta',
  '{"timestamp":1,"buster":"1.0.0","clientState":{"queries":7}}',
])('loads from the server when the stored cache is %s', async (corruptCache) => {
  // TanStack logs the cache that it discards.
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  const services = createTestServices();
  await services.storage.setItem(getCacheKey(buildMembership().id), corruptCache);

  await renderThread(services);

  expect(screen.getByText('Message 1')).toBeOnTheScreen();
});

it('refetches when the network returns', async () => {
  const { network, thread } = await renderThread();
  act(() => network.setConnected(false));
  thread.push(buildMessage(2));

  act(() => network.setConnected(true));

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

it('refetches on return to the foreground', async () => {
  const { foreground, thread } = await renderThread();
  act(() => foreground.setInForeground(false));
  thread.push(buildMessage(2));

  act(() => foreground.setInForeground(true));

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

it('refetches when the socket reconnects', async () => {
  const { socket, thread } = await renderThread();
  thread.push(buildMessage(2));

  act(() => socket.replayEvent('connect', undefined));

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

it('probes a server that was unreachable', async () => {
  const { api, connectivityStore } = await renderThread();

  act(() => connectivityStore.setState({ isServerReachable: false }));

  await waitFor(() => expect(api.getInputs('GET /v1/connection')).toHaveLength(1));
});

it('probes again after 5 seconds while the server stays unreachable', async () => {
  const { api, connectivityStore } = await renderThread();
  api.failWith('GET /v1/connection', 'unreachable');
  await act(async () => connectivityStore.setState({ isServerReachable: false }));

  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(api.getInputs('GET /v1/connection')).toHaveLength(2);
});

it('opens the socket on mount', async () => {
  const { socket } = await renderThread();

  expect(socket.isOpen).toBe(true);
});

it('closes the socket on unmount', async () => {
  const { socket } = await renderThread();

  screen.unmount();

  expect(socket.isOpen).toBe(false);
});
