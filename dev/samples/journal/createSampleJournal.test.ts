import { tradeSchema } from '@lotbook/core';
import { parseIndiaTime } from '@lotbook/core/test/parseIndiaTime';

import { createSampleJournal } from './createSampleJournal';

const { trades } = createSampleJournal(parseIndiaTime('2027-01-17 09:00'));

it('creates only trades that pass the schema', () => {
  expect(tradeSchema.array().parse(trades)).toEqual(trades);
});

it.each([
  ['kind', ['IPO', 'STOCK']],
  ['tradeType', ['INTRADAY', 'SWING', 'POSITIONAL']],
  ['side', ['LONG', 'SHORT']],
])('includes every %s', (field, expected) => {
  expect(new Set(trades.map((trade) => trade[field]))).toEqual(new Set(expected));
});

it('dates the latest sale on Friday when today is Sunday', () => {
  const sellDates = trades.flatMap((trade) => trade.sellDate ?? []);

  expect(sellDates.sort().at(-1)).toBe('2027-01-15');
});

it('returns the same trades at any time of the day', () => {
  expect(createSampleJournal(parseIndiaTime('2027-01-17 23:59')).trades).toEqual(trades);
});
