import { createJournalRepository } from '../src/storage/journalRepository';

/** Returns the trades that a relaunch would load. */
export async function loadStoredTrades(services) {
  const { records } = await createJournalRepository(services).loadJournal();
  return [...records.tradesById.values()];
}
