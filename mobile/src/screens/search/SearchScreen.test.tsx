import { buildIpo } from '@lotbook/core/test/buildIpo';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTimers,
  enterText,
  pressByRole,
  relaunchApp,
  renderApp,
  runAction,
} from '../../../test/appDriver';
import { createTestServices } from '../../../test/createTestServices';

const FIELD_LABEL = 'Company or symbol';

async function openSearch() {
  const ipos = [buildIpo({ id: 'konkan', name: 'Konkan Logistics' }), buildIpo()];
  const services = await renderApp(createTestServices({ ipos }));
  await pressByRole('button', 'Search');
  return services;
}

async function runSearch(query) {
  await enterText(FIELD_LABEL, query);
  await advanceTimers(150);
}

async function saveSearch(query) {
  await runSearch(query);
  await runAction(() => fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing'));
  await runSearch('');
}

it.each([
  [149, 0],
  [150, 1],
])('%i ms after a keystroke shows %i result lists', async (delayMs, expected) => {
  await openSearch();

  await enterText(FIELD_LABEL, 'ka');
  await advanceTimers(delayMs);

  expect(screen.queryAllByText('2 results')).toHaveLength(expected);
});

it('highlights the matched characters', async () => {
  await openSearch();

  await runSearch('GRID');

  expect(screen.getByText('Grid')).toHaveStyle({ color: '#3f59d1' });
});

it('opens Detail from a result', async () => {
  await openSearch();
  await runSearch('konkan');

  await pressByRole('button', /^Konkan Logistics/);

  expect(screen.getByRole('button', { name: 'Star Konkan Logistics' })).toBeOnTheScreen();
});

it('shows the empty state when no issue matches', async () => {
  await openSearch();

  await runSearch('(zzz');

  expect(screen.getByText('No IPOs found')).toBeOnTheScreen();
});

it('lists the query of an opened result after a relaunch', async () => {
  const services = await openSearch();
  await runSearch('konk');
  await pressByRole('button', /^Konkan Logistics/);

  await relaunchApp(services);
  await pressByRole('button', 'Search');

  expect(screen.getByRole('button', { name: 'konk' })).toBeOnTheScreen();
});

it('repeats a recent search', async () => {
  await openSearch();
  await saveSearch('konk');

  await pressByRole('button', 'konk');
  await advanceTimers(150);

  expect(screen.getByText('1 result')).toBeOnTheScreen();
});

it('clears the recent searches', async () => {
  await openSearch();
  await saveSearch('konk');

  await pressByRole('button', 'Clear recent searches');

  expect(screen.getByText('Find an IPO')).toBeOnTheScreen();
});
