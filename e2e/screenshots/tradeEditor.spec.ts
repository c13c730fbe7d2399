import { captureScreen } from '../support/captureScreen';
import { failStorageWrites } from '../support/failStorageWrites';
import { expect, test } from '../support/fixtures';
import {
  openChargeSettings,
  openIpoTrade,
  openNewTrade,
  openPosition,
} from '../support/journalSteps';
import { clickButton, fillFields } from '../support/pageSteps';

test('Trade editor with a stock', async ({ page, launchApp }) => {
  await launchApp();
  await openNewTrade(page);
  await captureScreen(page, 'trade-editor-empty');

  await clickButton(page, 'Save');
  await captureScreen(page, 'trade-editor-errors');

  await fillFields(page, {
    'Symbol or name': 'TATAPOWER',
    Quantity: '1,00,00,000',
    'Buy price': '99.999999',
    'Sell price': '1',
  });
  await captureScreen(page, 'trade-editor-largest-loss');

  await fillFields(page, {
    Quantity: '250',
    'Buy price': '412.50',
    'Sell price': '431.20',
    Brokerage: '20',
  });
  await captureScreen(page, 'trade-editor-filled');

  const restoreWrites = await failStorageWrites(page);
  await clickButton(page, 'Save');
  await captureScreen(page, 'trade-editor-failed-write');
  await restoreWrites();

  await clickButton(page, /Show charges/);
  await captureScreen(page, 'trade-editor-charges');
});

test('Trade editor with an IPO', async ({ page, launchApp }) => {
  await launchApp();
  await clickButton(page, 'Star Kaveri Grid Systems');
  await openNewTrade(page);
  await page.getByRole('radio', { name: 'IPO allotment' }).click();
  await captureScreen(page, 'trade-editor-unlinked');

  await clickButton(page, /^Linked IPO/);
  await captureScreen(page, 'trade-editor-picker');

  await page.getByRole('searchbox').fill('zenith');
  await captureScreen(page, 'trade-editor-picker-no-results');

  await page.getByRole('searchbox').fill('nilgiri');
  await clickButton(page, 'Link Nilgiri Cold Chain');
  await captureScreen(page, 'trade-editor-allotment');
});

test('Sell part', async ({ page, launchApp }) => {
  await launchApp();
  await openIpoTrade(page, 'Malwa Agro Foods');
  await clickButton(page, 'Save');
  await clickButton(page, 'Back');
  await expect(page.getByRole('alert')).toBeHidden();
  await openPosition(page, 'Malwa Agro Foods');
  await captureScreen(page, 'trade-editor-open-position');

  await clickButton(page, 'Sell part');
  await captureScreen(page, 'sell-part-empty');

  await page.getByRole('radio', { name: '50%' }).click();
  await fillFields(page, { 'Sell price': '130' });
  await captureScreen(page, 'sell-part-preview', { isFullLength: true });

  await fillFields(page, { 'Quantity to sell': '3600' });
  await clickButton(page, 'Save sale');
  await captureScreen(page, 'sell-part-error');
});

test('Sell part before the listing date', async ({ page, launchApp }) => {
  await launchApp();
  await openIpoTrade(page, 'Nilgiri Cold Chain');
  await clickButton(page, 'Save');
  await clickButton(page, 'Back');
  await expect(page.getByRole('alert')).toBeHidden();
  await openPosition(page, 'Nilgiri Cold Chain');
  await clickButton(page, 'Sell part');
  await captureScreen(page, 'sell-part-before-listing');
});

test('Charge settings', async ({ page, launchApp }) => {
  await launchApp();
  await openChargeSettings(page);
  await captureScreen(page, 'charge-settings', { isFullLength: true });

  await fillFields(page, { 'Delivery brokerage': '120', 'Delivery cap': '' });
  await clickButton(page, 'Save');
  await captureScreen(page, 'charge-settings-errors');
});
