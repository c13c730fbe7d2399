import fc from 'fast-check';

import {
  formatCount,
  formatMultiple,
  formatNullable,
  formatNumber,
  formatPercent,
} from './numberFormat';

describe('formatNumber', () => {
  it('groups digits as the en-IN locale does', () => {
    const property = fc.property(fc.integer({ min: 0, max: 1e14 }), (value) => {
      expect(formatNumber(value)).toBe(value.toLocaleString('en-IN'));
    });

    fc.assert(property, { seed: 1 });
  });

  it('rounds a decimal half up', () => {
    expect(formatNumber(1.005, { minDecimals: 2 })).toBe('1.01');
  });

  it('omits the sign of a value that rounds to zero', () => {
    expect(formatNumber(-0.004, { minDecimals: 2 })).toBe('0.00');
  });
});

it('formatMultiple shows two decimals', () => {
  expect(formatMultiple(2209.8)).toBe('2,209.80×');
});

it('formatPercent uses a true minus sign', () => {
  expect(formatPercent(-3.157)).toBe('−3.2%');
});

it.each([
  [null, '—'],
  [0, '0.00×'],
])('formatNullable formats %s as %s', (value, expected) => {
  expect(formatNullable(value, formatMultiple)).toBe(expected);
});

it.each([
  [0, '0 trades'],
  [1, '1 trade'],
  [15_000, '15,000 trades'],
])('formats a count of %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'trade')).toBe(expected);
});
