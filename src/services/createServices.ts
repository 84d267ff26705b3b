import { createConnectivityStore } from '../stores/connectivityStore';
import { createPreferencesStore } from '../stores/preferencesStore';
import { createSessionStore } from '../stores/sessionStore';
import { createTokenStore } from '../stores/tokenStore';
import { createApiClient } from './createApiClient';
import type { DeviceAdapters } from './deviceInterfaces';

/** Builds the stores and clients of one running app. No module holds state of its own. */
export function createServices(apiUrl: string, adapters: DeviceAdapters) {
  const stores = {
    tokenStore: createTokenStore(adapters.secureStorage),
    sessionStore: createSessionStore(adapters.storage),
    preferencesStore: createPreferencesStore(adapters.storage),
    connectivityStore: createConnectivityStore(adapters.network),
  };
  const api = createApiClient({ apiUrl, ...stores });

  return { ...adapters, ...stores, apiUrl, api };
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
