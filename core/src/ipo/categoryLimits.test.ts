import fc from 'fast-check';

import { buildIpo } from '../../test/buildIpo';
import { listCategoryLimits } from './categoryLimits';
import { getCategoryLabel } from './categoryLots';

function listRows(overrides) {
  return listCategoryLimits(buildIpo(overrides)).map((limit) => [
    limit.label,
    limit.lotCount,
    limit.shareCount,
    limit.amountPaise,
  ]);
}

it('lists five limits for a mainboard issue', () => {
  expect(listRows({})).toEqual([
    ['Retail min', 1, 30, 15_000_00],
    ['Retail max', 13, 390, 1_95_000_00],
    ['sNII min', 14, 420, 2_10_000_00],
    ['sNII max', 66, 1980, 9_90_000_00],
    ['bNII min', 67, 2010, 10_05_000_00],
  ]);
});

it('lists one Individual and one NII limit for a fixed-price SME issue', () => {
  expect(listRows({ board: 'SME', priceLow: 90, priceHigh: 90, lotSize: 1600 })).toEqual([
    ['Individual', 2, 3200, 2_88_000_00],
    ['NII min', 3, 4800, 4_32_000_00],
  ]);
});

it('omits a category whose limit is below one lot', () => {
  const labels = listRows({ lotSize: 600 }).map(([label]) => label);

  expect(labels).toEqual(['sNII min', 'sNII max', 'bNII min']);
});

it('labels every limit with the category that the calculator gives it', () => {
  const terms = fc.record({
    board: fc.constantFrom('MAINBOARD', 'SME'),
    priceHigh: fc.integer({ min: 475, max: 3000 }),
    lotSize: fc.integer({ min: 1, max: 1000 }),
    minLots: fc.integer({ min: 1, max: 3 }),
  });

  fc.assert(
    fc.property(terms.map(buildIpo), (ipo) => {
      for (const { label, category } of listCategoryLimits(ipo)) {
        expect(label.split(' ')[0]).toBe(getCategoryLabel(ipo, category));
      }
    }),
    { seed: 1 },
  );
});
