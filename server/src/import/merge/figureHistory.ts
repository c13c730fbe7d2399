import { getIndiaDate, getIpoStatus, toIsoTimestamp, type Ipo, type IsoDate } from '@lotbook/core';

import { getLatestWeekday, getUpdateStartMs } from '../../updateSchedule';

/** Adds `gmp` to `gmpHistory` at `asOfMs`. A backdated figure does not become the current one. */
export function recordGmp(ipo: Ipo, gmp: number, asOfMs: number): Ipo {
  const points = ipo.gmpHistory.toSorted((a, b) => Date.parse(a.at) - Date.parse(b.at));
  const earlierPoints = points.filter(({ at }) => Date.parse(at) < asOfMs);
  const laterPoints = points.filter(({ at }) => Date.parse(at) > asOfMs);
  const currentGmp = laterPoints.at(-1)?.gmp ?? gmp;

  // A steady figure gets one point per update, so that importing a sheet twice changes nothing.
  const previousPoint = points.findLast(({ at }) => Date.parse(at) <= asOfMs);
  if (previousPoint?.gmp === gmp) {
    const isSameUpdate = Date.parse(previousPoint.at) >= getUpdateStartMs(asOfMs);
    if (isSameUpdate || getIpoStatus(ipo, asOfMs) === 'LISTED') return { ...ipo, gmp: currentGmp };
  }
  const gmpHistory = [...earlierPoints, { at: toIsoTimestamp(asOfMs), gmp }, ...laterPoints];
  return { ...ipo, gmp: currentGmp, gmpHistory };
}

/** Returns the latest day on which the issue took bids, or null if it has not opened. */
function getBiddingDate({ openDate, closeDate }: Ipo, asOfMs: number): IsoDate | null {
  const date = getIndiaDate(asOfMs);
  if (closeDate !== null && date >= closeDate) return closeDate;
  if (openDate === null || date < openDate) return null;
  const weekday = getLatestWeekday(date);
  return weekday < openDate ? openDate : weekday;
}

/** True if `subscriptionDays` already has a later bidding day than that of `asOfMs`. */
export function hasLaterSubscription(ipo: Ipo, asOfMs: number): boolean {
  const date = getIndiaDate(asOfMs);
  return ipo.subscriptionDays.some((day) => day.date > date && day.total !== null);
}

/** Sets the `subscriptionDays` entry of the bidding day to which `asOfMs` belongs. */
export function recordSubscriptionTotal(ipo: Ipo, total: number, asOfMs: number): Ipo {
  const date = getBiddingDate(ipo, asOfMs);
  if (date === null) return ipo;
  const earlierDays = ipo.subscriptionDays.filter((day) => day.date < date);
  const laterDays = ipo.subscriptionDays.filter((day) => day.date > date);
  return { ...ipo, subscriptionDays: [...earlierDays, { date, total }, ...laterDays] };
}
