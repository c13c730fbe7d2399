import type { IsoDate } from '@lotbook/core';
import { Kysely, PostgresDialect, type ColumnType, type Generated } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

interface Tables {
  ipos: {
    id: string;
    /** The date from which `FEED_HISTORY_DAYS` counts. */
    close_date: IsoDate | null;
    record: ColumnType<unknown, string, string>;
  };
  imports: {
    id: Generated<number>;
    imported_at: Date;
    reverted_at: Date | null;
    description: string;
    added_count: number;
    changed_count: number;
    removed_count: number;
  };
  import_changes: {
    import_id: number;
    ipo_id: string;
    /** Null if the import added the issue. */
    previous_record: ColumnType<unknown, string | null, never>;
  };
  /** One row. Writers lock it and increment it, and servers poll it. */
  feed_revision: { revision: number };
}

export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;

function ignoreConnectionError(): void {
  // The pool replaces the connection, and a query that was using it rejects with the same error.
}

/** Connects lazily, on the first query. `destroy()` closes the connections. */
export function connectDatabase(databaseUrl: string): Database {
  // pg would parse a date as midnight in the process's time zone.
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.DATE, String);

  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // A connection whose query timed out must not return to the pool.
    maxLifetimeSeconds: QUERY_TIMEOUT_MS / 1000,
    types: typeParsers,
  });
  // An 'error' event without a listener would end the process.
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
