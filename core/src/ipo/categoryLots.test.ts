import { buildIpo } from '../../test/buildIpo';
import { getCategoryLabel, getCategoryLots } from './categoryLots';

it.each([
  ['MAINBOARD', 321, 46, [1, 13, 14, 67, 68]],
  ['MAINBOARD', 1119, 12, [1, 14, 15, 74, 75]],
  ['MAINBOARD', 200, 50, [1, 20, 21, 100, 101]],
  ['SME', 90, 1600, [2, 2, 3, 6, 7]],
  ['SME', 53, 2000, [2, 2, 3, 9, 10]],
  ['SME', 125, 1000, [2, 2, 3, 8, 9]],
])('%s at ₹%d with lots of %d has the limits %j', (board, priceHigh, lotSize, expected) => {
  const [retailMinLots, retailMaxLots, sNiiMinLots, sNiiMaxLots, bNiiMinLots] = expected;

  const lots = getCategoryLots(buildIpo({ board, priceLow: 50, priceHigh, lotSize }));

  expect(lots).toEqual({ retailMinLots, retailMaxLots, sNiiMinLots, sNiiMaxLots, bNiiMinLots });
});

it('gives a fixed-price SME issue one NII category', () => {
  const ipo = buildIpo({ board: 'SME', priceLow: 94, priceHigh: 94, lotSize: 1200 });

  expect(getCategoryLots(ipo)).toEqual({ retailMinLots: 2, retailMaxLots: 2, niiMinLots: 3 });
});

it('gives a one-lot SME issue one NII category', () => {
  const ipo = buildIpo({ board: 'SME', priceLow: 238, priceHigh: 250, lotSize: 600, minLots: 1 });

  expect(getCategoryLots(ipo)).toEqual({ retailMinLots: 1, retailMaxLots: 1, niiMinLots: 2 });
});

it.each(['priceHigh', 'lotSize'])('returns null without %s', (field) => {
  expect(getCategoryLots(buildIpo({ [field]: null }))).toBeNull();
});

it.each([
  [{ board: 'MAINBOARD' }, 'Retail'],
  [{ board: 'SME' }, 'Individual'],
  [{ board: 'SME', minLots: 1 }, 'Retail'],
])('labels retail in %j as %s', (overrides, expected) => {
  expect(getCategoryLabel(buildIpo(overrides), 'retail')).toBe(expected);
});
