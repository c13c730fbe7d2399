export const PAST_ISSUES_HEADER =
  '"COMPANY NAME","SECURITY TYPE","ISSUE PRICE","Symbol","ISSUE START DATE","ISSUE END DATE","PRICE RANGE","DATE OF LISTING"';

/** Builds the Past Issues row of `buildIpo`'s issue. */
export function buildPastIssueRow(overrides = {}) {
  const cells = {
    name: 'Kaveri Grid Systems Limited',
    type: 'EQ',
    issuePrice: '   500',
    symbol: 'KAVERI',
    openDate: '11-JAN-2027',
    closeDate: '13-JAN-2027',
    band: 'Rs.475 to Rs.500',
    listingDate: '18-JAN-2027',
    ...overrides,
  };
  return `"${Object.values(cells).join('","')}"`;
}

export function buildCategoryRow(category, noOfShareOffered, noOfTotalMeant) {
  return { category, noOfShareOffered, noOfTotalMeant };
}

/** Builds the issue detail of `buildIpo`'s issue. `infoOverrides` is keyed by NSE's titles. */
export function buildIssueDetail(overrides = {}, infoOverrides = {}) {
  const valuesByTitle = {
    'Kaveri Grid Systems Limited': '',
    'Issue Period': '11-Jan-2027 to 13-Jan-2027',
    'Cut-off time for UPI Mandate Confirmation': '"13-Jan-2027 (upto 5:00 PM) The cut-off time"',
    'Price Range': 'Rs. 475 to Rs. 500 per Equity Share',
    'Bid Lot': '30 Equity Shares and in multiples thereof',
    'Name of the Registrar': '"Example Registry Limited"',
    'Red Herring Prospectus': 'https://exchange.example/RHP_KAVERI.zip',
    ...infoOverrides,
  };
  return {
    companyName: 'KAVERI',
    metaInfo: {
      symbol: 'KAVERI',
      industry: 'Power',
      activeSeries: ['EQ'],
      listingDate: '2027-01-18',
    },
    bidDetails: [{ category: 'Total', noOfSharesOffered: '5.7E7', noOfTime: '75.48' }],
    issueInfo: {
      symbol: 'KAVERI',
      dataList: Object.entries(valuesByTitle).map(([title, value]) => ({ title, value })),
    },
    activeCat: {
      updateTime: 'Updated as on 13-Jan-2027 19:00:00',
      dataList: [
        buildCategoryRow('Category', 'No.of shares offered/reserved', 'No. of times'),
        buildCategoryRow('Qualified Institutional Buyers(QIBs)', '3000', '143.61175'),
        buildCategoryRow('Mutual funds', '', ''),
        buildCategoryRow('Non Institutional Investors', '1500', '146.41192'),
        buildCategoryRow(
          'Non Institutional Investors(Bid amount of more than Ten Lakh Rupees)',
          '1000',
          '160.67847',
        ),
        buildCategoryRow(
          'Non Institutional Investors(Bid amount of more than Two Lakh Rupees upto Ten Lakh Rupees)',
          '500',
          '117.87883',
        ),
        buildCategoryRow('Retail Individual Investors(RIIs)', '1000', '82.15831'),
        buildCategoryRow('Employees', '30', '22.67802'),
        buildCategoryRow('Total', '5.7E7', '132.55317'),
      ],
    },
    ...overrides,
  };
}
