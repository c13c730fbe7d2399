import { buildIpo } from '../../test/buildIpo';
import { formatAllotmentChance, listAllotmentChances } from './allotmentChance';

// The default issue has an sNII minimum of 14 lots and a bNII minimum of 67.
it.each([
  ['retail', 11.3, 12],
  ['retail', 12, 12],
  ['sNii', 1.01, 2],
  ['bNii', 100, 21],
  ['bNii', 4.7, 1],
])('%s at %d× has at most %d bids per allotment', (category, multiple, bidsPerAllotment) => {
  const ipo = buildIpo({ subscription: { [category]: multiple } });

  expect(listAllotmentChances(ipo)).toEqual([{ category, bidsPerAllotment }]);
});

it.each([
  [
    'QIB, employee and overall multiples',
    { subscription: { qib: 9, nii: 9, employee: 9, total: 9 } },
  ],
  ['a single NII category', { board: 'SME', priceLow: 500, subscription: { sNii: 9, bNii: 9 } }],
  ['bNII without a lot size', { lotSize: null, subscription: { bNii: 9 } }],
  ['a withdrawn issue', { issueState: 'WITHDRAWN', subscription: { retail: 0.4 } }],
])('gives no chance for %s', (_, overrides) => {
  expect(listAllotmentChances(buildIpo(overrides))).toEqual([]);
});

it.each([
  [0, 'Every valid bid can be allotted'],
  [1, 'Every valid bid can be allotted'],
  [2504, '1 in 2,504 or better'],
])('formats %d bids per allotment as "%s"', (bidsPerAllotment, expected) => {
  expect(formatAllotmentChance(bidsPerAllotment)).toBe(expected);
});
