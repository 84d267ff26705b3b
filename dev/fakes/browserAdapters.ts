import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceAdapters } from '../../src/services/deviceInterfaces';
import { browserImageStorage } from './browserImageStorage';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserLinkOpener } from './browserLinkOpener';
import { browserQrScanner } from './browserQrScanner';
import { browserShareSheet } from './browserShareSheet';

/** Replaces what a browser lacks, for the preview only. */
export const browserAdapters: Partial<DeviceAdapters> = {
  DatePicker: BrowserDatePicker,
  linkOpener: browserLinkOpener,
  qrScanner: browserQrScanner,
  shareSheet: browserShareSheet,
  secureStorage: AsyncStorage,
  imageStorage: browserImageStorage,
};
