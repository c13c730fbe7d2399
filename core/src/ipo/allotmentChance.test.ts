import { buildIpo } from '../../test/buildIpo';
import { formatAllotmentChances } from './allotmentChance';

// The default issue has an sNII minimum of 14 lots and a bNII minimum of 67.
it.each([
  ['retail', 11.3, 'Retail', '1 in 12 or better'],
  ['retail', 12, 'Retail', '1 in 12 or better'],
  ['retail', 1, 'Retail', 'Every valid bid can be allotted'],
  ['sNii', 1.01, 'sNII', '1 in 2 or better'],
  ['sNii', 2209.8, 'sNII', '1 in 2,210 or better'],
  ['bNii', 100, 'bNII', '1 in 21 or better'],
  ['bNii', 4.7, 'bNII', 'Every valid bid can be allotted'],
])('%s at %d× reads "%s: %s"', (category, multiple, label, chance) => {
  const ipo = buildIpo({ subscription: { [category]: multiple } });

  expect(formatAllotmentChances(ipo)).toEqual([{ label, chance }]);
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
  expect(formatAllotmentChances(buildIpo(overrides))).toEqual([]);
});

it('merges the categories that have shares for every bid', () => {
  const ipo = buildIpo({ subscription: { retail: 0, sNii: 3, bNii: 2 } });

  expect(formatAllotmentChances(ipo).map(({ label }) => label)).toEqual(['sNII', 'Retail, bNII']);
});
