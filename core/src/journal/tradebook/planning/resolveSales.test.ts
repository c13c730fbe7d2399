import { buildOpenTrade } from '../../../../test/buildTrade';
import { importRows, planRows } from '../../../../test/importTradebook';
import { buildBuy, buildSell } from '../../../../test/tradebookFiles';
import { createManualPurchaseSchema } from './importChoices';

const ALLOTMENT = buildOpenTrade({
  id: 'allotment',
  kind: 'IPO',
  symbol: 'Infosys Ltd',
  qty: 30,
  buyDate: '2026-12-01',
  note: 'Listing gain',
});
const FROM_ALLOTMENT = { type: 'POSITION', tradeId: 'allotment' };

function buildResolutionOptions(saleResolutions) {
  return { choices: { saleResolutions } };
}

it('leaves out a sale without a purchase and reports it', () => {
  expect(planRows([buildSell(10, 120, 1)])).toMatchObject({
    trades: [],
    unmatchedSales: [{ symbol: 'INFY', sellDate: '2026-12-01', leftOutQty: 10, sellPrice: 120 }],
  });
});

it('does not match a sale with a purchase on a later day', () => {
  expect(planRows([buildSell(10, 120, 1), buildBuy(10, 100, 2)])).toMatchObject({
    trades: [{ side: 'LONG', sellDate: null }],
    unmatchedSales: [{ leftOutQty: 10 }],
  });
});

it('offers allotments dated up to the sale, the most similar name first', () => {
  const trades = [
    { ...ALLOTMENT, id: 'other', symbol: 'Kaveri Grid' },
    { ...ALLOTMENT, id: 'later', buyDate: '2026-12-02' },
    ALLOTMENT,
  ];

  const [sale] = planRows([buildSell(10, 120, 1)], trades).unmatchedSales;

  expect(sale.candidatePositions.map((trade) => trade.id)).toEqual(['allotment', 'other']);
});

it.each([
  ['Infosys Ltd', 'allotment'],
  ['Indus Towers', null],
])('for a sale of INFY and an allotment of %s, suggests %s', (symbol, expected) => {
  const [sale] = planRows([buildSell(10, 120, 1)], [{ ...ALLOTMENT, symbol }]).unmatchedSales;

  expect(sale.suggestedPositionId).toBe(expected);
});

it('offers a manually entered position of the same symbol', () => {
  const position = buildOpenTrade({ symbol: 'infy', buyDate: '2025-01-01' });

  const [sale] = planRows([buildSell(10, 120, 1)], [position]).unmatchedSales;

  expect(sale.candidatePositions).toEqual([position]);
});

it('splits a partly sold allotment, whose open part keeps the ID', () => {
  const options = buildResolutionOptions({ 'INFY 2026-12-01': FROM_ALLOTMENT });

  expect(importRows([buildSell(10, 120, 1)], [ALLOTMENT], options)).toMatchObject([
    { id: 'allotment', qty: 20, sellDate: null },
    { kind: 'IPO', symbol: 'Infosys Ltd', qty: 10, sellPrice: 120, note: 'Listing gain' },
  ]);
});

it('leaves out the shares that exceed the allotment', () => {
  const options = buildResolutionOptions({
    'INFY 2026-12-01': FROM_ALLOTMENT,
    'INFY 2026-12-02': FROM_ALLOTMENT,
  });

  const plan = planRows([buildSell(20, 120, 1), buildSell(25, 120, 2)], [ALLOTMENT], options);

  expect(plan.unmatchedSales.map((sale) => sale.leftOutQty)).toEqual([0, 15]);
});

it('uses an allotment for one symbol only', () => {
  const options = buildResolutionOptions({
    'INFY 2026-12-01': FROM_ALLOTMENT,
    'TCS 2026-12-01': FROM_ALLOTMENT,
  });
  const rows = [buildSell(10, 120, 1), buildSell(10, 120, 1, { symbol: 'TCS' })];

  const plan = planRows(rows, [ALLOTMENT], options);

  expect(plan.unmatchedSales.map((sale) => sale.leftOutQty)).toEqual([0, 10]);
});

it('recognises a resolved sale in a later import', () => {
  const rows = [buildSell(10, 120, 1)];
  const trades = importRows(
    rows,
    [ALLOTMENT],
    buildResolutionOptions({ 'INFY 2026-12-01': FROM_ALLOTMENT }),
  );

  expect(planRows(rows, trades)).toMatchObject({ unmatchedSales: [], alreadyImportedFillCount: 1 });
});

it('closes a sale against an entered buy price and date', () => {
  const purchase = { kind: 'STOCK', buyPrice: 80, buyDate: '2025-06-02' };
  const options = buildResolutionOptions({ 'INFY 2026-12-01': { type: 'MANUAL', ...purchase } });

  expect(importRows([buildSell(10, 120, 1)], [], options)).toMatchObject([
    { ...purchase, qty: 10, sellPrice: 120, tradeType: 'POSITIONAL' },
  ]);
});

it.each([
  [{ buyPrice: '0' }, 'Price must be more than 0'],
  [{ buyDate: null }, 'Choose the buy date'],
  [{ buyDate: '2026-12-02' }, 'Buy date can’t be after the sale'],
])('rejects an entered purchase with %j', (overrides, expected) => {
  const schema = createManualPurchaseSchema({ qty: 10, sellDate: '2026-12-01' });

  const { error } = schema.safeParse({
    kind: 'STOCK',
    buyPrice: '80',
    buyDate: '2025-06-02',
    ...overrides,
  });

  expect(error.issues[0].message).toBe(expected);
});
