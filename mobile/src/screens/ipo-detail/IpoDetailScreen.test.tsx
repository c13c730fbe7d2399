import { buildAnnouncedIpo, buildIpo } from '@lotbook/core/test/buildIpo';
import { screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { pressByRole, renderApp, runAction } from '../../../test/appDriver';
import { createTestServices } from '../../../test/createTestServices';
import { openIpoDetail, renderIpoDetail } from '../../../test/renderIpoDetail';
import { IpoDetail } from './IpoDetail';

async function pullToRefresh() {
  const refreshControl = within(screen.UNSAFE_getByType(IpoDetail)).UNSAFE_getByType(
    RefreshControl,
  );
  await runAction(refreshControl.props.onRefresh);
}

it('opens from a card and marks the next step of the schedule', async () => {
  await renderApp();

  await pressByRole('button', '₹475–500');

  expect(screen.getByLabelText('Closes, Wed, 13 Jan · 5 PM, next')).toBeOnTheScreen();
});

it.each([
  [{ board: 'SME' }, 'Last day until 4 PM'],
  [{ issueState: 'WITHDRAWN' }, 'This issue was withdrawn'],
  [{ issueState: 'POSTPONED' }, 'This issue is postponed'],
  [{}, /not investment advice/],
])('an issue with %j shows %s', async (overrides, expected) => {
  await renderIpoDetail(buildIpo(overrides));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('an issue with only a name', () => {
  it('keeps a section for every tab and omits the others', async () => {
    await renderIpoDetail(buildAnnouncedIpo());

    const headings = screen.getAllByRole('heading').map((element) => element.props.children);

    expect(headings).toEqual([
      'Tapti Paper Mills',
      'Schedule',
      'Subscription',
      'Grey market premium',
      'About',
      'Calculator',
      'Official links',
    ]);
  });

  it('shows no raw missing value', async () => {
    await renderIpoDetail(buildAnnouncedIpo());

    expect(screen.queryByText(/NaN|null|undefined|Infinity|₹0/)).toBeNull();
  });
});

it.each(['2027-01-13 11:20', '2027-01-18 12:00'])(
  'at %s "Log trade" opens the prefilled editor',
  async (indiaTime) => {
    await renderIpoDetail(buildIpo(), { indiaTime });

    await pressByRole('button', 'Log trade');

    expect(screen.getByLabelText('Symbol or name')).toHaveDisplayValue('Kaveri Grid Systems');
  },
);

it('links a section to its IPO basics article', async () => {
  await renderIpoDetail();

  await pressByRole('button', 'IPO basics: UPI mandates');

  expect(screen.getByRole('heading', { name: 'UPI mandate' })).toBeOnTheScreen();
});

it('refreshes on pull', async () => {
  const services = await renderIpoDetail();
  services.network.setFeed({ ipos: [buildIpo({ subscription: { total: 31.5 } })] });

  await pullToRefresh();

  expect(screen.getByText('31.50×')).toBeOnTheScreen();
});

it('shows the offline banner', async () => {
  const services = await renderIpoDetail();

  await runAction(() => services.network.setIsConnected(false));

  expect(screen.getByText('Offline — data as of 11:20 AM')).toBeOnTheScreen();
});

describe('before the feed has loaded', () => {
  it('shows a skeleton', async () => {
    const feedClient = { fetchFeed: () => new Promise(() => undefined) };
    const services = await renderApp({ ...createTestServices(), feedClient });

    await openIpoDetail(services, 'kaveri-grid-2027');

    expect(screen.getByRole('heading', { name: 'IPO' })).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('shows the issue after a successful retry', async () => {
    const services = createTestServices();
    services.network.injectedResponse = { status: 503 };
    await openIpoDetail(await renderApp(services), 'kaveri-grid-2027');
    services.network.injectedResponse = null;

    await pressByRole('button', 'Retry');

    expect(screen.getByRole('heading', { name: 'Kaveri Grid Systems' })).toBeOnTheScreen();
  });
});

describe('a starred issue that leaves the feed', () => {
  async function renderRemovedIpo() {
    const services = await renderIpoDetail();
    await pressByRole('button', 'Star Kaveri Grid Systems');
    services.network.setFeed({ ipos: [] });
    await pullToRefresh();
  }

  it('shows the stored name and the removed state', async () => {
    await renderRemovedIpo();

    expect(screen.getByText('Kaveri Grid Systems')).toBeOnTheScreen();
    expect(screen.getByText('This IPO is no longer tracked')).toBeOnTheScreen();
  });

  it('can be removed from the watchlist', async () => {
    await renderRemovedIpo();

    await pressByRole('button', 'Remove from watchlist');
    await pressByRole('tab', 'Watchlist');

    expect(screen.getByText('Star an IPO to follow it')).toBeOnTheScreen();
  });
});
