import type { Database } from '../db/connectDatabase';
import { runWriteTransaction } from '../db/feedRevision';
import { applyImport } from '../db/importHistory';
import { loadIpos } from '../db/ipoTable';
import type { ImportNotice } from '../import/ImportEntry';
import { planImport, type ImportPlan } from '../import/planImport';
import { readImportFile } from '../import/readImportFile';
import { OperatorError } from '../OperatorError';
import { formatImportFailure, formatImportReport } from './importReport';

interface ImportOptions {
  baseDirectory: string;
  isDryRun?: boolean;
  /** Defaults to the time at which the import obtains the write lock. */
  asOfMs?: number;
}

const FUTURE_AS_OF_NOTICE: ImportNotice = {
  kind: 'note',
  location: '--as-of',
  message: 'the time is in the future, so imports dated before it will not replace these figures',
};

/** Imports `paths` in one transaction and returns the report. Any error cancels all of them. */
export async function importFiles(
  database: Database,
  paths: readonly string[],
  { baseDirectory, isDryRun = false, asOfMs }: ImportOptions,
): Promise<string> {
  const files = await Promise.all(paths.map((path) => readImportFile(path, baseDirectory)));

  async function buildValidPlan(connection: Database): Promise<ImportPlan> {
    const plan = planImport(await loadIpos(connection), files, asOfMs ?? Date.now());
    const hasErrors = plan.notices.some(({ kind }) => kind === 'error');
    if (hasErrors) throw new OperatorError(formatImportFailure(plan));
    if (asOfMs !== undefined && asOfMs > Date.now()) plan.notices.push(FUTURE_AS_OF_NOTICE);
    return plan;
  }

  async function writeChanges(transaction: Database): Promise<ImportPlan> {
    const plan = await buildValidPlan(transaction);
    const changes = plan.outcomes.filter(({ kind }) => kind !== 'unchanged');
    if (changes.length > 0) await applyImport(transaction, `import ${paths.join(' ')}`, changes);
    return plan;
  }

  const plan = isDryRun
    ? await buildValidPlan(database)
    : await runWriteTransaction(database, writeChanges);
  return formatImportReport(plan, isDryRun);
}
