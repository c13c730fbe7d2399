import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

/** A calendar date as `YYYY-MM-DD`. Such strings sort in date order. */
export type IsoDate = string;

/** A span of dates that includes both ends. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

function toIsoDate(utcDate: Date): IsoDate {
  return utcDate.toISOString().slice(0, 10);
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(new UTCDateMini(date), dayCount));
}

/** Clamps to the last day of the target month: 31 January plus one month is 28 February. */
export function addMonthsToDate(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addMonths(new UTCDateMini(date), monthCount));
}

/** Returns the calendar days from `startDate` to `endDate`, negative if `endDate` is earlier. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** Returns the Monday-to-Sunday week that contains `date`. */
export function getWeekRange(date: IsoDate): DateRange {
  const utcDate = new UTCDateMini(date);
  return {
    startDate: toIsoDate(startOfISOWeek(utcDate)),
    endDate: toIsoDate(endOfISOWeek(utcDate)),
  };
}

export function getMonthRange(date: IsoDate): DateRange {
  const utcDate = new UTCDateMini(date);
  return { startDate: toIsoDate(startOfMonth(utcDate)), endDate: toIsoDate(endOfMonth(utcDate)) };
}

export function listDatesInRange({ startDate, endDate }: DateRange): IsoDate[] {
  const interval = { start: new UTCDateMini(startDate), end: new UTCDateMini(endDate) };
  return eachDayOfInterval(interval).map(toIsoDate);
}

export function isDateInRange(date: IsoDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

/** Orders dates ascending, with null (an unknown date) last. */
export function compareDates(first: IsoDate | null, second: IsoDate | null): number {
  if (first === second) return 0;
  if (first === null) return 1;
  if (second === null) return -1;
  return first < second ? -1 : 1;
}
