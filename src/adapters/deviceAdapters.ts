import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceAdapters } from '../services/deviceInterfaces';
import { haptics } from './haptics';
import { networkMonitor } from './networkMonitor';
import { secureStorage } from './secureStorage';

export const deviceAdapters: DeviceAdapters = {
  storage: AsyncStorage,
  secureStorage,
  clock: { now: () => new Date() },
  network: networkMonitor,
  haptics,
  crashReporter: { reportError: console.error },
};
