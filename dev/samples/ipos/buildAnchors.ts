import { sumBy, type Ipo } from '@lotbook/core';

import type { IssueTerms } from './ipoSeed';
import { countIssueLots } from './subscription';

/** Anchors take 60% of the half of an issue that is reserved for institutions. */
const ANCHOR_FRACTION_OF_ISSUE = 0.3;
const FUND_HOUSES = [
  'Amaltas',
  'Gulmohar',
  'Deodar Ridge',
  'Hornbill Bay',
  'Saffron Coast',
  'Palash',
  'Teakwood',
  'Blue Sarus',
  'Chinar Lake',
  'Mahua',
  'Copper Koel',
  'Semal',
  'Jacaranda Row',
];
const FUND_TYPES = [
  'Flexi Cap Fund',
  'Life Insurance',
  'India Opportunities Fund',
  'Small Cap Fund',
  'Pension Trust',
  'Emerging Markets Master Fund',
  'Value Fund',
  'General Insurance',
];

/** Returns `anchorCount` fictional funds, largest allocation first, each with whole lots. */
export function buildAnchors(terms: IssueTerms, anchorCount: number): Ipo['anchors'] {
  const anchorLotCount = countIssueLots(terms) * ANCHOR_FRACTION_OF_ISSUE;
  const weights = Array.from({ length: anchorCount }, (_, index) => 1 / (index + 4));
  const totalWeight = sumBy(weights, (weight) => weight);
  return weights.map((weight, index) => {
    // The list lengths are coprime, so 104 consecutive indexes give 104 distinct names.
    const nameIndex = terms.priceHigh + index;
    const nameParts = [
      FUND_HOUSES[nameIndex % FUND_HOUSES.length],
      FUND_TYPES[nameIndex % FUND_TYPES.length],
    ];
    const lotCount = Math.floor((anchorLotCount * weight) / totalWeight);
    return { name: nameParts.join(' '), shares: lotCount * terms.lotSize };
  });
}
