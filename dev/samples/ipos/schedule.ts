import {
  addDaysToDate,
  getIndiaDate,
  getIndiaInstantMs,
  listDatesInRange,
  type DateRange,
  type IsoDate,
} from '@lotbook/core';

const FEED_UPDATE_TIMES = ['11:05', '17:30'];
const SUNDAY = 0;
const SATURDAY = 6;

export interface Schedule {
  openDate: IsoDate;
  closeDate: IsoDate;
  mandateDeadline: IsoDate;
  allotmentDate: IsoDate;
  refundDate: IsoDate;
  creditDate: IsoDate;
  listingDate: IsoDate;
}

function isWeekday(date: IsoDate): boolean {
  const dayOfWeek = new Date(date).getUTCDay();
  return dayOfWeek !== SATURDAY && dayOfWeek !== SUNDAY;
}

export function addWeekdays(date: IsoDate, weekdayCount: number): IsoDate {
  let result = date;
  let remainingCount = Math.abs(weekdayCount);
  while (remainingCount > 0) {
    result = addDaysToDate(result, Math.sign(weekdayCount));
    if (isWeekday(result)) remainingCount -= 1;
  }
  return result;
}

/** Returns three bidding days and a T+3 listing. On a weekend, `openOffset` counts from Friday. */
export function buildSchedule(openOffset: number, nowMs: number): Schedule {
  const today = getIndiaDate(nowMs);
  const latestWeekday = isWeekday(today) ? today : addWeekdays(today, -1);
  const openDate = addWeekdays(latestWeekday, openOffset);
  const closeDate = addWeekdays(openDate, 2);
  return {
    openDate,
    closeDate,
    mandateDeadline: closeDate,
    allotmentDate: addWeekdays(closeDate, 1),
    refundDate: addWeekdays(closeDate, 2),
    creditDate: addWeekdays(closeDate, 2),
    listingDate: addWeekdays(closeDate, 3),
  };
}

/** Returns the instants of the feed's two updates on each weekday of `range`, up to `nowMs`. */
export function listUpdateInstants(range: DateRange, nowMs: number): number[] {
  return listDatesInRange(range)
    .filter(isWeekday)
    .flatMap((date) => FEED_UPDATE_TIMES.map((time) => getIndiaInstantMs(date, time)))
    .filter((instantMs) => instantMs <= nowMs);
}

export function getLatestUpdateMs(nowMs: number): number {
  const today = getIndiaDate(nowMs);
  const range = { startDate: addWeekdays(today, -1), endDate: today };
  return Math.max(...listUpdateInstants(range, nowMs));
}
