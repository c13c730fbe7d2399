import { formatNumber } from '../money';
import { getCategoryLabel, getCategoryLots, hasSingleNiiCategory } from './categoryLots';
import type { Ipo } from './ipoSchema';

const LOTTERY_CATEGORIES = ['retail', 'sNii', 'bNii'] as const;
type LotteryCategory = (typeof LOTTERY_CATEGORIES)[number];

/** Makes a multiple an integer, so that representation error cannot raise a ceiling. */
const MULTIPLE_SCALE = 1_000_000;

interface AllotmentChanceRow {
  label: string;
  chance: string;
}

/** Returns an upper bound, reached if every bid is of the category's minimum size. */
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

/**
 * Returns a row for each lottery category whose own multiple is known. The categories that have
 * shares for every bid share the last row.
 */
export function formatAllotmentChances(ipo: Ipo): AllotmentChanceRow[] {
  if (ipo.issueState !== 'ACTIVE') return [];
  const rows: AllotmentChanceRow[] = [];
  const fullyAllottedLabels: string[] = [];
  for (const category of LOTTERY_CATEGORIES) {
    const bidsPerAllotment = getBidsPerAllotment(ipo, category);
    if (bidsPerAllotment === null) continue;
    const label = getCategoryLabel(ipo, category);
    if (bidsPerAllotment <= 1) fullyAllottedLabels.push(label);
    else rows.push({ label, chance: `1 in ${formatNumber(bidsPerAllotment)} or better` });
  }
  if (fullyAllottedLabels.length > 0) {
    rows.push({ label: fullyAllottedLabels.join(', '), chance: 'Every valid bid can be allotted' });
  }
  return rows;
}
