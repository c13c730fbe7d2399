import { formatNumber } from '@lotbook/core';
import fc from 'fast-check';

import {
  parseCount,
  parseCrore,
  parseGmp,
  parseMultiple,
  parsePercent,
  parsePriceBand,
  parseRupees,
} from './numberCells';

it.each([
  ['Rs.55 TO RS. 58', 55, 58],
  ['₹90–95', 90, 95],
  ['₹1,065 - ₹1,119.50', 1065, 1119.5],
  ['Rs. 81/-', 81, 81],
])('reads the band %s', (text, priceLow, priceHigh) => {
  expect(parsePriceBand(text)).toEqual({ priceLow, priceHigh });
});

it.each(['90-', '-95', '90-95-100', '10-Dec', '90 95', '90,95', '2027-10-12T00:00:00'])(
  'rejects the band %s',
  (text) => {
    expect(() => parsePriceBand(text)).toThrow(text);
  },
);

it.each([
  ['₹175.06 Cr', 'Issue Size', 175.06],
  ['1,250', 'Issue Size (₹ Cr)', 1250],
  ['4,256', 'Issue Size (Rs lakhs)', 42.56],
  ['Rs. 4,250 million', 'Issue Size (₹ Cr)', 425],
  ['1.2505E+03', 'Issue Size', 1250.5],
])('reads %s under %s as %d crore', (text, header, crore) => {
  expect(parseCrore(text, header)).toBe(crore);
});

it('rejects an issue size in rupees', () => {
  expect(() => parseCrore('42,56,00,000', 'Issue Size (₹)')).toThrow('in crore, not rupees');
});

it.each(['-5', '−5', '-₹5', '₹ -5', '(5)', '₹-5 (-5.26%)'])('reads the GMP %s as -5', (text) => {
  expect(parseGmp(text)).toBe(-5);
});

it.each(['1.35x', '1.35 ×', '1.35 times'])('reads the multiple %s', (text) => {
  expect(parseMultiple(text)).toBe(1.35);
});

it.each(['1,200', '1200.0', '1200 Shares'])('reads the count %s', (text) => {
  expect(parseCount(text)).toBe(1200);
});

it.each([
  ['12,5', 'has a decimal comma'],
  ['1.250,50', 'has a decimal comma'],
  ['1.200', 'do not separate thousands with a point'],
  ['12%', 'is not a number'],
  ['$12', 'is not a number'],
  ['10-12', 'is not a number'],
])('rejects the amount %s', (text, cause) => {
  expect(() => parseRupees(text)).toThrow(cause);
});

it('rejects a percentage that may be a fraction', () => {
  expect(() => parsePercent('0.5')).toThrow('is ambiguous');
});

it('reads back any amount as the app formats it', () => {
  const property = fc.property(fc.integer(), (paise) => {
    const text = formatNumber(paise / 100, { maxDecimals: 2, prefix: '₹' });

    expect(parseRupees(text)).toBe(paise / 100);
  });

  fc.assert(property, { seed: 1 });
});
