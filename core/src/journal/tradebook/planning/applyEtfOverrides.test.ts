import { importRows, planRows } from '../../../../test/importTradebook';
import { buildBuy, buildSell } from '../../../../test/tradebookFiles';

const ETF = { symbol: 'AXISILVER', isin: 'INF846K011K1' };
const PURCHASE = buildBuy(10, 300, 1, ETF);
const SALE = buildSell(10, 320, 2, ETF);

function buildOverrideOptions(taxOverride, rows, trades = []) {
  const entries = planRows(rows, trades).etfTrades.map(({ id }) => [id, taxOverride]);
  return { choices: { etfTaxOverrides: Object.fromEntries(entries) } };
}

it('lists an ETF trade apart and leaves it out', () => {
  expect(planRows([PURCHASE, SALE])).toMatchObject({
    trades: [],
    etfTrades: [{ symbol: 'AXISILVER', qty: 10, grossPaise: 20_000, taxOverride: null }],
  });
});

it.each([
  [0, 20_000],
  [1.5, 19_850],
])('imports an ETF trade with a tax override of %d', (taxOverride, expectedNetPaise) => {
  const rows = [PURCHASE, SALE];

  expect(planRows(rows, [], buildOverrideOptions(taxOverride, rows)).pnlChange.netPaise).toBe(
    expectedNetPaise,
  );
});

describe('an imported ETF position', () => {
  const trades = importRows([PURCHASE], [], buildOverrideOptions(0, [PURCHASE]));
  const rows = [buildSell(4, 320, 2, ETF)];

  it('stays whole when its sale is left out', () => {
    expect(importRows(rows, trades)).toEqual(trades);
  });

  it('is split when its sale has a tax override', () => {
    expect(importRows(rows, trades, buildOverrideOptions(2, rows, trades))).toMatchObject([
      { qty: 6, sellDate: null },
      { qty: 4, taxOverride: 2 },
    ]);
  });
});
