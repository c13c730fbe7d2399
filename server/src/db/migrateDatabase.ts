import { Migrator, type Migration } from 'kysely';

import type { Database } from './connectDatabase';
import { createFeedTables } from './migrations/createFeedTables';

/** Applied in key order. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001-create-feed-tables': { up: createFeedTables },
};

/** Applies the pending migrations in one transaction, and returns their names. */
export async function migrateDatabase(database: Database): Promise<string[]> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const resultSet = await migrator.migrateToLatest();
  if ('error' in resultSet) throw resultSet.error;
  return resultSet.results?.map((result) => result.migrationName) ?? [];
}
