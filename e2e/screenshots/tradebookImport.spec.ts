import { buildBuy, buildSell, buildZerodhaCsv } from '@lotbook/core/test/tradebookFiles';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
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

function pressButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

async function logAllotment(page) {
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('Kaveri');
  await pressButton(page, 'Log trade');
  await pressButton(page, 'Save');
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

  await pressButton(page, 'KAVERIGRID');
  await captureScreen(page, 'tradebook-sale-allotment');
  await pressButton(page, /^Include$/);
  await pressButton(page, 'TATAPOWER');
  await pressButton(page, /^Include$/);
  await captureScreen(page, 'tradebook-sale-errors');
  await pressButton(page, 'Leave out');
  await pressButton(page, 'NIFTYBEES');
  await page.getByLabel('Tax override').fill('7.40');
  await captureScreen(page, 'tradebook-etf');
  await pressButton(page, /^Include$/);
  await expect(page.getByRole('button', { name: 'Import 6 trades' })).toBeEnabled();
  await captureScreen(page, 'tradebook-preview-resolved', { isFullLength: true });

  await pressButton(page, 'Import 6 trades');
  await captureScreen(page, 'tradebook-result');
  await pressButton(page, 'Undo import');
  await captureScreen(page, 'tradebook-undone');
});

test('Import tradebook with nothing new', async ({ page, launchApp }) => {
  await launchApp();
  await openTradebookImport(page);
  await chooseTradebook(page, buildZerodhaCsv(ROUND_TRIP));
  await pressButton(page, 'Import 2 trades');
  await pressButton(page, 'Import another file');
  await chooseTradebook(page, buildZerodhaCsv(ROUND_TRIP));
  await captureScreen(page, 'tradebook-nothing-new');
});
