import { buildTrade, buildTradeContext } from '../../../../test/buildTrade';
import { importRows, planRows } from '../../../../test/importTradebook';
import { buildBuy, buildSell } from '../../../../test/tradebookFiles';
import { sellPart } from '../../sellPart';

const PURCHASE = buildBuy(100, 200, 1);

function sellByHand(qty, sellDate) {
  const [position] = importRows([PURCHASE]);
  const sale = { qty, sellPrice: 230, sellDate };
  const { closedTrade, openTrade } = sellPart(position, sale, buildTradeContext());
  return openTrade === null ? [closedTrade] : [closedTrade, openTrade];
}

it('recognises a purchase after its position is partly sold by hand', () => {
  const trades = sellByHand(40, '2026-12-03');

  expect(importRows([PURCHASE], trades)).toEqual(trades);
});

it.each([
  ['its real date', '2026-12-03'],
  ['a date two days late', '2026-12-05'],
])('does not repeat a partial sale that was entered with %s', (_description, sellDate) => {
  const trades = importRows([PURCHASE, buildSell(40, 231, 3)], sellByHand(40, sellDate));

  expect(trades).toMatchObject([
    { qty: 40, sellPrice: 230, sellDate },
    { qty: 60, sellDate: null },
  ]);
});

it('closes the rest of a position from a file that starts after the entered sale', () => {
  const trades = importRows([buildSell(50, 240, 4)], sellByHand(50, '2026-12-03'));

  expect(trades.map((trade) => trade.sellPrice)).toEqual([230, 240]);
});

it('does not report the sales of a position closed by hand as unmatched', () => {
  const rows = [buildSell(30, 230, 3), buildSell(70, 230, 4)];

  expect(planRows(rows, sellByHand(100, '2026-12-28'))).toMatchObject({
    trades: [],
    unmatchedSales: [],
    alreadyImportedFillCount: 2,
  });
});

it('does not open a position for a purchase that was entered in an earlier preview', () => {
  const resolution = { type: 'MANUAL', kind: 'STOCK', buyPrice: 199, buyDate: '2026-11-20' };
  const choices = { saleResolutions: { 'INFY 2026-12-09': resolution } };
  const trades = importRows([buildSell(100, 230, 9)], [], { choices });

  expect(importRows([PURCHASE], trades)).toMatchObject([{ qty: 100, sellPrice: 230 }]);
});

describe('a trade entered wholly by hand', () => {
  const trade = buildTrade({
    symbol: 'Infy',
    qty: 100,
    buyDate: '2026-12-01',
    sellDate: '2026-12-03',
  });

  it('is not repeated by fills on the same dates', () => {
    const trades = importRows([PURCHASE, buildSell(100, 230, 3)], [trade]);

    expect(trades).toEqual([{ ...trade, fills: expect.any(Array) }]);
  });

  it('is independent of fills on other dates', () => {
    expect(importRows([buildBuy(100, 200, 2), buildSell(100, 230, 4)], [trade])).toHaveLength(2);
  });
});
