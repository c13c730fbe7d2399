import { compareDates } from '../time';
import type { DayNote } from './dayNoteSchema';
import type { Trade, TradeKind, TradeType } from './tradeSchema';

/** A null `kind` or `tradeType` matches every trade. */
export interface TradeFilter {
  query: string;
  kind: TradeKind | null;
  tradeType: TradeType | null;
}

export const EMPTY_TRADE_FILTER: TradeFilter = { query: '', kind: null, tradeType: null };

/** `query` matches any part of the symbol, case-insensitively. */
export function filterTrades<Item extends Trade>(
  trades: readonly Item[],
  { query, kind, tradeType }: TradeFilter,
): Item[] {
  const lowerCaseQuery = query.trim().toLowerCase();
  return trades.filter(
    (trade) =>
      (kind === null || trade.kind === kind) &&
      (tradeType === null || trade.tradeType === tradeType) &&
      (lowerCaseQuery === '' || trade.symbol.toLowerCase().includes(lowerCaseQuery)),
  );
}

/** Returns the notes whose text contains `query`, case-insensitively, newest first. */
export function searchDayNotes(dayNotes: Iterable<DayNote>, query: string): DayNote[] {
  const lowerCaseQuery = query.trim().toLowerCase();
  return [...dayNotes]
    .filter(({ text }) => text.toLowerCase().includes(lowerCaseQuery))
    .sort((first, second) => compareDates(second.date, first.date));
}
