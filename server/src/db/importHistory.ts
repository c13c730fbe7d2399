import { parseIpo, type Ipo } from '@lotbook/core';

import type { Database } from './connectDatabase';
import { deleteIpos, upsertIpos } from './ipoTable';
import { splitIntoBatches } from './splitIntoBatches';

interface IpoChange {
  ipoId: string;
  /** Null for an addition. */
  previousIpo: Ipo | null;
  /** Null for a removal. */
  nextIpo: Ipo | null;
}

export interface ImportSummary {
  id: number;
  importedAt: Date;
  revertedAt: Date | null;
  description: string;
  addedCount: number;
  changedCount: number;
  removedCount: number;
}

/** Returns every import, newest first. */
export function listImports(database: Database): Promise<ImportSummary[]> {
  return database
    .selectFrom('imports')
    .select([
      'id',
      'imported_at as importedAt',
      'reverted_at as revertedAt',
      'description',
      'added_count as addedCount',
      'changed_count as changedCount',
      'removed_count as removedCount',
    ])
    .orderBy('id', 'desc')
    .execute();
}

/** Writes `changes` and what is needed to revert them. Call it inside `runWriteTransaction`. */
export async function applyImport(
  transaction: Database,
  description: string,
  changes: readonly IpoChange[],
): Promise<void> {
  const addedCount = changes.filter((change) => change.previousIpo === null).length;
  const removedIds = changes.filter((change) => change.nextIpo === null).map(({ ipoId }) => ipoId);
  const nextIpos = changes.flatMap((change) => change.nextIpo ?? []);

  const { id: importId } = await transaction
    .insertInto('imports')
    .values({
      imported_at: new Date(),
      description,
      added_count: addedCount,
      changed_count: nextIpos.length - addedCount,
      removed_count: removedIds.length,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const changeRows = changes.map(({ ipoId, previousIpo }) => ({
    import_id: importId,
    ipo_id: ipoId,
    previous_record: previousIpo === null ? null : JSON.stringify(previousIpo),
  }));
  for (const batch of splitIntoBatches(changeRows)) {
    await transaction.insertInto('import_changes').values(batch).execute();
  }
  await upsertIpos(transaction, nextIpos);
  await deleteIpos(transaction, removedIds);
}

/**
 * Reverts the newest import that is still in effect and returns it, or returns null if there is
 * none. Call it inside `runWriteTransaction`.
 */
export async function revertLatestImport(transaction: Database): Promise<ImportSummary | null> {
  const imports = await listImports(transaction);
  const latestImport = imports.find(({ revertedAt }) => revertedAt === null);
  if (latestImport === undefined) return null;

  const rows = await transaction
    .selectFrom('import_changes')
    .selectAll()
    .where('import_id', '=', latestImport.id)
    .execute();
  const addedIds = rows.filter((row) => row.previous_record === null).map((row) => row.ipo_id);
  const previousIpos = rows
    .filter((row) => row.previous_record !== null)
    .map((row) => parseIpo(row.previous_record));

  await deleteIpos(transaction, addedIds);
  await upsertIpos(transaction, previousIpos);
  await transaction
    .updateTable('imports')
    .set({ reverted_at: new Date() })
    .where('id', '=', latestImport.id)
    .execute();
  return latestImport;
}
