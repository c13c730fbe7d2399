import {
  countDaysBetween,
  getIndiaDate,
  getIndiaTime,
  getIpoStatus,
  getOfficialUrl,
  type Ipo,
  type IsoDate,
} from '@lotbook/core';

import { getLatestDueUpdate, type ScheduledUpdate } from '../updateSchedule';

interface FeedCheck {
  isStale: boolean;
  report: string;
}

const RECENT_DAY_COUNT = 30;

function hasMissedUpdate(ipo: Ipo, update: ScheduledUpdate, nowMs: number): boolean {
  const wasDue = getIpoStatus(ipo, update.dueMs) === 'ONGOING';
  const isUpdated = ipo.updatedAt !== null && Date.parse(ipo.updatedAt) >= update.startMs;
  return getIpoStatus(ipo, nowMs) === 'ONGOING' && wasDue && !isUpdated;
}

/** Older issues are not checked, so that their missing fields do not dominate the report. */
function isRecent(ipo: Ipo, today: IsoDate): boolean {
  const lastDate = ipo.listingDate ?? ipo.closeDate ?? today;
  return ipo.issueState === 'ACTIVE' && countDaysBetween(lastDate, today) <= RECENT_DAY_COUNT;
}

function listMissingData(ipo: Ipo, nowMs: number): string[] {
  const status = getIpoStatus(ipo, nowMs);
  const hasOpened = status !== 'UPCOMING';
  if (!hasOpened && ipo.openDate === null) return [];

  const names: string[] = [];
  if (ipo.priceLow === null || ipo.priceHigh === null) names.push('price band');
  if (ipo.lotSize === null) names.push('lot size');
  if (ipo.closeDate === null) names.push('close date');
  if (hasOpened && getOfficialUrl(ipo, 'registrar') === null) names.push('registrar link');
  if (status === 'LISTED' && ipo.listingPrice === null) names.push('listing price');
  return names;
}

/** Lists what needs the operator's attention. Only a missed update makes the feed stale. */
export function checkFeed(ipos: readonly Ipo[], nowMs: number): FeedCheck {
  const today = getIndiaDate(nowMs);
  const update = getLatestDueUpdate(nowMs);
  const due = getIndiaTime(update.dueMs);

  const staleLines = ipos
    .filter((ipo) => hasMissedUpdate(ipo, update, nowMs))
    .map(
      (ipo) =>
        `stale    ${ipo.id} (${ipo.name}): missed the update due ${due.date} ${due.time} IST`,
    );
  const missingLines = ipos
    .filter((ipo) => isRecent(ipo, today))
    .flatMap((ipo) => {
      const names = listMissingData(ipo, nowMs);
      return names.length === 0 ? [] : `missing  ${ipo.id} (${ipo.name}): ${names.join(', ')}`;
    });
  const isStale = staleLines.length > 0;
  const summary = isStale ? 'The feed is stale.' : 'The feed is up to date.';
  return { isStale, report: [...missingLines, ...staleLines, summary].join('\n') };
}
