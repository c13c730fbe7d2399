import type { Trade } from '../../tradeSchema';
import { listFillPortions, splitPortion, type FillPortion } from './leg';
import type { MatchResult } from './matchLegs';

export function isSameDayTrade(trade: Trade): boolean {
  return trade.sellDate === trade.buyDate;
}

function removeReferencedShares(
  portions: readonly FillPortion[],
  trades: readonly Trade[],
): FillPortion[] {
  const qtyByKey = new Map<string, number>();
  for (const { key, qty } of trades.flatMap((trade) => trade.fills)) {
    qtyByKey.set(key, (qtyByKey.get(key) ?? 0) + qty);
  }
  return portions.flatMap((portion) => {
    const { fill, qty } = portion;
    const referencedQty = qtyByKey.get(fill.key) ?? 0;
    if (referencedQty <= 0) return [portion];
    qtyByKey.set(fill.key, referencedQty - qty);
    if (referencedQty >= qty) return [];
    const [, rest] = splitPortion(portion, referencedQty);
    return [{ ...rest, fill }];
  });
}

/** Returns the shares of `file` that none of `trades` accounts for, intraday shares first. */
export function listNewPortions(file: MatchResult, trades: readonly Trade[]): FillPortion[] {
  const intradayLegs = file.matches.flatMap(({ buy, sell }) => [buy, sell]);
  const portions = listFillPortions([...intradayLegs, ...file.buys, ...file.sells]);
  // One fill can have an intraday and a delivery portion with different fees, so each type of
  // trade removes shares from its own end of the list.
  const remaining = removeReferencedShares(portions, trades.filter(isSameDayTrade));
  const deliveryTrades = trades.filter((trade) => !isSameDayTrade(trade));
  return removeReferencedShares(remaining.reverse(), deliveryTrades).reverse();
}
