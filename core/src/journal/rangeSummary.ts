import { isDateInRange, type DateRange, type IsoDate } from '../time';
import type { DayIndex, JournalDay } from './dayIndex';
import type { ClosedTrade } from './tradeSchema';

export interface CumulativePoint {
  date: IsoDate;
  netPaise: number;
  cumulativeNetPaise: number;
}

export interface RangeSummary {
  grossPaise: number;
  chargesPaise: number;
  netPaise: number;
  tradeCount: number;
  winCount: number;
  /** Null, like `bestDay` and `worstDay`, if the range has no closed trade. */
  winRatePct: number | null;
  bestDay: JournalDay | null;
  worstDay: JournalDay | null;
  /** One point per day with closed trades, oldest first. */
  cumulativeSeries: CumulativePoint[];
}

/** Returns the days of `range` that have closed trades, oldest first. */
export function listJournalDays(index: DayIndex, range: DateRange): JournalDay[] {
  return index.days.filter((day) => isDateInRange(day.date, range));
}

/** Returns the trades sold in `range`, newest first. */
export function listClosedTrades(index: DayIndex, range: DateRange): ClosedTrade[] {
  const tradesPerDay = listJournalDays(index, range).map((day) => day.trades);
  // `concat` copies in bulk, several times faster than `flat`.
  return new Array<ClosedTrade>().concat(...tradesPerDay.reverse());
}

export function summarizeRange(index: DayIndex, range: DateRange): RangeSummary {
  const totals = { grossPaise: 0, chargesPaise: 0, netPaise: 0, tradeCount: 0, winCount: 0 };
  const cumulativeSeries: CumulativePoint[] = [];
  let bestDay: JournalDay | null = null;
  let worstDay: JournalDay | null = null;
  for (const day of listJournalDays(index, range)) {
    const { date, netPaise } = day;
    totals.grossPaise += day.grossPaise;
    totals.chargesPaise += day.chargesPaise;
    totals.netPaise += netPaise;
    totals.tradeCount += day.trades.length;
    totals.winCount += day.winCount;
    cumulativeSeries.push({ date, netPaise, cumulativeNetPaise: totals.netPaise });
    if (bestDay === null || netPaise > bestDay.netPaise) bestDay = day;
    if (worstDay === null || netPaise < worstDay.netPaise) worstDay = day;
  }
  const winRatePct = totals.tradeCount === 0 ? null : (100 * totals.winCount) / totals.tradeCount;
  return { ...totals, winRatePct, bestDay, worstDay, cumulativeSeries };
}
