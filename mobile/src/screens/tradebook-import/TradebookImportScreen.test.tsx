import { buildOpenTrade, buildTrade } from '@lotbook/core/test/buildTrade';
import {
  buildBuy,
  buildGrowwCsv,
  buildSell,
  buildZerodhaCsv,
} from '@lotbook/core/test/tradebookFiles';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTimers,
  enterText,
  pressByRole,
  renderApp,
  runAction,
} from '../../../test/appDriver';
import { buildPickedFile } from '../../../test/buildPickedFile';
import { createTestServices } from '../../../test/createTestServices';
import { pickDate } from '../../../test/pickDate';
import { seedJournal } from '../../../test/seedJournal';
import { createJournalRepository } from '../../storage/journalRepository';

const ROUND_TRIP = [buildBuy(10, 310, 1), buildSell(10, 320, 2)];
const SALE = buildSell(10, 120, 9);
const ETF = { symbol: 'AXISILVER', isin: 'INF846K011K1' };
const ALLOTMENT = buildOpenTrade({
  kind: 'IPO',
  symbol: 'Infosys',
  qty: 30,
  buyDate: '2026-12-01',
});

function buildFile(rows) {
  return buildPickedFile('tradebook.csv', buildZerodhaCsv(rows));
}

async function openImport(trades = []) {
  const services = createTestServices();
  await seedJournal(services, trades);
  await renderApp(services);
  await pressByRole('tab', 'Journal');
  await runAction(() =>
    fireEvent.press(screen.getAllByRole('button', { name: 'Import tradebook' })[0]),
  );
  return services;
}

async function chooseFile(services, file) {
  services.filePicker.pickFile.mockResolvedValue(file);
  await pressByRole('button', 'Choose file');
  await advanceTimers(0);
}

async function previewRows(rows, trades) {
  const services = await openImport(trades);
  await chooseFile(services, buildFile(rows));
  return services;
}

async function listStoredTrades(services) {
  const { records } = await createJournalRepository(services).loadJournal();
  return [...records.tradesById.values()];
}

describe('choosing a file', () => {
  it.each([
    ['Zerodha', /console\.zerodha\.com/],
    ['Dhan', /All Exchange Transactions/],
    ['Groww', /Order history/],
  ])('says where the file of %s is found', async (broker, expected) => {
    await openImport();

    await pressByRole('radio', broker);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('stays on the first step when the picker is cancelled', async () => {
    await chooseFile(await openImport(), null);

    expect(screen.getByRole('button', { name: 'Choose file' })).toBeEnabled();
  });

  it.each([
    ['a workbook', { name: 'orders.xlsx' }, /save it as CSV/],
    ['an oversized file', { sizeBytes: 10 * 1024 * 1024 + 1 }, /larger than 10 MB/],
    ['an unreadable file', { readText: () => Promise.reject(new Error()) }, /could not be opened/],
    ['a bad row', buildFile([...ROUND_TRIP, buildBuy('ten', 1, 1)]), /^Row 4 has “ten”/],
  ])('names the cause for %s', async (_description, overrides, expected) => {
    await chooseFile(await openImport(), { ...buildFile(ROUND_TRIP), ...overrides });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows progress until the preview is ready', async () => {
    const services = await openImport();
    services.filePicker.pickFile.mockResolvedValue(buildFile(ROUND_TRIP));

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

    expect(await listStoredTrades(services)).toEqual([]);
  });

  it('says when the whole file is already imported', async () => {
    const services = await previewRows(ROUND_TRIP);
    await pressByRole('button', 'Import 1 trade');
    await pressByRole('button', 'Import another file');

    await chooseFile(services, buildFile(ROUND_TRIP));

    expect(screen.getByText(/already in your journal/)).toBeOnTheScreen();
  });

  it('offers to link a trade that was logged by hand', async () => {
    const trade = buildTrade({ symbol: 'INFY', buyDate: '2026-12-01', sellDate: '2026-12-02' });

    await previewRows(ROUND_TRIP, [trade]);

    expect(screen.getByRole('button', { name: 'Link 1 trade to this file' })).toBeEnabled();
  });
});

describe('confirming', () => {
  it('saves the trades once on a double tap', async () => {
    const services = await previewRows(ROUND_TRIP);
    const button = screen.getByRole('button', { name: 'Import 1 trade' });

    await runAction(() => [fireEvent.press(button), fireEvent.press(button)]);

    expect(await listStoredTrades(services)).toMatchObject([{ symbol: 'INFY', sellPrice: 320 }]);
  });

  it('stores no name, client code, order ID or file name', async () => {
    const row = 'Infosys,INFY,INE009A01021,BUY,3,1000,NSE,1100000077,05-02-2026 12:10 PM,Executed';
    const services = await openImport();
    await chooseFile(services, buildPickedFile('Stocks_Order_History.csv', buildGrowwCsv([row])));

    await pressByRole('button', 'Import 1 trade');

    const storedText = [...services.storage.values].join();
    expect(storedText).toMatch('INFY');
    expect(storedText).not.toMatch(/Account Holder|0123456789|1100000077|Stocks_Order/);
  });

  it('keeps the preview when the write fails', async () => {
    const services = await previewRows(ROUND_TRIP);
    services.storage.remainingWriteCount = 0;

    await pressByRole('button', 'Import 1 trade');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 1 trade' })).toBeEnabled();
  });

  it('restores an allotment on undo', async () => {
    const services = await previewRows([SALE], [ALLOTMENT]);
    await pressByRole('button', /^INFY/);
    await pressByRole('button', 'Include');
    await pressByRole('button', 'Import 2 trades');

    await pressByRole('button', 'Undo import');

    expect(await listStoredTrades(services)).toEqual([ALLOTMENT]);
  });
});

describe('a sale without a purchase', () => {
  async function openSale() {
    const services = await previewRows([SALE]);
    await pressByRole('button', /^INFY/);
    return services;
  }

  async function includeSale() {
    await enterText('Buy price', '95.50');
    await pickDate('Buy date', '2026-12-01');
    await pressByRole('button', 'Include');
  }

  it('is reported as left out', async () => {
    await previewRows([SALE]);

    expect(screen.getByText('Leaves out 1 sale')).toBeOnTheScreen();
  });

  it('is imported with an entered price and date', async () => {
    const services = await openSale();
    await includeSale();

    await pressByRole('button', 'Import 1 trade');

    expect(await listStoredTrades(services)).toMatchObject([
      { buyPrice: 95.5, buyDate: '2026-12-01', sellPrice: 120 },
    ]);
  });

  it('is still included in the preview after an undo', async () => {
    await openSale();
    await includeSale();
    await pressByRole('button', 'Import 1 trade');

    await pressByRole('button', 'Undo import');

    expect(screen.getByText('Included')).toBeOnTheScreen();
  });

  it('warns when the allotment has fewer shares than the sale', async () => {
    await previewRows([SALE], [{ ...ALLOTMENT, qty: 6 }]);

    await pressByRole('button', /^INFY/);

    expect(screen.getByText(/covers 6 of the 10 shares/)).toBeOnTheScreen();
  });

  it('needs both a price and a date', async () => {
    await openSale();

    await pressByRole('button', 'Include');

    expect(screen.getByText('Enter a price')).toBeOnTheScreen();
    expect(screen.getByText('Choose the buy date')).toBeOnTheScreen();
  });

  it('returns to the preview on Back', async () => {
    await openSale();

    await pressByRole('button', 'Back');

    expect(screen.getByLabelText('Sales without a purchase, 1')).toBeOnTheScreen();
  });

  it('keeps a typed price when the user declines to go back', async () => {
    const services = await openSale();
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await enterText('Buy price', '95');

    await pressByRole('button', 'Back');

    expect(screen.getByLabelText('Buy price')).toHaveDisplayValue('95');
  });

  it('stays included when the user declines to leave the preview', async () => {
    const services = await openSale();
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await includeSale();

    await pressByRole('button', 'Back');

    expect(screen.getByText('Included')).toBeOnTheScreen();
  });
});

describe('ETF trades', () => {
  async function enterFirstOverride() {
    const rows = [buildBuy(2, 300, 1, ETF), buildSell(1, 310, 2, ETF), buildSell(1, 320, 3, ETF)];
    const services = await previewRows(rows);
    await pressByRole('button', /2 Dec 2026/);
    await enterText('Tax override', '1.25');
    return services;
  }

  it('imports only the trade that has a tax override', async () => {
    const services = await enterFirstOverride();
    await pressByRole('button', 'Include');

    await pressByRole('button', 'Import 1 trade');

    expect(await listStoredTrades(services)).toMatchObject([{ sellPrice: 310, taxOverride: 1.25 }]);
  });

  it('applies one override to the other trades on request', async () => {
    const services = await enterFirstOverride();
    await runAction(() =>
      fireEvent(screen.getByLabelText(/^Use for 1 other/), 'valueChange', true),
    );
    await pressByRole('button', 'Include');

    await pressByRole('button', 'Import 2 trades');

    expect(await listStoredTrades(services)).toMatchObject([
      { taxOverride: 1.25 },
      { taxOverride: 1.25 },
    ]);
  });
});
