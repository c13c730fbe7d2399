import { buildBuy, buildSell, buildZerodhaCsv } from '@lotbook/core/test/tradebookFiles';

import { expect, test } from '../support/fixtures';
import { pickDate } from '../support/pickDate';
import { chooseTradebook, openTradebookImport } from '../support/tradebookSteps';

const LAUNCH_OPTIONS = { indiaTime: '2026-12-15 11:20' };
const ROUND_TRIP_CSV = buildZerodhaCsv([buildBuy(10, 310, 1), buildSell(10, 320, 2)]);

test.beforeEach(async ({ page, launchApp }) => {
  await launchApp(LAUNCH_OPTIONS);
  await openTradebookImport(page);
});

test('an imported trade appears in the journal', async ({ page }) => {
  await chooseTradebook(page, ROUND_TRIP_CSV);
  await page.getByRole('button', { name: 'Import 1 trade' }).click();

  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: 'Wed, 2 Dec 2026, +₹92.99' })).toBeVisible();
});

test('a file is recognised after a relaunch', async ({ page, launchApp }) => {
  await chooseTradebook(page, ROUND_TRIP_CSV);
  await page.getByRole('button', { name: 'Import 1 trade' }).click();
  await expect(page.getByText('1 trade imported')).toBeVisible();
  await launchApp(LAUNCH_OPTIONS);
  await openTradebookImport(page);

  await chooseTradebook(page, ROUND_TRIP_CSV);

  await expect(page.getByLabel('Rows already imported, 2')).toBeVisible();
});

test('undo empties the journal again', async ({ page }) => {
  await chooseTradebook(page, ROUND_TRIP_CSV);
  await page.getByRole('button', { name: 'Import 1 trade' }).click();

  await page.getByRole('button', { name: 'Undo import' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Log your first trade')).toBeVisible();
});

test('an entered purchase adds its sale to the preview', async ({ page }) => {
  await chooseTradebook(page, buildZerodhaCsv([buildSell(10, 320, 2)]));
  await page.getByRole('button', { name: 'INFY' }).click();
  await page.getByLabel('Buy price').fill('310');
  await pickDate(page, 'Buy date', '2026-11-02');

  await page.getByRole('button', { name: 'Include' }).click();

  await expect(page.getByLabel('Net P&L of this import, +₹92.99')).toBeVisible();
});

test('a DP charge saved from the preview lowers its net P&L', async ({ page }) => {
  await chooseTradebook(page, ROUND_TRIP_CSV);
  await page.getByRole('button', { name: 'Your broker’s fees' }).click();
  await page.getByLabel('DP charge').fill('10');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByLabel('Net P&L of this import, +₹81.19')).toBeVisible();
});
