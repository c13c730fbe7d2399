import { calculateValuePaise, LAKH, PAISE_PER_RUPEE } from '../money';
import {
  getCategoryLots,
  RETAIL_LIMIT_PAISE,
  SMALL_NII_LIMIT_PAISE,
  type CategoryLots,
  type InvestorCategory,
} from './categoryLots';
import type { Ipo } from './ipoSchema';

export const UPI_LIMIT_PAISE = 5 * LAKH * PAISE_PER_RUPEE;

export type PriceBandEnd = 'priceHigh' | 'priceLow';

export interface Bid {
  lotCount: number;
  shareCount: number;
  amountPaise: number;
  /** Null for a bid below the minimum. */
  category: InvestorCategory | null;
  isAboveUpiLimit: boolean;
}

function getMainboardCategory(amountPaise: number): InvestorCategory {
  if (amountPaise <= RETAIL_LIMIT_PAISE) return 'retail';
  return amountPaise <= SMALL_NII_LIMIT_PAISE ? 'sNii' : 'bNii';
}

function getSmeCategory(lots: CategoryLots, lotCount: number): InvestorCategory {
  if (lotCount <= lots.retailMaxLots) return 'retail';
  if ('niiMinLots' in lots) return 'nii';
  return lotCount <= lots.sNiiMaxLots ? 'sNii' : 'bNii';
}

/** Returns a bid of `lotCount` lots at `bandEnd`, or null without that price or a lot size. */
export function calculateBid(
  ipo: Ipo,
  lotCount: number,
  bandEnd: PriceBandEnd = 'priceHigh',
): Bid | null {
  const price = ipo[bandEnd];
  const lots = getCategoryLots(ipo);
  if (price === null || ipo.lotSize === null || lots === null) return null;

  const shareCount = lotCount * ipo.lotSize;
  const amountPaise = calculateValuePaise(price, shareCount);
  const category =
    ipo.board === 'SME' ? getSmeCategory(lots, lotCount) : getMainboardCategory(amountPaise);
  return {
    lotCount,
    shareCount,
    amountPaise,
    category: lotCount < lots.retailMinLots ? null : category,
    isAboveUpiLimit: amountPaise > UPI_LIMIT_PAISE,
  };
}
