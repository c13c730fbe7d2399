import { getIndiaInstantMs, type Ipo } from '@lotbook/core';

import { parseClockTime, parseDate } from '../cells/dateCells';
import type { NseIssueDetail } from './nseIssueDetailSchema';

type Category = keyof Ipo['subscription'];

const CATEGORY_PATTERNS: [Category, RegExp][] = [
  ['qib', /^Qualified Institutional/i],
  ['nii', /^Non.Institutional Investors$/i],
  ['bNii', /^Non.Institutional.*more than Ten Lakh/i],
  ['sNii', /^Non.Institutional.*more than Two Lakh/i],
  ['retail', /^(?:Retail|Individual Investors)/i],
  ['employee', /^Employee/i],
  ['total', /^Total$/i],
];
const UPDATE_TIME = /^Updated as on (?<date>.+?) (?:at )?(?<time>\d\d:\d\d)/i;

/** Returns the multiples across both exchanges, to two decimals. */
export function readNseSubscription(detail: NseIssueDetail): Partial<Record<Category, number>> {
  const subscription: Partial<Record<Category, number>> = {};
  for (const [category, pattern] of CATEGORY_PATTERNS) {
    const row = detail.activeCat?.dataList?.find((item) => pattern.test(item.category ?? ''));
    // With zero shares offered NSE reports 0.00 times, whatever the demand.
    if (row?.noOfTotalMeant !== undefined && Number(row.noOfShareOffered) > 0) {
      subscription[category] = Number(Number(row.noOfTotalMeant).toFixed(2));
    }
  }
  return subscription;
}

/** Returns the instant at which NSE counted the bids, if the file states it. */
export function readNseUpdateTimeMs(detail: NseIssueDetail): number | undefined {
  const { date, time } = UPDATE_TIME.exec(detail.activeCat?.updateTime ?? '')?.groups ?? {};
  if (date === undefined || time === undefined) return undefined;
  return getIndiaInstantMs(parseDate(date), parseClockTime(time));
}
