import { buildBackup } from '../../test/buildBackup';
import { buildOpenTrade, buildTrade, buildTradeContext } from '../../test/buildTrade';
import { importRows } from '../../test/importTradebook';
import { reopenTrade } from '../../test/reopenTrade';
import { buildBuy, buildSell } from '../../test/tradebookFiles';
import { sellPart } from '../journal';
import { planRestore } from './planRestore';

const EARLIER = '2027-01-11T04:00:00Z';
const LATER = '2027-01-11T04:00:00.001Z';

describe.each([
  ['trades', (updatedAt) => buildTrade({ updatedAt })],
  ['dayNotes', (updatedAt) => ({ date: '2027-01-11', text: 'Waited.', updatedAt })],
  ['watchlist', (updatedAt) => ({ ipoId: 'kaveri', updatedAt })],
])('%s', (collection, buildRecord) => {
  function planRecords(backupRecords, deviceRecords) {
    return planRestore(
      buildBackup({ [collection]: backupRecords }),
      buildBackup({ [collection]: deviceRecords }),
    )[collection];
  }

  it('restores a record that the device lacks', () => {
    expect(planRecords([buildRecord(EARLIER)], [])).toEqual([buildRecord(EARLIER)]);
  });

  it('restores a newer version', () => {
    expect(planRecords([buildRecord(LATER)], [buildRecord(EARLIER)])).toEqual([buildRecord(LATER)]);
  });

  it.each([EARLIER, LATER])('keeps a device version updated at %s', (updatedAt) => {
    expect(planRecords([buildRecord(EARLIER)], [buildRecord(updatedAt)])).toEqual([]);
  });
});

describe('imported trades', () => {
  const rows = [buildBuy(100, 200, 1), buildSell(40, 230, 2)];

  it('restores trades that share one fill', () => {
    const plan = planRestore(buildBackup({ trades: importRows(rows) }), buildBackup());

    expect(plan.trades).toHaveLength(2);
  });

  it('restores a reopened trade and the trade to which an import assigned its sale', () => {
    const sale = buildSell(10, 230, 9);
    const [trade] = importRows([buildBuy(10, 210, 2), sale]);
    const position = reopenTrade({ ...trade, note: 'Still held' });
    const trades = importRows([buildBuy(10, 200, 1), sale], [position]);

    const plan = planRestore(buildBackup({ trades }), buildBackup());

    expect(plan.trades).toHaveLength(2);
  });

  it('omits trades whose fills the device imported separately', () => {
    const plan = planRestore(
      buildBackup({ trades: importRows(rows) }),
      buildBackup({ trades: importRows(rows) }),
    );

    expect(plan).toMatchObject({ trades: [], duplicateTradeCount: 2 });
  });
});

describe('a position that was partly sold and then deleted', () => {
  const position = buildOpenTrade({ qty: 100 });
  const sale = { qty: 40, sellPrice: 110, sellDate: '2027-01-13' };
  const { closedTrade, openTrade } = sellPart(position, sale, buildTradeContext());

  it.each([
    ['before', [position]],
    ['after', [openTrade, closedTrade]],
  ])('returns with its unsold shares from a backup made %s the sale', (_, trades) => {
    const plan = planRestore(buildBackup({ trades }), buildBackup({ trades: [closedTrade] }));

    expect(plan.trades).toEqual([openTrade]);
  });

  it('does not return if its sold parts account for every share', () => {
    const device = buildBackup({ trades: [{ ...closedTrade, qty: 100 }] });

    expect(planRestore(buildBackup({ trades: [position] }), device).trades).toEqual([]);
  });
});
