import { Command } from 'commander';

import { parseDatabaseUrl } from '../config';
import { connectDatabase, type Database } from '../db/connectDatabase';
import { loadIpos } from '../db/ipoTable';
import { migrateDatabase } from '../db/migrateDatabase';
import { describeError } from '../describeError';
import { MAX_FILE_MEGABYTES } from '../import/importLimits';
import { checkFeed } from './checkFeed';
import { describeImports, removeIpo, revertImport } from './historyCommands';
import { importFiles } from './importFiles';
import { parseAsOfOption } from './parseAsOfOption';

/** Prints what `command` returns. It never calls `process.exit`, which truncates piped output. */
async function runCommand(command: (database: Database) => Promise<string>): Promise<void> {
  const database = connectDatabase(parseDatabaseUrl(process.env));
  try {
    console.log(await command(database));
  } finally {
    await database.destroy();
  }
}

async function applyMigrations(database: Database): Promise<string> {
  const names = await migrateDatabase(database);
  return names.length === 0 ? 'The database is up to date.' : `Applied ${names.join(', ')}.`;
}

/** One record per line keeps the export small and readable by `grep` and `diff`. */
async function exportIpos(database: Database): Promise<string> {
  const ipos = await loadIpos(database);
  return `{"ipos": [${ipos.map((ipo) => `\n${JSON.stringify(ipo)}`).join(',')}\n]}`;
}

async function reportFeedCheck(database: Database, nowMs: number): Promise<string> {
  const { isStale, report } = checkFeed(await loadIpos(database), nowMs);
  if (isStale) process.exitCode = 1;
  return report;
}

// npm runs a script in the repository root, and passes the caller's directory as INIT_CWD.
const baseDirectory = process.env.INIT_CWD ?? process.cwd();

const program = new Command('npm run feed --').description(
  'Maintains the IPO feed in the PostgreSQL database at DATABASE_URL.',
);
program
  .command('migrate')
  .description('create or update the tables')
  .action(() => runCommand(applyMigrations));
program
  .command('import')
  .description('merge files into the feed, in one transaction')
  .argument('<file...>', `CSV, XLSX or JSON files of at most ${MAX_FILE_MEGABYTES} MB each`)
  .option('--dry-run', "show each field's old and new value, and write nothing")
  .option('--as-of <time>', 'when the figures were current (default: now)', parseAsOfOption)
  .action((paths: string[], { dryRun, asOf }: { dryRun?: boolean; asOf?: number }) =>
    runCommand((database) =>
      importFiles(database, paths, { baseDirectory, isDryRun: dryRun, asOfMs: asOf }),
    ),
  );
program
  .command('export')
  .description('print every issue as {"ipos": [...]}')
  .action(() => runCommand(exportIpos));
program
  .command('check')
  .description('list what needs attention, and exit with 1 if the feed is stale')
  .option('--as-of <time>', 'the time to check at (default: now)', parseAsOfOption)
  .action(({ asOf = Date.now() }: { asOf?: number }) =>
    runCommand((database) => reportFeedCheck(database, asOf)),
  );
program
  .command('list-imports')
  .description('list the imports and removals, newest first')
  .action(() => runCommand(describeImports));
program
  .command('revert-import')
  .description('undo the latest import or removal that is still in effect')
  .action(() => runCommand(revertImport));
program
  .command('remove-ipo')
  .description('remove one issue; revert-import restores it')
  .argument('<id>', "the issue's ID")
  .action((ipoId: string) => runCommand((database) => removeIpo(database, ipoId)));

// A reader such as `head` closes the pipe once it has read enough.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

program.parseAsync().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
