import { planRows } from '../../../../test/importTradebook';
import { buildBuy, buildSell } from '../../../../test/tradebookFiles';
import { summarizeImport } from './summarizeImport';

it('lists closed trades newest first, apart from open positions', () => {
  const plan = planRows([buildBuy(3, 9, 1), buildSell(1, 9, 2), buildSell(1, 9, 3)]);

  expect(summarizeImport(plan)).toMatchObject({
    closedTrades: [{ sellDate: '2026-12-03' }, { sellDate: '2026-12-02' }],
    openPositions: [{ qty: 1 }],
  });
});

it('counts the sales and ETF trades that are left out', () => {
  const etfPurchase = buildBuy(1, 9, 1, { symbol: 'AXISILVER', isin: 'INF846K011K1' });
  const plan = planRows([buildSell(1, 9, 2), buildSell(1, 9, 3), etfPurchase]);

  expect(summarizeImport(plan)).toMatchObject({ leftOutSaleCount: 2, leftOutEtfCount: 1 });
});
