import { zipSync } from 'fflate';

import { buildWorkbook } from '../../../test/buildWorkbook';
import { planFile } from '../../../test/planFile';

it('reads date, time and number cells', async () => {
  const workbook = buildWorkbook({
    IPOs: [
      ['Company', 'Board', 'Open Date', 'Bid Start Time', 'Lot Size', 'Total'],
      ['Acme', 'SME', new Date('2027-01-05'), new Date('1899-12-30T10:00:00Z'), 1200, 0.1 + 0.2],
    ],
  });

  expect((await planFile('ipos.xlsx', workbook)).ipos).toMatchObject([
    { openDate: '2027-01-05', bidStartTime: '10:00', lotSize: 1200, subscription: { total: 0.3 } },
  ]);
});

it('reads every sheet that has a header row', async () => {
  const workbook = buildWorkbook({
    Notes: [['Updated daily']],
    Mainboard: [
      ['Company', 'Board'],
      ['Acme', 'Mainboard'],
    ],
    SME: [
      ['Company', 'Board'],
      ['Bharat Foods', 'SME'],
    ],
  });

  expect((await planFile('ipos.xlsx', workbook)).ipos).toMatchObject([
    { name: 'Acme' },
    { name: 'Bharat Foods' },
  ]);
});

it('names the sheet and row of an error', async () => {
  const workbook = buildWorkbook({
    Notes: [['Updated daily']],
    SME: [[], ['Company', 'GMP'], [], ['Acme', 'high']],
  });

  expect((await planFile('ipos.xlsx', workbook)).errors).toEqual([
    'ipos.xlsx, sheet "SME", row 4, column "GMP": "high" is not a number',
  ]);
});

it('refuses a file that is not a workbook', async () => {
  const { errors } = await planFile('ipos.xlsx', 'Company,Board');

  expect(errors).toEqual([expect.stringContaining('not a readable XLSX workbook')]);
});

it('refuses a workbook that expands beyond the size limit', async () => {
  const archive = zipSync({ 'xl/workbook.xml': new Uint8Array(33 * 1024 * 1024) }, { level: 1 });

  expect((await planFile('ipos.xlsx', archive)).errors).toEqual([
    'ipos.xlsx: exceeds the size limit of 32 MB when uncompressed',
  ]);
});
