import type { ClockTime, IsoDate } from '../time';
import type { Ipo } from './ipoSchema';

/** The milestones of an issue, in order. */
export const IPO_EVENT_TYPES = ['open', 'close', 'allotment', 'listing'] as const;
export type IpoEventType = (typeof IPO_EVENT_TYPES)[number];

export const IPO_EVENT_LABELS: Record<IpoEventType, string> = {
  open: 'Opens',
  close: 'Closes',
  allotment: 'Allotment',
  listing: 'Lists',
};

const SME_LAST_DAY_BID_END_TIME = '16:00';
const LISTING_TIME = '10:00';

/** Returns null for a post-close `date` that an extension of `ipo.closeDate` has overtaken. */
export function getDateAfterClose(ipo: Ipo, date: IsoDate | null): IsoDate | null {
  const isOvertaken = date !== null && ipo.closeDate !== null && date <= ipo.closeDate;
  return isOvertaken ? null : date;
}

/** Returns null if the date is unknown. A withdrawn or postponed issue has no events. */
export function getEventDate(ipo: Ipo, eventType: IpoEventType): IsoDate | null {
  if (ipo.issueState !== 'ACTIVE') return null;
  switch (eventType) {
    case 'open':
      return ipo.openDate;
    case 'close':
      return ipo.closeDate;
    case 'allotment':
      return getDateAfterClose(ipo, ipo.allotmentDate);
    case 'listing':
      return getDateAfterClose(ipo, ipo.listingDate);
  }
}

export function getLastDayBidEndTime(ipo: Ipo): ClockTime {
  const hasEarlyEnd = ipo.board === 'SME' && ipo.bidEndTime > SME_LAST_DAY_BID_END_TIME;
  return hasEarlyEnd ? SME_LAST_DAY_BID_END_TIME : ipo.bidEndTime;
}

/** Returns the India time of the event. Allotment has no fixed time. */
export function getEventTime(ipo: Ipo, eventType: IpoEventType): ClockTime | null {
  switch (eventType) {
    case 'open':
      return ipo.bidStartTime;
    case 'close':
      return getLastDayBidEndTime(ipo);
    case 'allotment':
      return null;
    case 'listing':
      return LISTING_TIME;
  }
}
