import { formatNumber } from '../money';
import { getCategoryLots, hasSingleNiiCategory } from './categoryLots';
import type { Ipo } from './ipoSchema';

const LOTTERY_CATEGORIES = ['retail', 'sNii', 'bNii'] as const;
type LotteryCategory = (typeof LOTTERY_CATEGORIES)[number];

/** Makes a multiple an integer, so that representation error cannot raise a ceiling. */
const MULTIPLE_SCALE = 1_000_000;

interface AllotmentChance {
  category: LotteryCategory;
  /** An upper bound, reached if every bid is of the category's minimum size. */
  bidsPerAllotment: number;
}

function getBidsPerAllotment(ipo: Ipo, category: LotteryCategory): number | null {
  const multiple = ipo.subscription[category];
  if (multiple === null || (category !== 'retail' && hasSingleNiiCategory(ipo))) return null;
  if (category !== 'bNii') return Math.ceil(multiple);

  const lots = getCategoryLots(ipo);
  if (lots === null || 'niiMinLots' in lots) return null;
  // A successful bNII bid receives only the sNII minimum.
  const scaledMultiple = Math.round(multiple * MULTIPLE_SCALE);
  return Math.ceil((scaledMultiple * lots.sNiiMinLots) / (MULTIPLE_SCALE * lots.bNiiMinLots));
}

/** Returns the chance in each lottery category whose own multiple is known. */
export function listAllotmentChances(ipo: Ipo): AllotmentChance[] {
  if (ipo.issueState !== 'ACTIVE') return [];
  return LOTTERY_CATEGORIES.flatMap((category) => {
    const bidsPerAllotment = getBidsPerAllotment(ipo, category);
    return bidsPerAllotment === null ? [] : [{ category, bidsPerAllotment }];
  });
}

export function formatAllotmentChance(bidsPerAllotment: number): string {
  if (bidsPerAllotment <= 1) return 'Every valid bid can be allotted';
  return `1 in ${formatNumber(bidsPerAllotment)} or better`;
}
