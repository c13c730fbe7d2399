import { listMonthWeeks } from './monthWeeks';

it('pads the first week up to the weekday of the 1st', () => {
  const [firstWeek] = listMonthWeeks('2027-01-13');

  expect(firstWeek).toEqual([null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']);
});

it('pads the last week after a leap day', () => {
  const lastWeek = listMonthWeeks('2028-02-01').at(-1);

  expect(lastWeek).toEqual(['2028-02-28', '2028-02-29', null, null, null, null, null]);
});

it.each([
  ['2027-02-10', 4],
  ['2027-01-31', 5],
  ['2026-11-01', 6],
])('splits the month of %s into %i weeks', (date, expectedWeekCount) => {
  expect(listMonthWeeks(date)).toHaveLength(expectedWeekCount);
});
