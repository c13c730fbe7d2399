import { DEFAULT_CHARGE_SETTINGS, getChargeRates } from '../src';

/** Builds a swing trade of 10 shares, bought at ₹100 on 11 Jan 2027 and sold at ₹110 on 13 Jan. */
export function buildTrade(overrides = {}) {
  return {
    id: 'trade-1',
    kind: 'STOCK',
    tradeType: 'SWING',
    side: 'LONG',
    symbol: 'TATAPOWER',
    ipoId: null,
    qty: 10,
    buyPrice: 100,
    buyDate: '2027-01-11',
    sellPrice: 110,
    sellDate: '2027-01-13',
    brokerage: 0,
    taxOverride: null,
    note: '',
    chargeSettings: getChargeRates(DEFAULT_CHARGE_SETTINGS),
    fills: [],
    createdAt: '2027-01-11T04:00:00.000Z',
    updatedAt: '2027-01-11T04:00:00.000Z',
    ...overrides,
  };
}

export function buildOpenTrade(overrides = {}) {
  return buildTrade({ sellPrice: null, sellDate: null, chargeSettings: null, ...overrides });
}

/** Builds a closed trade without charges whose net P&L is `netRupees`. */
export function buildTradeWithNet(netRupees, overrides = {}) {
  const buyPrice = 100_000;
  return buildTrade({
    qty: 1,
    buyPrice,
    sellPrice: buyPrice + netRupees,
    taxOverride: 0,
    ...overrides,
  });
}

/** Builds a context at 15 Jan 2027 whose IDs are "new-1", "new-2" and so on. */
export function buildTradeContext(overrides = {}) {
  let idCount = 0;
  return {
    chargeSettings: DEFAULT_CHARGE_SETTINGS,
    nowMs: Date.parse('2027-01-15T06:00:00.000Z'),
    createId: () => `new-${(idCount += 1)}`,
    ...overrides,
  };
}
