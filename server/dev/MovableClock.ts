import type { Clock } from '../src/integrations/clock.js';

/** The system clock, unless it is frozen at an instant. */
export class MovableClock implements Clock {
  private frozenTime: Date | null = null;

  now(): Date {
    return this.frozenTime ?? new Date();
  }

  freezeAt(time: Date): void {
    this.frozenTime = time;
  }

  unfreeze(): void {
    this.frozenTime = null;
  }
}
