import { countDaysBetween, type Board, type Ipo, type IsoDate } from '@lotbook/core';

import { CellError } from '../cells/CellError';
import { parseRupees, type PriceBand } from '../cells/numberCells';
import { isUnknownValue, parseIssueState } from '../cells/textCells';

export const BOARDS_BY_SERIES: ReadonlyMap<string, Board> = new Map([
  ['EQ', 'MAINBOARD'],
  ['BE', 'MAINBOARD'],
  ['SME', 'SME'],
  ['SM', 'SME'],
  ['ST', 'SME'],
]);

const MAX_CLOSE_TO_LISTING_DAY_COUNT = 30;
const ISSUE_STATE_SUFFIX = / ?[-–(]? ?issue (?<state>withdrawn|postponed)\)?$/i;

/** Returns why the security is not an equity IPO, or null if it is one. */
export function findExclusionReason(name: string, series: string | undefined): string | null {
  if (series === 'IV') return 'an InvIT, not an equity IPO';
  if (series === 'RR') return 'a REIT, not an equity IPO';
  if (series !== undefined && !BOARDS_BY_SERIES.has(series)) {
    return `debt or another non-equity security (type "${series}")`;
  }
  if (/\bFPO\b/.test(name)) return 'an FPO, not an IPO';
  if (/withdrawal[ -](?:window|option)/i.test(name)) {
    return 'a withdrawal window or option, not an issue';
  }
  return null;
}

/** Separates the suffix "Issue Withdrawn" or "Issue postponed" from a company name. */
export function parseNseName(text: string): { name: string; issueState?: Ipo['issueState'] } {
  const state = ISSUE_STATE_SUFFIX.exec(text)?.groups?.state;
  if (state === undefined) return { name: text };
  return { name: text.replace(ISSUE_STATE_SUFFIX, ''), issueState: parseIssueState(state) };
}

/** Takes the first and last number, because NSE's wording around them varies. */
export function parseNsePriceBand(text: string): PriceBand | undefined {
  if (isUnknownValue(text)) return undefined;
  const priceTexts = text.match(/\d+(?:,\d+)*(?:\.\d+)?/g);
  if (priceTexts === null) throw new CellError(text, 'is not a price band');
  return {
    priceLow: parseRupees(priceTexts[0]),
    priceHigh: parseRupees(priceTexts.at(-1) ?? priceTexts[0]),
  };
}

/** NSE reports the company's most recent listing, which can be that of a later bond. */
export function isLaterListing(closeDate?: IsoDate, listingDate?: IsoDate): boolean {
  if (closeDate === undefined || listingDate === undefined) return false;
  return countDaysBetween(closeDate, listingDate) > MAX_CLOSE_TO_LISTING_DAY_COUNT;
}
