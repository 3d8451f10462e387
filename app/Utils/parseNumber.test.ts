import { parseNumber } from './parseNumber';

test.each([
  [' 14 ', 14],
  ['１４', 14],
  ['7,5', 7.5],
  ['７．５', 7.5],
  ['－３', -3],
  ['ー3', -3],
])('%j is read as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(['', 'ten', '1e3', '1,2,3', '1,000', '1.000'])('%j is refused', (text) => {
  expect(parseNumber(text)).toBeNull();
});
