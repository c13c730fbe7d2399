import type { Services } from '@lotbook/mobile/src/services/Services';
import { createJournalRepository } from '@lotbook/mobile/src/storage/journalRepository';

import { createSampleJournal } from './journal/createSampleJournal';

/** Stores the sample journal, unless storage already holds a trade. */
export async function seedSampleJournal(services: Services): Promise<void> {
  const repository = createJournalRepository(services);
  const journal = await repository.loadJournal();
  if (journal.status !== 'loaded' || journal.records.tradesById.size > 0) return;

  const { trades, dayNotes } = createSampleJournal(services.clock.getNowMs());
  await repository.applyTradeBatch({
    savedTrades: trades,
    savedDayNotes: dayNotes,
    deletedTradeIds: [],
  });
}
