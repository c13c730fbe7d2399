import type { Database } from './connectDatabase';

export async function getFeedRevision(database: Database): Promise<number> {
  const row = await database.selectFrom('feed_revision').selectAll().executeTakeFirstOrThrow();
  return row.revision;
}

/**
 * Runs `write` in a transaction that increments the revision. The increment comes first and locks
 * the row, so concurrent writers queue, and each one reads what the previous one committed.
 */
export function runWriteTransaction<Result>(
  database: Database,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('feed_revision')
      .set((row) => ({ revision: row('revision', '+', 1) }))
      .execute();
    return write(transaction);
  });
}
