import { buildAnnouncedIpo, buildIpo } from '../../test/buildIpo';
import { calculateBid } from './bid';

const mainboardIpo = buildIpo({ priceLow: 190, priceHigh: 200, lotSize: 50 });
const smeIpo = buildIpo({ board: 'SME', priceLow: 85, priceHigh: 90, lotSize: 1600 });

it('multiplies lots by the lot size and the upper band', () => {
  expect(calculateBid(mainboardIpo, 3)).toMatchObject({ shareCount: 150, amountPaise: 30_000_00 });
});

it('is exact for a price with paise', () => {
  const ipo = buildIpo({ priceLow: 1, priceHigh: 1.15, lotSize: 100 });

  expect(calculateBid(ipo, 9999).amountPaise).toBe(11_49_885_00);
});

it.each([
  [20, 'priceHigh', 'retail'],
  [21, 'priceHigh', 'sNii'],
  [21, 'priceLow', 'retail'],
  [100, 'priceHigh', 'sNii'],
  [101, 'priceHigh', 'bNii'],
  [101, 'priceLow', 'sNii'],
])('classifies %d mainboard lots at %s by amount as %s', (lotCount, bandEnd, expected) => {
  expect(calculateBid(mainboardIpo, lotCount, bandEnd).category).toBe(expected);
});

it.each([
  [2, 'priceHigh', 'retail'],
  [3, 'priceHigh', 'sNii'],
  [6, 'priceHigh', 'sNii'],
  [7, 'priceHigh', 'bNii'],
  [7, 'priceLow', 'bNii'],
])('classifies %d SME lots at %s by lot count as %s', (lotCount, bandEnd, expected) => {
  expect(calculateBid(smeIpo, lotCount, bandEnd).category).toBe(expected);
});

it('classifies a large fixed-price SME bid as NII', () => {
  expect(calculateBid({ ...smeIpo, priceLow: 90 }, 50).category).toBe('nii');
});

it('gives a bid below minLots no category', () => {
  expect(calculateBid(smeIpo, 1).category).toBeNull();
});

it.each([
  [50, false],
  [51, true],
])('sets isAboveUpiLimit for %d lots of ₹10,000 to %s', (lotCount, expected) => {
  expect(calculateBid(mainboardIpo, lotCount).isAboveUpiLimit).toBe(expected);
});

it('returns null before the terms are announced', () => {
  expect(calculateBid(buildAnnouncedIpo(), 1)).toBeNull();
});
