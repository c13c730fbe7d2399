import { parseIpo, type Ipo, type IsoDate } from '@lotbook/core';

import type { Database } from './connectDatabase';
import { splitIntoBatches } from './splitIntoBatches';

/** Returns the issues in ID order, without those that closed before `earliestCloseDate`. */
export async function loadIpos(database: Database, earliestCloseDate?: IsoDate): Promise<Ipo[]> {
  let query = database.selectFrom('ipos').select('record').orderBy('id');
  if (earliestCloseDate !== undefined) {
    query = query.where((where) =>
      where('close_date', '>=', earliestCloseDate).or('close_date', 'is', null),
    );
  }
  const rows = await query.execute();
  return rows.map((row) => parseIpo(row.record));
}

export async function findIpo(database: Database, ipoId: string): Promise<Ipo | null> {
  const row = await database
    .selectFrom('ipos')
    .select('record')
    .where('id', '=', ipoId)
    .executeTakeFirst();
  return row === undefined ? null : parseIpo(row.record);
}

export async function upsertIpos(database: Database, ipos: readonly Ipo[]): Promise<void> {
  const rows = ipos.map((ipo) => ({
    id: ipo.id,
    // An issue whose close date is unknown has closed by the time it lists.
    close_date: ipo.closeDate ?? ipo.listingDate,
    record: JSON.stringify(ipo),
  }));
  for (const batch of splitIntoBatches(rows)) {
    await database
      .insertInto('ipos')
      .values(batch)
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet((row) => ({
          close_date: row.ref('excluded.close_date'),
          record: row.ref('excluded.record'),
        })),
      )
      .execute();
  }
}

export async function deleteIpos(database: Database, ipoIds: readonly string[]): Promise<void> {
  for (const batch of splitIntoBatches(ipoIds)) {
    await database.deleteFrom('ipos').where('id', 'in', batch).execute();
  }
}
