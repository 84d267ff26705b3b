import { joinLastWords } from './joinLastWords';

it('joins two short last words with a no-break space', () => {
  expect(joinLastWords('Swimming, Winter term')).toBe('Swimming, Winter\u00a0term');
});

it('allows a break between last words that may not fit on one line', () => {
  expect(joinLastWords('Ballet and Contemporary Academy')).toBe('Ballet and Contemporary Academy');
});
