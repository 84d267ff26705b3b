import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceAdapters } from '../../src/services/deviceInterfaces';

/** Replaces what a browser lacks, for the preview only. */
export const browserAdapters: Partial<DeviceAdapters> = {
  secureStorage: AsyncStorage,
};
