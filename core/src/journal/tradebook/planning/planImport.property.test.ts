import fc from 'fast-check';

import { buildTradeContext } from '../../../../test/buildTrade';
import { applyChanges, importRows, parseCsv, planRows } from '../../../../test/importTradebook';
import { buildBuy, buildSell, buildZerodhaCsv } from '../../../../test/tradebookFiles';
import { DEFAULT_CHARGE_SETTINGS } from '../../chargeSettings';
import { sellPart } from '../../sellPart';
import { calculateTradeResult } from '../../tradeResult';
import { tradeSchema } from '../../tradeSchema';

const PARAMETERS = { seed: 1, numRuns: 100 };
const OPTIONS = {
  chargeSettings: { ...DEFAULT_CHARGE_SETTINGS, intradayBrokeragePct: 0.03, dpCharge: 13 },
};

const rowArbitrary = fc
  .record({
    buildRow: fc.constantFrom(buildBuy, buildSell),
    qty: fc.integer({ min: 1, max: 12 }),
    price: fc.constantFrom(99.95, 100, 101.33),
    day: fc.integer({ min: 1, max: 6 }),
    symbol: fc.constantFrom('A', 'B'),
    time: fc.constantFrom('09:30:00', '09:30:40', '14:00:00'),
  })
  .map(({ buildRow, qty, price, day, ...overrides }) => buildRow(qty, price, day, overrides));
const getTimestamp = (row) => Date.parse(`${row.date}T${row.time}Z`);
const rowsArbitrary = fc
  .array(rowArbitrary, { minLength: 1, maxLength: 24, size: 'max' })
  .map((rows) => rows.sort((first, second) => getTimestamp(first) - getTimestamp(second)));
const dateArbitrary = fc.integer({ min: 2, max: 6 }).map((day) => `2026-12-0${day}`);

function splitRows(rows, date) {
  return [rows.filter((row) => row.date < date), rows.filter((row) => row.date >= date)];
}

function importFiles(files, trades = []) {
  return files.reduce((journal, rows) => importRows(rows, journal, OPTIONS), trades);
}

function sumQty(items) {
  return items.reduce((sum, item) => sum + item.qty, 0);
}

function serializeTrades(trades) {
  return trades
    .map((trade) => {
      const { symbol, side, qty, buyDate, sellDate, buyPrice } = tradeSchema.parse(trade);
      return [
        symbol,
        side,
        qty,
        buyDate,
        sellDate,
        buyPrice,
        calculateTradeResult(trade)?.grossPaise,
      ].join();
    })
    .sort();
}

function expectEveryShareOnce(rows, trades) {
  const { unmatchedSales } = planRows(rows, trades);
  const closedTrades = trades.filter((trade) => trade.sellDate !== null);
  expect(sumQty(trades)).toBe(sumQty(rows.filter((row) => row.side === 'buy')));
  expect(sumQty([...closedTrades, ...unmatchedSales])).toBe(
    sumQty(rows.filter((row) => row.side === 'sell')),
  );
}

it('puts every share in exactly one closed trade, open position or unmatched sale', () => {
  const property = fc.property(rowsArbitrary, (rows) => {
    expectEveryShareOnce(rows, importFiles([rows]));
  });

  fc.assert(property, PARAMETERS);
});

it('references every share of every purchase exactly once', () => {
  const property = fc.property(rowsArbitrary, (rows) => {
    const references = importFiles([rows]).flatMap((trade) => trade.fills);

    for (const { key, qty, side } of parseCsv(buildZerodhaCsv(rows)).fills) {
      if (side === 'BUY') expect(sumQty(references.filter((item) => item.key === key))).toBe(qty);
    }
  });

  fc.assert(property, PARAMETERS);
});

it('changes nothing when a file is imported again', () => {
  const property = fc.property(rowsArbitrary, (rows) => {
    const { changes } = planRows(rows, importFiles([rows]), OPTIONS);

    expect(changes).toEqual({ savedTrades: [], deletedTradeIds: [] });
  });

  fc.assert(property, PARAMETERS);
});

it.each([
  ['in date order', (older, newer) => [older, newer]],
  ['overlapping', (older, newer) => [older, [...older, ...newer]]],
  ['newer first, and then again', (older, newer) => [newer, older, newer]],
])('gives the trades of one file when it is split and imported %s', (_description, orderFiles) => {
  const property = fc.property(rowsArbitrary, dateArbitrary, (rows, date) => {
    const trades = importFiles(orderFiles(...splitRows(rows, date)));

    expect(serializeTrades(trades)).toEqual(serializeTrades(importFiles([rows])));
  });

  fc.assert(property, PARAMETERS);
});

it('restores a deleted trade and nothing else', () => {
  const property = fc.property(rowsArbitrary, fc.nat(), (rows, seed) => {
    const trades = importFiles([rows]);
    const remainingTrades = trades.filter((_, index) => index !== seed % trades.length);

    expect(serializeTrades(importFiles([rows], remainingTrades))).toEqual(serializeTrades(trades));
  });

  fc.assert(property, PARAMETERS);
});

it.each([0, 1])(
  'loses and doubles no share after notes are added to the trades of file %i',
  (fileIndex) => {
    const property = fc.property(rowsArbitrary, dateArbitrary, (rows, date) => {
      const editedTrades = importFiles([splitRows(rows, date)[fileIndex]]).map((trade, index) =>
        index % 2 === 0 ? { ...trade, note: 'Edited' } : trade,
      );

      expectEveryShareOnce(rows, importFiles([rows], editedTrades));
    });

    fc.assert(property, PARAMETERS);
  },
);

it('loses and doubles no purchased share after manual sales', () => {
  const property = fc.property(rowsArbitrary, dateArbitrary, (rows, sellDate) => {
    const context = buildTradeContext();
    const editedTrades = importFiles([splitRows(rows, sellDate)[0]]).flatMap((trade) => {
      if (trade.sellDate !== null) return [trade];
      const sale = { qty: Math.ceil(trade.qty / 2), sellPrice: 100, sellDate };
      return Object.values(sellPart(trade, sale, context)).filter((part) => part !== null);
    });

    const trades = importFiles([rows], editedTrades);

    expect(sumQty(trades)).toBe(sumQty(rows.filter((row) => row.side === 'buy')));
  });

  fc.assert(property, PARAMETERS);
});

it('restores the journal exactly on undo', () => {
  const property = fc.property(rowsArbitrary, dateArbitrary, fc.nat(1), (rows, date, fileIndex) => {
    const trades = importFiles([splitRows(rows, date)[fileIndex]]);
    const { changes, undoChanges } = planRows(rows, trades, OPTIONS);

    const restoredTrades = applyChanges(applyChanges(trades, changes), undoChanges);

    expect(new Set(restoredTrades)).toEqual(new Set(trades));
  });

  fc.assert(property, PARAMETERS);
});
