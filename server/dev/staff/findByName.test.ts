import { expect, it } from 'vitest';
import { findByName } from './findByName.js';

const findLevel = (search: string) =>
  findByName('level', ['Grade 1', 'Grade 10', 'Improver'], (name) => name, search);

it('finds the only name that contains the search, in any case', () => {
  expect(findLevel('improv')).toBe('Improver');
});

it('prefers an exact name to a longer one', () => {
  expect(findLevel('grade 1')).toBe('Grade 1');
});

it('lists the matches when the search is ambiguous', () => {
  expect(() => findLevel('grade')).toThrow(/More than one level.*Grade 1; Grade 10$/);
});

it('lists every name when none matches', () => {
  expect(() => findLevel('stage')).toThrow(/No level.*Grade 1; Grade 10; Improver$/);
});
