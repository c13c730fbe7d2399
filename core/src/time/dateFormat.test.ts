import { parseIndiaTime } from '../../test/parseIndiaTime';
import { formatClockTime, formatDateRange, formatInstant, formatWeekdayDate } from './dateFormat';

const TODAY = '2027-01-13';

it.each([
  ['2027-01-13', 'Wed, 13 Jan'],
  ['2026-12-31', 'Thu, 31 Dec 2026'],
])('formatWeekdayDate formats %s as %s', (date, expected) => {
  expect(formatWeekdayDate(date, TODAY)).toBe(expected);
});

describe('formatDateRange', () => {
  it.each([
    ['2027-01-11', '2027-01-11', '11 Jan'],
    ['2027-01-11', '2027-01-13', '11–13 Jan'],
    ['2027-01-29', '2027-02-02', '29 Jan – 2 Feb'],
    ['2026-12-04', '2026-12-08', '4–8 Dec 2026'],
    ['2026-12-30', '2027-01-01', '30 Dec 2026 – 1 Jan 2027'],
  ])('formats %s to %s as %s', (startDate, endDate, expected) => {
    expect(formatDateRange({ startDate, endDate }, TODAY)).toBe(expected);
  });

  it('includes the year when today is not given', () => {
    expect(formatDateRange({ startDate: '2027-01-11', endDate: '2027-01-17' })).toBe(
      '11–17 Jan 2027',
    );
  });
});

it.each([
  ['00:00', '12 AM'],
  ['11:05', '11:05 AM'],
  ['12:00', '12 PM'],
  ['17:00', '5 PM'],
])('formatClockTime formats %s as %s', (time, expected) => {
  expect(formatClockTime(time)).toBe(expected);
});

it.each([
  ['2027-01-13 11:05', '11:05 AM'],
  ['2027-01-12 23:59', '12 Jan, 11:59 PM'],
])('formatInstant formats %s as %s', (indiaTime, expected) => {
  expect(formatInstant(parseIndiaTime(indiaTime), TODAY)).toBe(expected);
});
