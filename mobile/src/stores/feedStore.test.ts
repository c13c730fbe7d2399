import { buildIpo } from '@lotbook/core/test/buildIpo';
import { parseIndiaTime } from '@lotbook/core/test/parseIndiaTime';

import { createTestServices } from '../../test/createTestServices';
import { flushPromises, launchStores } from '../../test/launchStores';

/** Returns services whose storage holds a feed fetched at 11:20. */
async function createSyncedServices(options) {
  const services = createTestServices(options);
  await launchStores(services);
  return services;
}

it.each([
  ['a timeout', new Error('timeout of 10000ms exceeded')],
  ['status 503', { status: 503 }],
  ['status 404', { status: 404 }],
  ['HTML with status 200', { status: 200, data: '<html>Sign in to Wi-Fi</html>' }],
])('keeps the cached feed and reports a failure after %s', async (_, injectedResponse) => {
  const services = await createSyncedServices();
  const { feed } = await launchStores(services);
  services.network.injectedResponse = injectedResponse;

  await feed.getState().refreshFeed();

  expect(feed.getState()).toMatchObject({ feed: { ipos: [buildIpo()] }, hasRefreshFailed: true });
});

it.each([
  ['2027-01-13 11:50', 1],
  ['2027-01-13 11:51', 2],
  ['2027-01-12 11:20', 2],
])(
  'after a sync at 11:20, a launch at %s makes the request count %i',
  async (indiaTime, expected) => {
    const services = await createSyncedServices();
    services.clock.setNowMs(parseIndiaTime(indiaTime));

    await launchStores(services);

    expect(services.network.requestEtags).toHaveLength(expected);
  },
);

it('refreshes a stale feed on return to the foreground', async () => {
  const services = await createSyncedServices();
  services.clock.setNowMs(parseIndiaTime('2027-01-13 12:00'));

  services.appLifecycle.enterForeground();
  await flushPromises();

  expect(services.network.requestEtags).toHaveLength(2);
});

it('refreshes when the network returns', async () => {
  const services = await createSyncedServices();

  services.network.setIsConnected(false);
  services.network.setIsConnected(true);
  await flushPromises();

  expect(services.network.requestEtags).toHaveLength(2);
});

it('shares one request between concurrent refreshes', async () => {
  const services = createTestServices();
  const { feed } = await launchStores(services);

  await Promise.all([feed.getState().refreshFeed(), feed.getState().refreshFeed()]);

  expect(services.network.requestEtags).toHaveLength(2);
});

it('sends a weak ETag back unchanged', async () => {
  const services = createTestServices();
  const { feed } = await launchStores(services);

  await feed.getState().refreshFeed();

  expect(services.network.requestEtags).toEqual([undefined, 'W/"1"']);
});

it('stores only lastFetchedAt after a 304', async () => {
  const services = await createSyncedServices();
  services.clock.setNowMs(parseIndiaTime('2027-01-13 12:00'));
  services.storage.remainingWriteCount = 1;
  await launchStores(services);
  services.network.setIsConnected(false);

  const { feed } = await launchStores(services);

  expect(feed.getState().lastFetchedAtMs).toBe(parseIndiaTime('2027-01-13 12:00'));
});

it('keeps the cached version of one invalid record and loads the others', async () => {
  const services = createTestServices();
  const { feed } = await launchStores(services);
  const addedIpo = buildIpo({ id: 'added' });
  services.network.setFeed({ ipos: [{ ...buildIpo(), lotSize: 'thirty' }, addedIpo] });

  await feed.getState().refreshFeed();

  expect(feed.getState().feed.ipos).toEqual([buildIpo(), addedIpo]);
});

it('refetches without an ETag when the cache is corrupt', async () => {
  const services = await createSyncedServices();
  const chunkKey = [...services.storage.values.keys()].find((key) => key.startsWith('feed/'));
  services.storage.values.set(chunkKey, '{"version":1,"val');

  await launchStores(services);

  expect(services.network.requestEtags).toEqual([undefined, undefined]);
});

it('loads a cache above 2 MB while offline', async () => {
  const ipos = Array.from({ length: 300 }, (_, index) =>
    buildIpo({ id: `ipo-${index}`, about: '₹'.repeat(5000) }),
  );
  const services = await createSyncedServices({ ipos });
  services.network.setIsConnected(false);

  const { feed } = await launchStores(services);

  expect(feed.getState().feed.ipos).toEqual(ipos);
});

it('shows the feed and an error when the cache cannot be written', async () => {
  const services = createTestServices();
  services.storage.remainingWriteCount = 0;

  const { feed, toast } = await launchStores(services);

  expect(feed.getState().feed.ipos).toHaveLength(1);
  expect(toast.getState().toast).toMatchObject({ isError: true });
});
