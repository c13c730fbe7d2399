import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';

import type { DateRange, IsoDate } from './calendarDate';
import { getIndiaTime, type ClockTime } from './indiaTime';

const DATE_PATTERNS = {
  day: 'd',
  weekday: 'EEE',
  month: 'MMMM',
  shortMonth: 'MMM',
  year: 'yyyy',
  monthYear: 'MMMM yyyy',
  shortMonthYear: 'MMM yyyy',
  dayMonth: 'd MMM',
  dayMonthYear: 'd MMM yyyy',
  weekdayDayMonth: 'EEE, d MMM',
  weekdayDayMonthYear: 'EEE, d MMM yyyy',
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(date: IsoDate, style: DateStyle): string {
  return format(new UTCDateMini(date), DATE_PATTERNS[style]);
}

function isSameYear(first: IsoDate, second: IsoDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

function isSameMonth(first: IsoDate, second: IsoDate): boolean {
  return first.slice(0, 7) === second.slice(0, 7);
}

/** Returns "13 Jan", with the year only if it differs from that of `today`. */
export function formatShortDate(date: IsoDate, today: IsoDate): string {
  return formatDate(date, isSameYear(date, today) ? 'dayMonth' : 'dayMonthYear');
}

/** Returns "Wed, 13 Jan", with the year only if it differs from that of `today`. */
export function formatWeekdayDate(date: IsoDate, today: IsoDate): string {
  return formatDate(date, isSameYear(date, today) ? 'weekdayDayMonth' : 'weekdayDayMonthYear');
}

/** Returns "11–13 Jan 2027". Given `today`, a range within the current year omits the year. */
export function formatDateRange({ startDate, endDate }: DateRange, today?: IsoDate): string {
  const isCurrentYear =
    today !== undefined && isSameYear(startDate, today) && isSameYear(endDate, today);
  const endText = formatDate(endDate, isCurrentYear ? 'dayMonth' : 'dayMonthYear');
  if (startDate === endDate) return endText;
  if (isSameMonth(startDate, endDate)) return `${formatDate(startDate, 'day')}–${endText}`;
  return `${formatShortDate(startDate, endDate)} – ${endText}`;
}

/** Returns "10 AM" on the hour and "11:05 AM" otherwise. */
export function formatClockTime(time: ClockTime): string {
  return format(new UTCDateMini(`1970-01-01T${time}:00Z`), time.endsWith(':00') ? 'h a' : 'h:mm a');
}

/** Returns the India time of `instantMs`, preceded by its date unless that is `today`. */
export function formatInstant(instantMs: number, today: IsoDate): string {
  const { date, time } = getIndiaTime(instantMs);
  const timeText = formatClockTime(time);
  return date === today ? timeText : `${formatShortDate(date, today)}, ${timeText}`;
}
