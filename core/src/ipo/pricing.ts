import { convertRupeesToPaise } from '../money';
import type { Ipo } from './ipoSchema';

export interface ListingGain {
  listingPrice: number;
  /** Per share, negative for a listing below the issue price. */
  gainPaise: number;
  gainPercent: number;
}

export function isFixedPrice(ipo: Ipo): boolean {
  return ipo.priceHigh !== null && ipo.priceLow === ipo.priceHigh;
}

/** Returns the final price if it is known, and the upper band until then. */
export function getIssuePrice(ipo: Ipo): number | null {
  return ipo.issuePrice ?? ipo.priceHigh;
}

/** Returns `gmp` as a percentage of the upper band, or null without a band. */
export function getGmpPercent(ipo: Ipo, gmp: number): number | null {
  return ipo.priceHigh === null ? null : (gmp / ipo.priceHigh) * 100;
}

export function getListingGain(ipo: Ipo): ListingGain | null {
  const issuePrice = getIssuePrice(ipo);
  if (ipo.listingPrice === null || issuePrice === null) return null;
  const issuePricePaise = convertRupeesToPaise(issuePrice);
  const gainPaise = convertRupeesToPaise(ipo.listingPrice) - issuePricePaise;
  return {
    listingPrice: ipo.listingPrice,
    gainPaise,
    gainPercent: (gainPaise / issuePricePaise) * 100,
  };
}
