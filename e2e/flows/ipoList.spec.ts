import { expect, test } from '../support/fixtures';
import { waitForStoredKey } from '../support/waitForStoredKey';

test('acceptance check 1: a fresh install lists IPOs, with an empty watchlist and journal', async ({
  page,
  launchApp,
}) => {
  await launchApp();

  await expect(page.getByText('Kaveri Grid Systems')).toBeVisible();
  await page.getByRole('tab', { name: 'Watchlist' }).click();
  await expect(page.getByText('Star an IPO to follow it')).toBeVisible();
  await page.getByRole('tab', { name: 'Journal' }).click();
  await expect(page.getByText('Log your first trade')).toBeVisible();
});

test('acceptance check 2: selecting SME leaves only SME cards', async ({ page, launchApp }) => {
  await launchApp();
  await expect(page.getByRole('button', { name: /Mainboard Issue/ }).first()).toBeVisible();

  await page.getByRole('radio', { name: 'SME' }).click();

  await expect(page.getByText('Nilgiri Cold Chain')).toBeVisible();
  await expect(page.getByRole('button', { name: /Mainboard Issue/ })).toHaveCount(0);
});

test('acceptance check 3: an IPO moves from Ongoing to Closed at 17:00', async ({
  page,
  launchApp,
}) => {
  const card = page.getByRole('button', { name: /^Kaveri Grid Systems/ });
  await page.clock.install();
  await launchApp({ indiaTime: '2027-01-13 16:59' });
  await expect(card).toContainText('Closes today');

  await page.clock.fastForward('02:00');

  await expect(card).toBeHidden();
  await page.getByRole('tab', { name: 'Closed' }).click();
  await expect(card).toBeVisible();
});

test('acceptance check 6: a relaunch in airplane mode shows the cached cards as offline', async ({
  page,
  feed,
  launchApp,
}) => {
  await launchApp({ indiaTime: '2027-01-13 11:05' });
  await expect(page.getByText('Kaveri Grid Systems')).toBeVisible();
  await waitForStoredKey(page, 'feedMeta');
  await feed.stopServer();
  // The bundle must still load, so the browser reports no network instead of going offline.
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));

  await launchApp({ indiaTime: '2027-01-13 11:20' });

  await expect(page.getByText('Kaveri Grid Systems')).toBeVisible();
  await expect(page.getByText('Offline — data as of 11:05 AM')).toBeVisible();
});

test('a refresh of an unchanged feed receives 304', async ({ page, launchApp }) => {
  await launchApp();
  await expect(page.getByText('Kaveri Grid Systems')).toBeVisible();
  const response = page.waitForResponse('**/v1/ipos');

  await page.getByRole('button', { name: 'Refresh' }).click();

  expect((await response).status()).toBe(304);
});
