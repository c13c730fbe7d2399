import { buildOpenTrade, buildTrade } from '../../test/buildTrade';
import { estimateBrokerage } from './brokerage';
import { DEFAULT_CHARGE_SETTINGS } from './chargeSettings';

const SETTINGS = {
  ...DEFAULT_CHARGE_SETTINGS,
  deliveryBrokeragePct: 0.1,
  intradayBrokeragePct: 0.03,
  intradayBrokerageCap: 20,
  dpCharge: 13,
};

it('returns 0 under the default settings', () => {
  expect(estimateBrokerage(buildTrade(), DEFAULT_CHARGE_SETTINGS)).toBe(0);
});

it.each([
  ['both orders and the DP charge of a delivery trade', buildTrade(), 15.1],
  ['only the buy order of an open position', buildOpenTrade(), 1],
  ['only the sale of an IPO allotment', buildTrade({ kind: 'IPO' }), 14.1],
  ['no DP charge on an intraday trade', buildTrade({ tradeType: 'INTRADAY' }), 0.63],
  ['at most the cap per order', buildTrade({ tradeType: 'INTRADAY', qty: 10_000 }), 40],
  ['the full percentage when the cap is 0', buildTrade({ qty: 10_000 }), 2113],
])('charges %s', (_description, trade, expected) => {
  expect(estimateBrokerage(trade, SETTINGS)).toBe(expected);
});
