import { formatEmail, formatPackageName, hasLongWord } from './lineBreaks';

it('allows a short email address to break only after the "@"', () => {
  expect(formatEmail('anna.clarke@example.com')).toBe('anna.clarke@\u200Bexample.com');
});

it('allows a long domain to break before each dot', () => {
  expect(formatEmail('tom@riverside.org.uk')).toBe('tom@\u200Briverside\u200B.org\u200B.uk');
});

it('allows a package name to break after its scope', () => {
  expect(formatPackageName('@hookform/resolvers')).toBe('@hookform/\u200Bresolvers');
});

it.each([
  ['Henrietta Featherstonehaugh', true],
  ['Alexandra Montgomery-Clarke', false],
])('hasLongWord("%s") is %s', (name, expected) => {
  expect(hasLongWord(name)).toBe(expected);
});
