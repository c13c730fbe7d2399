import { truncateSync } from 'node:fs';
import { join } from 'node:path';

import { createTemporaryDirectory } from '../../test/createTemporaryDirectory';
import { describeWithDatabase } from '../../test/describeWithDatabase';
import { listImports } from '../db/importHistory';
import { loadIpos } from '../db/ipoTable';
import { importFiles } from './importFiles';

describeWithDatabase('importFiles', ({ database }) => {
  const { directory, writeFile } = createTemporaryDirectory();
  const ACME_CSV = 'Company,Board,GMP\nAcme Ltd,SME,12';

  function runImport(paths, options = {}) {
    return importFiles(database, paths, { baseDirectory: directory, ...options });
  }

  it('stores the issues of a file', async () => {
    await runImport([writeFile('acme.csv', ACME_CSV)]);

    expect(await loadIpos(database)).toMatchObject([{ name: 'Acme Ltd', board: 'SME', gmp: 12 }]);
  });

  it('stores more issues than one statement holds', async () => {
    const rows = Array.from({ length: 2500 }, (_, index) => `Company ${index},SME`);

    await runImport([writeFile('many.csv', ['Company,Board', ...rows].join('\n'))]);

    expect(await loadIpos(database)).toHaveLength(2500);
  });

  it('reports an asOfMs in the future', async () => {
    const asOfMs = Date.now() + 60_000;

    const report = await runImport([writeFile('acme.csv', ACME_CSV)], { asOfMs });

    expect(report).toContain('--as-of: the time is in the future');
  });

  it('records no import when nothing changes', async () => {
    const path = writeFile('acme.csv', 'Company,Board\nAcme Ltd,SME');
    await runImport([path]);

    await runImport([path]);

    expect(await listImports(database)).toHaveLength(1);
  });

  it('writes nothing in a dry run', async () => {
    await runImport([writeFile('acme.csv', ACME_CSV)], { isDryRun: true });

    expect(await loadIpos(database)).toEqual([]);
  });

  it('writes no file when another has an error', async () => {
    const paths = [writeFile('acme.csv', ACME_CSV), 'absent.csv'];

    await expect(runImport(paths)).rejects.toThrow('absent.csv: cannot read the file');

    expect(await loadIpos(database)).toEqual([]);
  });

  it('refuses a file above the size limit', async () => {
    truncateSync(join(directory, writeFile('large.csv', '')), 33 * 1024 * 1024);

    await expect(runImport(['large.csv'])).rejects.toThrow(
      'large.csv: exceeds the size limit of 32 MB',
    );
  });

  it('keeps the changes of concurrent imports to one issue', async () => {
    const paths = ['QIB', 'NII', 'Retail', 'Total'].map((header, index) =>
      writeFile(`${header}.csv`, `Company,Board,${header}\nAcme Ltd,SME,${index + 1}`),
    );

    await Promise.all(paths.map((path) => runImport([path])));

    expect(await loadIpos(database)).toMatchObject([
      { subscription: { qib: 1, nii: 2, retail: 3, total: 4 } },
    ]);
  });
});
