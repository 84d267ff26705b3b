import { buildOutboxEntry, serveThread } from '../../../test/fixtures/messages';
import { createTestServices } from '../../../test/support/createTestServices';
import { ApiError } from '../ApiError';
import { MAX_SERVER_ERROR_RETRIES, startOutboxSender } from './startOutboxSender';

afterEach(() => jest.clearAllTimers());

/** Resolves once the first attempt to send a queued message has failed with a server error. */
async function startFailingSender() {
  const services = createTestServices();
  const entry = buildOutboxEntry();
  services.outboxStore.setState({ entries: [entry] });
  services.socket.handle('message:new', () => Promise.reject(new ApiError('internal_error')));
  startOutboxSender(services, entry.membershipId, jest.fn());
  await jest.advanceTimersByTimeAsync(0);
  return services;
}

it('resends a message after a server error', async () => {
  const services = await startFailingSender();
  const { thread } = serveThread(services);

  await jest.runAllTimersAsync();

  expect(thread).toMatchObject([{ body: 'Queued message' }]);
});

it('marks a message as not sent when every retry fails', async () => {
  const { socket, outboxStore } = await startFailingSender();

  await jest.runAllTimersAsync();

  expect(socket.getPayloads('message:new')).toHaveLength(1 + MAX_SERVER_ERROR_RETRIES);
  expect(outboxStore.getState().entries).toMatchObject([{ errorCode: 'internal_error' }]);
});

it('keeps the retry delay when another request is answered', async () => {
  const { socket, connectivityStore } = await startFailingSender();

  connectivityStore.setState({ isServerReachable: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(socket.getPayloads('message:new')).toHaveLength(1);
});
