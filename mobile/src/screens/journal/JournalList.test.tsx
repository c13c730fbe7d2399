import { buildDayNote } from '@lotbook/core/test/buildDayNote';
import { buildOpenTrade, buildTrade } from '@lotbook/core/test/buildTrade';
import { screen } from '@testing-library/react-native';

import { enterText, pressByRole } from '../../../test/appDriver';
import { openJournal } from '../../../test/openJournal';

const TRADES = [
  buildTrade({ id: 'swing', symbol: 'TATAPOWER', sellDate: '2027-01-12' }),
  buildTrade({ id: 'intraday', symbol: 'SBIN', tradeType: 'INTRADAY', sellDate: '2027-01-11' }),
  buildTrade({ id: 'allotment', symbol: 'Kaveri Power', kind: 'IPO' }),
  buildTrade({ id: 'old', symbol: 'ITC', buyDate: '2026-06-01', sellDate: '2026-06-05' }),
  buildOpenTrade({ id: 'open', symbol: 'INFY', qty: 25, buyPrice: 1542, buyDate: '2026-11-02' }),
];

function listRowSymbols() {
  return screen
    .queryAllByLabelText(/ [→×] ₹/)
    .map((row) => row.props.accessibilityLabel.split(', ')[0]);
}

it('lists the closed trades of the range, newest first', async () => {
  await openJournal(TRADES);

  expect(listRowSymbols()).toEqual(['Kaveri Power', 'TATAPOWER', 'SBIN']);
});

it('lists an open position bought before the range, at its cost', async () => {
  await openJournal(TRADES);

  await pressByRole('tab', /Open positions/);

  expect(
    screen.getByLabelText('INFY, ₹38,550.00, Swing · 2 Nov 2026, 25 × ₹1,542.00'),
  ).toBeOnTheScreen();
});

it('opens on the open positions while no trade is closed', async () => {
  await openJournal([buildOpenTrade()]);

  expect(listRowSymbols()).toEqual(['TATAPOWER']);
});

it('shows the sell price of a short as its entry', async () => {
  await openJournal([buildTrade({ side: 'SHORT', tradeType: 'INTRADAY', buyDate: '2027-01-13' })]);

  expect(screen.getByText('₹110.00 → ₹100.00')).toBeOnTheScreen();
});

it('searches any part of the symbol', async () => {
  await openJournal(TRADES);

  await enterText('Search by symbol', 'power');

  expect(listRowSymbols()).toEqual(['Kaveri Power', 'TATAPOWER']);
});

it('extends a search without matches to all time', async () => {
  await openJournal(TRADES);
  await enterText('Search by symbol', 'itc');

  await pressByRole('button', 'Search all time');

  expect(listRowSymbols()).toEqual(['ITC']);
});

it.each([
  ['IPO allotment', ['Kaveri Power']],
  ['Intraday', ['SBIN']],
])('filters by %s', async (chipLabel, expected) => {
  await openJournal(TRADES);

  await pressByRole('button', 'Filter trades');
  await pressByRole('radio', chipLabel);

  expect(listRowSymbols()).toEqual(expected);
});

it('resets the filter when its chips are hidden', async () => {
  await openJournal(TRADES);
  await pressByRole('button', 'Filter trades');
  await pressByRole('radio', 'Intraday');

  await pressByRole('button', 'Remove filters');

  expect(listRowSymbols()).toHaveLength(3);
});

it('searches the text of day notes', async () => {
  await openJournal(TRADES, [
    buildDayNote(),
    buildDayNote({ date: '2025-02-01', text: 'Budget day' }),
  ]);
  await pressByRole('tab', /Notes/);

  await enterText('Search notes', 'budget');

  expect(screen.getByText('Budget day')).toBeOnTheScreen();
  expect(screen.queryByText('No setup, stayed out.')).toBeNull();
});

it('mounts at most 40 rows for 15,000 trades', async () => {
  await openJournal(
    Array.from({ length: 15_000 }, (_, index) => buildTrade({ id: `trade-${index}` })),
  );

  const rowCount = listRowSymbols().length;

  expect(screen.getByLabelText('Trades, 15,000')).toBeOnTheScreen();
  expect(rowCount).toBeGreaterThan(0);
  expect(rowCount).toBeLessThanOrEqual(40);
});

it('opens the editor with the pressed trade', async () => {
  await openJournal(TRADES);

  await pressByRole('button', /^SBIN/);

  expect(screen.getByDisplayValue('SBIN')).toBeOnTheScreen();
});
