import { CRORE, getIndiaDate, type Ipo } from '@lotbook/core';

import type { FinalDemand, IssueTerms } from './ipoSeed';
import { roundToDecimals } from './roundToDecimals';
import { listUpdateInstants, type Schedule } from './schedule';

const EMPLOYEE_FRACTION_OF_ISSUE = 0.002;
/** The fraction of the final demand that has arrived at each feed update of the bidding days. */
const DEMAND_FRACTIONS = [0.01, 0.037, 0.08, 0.1654, 0.5, 1];
/** sNII has a third of the NII shares and bNII two thirds, so these factors average to 1. */
const SMALL_NII_FACTOR = 0.8;
const BIG_NII_FACTOR = 1.1;

type Reservation = Ipo['reservation'];

export function countIssueLots(terms: IssueTerms): number {
  return Math.floor((terms.issueSizeCr * CRORE) / (terms.priceHigh * terms.lotSize));
}

export function buildReservation(terms: IssueTerms, demand?: FinalDemand): Reservation {
  if (terms.priceLow === terms.priceHigh) {
    return { qibPct: null, niiPct: 50, retailPct: 50, employeeShares: null };
  }
  const employeeLotCount = Math.round(countIssueLots(terms) * EMPLOYEE_FRACTION_OF_ISSUE);
  const employeeShares = demand?.employee === undefined ? null : employeeLotCount * terms.lotSize;
  return { qibPct: 50, niiPct: 15, retailPct: 35, employeeShares };
}

function calculateTotalMultiple(demand: FinalDemand, reservation: Reservation): number {
  const weightedSum =
    (demand.qib ?? 0) * (reservation.qibPct ?? 0) +
    demand.nii * (reservation.niiPct ?? 0) +
    demand.retail * (reservation.retailPct ?? 0);
  return weightedSum / 100;
}

function scaleMultiple(multiple: number | undefined, fraction: number): number | null {
  return multiple === undefined ? null : roundToDecimals(multiple * fraction, 2);
}

/** Returns the figures published up to `nowMs`, or null before the first update of the bidding. */
export function buildSubscription(
  terms: IssueTerms,
  demand: FinalDemand,
  schedule: Schedule,
  nowMs: number,
): Pick<Ipo, 'subscription' | 'subscriptionDays'> | null {
  const biddingRange = { startDate: schedule.openDate, endDate: schedule.closeDate };
  const updateDates = listUpdateInstants(biddingRange, nowMs).map(getIndiaDate);
  const fraction = DEMAND_FRACTIONS[updateDates.length - 1];
  if (fraction === undefined) return null;

  const total = calculateTotalMultiple(demand, buildReservation(terms, demand));
  const isNiiSplit = demand.qib !== undefined;
  return {
    subscription: {
      qib: scaleMultiple(demand.qib, fraction),
      nii: scaleMultiple(demand.nii, fraction),
      sNii: isNiiSplit ? scaleMultiple(demand.nii * SMALL_NII_FACTOR, fraction) : null,
      bNii: isNiiSplit ? scaleMultiple(demand.nii * BIG_NII_FACTOR, fraction) : null,
      retail: scaleMultiple(demand.retail, fraction),
      employee: scaleMultiple(demand.employee, fraction),
      total: scaleMultiple(total, fraction),
    },
    subscriptionDays: [...new Set(updateDates)].map((date) => ({
      date,
      total: scaleMultiple(total, DEMAND_FRACTIONS[updateDates.lastIndexOf(date)] ?? 1),
    })),
  };
}
