import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import type { DeviceAdapters } from '../services/deviceInterfaces';
import { haptics } from './haptics';
import { linkOpener } from './linkOpener';
import { networkMonitor } from './networkMonitor';
import { secureStorage } from './secureStorage';

export const deviceAdapters: DeviceAdapters = {
  storage: AsyncStorage,
  secureStorage,
  appVersion: Constants.expoConfig?.version ?? '',
  linkOpener,
  clock: { now: () => new Date() },
  network: networkMonitor,
  haptics,
  crashReporter: { reportError: console.error },
};
