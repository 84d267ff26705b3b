import type { LinkReceiver } from '../../src/services/deviceInterfaces';

export class FakeLinkReceiver implements LinkReceiver {
  /** Set it before rendering, to start the app from a link. */
  initialUrl: string | null = null;
  private readonly listeners = new Set<(url: string) => void>();

  async getInitialUrl() {
    return this.initialUrl;
  }

  subscribe(listener: (url: string) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Opens a link in the running app. Wrap the call in `act`. */
  openUrl(url: string): void {
    this.listeners.forEach((listener) => listener(url));
  }
}
