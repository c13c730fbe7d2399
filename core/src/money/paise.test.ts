import fc from 'fast-check';

import {
  calculateAveragePrice,
  calculateValuePaise,
  convertPaiseToRupees,
  convertRupeesToPaise,
  scaleInteger,
} from './paise';

it.each([
  [5, 1, 10, 1],
  [4, 1, 10, 0],
  [-5, 1, 10, -1],
  [-4, 1, 10, 0],
  [199_999_999_999, 50_000_000, 100_000_000, 100_000_000_000],
])('scaleInteger rounds %i × %i / %i to %i', (value, numerator, denominator, expected) => {
  expect(scaleInteger(value, numerator, denominator)).toBe(expected);
});

it.each([
  [1.005, 1, 101],
  [333.333333, 3, 100_000],
  [155.21, 214, 3_321_494],
  [99.95, 10_000_000, 99_950_000_000],
])('calculateValuePaise values ₹%d × %i at %i paise', (priceRupees, shareCount, expected) => {
  expect(calculateValuePaise(priceRupees, shareCount)).toBe(expected);
});

it('converts paise to rupees and back without loss', () => {
  const property = fc.property(fc.integer({ min: -1e11, max: 1e11 }), (paise) => {
    expect(convertRupeesToPaise(convertPaiseToRupees(paise))).toBe(paise);
  });

  fc.assert(property, { seed: 1 });
});

it('recovers the exact value from the average price of up to 1 crore shares', () => {
  const shareCounts = fc.integer({ min: 1, max: 1e7 });
  const values = fc.integer({ min: 1, max: 1e11 });
  const property = fc.property(shareCounts, values, (shareCount, valuePaise) => {
    const price = calculateAveragePrice(valuePaise, shareCount);

    expect(calculateValuePaise(price, shareCount)).toBe(valuePaise);
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});

it('scaleInteger agrees with integer arithmetic on both sides of the safe range', () => {
  const operands = [
    fc.integer({ min: 0, max: 1e9 }),
    fc.integer({ min: 0, max: 1e7 }),
    fc.integer({ min: 2, max: 1e9 }),
  ];
  const property = fc.property(...operands, (value, numerator, denominator) => {
    const product = BigInt(value) * BigInt(numerator);
    const isRoundedUp = 2n * (product % BigInt(denominator)) >= denominator;
    const expected = Number(product / BigInt(denominator)) + Number(isRoundedUp);

    expect(scaleInteger(value, numerator, denominator)).toBe(expected);
  });

  fc.assert(property, { seed: 1, numRuns: 2000 });
});
