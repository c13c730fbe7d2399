import { z } from 'zod';

import type { IsoDate } from './calendarDate';
import type { ClockTime } from './indiaTime';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const HOURS_PER_HALF_DAY = 12;

export const MONTHS_PER_YEAR = 12;

const isoDateSchema = z.iso.date();

function formatTwoDigits(value: string | number): string {
  return String(value).padStart(2, '0');
}

/** Returns null for an invalid date. `month` is a number or a name, and `year` may omit "20". */
export function buildIsoDate(year = '', month = '', day = ''): IsoDate | null {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const monthIndex = MONTH_NAMES.findIndex((name) => name.startsWith(month.toLowerCase()));
  const monthNumber = monthIndex === -1 ? month : monthIndex + 1;
  const date = `${fullYear}-${formatTwoDigits(monthNumber)}-${formatTwoDigits(day)}`;
  return isoDateSchema.safeParse(date).data ?? null;
}

/** Returns null for an invalid `hour`. `meridiem` starts with A or P, or is absent in 24-hour time. */
export function buildClockTime(hour: number, minute: string, meridiem?: string): ClockTime | null {
  if (meridiem === undefined) {
    return hour < 2 * HOURS_PER_HALF_DAY ? `${formatTwoDigits(hour)}:${minute}` : null;
  }
  if (hour > HOURS_PER_HALF_DAY) return null;
  const startHour = /^p/i.test(meridiem) ? HOURS_PER_HALF_DAY : 0;
  return buildClockTime(startHour + (hour % HOURS_PER_HALF_DAY), minute);
}
