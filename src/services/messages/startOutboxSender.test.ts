import { buildOutboxEntry, pickedImage, serveThread } from '../../../test/fixtures/messages';
import { buildMembership } from '../../../test/fixtures/session';
import { createTestServices, type TestServices } from '../../../test/support/createTestServices';
import type { OutboxEntry } from '../../stores/outboxStore';
import { ApiError } from '../ApiError';
import { MAX_SERVER_ERROR_RETRIES, startOutboxSender } from './startOutboxSender';

afterEach(() => jest.clearAllTimers());

const imageEntry = buildOutboxEntry({ imageSize: { width: 1600, height: 1200 } });

/** Resolves once the sender has made every attempt that needs no retry delay. */
async function startSender(services: TestServices, entries: OutboxEntry[]) {
  services.outboxStore.setState({ entries });
  startOutboxSender(services, buildMembership().id, jest.fn());
  await jest.advanceTimersByTimeAsync(0);
}

/** Resolves once the first attempt to send a queued message has failed with a server error. */
async function startFailingSender() {
  const services = createTestServices();
  services.socket.handle('message:new', () => Promise.reject(new ApiError('internal_error')));
  await startSender(services, [buildOutboxEntry()]);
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

it.each([
  'unreachable',
  'unauthenticated',
  'membership_inactive',
  'session_changed',
  'rate_limited',
] as const)('delivers in the queued order after the first attempt fails with %s', async (code) => {
  const services = createTestServices();
  services.socket.handle('message:new', () => Promise.reject(new ApiError(code)));
  await startSender(services, [
    buildOutboxEntry({ clientId: 'first' }),
    buildOutboxEntry({ clientId: 'second' }),
  ]);
  const { thread } = serveThread(services);

  await jest.runAllTimersAsync();

  expect(thread).toMatchObject([{ clientId: 'first' }, { clientId: 'second' }]);
});

it('does not repeat a message in flight when another is queued', async () => {
  const services = createTestServices();
  const first = buildOutboxEntry({ clientId: 'first' });
  await startSender(services, [first]);

  services.outboxStore.setState({ entries: [first, buildOutboxEntry({ clientId: 'second' })] });
  await jest.advanceTimersByTimeAsync(0);

  expect(services.socket.getPayloads('message:new')).toMatchObject([{ clientId: 'first' }]);
});

it('sends nothing while the phone has no network', async () => {
  const services = createTestServices();
  services.network.setConnected(false);

  await startSender(services, [buildOutboxEntry()]);

  expect(services.socket.getPayloads('message:new')).toEqual([]);
});

it("does not send another membership's message", async () => {
  const services = createTestServices();

  await startSender(services, [buildOutboxEntry({ membershipId: 'membership-other' })]);

  expect(services.socket.getPayloads('message:new')).toEqual([]);
});

it('sends nothing after a switch of centre, before it is stopped', async () => {
  const services = createTestServices();
  services.session.switchMembership(buildMembership({ id: 'membership-other' }));

  await startSender(services, [buildOutboxEntry()]);

  expect(services.socket.getPayloads('message:new')).toEqual([]);
});

it('marks an image as too large when a proxy answers 413', async () => {
  const services = createTestServices();
  await services.imageStorage.saveImage(imageEntry.clientId, pickedImage.uri);
  services.api.failWith('POST /v1/image-messages', 'unreachable', 413);

  await startSender(services, [imageEntry]);

  expect(services.outboxStore.getState().entries).toMatchObject([
    { errorCode: 'payload_too_large' },
  ]);
});

it('marks an image as unreadable when its stored file is missing', async () => {
  const services = createTestServices();

  await startSender(services, [imageEntry]);

  expect(services.outboxStore.getState().entries).toMatchObject([
    { errorCode: 'image_unreadable' },
  ]);
});
