import { buildOpenTrade } from '@lotbook/core/test/buildTrade';
import { screen } from '@testing-library/react-native';

import { doublePress, enterText, fillFields, pressByRole } from '../../../test/appDriver';
import { pickDate } from '../../../test/pickDate';
import { loadStoredTrades } from '../../../test/loadStoredTrades';
import { openJournal } from '../../../test/openJournal';
import { openPosition } from '../../../test/tradeFormDriver';

const allotment = buildOpenTrade({ kind: 'IPO', qty: 2400, buyPrice: 95 });
let services;

beforeEach(async () => {
  services = await openJournal([allotment]);
});

async function fillSale(qty, price) {
  await openPosition();
  await pressByRole('button', 'Sell part');
  await fillFields({ 'Quantity to sell': qty, 'Sell price': price });
}

it.each([
  [/^Mon, 11 Jan 2027/, '+₹42,000.00'],
  [/^Wed, 13 Jan 2027/, '+₹30,000.00'],
])('books one half of 2,400 shares on %s with a gross of %s', async (dayName, expected) => {
  await fillSale('1,200', '130');
  await pickDate('Sell date', '2027-01-11');
  await pressByRole('button', 'Save sale');
  await fillSale('1,200', '120');
  await pressByRole('button', 'Save sale');

  await pressByRole('button', dayName);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('previews both parts', async () => {
  await fillSale('', '130');

  await pressByRole('radio', '25%');

  const [soldPart, openPart] = screen.getAllByRole('group');
  expect(soldPart).toHaveTextContent(/600 shares.*\+₹20,919\.17/);
  expect(openPart).toHaveTextContent(/1,800 shares.*₹1,71,000\.00/);
});

it('sells once on a double tap', async () => {
  await fillSale('600', '130');

  await doublePress('Save sale');

  expect(await loadStoredTrades(services)).toMatchObject([
    { id: 'trade-1', qty: 1800, sellPrice: null },
    { qty: 600, sellPrice: 130 },
  ]);
});

it('refuses more shares than are held', async () => {
  await fillSale('2401', '130');

  await pressByRole('button', 'Save sale');

  expect(screen.getByText('You hold only 2,400')).toBeOnTheScreen();
});

it.each([0, 1, 2, 3, 4])(
  'keeps all 2,400 shares when storage fails after %i keys',
  async (keyCount) => {
    await fillSale('600', '130');
    services.storage.remainingWriteCount = keyCount;

    await pressByRole('button', 'Save sale');

    const trades = await loadStoredTrades(services);
    expect(trades.reduce((sum, { qty }) => sum + qty, 0)).toBe(2400);
  },
);

it('shows an error and keeps the form after a failed write', async () => {
  await fillSale('600', '130');
  services.storage.remainingWriteCount = 0;

  await pressByRole('button', 'Save sale');

  expect(screen.getByText(/^Could not save\./)).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity to sell')).toHaveDisplayValue('600');
});

it('saves an edited position before selling from it', async () => {
  await openPosition();
  await enterText('Quantity', '3600');

  await pressByRole('button', 'Sell part');
  await pressByRole('radio', 'All');

  expect(screen.getByLabelText('Quantity to sell')).toHaveDisplayValue('3600');
});

it('is not offered once the editor has a sell price for the whole position', async () => {
  await openPosition();

  await enterText('Sell price', '130');

  expect(screen.queryByRole('button', { name: 'Sell part' })).toBeNull();
});
