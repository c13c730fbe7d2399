import { formatCount, type ImportSummary } from '@lotbook/core';

/** Returns "2 sales without a purchase and 1 ETF trade", or null if nothing is left out. */
export function describeLeftOut({
  leftOutSaleCount,
  leftOutEtfCount,
}: ImportSummary): string | null {
  const parts = [];
  if (leftOutSaleCount > 0)
    parts.push(`${formatCount(leftOutSaleCount, 'sale')} without a purchase`);
  if (leftOutEtfCount > 0) parts.push(formatCount(leftOutEtfCount, 'ETF trade'));
  return parts.length === 0 ? null : parts.join(' and ');
}
