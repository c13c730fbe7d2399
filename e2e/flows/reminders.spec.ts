import { buildAnnouncedIpo, buildIpo } from '@lotbook/core/test/buildIpo';

import { expect, test } from '../support/fixtures';
import { closeReminderSheet, openReminderSheet, swipeLeft } from '../support/watchlistSteps';

const NAME = 'Kaveri Grid Systems';
const BEFORE_OPENING = '2027-01-11 08:00';

test.beforeEach(({ feed }) => feed.setIpos([buildIpo({ openDate: '2027-01-11' })]));

async function starAndOpenWatchlist(page) {
  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await page.getByRole('button', { name: `Star ${NAME}` }).click();
  await page.getByRole('tab', { name: 'Watchlist' }).click();
}

async function enableOpeningReminder(page) {
  await starAndOpenWatchlist(page);
  await openReminderSheet(page, NAME);
  await page.getByRole('switch', { name: 'Opening' }).click();
  await expect(page.getByText('1 IPO · 1 reminder set')).toBeVisible();
}

function getBanner(page) {
  return page.getByRole('log', { name: 'Notifications' }).getByRole('button');
}

function getRow(page) {
  return page.getByRole('button', { name: `${NAME} Mainboard ·` });
}

test('acceptance check 5: an Opening reminder appears at 09:00 IST on the open day', async ({
  page,
  launchApp,
}) => {
  await launchApp({ indiaTime: '2027-01-08 12:00' });
  await enableOpeningReminder(page);
  await closeReminderSheet(page);
  await expect(getBanner(page)).toBeHidden();

  await launchApp({ indiaTime: '2027-01-11 09:00' });

  await expect(getBanner(page)).toContainText(`Opens today: ${NAME}`);
});

test('tapping a reminder closes the sheet and opens Detail', async ({ page, launchApp }) => {
  await page.clock.install();
  await launchApp({ indiaTime: BEFORE_OPENING });
  await enableOpeningReminder(page);
  await page.clock.fastForward('01:00:00');

  await getBanner(page).click();

  await expect(page.getByRole('heading', { name: NAME })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('permission granted in the settings enables the switches', async ({ page, launchApp }) => {
  await launchApp({ indiaTime: BEFORE_OPENING, notifications: 'denied' });
  await starAndOpenWatchlist(page);
  await openReminderSheet(page, NAME);
  await expect(page.getByRole('switch', { disabled: true })).toHaveCount(4);
  page.once('dialog', (dialog) => dialog.accept());

  await page.getByRole('link', { name: 'Open settings' }).click();

  await expect(page.getByRole('switch', { disabled: false })).toHaveCount(4);
});

test('Undo restores a row that was removed by a swipe', async ({ page, launchApp }) => {
  await launchApp({ indiaTime: BEFORE_OPENING });
  await starAndOpenWatchlist(page);
  await swipeLeft(page, getRow(page));
  await page.getByRole('button', { name: `Remove ${NAME}` }).click();
  await expect(page.getByText('Star an IPO to follow it')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getRow(page)).toBeInViewport({ ratio: 1 });
});

test('a mouse swipe reveals Remove without opening Detail', async ({ page, launchApp }) => {
  await launchApp({ indiaTime: BEFORE_OPENING });
  await starAndOpenWatchlist(page);
  const { x, y, height } = await getRow(page).boundingBox();

  await getRow(page).hover();
  await page.mouse.down();
  await page.mouse.move(x + 80, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await page.getByRole('button', { name: `Remove ${NAME}` }).click();

  await expect(page.getByText('Star an IPO to follow it')).toBeVisible();
});

test('a refresh that finds a new issue raises an alert', async ({ page, feed, launchApp }) => {
  await launchApp();
  await expect(page.getByText(NAME)).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('switch', { name: 'New IPO alerts' }).click();
  await page.getByRole('tab', { name: 'IPOs' }).click();
  feed.setIpos([buildIpo(), buildAnnouncedIpo()]);

  await page.getByRole('button', { name: 'Refresh' }).click();

  await expect(getBanner(page)).toContainText('New IPO: Tapti Paper Mills');
});
