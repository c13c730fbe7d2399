import { groupBy, sumBy } from '../../../collections';
import { compareDates, type DateRange, type IsoDate } from '../../../time';
import type { ChargeSettings } from '../../chargeSettings';
import { isClosedTrade, type Trade } from '../../tradeSchema';
import { parseFillKey, type Fill } from '../fill';
import { matchIntradayWithFees } from './brokerFees';
import { inferDeliveryType } from './inferDeliveryType';
import { type FillPortion, type Leg } from './leg';
import { linkManualLegs } from './linkManualLegs';
import { matchFifo, matchIntraday, type MatchResult } from './matchLegs';
import { isSameDayTrade, listNewPortions } from './newPortions';
import { countUnlinkedShares, createPositionLeg, restorePortions } from './tradeFills';

/** What the file and the journal know about one symbol. */
export interface SymbolHistory {
  fills: readonly Fill[];
  /** The journal's trades that came from the same broker or were entered manually. */
  trades: readonly Trade[];
  /** The dates that the whole file spans. */
  period: DateRange;
  isEtf: boolean;
  settings: ChargeSettings;
}

interface JournalMerge {
  result: MatchResult;
  /** Unedited trades whose fills were matched again. The trades of `result` replace them. */
  replacedTrades: Trade[];
  /** All of `SymbolHistory.trades`, after linking. */
  linkedTrades: readonly Trade[];
  newFillCount: number;
}

/** True if `trade` holds nothing that matching its fills again would lose. */
function isUnedited(trade: Trade): boolean {
  const { buyDate, sellDate } = trade;
  const inferredType = isSameDayTrade(trade) ? 'INTRADAY' : inferDeliveryType(buyDate, sellDate);
  return (
    trade.kind === 'STOCK' &&
    trade.tradeType === inferredType &&
    trade.note === '' &&
    trade.ipoId === null &&
    trade.taxOverride === null &&
    countUnlinkedShares(trade, 'BUY') === 0 &&
    countUnlinkedShares(trade, 'SELL') === 0 &&
    trade.fills.every(({ key }) => {
      const { symbol, side, date } = parseFillKey(key);
      return (
        symbol === trade.symbol.toUpperCase() && date === (side === 'BUY' ? buyDate : sellDate)
      );
    })
  );
}

function compareFifoOrder(first: Trade, second: Trade): number {
  return (
    compareDates(first.sellDate, second.sellDate) || compareDates(first.buyDate, second.buyDate)
  );
}

function restoreTrades(trades: readonly Trade[]): FillPortion[] {
  // Same-day trades come first because they hold the earliest shares of their day.
  const deliveryTrades = trades.filter((trade) => !isSameDayTrade(trade));
  return [...trades.filter(isSameDayTrade), ...deliveryTrades].flatMap((trade) => [
    ...restorePortions(trade, 'BUY'),
    ...restorePortions(trade, 'SELL'),
  ]);
}

/** Gives `portions` the seconds and the row order of the file's `fills`, which keys omit. */
function alignWithFile(portions: readonly FillPortion[], fills: readonly Fill[]): FillPortion[] {
  const portionsByKey = groupBy(portions, (portion) => portion.fill.key);
  const filePortions: FillPortion[] = [];
  for (const fill of fills) {
    for (const portion of portionsByKey.get(fill.key) ?? [])
      filePortions.push({ ...portion, fill });
    portionsByKey.delete(fill.key);
  }
  return [...portionsByKey.values(), filePortions].flat();
}

/** True if `unmatchedSells` include shares that the journal already holds as sold. */
function hasLostSale(unmatchedSells: readonly Leg[], newPortions: readonly FillPortion[]): boolean {
  const newSales = newPortions.filter(({ fill }) => fill.side === 'SELL');
  const newSalesByDate = groupBy(newSales, ({ fill }) => fill.date);
  return unmatchedSells.some(
    (sell) => sell.qty > sumBy(newSalesByDate.get(sell.date) ?? [], (portion) => portion.qty),
  );
}

function getEarliestDate(portions: readonly FillPortion[], period: DateRange): IsoDate {
  return portions.reduce((date, { fill }) => (fill.date < date ? fill.date : date), period.endDate);
}

/**
 * Matches the new shares of `fills` together with the journal's `trades`. Unedited trades sold on
 * or after a new fill are matched again, so that the result is first in, first out whatever the
 * order in which files are imported.
 */
export function mergeWithJournal({
  fills,
  trades,
  period,
  isEtf,
  settings,
}: SymbolHistory): JournalMerge {
  const file = matchIntradayWithFees(fills, settings);
  if (trades.length === 0) {
    return {
      result: matchFifo(file),
      replacedTrades: [],
      linkedTrades: [],
      newFillCount: fills.length,
    };
  }
  const linkedTrades = linkManualLegs(file, trades, period);
  const newPortions = listNewPortions(file, linkedTrades);
  const newFillCount = new Set(newPortions.map((portion) => portion.fill)).size;
  const importedTrades =
    newFillCount === 0 ? [] : linkedTrades.filter((trade) => trade.fills.length > 0);

  function rematchTrades(isAffected: (trade: Trade) => boolean): JournalMerge {
    // The user may leave an ETF trade out, which must not remove shares that the journal holds.
    const isReplaced = (trade: Trade): boolean => !isEtf && isAffected(trade) && isUnedited(trade);
    const replacedTrades = importedTrades.filter(isReplaced).sort(compareFifoOrder);
    const positions = importedTrades.filter((trade) => !isClosedTrade(trade) && !isReplaced(trade));
    const portions = alignWithFile([...restoreTrades(replacedTrades), ...newPortions], fills);
    const result = matchFifo(matchIntraday(portions, positions.map(createPositionLeg)));
    return { result, replacedTrades, linkedTrades, newFillCount };
  }

  const earliestDate = getEarliestDate(newPortions, period);
  const merge = rematchTrades(({ sellDate }) => sellDate === null || sellDate >= earliestDate);
  return hasLostSale(merge.result.sells, newPortions)
    ? rematchTrades(({ sellDate }) => sellDate === null)
    : merge;
}
