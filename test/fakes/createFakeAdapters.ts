import { randomUUID } from 'node:crypto';
import { FakePushService } from '../../dev/fakes/FakePushService';
import type { DeviceAdapters, LocalImage } from '../../src/services/deviceInterfaces';
import { NOW } from '../fixtures/session';
import { createFakeQrScanner } from './createFakeQrScanner';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeLinkReceiver } from './FakeLinkReceiver';
import { FakeForeground } from './FakeForeground';
import { FakeNetwork } from './FakeNetwork';
import { MemoryImageStorage } from './MemoryImageStorage';
import { MemoryStorage } from './MemoryStorage';

/** One phone. Passing the same adapters to a second app simulates a restart. */
export function createFakeAdapters() {
  return {
    storage: new MemoryStorage(),
    secureStorage: new MemoryStorage(),
    appVersion: '1.0.0',
    generateId: (): string => randomUUID(),
    linkOpener: {
      openPaymentPage: jest.fn(async (_url: string) => {}),
      openWebPage: jest.fn(async (_url: string) => {}),
      openInOtherApp: jest.fn(async (_url: string) => {}),
    },
    clock: { now: () => new Date(NOW) },
    network: new FakeNetwork(),
    foreground: new FakeForeground(),
    imagePicker: { pickImage: jest.fn<Promise<LocalImage | null>, []>(async () => null) },
    imageStorage: new MemoryImageStorage(),
    DatePicker: FakeDatePicker,
    links: new FakeLinkReceiver(),
    qrScanner: createFakeQrScanner(),
    shareSheet: {
      sharePdf: jest.fn(async (_fileName: string, _content: Uint8Array) => {}),
      shareText: jest.fn(async (_text: string) => {}),
      deleteFiles: jest.fn(async () => {}),
    },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    crashReporter: { reportError: jest.fn(), setEnabled: jest.fn() },
    push: new FakePushService(),
  } satisfies DeviceAdapters;
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
