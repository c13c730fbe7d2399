import { buildOpenTrade } from '../../../../test/buildTrade';
import { importRows, planCsv, planRows } from '../../../../test/importTradebook';
import { buildBuy, buildDhanCsv, buildSell } from '../../../../test/tradebookFiles';
import { DEFAULT_CHARGE_SETTINGS } from '../../chargeSettings';

describe('matching', () => {
  it('matches a sale with the oldest purchase and leaves the rest open', () => {
    const plan = planRows([buildBuy(100, 200, 1), buildBuy(100, 210, 2), buildSell(100, 230, 3)]);

    expect(plan.pnlChange.grossPaise).toBe(300_000);
    expect(plan.trades[1]).toMatchObject({ qty: 100, buyPrice: 210, sellDate: null });
  });

  it('counts both of two identical fills', () => {
    const plan = planRows([buildBuy(8, 450, 1), buildBuy(8, 450, 1), buildSell(16, 460, 1)]);

    expect(plan.pnlChange.grossPaise).toBe(16_000);
  });

  it('makes one long intraday trade from a file with the newest row first', () => {
    const plan = planRows([buildSell(10, 105, 1), buildBuy(10, 100, 1)]);

    expect(plan.trades).toMatchObject([{ tradeType: 'INTRADAY', side: 'LONG' }]);
    expect(plan.pnlChange.grossPaise).toBe(5000);
  });

  it('makes a short from a sale that is bought back the same day', () => {
    const trades = importRows([buildSell(10, 105, 1), buildBuy(10, 100, 1, { time: '15:00:00' })]);

    expect(trades).toMatchObject([{ tradeType: 'INTRADAY', side: 'SHORT' }]);
  });

  it('nets the earliest same-day purchase before older holdings', () => {
    const trades = importRows([
      buildBuy(10, 90, 1),
      buildBuy(10, 102, 2, { time: '10:00:00' }),
      buildBuy(10, 100, 2),
      buildSell(10, 105, 2),
    ]);

    expect(trades.filter((trade) => trade.sellDate !== null)).toMatchObject([{ buyPrice: 100 }]);
  });

  it('merges fills with the same buy and sell dates at average prices', () => {
    const trades = importRows([
      buildBuy(10, 100, 1),
      buildBuy(30, 104, 1),
      buildSell(20, 110, 2),
      buildSell(20, 111, 2),
    ]);

    expect(trades).toMatchObject([{ qty: 40, buyPrice: 103, sellPrice: 110.5 }]);
  });

  it('gives a gross of ₹50.00 for 3 shares bought for ₹1,000 and sold for ₹1,050', () => {
    const text = buildDhanCsv([
      '2026-12-02,10:00:00,Sobha,SELL,DELIVERY,NSE,Equity,3,350.00,1050.00,Traded',
      '2026-12-01,10:00:00,Sobha,BUY,DELIVERY,NSE,Equity,3,333.33,1000.00,Traded',
    ]);

    expect(planCsv(text).pnlChange.grossPaise).toBe(5000);
  });

  it.each([
    ['2026-12-31', 'SWING'],
    ['2027-01-01', 'POSITIONAL'],
  ])('classifies a purchase of 1 December that is sold on %s as %s', (date, tradeType) => {
    expect(importRows([buildBuy(1, 9, 1), buildSell(1, 9, 1, { date })])).toMatchObject([
      { tradeType },
    ]);
  });
});

describe('broker fees', () => {
  const chargeSettings = {
    ...DEFAULT_CHARGE_SETTINGS,
    intradayBrokeragePct: 0.03,
    intradayBrokerageCap: 20,
    dpCharge: 13,
  };

  function listBrokerage(rows) {
    return importRows(rows, [], { chargeSettings }).map((trade) => trade.brokerage);
  }

  it('applies the cap once to an order of several fills', () => {
    const fill = buildBuy(500, 1000, 1, { orderId: 'order' });

    expect(listBrokerage([fill, fill, buildSell(1000, 1000, 1)])).toEqual([40]);
  });

  it('charges each order separately', () => {
    const order = buildBuy(500, 1000, 1);

    expect(listBrokerage([order, order, buildSell(1000, 1000, 1)])).toEqual([60]);
  });

  it('shares one DP charge between the trades of a symbol and sell day', () => {
    const buys = [buildBuy(1, 9, 1), buildBuy(1, 9, 2), buildBuy(1, 9, 3)];

    expect(listBrokerage([...buys, buildSell(3, 9, 4)])).toEqual([4.33, 4.34, 4.33]);
  });

  it('charges no intraday fee on the shares that stay open', () => {
    expect(listBrokerage([buildBuy(100, 100, 1), buildSell(40, 100, 1)])).toEqual([2.4, 0]);
  });
});

describe('limits', () => {
  it('refuses fills that merge into a leg above ₹100 crore', () => {
    const fill = buildBuy(600_000, 1000, 1);

    expect(planRows([fill, fill]).message).toMatch('The INFY trade of 1 Dec 2026 is too large');
  });

  it('refuses to exceed 50,000 trades', () => {
    const trade = buildOpenTrade();
    const trades = Array.from({ length: 50_000 }, (_, index) => ({ ...trade, id: `${index}` }));

    expect(planRows([buildBuy(1, 9, 1)], trades).message).toMatch('to 50,001 trades');
  });
});
