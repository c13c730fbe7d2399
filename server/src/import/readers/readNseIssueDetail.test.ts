import { buildIpo } from '@lotbook/core/test/buildIpo';

import { buildCategoryRow, buildIssueDetail } from '../../../test/nseFiles';
import { planJson } from '../../../test/planFile';

it('reads the terms of the issue', async () => {
  expect((await planJson(buildIssueDetail())).ipos).toMatchObject([
    {
      name: 'Kaveri Grid Systems Limited',
      symbol: 'KAVERI',
      board: 'MAINBOARD',
      sector: 'Power',
      registrarName: 'Example Registry Limited',
      priceLow: 475,
      priceHigh: 500,
      lotSize: 30,
      openDate: '2027-01-11',
      closeDate: '2027-01-13',
      mandateDeadline: '2027-01-13',
      listingDate: '2027-01-18',
      links: { rhp: 'https://exchange.example/RHP_KAVERI.zip' },
    },
  ]);
});

it('takes the subscription from activeCat, not from bidDetails', async () => {
  const { ipos } = await planJson(buildIssueDetail());

  expect(ipos[0].subscription).toEqual({
    qib: 143.61,
    nii: 146.41,
    sNii: 117.88,
    bNii: 160.68,
    retail: 82.16,
    employee: 22.68,
    total: 132.55,
  });
});

it("dates the total by the file's update time", async () => {
  const { ipos } = await planJson(buildIssueDetail(), { asOf: '2027-01-11 12:00' });

  expect(ipos[0].subscriptionDays).toEqual([{ date: '2027-01-13', total: 132.55 }]);
});

it('keeps the stored multiple when zero shares are offered', async () => {
  const detail = buildIssueDetail({
    activeCat: { dataList: [buildCategoryRow('Total', '0.0', '0.00')] },
  });
  const storedIpos = [buildIpo({ subscription: { total: 1037 } })];

  expect((await planJson(detail, { storedIpos })).ipos[0].subscription.total).toBe(1037);
});

it('reads metaInfo when issueInfo is empty', async () => {
  const detail = buildIssueDetail({ companyName: 'Kaveri Grid Systems Limited', issueInfo: {} });

  const { ipos } = await planJson(detail, { storedIpos: [buildIpo()] });

  expect(ipos).toMatchObject([{ id: 'kaveri-grid-2027', symbol: 'KAVERI', lotSize: 30 }]);
});

it.each([
  ['MAINBOARD', {}],
  ['SME', { 'Bid Lot': null, 'Lot Size': '1600 Equity Shares' }],
  ['SME', { 'Issue Size': 'Fresh issue (including Market Maker portion)' }],
])('infers %s without metaInfo from %j', async (board, info) => {
  expect((await planJson(buildIssueDetail({ metaInfo: {} }, info))).ipos).toMatchObject([
    { board },
  ]);
});

it.each([
  ['an InvIT', { metaInfo: { activeSeries: ['IV'] } }, {}],
  ['not an equity IPO', { metaInfo: {} }, { 'Security Type': 'Real Estate Investment Trusts' }],
  ['not an offer of equity shares', {}, { 'Issue Size': 'Public issue of secured NCDs' }],
  ['an FPO', {}, { 'Issue Size': '"Further Public Offer of Equity Shares"' }],
  ['both empty', { metaInfo: {}, issueInfo: {} }, {}],
])('skips a file with the reason "%s"', async (reason, overrides, info) => {
  expect(await planJson(buildIssueDetail(overrides, info))).toMatchObject({
    skipped: [expect.stringContaining(reason)],
    ipos: [],
  });
});

it('refuses an unreadable issue period', async () => {
  const { errors } = await planJson(buildIssueDetail({}, { 'Issue Period': '11-Jan to 13-Jan' }));

  expect(errors).toEqual([expect.stringContaining('"11-Jan" has no year')]);
});
