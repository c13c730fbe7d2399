import { buildTrade, buildTradeContext } from '../../../../test/buildTrade';
import { importRows, planRows } from '../../../../test/importTradebook';
import { buildBuy, buildSell } from '../../../../test/tradebookFiles';
import { sumBy } from '../../../collections';
import { calculateValuePaise } from '../../../money';
import { sellPart } from '../../sellPart';

const PURCHASE = buildBuy(100, 200, 1);

function enterManualSale(qty, sellDate) {
  const [position] = importRows([PURCHASE]);
  const sale = { qty, sellPrice: 230, sellDate };
  const { closedTrade, openTrade } = sellPart(position, sale, buildTradeContext());
  return openTrade === null ? [closedTrade] : [closedTrade, openTrade];
}

it('recognises a purchase after its position is partly sold manually', () => {
  const trades = enterManualSale(40, '2026-12-03');

  expect(importRows([PURCHASE], trades)).toEqual(trades);
});

it.each([
  ['its real date', '2026-12-03'],
  ['a date two days late', '2026-12-05'],
])('does not repeat a partial sale that was entered with %s', (_description, sellDate) => {
  const trades = importRows([PURCHASE, buildSell(40, 231, 3)], enterManualSale(40, sellDate));

  expect(trades).toMatchObject([
    { qty: 40, sellPrice: 230, sellDate },
    { qty: 60, sellDate: null },
  ]);
});

it.each([
  [30, 150_000],
  [40, 200_000],
])(
  'distinguishes an entered sale of 40 from a later order of %i on its date',
  (qty, expectedGrossPaise) => {
    const rows = [PURCHASE, buildSell(40, 231, 3), buildSell(qty, 250, 3, { time: '15:00:00' })];

    const plan = planRows(rows, enterManualSale(40, '2026-12-03'));

    expect(plan.pnlChange.grossPaise).toBe(expectedGrossPaise);
  },
);

describe('a sale of 40 on 3 December that was entered with 5 December', () => {
  const sale = buildSell(40, 231, 3);
  const enteredTrades = enterManualSale(40, '2026-12-05');

  it.each([
    ['the real date', 3],
    ['the entered date', 5],
  ])('is distinguished from another sale on %s', (_description, day) => {
    const plan = planRows([PURCHASE, buildSell(30, 250, day), sale], enteredTrades);

    expect(plan.trades).toMatchObject([
      { qty: 30, sellPrice: 250 },
      { qty: 30, sellPrice: null },
    ]);
  });

  it.each([40, 50])(
    'is recognised by its price despite a sale of %i on the entered date',
    (qty) => {
      const rows = [PURCHASE, buildSell(40, 230, 3), buildSell(qty, 250, 5)];

      expect(planRows(rows, enteredTrades).trades[0]).toMatchObject({ qty, sellPrice: 250 });
    },
  );

  it('is not repeated when it is part of a larger order', () => {
    const plan = planRows([PURCHASE, buildSell(50, 231, 3), buildSell(5, 250, 20)], enteredTrades);

    expect(plan.trades.map((trade) => trade.qty)).toEqual([10, 5, 45]);
  });
});

it('imports a sale of the same quantity weeks before an entered sale that the file does not span', () => {
  const rows = [PURCHASE, buildSell(40, 210, 3), buildBuy(1, 9, 27, { symbol: 'TCS' })];

  const plan = planRows(rows, enterManualSale(40, '2026-12-28'));

  expect(plan.trades[0]).toMatchObject({ qty: 40, sellPrice: 210 });
});

it('keeps the total cost when an earlier sale is imported after a manual sale', () => {
  const purchases = [buildBuy(50, 100, 1), buildBuy(50, 200, 1)];
  const sale = { qty: 20, sellPrice: 230, sellDate: '2026-12-05' };
  const { closedTrade, openTrade } = sellPart(importRows(purchases)[0], sale, buildTradeContext());

  const trades = importRows(
    [buildSell(10, 220, 3), buildSell(20, 230, 5)],
    [closedTrade, openTrade],
  );

  expect(sumBy(trades, ({ buyPrice, qty }) => calculateValuePaise(buyPrice, qty))).toBe(1_500_000);
});

it('closes the rest of a position from a file that starts after the entered sale', () => {
  const trades = importRows([buildSell(50, 240, 4)], enterManualSale(50, '2026-12-03'));

  expect(trades.map((trade) => trade.sellPrice)).toEqual([230, 240]);
});

it('does not report the sales of a position closed manually as unmatched', () => {
  const rows = [buildSell(30, 230, 3), buildSell(70, 230, 4)];

  expect(planRows(rows, enterManualSale(100, '2026-12-28'))).toMatchObject({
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

describe('a trade with both legs entered manually', () => {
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

  it('is not repeated by fills with its quantity and prices on nearby dates', () => {
    const rows = [buildBuy(100, 100, 1, { date: '2026-11-30' }), buildSell(100, 110, 2)];

    expect(importRows(rows, [trade])).toEqual([{ ...trade, fills: expect.any(Array) }]);
  });

  it('is independent of fills with other prices on other dates', () => {
    expect(importRows([buildBuy(100, 200, 2), buildSell(100, 230, 4)], [trade])).toHaveLength(2);
  });
});
