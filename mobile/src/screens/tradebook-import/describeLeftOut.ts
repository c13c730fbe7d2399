import { formatCount, type ImportSummary } from '@lotbook/core';

/** Returns "2 sales and 1 ETF trade", or null if nothing is left out. */
export function describeLeftOut({
  leftOutSaleCount,
  leftOutEtfCount,
}: ImportSummary): string | null {
  const parts = [];
  if (leftOutSaleCount > 0) parts.push(formatCount(leftOutSaleCount, 'sale'));
  if (leftOutEtfCount > 0) parts.push(formatCount(leftOutEtfCount, 'ETF trade'));
  return parts.length === 0 ? null : parts.join(' and ');
}
