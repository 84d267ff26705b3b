import type { ComponentType } from 'react';
import type { Schema, UploadFile } from './apiTypes';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Clock {
  now(): Date;
}

export interface NetworkMonitor {
  /** Reports the current state, then each change. Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

/** Each method rejects when the device has no app that handles `url`. */
export interface LinkOpener {
  openWebPage(url: string): Promise<void>;
  /** Opens the gateway's hosted page, which closes when it redirects to the app's scheme. */
  openPaymentPage(url: string): Promise<void>;
  /** For `tel:` and `mailto:` links. */
  openInOtherApp(url: string): Promise<void>;
}

/** After `blocked` the system no longer asks, and only its Settings app can allow the camera. */
export type CameraPermission = 'granted' | 'denied' | 'blocked';

export interface QrCameraProps {
  /** Called repeatedly for as long as a code is in view. */
  onScan: (qrContent: string) => void;
  onError: () => void;
}

export interface QrScanner {
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /** The live picture. It fills its parent. */
  Camera: ComponentType<QrCameraProps>;
}

export interface LinkReceiver {
  /** The URL that started the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports each URL opened while the app runs. Returns the function that unsubscribes. */
  subscribe(listener: (url: string) => void): () => void;
}

export interface ForegroundMonitor {
  /** Reports the current state, then each change. Returns the function that unsubscribes. */
  subscribe(listener: (isInForeground: boolean) => void): () => void;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface LocalImage extends ImageSize {
  uri: string;
}

export interface ImagePicker {
  /** Resolves with a temporary JPEG file, or with null when the member cancels. */
  pickImage(): Promise<LocalImage | null>;
}

/** Holds the images of queued messages across restarts. */
export interface ImageStorage {
  saveImage(id: string, sourceUri: string): Promise<void>;
  getImageUri(id: string): string;
  /** Rejects when the image is missing. */
  getUploadFile(id: string): Promise<UploadFile>;
  deleteImage(id: string): void;
  /** Deletes the cached copies of images that were shown from the server. */
  clearDownloads(): Promise<void>;
}

export interface ShareSheet {
  /** Also resolves when the member closes the sheet without sharing. */
  sharePdf(fileName: string, content: Uint8Array<ArrayBuffer>): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes the copies that `sharePdf` wrote. */
  deleteFiles(): Promise<void>;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}

/** The picker is open while it is mounted. Dates are `YYYY-MM-DD` strings. */
export interface DatePickerProps {
  label: string;
  value: string;
  minimumDate?: string;
  maximumDate: string;
  onChange: (calendarDate: string) => void;
  onClose: () => void;
}

export interface CrashReporter {
  /** Never throws: a report that cannot be sent is dropped. */
  reportError(error: unknown): void;
  setEnabled(isEnabled: boolean): void;
}

/** `undetermined` while the system will still show its dialog; after that only Settings can allow. */
export type PushPermission = 'undetermined' | 'granted' | 'denied';

export interface ScheduledNotification {
  showAt: Date;
  title: string;
  body: string;
  data: Record<string, unknown>;
}

/** Each `subscribeTo…` method returns the function that unsubscribes. */
export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  openSettings(): Promise<void>;
  /** Reports the current token, then each rotation. A device that has none reports nothing. */
  subscribeToToken(listener: (token: Schema<'PushToken'>) => void): () => void;
  /** Reports the data of each notification that arrives while the app is open. */
  subscribeToReceived(listener: (data: unknown) => void): () => void;
  subscribeToOpened(listener: () => void): () => void;
  /** The data of the last tapped notification, which may have launched the app, until cleared. */
  getOpenedData(): unknown;
  clearOpenedData(): void;
  /** Cancels every local notification that has yet to show, and schedules these. */
  replaceScheduled(notifications: ScheduledNotification[]): Promise<void>;
}

/** Whatever touches the device. An entry point chooses the implementations. */
export interface DeviceAdapters {
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  appVersion: string;
  generateId: () => string;
  linkOpener: LinkOpener;
  clock: Clock;
  network: NetworkMonitor;
  foreground: ForegroundMonitor;
  imagePicker: ImagePicker;
  imageStorage: ImageStorage;
  links: LinkReceiver;
  qrScanner: QrScanner;
  shareSheet: ShareSheet;
  haptics: Haptics;
  DatePicker: ComponentType<DatePickerProps>;
  crashReporter: CrashReporter;
  push: PushService;
}
