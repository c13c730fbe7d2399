import { addMonthsToDate, getIndiaDate, type Board, type Ipo } from '@lotbook/core';

import type { Accounts, IssueTerms } from './ipoSeed';
import { roundToDecimals } from './roundToDecimals';

const REPORTED_YEAR_COUNT = 3;
/** A fiscal year ends in March and its accounts are published by the end of June. */
const MONTHS_UNTIL_REPORTED = 6;
/** Profit has grown faster than revenue, and the balance sheet slower. */
const PROFIT_GROWTH_EXPONENT = 1.45;
const BALANCE_GROWTH_EXPONENT = 0.87;
const PAYABLES_FRACTION_OF_REVENUE = 0.3;
const MARKET_CAP_PER_ISSUE_SIZE: Record<Board, number> = { MAINBOARD: 4.4, SME: 3.7 };

/** Returns the fiscal years reported by `nowMs`, newest first. */
export function buildFinancials(accounts: Accounts, nowMs: number): Ipo['financials'] {
  const { revenueCr, patCr, netWorthCr, debtCr, growthPct } = accounts;
  const assetsCr = netWorthCr + debtCr + revenueCr * PAYABLES_FRACTION_OF_REVENUE;
  const reportedDate = addMonthsToDate(getIndiaDate(nowMs), -MONTHS_UNTIL_REPORTED);
  const latestYear = new Date(reportedDate).getUTCFullYear() % 100;
  return Array.from({ length: REPORTED_YEAR_COUNT }, (_, yearsAgo) => {
    const scale = (1 + growthPct / 100) ** -yearsAgo;
    return {
      fy: `FY${latestYear - yearsAgo}`,
      revenueCr: roundToDecimals(revenueCr * scale, 1),
      patCr: roundToDecimals(patCr * scale ** PROFIT_GROWTH_EXPONENT, 1),
      netWorthCr: roundToDecimals(netWorthCr * scale ** BALANCE_GROWTH_EXPONENT, 1),
      assetsCr: roundToDecimals(assetsCr * scale ** BALANCE_GROWTH_EXPONENT, 1),
    };
  });
}

/** The market cap is null without `terms`, and the P/E also for a company that makes a loss. */
export function buildRatios(accounts: Accounts, board: Board, terms?: IssueTerms): Ipo['ratios'] {
  const { patCr, netWorthCr, debtCr } = accounts;
  const marketCapCr = terms
    ? Math.round(terms.issueSizeCr * MARKET_CAP_PER_ISSUE_SIZE[board])
    : null;
  return {
    roe: roundToDecimals((patCr / netWorthCr) * 100, 1),
    debtEquity: roundToDecimals(debtCr / netWorthCr, 2),
    peIssue: marketCapCr !== null && patCr > 0 ? roundToDecimals(marketCapCr / patCr, 1) : null,
    marketCapCr,
  };
}
