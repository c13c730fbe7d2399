import { buildBackup } from '../../../../test/buildBackup';
import { importRows, planCsv, planRows } from '../../../../test/importTradebook';
import { reopenTrade } from '../../../../test/reopenTrade';
import { buildBuy, buildGrowwCsv, buildSell } from '../../../../test/tradebookFiles';
import { parseBackup, planRestore, serializeBackup } from '../../../backup';
import { DEFAULT_CHARGE_SETTINGS } from '../../chargeSettings';

function buildRoundTrips(symbols) {
  return symbols.flatMap((symbol) => [
    buildBuy(1, 9, 1, { symbol }),
    buildSell(1, 9, 2, { symbol }),
  ]);
}

it('adds only the new trade of an overlapping file and keeps an edited note', () => {
  const [tradeA, tradeB] = importRows(buildRoundTrips(['A', 'B']));

  const trades = importRows(buildRoundTrips(['A', 'B', 'C']), [
    tradeA,
    { ...tradeB, note: 'Kept' },
  ]);

  expect(trades).toMatchObject([{ symbol: 'A' }, { symbol: 'B', note: 'Kept' }, { symbol: 'C' }]);
});

it('recognises imported trades after a backup is restored on another phone', () => {
  const [tradeA, tradeB] = importRows(buildRoundTrips(['A', 'B']));
  const backupText = serializeBackup(
    buildBackup({ trades: [tradeA, { ...tradeB, note: 'Kept' }] }),
  );
  const restored = planRestore(parseBackup(backupText).backup, buildBackup());

  const trades = importRows(buildRoundTrips(['A', 'B', 'C']), restored.trades);

  expect(trades).toMatchObject([{ symbol: 'A' }, { symbol: 'B', note: 'Kept' }, { symbol: 'C' }]);
});

it('recognises a trade whose symbol and price were edited', () => {
  const rows = buildRoundTrips(['A']);
  const [trade] = importRows(rows);

  const plan = planRows(rows, [{ ...trade, symbol: 'Renamed', buyPrice: 8 }]);

  expect(plan).toMatchObject({ changes: { savedTrades: [] }, alreadyImportedFillCount: 2 });
});

it.each(['', 'Breakout'])('closes an earlier position with the note "%s" under its ID', (note) => {
  const [position] = importRows([buildBuy(10, 100, 1)]);

  const trades = importRows([buildSell(10, 110, 2)], [{ ...position, note }]);

  expect(trades).toMatchObject([{ id: position.id, sellPrice: 110, note }]);
});

it.each(['', 'Breakout'])('sells the earliest fill of a position with the note "%s"', (note) => {
  const [position] = importRows([buildBuy(10, 100, 1), buildBuy(10, 120, 1)]);

  const trades = importRows([buildSell(10, 110, 2)], [{ ...position, note }]);

  expect(trades).toMatchObject([{ id: position.id, buyPrice: 120 }, { buyPrice: 100 }]);
});

it('uses the quantity and price of a position that was edited for a bonus issue', () => {
  const purchase = buildBuy(10, 100, 1);
  const [position] = importRows([purchase]);

  const trades = importRows(
    [purchase, buildSell(20, 60, 9)],
    [{ ...position, qty: 20, buyPrice: 50 }],
  );

  expect(trades).toMatchObject([{ qty: 20, buyPrice: 50, sellPrice: 60 }]);
});

it('makes an intraday trade when the purchase came from a file downloaded that morning', () => {
  const purchase = buildBuy(10, 100, 1);

  const trades = importRows([purchase, buildSell(10, 105, 1)], importRows([purchase]));

  expect(trades).toMatchObject([{ tradeType: 'INTRADAY', side: 'LONG' }]);
});

it('does not sell a position that is held at another broker', () => {
  const sale = 'Infosys,INFY,INE009A01021,SELL,10,1100,NSE,11,05-12-2026 02:10 PM,Executed';
  const trades = importRows([buildBuy(10, 100, 1)]);

  expect(planCsv(buildGrowwCsv([sale]), trades)).toMatchObject({
    trades: [],
    unmatchedSales: [{ candidatePositions: trades }],
  });
});

it('closes a trade again after the user cleared its sale', () => {
  const rows = buildRoundTrips(['A']);
  const [trade] = importRows(rows);

  expect(importRows(rows, [reopenTrade(trade)])).toEqual([trade]);
});

describe('an older file imported after a newer one', () => {
  const [trade] = importRows([buildBuy(100, 210, 2), buildSell(100, 230, 9)]);
  const olderRows = [buildBuy(100, 200, 1)];

  it('matches the sale again, first in, first out', () => {
    expect(importRows(olderRows, [trade])).toMatchObject([
      { id: trade.id, buyPrice: 200, sellPrice: 230 },
      { buyPrice: 210, sellDate: null },
    ]);
  });

  it('previews only the difference in P&L', () => {
    expect(planRows(olderRows, [trade]).pnlChange.grossPaise).toBe(100_000);
  });

  it('keeps the rates at which the sale closed', () => {
    const chargeSettings = { ...DEFAULT_CHARGE_SETTINGS, sttDeliveryPct: 0.2 };

    const [closedTrade] = importRows(olderRows, [trade], { chargeSettings });

    expect(closedTrade.chargeSettings.sttDeliveryPct).toBe(0.1);
  });

  it('leaves a trade with a note as it is', () => {
    const editedTrade = { ...trade, note: 'Kept' };

    expect(importRows(olderRows, [editedTrade])).toMatchObject([editedTrade, { buyPrice: 200 }]);
  });

  it('never takes the purchase away from a sale in the journal', () => {
    expect(planRows([buildSell(100, 220, 5)], [trade])).toMatchObject({
      changes: { savedTrades: [], deletedTradeIds: [] },
      unmatchedSales: [{ sellDate: '2026-12-05' }],
    });
  });
});
