import { expect } from '@playwright/test';

import { clickButton } from './pageSteps';
import { storeTrades } from './storeTrades';

/** Launches the preview with `trades`, or else the sample journal, and opens the Journal tab. */
export async function openJournal({ page, launchApp }, trades) {
  if (trades === undefined) {
    await launchApp({ journal: 'sample' });
  } else {
    await launchApp();
    await storeTrades(page, trades);
    await launchApp();
  }
  await page.getByRole('tab', { name: 'Journal' }).click();
  await expect(page.getByRole('button', { name: 'Add trade' })).toBeVisible();
}

export async function openNewTrade(page) {
  await page.getByRole('tab', { name: 'Journal' }).click();
  await clickButton(page, 'Add trade');
}

export async function openIpoTrade(page, ipoName) {
  await clickButton(page, 'Search');
  await page.getByRole('searchbox').fill(ipoName);
  await clickButton(page, `Log trade for ${ipoName}`);
}

export async function openPosition(page, symbol) {
  await page.getByRole('tab', { name: 'Journal' }).click();
  await page.getByRole('tab', { name: 'Open positions' }).click();
  await clickButton(page, new RegExp(`^${symbol}, `));
}

export async function openChargeSettings(page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await clickButton(page, /Charge settings/);
}

export async function openBackupScreen(page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await clickButton(page, 'Backup and restore');
}
