import { pressByRole } from './appDriver';

export const SWING_TRADE_FIELDS = {
  'Symbol or name': 'TATAPOWER',
  Quantity: '10',
  'Buy price': '100',
  'Sell price': '110',
  Brokerage: '20',
  'Tax override': '5',
};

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
