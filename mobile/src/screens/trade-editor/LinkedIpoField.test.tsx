import { buildIpo } from '@lotbook/core/test/buildIpo';
import { buildTrade } from '@lotbook/core/test/buildTrade';
import { screen } from '@testing-library/react-native';

import { advanceTimers, enterText, pressByRole, renderApp } from '../../../test/appDriver';
import { createTestServices } from '../../../test/createTestServices';
import { loadStoredTrades } from '../../../test/loadStoredTrades';
import { openJournal } from '../../../test/openJournal';
import { openNewTrade, openTrade } from '../../../test/tradeFormDriver';

const ipos = [
  buildIpo(),
  buildIpo({
    id: 'nilgiri',
    name: 'Nilgiri Cold Chain',
    board: 'SME',
    priceLow: 90,
    priceHigh: 95,
    lotSize: 1200,
  }),
];

async function logTradeFromSearch() {
  const services = await renderApp(createTestServices({ ipos }));
  await pressByRole('button', 'Search');
  await enterText('Company or symbol', 'nilgiri');
  await advanceTimers(150);
  await pressByRole('button', 'Log trade for Nilgiri Cold Chain');
  return services;
}

async function openPicker() {
  await openNewTrade();
  await pressByRole('radio', 'IPO allotment');
  await pressByRole('button', /^Linked IPO/);
}

function listOptionLabels() {
  return screen
    .getAllByRole('button', { name: /^Link / })
    .map((option) => option.props.accessibilityLabel);
}

it('acceptance check 9: "Log trade" in Search prefills the editor', async () => {
  await logTradeFromSearch();

  expect(screen.getByLabelText('Symbol or name')).toHaveDisplayValue('Nilgiri Cold Chain');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2400');
  expect(screen.getByLabelText('Buy price')).toHaveDisplayValue('95');
});

it('saves an allotment that lists in the future as an open position', async () => {
  const services = await logTradeFromSearch();

  await pressByRole('button', 'Save');

  expect(await loadStoredTrades(services)).toMatchObject([
    { kind: 'IPO', ipoId: 'nilgiri', buyDate: '2027-01-18', sellDate: null },
  ]);
});

it.each([
  ['Add a lot', '3600'],
  ['Remove a lot', '1200'],
])('sets the quantity after "%s" to %s', async (buttonName, expected) => {
  await logTradeFromSearch();

  await pressByRole('button', buttonName);

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue(expected);
});

it('lists the watchlist first', async () => {
  await renderApp(createTestServices({ ipos }));
  await pressByRole('button', 'Star Nilgiri Cold Chain');

  await openPicker();

  expect(listOptionLabels()).toEqual(['Link Nilgiri Cold Chain', 'Link Kaveri Grid Systems']);
});

it('filters the options by name', async () => {
  await renderApp(createTestServices({ ipos }));
  await openPicker();

  await enterText('Search IPOs', 'COLD');

  expect(listOptionLabels()).toEqual(['Link Nilgiri Cold Chain']);
});

it('replaces prefilled values but no typed one when another IPO is linked', async () => {
  await logTradeFromSearch();
  await enterText('Quantity', '90');

  await pressByRole('button', /^Linked IPO/);
  await pressByRole('button', 'Link Kaveri Grid Systems');

  expect(screen.getByLabelText('Buy price')).toHaveDisplayValue('500');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('90');
});

it('keeps the figures when the IPO is unlinked', async () => {
  const services = await logTradeFromSearch();

  await pressByRole('button', 'Unlink IPO');
  await pressByRole('button', 'Save');

  expect(await loadStoredTrades(services)).toMatchObject([{ ipoId: null, qty: 2400 }]);
});

it('keeps the link to an issue that has left the feed', async () => {
  const services = await openJournal([buildTrade({ kind: 'IPO', ipoId: 'removed' })]);
  await openTrade();

  await enterText('Note', 'Sold on listing day.');
  await pressByRole('button', 'Save');

  expect(await loadStoredTrades(services)).toMatchObject([
    { ipoId: 'removed', note: 'Sold on listing day.' },
  ]);
});
