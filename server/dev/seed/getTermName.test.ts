import { expect, it } from 'vitest';
import { getTermName } from './getTermName.js';

it.each([
  ['2026-12-01', 'Winter term'],
  ['2027-02-28', 'Winter term'],
  ['2027-03-01', 'Spring term'],
  ['2027-06-01', 'Summer term'],
  ['2027-11-30', 'Autumn term'],
])('names a term around %s "%s"', (middleDate, expectedName) => {
  expect(getTermName(middleDate)).toBe(expectedName);
});
