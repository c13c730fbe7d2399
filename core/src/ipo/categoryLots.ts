import { calculateValuePaise, LAKH, PAISE_PER_RUPEE } from '../money';
import type { Ipo } from './ipoSchema';
import { getMinLots } from './minInvestment';
import { isFixedPrice } from './pricing';

export const RETAIL_LIMIT_PAISE = 2 * LAKH * PAISE_PER_RUPEE;
export const SMALL_NII_LIMIT_PAISE = 10 * LAKH * PAISE_PER_RUPEE;

export type InvestorCategory = Exclude<keyof Ipo['subscription'], 'total'>;

/** A maximum below its minimum means that no bid fits the category. */
export type CategoryLots = { retailMinLots: number; retailMaxLots: number } & (
  { niiMinLots: number } | { sNiiMinLots: number; sNiiMaxLots: number; bNiiMinLots: number }
);

const CATEGORY_LABELS: Record<InvestorCategory, string> = {
  qib: 'QIB',
  nii: 'NII',
  sNii: 'sNII',
  bNii: 'bNII',
  retail: 'Retail',
  employee: 'Employee',
};

/** Under the SME two-lot rule, retail is named "Individual" and bids exactly the minimum. */
function hasIndividualCategory(ipo: Ipo): boolean {
  return ipo.board === 'SME' && getMinLots(ipo) > 1;
}

/** True if NII is not split into sNII and bNII. */
export function hasSingleNiiCategory(ipo: Ipo): boolean {
  return ipo.board === 'SME' && (isFixedPrice(ipo) || !hasIndividualCategory(ipo));
}

export function getCategoryLabel(ipo: Ipo, category: InvestorCategory): string {
  if (category === 'retail' && hasIndividualCategory(ipo)) return 'Individual';
  return CATEGORY_LABELS[category];
}

/** Returns each category's limits at the upper band, or null without a band or a lot size. */
export function getCategoryLots(ipo: Ipo): CategoryLots | null {
  if (ipo.priceHigh === null || ipo.lotSize === null) return null;
  const lotValuePaise = calculateValuePaise(ipo.priceHigh, ipo.lotSize);
  const retailMinLots = getMinLots(ipo);
  const retailMaxLots = hasIndividualCategory(ipo)
    ? retailMinLots
    : Math.floor(RETAIL_LIMIT_PAISE / lotValuePaise);
  const niiMinLots = Math.max(retailMaxLots + 1, retailMinLots);
  if (hasSingleNiiCategory(ipo)) return { retailMinLots, retailMaxLots, niiMinLots };

  const sNiiMaxLots = Math.floor(SMALL_NII_LIMIT_PAISE / lotValuePaise);
  const bNiiMinLots = Math.max(sNiiMaxLots + 1, niiMinLots);
  return { retailMinLots, retailMaxLots, sNiiMinLots: niiMinLots, sNiiMaxLots, bNiiMinLots };
}
