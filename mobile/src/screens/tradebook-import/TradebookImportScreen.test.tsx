import { buildTrade } from '@lotbook/core/test/buildTrade';
import { buildBuy, buildGrowwCsv, buildSell } from '@lotbook/core/test/tradebookFiles';
import { screen } from '@testing-library/react-native';

import { doublePress, pressByRole } from '../../../test/appDriver';
import { buildPickedFile } from '../../../test/buildPickedFile';
import { loadStoredTrades } from '../../../test/loadStoredTrades';
import {
  buildTradebookFile,
  chooseTradebook,
  openTradebookImport,
  pressImportButton,
  previewRows,
} from '../../../test/tradebookDriver';

const ROUND_TRIP = [buildBuy(10, 310, 1), buildSell(10, 320, 2)];
const SALE = buildSell(10, 120, 9);

describe('choosing a file', () => {
  it.each([
    ['Zerodha', /console\.zerodha\.com/],
    ['Dhan', /All Exchange Transactions/],
    ['Groww', /Order history/],
  ])('says where the file of %s is found', async (broker, expected) => {
    await openTradebookImport();

    await pressByRole('radio', broker);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('stays on the first step when the picker is cancelled', async () => {
    await chooseTradebook(await openTradebookImport(), null);

    expect(screen.getByRole('button', { name: 'Choose file' })).toBeEnabled();
  });

  it.each([
    ['a workbook', { name: 'orders.xlsx' }, /save it as CSV/],
    ['an oversized file', { sizeBytes: 10 * 1024 * 1024 + 1 }, /larger than 10 MB/],
    ['an unreadable file', { readText: () => Promise.reject(new Error()) }, /could not be opened/],
    ['a bad row', buildTradebookFile([...ROUND_TRIP, buildBuy('ten', 1, 1)]), /^Row 4 has “ten”/],
  ])('names the cause for %s', async (_description, overrides, expected) => {
    await chooseTradebook(await openTradebookImport(), {
      ...buildTradebookFile(ROUND_TRIP),
      ...overrides,
    });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows progress until the preview is ready', async () => {
    const services = await openTradebookImport();
    services.filePicker.pickFile.mockResolvedValue(buildTradebookFile(ROUND_TRIP));

    await pressByRole('button', 'Choose file');

    expect(screen.getByRole('progressbar', { name: 'Pairing buys and sells' })).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('shows the net P&L and the counts', async () => {
    const derivative = buildBuy(75, 38, 1, { segment: 'FO' });

    await previewRows([...ROUND_TRIP, SALE, buildBuy(5, 100, 10), derivative]);

    expect(screen.getByLabelText('Net P&L of this import, +₹92.99')).toBeOnTheScreen();
    expect(screen.getByLabelText('New closed trades, 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Open positions, 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sales without a purchase, 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('F&O and other rows skipped, 1')).toBeOnTheScreen();
  });

  it('writes nothing', async () => {
    const services = await previewRows(ROUND_TRIP);

    expect(await loadStoredTrades(services)).toEqual([]);
  });

  it('says when the whole file is already imported', async () => {
    const services = await previewRows(ROUND_TRIP);
    await pressByRole('button', 'Import 1 trade');
    await pressByRole('button', 'Import another file');

    await chooseTradebook(services, buildTradebookFile(ROUND_TRIP));

    expect(screen.getByText(/already in your journal/)).toBeOnTheScreen();
  });

  it('offers to link a manually entered trade', async () => {
    const trade = buildTrade({ symbol: 'INFY', buyDate: '2026-12-01', sellDate: '2026-12-02' });

    await previewRows(ROUND_TRIP, [trade]);

    expect(screen.getByRole('button', { name: 'Link 1 trade to this file' })).toBeEnabled();
  });
});

describe('confirming', () => {
  it('saves the trades once on a double tap', async () => {
    const services = await previewRows(ROUND_TRIP);

    await doublePress('Import 1 trade');

    expect(await loadStoredTrades(services)).toMatchObject([{ symbol: 'INFY', sellPrice: 320 }]);
  });

  it('stores no name, client code, order ID or file name', async () => {
    const row = 'Infosys,INFY,INE009A01021,BUY,3,1000,NSE,1100000077,05-02-2026 12:10 PM,Executed';
    const services = await openTradebookImport();
    await chooseTradebook(
      services,
      buildPickedFile('Stocks_Order_History.csv', buildGrowwCsv([row])),
    );

    await pressByRole('button', 'Import 1 trade');

    const storedText = [...services.storage.values].join();
    expect(storedText).toMatch('INFY');
    expect(storedText).not.toMatch(/Account Holder|0123456789|1100000077|Stocks_Order/);
  });

  it('opens the journal on all time after Done', async () => {
    await previewRows(ROUND_TRIP);
    await pressByRole('button', 'Import 1 trade');

    await pressByRole('button', 'Done');

    expect(screen.getByLabelText('Net P&L · All time, +₹92.99')).toBeOnTheScreen();
  });

  it('keeps the preview when the write fails', async () => {
    const services = await previewRows(ROUND_TRIP);
    services.storage.remainingWriteCount = 0;

    await pressByRole('button', 'Import 1 trade');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 1 trade' })).toBeEnabled();
  });

  it('withdraws the Undo of a deleted trade that it adds again', async () => {
    const services = await previewRows([buildBuy(10, 310, 1)]);
    await pressByRole('button', 'Import 1 trade');
    await pressByRole('button', 'Done');
    await pressByRole('button', /^INFY, /);
    await pressByRole('button', 'Delete trade');
    await pressImportButton();
    await chooseTradebook(services, buildTradebookFile([buildBuy(10, 310, 1)]));

    await pressByRole('button', 'Import 1 trade');

    expect(screen.queryByText('Undo')).toBeNull();
  });
});
