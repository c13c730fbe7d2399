import { buildIpo } from '@lotbook/core/test/buildIpo';
import { ALL_REMINDERS, buildWatchItem } from '@lotbook/core/test/buildWatchItem';
import { fireEvent, screen } from '@testing-library/react-native';

import { pressByRole, renderApp, runAction } from '../../../test/appDriver';
import { createTestServices } from '../../../test/createTestServices';
import { seedWatchlist, setPermission } from '../../../test/notificationDriver';

const KAVERI = 'Kaveri Grid Systems';
const NILGIRI = 'Nilgiri Cold Chain';

/** Stars two issues. The first has every reminder on, and two of them are still to fire. */
function createServices() {
  const ipos = [buildIpo(), buildIpo({ id: 'nilgiri', name: NILGIRI, closeDate: '2027-01-14' })];
  const services = createTestServices({ ipos });
  setPermission(services, 'granted');
  seedWatchlist(services, [
    buildWatchItem(ALL_REMINDERS),
    buildWatchItem({ ipoId: 'nilgiri', name: NILGIRI }),
  ]);
  return services;
}

async function openWatchlist(services = createServices()) {
  await renderApp(services);
  await pressByRole('tab', 'Watchlist');
  return services;
}

function listRowNames() {
  return screen.queryAllByText(/^(Kaveri|Nilgiri)/).map(({ props }) => props.children);
}

it('shows the empty state', async () => {
  await openWatchlist(createTestServices());

  expect(screen.getByText('Star an IPO to follow it')).toBeOnTheScreen();
});

it.each([
  ['Recently added', [NILGIRI, KAVERI]],
  ['Closing date', [KAVERI, NILGIRI]],
])('sorts by %s', async (sortLabel, expected) => {
  await openWatchlist();

  await pressByRole('radio', sortLabel);

  expect(listRowNames()).toEqual(expected);
});

it.each([
  ['granted', '2 IPOs · 2 reminders set'],
  ['denied', '2 IPOs · 2 reminders paused'],
])('with permission %s, the header reads "%s"', async (permission, expected) => {
  const services = createServices();
  setPermission(services, permission);

  await openWatchlist(services);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('schedules restored reminders once permission is allowed', async () => {
  const services = createServices();
  setPermission(services, 'undetermined');
  await openWatchlist(services);

  await pressByRole('button', 'Allow');

  expect(await services.notifier.listScheduledIds()).toHaveLength(2);
});

it('clears the star in the IPO list when a row is removed', async () => {
  await openWatchlist();

  await pressByRole('button', `Remove ${KAVERI}`);
  await pressByRole('tab', 'IPOs');

  expect(screen.getByRole('button', { name: `Star ${KAVERI}` })).toBeOnTheScreen();
});

it('removes a row through its accessibility action', async () => {
  await openWatchlist();
  const event = { nativeEvent: { actionName: 'remove' } };

  await runAction(() => fireEvent(screen.getByText(KAVERI), 'accessibilityAction', event));

  expect(listRowNames()).toEqual([NILGIRI]);
});

it('restores the reminders on Undo', async () => {
  const services = await openWatchlist();
  await pressByRole('button', `Remove ${KAVERI}`);

  await pressByRole('button', 'Undo');

  expect(await services.notifier.listScheduledIds()).toHaveLength(2);
});

it('keeps an issue that left the feed removable', async () => {
  const services = createServices();
  services.network.setFeed({ ipos: [buildIpo()] });
  await openWatchlist(services);
  expect(screen.getByText('No longer in the IPO list')).toBeOnTheScreen();

  await pressByRole('button', `Unstar ${NILGIRI}`);

  expect(listRowNames()).toEqual([KAVERI]);
});

it('shows the offline banner', async () => {
  const services = await openWatchlist();

  await runAction(() => services.network.setIsConnected(false));

  expect(screen.getByText('Offline — data as of 11:20 AM')).toBeOnTheScreen();
});

it('asks the user to connect when there is no feed', async () => {
  const services = createServices();
  services.network.setIsConnected(false);

  await openWatchlist(services);

  expect(screen.getByText('Connect once to load IPOs')).toBeOnTheScreen();
});

it('loads the rows on "Try again" after a failed read', async () => {
  const services = createServices();
  services.storage.shouldFailReads = true;
  await openWatchlist(services);
  services.storage.shouldFailReads = false;

  await pressByRole('button', 'Try again');

  expect(listRowNames()).toEqual([NILGIRI, KAVERI]);
});

it('reports a corrupt watchlist', async () => {
  const services = createServices();
  services.storage.values.set('watchlist', '{');

  await openWatchlist(services);

  expect(screen.getByText(/Your saved watchlist could not be read/)).toBeOnTheScreen();
});
