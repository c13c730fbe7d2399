import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { planCsv, planFile } from '../../../test/planFile';

const template = readFileSync(join(__dirname, '../../../import-template.csv'), 'utf8');
const templateText = template.replace('\ufeff', '');

it('reads every column of the template', async () => {
  const { ipos, errors, notes } = await planFile('template.csv', template);

  expect([...errors, ...notes]).toEqual([]);
  expect(ipos[0]).toMatchObject({
    id: 'example-grid-systems-2027',
    name: 'Example Grid Systems Ltd.',
    symbol: 'EXGRID',
    board: 'MAINBOARD',
    openDate: '2027-01-04',
    closeDate: '2027-01-06',
    allotmentDate: '2027-01-07',
    listingDate: '2027-01-11',
    priceLow: 475,
    priceHigh: 500,
    lotSize: 30,
    issueSizeCr: 1250.5,
    gmp: 42,
    subscription: { qib: 88.1, nii: 41.25, retail: 9.6, total: 38.79 },
    listingPrice: 548,
    links: { registrar: 'https://registrar.example/allotment' },
  });
});

it.each([
  ['semicolons', templateText.replaceAll(',', ';').replace('1200', '1,200')],
  ['tabs', templateText.replaceAll(',', '\t')],
  ['CRLF', templateText.replaceAll('\n', '\r\n')],
  ['a title above the header', `IPO tracker, January\n\n${templateText}`],
  ['empty rows', templateText.replaceAll('\n', '\n\n,,,\n')],
  ['padded cells', templateText.replaceAll(',', '\u00a0, ')],
  ['a repeated header', `${templateText}${templateText.split('\n')[0]}`],
])('gives the same issues for the template with %s', async (_name, text) => {
  const expected = await planFile('template.csv', template);

  expect(await planFile('template.csv', text)).toEqual(expected);
});

it.each([
  ['UTF-16', 'ipos.csv', Buffer.from(template, 'utf16le'), 'the encoding is not UTF-8'],
  ['another extension', 'ipos.xls', template, 'save the file as .csv, .xlsx or .json'],
  ['no content', 'ipos.csv', '', 'no header row was found'],
  ['an unclosed quote', 'ipos.csv', 'Company,Board\n"Acme,SME', 'row 2: Quoted field unterminated'],
  ['too many rows', 'ipos.csv', template + '\n'.repeat(100_000), 'the limit of 100000 rows'],
])('refuses a file with %s', async (_name, fileName, content, cause) => {
  expect((await planFile(fileName, content)).errors).toEqual([expect.stringContaining(cause)]);
});

it('counts title and empty rows in the row number of an error', async () => {
  const { errors } = await planCsv(['Tracker', '', 'Company,Board', '', 'Acme,Small']);

  expect(errors).toEqual([
    'ipos.csv, row 5, column "Board": "Small" is not a board; expected Mainboard or SME',
  ]);
});
