import { buildBuy, buildSell, buildZerodhaCsv } from '@lotbook/core/test/tradebookFiles';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openIpoTrade } from '../support/journalSteps';
import { clickButton } from '../support/pageSteps';
import { chooseTradebook, openTradebookImport } from '../support/tradebookSteps';

const LONG_NAME = { symbol: 'Sahyadri Renewable Energy and Infrastructure Holdings India' };
const ETF = { symbol: 'NIFTYBEES', isin: 'INF204KB14I2' };
const ROUND_TRIP = [buildBuy(40, 1542, 1), buildSell(25, 1618.4, 9)];
const FULL_CSV = buildZerodhaCsv([
  ...ROUND_TRIP,
  buildBuy(400, 812, 3, { symbol: 'SBIN' }),
  buildSell(400, 803.15, 3, { symbol: 'SBIN' }),
  buildBuy(24_000, 95, 1, { ...LONG_NAME, date: '2026-04-06' }),
  buildSell(24_000, 148.5, 21, LONG_NAME),
  buildBuy(200, 289.2, 2, ETF),
  buildSell(120, 294.65, 18, ETF),
  buildSell(16, 386.4, 4, { symbol: 'TATAPOWER' }),
  buildSell(45, 585, 1, { symbol: 'KAVERIGRID', date: '2027-01-20' }),
  buildBuy(75, 38.15, 7, { symbol: 'NIFTY26DEC26000CE', segment: 'FO' }),
]);

async function logAllotment(page) {
  await openIpoTrade(page, 'Kaveri Grid Systems');
  await clickButton(page, 'Save');
  await expect(page.getByRole('searchbox')).toBeVisible();
}

test('Import tradebook start and failure', async ({ page, launchApp }) => {
  await launchApp();
  await openTradebookImport(page);
  await captureScreen(page, 'tradebook-start');
  await chooseTradebook(page, buildZerodhaCsv([buildBuy('n/a', 100, 1)]));
  await captureScreen(page, 'tradebook-failure');
});

test('Import tradebook progress', async ({ page, launchApp }) => {
  await launchApp();
  await openTradebookImport(page);
  // Drops the next time slice once the bar has advanced, so that the state holds still.
  await page.evaluate(() => {
    const scheduleTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs) => {
      const percent = Number(document.querySelector('[role=progressbar]')?.ariaValueNow);
      return percent > 20 && delayMs === 0 ? 0 : scheduleTimer(callback, delayMs);
    };
    window.restoreTimers = () => (window.setTimeout = scheduleTimer);
  });
  await chooseTradebook(page, buildZerodhaCsv(Array(30_000).fill(ROUND_TRIP).flat()));
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[2-9]\d$/);
  await page.waitForTimeout(500);
  await page.evaluate(() => void window.restoreTimers());
  await captureScreen(page, 'tradebook-progress');
});

test('Import tradebook preview, choices and result', async ({ page, launchApp }) => {
  const launchOptions = { indiaTime: '2027-01-21 11:20' };
  await launchApp(launchOptions);
  await logAllotment(page);
  await launchApp(launchOptions);
  await openTradebookImport(page);
  await chooseTradebook(page, FULL_CSV);
  await captureScreen(page, 'tradebook-preview');

  await clickButton(page, /^KAVERIGRID/);
  await captureScreen(page, 'tradebook-sale-allotment');
  await clickButton(page, 'Include');
  await clickButton(page, /^TATAPOWER/);
  await clickButton(page, 'Include');
  await captureScreen(page, 'tradebook-sale-errors');
  await clickButton(page, 'Leave out');
  await clickButton(page, /^NIFTYBEES.*sold/);
  await page.getByLabel('Tax override').fill('7.40');
  await captureScreen(page, 'tradebook-etf');
  await clickButton(page, 'Include');
  await expect(page.getByRole('button', { name: 'Import 6 trades' })).toBeEnabled();
  await captureScreen(page, 'tradebook-preview-resolved', { isFullLength: true });

  await clickButton(page, 'Import 6 trades');
  await captureScreen(page, 'tradebook-result');
  await clickButton(page, 'Undo import');
  await captureScreen(page, 'tradebook-undone');
});

test('Import tradebook with nothing new', async ({ page, launchApp }) => {
  await launchApp();
  await openTradebookImport(page);
  await chooseTradebook(page, buildZerodhaCsv(ROUND_TRIP));
  await clickButton(page, 'Import 2 trades');
  await clickButton(page, 'Import another file');
  await chooseTradebook(page, buildZerodhaCsv(ROUND_TRIP));
  await captureScreen(page, 'tradebook-nothing-new');
});
