import { isScheduleMonthFirst, parseClockTime, parseDate } from './dateCells';

it.each([
  ['21-OCT-2026', '2026-10-21'],
  ['21-Oct-26', '2026-10-21'],
  ['Tue, Dec 30, 2025', '2025-12-30'],
  ['1st September 2026', '2026-09-01'],
  ['05/01/2027', '2027-01-05'],
  ['5.1.2027', '2027-01-05'],
  ['2027/01/05', '2027-01-05'],
  ['2027-01-05 00:00:00', '2027-01-05'],
  ['2027-01-04T18:30:00Z', '2027-01-05'],
])('reads %s as %s', (text, date) => {
  expect(parseDate(text)).toBe(date);
});

it.each([
  ['21-Oct', 'has no year'],
  ['Tue, Dec 30', 'has no year'],
  ['21/10', 'has no year'],
  ['10/21/2026', 'is month-first'],
  ['46316', 'is a spreadsheet serial number'],
  ['30-Feb-2027', 'is not a date'],
  ['21-23 Oct 2026', 'is not a date'],
  ['Oct 2026', 'is not a date'],
])('rejects %s because it %s', (text, cause) => {
  expect(() => parseDate(text)).toThrow(cause);
});

it.each([
  [['01/05/2027', '01/07/2027'], true],
  [['2027-05-01T00:00:00', '2027-07-01T00:00:00'], true],
  [['05/01/2027', '07/01/2027'], false],
  [['05/01/2027', '05/01/2027'], false],
  [['01-May-2027', '01-Jun-2027'], false],
])('isScheduleMonthFirst(%j) is %s', (dateTexts, expected) => {
  expect(isScheduleMonthFirst(dateTexts)).toBe(expected);
});

it.each([
  ['9:30', '09:30'],
  ['5.00 p.m.', '17:00'],
  ['12 PM', '12:00'],
  ['1899-12-30T16:00:00', '16:00'],
])('reads the time %s as %s', (text, time) => {
  expect(parseClockTime(text)).toBe(time);
});

it.each(['25:00', '17 AM', '5', 'noon'])('rejects the time %s', (text) => {
  expect(() => parseClockTime(text)).toThrow('is not a time');
});
