import { getIndiaTime } from '@lotbook/core';

import type { Database } from '../db/connectDatabase';
import { runWriteTransaction } from '../db/feedRevision';
import {
  applyImport,
  listImports,
  revertLatestImport,
  type ImportSummary,
} from '../db/importHistory';
import { findIpo } from '../db/ipoTable';
import { OperatorError } from '../OperatorError';

function formatImport(summary: ImportSummary): string {
  const { id, description, addedCount, changedCount, removedCount } = summary;
  const { date, time } = getIndiaTime(summary.importedAt.getTime());
  const counts = `${addedCount} added, ${changedCount} changed, ${removedCount} removed`;
  const state = summary.revertedAt === null ? '' : '  [reverted]';
  return `#${id}  ${date} ${time} IST  ${description}  (${counts})${state}`;
}

export async function describeImports(database: Database): Promise<string> {
  const imports = await listImports(database);
  return imports.length === 0 ? 'There are no imports.' : imports.map(formatImport).join('\n');
}

export function revertImport(database: Database): Promise<string> {
  return runWriteTransaction(database, async (transaction) => {
    const revertedImport = await revertLatestImport(transaction);
    if (revertedImport === null) throw new OperatorError('There is no import to revert.');
    return `Reverted ${formatImport(revertedImport)}`;
  });
}

export function removeIpo(database: Database, ipoId: string): Promise<string> {
  return runWriteTransaction(database, async (transaction) => {
    const previousIpo = await findIpo(transaction, ipoId);
    if (previousIpo === null) {
      throw new OperatorError(`No issue has the ID "${ipoId}". The export command lists every ID.`);
    }
    await applyImport(transaction, `remove-ipo ${ipoId}`, [{ ipoId, previousIpo, nextIpo: null }]);
    return `Removed ${ipoId} (${previousIpo.name}). Run revert-import to restore it.`;
  });
}
