import { parseIndiaTime } from '@lotbook/core/test/parseIndiaTime';

import { planCsv } from '../../test/planFile';
import { planImport } from './planImport';

const conflictingFiles = [100, 200].map((lotSize) => [
  { kind: 'record', location: `${lotSize}.json`, fields: { name: 'Acme', board: 'SME', lotSize } },
]);

it('lets a later file override an earlier one', () => {
  const { outcomes } = planImport([], conflictingFiles, parseIndiaTime('2027-01-12 11:00'));

  expect(outcomes).toMatchObject([{ kind: 'added', nextIpo: { lotSize: 200 } }]);
});

it('changes nothing when conflicting files are imported again', () => {
  const [{ nextIpo }] = planImport(
    [],
    conflictingFiles,
    parseIndiaTime('2027-01-12 11:00'),
  ).outcomes;

  const { outcomes } = planImport([nextIpo], conflictingFiles, parseIndiaTime('2027-01-12 11:05'));

  expect(outcomes).toMatchObject([{ kind: 'unchanged' }]);
});

it('refuses two different rows for one issue in one file', async () => {
  const { errors } = await planCsv(['Company,Board,GMP', 'Acme Ltd,SME,5', 'Acme Limited,SME,6']);

  expect(errors).toEqual([expect.stringContaining('row 3: duplicate of ipos.csv, row 2')]);
});
