import { fireEvent, screen } from '@testing-library/react-native';

import { createJournalRepository } from '../src/storage/journalRepository';
import { enterText, pressByRole, renderApp, runAction } from './appDriver';
import { createTestServices } from './createTestServices';
import { seedJournal } from './seedJournal';

export const SWING_TRADE_FIELDS = {
  'Symbol or name': 'TATAPOWER',
  Quantity: '10',
  'Buy price': '100',
  'Sell price': '110',
  Brokerage: '20',
  'Tax override': '5',
};

export async function launchWithTrades(trades, services = createTestServices()) {
  await seedJournal(services, trades);
  return renderApp(services);
}

export async function openNewTrade() {
  await pressByRole('tab', 'Journal');
  await pressByRole('button', 'Add trade');
}

export async function openTrade(symbol = 'TATAPOWER') {
  await pressByRole('tab', 'Journal');
  await pressByRole('button', new RegExp(`^${symbol}, `));
}

export async function openPosition(symbol = 'TATAPOWER') {
  await pressByRole('tab', 'Journal');
  await pressByRole('tab', /^Open positions/);
  await openTrade(symbol);
}

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await enterText(label, text);
}

/** Presses the button `name` twice before anything renders. */
export async function doublePress(name) {
  const button = screen.getByRole('button', { name });
  await runAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Returns the trades that a relaunch would load. */
export async function loadStoredTrades(services) {
  const { records } = await createJournalRepository(services).loadJournal();
  return [...records.tradesById.values()];
}
