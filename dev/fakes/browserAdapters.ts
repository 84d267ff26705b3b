import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceAdapters } from '../../src/services/deviceInterfaces';
import { BrowserDatePicker } from './BrowserDatePicker';

/** Replaces what a browser lacks, for the preview only. */
export const browserAdapters: Partial<DeviceAdapters> = {
  DatePicker: BrowserDatePicker,
  secureStorage: AsyncStorage,
};
