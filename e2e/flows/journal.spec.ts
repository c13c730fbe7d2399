import { readFile } from 'node:fs/promises';

import { addDaysToDate } from '@lotbook/core';
import { buildOpenTrade, buildTrade } from '@lotbook/core/test/buildTrade';

import { expect, test } from '../support/fixtures';
import { openJournal } from '../support/journalSteps';
import { pressCalendarDate } from '../support/pickDate';

const CHARGES = { brokerage: 20, taxOverride: 5 };
const THREE_TRADES = [
  buildTrade({
    id: 'a',
    symbol: 'SBIN',
    buyDate: '2026-03-30',
    sellDate: '2026-04-01',
    ...CHARGES,
  }),
  buildOpenTrade({ id: 'b', symbol: 'INFY' }),
  buildTrade({ id: 'c', sellPrice: 90, ...CHARGES }),
];

test('acceptance check 10: exporting 3 trades gives a header row and 3 data rows', async ({
  page,
  launchApp,
}) => {
  await openJournal({ page, launchApp }, THREE_TRADES);
  await page.getByRole('button', { name: 'Export' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share CSV' }).click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.split('\r\n')).toEqual([
    '\uFEFFdate,symbol,kind,type,qty,buy,sell,gross,charges,net,note',
    '2026-04-01,SBIN,STOCK,SWING,10,100,110,100.00,25.00,75.00,',
    '2027-01-11,INFY,STOCK,SWING,10,100,,,,,',
    '2027-01-13,TATAPOWER,STOCK,SWING,10,100,90,-100.00,25.00,-125.00,',
    '',
  ]);
});

test('a range picked in the calendar sheet limits the summary', async ({ page, launchApp }) => {
  await openJournal({ page, launchApp }, THREE_TRADES);

  await page.getByRole('radio', { name: 'Custom' }).click();
  await pressCalendarDate(page, '2026-04-01');
  await pressCalendarDate(page, '2026-06-30');
  await page.getByRole('button', { name: 'Use 1 Apr – 30 Jun 2026' }).click();

  await expect(page.getByLabel('Net P&L · 1 Apr – 30 Jun 2026, +₹75.00')).toBeVisible();
});

test('dragging across the chart shows the total up to that day', async ({ page, launchApp }) => {
  await openJournal({ page, launchApp }, [
    buildTrade({ id: 'a', sellDate: '2027-01-11', ...CHARGES }),
    buildTrade({ id: 'b', ...CHARGES }),
  ]);
  const chart = await page.getByRole('slider', { name: 'Cumulative' }).boundingBox();

  await page.mouse.move(chart.x + 200, chart.y + 60);
  await page.mouse.down();
  await page.mouse.move(chart.x + 90, chart.y + 60, { steps: 4 });

  await expect(page.getByLabel('Net P&L · Up to Mon, 11 Jan 2027, +₹75.00')).toBeVisible();
});

test('a day note typed just before going back survives a relaunch', async ({ page, launchApp }) => {
  await openJournal({ page, launchApp }, []);
  await page.getByRole('button', { name: 'Tue, 12 Jan 2027' }).click();
  await page.getByRole('textbox', { name: 'Day note' }).fill('No setup, stayed out.');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Tue, 12 Jan 2027, has a note' })).toBeVisible();

  await launchApp();
  await page.getByRole('tab', { name: 'Journal' }).click();

  await expect(page.getByText('No setup, stayed out.')).toBeVisible();
});

test('the search field stays focused and near the top while the results shrink', async ({
  page,
  launchApp,
}) => {
  await openJournal({ page, launchApp });
  const searchField = page.getByRole('searchbox');
  const getFieldTop = async () => (await searchField.boundingBox()).y;
  await searchField.click();
  await expect.poll(getFieldTop).toBeLessThan(200);

  await page.keyboard.type('tataxyz', { delay: 100 });

  await expect(page.getByText('Nothing matches')).toBeVisible();
  await expect(searchField).toBeFocused();
  expect(await getFieldTop()).toBeLessThan(200);
});

test('15,000 trades scroll to the oldest with at most 40 rows mounted', async ({
  page,
  launchApp,
}) => {
  const trades = Array.from({ length: 15_000 }, (_, index) => {
    const date = addDaysToDate('2027-01-13', -Math.floor(index / 10));
    return buildTrade({
      id: `trade-${index}`,
      symbol: `STOCK${index}`,
      buyDate: date,
      sellDate: date,
    });
  });
  await openJournal({ page, launchApp }, trades);
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('radio', { name: 'All time' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await expect(async () => {
    await page.mouse.wheel(0, 2_000_000);
    await expect(page.getByText('STOCK14999')).toBeInViewport({ timeout: 1000 });
  }).toPass();

  expect(await page.getByText(/^STOCK\d+$/).count()).toBeLessThanOrEqual(40);
});

test('changing the range deep in the list returns to its first row', async ({
  page,
  launchApp,
}) => {
  await openJournal({ page, launchApp });
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('radio', { name: 'All time' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.mouse.wheel(0, 5000);
  await expect(page.getByText('Malwa Agro Foods')).toBeHidden();

  await page.getByRole('radio', { name: 'Month' }).click();

  await expect(page.getByText('Malwa Agro Foods')).toBeInViewport();
});

test('the add button moves above the Undo toast', async ({ page, launchApp }) => {
  await openJournal({ page, launchApp }, THREE_TRADES);
  await page.getByRole('button', { name: /^TATAPOWER/ }).click();

  await page.getByRole('button', { name: 'Delete trade' }).click();

  const toast = await page.getByRole('alert').boundingBox();
  await expect(async () => {
    const button = await page.getByRole('button', { name: 'Add trade' }).boundingBox();
    expect(button.y + button.height).toBeLessThan(toast.y);
  }).toPass();
});
