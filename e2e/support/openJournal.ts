import { expect } from '@playwright/test';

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
