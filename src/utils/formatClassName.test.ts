import { formatClassName } from './formatClassName';

it.each([
  ['Badge 7', 'Gymnastics · Badge\u00a07'],
  ['Junior Squad', 'Gymnastics · Junior Squad'],
])('formats the level "%s" as "%s"', (levelName, expected) => {
  expect(formatClassName('Gymnastics', levelName)).toBe(expected);
});
