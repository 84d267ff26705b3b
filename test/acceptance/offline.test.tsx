import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getCacheKey } from '../../src/services/offline/cacheStorage';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { bookClass } from '../stack/billing';
import type { TestCentre } from '../stack/centres';
import { addStudent, registerHolder, setLevel } from '../stack/families';
import { publishClass, publishProgram } from '../stack/timetable';
import { openTab } from '../support/openTab';
import { pressButton } from '../support/pressButton';
import { createTestCentre } from './support/createTestCentre';
import { renderApp } from './support/renderApp';
import { type NetworkProxy, startNetworkProxy } from './support/startNetworkProxy';

let centre: TestCentre;
let proxy: NetworkProxy;

beforeEach(async () => {
  centre = await createTestCentre();
  proxy = await startNetworkProxy(centre.urls.apiUrl);
});

afterEach(() => proxy.close());

/** A holder whose phone reaches the server through the proxy. */
async function createPhone() {
  const holder = await registerHolder(centre);
  const adapters = createFakeAdapters();
  const proxiedCentre = { ...centre, urls: { ...centre.urls, apiUrl: proxy.url } };
  const { items: accounts } = await centre.staff.request('GET /v1/staff/accounts');
  const accountId = String(accounts[0]?.id);

  return {
    holder,
    adapters,
    startApp: () => renderApp(proxiedCentre, { user: holder, adapters }),
    setAirplaneMode(isEnabled: boolean) {
      proxy.setBlocked(isEnabled);
      adapters.network.setConnected(!isEnabled);
    },
    sendReply: (body: string) =>
      centre.staff.request('POST /v1/staff/threads/{accountId}/messages', {
        path: { accountId },
        body: { clientId: randomUUID(), senderName: 'Priya', body },
      }),
  };
}

it('11. Offline message: one sent in airplane mode is pending, then delivered once online', async () => {
  const { startApp, setAirplaneMode } = await createPhone();
  await startApp();
  await openTab('Messages');
  await screen.findByText('Say hello');
  setAirplaneMode(true);

  fireEvent.changeText(screen.getByLabelText('Write a message'), 'Running late');
  await pressButton('Send');
  await screen.findByText('Pending');
  setAirplaneMode(false);

  await screen.findByText('Sent');
  const { items } = await centre.staff.request('GET /v1/staff/threads');
  expect(items).toMatchObject([{ unreadCount: 1, lastMessage: { body: 'Running late' } }]);
});

it('opens tabs that were never visited from the cache on a cold start offline', async () => {
  const { holder, adapters, startApp, setAirplaneMode, sendReply } = await createPhone();
  const mia = await addStudent(holder);
  const program = await publishProgram(centre);
  await setLevel(centre, mia.id, program.level.id);
  await bookClass(holder, mia.id, await publishClass(centre, program));
  await sendReply('Welcome to the pool');
  await startApp();
  await waitFor(() => {
    const cache = adapters.storage.items.get(getCacheKey(holder.membership.id));
    ['upcoming', 'Push and glide', 'Welcome'].forEach((text) => expect(cache).toContain(text));
  });
  screen.unmount();
  setAirplaneMode(true);

  await startApp();

  await openTab('Schedule');
  expect(await screen.findAllByText(/Teaching Pool/)).not.toHaveLength(0);
  await openTab('Progress');
  expect(await screen.findByText('Push and glide')).toBeOnTheScreen();
  await openTab('Messages');
  expect(await screen.findByText('Welcome to the pool')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline – last updated/)).toBeOnTheScreen();
});

it('recovers from an unreachable server without any action', async () => {
  const { startApp, sendReply } = await createPhone();
  proxy.setBlocked(true);
  await startApp();
  await openTab('Messages');
  await screen.findByText('Offline');
  await sendReply('We are open as usual');

  proxy.setBlocked(false);

  expect(await screen.findByText('We are open as usual')).toBeOnTheScreen();
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

it("counts a staff reply on the Messages tab's badge", async () => {
  const { startApp, sendReply } = await createPhone();
  await startApp();
  await screen.findByLabelText(/^Messages/);

  await sendReply('See you on Tuesday');

  expect(await screen.findByLabelText(/^Messages, 1/)).toBeOnTheScreen();
});
