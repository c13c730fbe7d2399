import { buildOpenTrade, buildTrade } from '@lotbook/core/test/buildTrade';
import { screen } from '@testing-library/react-native';

import { pressByRole } from '../../../test/appDriver';
import { openJournal } from '../../../test/openJournal';
import { pressCalendarDate } from '../../../test/pickDate';

const CHARGES = { brokerage: 20, taxOverride: 5 };
const TRADES = [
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

async function openExport(trades) {
  const services = await openJournal(trades);
  await pressByRole('button', 'Export');
  return services.fileSharer;
}

it('acceptance check 10: exporting 3 trades gives a header row and 3 data rows', async () => {
  const { shareFile } = await openExport(TRADES);

  await pressByRole('button', 'Share CSV');

  expect(shareFile).toHaveBeenCalledWith({
    name: 'lotbook-trades-2026-04-01-to-2027-01-13.csv',
    mimeType: 'text/csv',
    text:
      '\uFEFFdate,symbol,kind,type,qty,buy,sell,gross,charges,net,note\r\n' +
      '2026-04-01,SBIN,STOCK,SWING,10,100,110,100.00,25.00,75.00,\r\n' +
      '2027-01-11,INFY,STOCK,SWING,10,100,,,,,\r\n' +
      '2027-01-13,TATAPOWER,STOCK,SWING,10,100,90,-100.00,25.00,-125.00,\r\n',
  });
});

it('exports only the trades of the picked range', async () => {
  const { shareFile } = await openExport(TRADES);
  await pressByRole('button', /^Date range/);
  await pressCalendarDate('2026-04-01');
  await pressByRole('button', 'Use 1 Apr 2026');

  await pressByRole('button', 'Share CSV');

  const [{ text }] = shareFile.mock.lastCall;
  expect(text.match(/SBIN|INFY|TATAPOWER/g)).toEqual(['SBIN']);
});

it('shows "Nothing to export" for an empty journal', async () => {
  await openExport([]);

  expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
});

it('replaces the share button with "Nothing to export" for a range without trades', async () => {
  await openExport(TRADES);

  await pressByRole('radio', 'Last FY');

  expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
  expect(screen.queryByText('Share CSV')).toBeNull();
});

it('ignores a second press while the share sheet is open', async () => {
  const { shareFile } = await openExport(TRADES);
  shareFile.mockReturnValue(new Promise(jest.fn()));

  await pressByRole('button', 'Share CSV');
  await pressByRole('button', 'Share CSV');

  expect(shareFile).toHaveBeenCalledTimes(1);
});

it('shows an error when the file cannot be shared', async () => {
  const { shareFile } = await openExport(TRADES);
  shareFile.mockRejectedValue(new Error('Injected share failure'));

  await pressByRole('button', 'Share CSV');

  expect(screen.getByText(/^Could not share the file/)).toBeOnTheScreen();
});
