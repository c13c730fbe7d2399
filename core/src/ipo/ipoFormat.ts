import { formatPrice } from '../money';
import { formatClockTime, formatDateRange, formatShortDate, type IsoDate } from '../time';
import { getLastDayBidEndTime } from './ipoEvents';
import type { Board, Ipo } from './ipoSchema';
import type { IpoStatus } from './ipoStatus';

/** Shown in place of a term of the issue that is still to be announced. */
export const TO_BE_ANNOUNCED = 'TBA';

export const BOARD_LABELS: Record<Board, string> = { MAINBOARD: 'Mainboard', SME: 'SME' };

export const IPO_STATUS_LABELS: Record<IpoStatus, string> = {
  UPCOMING: 'Upcoming',
  ONGOING: 'Ongoing',
  CLOSED: 'Closed',
  ALLOTTED: 'Allotted',
  LISTED: 'Listed',
};

/** Returns the label of `status`, unless the issue is withdrawn or postponed. */
function formatIpoStatus(ipo: Ipo, status: IpoStatus): string {
  if (ipo.issueState === 'WITHDRAWN') return 'Withdrawn';
  if (ipo.issueState === 'POSTPONED') return 'Postponed';
  return IPO_STATUS_LABELS[status];
}

/** As `formatIpoStatus`, with the date for a listed issue: "Listed 6 Jan". */
export function formatIpoStage(ipo: Ipo, status: IpoStatus, today: IsoDate): string {
  const label = formatIpoStatus(ipo, status);
  if (status !== 'LISTED' || ipo.listingDate === null) return label;
  return `${label} ${formatShortDate(ipo.listingDate, today)}`;
}

/** Returns "₹475–500", or one price for a fixed-price issue or an unknown lower band. */
export function formatPriceBand({ priceLow, priceHigh }: Ipo): string {
  if (priceHigh === null)
    return priceLow === null ? TO_BE_ANNOUNCED : `From ${formatPrice(priceLow)}`;
  if (priceLow === null || priceLow === priceHigh) return formatPrice(priceHigh);
  return `${formatPrice(priceLow)}–${formatPrice(priceHigh, { prefix: '' })}`;
}

/** Returns "+₹86", "−₹3" or "₹0". */
export function formatGmp(gmp: number): string {
  return formatPrice(gmp, { hasPlusSign: true, maxDecimals: 2 });
}

/** Returns "11–13 Jan", or null while the dates are to be announced. */
export function formatBiddingDates(ipo: Ipo, today: IsoDate): string | null {
  const { openDate, closeDate } = ipo;
  if (openDate === null || ipo.issueState === 'POSTPONED') return null;
  if (closeDate === null) return `From ${formatShortDate(openDate, today)}`;
  return formatDateRange({ startDate: openDate, endDate: closeDate }, today);
}

export function formatBiddingHours(ipo: Ipo): string {
  return `${formatClockTime(ipo.bidStartTime)}–${formatClockTime(ipo.bidEndTime)}`;
}

/** Returns "Last day until 4 PM", or null if bids end at the usual time on the last day. */
export function formatLastDayNote(ipo: Ipo): string | null {
  const endTime = getLastDayBidEndTime(ipo);
  return endTime === ipo.bidEndTime ? null : `Last day until ${formatClockTime(endTime)}`;
}

/** Returns the first letters of the first two words of `name`. */
export function getInitials(name: string): string {
  const words = name.split(/[\s.&(),-]+/).filter((word) => word !== '');
  return words
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
