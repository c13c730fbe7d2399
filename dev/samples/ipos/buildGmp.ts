import { toIsoTimestamp, type Ipo } from '@lotbook/core';

import type { GmpTrend } from './ipoSeed';
import { roundToDecimals } from './roundToDecimals';
import { addWeekdays, listUpdateInstants, type Schedule } from './schedule';

const QUOTED_WEEKDAYS_BEFORE_OPEN = 4;
const OSCILLATION_COUNT = 2.5;
const OSCILLATION_AMPLITUDE = 0.12;

/** Returns quotes that move from `trend.first` to `trend.latest` and end before the listing day. */
export function buildGmp(
  trend: GmpTrend,
  schedule: Schedule,
  nowMs: number,
): Pick<Ipo, 'gmp' | 'gmpHistory'> {
  const quotedRange = {
    startDate: addWeekdays(schedule.openDate, -QUOTED_WEEKDAYS_BEFORE_OPEN),
    endDate: addWeekdays(schedule.listingDate, -1),
  };
  const instants = listUpdateInstants(quotedRange, nowMs);
  const gmpHistory = instants.map((instantMs, index) => {
    const progress = instants.length === 1 ? 1 : index / (instants.length - 1);
    const oscillation =
      OSCILLATION_AMPLITUDE * Math.sin(2 * Math.PI * OSCILLATION_COUNT * progress);
    const gmp = trend.first + (trend.latest - trend.first) * (progress + oscillation);
    return { at: toIsoTimestamp(instantMs), gmp: roundToDecimals(gmp, 0) };
  });
  return { gmp: gmpHistory.at(-1)?.gmp ?? null, gmpHistory };
}
