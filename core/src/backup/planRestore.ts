import { groupBy, sumBy } from '../collections';
import type { DayNote, Trade } from '../journal';
import { splitPosition } from '../journal/splitPosition';
import { parseFillKey } from '../journal/tradebook/fill';
import { toIsoTimestamp } from '../time';
import type { WatchItem } from '../watchlist';

interface RestorableRecords {
  trades: readonly Trade[];
  dayNotes: readonly DayNote[];
  watchlist: readonly WatchItem[];
}

/** The records of a backup that are new to the device, or newer than its version. */
export interface RestorePlan extends RestorableRecords {
  /** Trades omitted because the device imported the same tradebook fills under other IDs. */
  duplicateTradeCount: number;
}

function selectNewerRecords<Versioned extends { updatedAt: string }>(
  backupRecords: readonly Versioned[],
  deviceRecords: readonly Versioned[],
  getId: (record: Versioned) => string,
): Versioned[] {
  const deviceRecordsById = new Map(deviceRecords.map((record) => [getId(record), record]));
  return backupRecords.filter((record) => {
    const deviceRecord = deviceRecordsById.get(getId(record));
    return (
      deviceRecord === undefined ||
      Date.parse(record.updatedAt) > Date.parse(deviceRecord.updatedAt)
    );
  });
}

/** A position that the device has deleted returns without the parts sold since the backup. */
function deductLaterSales(newerTrades: readonly Trade[], deviceTrades: readonly Trade[]): Trade[] {
  const soldPartsByPositionId = groupBy(deviceTrades, (trade) => trade.splitFromId);
  return newerTrades.flatMap((trade) => {
    const laterParts = (soldPartsByPositionId.get(trade.id) ?? []).filter(
      (part) => Date.parse(part.createdAt) > Date.parse(trade.updatedAt),
    );
    const soldQty = sumBy(laterParts, (part) => part.qty);
    if (soldQty === 0) return [trade];
    if (soldQty >= trade.qty) return [];
    const [, unsoldPart] = splitPosition(trade, soldQty);
    const lastSaleMs = Math.max(...laterParts.map((part) => Date.parse(part.createdAt)));
    return [{ ...unsoldPart, updatedAt: toIsoTimestamp(lastSaleMs) }];
  });
}

/** Omits each trade with a new ID that would assign more shares of a fill than the fill has. */
function omitDuplicateImports(
  newerTrades: readonly Trade[],
  deviceTrades: readonly Trade[],
): Trade[] {
  const newerTradesById = new Map(newerTrades.map((trade) => [trade.id, trade]));
  const deviceIds = new Set(deviceTrades.map((trade) => trade.id));
  const assignedQtyByKey = new Map<string, number>();
  const getAssignedQty = (key: string): number => assignedQtyByKey.get(key) ?? 0;

  function assignFills(trade: Trade): void {
    for (const { key, qty } of trade.fills) assignedQtyByKey.set(key, getAssignedQty(key) + qty);
  }

  for (const trade of deviceTrades) assignFills(newerTradesById.get(trade.id) ?? trade);
  for (const trade of newerTrades.filter(({ id }) => !deviceIds.has(id))) {
    const isDuplicate = trade.fills.some(
      ({ key, qty }) => getAssignedQty(key) + qty > parseFillKey(key).qty,
    );
    if (isDuplicate) newerTradesById.delete(trade.id);
    else assignFills(trade);
  }
  return [...newerTradesById.values()];
}

/** Merges by ID and keeps the newer version. A restore deletes nothing. */
export function planRestore(backup: RestorableRecords, device: RestorableRecords): RestorePlan {
  const newerTrades = selectNewerRecords(backup.trades, device.trades, ({ id }) => id);
  const unsoldTrades = deductLaterSales(newerTrades, device.trades);
  const trades = omitDuplicateImports(unsoldTrades, device.trades);
  return {
    trades,
    dayNotes: selectNewerRecords(backup.dayNotes, device.dayNotes, ({ date }) => date),
    watchlist: selectNewerRecords(backup.watchlist, device.watchlist, ({ ipoId }) => ipoId),
    duplicateTradeCount: unsoldTrades.length - trades.length,
  };
}
