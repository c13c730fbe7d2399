import { DEFAULT_PREFS } from '@lotbook/core';
import { buildIpo } from '@lotbook/core/test/buildIpo';
import { buildWatchItem } from '@lotbook/core/test/buildWatchItem';
import { parseIndiaTime } from '@lotbook/core/test/parseIndiaTime';

import { createTestServices } from '../../test/createTestServices';
import { setPermission } from '../../test/notificationDriver';
import { createReminderScheduler } from './reminderScheduler';

const OPEN_ID = 'kaveri-grid-2027:open';
const CLOSE_ID = 'kaveri-grid-2027:close';

function buildSources(ipoOverrides = {}) {
  const ipo = buildIpo(ipoOverrides);
  return {
    watchlist: [buildWatchItem({ remindOpen: true, remindClose: true })],
    iposById: new Map([[ipo.id, ipo]]),
    prefs: DEFAULT_PREFS,
  };
}

function createScheduler(permission = 'granted') {
  const services = createTestServices({ indiaTime: '2027-01-08 12:00' });
  setPermission(services, permission);
  jest.spyOn(services.notifier, 'schedule');
  return { ...services, ...createReminderScheduler(services) };
}

it('schedules each reminder once when reconciling twice', async () => {
  const { notifier, reconcileReminders } = createScheduler();

  await reconcileReminders(buildSources());
  await reconcileReminders(buildSources());

  expect(notifier.schedule.mock.calls.map(([id]) => id)).toEqual([OPEN_ID, CLOSE_ID]);
});

it('schedules each reminder once when reconciling twice at once', async () => {
  const { notifier, reconcileReminders } = createScheduler();

  await Promise.all([reconcileReminders(buildSources()), reconcileReminders(buildSources())]);

  expect(notifier.schedule.mock.calls.map(([id]) => id)).toEqual([OPEN_ID, CLOSE_ID]);
});

it('applies the later of two concurrent calls last', async () => {
  const { notifier, reconcileReminders } = createScheduler();

  await Promise.all([
    reconcileReminders(buildSources()),
    reconcileReminders({ ...buildSources(), watchlist: [] }),
  ]);

  expect(await notifier.listScheduledIds()).toEqual([]);
});

it('schedules the others when one schedule call rejects', async () => {
  const { notifier, reconcileReminders } = createScheduler();
  notifier.schedule.mockRejectedValueOnce(new Error('Injected failure'));

  await reconcileReminders(buildSources());

  expect(await notifier.listScheduledIds()).toEqual([CLOSE_ID]);
});

it('retries a rejected schedule call on the next reconcile', async () => {
  const { notifier, reconcileReminders } = createScheduler();
  notifier.schedule.mockRejectedValueOnce(new Error('Injected failure'));
  await reconcileReminders(buildSources());

  await reconcileReminders(buildSources());

  expect(await notifier.listScheduledIds()).toEqual([OPEN_ID, CLOSE_ID]);
});

it('leaves no reminder on the old date when rescheduling rejects', async () => {
  const { notifier, reconcileReminders } = createScheduler();
  await reconcileReminders(buildSources());
  notifier.schedule.mockRejectedValueOnce(new Error('Injected failure'));

  await reconcileReminders(buildSources({ openDate: '2027-01-12' }));

  expect(await notifier.listScheduledIds()).toEqual([CLOSE_ID]);
});

it.each([
  ['2027-01-11 09:30', [OPEN_ID, CLOSE_ID]],
  ['2027-01-12 09:30', [CLOSE_ID]],
])('with the opening reminder undelivered at %s, keeps %j', async (indiaTime, expected) => {
  const { clock, notifier, reconcileReminders } = createScheduler();
  await reconcileReminders(buildSources());
  notifier.system.setState({ isDeliveryDelayed: true });
  clock.setNowMs(parseIndiaTime(indiaTime));

  await reconcileReminders(buildSources());

  expect(await notifier.listScheduledIds()).toEqual(expected);
});

it('cancels a reminder whose date moves from the future to earlier today', async () => {
  const { notifier, reconcileReminders } = createScheduler();
  await reconcileReminders(buildSources());

  await reconcileReminders(buildSources({ openDate: '2027-01-08' }));

  expect(await notifier.listScheduledIds()).toEqual([CLOSE_ID]);
});

it('schedules nothing without permission', async () => {
  const { notifier, reconcileReminders } = createScheduler('denied');

  await reconcileReminders(buildSources());

  expect(notifier.schedule).not.toHaveBeenCalled();
});
