import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import { MS_PER_MINUTE, type IsoDate } from './calendarDate';

/** A time of day as 24-hour `HH:mm`. Such strings sort in time order. */
export type ClockTime = string;

export interface IndiaTime {
  date: IsoDate;
  time: ClockTime;
}

export const INDIA_OFFSET = '+05:30';
const INDIA_OFFSET_MS = (5 * 60 + 30) * MS_PER_MINUTE;

export function getIndiaTime(instantMs: number): IndiaTime {
  // `formatInTimeZone` is an hour wrong inside the device's own daylight-saving gap.
  const isoText = new Date(instantMs + INDIA_OFFSET_MS).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

export function getIndiaDate(instantMs: number): IsoDate {
  return getIndiaTime(instantMs).date;
}

/** Returns the instant at which clocks in India show `time` on `date`. */
export function getIndiaInstantMs(date: IsoDate, time: ClockTime): number {
  return fromZonedTime(`${date}T${time}:00`, INDIA_OFFSET).getTime();
}

/** Returns `instantMs` as an ISO 8601 UTC timestamp, the form of every stored instant. */
export function toIsoTimestamp(instantMs: number): string {
  return new Date(instantMs).toISOString();
}
