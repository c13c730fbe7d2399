import { buildAnnouncedIpo, buildIpo } from '@lotbook/core/test/buildIpo';

import { planCsv } from '../../test/planFile';
import { formatImportFailure, formatImportReport } from './importReport';

it('lists unchanged, skipped, added and changed records', async () => {
  const { plan } = await planCsv(
    [
      'Company,Board,GMP',
      'Kaveri Grid Systems,,5',
      'Tapti Paper Mills,,',
      'Acme,SME,',
      'Acme,SME,',
    ],
    { storedIpos: [buildIpo(), buildAnnouncedIpo()] },
  );

  expect(formatImportReport(plan, false).split('\n')).toEqual([
    'unchanged tapti-paper (Tapti Paper Mills)',
    'skipped   ipos.csv, row 5: repeats ipos.csv, row 4',
    'added     acme-2027 (Acme)',
    'changed   kaveri-grid-2027 (Kaveri Grid Systems)',
    '1 added, 1 changed, 1 unchanged, 1 skipped.',
  ]);
});

it("shows each field's old and new value in a dry run", async () => {
  const storedIpos = [buildIpo({ gmp: 4, gmpHistory: [{ at: '2027-01-11T06:00:00Z', gmp: 4 }] })];
  const { plan } = await planCsv(['Company,GMP,QIB', 'Kaveri Grid Systems,5,2'], { storedIpos });

  expect(formatImportReport(plan, true).split(/\n */)).toEqual([
    'changed   kaveri-grid-2027 (Kaveri Grid Systems)',
    'subscription.qib: null → 2',
    'gmp: 4 → 5',
    'gmpHistory: […1 kept] → […1 kept, {"at":"2027-01-12T13:30:00.000Z","gmp":5}]',
    'updatedAt: null → "2027-01-12T13:30:00.000Z"',
    '0 added, 1 changed, 0 unchanged, 0 skipped. Dry run: nothing was written.',
  ]);
});

it('lists every error once, with its file, row and column', async () => {
  const { plan } = await planCsv([
    'Company,Board,Price Band,Lot Size',
    'Acme,SME,soon,many',
    'Bharat Foods,SME,95-90,100',
  ]);

  expect(formatImportFailure(plan).split('\n')).toEqual([
    'error     ipos.csv, row 2, column "Price Band": "soon" is not a price band such as "90 to 95"',
    'error     ipos.csv, row 2, column "Lot Size": "many" is not a number',
    'error     ipos.csv, row 3, column "Price Band": priceLow 95 must not exceed priceHigh 90',
    '3 errors. Nothing was written.',
  ]);
});
