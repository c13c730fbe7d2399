import { getIndiaTime, type ClockTime, type IndiaTime, type IsoDate } from '../time';
import { getEventDate } from './ipoEvents';
import type { Ipo } from './ipoSchema';

export type IpoStatus = 'UPCOMING' | 'ONGOING' | 'CLOSED' | 'ALLOTTED' | 'LISTED';

/** An issue becomes CLOSED at this time on `closeDate`, on either board. */
export const ISSUE_CLOSE_TIME = '17:00';
const START_OF_DAY = '00:00';

export function hasReached(now: IndiaTime, date: IsoDate | null, time: ClockTime): boolean {
  return date !== null && (now.date > date || (now.date === date && now.time >= time));
}

/** As `getIpoStatus`, for a caller that converts the instant once for many issues. */
export function getIpoStatusAt(ipo: Ipo, now: IndiaTime): IpoStatus {
  if (ipo.issueState === 'WITHDRAWN') return 'CLOSED';
  if (ipo.issueState === 'POSTPONED') return 'UPCOMING';
  if (hasReached(now, getEventDate(ipo, 'listing'), START_OF_DAY)) return 'LISTED';
  if (hasReached(now, getEventDate(ipo, 'allotment'), START_OF_DAY)) return 'ALLOTTED';
  if (hasReached(now, ipo.closeDate, ISSUE_CLOSE_TIME)) return 'CLOSED';
  if (hasReached(now, ipo.openDate, ipo.bidStartTime)) return 'ONGOING';
  return 'UPCOMING';
}

export function getIpoStatus(ipo: Ipo, nowMs: number): IpoStatus {
  return getIpoStatusAt(ipo, getIndiaTime(nowMs));
}

export function isBeforeClose(status: IpoStatus): boolean {
  return status === 'UPCOMING' || status === 'ONGOING';
}

/** True from the allotment date onwards. */
export function hasAllotment(status: IpoStatus): boolean {
  return status === 'ALLOTTED' || status === 'LISTED';
}
