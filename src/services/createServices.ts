import { createConnectivityStore } from '../stores/connectivityStore';
import { createPreferencesStore } from '../stores/preferencesStore';
import { createSessionStore } from '../stores/sessionStore';
import { createTokenStore } from '../stores/tokenStore';
import { createApiClient } from './createApiClient';
import { createHttpTransport } from './createHttpTransport';
import { createSession } from './createSession';
import { createSocketClient } from './createSocketClient';
import type { DeviceAdapters } from './deviceInterfaces';

/** Builds the stores and clients of one running app. No module holds state of its own. */
export function createServices(apiUrl: string, adapters: DeviceAdapters) {
  const stores = {
    tokenStore: createTokenStore(adapters.secureStorage),
    sessionStore: createSessionStore(adapters.storage),
    preferencesStore: createPreferencesStore(adapters.storage),
    connectivityStore: createConnectivityStore(adapters.network),
  };
  const session = createSession(stores);
  const sendRequest = createHttpTransport(apiUrl, stores.connectivityStore);
  const api = createApiClient({ sendRequest, session, ...stores });
  const socket = createSocketClient({ apiUrl, api, ...stores });

  return { ...adapters, ...stores, apiUrl, session, api, socket };
}

export type Services = ReturnType<typeof createServices>;

export async function hydrateStores({
  tokenStore,
  sessionStore,
  preferencesStore,
}: Services): Promise<void> {
  await Promise.all(
    [tokenStore, sessionStore, preferencesStore].map(async (store) => store.persist.rehydrate()),
  );
}
