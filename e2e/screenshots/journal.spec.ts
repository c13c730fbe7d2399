import { buildOpenTrade, buildTrade, buildTradeWithNet } from '@lotbook/core/test/buildTrade';

import { captureScreen } from '../support/captureScreen';
import { failStorageWrites } from '../support/failStorageWrites';
import { expect, test } from '../support/fixtures';
import { openJournal } from '../support/journalSteps';

const LONG_SYMBOL = 'Dakshin Bharat Integrated Ports and Infrastructure Holdings';
const EXTREME_TRADES = [
  buildTrade({ id: 'gain', kind: 'IPO', symbol: LONG_SYMBOL, qty: 1_000_000, sellPrice: 987.65 }),
  buildTrade({
    id: 'loss',
    symbol: 'W'.repeat(60),
    qty: 900,
    buyPrice: 999_999.95,
    sellPrice: 895_000.05,
    sellDate: '2027-01-12',
    note: 'Stop loss hit.',
  }),
  buildTradeWithNet(0, { id: 'flat', sellDate: '2027-01-11' }),
  buildOpenTrade({ id: 'open', symbol: LONG_SYMBOL, qty: 10_000_000, buyDate: '2027-01-13' }),
  buildTrade({ id: 'corrupt', qty: 0 }),
];
const LOSING_TRADES = [-420, -1300, -75].map((netRupees, index) =>
  buildTradeWithNet(netRupees, {
    id: `loss-${index}`,
    buyDate: '2027-01-01',
    sellDate: `2027-01-0${4 + 2 * index}`,
  }),
);

function clickByRole(page, role, name) {
  return page.getByRole(role, { name }).last().click();
}

test('Journal ranges', async ({ page, launchApp }) => {
  await openJournal({ page, launchApp });
  await captureScreen(page, 'journal-month');

  await clickByRole(page, 'radio', 'Today');
  await captureScreen(page, 'journal-today');

  await clickByRole(page, 'radio', 'Custom');
  await clickByRole(page, 'radio', 'All time');
  await captureScreen(page, 'journal-all-time');

  const chart = await page.getByRole('slider', { name: 'Cumulative' }).boundingBox();
  await page.mouse.move(chart.x + 40, chart.y + 60);
  await page.mouse.down();
  await page.mouse.move(chart.x + 120, chart.y + 60, { steps: 4 });
  await captureScreen(page, 'journal-scrubbing');
});

test('Journal range sheet', async ({ page, launchApp }) => {
  await openJournal({ page, launchApp });
  await clickByRole(page, 'radio', 'Custom');
  await captureScreen(page, 'journal-range-sheet');

  await page.getByRole('dialog').getByLabel('Tue, 5 Jan 2027').click();
  await page.getByRole('dialog').getByLabel('Tue, 12 Jan 2027').click();
  await captureScreen(page, 'journal-range-picked');

  await clickByRole(page, 'button', 'choose month and year');
  await captureScreen(page, 'journal-month-jump');
});

test('Journal lists', async ({ page, launchApp }) => {
  await openJournal({ page, launchApp });
  await page.getByRole('searchbox').click();
  await captureScreen(page, 'journal-closed-trades');

  await clickByRole(page, 'tab', 'Open positions');
  await captureScreen(page, 'journal-open-positions');

  await clickByRole(page, 'tab', 'Notes');
  await captureScreen(page, 'journal-notes');

  await clickByRole(page, 'tab', 'Closed trades');
  await clickByRole(page, 'button', 'Filter trades');
  await clickByRole(page, 'radio', 'Intraday');
  await captureScreen(page, 'journal-filtered');

  await page.getByRole('searchbox').fill('zomato');
  await captureScreen(page, 'journal-no-match');
});

test('Journal with a toast', async ({ page, launchApp }) => {
  await openJournal({ page, launchApp }, LOSING_TRADES);
  await clickByRole(page, 'button', /^TATAPOWER/);
  await clickByRole(page, 'button', 'Delete trade');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'journal-toast');
});

test('Date sheet', async ({ page, launchApp }) => {
  await openJournal({ page, launchApp }, [buildTrade()]);
  await clickByRole(page, 'button', /^TATAPOWER/);
  await clickByRole(page, 'button', /^Sell date/);
  await captureScreen(page, 'date-sheet');
});

test('Journal empty', async ({ page, launchApp }) => {
  await openJournal({ page, launchApp }, []);
  await captureScreen(page, 'journal-empty');

  await clickByRole(page, 'button', 'Tue, 12 Jan 2027');
  await captureScreen(page, 'day-empty');

  await clickByRole(page, 'button', 'Back');
  await clickByRole(page, 'button', 'Export');
  await captureScreen(page, 'export-no-trades');
});

test('Journal with extreme figures and a corrupt record', async ({ page, launchApp }) => {
  await openJournal({ page, launchApp }, EXTREME_TRADES);
  await captureScreen(page, 'journal-extremes', { isFullLength: true });

  await clickByRole(page, 'button', 'Wed, 13 Jan 2027');
  await captureScreen(page, 'day-extremes');
});

test('Journal with only losses', async ({ page, launchApp }) => {
  await openJournal({ page, launchApp }, LOSING_TRADES);
  await captureScreen(page, 'journal-losses');

  await clickByRole(page, 'radio', 'Week');
  await captureScreen(page, 'journal-empty-range');
});

test('Day', async ({ page, launchApp }) => {
  await openJournal({ page, launchApp });
  await clickByRole(page, 'button', 'Wed, 13 Jan 2027');
  await captureScreen(page, 'day');

  await failStorageWrites(page);
  await page.getByRole('textbox', { name: 'Day note' }).fill('Wait for the retest.');
  await expect(page.getByText('Not saved')).toBeVisible();
  await captureScreen(page, 'day-note-not-saved');
});

test('Export', async ({ page, launchApp }) => {
  await openJournal({ page, launchApp }, [buildTrade(), buildOpenTrade({ id: 'open' })]);
  await clickByRole(page, 'button', 'Export');
  await captureScreen(page, 'export');

  await clickByRole(page, 'radio', 'Last FY');
  await captureScreen(page, 'export-empty-range');
});
