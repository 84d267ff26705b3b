import { createStore } from 'zustand';
import type { NetworkMonitor } from '../services/deviceInterfaces';

interface ConnectivityState {
  isDeviceConnected: boolean;
  /** False from a timeout or a failed connection until the server next answers. */
  isServerReachable: boolean;
}

export function createConnectivityStore(network: NetworkMonitor) {
  const store = createStore<ConnectivityState>(() => ({
    isDeviceConnected: true,
    isServerReachable: true,
  }));
  network.subscribe((isDeviceConnected) => store.setState({ isDeviceConnected }));
  return store;
}

export type ConnectivityStore = ReturnType<typeof createConnectivityStore>;

export function selectIsOnline(state: ConnectivityState): boolean {
  return state.isDeviceConnected && state.isServerReachable;
}
