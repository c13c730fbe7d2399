import { planCsv } from '../../../test/planFile';

function planColumns(headers, cells) {
  return planCsv([`IPO Name,Board,${headers}`, `Acme Ltd,NSE SME,${cells}`]);
}

it.each([
  ['HNI (x)', '2', { subscription: { nii: 2 } }],
  ['rii', '3', { subscription: { retail: 3 } }],
  ['subscription.bNii', '4', { subscription: { bNii: 4 } }],
  ['LOT SIZE [shares]', '"1,200"', { lotSize: 1200 }],
  ['issueSizeCr', '42.5', { issueSizeCr: 42.5 }],
  ['price_high', '95', { priceHigh: 95 }],
  ['Issue State', 'withdrawn', { issueState: 'WITHDRAWN' }],
  ['Risks', '"One customer\nOne plant"', { risks: ['One customer', 'One plant'] }],
])('reads the column %s', async (header, cell, expectedFields) => {
  expect((await planColumns(header, cell)).ipos).toMatchObject([expectedFields]);
});

it.each(['', '-', '—', 'N/A', 'TBA'])('reads %j as unknown', async (cell) => {
  expect((await planColumns('GMP', cell)).ipos).toMatchObject([{ gmp: null }]);
});

it('lists unknown columns', async () => {
  const { notes } = await planColumns('Rating,', 'good,7');

  expect(notes).toEqual([
    'ipos.csv, row 1: unknown columns are ignored: "Rating", column 4 (no header)',
  ]);
});

it.each(['GMP (%)', 'GMP %', 'Issue Size (shares)', 'Total (₹ Cr)', 'Retail (%)'])(
  'treats %s as unknown, because it is another quantity',
  async (header) => {
    expect((await planColumns(header, '12')).notes).toEqual([expect.stringContaining(header)]);
  },
);

it.each([
  ['two columns for one field', 'NII,HNI', '1,2', 'duplicates column "NII"'],
  ['an unquoted thousands separator', 'Lot Size,GMP', '1,200,', 'has 5 cells and the header has 4'],
  ['a month-first header', 'Open Date (MM/DD/YYYY)', '01/05/2027', 'month-first'],
  [
    'month-first dates below the 13th',
    'Open Date,Close Date',
    '01/05/2027,01/07/2027',
    'month-first',
  ],
  ['a formula error', 'Sector', '#REF!', 'is a spreadsheet error value'],
  ['a link without https', 'RHP', 'http://exchange.example', 'starts with https://'],
  ['a value outside the schema', 'Lot Size', '0', 'row 2, column "Lot Size": Too small'],
])('refuses %s', async (_name, headers, cells, cause) => {
  expect((await planColumns(headers, cells)).errors).toEqual([expect.stringContaining(cause)]);
});

it('notes a row that is shorter than the header', async () => {
  const { notes } = await planColumns('GMP,Total', '5');

  expect(notes).toEqual([expect.stringContaining('the last columns are read as empty')]);
});
