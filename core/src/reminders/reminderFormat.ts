import type { IpoEventType } from '../ipo';
import {
  formatClockTime,
  formatWeekdayDate,
  getIndiaDate,
  getIndiaTime,
  type IsoDate,
} from '../time';
import type { ReminderTiming } from './reminderTiming';

export const REMINDER_LABELS: Record<IpoEventType, string> = {
  open: 'Opening',
  close: 'Closing',
  allotment: 'Allotment',
  listing: 'Listing eve',
};

const UNSCHEDULED_LABELS = {
  awaitingDate: 'Date TBA · set once announced',
  passed: 'Already passed',
  withdrawn: 'Issue withdrawn',
};

/** Returns "Thu, 14 Jan · 9 AM", with "around" unless `isDeliveryExact`, or why there is no time. */
export function formatReminderTiming(
  timing: ReminderTiming,
  today: IsoDate,
  isDeliveryExact: boolean,
): string {
  if (timing.status !== 'upcoming') return UNSCHEDULED_LABELS[timing.status];
  const { date, time } = getIndiaTime(timing.fireAtMs);
  const dateText = date === today ? 'Today' : formatWeekdayDate(date, today);
  return `${dateText} · ${isDeliveryExact ? '' : 'around '}${formatClockTime(time)}`;
}

/** Summarises the result of `listActiveReminders`: "Next reminder Thu, 14 Jan". */
export function formatNextReminder(timings: readonly ReminderTiming[], today: IsoDate): string {
  if (timings.length === 0) return 'No upcoming reminders';
  const nextTiming = timings.find((timing) => timing.status === 'upcoming');
  if (nextTiming === undefined) return 'Reminder date TBA';
  const date = getIndiaDate(nextTiming.fireAtMs);
  return `Next reminder ${date === today ? 'today' : formatWeekdayDate(date, today)}`;
}
