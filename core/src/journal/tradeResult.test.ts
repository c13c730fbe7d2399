import fc from 'fast-check';

import { buildOpenTrade, buildTrade } from '../../test/buildTrade';
import { calculateTradeResult } from './tradeResult';

it('returns null for an open position', () => {
  expect(calculateTradeResult(buildOpenTrade())).toBeNull();
});

it('replaces every charge except brokerage with taxOverride', () => {
  const result = calculateTradeResult(buildTrade({ brokerage: 20, taxOverride: 5 }));

  expect(result).toEqual({
    grossPaise: 10_000,
    chargesPaise: 2500,
    netPaise: 7500,
    breakdownPaise: { brokerage: 2000, taxOverride: 500 },
  });
});

it('treats a taxOverride of 0 as no tax', () => {
  expect(calculateTradeResult(buildTrade({ brokerage: 20, taxOverride: 0 })).netPaise).toBe(8000);
});

it('gives a short sold at 510 and bought back at 500 a profit', () => {
  const short = { tradeType: 'INTRADAY', side: 'SHORT', qty: 20, buyPrice: 500, sellPrice: 510 };

  const result = calculateTradeResult(buildTrade({ ...short, brokerage: 6, taxOverride: 4 }));

  expect(result.netPaise).toBe(19_000);
});

it.each([
  [
    'a delivery trade',
    { qty: 400, buyPrice: 1000, sellPrice: 1100 },
    { brokerage: 0, stt: 84_000, exchange: 2495, sebi: 84, stamp: 6000, gst: 464 },
  ],
  [
    'an intraday trade',
    { tradeType: 'INTRADAY', qty: 400, buyPrice: 1000, sellPrice: 1100, brokerage: 40 },
    { brokerage: 4000, stt: 11_000, exchange: 2495, sebi: 84, stamp: 1200, gst: 1184 },
  ],
  [
    'a trade with half a paisa of stamp duty',
    { qty: 67, buyPrice: 100, sellPrice: 100 },
    { brokerage: 0, stt: 1340, exchange: 40, sebi: 1, stamp: 101, gst: 7 },
  ],
  [
    'an IPO allotment, on the sale only',
    { kind: 'IPO', qty: 214, buyPrice: 70, sellPrice: 155.21 },
    { brokerage: 0, stt: 3321, exchange: 99, sebi: 3, stamp: 0, gst: 18 },
  ],
  [
    'an intraday IPO allotment, at delivery rates',
    { kind: 'IPO', tradeType: 'INTRADAY', qty: 2400, buyPrice: 95, sellPrice: 120 },
    { brokerage: 0, stt: 28_800, exchange: 855, sebi: 29, stamp: 0, gst: 159 },
  ],
  [
    'the largest permitted trade',
    { qty: 10_000_000, buyPrice: 99.95, sellPrice: 100 },
    {
      brokerage: 0,
      stt: 199_950_000,
      exchange: 5_938_515,
      sebi: 199_950,
      stamp: 14_992_500,
      gst: 1_104_924,
    },
  ],
])('itemises the charges of %s', (_description, overrides, expected) => {
  expect(calculateTradeResult(buildTrade(overrides)).breakdownPaise).toEqual(expected);
});

it('rounds delivery STT as exact integer arithmetic does', () => {
  const pricePaise = fc.integer({ min: 1, max: 1_000_000 });
  const qty = fc.integer({ min: 1, max: 100_000 });
  const property = fc.property(pricePaise, pricePaise, qty, (buyPaise, sellPaise, qty) => {
    const trade = buildTrade({ qty, buyPrice: buyPaise / 100, sellPrice: sellPaise / 100 });
    const expected = (BigInt(buyPaise + sellPaise) * BigInt(qty) + 500n) / 1000n;

    expect(calculateTradeResult(trade).breakdownPaise.stt).toBe(Number(expected));
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});
