import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { DeviceAdapters } from '../services/deviceInterfaces';
import { DialogDatePicker } from './DialogDatePicker';
import { foregroundMonitor } from './foregroundMonitor';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { imageStorage } from './imageStorage';
import { InlineDatePicker } from './InlineDatePicker';
import { linkOpener } from './linkOpener';
import { linkReceiver } from './linkReceiver';
import { networkMonitor } from './networkMonitor';
import { qrScanner } from './qrScanner';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';

/** Push and crash reports reach outside services, so each entry point adds its own. */
export const deviceAdapters: Omit<DeviceAdapters, 'push' | 'crashReporter'> = {
  storage: AsyncStorage,
  secureStorage,
  appVersion: Constants.expoConfig?.version ?? '',
  generateId: randomUUID,
  linkOpener,
  clock: { now: () => new Date() },
  network: networkMonitor,
  foreground: foregroundMonitor,
  imagePicker,
  imageStorage,
  links: linkReceiver,
  qrScanner,
  shareSheet,
  haptics,
  DatePicker: Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker,
};
