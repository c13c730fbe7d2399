import fc from 'fast-check';

import { buildOpenTrade, buildTradeContext } from '../../test/buildTrade';
import { calculateValuePaise, convertRupeesToPaise } from '../money';
import { sellPart } from './sellPart';
import { calculateTradeResult } from './tradeResult';

function sellShares(position, qty, overrides = {}) {
  const sale = { qty, sellPrice: 110, sellDate: '2027-01-13', ...overrides };
  return sellPart(position, sale, buildTradeContext());
}

it('gives each half of an allotment its own gross', () => {
  const allotment = buildOpenTrade({ kind: 'IPO', qty: 2400, buyPrice: 95 });

  const monday = sellShares(allotment, 1200, { sellPrice: 130, sellDate: '2027-01-11' });
  const wednesday = sellShares(monday.openTrade, 1200, { sellPrice: 120 });

  expect(calculateTradeResult(monday.closedTrade).grossPaise).toBe(4_200_000);
  expect(calculateTradeResult(wednesday.closedTrade).grossPaise).toBe(3_000_000);
});

it('keeps the ID on the open part', () => {
  expect(sellShares(buildOpenTrade(), 4)).toMatchObject({
    closedTrade: { id: 'new-1', qty: 4 },
    openTrade: { id: 'trade-1', qty: 6 },
  });
});

it('closes the position under its own ID when every share is sold', () => {
  expect(sellShares(buildOpenTrade(), 10)).toMatchObject({
    closedTrade: { id: 'trade-1' },
    openTrade: null,
  });
});

it('assigns the earliest fills to the sold part', () => {
  const fills = [
    { key: 'first', qty: 3 },
    { key: 'second', qty: 7 },
  ];

  const { closedTrade, openTrade } = sellShares(buildOpenTrade({ fills }), 4);

  expect(closedTrade.fills).toEqual([fills[0], { key: 'second', qty: 1 }]);
  expect(openTrade.fills).toEqual([{ key: 'second', qty: 6 }]);
});

it.each([
  ['buy value', (trade) => calculateValuePaise(trade.buyPrice, trade.qty)],
  ['brokerage', (trade) => convertRupeesToPaise(trade.brokerage)],
  ['tax override', (trade) => convertRupeesToPaise(trade.taxOverride)],
])('preserves the total %s to the paisa', (_description, getPaise) => {
  const qty = fc.integer({ min: 1, max: 9999 });
  const price = fc.integer({ min: 1e4, max: 1e10 }).map((microRupees) => microRupees / 1e6);
  const charge = fc.nat(100_000).map((paise) => paise / 100);
  const fields = fc.record({ buyPrice: price, brokerage: charge, taxOverride: charge });
  const property = fc.property(qty, qty, fields, (soldQty, openQty, overrides) => {
    const position = buildOpenTrade({ ...overrides, qty: soldQty + openQty });

    const { closedTrade, openTrade } = sellShares(position, soldQty);

    expect(getPaise(closedTrade) + getPaise(openTrade)).toBe(getPaise(position));
  });

  fc.assert(property, { seed: 1 });
});

it('adds the brokerage of the sale to the sold part only', () => {
  expect(sellShares(buildOpenTrade({ brokerage: 0.25 }), 4, { brokerage: 0.2 })).toMatchObject({
    closedTrade: { brokerage: 0.3 },
    openTrade: { brokerage: 0.15 },
  });
});
