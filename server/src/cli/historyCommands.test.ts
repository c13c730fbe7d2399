import { createTemporaryDirectory } from '../../test/createTemporaryDirectory';
import { describeWithDatabase } from '../../test/describeWithDatabase';
import { loadIpos } from '../db/ipoTable';
import { describeImports, removeIpo, revertImport } from './historyCommands';
import { importFiles } from './importFiles';

describeWithDatabase('the history commands', ({ database }) => {
  const { directory, writeFile } = createTemporaryDirectory();

  function importCsv(text) {
    return importFiles(database, [writeFile('ipos.csv', text)], { baseDirectory: directory });
  }

  beforeEach(() => importCsv('ID,Company,Board,GMP\nacme,Acme Ltd,SME,12'));

  it('reverts the changes and additions of the latest import exactly', async () => {
    const expectedIpos = await loadIpos(database);
    await importCsv('Company,Board,GMP\nAcme Ltd,,15\nBharat Foods,SME,3');

    await revertImport(database);

    expect(await loadIpos(database)).toEqual(expectedIpos);
  });

  it('reverts the preceding import when it is run again', async () => {
    await importCsv('Company,GMP\nAcme Ltd,15');
    await revertImport(database);

    await revertImport(database);

    expect(await loadIpos(database)).toEqual([]);
  });

  it('fails when every import has been reverted', async () => {
    await revertImport(database);

    await expect(revertImport(database)).rejects.toThrow('There is no import to revert.');
  });

  it('removes an issue', async () => {
    await removeIpo(database, 'acme');

    expect(await loadIpos(database)).toEqual([]);
  });

  it('reverts a removal', async () => {
    const expectedIpos = await loadIpos(database);
    await removeIpo(database, 'acme');

    await revertImport(database);

    expect(await loadIpos(database)).toEqual(expectedIpos);
  });

  it('fails to remove an unknown ID', async () => {
    await expect(removeIpo(database, 'other')).rejects.toThrow('No issue has the ID "other".');
  });

  it('lists imports newest first and marks the reverted ones', async () => {
    await removeIpo(database, 'acme');
    await revertImport(database);

    expect((await describeImports(database)).split('\n')).toEqual([
      expect.stringContaining('remove-ipo acme  (0 added, 0 changed, 1 removed)  [reverted]'),
      expect.stringMatching(/^#1 .* import ipos.csv {2}\(1 added, 0 changed, 0 removed\)$/),
    ]);
  });
});
