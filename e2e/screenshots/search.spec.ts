import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('Search', async ({ page, launchApp }) => {
  await launchApp();
  await page.getByRole('button', { name: 'Search' }).click();
  await captureScreen(page, 'search-empty');

  const field = page.getByRole('searchbox');
  await field.fill('ka');
  await captureScreen(page, 'search-results');

  await field.press('Enter');
  await field.fill('zenith');
  await captureScreen(page, 'search-no-results');

  await field.press('Enter');
  await field.clear();
  await captureScreen(page, 'search-recent');

  await page.getByRole('button', { name: 'Clear recent searches' }).click();
  await captureScreen(page, 'search-cleared');
});

test('Search by symbol, offline', async ({ page, context, launchApp }) => {
  await launchApp();
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('dbp');
  await expect(page.getByText('1 result')).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'search-symbol-offline');
});

test('Search never connected', async ({ page, feed, launchApp }) => {
  await feed.stopServer();
  await launchApp();
  await page.getByRole('button', { name: 'Search' }).click();
  await captureScreen(page, 'search-never-connected');
});
