import { buildAnnouncedIpo, buildIpo } from '@lotbook/core/test/buildIpo';
import { screen } from '@testing-library/react-native';

import { pressByRole, relaunchApp, renderApp, setIndiaTime } from '../../../test/appDriver';
import { createTestServices } from '../../../test/createTestServices';
import * as starButtonModule from '../../components/ipo/StarButton';

const SME_TERMS = { board: 'SME', priceLow: 85, priceHigh: 90, lotSize: 1600 };

it.each([
  [{}, '₹475–500'],
  [{}, '₹15,000'],
  [{}, 'Issue ₹1,250 Cr'],
  [{}, '11–13 Jan · 10 AM–5 PM'],
  [{ subscription: { total: 12.4 } }, '12.40×'],
  [{ gmp: 86 }, 'Unofficial'],
  [{ gmp: 86 }, '+₹86'],
  [{ gmp: 86 }, '(17.2%)'],
  [{ gmp: -15 }, '−₹15'],
  [{ gmp: 0 }, '₹0'],
  [{ gmp: null, subscription: { total: 1 } }, '—'],
  [{ priceLow: 500 }, 'Fixed price'],
  [SME_TERMS, '1,600'],
  [SME_TERMS, '₹2,88,000'],
  [SME_TERMS, 'Last day until 4 PM'],
])('a card with %j shows "%s"', async (overrides, expected) => {
  await renderApp(createTestServices({ ipos: [buildIpo(overrides)] }));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('shows "Dates TBA" for an announced issue', async () => {
  await renderApp(createTestServices({ ipos: [buildAnnouncedIpo()] }));

  await pressByRole('tab', /Upcoming/);

  expect(screen.getByText('Dates TBA')).toBeOnTheScreen();
});

it.each([
  [{ listingPrice: 600 }, 'Gain +20.0%'],
  [{ listingPrice: 450 }, 'Loss −10.0%'],
  [{}, 'Listed 18 Jan'],
  [{ issueState: 'WITHDRAWN' }, 'Withdrawn'],
])('after the listing date, a card with %j shows "%s"', async (overrides, expected) => {
  await renderApp(
    createTestServices({ ipos: [buildIpo(overrides)], indiaTime: '2027-01-20 12:00' }),
  );

  await pressByRole('tab', /Closed/);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('omits GMP when the feed withholds it', async () => {
  await renderApp(createTestServices({ isGmpIncluded: false }));

  expect(screen.queryByText('GMP')).toBeNull();
});

it('keeps a star after a relaunch', async () => {
  const services = await renderApp();
  await pressByRole('button', 'Star Kaveri Grid Systems');

  await relaunchApp(services);

  expect(screen.getByRole('button', { name: 'Unstar Kaveri Grid Systems' })).toBeOnTheScreen();
});

it('shows an error and no star when the write fails', async () => {
  const services = await renderApp();
  services.storage.remainingWriteCount = 0;

  await pressByRole('button', 'Star Kaveri Grid Systems');

  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Star Kaveri Grid Systems' })).toBeOnTheScreen();
});

describe('rendering', () => {
  const ipos = [buildIpo(), buildIpo({ id: 'nilgiri', name: 'Nilgiri Cold Chain' })];
  // A card renders its star whenever it renders itself.
  const starButtonSpy = jest.spyOn(starButtonModule, 'StarButton');

  it('re-renders one star when it is toggled', async () => {
    await renderApp(createTestServices({ ipos }));
    starButtonSpy.mockClear();

    await pressByRole('button', 'Star Nilgiri Cold Chain');

    expect(starButtonSpy).toHaveBeenCalledTimes(1);
  });

  it('re-renders no unchanged card on a minute tick', async () => {
    const services = await renderApp(createTestServices({ ipos }));
    starButtonSpy.mockClear();

    await setIndiaTime(services, '2027-01-13 11:21');

    expect(starButtonSpy).not.toHaveBeenCalled();
  });
});
