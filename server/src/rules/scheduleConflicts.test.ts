import { describe, expect, it } from 'vitest';
import { getGapMinutes, type TimedSession } from './scheduleConflicts.js';

function buildSession(time: string, durationMin: number): TimedSession {
  return {
    session: { id: time, startsAt: new Date(`2027-02-09T${time}Z`) },
    classOffering: { durationMin },
  };
}

describe('getGapMinutes', () => {
  it.each([
    ['16:45', -15],
    ['17:00', 0],
    ['17:10', 10],
  ])('from an hour at 16:00 to a shorter session at %s is %i, in either order', (time, gap) => {
    const earlier = buildSession('16:00', 60);
    const later = buildSession(time, 30);

    expect([getGapMinutes(earlier, later), getGapMinutes(later, earlier)]).toEqual([gap, gap]);
  });
});
