import { buildIpo } from '@lotbook/core/test/buildIpo';
import { sql } from 'kysely';

import { createTemporaryDirectory } from '../../test/createTemporaryDirectory';
import { describeWithDatabase, dropAllTables } from '../../test/describeWithDatabase';
import { startProcess } from '../../test/startProcess';
import { waitUntil } from '../../test/waitUntil';
import { runWriteTransaction } from '../db/feedRevision';
import { listImports } from '../db/importHistory';
import { loadIpos, upsertIpos } from '../db/ipoTable';

describeWithDatabase('the feed command', ({ database, databaseUrl }) => {
  const { directory, writeFile } = createTemporaryDirectory();

  function startCommand(...commandArguments) {
    return startProcess('cli/main.ts', commandArguments, {
      DATABASE_URL: databaseUrl,
      INIT_CWD: directory,
    });
  }

  async function hasBlockedQuery() {
    const query = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    return (await query.execute(database)).rows.length > 0;
  }

  it("resolves a path from the caller's directory", async () => {
    const path = writeFile('acme.csv', 'Company,Board\nAcme Ltd,SME');

    const { exitCode, stdout } = await startCommand('import', path).result;

    expect(exitCode).toBe(0);
    expect(stdout).toContain('1 added, 0 changed, 0 unchanged, 0 skipped.');
  });

  it('exports complete JSON that is larger than the pipe buffer', async () => {
    const ipo = buildIpo({ about: 'x'.repeat(1_000_000) });
    await upsertIpos(database, [ipo]);

    const { stdout } = await startCommand('export').result;

    expect(JSON.parse(stdout)).toEqual({ ipos: [ipo] });
  });

  it('exits quietly when the reader closes the pipe early', async () => {
    const command = startCommand('export');

    command.child.stdout.destroy();

    expect(await command.result).toMatchObject({ exitCode: 0, stderr: '' });
  });

  it.each([
    ['2027-01-11T11:00', 0],
    ['2027-01-11T12:00', 1],
  ])('check at %s exits with %i for an issue that was never updated', async (asOf, exitCode) => {
    await upsertIpos(database, [buildIpo()]);

    expect(await startCommand('check', '--as-of', asOf).result).toMatchObject({
      exitCode,
      stderr: '',
    });
  });

  it('says in one line that the database needs migrating', async () => {
    await dropAllTables(database);

    expect(await startCommand('export').result).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: 'The database is not migrated. Run: npm run feed -- migrate\n',
    });
  });

  it('changes nothing when an import is killed between its writes', async () => {
    await database.transaction().execute(async (transaction) => {
      // The import writes its history first, then waits for this lock.
      await sql`lock table ipos in share mode`.execute(transaction);
      const command = startCommand('import', writeFile('acme.csv', 'Company,Board\nAcme Ltd,SME'));
      await waitUntil(hasBlockedQuery);
      command.child.kill('SIGKILL');
      await command.result;
    });

    expect(await runWriteTransaction(database, listImports)).toEqual([]);
    expect(await loadIpos(database)).toEqual([]);
  });
});
