import { calculateBid, type Bid } from './bid';
import { getCategoryLabel, getCategoryLots, type InvestorCategory } from './categoryLots';
import type { Ipo } from './ipoSchema';

/** The smallest or largest bid of a category, at the upper band. */
export interface CategoryLimit extends Bid {
  label: string;
}

/** Returns the rows of the category table, or none without a band or a lot size. */
export function listCategoryLimits(ipo: Ipo): CategoryLimit[] {
  const lots = getCategoryLots(ipo);
  if (lots === null) return [];

  function buildLimit(label: string, lotCount: number): CategoryLimit[] {
    const bid = calculateBid(ipo, lotCount);
    return bid === null ? [] : [{ ...bid, label }];
  }

  function buildRange(
    category: InvestorCategory,
    minLots: number,
    maxLots?: number,
  ): CategoryLimit[] {
    const label = getCategoryLabel(ipo, category);
    if (maxLots === undefined) return buildLimit(`${label} min`, minLots);
    if (maxLots < minLots) return [];
    if (maxLots === minLots) return buildLimit(label, minLots);
    return [...buildLimit(`${label} min`, minLots), ...buildLimit(`${label} max`, maxLots)];
  }

  const retailLimits = buildRange('retail', lots.retailMinLots, lots.retailMaxLots);
  if ('niiMinLots' in lots) return [...retailLimits, ...buildRange('nii', lots.niiMinLots)];
  return [
    ...retailLimits,
    ...buildRange('sNii', lots.sNiiMinLots, lots.sNiiMaxLots),
    ...buildRange('bNii', lots.bNiiMinLots),
  ];
}
