import { formatNullable, formatNumber } from '../money';
import type { Ipo } from './ipoSchema';

const METRICS = [
  { key: 'revenueCr', label: 'Revenue' },
  { key: 'patCr', label: 'Profit after tax' },
  { key: 'netWorthCr', label: 'Net worth' },
  { key: 'assetsCr', label: 'Assets' },
] as const;

const ONE_DECIMAL_THRESHOLD_CR = 1000;
const NO_DECIMALS_THRESHOLD_CR = 10_000;

interface FinancialsTable {
  years: string[];
  /** Each row has one formatted amount in crore per year. */
  rows: { label: string; cells: string[] }[];
}

/** Shortens "FY2026" to "FY26", and leaves any other form of `fy` unchanged. */
function formatFiscalYear(fy: string): string {
  return fy.replace(/^FY ?20(\d\d)$/, 'FY$1');
}

/** Larger amounts have fewer decimals, so that three years fit a small phone. */
function getDecimalCount(maxAmountCr: number): number {
  if (maxAmountCr >= NO_DECIMALS_THRESHOLD_CR) return 0;
  return maxAmountCr >= ONE_DECIMAL_THRESHOLD_CR ? 1 : 2;
}

/** Returns the years newest first, and only the metrics that have a figure in some year. */
export function buildFinancialsTable(ipo: Ipo): FinancialsTable {
  const years = ipo.financials
    .map((year) => ({ ...year, fy: formatFiscalYear(year.fy) }))
    .sort((first, second) => (first.fy < second.fy ? 1 : -1));
  const metrics = METRICS.filter(({ key }) => years.some((year) => year[key] !== null));
  const amountsCr = metrics.flatMap(({ key }) => years.map((year) => Math.abs(year[key] ?? 0)));
  const minDecimals = getDecimalCount(Math.max(0, ...amountsCr));
  const formatAmount = (amountCr: number): string => formatNumber(amountCr, { minDecimals });

  return {
    years: years.map(({ fy }) => fy),
    rows: metrics.map(({ key, label }) => ({
      label,
      cells: years.map((year) => formatNullable(year[key], formatAmount)),
    })),
  };
}
