import { addEventListener } from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services/deviceInterfaces';

export const networkMonitor: NetworkMonitor = {
  // isConnected is null while unknown, which must not show the app as offline.
  subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
