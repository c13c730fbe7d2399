import { parseIndiaTime } from '@lotbook/core/test/parseIndiaTime';

import { getLatestDueUpdate } from './updateSchedule';

it.each([
  ['Tuesday', '2027-01-12 11:59', '2027-01-11 16:00', '2027-01-11 20:00'],
  ['Tuesday', '2027-01-12 12:00', '2027-01-12 00:00', '2027-01-12 12:00'],
  ['Tuesday', '2027-01-12 19:59', '2027-01-12 00:00', '2027-01-12 12:00'],
  ['Tuesday', '2027-01-12 20:00', '2027-01-12 16:00', '2027-01-12 20:00'],
  ['Saturday', '2027-01-16 13:00', '2027-01-15 16:00', '2027-01-15 20:00'],
  ['Monday', '2027-01-18 11:00', '2027-01-15 16:00', '2027-01-15 20:00'],
])('on %s %s the latest update ran from %s and was due by %s', (_weekday, now, start, due) => {
  expect(getLatestDueUpdate(parseIndiaTime(now))).toEqual({
    startMs: parseIndiaTime(start),
    dueMs: parseIndiaTime(due),
  });
});
