import { buildBuy, buildZerodhaCsv } from '@lotbook/core/test/tradebookFiles';

import { expect, test } from '../support/fixtures';
import { openIpoDetail } from '../support/openIpoDetail';
import { clickButton, fillFields } from '../support/pageSteps';
import { chooseTradebook, openTradebookImport } from '../support/tradebookSteps';
import { closeReminderSheet, openReminderSheet } from '../support/watchlistSteps';

const IPO_NAME = 'Kaveri Grid Systems';
/** A phone has the code, fonts and images in its package, while the preview loads them. */
const PREVIEW_RESOURCE_TYPES = ['document', 'script', 'stylesheet', 'font', 'image'];

async function clickButtons(page, names) {
  for (const name of names) await clickButton(page, name);
}

async function visitIpoScreens(page) {
  await openIpoDetail(page, IPO_NAME);
  await openReminderSheet(page, IPO_NAME);
  await page.getByRole('switch', { name: 'Allotment' }).click();
  await closeReminderSheet(page);
  await clickButtons(page, [/^Log trade/, 'Save', 'Back', 'Back']);
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByRole('tab', { name: 'Watchlist' }).click();
}

async function visitJournalScreens(page) {
  await openTradebookImport(page);
  await chooseTradebook(page, buildZerodhaCsv([buildBuy(10, 310, 1)]));
  await clickButtons(page, ['Import 1 trade', 'Done', /^INFY, /, 'Sell part']);
  await fillFields(page, { 'Quantity to sell': '4', 'Sell price': '320' });
  await clickButtons(page, ['Save sale', /^Wed, 13 Jan 2027/]);
  await fillFields(page, { 'Day note': 'A private note' });
  await clickButtons(page, ['Back', 'Export', 'Share CSV', 'Back']);
}

async function visitMoreScreens(page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await clickButtons(page, ['Charge settings', 'Back']);
  await clickButtons(page, ['Backup and restore', 'Create backup', 'Back']);
  await clickButtons(page, [/^IPO basics/, /^Price bands/, 'Back', 'Back']);
  await clickButtons(page, ['Disclaimer', 'Back', 'About Lotbook']);
}

test('using every screen sends no request but GET /v1/ipos', async ({
  page,
  context,
  baseURL,
  feed,
  launchApp,
}) => {
  const requestLines = [];
  context.on('request', (request) => {
    const isPreviewResource =
      request.url().startsWith(baseURL) && PREVIEW_RESOURCE_TYPES.includes(request.resourceType());
    if (!isPreviewResource) requestLines.push(`${request.method()} ${request.url()}`);
  });

  await launchApp();
  await visitIpoScreens(page);
  await visitJournalScreens(page);
  await visitMoreScreens(page);

  expect(requestLines).toEqual([`GET http://localhost:${feed.port}/v1/ipos`]);
});
