import { createStore } from 'zustand';
import type { Schema } from '../../src/services/apiTypes';
import type {
  PushPermission,
  PushService,
  ScheduledNotification,
} from '../../src/services/deviceInterfaces';

interface FakeNotification {
  title: string;
  body: string;
  data: unknown;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Stands in for the phone's notification system, in development and in tests. */
export class FakePushService implements PushService {
  permission: PushPermission = 'undetermined';
  scheduledNotifications: ScheduledNotification[] = [];
  /** The notifications that are showing, oldest first. */
  readonly trayStore = createStore<{ notifications: FakeNotification[] }>(() => ({
    notifications: [],
  }));

  private openedData: unknown;
  private readonly receivedListeners = new Set<(data: unknown) => void>();
  private readonly openedListeners = new Set<() => void>();

  /** `promptForPermission` replaces the system prompt, and returns whether the user allowed it. */
  constructor(private readonly promptForPermission: () => boolean = () => true) {}

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.permission = this.promptForPermission() ? 'granted' : 'denied';
    }
    return this.permission;
  }

  async openSettings() {
    this.permission = 'granted';
  }

  subscribeToToken(listener: (token: Schema<'PushToken'>) => void) {
    listener({ token: 'fake-push-token', platform: 'android' });
    return () => {};
  }

  subscribeToReceived(listener: (data: unknown) => void) {
    return addListener(this.receivedListeners, listener);
  }

  subscribeToOpened(listener: () => void) {
    return addListener(this.openedListeners, listener);
  }

  getOpenedData() {
    return this.openedData;
  }

  clearOpenedData() {
    this.openedData = undefined;
  }

  async replaceScheduled(notifications: ScheduledNotification[]) {
    this.scheduledNotifications = notifications;
  }

  showDueNotifications(now: Date): void {
    const dueNotifications = this.scheduledNotifications.filter(({ showAt }) => showAt <= now);
    this.scheduledNotifications = this.scheduledNotifications.filter(({ showAt }) => showAt > now);
    dueNotifications.forEach((notification) => this.showNotification(notification));
  }

  /** Only a denial blocks it, so that a developer sees notifications without opting in first. */
  showNotification(notification: FakeNotification): void {
    if (this.permission !== 'denied') {
      this.trayStore.setState(({ notifications }) => ({
        notifications: [...notifications, notification],
      }));
      this.receivedListeners.forEach((listener) => listener(notification.data));
    }
  }

  dismissNotification(notification: FakeNotification): void {
    this.trayStore.setState(({ notifications }) => ({
      notifications: notifications.filter((candidate) => candidate !== notification),
    }));
  }

  openNotification(notification: FakeNotification): void {
    this.dismissNotification(notification);
    this.openedData = notification.data;
    this.openedListeners.forEach((listener) => listener());
  }
}
