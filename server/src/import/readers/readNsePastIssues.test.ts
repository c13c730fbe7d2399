import { buildIpo } from '@lotbook/core/test/buildIpo';

import { buildPastIssueRow, PAST_ISSUES_HEADER } from '../../../test/nseFiles';
import { planCsv } from '../../../test/planFile';

function planRows(rows, storedIpos = []) {
  return planCsv([PAST_ISSUES_HEADER, ...rows.map(buildPastIssueRow)], { storedIpos });
}

it('adds an issue', async () => {
  expect((await planRows([{}])).ipos).toMatchObject([
    {
      name: 'Kaveri Grid Systems Limited',
      board: 'MAINBOARD',
      symbol: 'KAVERI',
      priceLow: 475,
      priceHigh: 500,
      issuePrice: 500,
      openDate: '2027-01-11',
      closeDate: '2027-01-13',
      listingDate: '2027-01-18',
    },
  ]);
});

it.each([
  [{ type: 'BE' }, { board: 'MAINBOARD' }],
  [
    { type: 'SME', band: 'Rs.1000' },
    { board: 'SME', priceLow: 1000, priceHigh: 1000 },
  ],
  [{ name: 'Acme Limited-Issue postponed' }, { name: 'Acme Limited', issueState: 'POSTPONED' }],
  [{ name: 'Acme Limited - Issue Withdrawn' }, { name: 'Acme Limited', issueState: 'WITHDRAWN' }],
  [{ band: 'Rs.475 Rs.500\n' }, { priceLow: 475, priceHigh: 500 }],
  [{ issuePrice: '501' }, { issuePrice: null }],
  [{ issuePrice: 'Rs.475 to Rs.500' }, { issuePrice: null }],
  [{ listingDate: '12-FEB-2027' }, { listingDate: '2027-02-12', symbol: 'KAVERI' }],
  [{ listingDate: '13-FEB-2027' }, { listingDate: null, symbol: null, issuePrice: null }],
])('reads a row with %j as %j', async (row, expectedFields) => {
  expect((await planRows([row])).ipos).toMatchObject([expectedFields]);
});

it.each([
  [{ type: 'DEBT', band: '######' }, 'debt'],
  [{ type: 'IV' }, 'InvIT'],
  [{ type: 'RR' }, 'REIT'],
  [{ name: 'Acme Limited FPO - Issue Withdrawn' }, 'an FPO'],
  [{ name: 'Acme Limited- Withdrawal Window' }, 'a withdrawal window or option'],
  [{ name: 'Acme Limited-Special Withdrawal Option' }, 'a withdrawal window or option'],
  [{ listingDate: '02-JAN-2003' }, 'before it opened'],
  [{ band: 'Rs.1000' }, 'flat ₹1,000'],
  [{ closeDate: 'soon' }, '"soon" is not a date'],
  [{ band: 'Rs.500 to Rs.475' }, 'priceLow 500 must not exceed priceHigh 475'],
])('skips a row with %j and imports the others', async (row, reason) => {
  expect(await planRows([row, { name: 'Bharat Foods', symbol: 'BFOODS' }])).toMatchObject({
    skipped: [expect.stringContaining(reason)],
    errors: [],
    ipos: [{ name: 'Bharat Foods' }],
  });
});

it('fills null fields and overwrites none', async () => {
  const { ipos } = await planRows([{}], [buildIpo({ priceLow: 470 })]);

  expect(ipos).toMatchObject([{ id: 'kaveri-grid-2027', priceLow: 470, issuePrice: 500 }]);
});

it('withdraws a stored active issue', async () => {
  const { ipos } = await planRows([{ name: 'Kaveri Grid Systems-Issue Withdrawn' }], [buildIpo()]);

  expect(ipos).toMatchObject([{ id: 'kaveri-grid-2027', issueState: 'WITHDRAWN' }]);
});

it('keeps an issue withdrawn when a second row lacks the suffix', async () => {
  const { ipos } = await planRows([{ name: 'Kaveri Grid Systems-Issue Withdrawn' }, {}]);

  expect(ipos).toMatchObject([{ issueState: 'WITHDRAWN' }]);
});

it('skips a row that is older than its match', async () => {
  const row = { name: 'Kaveri Grid Systems-Issue postponed', openDate: '01-SEP-2026' };

  expect(await planRows([row], [buildIpo()])).toMatchObject({
    skipped: [expect.stringContaining('older than its match kaveri-grid-2027')],
    ipos: [],
  });
});

it('refuses a file that lacks a column', async () => {
  const { errors } = await planCsv([PAST_ISSUES_HEADER.replace(',"PRICE RANGE"', '')]);

  expect(errors).toEqual([expect.stringContaining('missing: PRICE RANGE')]);
});
