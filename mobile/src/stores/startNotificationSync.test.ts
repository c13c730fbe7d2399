import { addDaysToDate } from '@lotbook/core';
import { buildAnnouncedIpo, buildIpo } from '@lotbook/core/test/buildIpo';
import { ALL_REMINDERS, buildWatchItem } from '@lotbook/core/test/buildWatchItem';
import { parseIndiaTime } from '@lotbook/core/test/parseIndiaTime';

import { createTestServices } from '../../test/createTestServices';
import { flushPromises, launchStores } from '../../test/launchStores';
import {
  getPendingTimes,
  listDeliveredTitles,
  seedWatchlist,
  setPermission,
} from '../../test/notificationDriver';

const CLOSE_REMINDER = { 'kaveri-grid-2027:close': '2027-01-13T03:30:00.000Z' };

async function launchWithReminders(ipos = [buildIpo()], reminderFlags = { remindClose: true }) {
  const services = createTestServices({ ipos, indiaTime: '2027-01-08 12:00' });
  setPermission(services, 'granted');
  const items = ipos.map(({ id }) => buildWatchItem({ ipoId: id, ...reminderFlags }));
  seedWatchlist(services, items);
  return { services, stores: await launchStores(services) };
}

async function refreshWith({ services, stores }, ipos) {
  services.network.setFeed({ ipos });
  await stores.feed.getState().refreshFeed();
  await flushPromises();
}

function savePrefs({ stores }, changes) {
  return stores.prefs.getState().updateValue((prefs) => ({ ...prefs, ...changes }));
}

it('schedules a close date of 2027-01-13 for 2027-01-13T03:30:00Z at launch', async () => {
  const { services } = await launchWithReminders();

  expect(getPendingTimes(services)).toEqual(CLOSE_REMINDER);
});

it.each(['2027-01-12', null])('reschedules when closeDate changes from %s', async (closeDate) => {
  const app = await launchWithReminders([buildIpo({ closeDate })]);

  await refreshWith(app, [buildIpo({ closeDate: '2027-01-13' })]);

  expect(getPendingTimes(app.services)).toEqual(CLOSE_REMINDER);
});

it.each([
  ['unstarring', (app) => app.stores.watchlist.getState().updateValue(() => [])],
  ['the master switch', (app) => savePrefs(app, { alertWatchlist: false })],
  ['a withdrawn issue', (app) => refreshWith(app, [buildIpo({ issueState: 'WITHDRAWN' })])],
  ['an issue that leaves the feed', (app) => refreshWith(app, [])],
])('%s cancels the reminder', async (_, applyChange) => {
  const app = await launchWithReminders();

  await applyChange(app);
  await flushPromises();

  expect(getPendingTimes(app.services)).toEqual({});
});

describe('20 issues with 4 reminders each', () => {
  const weeklyIpos = Array.from({ length: 20 }, (_, weekIndex) =>
    buildIpo({
      id: `week-${weekIndex}`,
      openDate: addDaysToDate('2027-01-11', weekIndex * 7),
      closeDate: addDaysToDate('2027-01-13', weekIndex * 7),
      allotmentDate: addDaysToDate('2027-01-14', weekIndex * 7),
      listingDate: addDaysToDate('2027-01-18', weekIndex * 7),
    }),
  ).reverse();

  async function summarizePending({ notifier }) {
    const ids = await notifier.listScheduledIds();
    return { count: ids.length, first: ids[0], last: ids.at(-1) };
  }

  it('schedule the soonest 60', async () => {
    const { services } = await launchWithReminders(weeklyIpos, ALL_REMINDERS);

    const expected = { count: 60, first: 'week-0:open', last: 'week-14:listing' };
    expect(await summarizePending(services)).toEqual(expected);
  });

  it('schedule the rest on a later launch', async () => {
    const { services } = await launchWithReminders(weeklyIpos, ALL_REMINDERS);
    services.clock.setNowMs(parseIndiaTime('2027-02-15 08:00'));

    await launchStores(services);

    const expected = { count: 60, first: 'week-5:open', last: 'week-19:listing' };
    expect(await summarizePending(services)).toEqual(expected);
  });
});

describe.each([
  ['fails', () => Promise.reject(new Error('Injected read failure'))],
  ['has not ended', () => new Promise(() => undefined)],
  ['returns corrupt text', () => Promise.resolve('{')],
])('on an offline relaunch, when a read %s', (_, readValue) => {
  it.each(['watchlist', 'prefs', 'feed'])('for %s, the reminder stays', async (keyPrefix) => {
    const { services } = await launchWithReminders();
    const { getItem } = services.storage;
    services.storage.getItem = (key) => (key.startsWith(keyPrefix) ? readValue() : getItem(key));
    services.network.setIsConnected(false);

    await launchStores(services);

    expect(getPendingTimes(services)).toEqual(CLOSE_REMINDER);
  });
});

describe('alerts', () => {
  it('raises no new-IPO alert on the first sync', async () => {
    const services = createTestServices();
    setPermission(services, 'granted');
    services.network.injectedResponse = { status: 503 };
    const app = { services, stores: await launchStores(services) };
    await savePrefs(app, { alertNewIpo: true });
    services.network.injectedResponse = null;

    await refreshWith(app, [buildAnnouncedIpo()]);

    expect(listDeliveredTitles(services)).toEqual([]);
  });

  it('raises one alert for three new issues', async () => {
    const app = await launchWithReminders();
    await savePrefs(app, { alertNewIpo: true });

    await refreshWith(app, [buildIpo(), ...['a', 'b', 'c'].map((id) => buildAnnouncedIpo({ id }))]);

    expect(listDeliveredTitles(app.services)).toEqual(['3 new IPOs']);
  });

  it('raises a change alert once across launches', async () => {
    const app = await launchWithReminders();
    await refreshWith(app, [buildIpo({ priceHigh: 510 })]);

    await launchStores(app.services);

    expect(listDeliveredTitles(app.services)).toEqual(['Update: Kaveri Grid Systems']);
  });
});
