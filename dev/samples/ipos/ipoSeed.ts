import type { Ipo } from '@lotbook/core';

export interface IssueTerms {
  priceLow: number;
  priceHigh: number;
  lotSize: number;
  issueSizeCr: number;
}

/** Subscription multiples at the close of bidding. A fixed-price issue has no `qib`. */
export interface FinalDemand {
  qib?: number;
  nii: number;
  retail: number;
  employee?: number;
}

export interface GmpTrend {
  first: number;
  latest: number;
}

/** The latest fiscal year. Earlier years are derived from `growthPct`. */
export interface Accounts {
  revenueCr: number;
  patCr: number;
  netWorthCr: number;
  debtCr: number;
  growthPct: number;
}

type ProfileKey = 'symbol' | 'sector' | 'issueState' | 'about' | 'strengths' | 'risks' | 'objects';

/** The facts about a sample issue that do not depend on the current time. */
export interface IpoSeed extends Pick<Ipo, 'name' | 'board'>, Partial<Pick<Ipo, ProfileKey>> {
  /** Weekdays from today to `openDate`. Omitted while the dates are to be announced. */
  openOffset?: number;
  terms?: IssueTerms;
  demand?: FinalDemand;
  gmpTrend?: GmpTrend;
  listingPrice?: number;
  anchorCount?: number;
  accounts?: Accounts;
}
