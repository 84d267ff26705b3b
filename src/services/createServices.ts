import { createConnectivityStore } from '../stores/connectivityStore';
import { createOutboxStore } from '../stores/outboxStore';
import { createPreferencesStore } from '../stores/preferencesStore';
import { createSessionStore } from '../stores/sessionStore';
import { createTokenStore } from '../stores/tokenStore';
import { createApiClient } from './createApiClient';
import { createHttpTransport } from './createHttpTransport';
import { createSession } from './createSession';
import { createSocketClient } from './createSocketClient';
import type { DeviceAdapters } from './deviceInterfaces';
import { createOutbox } from './messages/createOutbox';
import { clearDataOfEndedMemberships } from './offline/cacheStorage';
import { createReminderScheduler } from './reminders/createReminderScheduler';

/** Builds the stores and clients of one running app. No module holds state of its own. */
export function createServices(apiUrl: string, adapters: DeviceAdapters) {
  const stores = {
    tokenStore: createTokenStore(adapters.secureStorage),
    sessionStore: createSessionStore(adapters.storage),
    preferencesStore: createPreferencesStore(adapters.storage),
    outboxStore: createOutboxStore(adapters.storage),
    connectivityStore: createConnectivityStore(adapters.network),
  };
  const session = createSession(stores);
  const sendRequest = createHttpTransport(apiUrl, stores.connectivityStore);
  const api = createApiClient({ sendRequest, session, ...stores });
  const socket = createSocketClient({ apiUrl, api, ...stores });
  const outbox = createOutbox(stores.outboxStore, adapters);
  const reminderScheduler = createReminderScheduler(stores.sessionStore, adapters);
  clearDataOfEndedMemberships(stores.sessionStore, outbox, adapters);

  return { ...adapters, ...stores, apiUrl, session, api, socket, outbox, reminderScheduler };
}

export type Services = ReturnType<typeof createServices>;

export async function hydrateStores({
  tokenStore,
  sessionStore,
  preferencesStore,
  outboxStore,
  session,
}: Services): Promise<void> {
  await Promise.all(
    [tokenStore, sessionStore, preferencesStore, outboxStore].map(async (store) =>
      store.persist.rehydrate(),
    ),
  );
  session.revokeOrphanedTokens();
}
