import { buildOpenTrade, buildTrade } from '../../test/buildTrade';
import { tradeSchema } from './tradeSchema';

it.each([
  ['a closed trade', buildTrade()],
  ['an open position', buildOpenTrade()],
  ['a sale on a Sunday', buildTrade({ sellDate: '2027-01-17' })],
  ['a short', buildTrade({ tradeType: 'INTRADAY', side: 'SHORT', sellDate: '2027-01-11' })],
  ['a leg of exactly ₹100 crore', buildTrade({ qty: 10_000_000, buyPrice: 99, sellPrice: 100 })],
])('accepts %s', (_description, trade) => {
  expect(tradeSchema.parse(trade)).toEqual(trade);
});

it.each([
  ['Enter a symbol or name', { symbol: ' ' }],
  ['Use at most 60 characters', { symbol: 'A'.repeat(61) }],
  ['Quantity can be at most 1 crore', { qty: 10_000_001, buyPrice: 1, sellPrice: 1 }],
  ['Price must be more than 0', { buyPrice: 0 }],
  ['Price can be at most ₹10 lakh', { sellPrice: 1_000_000.01 }],
  ['Use at most 9 decimals', { buyPrice: 1.0000000001 }],
  ['Sell value can be at most ₹100 crore', { qty: 10_000_000 }],
  ['Sell date can’t be before the buy date', { sellDate: '2027-01-10' }],
  ['Choose the buy date', { buyDate: '2026-02-30' }],
  ['Only an intraday stock trade can be short', { side: 'SHORT' }],
  ['A note can have at most 2,000 characters', { note: 'a'.repeat(2001) }],
  ['chargeSettings must not be null when sellDate is set', { chargeSettings: null }],
])('reports "%s"', (expected, overrides) => {
  const { error } = tradeSchema.safeParse(buildTrade(overrides));

  expect(error.issues.map((issue) => issue.message)).toEqual([expected]);
});

it.each([[null], ['trade'], [[]], [{}]])('rejects %j without throwing', (record) => {
  expect(tradeSchema.safeParse(record).success).toBe(false);
});
