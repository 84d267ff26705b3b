import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '../services/deviceInterfaces';

/** The store holds `initialState` until `persist.rehydrate()` has read `storageKey`. */
export function createPersistedStore<State>(
  storage: KeyValueStorage,
  storageKey: string,
  initialState: State,
) {
  return createStore<State>()(
    persist(() => initialState, {
      name: storageKey,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
