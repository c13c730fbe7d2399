import { buildWatchItem } from '@lotbook/core/test/buildWatchItem';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { closeReminderSheet, openReminderSheet, swipeLeft } from '../support/watchlistSteps';

const LONG_NAME = 'Dakshin Bharat Integrated Ports and Infrastructure Holdings';

function buildSampleItem(name, reminders = {}) {
  return buildWatchItem({ ipoId: name.toLowerCase().replaceAll(' ', '-'), name, ...reminders });
}

const ONGOING_ITEMS = [
  buildSampleItem('Sahyadri Diagnostics'),
  buildSampleItem('Nilgiri Cold Chain'),
  buildSampleItem('Kaveri Grid Systems', { remindAllot: true, remindListEve: true }),
];
const MIXED_ITEMS = [
  buildSampleItem('Ganga Ropeways'),
  buildSampleItem('Marwar Stone Crafts'),
  buildSampleItem('Deccan Drone Works'),
  buildSampleItem('Tapti Paper Mills', { remindOpen: true }),
  buildSampleItem('Tungabhadra Pumps'),
  buildSampleItem('Malwa Agro Foods'),
  buildSampleItem('Chambal Precision Tools', { remindClose: true }),
  buildSampleItem(LONG_NAME),
];

/** Relaunches with `storedValue` as the stored watchlist, and opens its tab. */
async function openWatchlist({ page, launchApp }, storedValue, { version = 1, ...query } = {}) {
  await launchApp();
  await page.evaluate(
    (text) =>
      new Promise((resolve) => {
        indexedDB.open('keyval-store').onsuccess = (event) => {
          const transaction = event.target.result.transaction('keyval', 'readwrite');
          transaction.objectStore('keyval').put(text, 'watchlist');
          transaction.oncomplete = () => resolve();
        };
      }),
    JSON.stringify({ version, value: storedValue }),
  );
  await launchApp(query);
  await page.getByRole('tab', { name: 'Watchlist' }).click();
}

test('watchlist rows', async ({ page, context, launchApp }) => {
  await openWatchlist({ page, launchApp }, ONGOING_ITEMS);
  await captureScreen(page, 'watchlist-permission-needed');
  await page.getByRole('button', { name: 'Allow' }).click();
  await swipeLeft(page, page.getByRole('button', { name: /^Nilgiri Cold Chain/ }));
  await captureScreen(page, 'watchlist-swiped');
  await page.getByRole('button', { name: 'Remove Nilgiri Cold Chain' }).click();
  await context.setOffline(true);
  await captureScreen(page, 'watchlist-removed-offline');
  await context.setOffline(false);
  await openReminderSheet(page, 'Kaveri Grid Systems');
  await captureScreen(page, 'reminders');
  await launchApp({ indiaTime: '2027-01-14 09:00' });
  await captureScreen(page, 'reminders-banner');
});

test('watchlist in every stage', async ({ page, launchApp }) => {
  await openWatchlist({ page, launchApp }, MIXED_ITEMS);
  await page.getByRole('button', { name: 'Allow' }).click();
  await captureScreen(page, 'watchlist-stages', { isFullLength: true });
});

test('watchlist without rows', async ({ page, launchApp }) => {
  await openWatchlist({ page, launchApp }, []);
  await captureScreen(page, 'watchlist-empty');
  await openWatchlist({ page, launchApp }, 'not a list');
  await captureScreen(page, 'watchlist-corrupt');
  await openWatchlist({ page, launchApp }, [], { version: 99 });
  await captureScreen(page, 'watchlist-newer-version');
});

test('notifications denied', async ({ page, launchApp }) => {
  await openWatchlist({ page, launchApp }, ONGOING_ITEMS, { notifications: 'denied' });
  await openReminderSheet(page, 'Kaveri Grid Systems');
  await captureScreen(page, 'reminders-denied');
  await closeReminderSheet(page);
  await page.getByRole('tab', { name: 'More' }).click();
  await captureScreen(page, 'more-notifications-denied');
});

test('reminders without dates, with watchlist alerts off', async ({ page, launchApp }) => {
  const items = [buildSampleItem('Tapti Paper Mills', { remindOpen: true })];
  await openWatchlist({ page, launchApp }, items);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('switch', { name: 'Watchlist alerts' }).click();
  await page.getByRole('tab', { name: 'Watchlist' }).click();
  await openReminderSheet(page, 'Tapti Paper Mills');
  await captureScreen(page, 'reminders-alerts-off');
});

test.describe('with GMP withheld', () => {
  test.use({ isGmpIncluded: false });

  test('watchlist', async ({ page, launchApp }) => {
    await openWatchlist({ page, launchApp }, MIXED_ITEMS, { notifications: 'denied' });
    await captureScreen(page, 'watchlist-without-gmp', { isFullLength: true });
  });
});
