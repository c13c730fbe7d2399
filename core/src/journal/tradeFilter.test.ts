import { buildTrade } from '../../test/buildTrade';
import { EMPTY_TRADE_FILTER, filterTrades, searchDayNotes } from './tradeFilter';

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

it('returns the day notes that contain the query, newest first', () => {
  const dayNotes = [
    { date: '2027-01-04', text: 'Stop loss hit' },
    { date: '2027-01-05', text: 'No setup' },
    { date: '2027-01-06', text: 'Moved the stop' },
  ];

  const matches = searchDayNotes(dayNotes, ' STOP ');

  expect(matches.map(({ date }) => date)).toEqual(['2027-01-06', '2027-01-04']);
});
