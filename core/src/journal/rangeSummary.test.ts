import { buildOpenTrade, buildTradeWithNet } from '../../test/buildTrade';
import { buildDayIndex, EMPTY_DAY_INDEX } from './dayIndex';
import { listClosedTrades, summarizeRange } from './rangeSummary';

const RANGE = { startDate: '2027-01-11', endDate: '2027-01-14' };
const index = buildDayIndex([
  buildTradeWithNet(100, { id: 'win', sellDate: '2027-01-11' }),
  buildTradeWithNet(-40, { id: 'loss', sellDate: '2027-01-12' }),
  buildTradeWithNet(0, { id: 'zero', sellDate: '2027-01-14' }),
  buildTradeWithNet(900, { id: 'outside', sellDate: '2027-01-15' }),
  buildOpenTrade({ id: 'open' }),
]);

it('counts results of +100, −40 and 0 as three trades and one win', () => {
  expect(summarizeRange(index, RANGE)).toMatchObject({ tradeCount: 3, winRatePct: 100 / 3 });
});

it('finds the best and worst day inside the range', () => {
  expect(summarizeRange(index, RANGE)).toMatchObject({
    bestDay: { date: '2027-01-11', netPaise: 10_000 },
    worstDay: { date: '2027-01-12', netPaise: -4000 },
  });
});

it('accumulates net P&L by day', () => {
  const { cumulativeSeries } = summarizeRange(index, RANGE);

  expect(cumulativeSeries.map((point) => point.cumulativeNetPaise)).toEqual([10_000, 6000, 6000]);
});

it('has no win rate, best day or worst day without closed trades', () => {
  const summary = summarizeRange(EMPTY_DAY_INDEX, RANGE);

  expect(summary).toMatchObject({ netPaise: 0, winRatePct: null, bestDay: null, worstDay: null });
});

it('lists the closed trades of the range newest first', () => {
  expect(listClosedTrades(index, RANGE).map((trade) => trade.id)).toEqual(['zero', 'loss', 'win']);
});
