import fc from 'fast-check';

import {
  addDaysToDate,
  addMonthsToDate,
  compareDates,
  countDaysBetween,
  getMonthRange,
  getWeekRange,
  listDatesInRange,
} from './calendarDate';

describe('addDaysToDate', () => {
  it.each([
    ['2026-12-31', 1, '2027-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2027-03-13', 2, '2027-03-15'],
    ['2027-04-03', 2, '2027-04-05'],
  ])('moves %s by %i days to %s', (date, dayCount, expected) => {
    expect(addDaysToDate(date, dayCount)).toBe(expected);
  });

  it('is the inverse of countDaysBetween', () => {
    const property = fc.property(fc.integer({ min: -5000, max: 5000 }), (dayCount) => {
      expect(countDaysBetween('2027-01-08', addDaysToDate('2027-01-08', dayCount))).toBe(dayCount);
    });

    fc.assert(property, { seed: 1 });
  });
});

it('addMonthsToDate clamps to the end of a shorter month', () => {
  expect(addMonthsToDate('2027-01-31', 1)).toBe('2027-02-28');
});

it.each(['2027-01-11', '2027-01-13', '2027-01-17'])(
  'getWeekRange returns Monday to Sunday for %s',
  (date) => {
    expect(getWeekRange(date)).toEqual({ startDate: '2027-01-11', endDate: '2027-01-17' });
  },
);

it('getMonthRange includes a leap day', () => {
  expect(getMonthRange('2028-02-01')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

it('listDatesInRange includes both ends', () => {
  const dates = listDatesInRange({ startDate: '2027-03-13', endDate: '2027-03-15' });

  expect(dates).toEqual(['2027-03-13', '2027-03-14', '2027-03-15']);
});

it('compareDates sorts null last', () => {
  expect([null, '2027-01-02', '2027-01-01'].sort(compareDates)).toEqual([
    '2027-01-01',
    '2027-01-02',
    null,
  ]);
});
