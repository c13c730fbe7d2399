import { buildIpo } from '@lotbook/core/test/buildIpo';
import { parseIndiaTime } from '@lotbook/core/test/parseIndiaTime';
import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  pressByRole,
  relaunchApp,
  renderApp,
  runAction,
  setIndiaTime,
} from '../../../test/appDriver';
import { createTestServices } from '../../../test/createTestServices';

const mainboardIpo = buildIpo();
const smeIpo = buildIpo({ id: 'nilgiri', name: 'Nilgiri Cold Chain', board: 'SME' });

it.each([
  ['IPOs', 'Kaveri Grid Systems'],
  ['Watchlist', 'Star an IPO to follow it'],
  ['Journal', 'Log your first trade'],
])('acceptance check 1: on a fresh install, %s shows "%s"', async (tabName, expected) => {
  await renderApp();

  await pressByRole('tab', tabName);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('acceptance check 2: selecting SME leaves only SME cards', async () => {
  await renderApp(createTestServices({ ipos: [mainboardIpo, smeIpo] }));

  await pressByRole('radio', 'SME');

  expect(screen.getByText('Nilgiri Cold Chain')).toBeOnTheScreen();
  expect(screen.queryByText('Kaveri Grid Systems')).toBeNull();
});

describe('acceptance check 3: an IPO that closes today', () => {
  it('is Ongoing with "Closes today" at 16:59', async () => {
    await renderApp(createTestServices({ indiaTime: '2027-01-13 16:59' }));

    expect(screen.getByText('Closes today')).toBeOnTheScreen();
  });

  it('moves to Closed at 17:01 without a refresh', async () => {
    const services = await renderApp(createTestServices({ indiaTime: '2027-01-13 16:59' }));

    await setIndiaTime(services, '2027-01-13 17:01');
    await pressByRole('tab', /Closed/);

    expect(screen.getByText('Kaveri Grid Systems')).toBeOnTheScreen();
  });
});

it('acceptance check 6: a relaunch in airplane mode shows the cached cards as offline', async () => {
  const services = await renderApp(createTestServices({ indiaTime: '2027-01-13 11:05' }));
  await runAction(() => services.network.setIsConnected(false));

  await relaunchApp(services);

  expect(screen.getByText('Kaveri Grid Systems')).toBeOnTheScreen();
  expect(screen.getByText('Offline — data as of 11:05 AM')).toBeOnTheScreen();
});

it('adds the date to the offline banner on a later day', async () => {
  const services = await renderApp(createTestServices({ indiaTime: '2027-01-12 20:30' }));
  await runAction(() => services.network.setIsConnected(false));

  await setIndiaTime(services, '2027-01-13 08:00');

  expect(screen.getByText('Offline — data as of 12 Jan, 8:30 PM')).toBeOnTheScreen();
});

it('updates the chips on return to the foreground', async () => {
  const services = await renderApp(createTestServices({ indiaTime: '2027-01-12 12:00' }));
  services.clock.getNowMs = () => parseIndiaTime('2027-01-13 12:00');

  await runAction(services.appLifecycle.enterForeground);

  expect(screen.getByText('Closes today')).toBeOnTheScreen();
});

it('counts the issues of the selected board in each tab', async () => {
  await renderApp(createTestServices({ ipos: [mainboardIpo, smeIpo] }));

  await pressByRole('radio', 'Mainboard');

  expect(screen.getByRole('tab', { name: /Ongoing/ })).toHaveTextContent('Ongoing1');
});

it('shows the empty state for a group without issues', async () => {
  await renderApp();

  await pressByRole('tab', /Upcoming/);

  expect(screen.getByText('No IPOs in this group')).toBeOnTheScreen();
});

it('shows a skeleton until the first response', async () => {
  const feedClient = { fetchFeed: () => new Promise(() => undefined) };

  await renderApp({ ...createTestServices(), feedClient });

  expect(screen.getByRole('progressbar', { name: 'Loading IPOs' })).toBeOnTheScreen();
});

describe('with no cache and a failing feed', () => {
  async function renderWithFailingFeed() {
    const services = createTestServices();
    services.network.injectedResponse = { status: 503 };
    return renderApp(services);
  }

  it('asks the user to connect once', async () => {
    await renderWithFailingFeed();

    expect(screen.getByText('Connect once to load IPOs')).toBeOnTheScreen();
  });

  it('loads the list on Retry', async () => {
    const services = await renderWithFailingFeed();
    services.network.injectedResponse = null;

    await pressByRole('button', 'Retry');

    expect(screen.getByText('Kaveri Grid Systems')).toBeOnTheScreen();
  });
});

it('refreshes on pull', async () => {
  const services = await renderApp();
  services.network.setFeed({ ipos: [mainboardIpo, smeIpo] });

  await runAction(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

  expect(screen.getByText('Nilgiri Cold Chain')).toBeOnTheScreen();
});

it('refreshes when the update time is tapped', async () => {
  const services = await renderApp();
  await setIndiaTime(services, '2027-01-13 11:25');

  await pressByRole('button', /Refresh/);

  expect(screen.getByText('Wed, 13 Jan · Updated 11:25 AM')).toBeOnTheScreen();
});

it('mounts at most 40 of 1,000 cards', async () => {
  const ipos = Array.from({ length: 1000 }, (_, index) => buildIpo({ id: `ipo-${index}` }));

  await renderApp(createTestServices({ ipos }));

  expect(screen.getAllByText('Lot size').length).toBeLessThanOrEqual(40);
});
