import { planRestore, toIsoTimestamp, type Backup } from '@lotbook/core';

import type { Stores } from './createStores';

/** Returns everything that the user has stored, or null if some of it cannot be read. */
export async function collectBackup(stores: Stores, nowMs: number): Promise<Backup | null> {
  const valueStores = [stores.watchlist, stores.chargeSettings, stores.prefs];
  await stores.journal.getState().loadJournal();
  await Promise.all(valueStores.map((store) => store.getState().loadValue()));
  if ([stores.journal, ...valueStores].some((store) => store.getState().loadStatus !== 'loaded'))
    return null;

  const { tradesById, dayNotesByDate } = stores.journal.getState();
  return {
    exportedAt: toIsoTimestamp(nowMs),
    trades: [...tradesById.values()],
    dayNotes: [...dayNotesByDate.values()],
    watchlist: stores.watchlist.getState().value,
    chargeSettings: stores.chargeSettings.getState().value,
    prefs: stores.prefs.getState().value,
  };
}

/**
 * Merges `backup` into the stores, and resolves to whether every write succeeded. The journal is
 * one atomic batch, and repeating a restore that failed later completes it.
 */
export async function restoreBackup(
  stores: Stores,
  backup: Backup,
  { shouldReplaceSettings }: { shouldReplaceSettings: boolean },
): Promise<boolean> {
  const deviceRecords = await collectBackup(stores, stores.clock.getState().nowMs);
  if (deviceRecords === null) return false;
  const { trades, dayNotes, watchlist } = planRestore(backup, deviceRecords);
  const restoredIpoIds = new Set(watchlist.map(({ ipoId }) => ipoId));

  const batch = { savedTrades: trades, savedDayNotes: dayNotes, deletedTradeIds: [] };
  const isMerged =
    (await stores.journal.getState().applyTradeBatch(batch)) &&
    (await stores.watchlist
      .getState()
      .updateValue((items) =>
        items.filter(({ ipoId }) => !restoredIpoIds.has(ipoId)).concat(watchlist),
      ));
  if (!isMerged || !shouldReplaceSettings) return isMerged;

  return (
    (await stores.chargeSettings.getState().updateValue(() => backup.chargeSettings)) &&
    (await stores.prefs.getState().updateValue(() => backup.prefs))
  );
}
