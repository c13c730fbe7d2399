import { failStorageWrites } from '../support/failStorageWrites';
import { expect, test } from '../support/fixtures';
import {
  openChargeSettings,
  openIpoTrade,
  openNewTrade,
  openPosition,
} from '../support/journalSteps';
import { clickButton, fillFields, getTextField } from '../support/pageSteps';
import { pickDate } from '../support/pickDate';

const GAIN_COLOR = 'rgb(6, 117, 80)';
const SWING_TRADE_FIELDS = {
  'Symbol or name': 'TATAPOWER',
  Quantity: '10',
  'Buy price': '100',
  'Sell price': '110',
  Brokerage: '20',
  'Tax override': '5',
};

function getSummaryNet(page) {
  return page.getByRole('group', { name: /^Net P&L/ });
}

function getGridDay(page, weekdayAndDay) {
  return page.getByRole('button', { name: `${weekdayAndDay} Jan 2027` });
}

async function addSwingTrade(page, overrides = {}) {
  await openNewTrade(page);
  await fillFields(page, { ...SWING_TRADE_FIELDS, ...overrides });
  await clickButton(page, 'Save');
}

async function sellShares(page, symbol, { qty, price, date }) {
  await openPosition(page, symbol);
  await clickButton(page, 'Sell part');
  await fillFields(page, { 'Quantity to sell': qty, 'Sell price': price });
  await pickDate(page, 'Sell date', date);
  await clickButton(page, 'Save sale');
}

test.beforeEach(({ launchApp }) => launchApp());

test('acceptance check 7: a swing trade nets ₹75.00 and its day is green', async ({ page }) => {
  await addSwingTrade(page);

  await expect(getSummaryNet(page)).toContainText('+₹75.00');
  await expect(getGridDay(page, 'Wed, 13').getByText('+75')).toHaveCSS('color', GAIN_COLOR);
});

test('acceptance check 8: an intraday trade cannot be saved with two dates', async ({ page }) => {
  await openNewTrade(page);
  await page.getByRole('radio', { name: 'Intraday' }).click();
  await pickDate(page, 'Buy date', '2027-01-12');
  await fillFields(page, SWING_TRADE_FIELDS);
  await clickButton(page, 'Save');
  await clickButton(page, /^TATAPOWER/);

  await pickDate(page, 'Sell date', '2027-01-13');
  await clickButton(page, 'Save');

  await expect(page.getByText('An intraday trade must be sold on its buy date')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Edit trade' })).toBeVisible();
});

test('acceptance check 9: "Log trade" in Search prefills the editor', async ({ page }) => {
  await openIpoTrade(page, 'Nilgiri Cold Chain');

  await expect(getTextField(page, 'Symbol or name')).toHaveValue('Nilgiri Cold Chain');
  await expect(getTextField(page, 'Quantity')).toHaveValue('2400');
  await expect(getTextField(page, 'Buy price')).toHaveValue('95');
});

test('acceptance check 11: deleting a trade updates the summary and calendar', async ({ page }) => {
  await addSwingTrade(page);
  await addSwingTrade(page, { 'Symbol or name': 'SBIN', 'Sell price': '98' });
  await expect(getSummaryNet(page)).toContainText('+₹30.00');

  await clickButton(page, /^TATAPOWER/);
  await clickButton(page, 'Delete trade');

  await expect(getSummaryNet(page)).toContainText('−₹45.00');
  await expect(getGridDay(page, 'Wed, 13')).toContainText('−45');
});

test('an allotment sold in two halves books each on its own day', async ({ page }) => {
  await openIpoTrade(page, 'Malwa Agro Foods');
  await pickDate(page, 'Buy date', '2027-01-08');
  await fillFields(page, { 'Tax override': '0' });
  await clickButton(page, 'Save');
  await clickButton(page, 'Back');

  await sellShares(page, 'Malwa Agro Foods', { qty: '1200', price: '130', date: '2027-01-11' });
  await sellShares(page, 'Malwa Agro Foods', { qty: '1200', price: '120', date: '2027-01-13' });

  await expect(getGridDay(page, 'Mon, 11')).toHaveAccessibleName(/\+₹42,000\.00, 1 trade/);
  await expect(getGridDay(page, 'Wed, 13')).toHaveAccessibleName(/\+₹30,000\.00, 1 trade/);
});

test('a retry after a failed write stores the trade once', async ({ page, launchApp }) => {
  await openNewTrade(page);
  await fillFields(page, SWING_TRADE_FIELDS);
  const restoreWrites = await failStorageWrites(page);
  await clickButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Could not save.');
  await restoreWrites();

  await clickButton(page, 'Save');
  await expect(getSummaryNet(page)).toBeVisible();
  await launchApp();

  await page.getByRole('tab', { name: 'Journal' }).click();
  await expect(getGridDay(page, 'Wed, 13')).toHaveAccessibleName(/\+₹75\.00, 1 trade/);
});

test('the broker’s fees prefill the brokerage', async ({ page }) => {
  await openChargeSettings(page);
  await fillFields(page, { 'Delivery brokerage': '0.5', 'Delivery cap': '20', 'DP charge': '13' });
  await clickButton(page, 'Save');

  await openNewTrade(page);
  await fillFields(page, { Quantity: '30', 'Buy price': '100', 'Sell price': '150' });

  await expect(getTextField(page, 'Brokerage')).toHaveValue('48');
});

test.describe('in the height that a keyboard leaves on a small phone', () => {
  test.use({ viewport: { width: 320, height: 380 } });

  test('Save scrolls to the message of an invalid date', async ({ page }) => {
    await openIpoTrade(page, 'Nilgiri Cold Chain');
    await fillFields(page, { 'Sell price': '110', 'Symbol or name': 'NILGIRI' });

    await clickButton(page, 'Save');

    await expect(page.getByText('Sell date can’t be before the buy date')).toBeInViewport({
      ratio: 1,
    });
  });

  test('Save scrolls to the message of an invalid number', async ({ page }) => {
    await openIpoTrade(page, 'Nilgiri Cold Chain');
    await fillFields(page, { Quantity: '0', Note: 'Applied at the cut-off price.' });

    await clickButton(page, 'Save');

    await expect(page.getByText('Quantity must be more than 0')).toBeInViewport({ ratio: 1 });
  });
});
