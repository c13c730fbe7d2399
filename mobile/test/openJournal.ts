import { pressByRole, renderApp } from './appDriver';
import { createTestServices } from './createTestServices';
import { seedJournal } from './seedJournal';

/** Launches the app with `trades` and `dayNotes` stored, opens the Journal tab, and returns the fakes. */
export async function openJournal(trades, dayNotes = [], services = createTestServices()) {
  await seedJournal(services, trades, dayNotes);
  await renderApp(services);
  await pressByRole('tab', 'Journal');
  return services;
}
