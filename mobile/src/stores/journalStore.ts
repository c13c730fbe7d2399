import {
  applyTradeChanges,
  buildDayIndex,
  EMPTY_DAY_INDEX,
  formatNumber,
  MAX_TRADE_COUNT,
  toIsoTimestamp,
  type DayIndex,
  type IsoDate,
  type Trade,
} from '@lotbook/core';
import { createStore, type StoreApi } from 'zustand';

import {
  applyBatchToRecords,
  createJournalRepository,
  type JournalRecords,
  type TradeBatch,
} from '../storage/journalRepository';
import { createStorageQueue, WriteRefusedError, type LoadStatus } from './storageQueue';
import type { StoreDependencies } from './StoreDependencies';

const JOURNAL_FULL_MESSAGE = `Could not save. The journal holds at most ${formatNumber(MAX_TRADE_COUNT)} trades.`;

/** Each write resolves to whether it was saved. A failed one shows an error and changes nothing. */
export interface JournalState extends JournalRecords {
  loadStatus: LoadStatus;
  dayIndex: DayIndex;
  /** Records that could not be read at launch. They stay in storage until they are replaced. */
  corruptCount: number;
  loadJournal: () => Promise<void>;
  applyTradeBatch: (batch: TradeBatch) => Promise<boolean>;
  saveTrade: (trade: Trade) => Promise<boolean>;
  deleteTrade: (tradeId: string) => Promise<boolean>;
  /** Blank `text` removes the note. */
  saveDayNote: (date: IsoDate, text: string) => Promise<boolean>;
}

export function createJournalStore(dependencies: StoreDependencies): StoreApi<JournalState> {
  const { services } = dependencies;
  const repository = createJournalRepository(services);

  return createStore((set, get) => {
    const queue = createStorageQueue(dependencies, {
      async readState() {
        const result = await repository.loadJournal();
        if (result.status === 'loaded') {
          const { records } = result;
          set({
            ...records,
            corruptCount: repository.countCorruptRecords(),
            dayIndex: buildDayIndex([...records.tradesById.values()]),
          });
        }
        return result.status;
      },
      onLoadStatusChange: (loadStatus) => set({ loadStatus }),
    });

    function applyTradeBatch(batch: TradeBatch): Promise<boolean> {
      return queue.runWrite(async () => {
        const records = applyBatchToRecords(get(), batch);
        const isGrowing = records.tradesById.size > get().tradesById.size;
        if (isGrowing && records.tradesById.size > MAX_TRADE_COUNT) {
          throw new WriteRefusedError(JOURNAL_FULL_MESSAGE);
        }
        await repository.applyTradeBatch(batch);
        set({
          ...records,
          corruptCount: repository.countCorruptRecords(),
          dayIndex: applyTradeChanges(get().dayIndex, batch, get().tradesById),
        });
      });
    }

    function removeDayNote(date: IsoDate): Promise<boolean> {
      return queue.runWrite(async () => {
        await repository.removeDayNote(date);
        const dayNotesByDate = new Map(get().dayNotesByDate);
        dayNotesByDate.delete(date);
        set({ dayNotesByDate });
      });
    }

    return {
      loadStatus: 'loading',
      tradesById: new Map(),
      dayNotesByDate: new Map(),
      dayIndex: EMPTY_DAY_INDEX,
      corruptCount: 0,
      loadJournal: queue.runLoad,
      applyTradeBatch,
      saveTrade: (trade) => applyTradeBatch({ savedTrades: [trade], deletedTradeIds: [] }),
      deleteTrade: (tradeId) => applyTradeBatch({ savedTrades: [], deletedTradeIds: [tradeId] }),
      saveDayNote(date, text) {
        if (text.trim() === '') return removeDayNote(date);
        const dayNote = { date, text, updatedAt: toIsoTimestamp(services.clock.getNowMs()) };
        return applyTradeBatch({ savedTrades: [], deletedTradeIds: [], savedDayNotes: [dayNote] });
      },
    };
  });
}
