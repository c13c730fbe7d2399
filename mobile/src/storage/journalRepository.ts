import {
  dayNoteSchema,
  tradeSchema,
  type DayNote,
  type IsoDate,
  type Trade,
  type TradeChanges,
} from '@lotbook/core';
import { z } from 'zod';

import { createChunkedRepository, type StorageServices } from './chunkedRepository';
import { createRecordRepository } from './recordRepository';

export interface TradeBatch extends TradeChanges {
  savedDayNotes?: readonly DayNote[];
}

export interface JournalRecords {
  tradesById: ReadonlyMap<string, Trade>;
  dayNotesByDate: ReadonlyMap<IsoDate, DayNote>;
}

type JournalLoadResult = { status: 'loaded'; records: JournalRecords } | { status: 'newerVersion' };

/** Every method rejects if storage fails. Calls must not overlap. */
interface JournalRepository {
  loadJournal: () => Promise<JournalLoadResult>;
  /** Stores all of `batch` or none of it, even if the app stops midway. */
  applyTradeBatch: (batch: TradeBatch) => Promise<void>;
  removeDayNote: (date: IsoDate) => Promise<void>;
  /** Counts the records that could not be loaded and that no write has replaced since. */
  countCorruptRecords: () => number;
}

const EMPTY_BATCH: TradeBatch = { savedTrades: [], deletedTradeIds: [] };

const tradeBatchSchema: z.ZodType<TradeBatch> = z.object({
  savedTrades: z.array(tradeSchema),
  deletedTradeIds: z.array(z.string()),
  savedDayNotes: z.array(dayNoteSchema).optional(),
});

function countChanges({ savedTrades, deletedTradeIds, savedDayNotes = [] }: TradeBatch): number {
  return savedTrades.length + deletedTradeIds.length + savedDayNotes.length;
}

export function applyBatchToRecords(records: JournalRecords, batch: TradeBatch): JournalRecords {
  const tradesById = new Map(records.tradesById);
  const dayNotesByDate = new Map(records.dayNotesByDate);
  for (const tradeId of batch.deletedTradeIds) tradesById.delete(tradeId);
  for (const trade of batch.savedTrades) tradesById.set(trade.id, trade);
  for (const dayNote of batch.savedDayNotes ?? []) dayNotesByDate.set(dayNote.date, dayNote);
  return { tradesById, dayNotesByDate };
}

/**
 * `multiSet` is not atomic on iOS, so a batch is committed to a write-ahead log before its records
 * are written. The log is flushed before any later write, so a replay never overwrites newer data.
 */
export function createJournalRepository(services: StorageServices): JournalRepository {
  const trades = createRecordRepository(services.storage, {
    keyPrefix: 'trade/',
    schema: tradeSchema,
    getId: (trade) => trade.id,
  });
  const dayNotes = createRecordRepository(services.storage, {
    keyPrefix: 'dayNote/',
    schema: dayNoteSchema,
    getId: (dayNote) => dayNote.date,
  });
  const writeAheadLog = createChunkedRepository(services, 'tradeBatch', tradeBatchSchema);
  let loggedBatch: TradeBatch | null = null;
  let isLogCorrupt = false;

  async function writeRecords(batch: TradeBatch): Promise<void> {
    await trades.removeRecords(batch.deletedTradeIds);
    await trades.saveRecords(batch.savedTrades);
    await dayNotes.saveRecords(batch.savedDayNotes ?? []);
  }

  async function flushLog(): Promise<void> {
    if (loggedBatch === null) return;
    await writeRecords(loggedBatch);
    await writeAheadLog.removeValue();
    loggedBatch = null;
  }

  return {
    async loadJournal() {
      const log = await writeAheadLog.loadValue();
      const storedTrades = await trades.loadRecords();
      const storedNotes = await dayNotes.loadRecords();
      if (log.status === 'newerVersion') return log;
      if (storedTrades.status === 'newerVersion') return storedTrades;
      if (storedNotes.status === 'newerVersion') return storedNotes;
      isLogCorrupt = log.status === 'corrupt';

      let records: JournalRecords = {
        tradesById: storedTrades.recordsById,
        dayNotesByDate: storedNotes.recordsById,
      };
      if (log.status === 'loaded') {
        records = applyBatchToRecords(records, log.value);
        loggedBatch = log.value;
        await flushLog().catch(services.logError);
      }
      return { status: 'loaded', records };
    },
    async applyTradeBatch(batch) {
      await flushLog();
      if (countChanges(batch) <= 1) return writeRecords(batch);
      // On iOS a rejected write can still reach the disk, so the next flush must clear the log.
      loggedBatch = EMPTY_BATCH;
      await writeAheadLog.saveValue(batch);
      loggedBatch = batch;
      // The batch is now durable. If this flush fails, the next write or launch repeats it.
      await flushLog().catch(services.logError);
    },
    async removeDayNote(date) {
      await flushLog();
      await dayNotes.removeRecords([date]);
    },
    countCorruptRecords: () =>
      trades.countCorruptRecords() + dayNotes.countCorruptRecords() + (isLogCorrupt ? 1 : 0),
  };
}
