import { sql, type Kysely } from 'kysely';

export async function createFeedTables(database: Kysely<unknown>): Promise<void> {
  // Records are read and written whole, so `json` is enough, and it accepts every JSON string.
  await database.schema
    .createTable('ipos')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('close_date', 'date')
    .addColumn('record', 'json', (column) => column.notNull())
    .execute();

  await database.schema
    .createTable('imports')
    .addColumn('id', 'integer', (column) => column.primaryKey().generatedAlwaysAsIdentity())
    .addColumn('imported_at', 'timestamptz', (column) => column.notNull())
    .addColumn('reverted_at', 'timestamptz')
    .addColumn('description', 'text', (column) => column.notNull())
    .addColumn('added_count', 'integer', (column) => column.notNull())
    .addColumn('changed_count', 'integer', (column) => column.notNull())
    .addColumn('removed_count', 'integer', (column) => column.notNull())
    .execute();

  await database.schema
    .createTable('import_changes')
    .addColumn('import_id', 'integer', (column) =>
      column.references('imports.id').onDelete('cascade'),
    )
    .addColumn('ipo_id', 'text')
    .addColumn('previous_record', 'json')
    .addPrimaryKeyConstraint('import_changes_pkey', ['import_id', 'ipo_id'])
    .execute();

  await database.schema
    .createTable('feed_revision')
    .addColumn('revision', 'integer', (column) => column.primaryKey())
    .execute();
  await sql`insert into feed_revision (revision) values (0)`.execute(database);
}
