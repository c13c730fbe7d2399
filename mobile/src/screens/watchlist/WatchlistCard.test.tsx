import { buildIpo } from '@lotbook/core/test/buildIpo';
import { buildWatchItem } from '@lotbook/core/test/buildWatchItem';
import { screen } from '@testing-library/react-native';

import { pressByRole, renderApp, setIndiaTime } from '../../../test/appDriver';
import { createTestServices } from '../../../test/createTestServices';
import { seedWatchlist, setPermission } from '../../../test/notificationDriver';
import * as headlineFigureModule from './HeadlineFigure';

const LISTED = { closeDate: '2027-01-11', allotmentDate: null, listingDate: '2027-01-12' };

async function renderCard(overrides = {}, isGmpIncluded = true) {
  const services = createTestServices({ ipos: [buildIpo(overrides)], isGmpIncluded });
  setPermission(services, 'granted');
  seedWatchlist(services, [buildWatchItem({ remindAllot: true })]);
  await renderApp(services);
  await pressByRole('tab', 'Watchlist');
  return services;
}

it.each([
  [{}, 'Mainboard · ₹475–500'],
  [{}, 'Closes today'],
  [{}, 'Next reminder Thu, 14 Jan'],
  [{ priceLow: null, priceHigh: null }, 'Mainboard · Price TBA'],
  [{ gmp: 86 }, 'Unofficial'],
  [{ gmp: -3 }, '−₹3'],
  [{ gmp: null }, '—'],
  [{ ...LISTED, listingPrice: 600 }, '+20.0%'],
])('a card with %j shows "%s"', async (overrides, expected) => {
  await renderCard(overrides);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each([
  [{ subscription: { total: 12.4 } }, '12.40×'],
  [{}, '₹15,000'],
])('without GMP, a card with %j shows "%s"', async (overrides, expected) => {
  await renderCard(overrides, false);

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.queryByText('GMP')).toBeNull();
});

it('updates the chip without a refresh', async () => {
  const services = await renderCard();

  await setIndiaTime(services, '2027-01-13 17:00');

  expect(screen.getByText('Allotment tomorrow')).toBeOnTheScreen();
});

it('does not re-render an unchanged card on a minute tick', async () => {
  // A card renders its figure whenever it renders itself.
  const figureSpy = jest.spyOn(headlineFigureModule, 'HeadlineFigure');
  const services = await renderCard();
  figureSpy.mockClear();

  await setIndiaTime(services, '2027-01-13 11:21');

  expect(figureSpy).not.toHaveBeenCalled();
});

it('opens the prefilled trade editor in one tap', async () => {
  await renderCard();

  await pressByRole('button', 'Log trade for Kaveri Grid Systems');

  expect(screen.getByDisplayValue('Kaveri Grid Systems')).toBeOnTheScreen();
});
