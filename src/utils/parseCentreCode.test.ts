import { parseCentreCode } from './parseCentreCode';

it.each([
  'RIVERSIDE',
  ' RIVERSIDE\n',
  'https://lapwing.test/c/RIVERSIDE',
  'http://lapwing.test:4000/c/RIVERSIDE/?source=poster',
])('reads the code in %j', (qrContent) => {
  expect(parseCentreCode(qrContent)).toBe('RIVERSIDE');
});

it.each(['', '..', 'https://example.com/menu', 'WIFI:S:Guest;T:WPA;P:secret;;'])(
  'returns null for %j',
  (qrContent) => {
    expect(parseCentreCode(qrContent)).toBeNull();
  },
);
