import { buildTrade } from '../../test/buildTrade';
import { EMPTY_TRADE_FILTER, filterTrades } from './tradeFilter';

const TRADES = [
  buildTrade({ symbol: 'TATAPOWER' }),
  buildTrade({ symbol: 'SBIN', tradeType: 'POSITIONAL' }),
  buildTrade({ symbol: 'Kaveri Power', kind: 'IPO' }),
];

it.each([
  [{}, ['TATAPOWER', 'SBIN', 'Kaveri Power']],
  [{ query: ' power ' }, ['TATAPOWER', 'Kaveri Power']],
  [{ tradeType: 'POSITIONAL' }, ['SBIN']],
  [{ query: 'power', kind: 'IPO' }, ['Kaveri Power']],
])('filters by %j', (overrides, expected) => {
  const trades = filterTrades(TRADES, { ...EMPTY_TRADE_FILTER, ...overrides });

  expect(trades.map((trade) => trade.symbol)).toEqual(expected);
});
