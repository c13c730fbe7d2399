import { buildIpo } from '../../test/buildIpo';
import { ALL_REMINDERS, buildWatchItem } from '../../test/buildWatchItem';
import { parseIndiaTime } from '../../test/parseIndiaTime';
import { formatNextReminder, formatReminderTiming } from './reminderFormat';
import { getReminderTiming, listActiveReminders } from './reminderTiming';

const TODAY = '2027-01-13';
const NOW_MS = parseIndiaTime('2027-01-13 08:00');

it.each([
  ['open', {}, 'Already passed'],
  ['close', {}, 'Today · 9 AM'],
  ['allotment', {}, 'Thu, 14 Jan · 9 AM'],
  ['listing', {}, 'Sun, 17 Jan · 7 PM'],
  ['listing', { listingDate: null }, 'Date TBA · set once announced'],
  ['open', { openDate: null }, 'Already passed'],
  ['open', { issueState: 'POSTPONED' }, 'Date TBA · set once announced'],
  ['listing', { issueState: 'WITHDRAWN' }, 'Issue withdrawn'],
])('describes the %s reminder of an issue with %j as "%s"', (eventType, overrides, expected) => {
  const timing = getReminderTiming(buildIpo(overrides), eventType, NOW_MS);

  expect(formatReminderTiming(timing, TODAY, true)).toBe(expected);
});

it.each([
  [{}, 'No upcoming reminders'],
  [{ remindOpen: true }, 'No upcoming reminders'],
  [ALL_REMINDERS, 'Next reminder today'],
  [{ remindAllot: true }, 'Reminder date TBA'],
  [{ remindAllot: true, remindListEve: true }, 'Next reminder Sun, 17 Jan'],
])('summarises %j as "%s" while the allotment has no date', (reminderFlags, expected) => {
  const ipo = buildIpo({ allotmentDate: null });

  const timings = listActiveReminders(buildWatchItem(reminderFlags), ipo, NOW_MS);

  expect(formatNextReminder(timings, TODAY)).toBe(expected);
});
