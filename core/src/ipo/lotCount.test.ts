import { parseLotCount } from './lotCount';

it.each([
  ['1', 1],
  [' 14 ', 14],
  ['9,999', 9999],
])('parses "%s" as %d', (text, expected) => {
  expect(parseLotCount(text)).toBe(expected);
});

it.each(['', '0', '10000', '2.5', '-3', '1e3', 'ten'])('returns null for "%s"', (text) => {
  expect(parseLotCount(text)).toBeNull();
});
