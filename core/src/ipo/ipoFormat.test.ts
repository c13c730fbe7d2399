import { buildIpo } from '../../test/buildIpo';
import {
  formatBiddingDates,
  formatGmp,
  formatLastDayNote,
  formatPriceBand,
  getInitials,
} from './ipoFormat';

it.each([
  [1065, 1119, '₹1,065–1,119'],
  [94, 94, '₹94'],
  [null, 94, '₹94'],
  [90, null, 'From ₹90'],
  [null, null, 'TBA'],
])('formatPriceBand formats %s to %s as %s', (priceLow, priceHigh, expected) => {
  expect(formatPriceBand(buildIpo({ priceLow, priceHigh }))).toBe(expected);
});

it.each([
  [86, '+₹86'],
  [-3.5, '−₹3.50'],
  [0, '₹0'],
])('formatGmp formats %d as %s', (gmp, expected) => {
  expect(formatGmp(gmp)).toBe(expected);
});

it.each([
  [{}, '11–13 Jan'],
  [{ closeDate: null }, 'From 11 Jan'],
  [{ openDate: null }, null],
  [{ issueState: 'POSTPONED' }, null],
])('formatBiddingDates formats %j as %s', (overrides, expected) => {
  expect(formatBiddingDates(buildIpo(overrides), '2027-01-08')).toBe(expected);
});

it.each([
  ['SME', 'Last day until 4 PM'],
  ['MAINBOARD', null],
])('formatLastDayNote for %s is %s', (board, expected) => {
  expect(formatLastDayNote(buildIpo({ board }))).toBe(expected);
});

it.each([
  ['Kaveri Grid Systems', 'KG'],
  ['M & B Engineering', 'MB'],
  ['Swiggy', 'S'],
])('getInitials of %s is %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
