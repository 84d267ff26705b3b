import type { Clock } from '../../src/integrations/clock.js';

/** The Monday before the fixture term, which runs on Tuesdays from 5 January to 23 March 2027. */
export const DEFAULT_TIME = '2027-01-04T09:00:00Z';

export class FakeClock implements Clock {
  private time = new Date(DEFAULT_TIME);

  now(): Date {
    return this.time;
  }

  setTime(isoTime: string): void {
    this.time = new Date(isoTime);
  }
}
