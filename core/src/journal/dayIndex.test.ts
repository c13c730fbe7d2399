import fc from 'fast-check';

import { buildOpenTrade, buildTrade, buildTradeWithNet } from '../../test/buildTrade';
import { applyTradeChanges, buildDayIndex, EMPTY_DAY_INDEX, findJournalDay } from './dayIndex';

it('totals the trades of one sell date', () => {
  const index = buildDayIndex([
    buildTradeWithNet(100, { id: 'win', brokerage: 20 }),
    buildTradeWithNet(-40, { id: 'loss' }),
  ]);

  expect(findJournalDay(index, '2027-01-13')).toMatchObject({
    grossPaise: 6000,
    chargesPaise: 2000,
    netPaise: 4000,
    winCount: 1,
  });
});

it('counts no win when charges exceed a gross profit', () => {
  const index = buildDayIndex([buildTrade({ buyPrice: 100, sellPrice: 101, brokerage: 20 })]);

  expect(findJournalDay(index, '2027-01-13').winCount).toBe(0);
});

it('lists open positions by latest purchase', () => {
  const index = buildDayIndex([
    buildOpenTrade({ id: 'older', buyDate: '2027-01-04' }),
    buildOpenTrade({ id: 'newer', buyDate: '2027-01-12' }),
  ]);

  expect(index.openPositions.map((trade) => trade.id)).toEqual(['newer', 'older']);
});

it('keeps the identity of an unchanged day', () => {
  const index = buildDayIndex([buildTrade()]);
  const savedTrades = [buildTrade({ id: 'later', sellDate: '2027-01-14' })];

  const nextIndex = applyTradeChanges(
    index,
    { savedTrades, deletedTradeIds: [] },
    new Map([['trade-1', buildTrade()]]),
  );

  expect(nextIndex.days[0]).toBe(index.days[0]);
});

it('equals a rebuilt index after any sequence of saves and deletes', () => {
  const action = fc.record({
    id: fc.constantFrom('a', 'b', 'c', 'd'),
    trade: fc.constantFrom(
      null,
      buildOpenTrade(),
      buildTrade(),
      buildTrade({ sellDate: '2027-01-14', sellPrice: 90 }),
    ),
  });
  const property = fc.property(fc.array(action), (actions) => {
    const tradesById = new Map();
    let index = EMPTY_DAY_INDEX;

    for (const { id, trade } of actions) {
      if (trade === null) {
        index = applyTradeChanges(index, { savedTrades: [], deletedTradeIds: [id] }, tradesById);
        tradesById.delete(id);
      } else {
        const savedTrade = { ...trade, id };
        index = applyTradeChanges(
          index,
          { savedTrades: [savedTrade], deletedTradeIds: [] },
          tradesById,
        );
        tradesById.set(id, savedTrade);
      }
    }

    expect(index).toEqual(buildDayIndex([...tradesById.values()]));
  });

  fc.assert(property, { seed: 1 });
});

it('returns the same index when no trade changes', () => {
  const index = buildDayIndex([buildTrade()]);

  expect(applyTradeChanges(index, { savedTrades: [], deletedTradeIds: [] }, new Map())).toBe(index);
});
