import {
  formatCompactAmount,
  formatCrore,
  formatPnl,
  formatPrice,
  formatRupees,
} from './rupeeFormat';

it.each([
  [95, '₹95'],
  [99.5, '₹99.50'],
  [333.333333, '₹333.333333'],
])('formatPrice formats %d as %s', (rupees, expected) => {
  expect(formatPrice(rupees)).toBe(expected);
});

it.each([
  [22_800_000, '₹2,28,000'],
  [150_050, '₹1,500.50'],
])('formatRupees formats %i paise as %s', (paise, expected) => {
  expect(formatRupees(paise)).toBe(expected);
});

it.each([
  [7500, '+₹75.00'],
  [-1, '−₹0.01'],
  [0, '₹0.00'],
  [-172_185_889, '−₹17,21,858.89'],
])('formatPnl formats %i paise as %s', (paise, expected) => {
  expect(formatPnl(paise)).toBe(expected);
});

it.each([
  [40, '+0.4'],
  [-86_000, '−860'],
  [99_950, '+1k'],
  [123_400, '+1.2k'],
  [1_837_040, '+18k'],
  [9_960_000, '+1L'],
  [2_500_000_000, '+2.5Cr'],
])('formatCompactAmount formats %i paise as %s', (paise, expected) => {
  expect(formatCompactAmount(paise, { hasPlusSign: true })).toBe(expected);
});

it.each([
  [1250, '₹1,250 Cr'],
  [42.5, '₹42.5 Cr'],
  [30187.65, '₹30,187.65 Cr'],
])('formatCrore formats %d as %s', (amountCr, expected) => {
  expect(formatCrore(amountCr)).toBe(expected);
});
