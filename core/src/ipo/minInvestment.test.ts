import { buildIpo } from '../../test/buildIpo';
import { getMinInvestmentPaise, getMinLots } from './minInvestment';

it.each([
  [{ board: 'MAINBOARD' }, 1],
  [{ board: 'SME', openDate: '2025-06-30' }, 1],
  [{ board: 'SME', openDate: '2025-07-01' }, 2],
  [{ board: 'SME', openDate: null }, 2],
  [{ board: 'SME', minLots: 1 }, 1],
])('getMinLots for %j is %i', (overrides, expected) => {
  expect(getMinLots(buildIpo(overrides))).toBe(expected);
});

it.each([
  [{ board: 'MAINBOARD', lotSize: 46, priceHigh: 321 }, 1_476_600],
  [{ board: 'SME', lotSize: 1600, priceHigh: 90 }, 28_800_000],
  [{ priceHigh: null }, null],
  [{ lotSize: null }, null],
])('getMinInvestmentPaise for %j is %s', (overrides, expected) => {
  expect(getMinInvestmentPaise(buildIpo(overrides))).toBe(expected);
});
