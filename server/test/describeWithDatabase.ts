import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { connectDatabase } from '../src/db/connectDatabase';
import { migrateDatabase } from '../src/db/migrateDatabase';

const DATABASE_URL = process.env.DATABASE_URL;

export async function dropAllTables(database) {
  const tables = await database.introspection.getTables({ withInternalKyselyTables: true });
  for (const { name } of tables) await database.schema.dropTable(name).cascade().execute();
}

/**
 * Like `describe`, with a database of the suite's own that is migrated and empty before each test.
 * `defineTests` receives `{ database, databaseUrl, setDatabaseAvailable }`.
 */
export function describeWithDatabase(suiteName, defineTests) {
  if (!DATABASE_URL && process.env.CI === 'true') {
    throw new Error(`DATABASE_URL must be set when CI=true: "${suiteName}" needs PostgreSQL`);
  }
  if (!DATABASE_URL) {
    process.stderr.write(
      `Skipped "${suiteName}": it needs PostgreSQL, and DATABASE_URL is not set.\n`,
    );
    describe.skip(suiteName, () => defineTests({}));
    return;
  }

  const databaseName = `lotbook_test_${randomUUID().replaceAll('-', '')}`;
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  const adminDatabase = connectDatabase(DATABASE_URL);
  const database = connectDatabase(url.href);

  async function setDatabaseAvailable(isAvailable) {
    const statement = sql`alter database ${sql.id(databaseName)} allow_connections ${sql.lit(isAvailable)}`;
    await statement.execute(adminDatabase);
    if (isAvailable) return;
    const termination = sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = ${databaseName}`;
    await termination.execute(adminDatabase);
  }

  describe(suiteName, () => {
    beforeAll(() => sql`create database ${sql.id(databaseName)}`.execute(adminDatabase));
    beforeEach(async () => {
      await dropAllTables(database);
      await migrateDatabase(database);
    });
    afterAll(async () => {
      await database.destroy();
      await sql`drop database ${sql.id(databaseName)} with (force)`.execute(adminDatabase);
      await adminDatabase.destroy();
    });
    defineTests({ database, databaseUrl: url.href, setDatabaseAvailable });
  });
}
