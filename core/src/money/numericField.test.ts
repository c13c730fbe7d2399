import fc from 'fast-check';

import { formatNumericField, parseNumericField } from './numericField';

it.each([
  ['1,00,000', 100_000],
  ['100,000', 100_000],
  ['1,234,567.5', 1_234_567.5],
  ['₹ 1500.50', 1500.5],
  ['  42 ', 42],
  ['99,5', 99.5],
  ['1500,25', 1500.25],
  ['.5', 0.5],
  ['5.', 5],
])('parses "%s" as %d', (text, expected) => {
  expect(parseNumericField(text)).toBe(expected);
});

it.each(['', '₹', 'abc', '-5', '1e3', '0x10', '1.2.3', '1,2,3', '0,125', '1.000,50', '1 000'])(
  'rejects "%s"',
  (text) => {
    expect(parseNumericField(text)).toBeNull();
  },
);

it('returns null or a finite, non-negative number for any text', () => {
  const numericText = fc.string({ unit: fc.constantFrom(...'0123456789,.₹ -e', '9'.repeat(200)) });
  const property = fc.property(fc.oneof(numericText, fc.string({ unit: 'binary' })), (text) => {
    const value = parseNumericField(text);

    expect(value === null || (Number.isFinite(value) && value >= 0)).toBe(true);
  });

  fc.assert(property, { seed: 1, numRuns: 2000 });
});

it('parses every formatted price back to the same number', () => {
  const property = fc.property(fc.integer({ min: 0, max: 1e15 }), (nanoRupees) => {
    const price = nanoRupees / 1e9;

    expect(parseNumericField(formatNumericField(price))).toBe(price);
  });

  fc.assert(property, { seed: 1 });
});

it('formats a large amount without representation error', () => {
  expect(formatNumericField(123_456_789.12)).toBe('123456789.12');
});
