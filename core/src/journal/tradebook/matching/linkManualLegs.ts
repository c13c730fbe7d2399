import { countDaysBetween, type DateRange } from '../../../time';
import { isClosedTrade, type ClosedTrade, type FillReference, type Trade } from '../../tradeSchema';
import type { FillSide } from '../fill';
import { listFillPortions, type FillPortion, type Leg } from './leg';
import { matchFifo, matchIntraday, type MatchResult } from './matchLegs';
import { isSameDayTrade, listNewPortions } from './newPortions';
import { countUnlinkedShares, createPositionLeg } from './tradeFills';

/** A sale entered by hand defaults to the day of entry, which can be some days after the sale. */
const MAX_ENTRY_DELAY_DAYS = 7;

/** Returns the new shares that may be the manually entered `side` of `trade`, best first. */
type CandidateFinder = (trade: Trade, side: FillSide) => FillPortion[];

function hasManualLeg(trade: Trade, side: FillSide): boolean {
  const isAllotment = side === 'BUY' && trade.kind === 'IPO';
  return !isAllotment && countUnlinkedShares(trade, side) > 0;
}

function isClosedImport(trade: Trade): trade is ClosedTrade {
  return trade.fills.length > 0 && isClosedTrade(trade);
}

function linkTrades(trades: readonly Trade[], findCandidates: CandidateFinder): Trade[] {
  const linkedQtys = new Map<FillPortion, number>();

  function takeReferences(trade: Trade, side: FillSide): FillReference[] {
    if (!hasManualLeg(trade, side)) return [];
    const references: FillReference[] = [];
    let unlinkedQty = countUnlinkedShares(trade, side);
    for (const portion of findCandidates(trade, side)) {
      const linkedQty = linkedQtys.get(portion) ?? 0;
      const qty = Math.min(unlinkedQty, portion.qty - linkedQty);
      if (qty > 0) references.push({ key: portion.fill.key, qty });
      linkedQtys.set(portion, linkedQty + qty);
      unlinkedQty -= qty;
    }
    return references;
  }

  return trades.map((trade) => {
    const fills = [
      ...takeReferences(trade, 'BUY'),
      ...trade.fills,
      ...takeReferences(trade, 'SELL'),
    ];
    return fills.length === trade.fills.length ? trade : { ...trade, fills };
  });
}

function findBySameDate(portions: readonly FillPortion[]): CandidateFinder {
  return (trade, side) => {
    const date = side === 'BUY' ? trade.buyDate : trade.sellDate;
    const candidates = portions.filter(({ fill }) => fill.date === date && fill.side === side);
    return isSameDayTrade(trade) ? candidates : candidates.reverse();
  };
}

/** The file covers the entered sell date and has no such sale on it, so that date is inexact. */
function findBySameQty(portions: readonly FillPortion[], period: DateRange): CandidateFinder {
  const { sells } = matchIntraday(portions);
  return (trade, side) => {
    if (side === 'BUY' || !isClosedImport(trade) || trade.sellDate < period.startDate) return [];
    if (countDaysBetween(period.endDate, trade.sellDate) > MAX_ENTRY_DELAY_DAYS) return [];
    const getDistance = (leg: Leg): number => Math.abs(countDaysBetween(leg.date, trade.sellDate));
    const legs = sells.filter((leg) => leg.qty === trade.qty && leg.date > trade.buyDate);
    return listFillPortions(legs.sort((first, second) => getDistance(first) - getDistance(second)));
  };
}

/** Finds purchases that the file never sells, and sales that exceed every open position. */
function findUnmatched(
  portions: readonly FillPortion[],
  trades: readonly Trade[],
): CandidateFinder {
  const positions = trades.filter((trade) => trade.fills.length > 0 && !isClosedTrade(trade));
  const { buys, sells } = matchFifo(matchIntraday(portions, positions.map(createPositionLeg)));
  return (trade, side) => {
    if (!isClosedImport(trade)) return [];
    return listFillPortions(
      side === 'BUY'
        ? buys.filter((leg) => leg.position === null && leg.date <= trade.sellDate)
        : sells.filter((leg) => leg.date >= trade.buyDate),
    );
  };
}

/**
 * Returns `trades` with references to the fills of `file` that the user had already entered by
 * hand, so that those shares are not imported a second time. No entered figure changes.
 */
export function linkManualLegs(
  file: MatchResult,
  trades: readonly Trade[],
  period: DateRange,
): readonly Trade[] {
  if (!trades.some((trade) => hasManualLeg(trade, 'BUY') || hasManualLeg(trade, 'SELL'))) {
    return trades;
  }
  const byDate = linkTrades(trades, findBySameDate(listNewPortions(file, trades)));
  const byQty = linkTrades(byDate, findBySameQty(listNewPortions(file, byDate), period));
  return linkTrades(byQty, findUnmatched(listNewPortions(file, byQty), byQty));
}
