import { describe, expect, it } from 'vitest';
import { getInstant, getLocalDate } from './calendar.js';

describe('getLocalDate', () => {
  it.each([
    ['Europe/London', '2027-03-04'],
    ['Australia/Sydney', '2027-03-05'],
  ])('gives the date in %s as %s', (timezone, expectedDate) => {
    expect(getLocalDate(new Date('2027-03-04T14:00:00Z'), timezone)).toBe(expectedDate);
  });
});

describe('getInstant', () => {
  it('gives the same local time a different instant in each timezone', () => {
    const inLondon = getInstant('2027-03-30', '16:00', 'Europe/London');
    const inSydney = getInstant('2027-03-30', '16:00', 'Australia/Sydney');

    expect(inLondon.toISOString()).toBe('2027-03-30T15:00:00.000Z');
    expect(inSydney.toISOString()).toBe('2027-03-30T05:00:00.000Z');
  });
});
