import { groupBy } from '../collections';
import { compareDates, type IsoDate } from '../time';
import { calculateTradeResult } from './tradeResult';
import { isClosedTrade, type ClosedTrade, type Trade } from './tradeSchema';

/** The trades sold on `date`, newest first, and their totals. */
export interface JournalDay {
  date: IsoDate;
  trades: readonly ClosedTrade[];
  grossPaise: number;
  chargesPaise: number;
  netPaise: number;
  winCount: number;
}

/** Holds totals per day, so that a summary costs one step per day instead of one per trade. */
export interface DayIndex {
  /** The days with at least one closed trade, oldest first. */
  days: readonly JournalDay[];
  /** Latest purchase first. */
  openPositions: readonly Trade[];
}

export interface TradeChanges {
  /** New trades, and new versions of existing ones. */
  savedTrades: readonly Trade[];
  deletedTradeIds: readonly string[];
}

export const EMPTY_DAY_INDEX: DayIndex = { days: [], openPositions: [] };

/** Ties are broken by `symbol` and `id`, so that the order is independent of the load order. */
function compareNewestFirst(first: Trade, second: Trade): number {
  if (first.createdAt !== second.createdAt) return first.createdAt > second.createdAt ? -1 : 1;
  if (first.symbol !== second.symbol) return first.symbol < second.symbol ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

function compareOpenPositions(first: Trade, second: Trade): number {
  return compareDates(second.buyDate, first.buyDate) || compareNewestFirst(first, second);
}

function buildDay(date: IsoDate, trades: ClosedTrade[]): JournalDay {
  let grossPaise = 0;
  let chargesPaise = 0;
  let winCount = 0;
  for (const trade of trades) {
    const result = calculateTradeResult(trade);
    grossPaise += result.grossPaise;
    chargesPaise += result.chargesPaise;
    if (result.netPaise > 0) winCount += 1;
  }
  trades.sort(compareNewestFirst);
  return { date, trades, grossPaise, chargesPaise, netPaise: grossPaise - chargesPaise, winCount };
}

/**
 * Returns `index` with the changes applied. `previousTradesById` holds the trades of `index`, so
 * that only the affected days are read. Any other day keeps its object identity.
 */
export function applyTradeChanges(
  index: DayIndex,
  { savedTrades, deletedTradeIds }: TradeChanges,
  previousTradesById: ReadonlyMap<string, Trade>,
): DayIndex {
  const changedIds = new Set([...deletedTradeIds, ...savedTrades.map((trade) => trade.id)]);
  if (changedIds.size === 0) return index;
  const isUnchanged = (trade: Trade): boolean => !changedIds.has(trade.id);

  const previousSellDates = new Set(
    Array.from(changedIds, (id) => previousTradesById.get(id)?.sellDate),
  );
  const tradesByChangedDate = groupBy(savedTrades.filter(isClosedTrade), (trade) => trade.sellDate);
  const days: JournalDay[] = [];
  for (const day of index.days) {
    if (tradesByChangedDate.has(day.date) || previousSellDates.has(day.date)) {
      const addedTrades = tradesByChangedDate.get(day.date) ?? [];
      tradesByChangedDate.set(day.date, [...addedTrades, ...day.trades.filter(isUnchanged)]);
    } else {
      days.push(day);
    }
  }
  for (const [date, trades] of tradesByChangedDate) {
    if (trades.length > 0) days.push(buildDay(date, trades));
  }

  const openPositions = [
    ...savedTrades.filter((trade) => !isClosedTrade(trade)),
    ...index.openPositions.filter(isUnchanged),
  ];
  return {
    days: days.sort((first, second) => compareDates(first.date, second.date)),
    openPositions: openPositions.sort(compareOpenPositions),
  };
}

export function buildDayIndex(trades: readonly Trade[]): DayIndex {
  return applyTradeChanges(
    EMPTY_DAY_INDEX,
    { savedTrades: trades, deletedTradeIds: [] },
    new Map(),
  );
}

/** Returns null if no trade was sold on `date`. */
export function findJournalDay(index: DayIndex, date: IsoDate): JournalDay | null {
  return index.days.find((day) => day.date === date) ?? null;
}
