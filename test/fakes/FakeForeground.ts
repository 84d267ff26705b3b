import type { ForegroundMonitor } from '../../src/services/deviceInterfaces';

export class FakeForeground implements ForegroundMonitor {
  private isInForeground = true;
  private readonly listeners = new Set<(isInForeground: boolean) => void>();

  subscribe(listener: (isInForeground: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isInForeground);
    return () => void this.listeners.delete(listener);
  }

  setInForeground(isInForeground: boolean): void {
    this.isInForeground = isInForeground;
    this.listeners.forEach((listener) => listener(isInForeground));
  }
}
