import { createJournalRepository } from '../src/storage/journalRepository';

/** Stores `trades` and `dayNotes` as an earlier launch would have. */
export async function seedJournal(services, trades, dayNotes = []) {
  await createJournalRepository(services).applyTradeBatch({
    savedTrades: trades,
    savedDayNotes: dayNotes,
    deletedTradeIds: [],
  });
}
