import { formatNullable, formatNumber } from '../money';
import type { Ipo } from './ipoSchema';

const METRICS = [
  { key: 'revenueCr', label: 'Revenue' },
  { key: 'patCr', label: 'Profit after tax' },
  { key: 'netWorthCr', label: 'Net worth' },
  { key: 'assetsCr', label: 'Assets' },
] as const;

/** From this amount a table has one decimal, so that three years fit a small phone. */
const ONE_DECIMAL_THRESHOLD_CR = 1000;

interface FinancialsTable {
  years: string[];
  /** Each row has one formatted amount in crore per year. */
  rows: { label: string; cells: string[] }[];
}

/** Shortens "FY2026" to "FY26", and leaves any other form of `fy` unchanged. */
function formatFiscalYear(fy: string): string {
  return fy.replace(/^FY ?20(\d\d)$/, 'FY$1');
}

/** Returns the years newest first, and only the metrics that have a figure in some year. */
export function buildFinancialsTable(ipo: Ipo): FinancialsTable {
  const years = ipo.financials
    .map((year) => ({ ...year, fy: formatFiscalYear(year.fy) }))
    .sort((first, second) => (first.fy < second.fy ? 1 : -1));
  const metrics = METRICS.filter(({ key }) => years.some((year) => year[key] !== null));
  const hasLargeAmount = metrics.some(({ key }) =>
    years.some((year) => Math.abs(year[key] ?? 0) >= ONE_DECIMAL_THRESHOLD_CR),
  );
  const formatAmount = (amountCr: number): string =>
    formatNumber(amountCr, { minDecimals: hasLargeAmount ? 1 : 2 });

  return {
    years: years.map(({ fy }) => fy),
    rows: metrics.map(({ key, label }) => ({
      label,
      cells: years.map((year) => formatNullable(year[key], formatAmount)),
    })),
  };
}
